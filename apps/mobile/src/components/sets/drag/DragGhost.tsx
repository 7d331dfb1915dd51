import { Animated, StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { CORNER, SHADOW, SPACE, useStyles, type Theme } from '@/theme';
import type { DragController } from './dragController';

const WIDTH_PT = 220;

interface DragGhostProps {
  label: string;
  controller: DragController;
}

/** What the pointer carries. It rides above the finger, which would otherwise hide it. */
export function DragGhost({ label, controller }: DragGhostProps) {
  const styles = useStyles(makeStyles);
  return (
    <Animated.View
      aria-hidden
      style={[styles.ghost, { transform: controller.ghostAt.getTranslateTransform() }]}
    >
      <Icon name="reorder-three" tone="accent" />
      <AppText variant="rowTitle" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Animated.View>
  );
}

const makeStyles = ({ colors, accent }: Theme) =>
  StyleSheet.create({
    ghost: {
      position: 'absolute',
      top: -52,
      left: -WIDTH_PT / 2,
      width: WIDTH_PT,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      padding: SPACE.md,
      borderRadius: CORNER.card,
      borderWidth: 1.5,
      borderColor: accent.text,
      backgroundColor: colors.card,
      boxShadow: SHADOW.toast,
      pointerEvents: 'none',
    },
    label: { flex: 1 },
  });
