import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { Animated, type Role } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import type { DragController } from './dragController';
import { heightProps } from './heightProps';

const SLIDE_MS = 120;

interface BlockProps {
  id: string;
  controller: DragController;
  /** How far it stands aside. Undefined when nothing is being dragged. */
  shift: number | undefined;
  role?: Role;
  children: ReactNode;
}

/** A part of the set's column: it reports its height, and slides out of a dragged row's way. */
export function Block({ id, controller, shift, role, children }: BlockProps) {
  const still = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(0));
  useLayoutEffect(() => {
    // At the drop the rows change order, so each is already where it had slid to.
    if (shift === undefined || still) return translateY.setValue(shift ?? 0);
    // On the native driver, the reset above could arrive a frame after the new order.
    Animated.timing(translateY, {
      toValue: shift,
      duration: SLIDE_MS,
      useNativeDriver: false,
    }).start();
  }, [shift, still, translateY]);
  const measured = useMemo(
    () => heightProps((height) => controller.setHeight(id, height)),
    [controller, id],
  );
  return (
    <Animated.View
      role={role}
      // A transform on each of a hundred rows slows every repaint, so it is there only in a drag.
      style={shift !== undefined && { transform: [{ translateY }] }}
      {...measured}
    >
      {children}
    </Animated.View>
  );
}
