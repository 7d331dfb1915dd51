import * as v from 'valibot';
import { count, id, targetSec } from '../records/fields';

export const DEFAULT_CUE_SEC = [300, 60, 0];
/** More than anyone can tell apart on stage, and few enough for any phone to schedule. */
export const CUES_MAX = 10;

const cueSchema = v.object({ atSec: count, remainingSec: count });
export type Cue = v.InferOutput<typeof cueSchema>;

const lineSchema = v.object({ id, label: v.string(), startSec: count });
export type PlanLine = v.InferOutput<typeof lineSchema>;

/** All that a display needs to run a show, with no rule left to apply. */
export const showPlanSchema = v.object({
  title: v.string(),
  targetSec,
  /** In the order that they fire. */
  cues: v.array(cueSchema),
  lines: v.array(lineSchema),
});
export type ShowPlan = v.InferOutput<typeof showPlanSchema>;

/** Each once, the earliest warning first. */
export const orderedCueSec = (cueSec: number[]) => [...new Set(cueSec)].sort((a, b) => b - a);

export function planShow(
  set: { name: string; entries: PlanLine[] } | null,
  targetSec: number,
  cueSec: number[],
): ShowPlan {
  return {
    title: set?.name ?? '',
    targetSec,
    cues: orderedCueSec(cueSec)
      .filter((remainingSec) => remainingSec < targetSec)
      .map((remainingSec) => ({ remainingSec, atSec: targetSec - remainingSec })),
    lines: set?.entries.map(({ id, label, startSec }) => ({ id, label, startSec })) ?? [],
  };
}

/** The cue to give now. Of several that were missed, only the latest still means anything. */
export const dueCue = (cues: Cue[], cuedToSec: number, elapsedSec: number): Cue | undefined =>
  cues.filter(({ atSec }) => atSec > cuedToSec && atSec <= elapsedSec).at(-1);

export const cuesAhead = (cues: Cue[], elapsedMs: number) =>
  cues
    .map((cue) => ({ ...cue, inMs: cue.atSec * 1000 - elapsedMs }))
    .filter(({ inMs }) => inMs > 0);

export const isTimeUp = (cue: Cue) => cue.remainingSec === 0;
