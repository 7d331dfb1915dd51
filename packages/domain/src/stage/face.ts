import { clockText } from '../time/clockText';

export interface Face {
  elapsed: string;
  /** Once `over`, the time past the target, as `+0:05`. */
  remaining: string;
  over: boolean;
}

/** Both clocks come from one whole second, so they always add up to the target. */
export function faceOf(elapsedSec: number, targetSec: number): Face {
  const over = elapsedSec > targetSec;
  const gap = clockText(Math.abs(targetSec - elapsedSec));
  return { elapsed: clockText(elapsedSec), remaining: over ? `+${gap}` : gap, over };
}
