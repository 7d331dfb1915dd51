import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { SPACE, useStyles, type Theme } from '@/theme';
import type { Cargo, DragController } from './dragController';
import { rowGesture, type Swipe } from './rowGesture';

const RETURN_MS = 140;

interface DraggableProps {
  controller: DragController;
  cargo: Cargo;
  /** With this, the row can also be swiped away. */
  onSwipedAway?: () => void;
  children: ReactNode;
}

export function Draggable(props: DraggableProps) {
  const styles = useStyles(makeStyles);
  const [offset] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);
  const still = useReducedMotion();
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });

  // Making and attaching a gesture costs as much as drawing its row, so a new screen is shown first.
  const gestureDue = useDeferredValue(true, false);
  const { controller } = props;
  const swipeable = props.onSwipedAway !== undefined;
  const gesture = useMemo(() => {
    if (!gestureDue) return Gesture.Race();
    const swipe: Swipe = {
      offset,
      onStart: () => setSwiping(true),
      onEnd(removes) {
        if (removes) latest.current.onSwipedAway?.();
        const home = { toValue: 0, duration: still ? 0 : RETURN_MS, useNativeDriver: false };
        Animated.timing(offset, home).start(({ finished }) => finished && setSwiping(false));
      },
    };
    // eslint-disable-next-line react-hooks/refs -- The gesture reads it when it fires, not now.
    return rowGesture(controller, () => latest.current.cargo, swipeable ? swipe : undefined);
  }, [controller, gestureDue, offset, still, swipeable]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {swiping && <Underlay />}
        <Animated.View style={swiping && [styles.sliding, { transform: [{ translateX: offset }] }]}>
          {props.children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function Underlay() {
  const { t } = useTranslation('sets');
  const styles = useStyles(makeStyles);
  return (
    <View aria-hidden style={styles.underlay}>
      <AppText variant="control" tone="onBad">
        {t('entry.remove')}
      </AppText>
      <Icon name="trash" tone="onBad" />
    </View>
  );
}

const makeStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    underlay: {
      ...StyleSheet.absoluteFill,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: SPACE.sm,
      paddingHorizontal: SPACE.gutter,
      backgroundColor: colors.bad,
    },
    sliding: { backgroundColor: colors.listPage },
  });
