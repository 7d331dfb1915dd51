import type { Reading } from '@notebook/domain/stage/clock';
import { AppState } from 'react-native';

export const readClocks = (now: () => number): Reading => ({
  wallMs: now(),
  monotonicMs: Math.round(performance.now()),
  // Under iOS's Control Centre or a permission prompt the app is inactive, but still runs.
  inFront: AppState.currentState !== 'background',
});
