import type * as native from './vibration';

const PATTERNS_MS: Record<native.Feel, number[]> = {
  tap: [8],
  success: [20, 60, 20],
  error: [50, 60, 50],
  cue: [250, 150, 250],
  timeUp: [700, 150, 700, 150, 700],
};

/** Only some phone browsers can vibrate, and only once the page has been touched. */
export const vibrate: typeof native.vibrate = async (feel) => {
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) {
    navigator.vibrate(PATTERNS_MS[feel]);
  }
};
