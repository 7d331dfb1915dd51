import type { Animated } from 'react-native';
import {
  Gesture,
  PointerType,
  type GestureUpdateEvent,
  type PanGesture,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import { haptic } from '@/services/device/haptics';
import type { Cargo, DragController } from './dragController';
import { intentOf, swipeRemoves, type Intent, type Point } from './geometry';
import { claimPointer, unheldPan } from './pointer';

/** How long a finger rests on a row to lift it. One that moves sooner is scrolling. */
const HOLD_MS = 250;

export interface Swipe {
  offset: Animated.Value;
  onStart(): void;
  onEnd(removes: boolean): void;
}

type PanEvent = GestureUpdateEvent<PanGestureHandlerEventPayload>;
const pointOf = (event: PanEvent): Point => ({ x: event.absoluteX, y: event.absoluteY });

/** Drag and swipe as one gesture, so that a press can only ever become one of them. */
export function rowGesture(controller: DragController, cargo: () => Cargo, swipe?: Swipe) {
  let origin: Point = { x: 0, y: 0 };
  let intent: Intent | null = null;
  let release: (() => void) | null = null;

  function commitTo(chosen: Intent | null, event: PanEvent) {
    intent = chosen;
    if (chosen === 'drag') controller.begin(cargo(), pointOf(event));
    else if (chosen === 'swipe') swipe?.onStart();
    else return;
    release = claimPointer(controller.cancel);
  }

  function follow(event: PanEvent) {
    const moved = { x: event.absoluteX - origin.x, y: event.absoluteY - origin.y };
    const mouse = event.pointerType === PointerType.MOUSE;
    if (intent === null) commitTo(intentOf(moved, { mouse, swipeable: !!swipe }), event);
    if (intent === 'drag') controller.move(pointOf(event));
    if (intent === 'swipe') swipe?.offset.setValue(Math.min(0, moved.x));
  }

  function lift(event: PanEvent) {
    // A slow click is still a click, and a held Enter key is no pointer at all.
    if (event.pointerType !== PointerType.TOUCH && event.pointerType !== PointerType.STYLUS) return;
    haptic('tap');
    commitTo('drag', event);
  }

  function finish(event: PanEvent, released: boolean) {
    release?.();
    if (intent === 'drag') (released ? controller.drop : controller.cancel)();
    if (intent === 'swipe') {
      swipe?.onEnd(released && swipeRemoves(event.absoluteX - origin.x, event.velocityX));
    }
    intent = null;
    release = null;
  }

  const wired = (pan: PanGesture) =>
    pan
      .runOnJS(true)
      .maxPointers(1)
      .onBegin((event) => void (origin = pointOf(event)))
      .onUpdate(follow)
      .onEnd(finish);

  return Gesture.Race(
    wired(Gesture.Pan().activateAfterLongPress(HOLD_MS)).onStart(lift),
    wired(unheldPan(Gesture.Pan(), !!swipe)),
  );
}
