import { useMemo } from 'react';
import { View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import type { Contact, PenSurfaceProps } from './contact';

/** A pan follows one contact. iPadOS and Android withdraw a palm's when the pen is near. */
const ID = 0;
const KINDS: Partial<Record<PointerType, Contact['by']>> = {
  [PointerType.STYLUS]: 'pen',
  [PointerType.MOUSE]: 'mouse',
};

type PanEvent = PanGestureHandlerEventPayload & { pointerType: PointerType };

function contactOf({ x, y, pointerType, stylusData }: PanEvent): Contact {
  const by = KINDS[pointerType] ?? 'finger';
  // A pencil that cannot sense pressure reports none.
  return { id: ID, by, x, y, pressure: stylusData?.pressure || undefined };
}

export function PenSurface({ contacts, children }: PenSurfaceProps) {
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .onBegin((event) => contacts.down(contactOf(event)))
        .onUpdate((event) => contacts.move(contactOf(event)))
        // A dot never moves, so its pan ends as a failure. Only a begun line can be cancelled.
        .onEnd((_event, succeeded) => (succeeded ? undefined : contacts.cancel(ID)))
        .onFinalize(() => contacts.up(ID)),
    [contacts],
  );
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
