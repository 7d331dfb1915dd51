import type { ShowPlan } from '@notebook/domain/stage/showPlan';

/** Long enough to be caught by someone who looks at the room more than at the phone. */
const LIT_SEC = 8;

interface ShowSignal {
  level: 'calm' | 'warned' | 'timeUp';
  /** While a cue lights the screen: the seconds that were left when it was given. */
  litAtRemainingSec: number | null;
}

export function signalOf(plan: ShowPlan, cuedToSec: number, elapsedSec: number): ShowSignal {
  const cued = cuedToSec > 0;
  const lit = cued && elapsedSec - cuedToSec < LIT_SEC;
  const litAtRemainingSec = lit ? plan.targetSec - cuedToSec : null;
  if (elapsedSec >= plan.targetSec) return { level: 'timeUp', litAtRemainingSec };
  return { level: cued ? 'warned' : 'calm', litAtRemainingSec };
}
