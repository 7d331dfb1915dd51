import * as v from 'valibot';
import { TARGET_MAX_SEC, TARGET_MIN_SEC } from '../limits';
import { count } from '../records/fields';
import { segmentSchema, type Segment } from '../records/practiceRun';
import { clockText } from '../time/clockText';

export const stepSchema = v.object({
  ...v.pick(segmentSchema, ['bitId', 'versionId', 'title', 'plannedSec']).entries,
  body: v.string(),
});
export type Step = v.InferOutput<typeof stepSchema>;

/** Time counts towards the step on screen, so going back carries on with that step's time. */
export const progressSchema = v.object({
  index: count,
  /** The clock when the current step came on screen. */
  sinceMs: count,
  /** Each step's time up to then, as far as the run has got. */
  spentMs: v.array(count),
});
type Progress = v.InferOutput<typeof progressSchema>;

export const FIRST_STEP: Progress = { index: 0, sinceMs: 0, spentMs: [] };

export const stepElapsedMs = ({ index, sinceMs, spentMs }: Progress, elapsedMs: number) =>
  (spentMs[index] ?? 0) + elapsedMs - sinceMs;

export function moveToStep(progress: Progress, index: number, elapsedMs: number): Progress {
  const spentMs = [...progress.spentMs];
  spentMs[progress.index] = stepElapsedMs(progress, elapsedMs);
  return { index, sinceMs: elapsedMs, spentMs };
}

export function segmentsOf(steps: Step[], progress: Progress, elapsedMs: number): Segment[] {
  const { spentMs } = moveToStep(progress, progress.index, elapsedMs);
  const endedEarly = progress.index < steps.length - 1;
  return steps.map(({ bitId, versionId, title, plannedSec }, index) => {
    const seconds = Math.round((spentMs[index] ?? 0) / 1000);
    // A step that was stepped back from, or never left, has not been told to its end.
    const unfinished = endedEarly && index >= progress.index;
    const actualSec = unfinished && seconds === 0 ? null : seconds;
    const interrupted = unfinished && actualSec !== null;
    return { bitId, versionId, title, plannedSec, actualSec, interrupted };
  });
}

type Pacing = 'long' | 'short' | 'onTime';

const ON_TIME_PERCENT = 10;

export function pacingOf(plannedSec: number, actualSec: number): Pacing {
  if (Math.abs(actualSec - plannedSec) * 100 <= plannedSec * ON_TIME_PERCENT) return 'onTime';
  return actualSec > plannedSec ? 'long' : 'short';
}

/** `+10`, `−10` or `0` in seconds, and as a clock from a minute up. */
export function deltaOf(plannedSec: number, actualSec: number) {
  const size = Math.abs(actualSec - plannedSec);
  const sign = size === 0 ? '' : actualSec > plannedSec ? '+' : '−';
  const inSeconds = size < 60;
  return { text: sign + (inSeconds ? size : clockText(size)), inSeconds };
}

export const actualTotalSec = (segments: Segment[]) =>
  segments.reduce((total, { actualSec }) => total + (actualSec ?? 0), 0);

export const isComplete = (segments: Segment[]) =>
  segments.every(({ actualSec, interrupted }) => actualSec !== null && !interrupted);

/** By version id. */
export type Lengths = Record<string, number>;

/** The times that can be a version's length. Of a version told twice, the later telling counts. */
export const lengthsFrom = (segments: Segment[]): Lengths =>
  Object.fromEntries(
    segments.flatMap(({ versionId, actualSec }) =>
      versionId && actualSec !== null && actualSec >= TARGET_MIN_SEC && actualSec <= TARGET_MAX_SEC
        ? [[versionId, actualSec]]
        : [],
    ),
  );
