import type { PanGesture } from 'react-native-gesture-handler';

const CLAIM_PT = 12;

/** Configures the pan that starts without a hold. On a phone that is only ever a swipe. */
export const unheldPan = (pan: PanGesture, swipeable: boolean): PanGesture =>
  pan.enabled(swipeable).activeOffsetX(-CLAIM_PT).failOffsetY([-CLAIM_PT, CLAIM_PT]);

/** Keeps a pointer from also scrolling or clicking. Native gestures see to that themselves. */
export const claimPointer: (onEscape: () => void) => () => void = () => () => {};

/** Call it while rows can be dragged, for `claimPointer` to work. */
export const watchPointers: () => () => void = () => () => {};
