import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { CORNER, SPACE, useStyles, type Theme } from '@/theme';
import { NATIVE_DRIVER } from './motion';

const PULSE_MS = 700;
const TITLE_WIDTHS = ['72%', '54%', '83%', '61%'] as const;

interface SkeletonProps {
  rows?: number;
}

/** Stands in for a list of reading rows while it loads. */
export function Skeleton({ rows = 6 }: SkeletonProps) {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0.5));
  useEffect(() => {
    if (still) return;
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: PULSE_MS, useNativeDriver: NATIVE_DRIVER });
    const pulse = Animated.loop(Animated.sequence([fadeTo(1), fadeTo(0.5)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);
  return (
    <Animated.View role="progressbar" aria-label={t('loading')} style={{ opacity }}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={styles.row}>
          <View style={[styles.title, { width: TITLE_WIDTHS[row % TITLE_WIDTHS.length] }]} />
          <View style={styles.figures} />
        </View>
      ))}
    </Animated.View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { gap: SPACE.sm, paddingVertical: SPACE.lg, paddingHorizontal: SPACE.gutter },
    title: { height: 18, borderRadius: CORNER.round, backgroundColor: colors.skeleton },
    figures: {
      width: '34%',
      height: 12,
      borderRadius: CORNER.round,
      backgroundColor: colors.skeleton,
    },
  });
