import { useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACE, useStyles, type Theme } from '@/theme';
import type { Cargo, DragController } from './dragController';
import { rowGesture } from './rowGesture';

const RETURN_MS = 140;

interface DraggableProps {
  controller: DragController;
  cargo: Cargo;
  /** Given from the start, the row can also be swiped away. */
  onSwipedAway?: () => void;
  children: ReactNode;
}

export function Draggable(props: DraggableProps) {
  const styles = useStyles(makeStyles);
  const [offset] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });

  // eslint-disable-next-line react-hooks/refs -- The gesture reads it when it fires, not now.
  const [gesture] = useState(() =>
    rowGesture(
      props.controller,
      () => latest.current.cargo,
      props.onSwipedAway && {
        offset,
        onStart: () => setSwiping(true),
        onEnd(removes) {
          if (removes) latest.current.onSwipedAway?.();
          const home = { toValue: 0, duration: RETURN_MS, useNativeDriver: false };
          Animated.timing(offset, home).start(({ finished }) => finished && setSwiping(false));
        },
      },
    ),
  );

  // Attaching a gesture costs as much as drawing its row, so a new screen is shown first.
  const [noGesture] = useState(() => Gesture.Race());
  const attached = useDeferredValue(gesture, noGesture);

  return (
    <GestureDetector gesture={attached} touchAction="pan-y">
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
