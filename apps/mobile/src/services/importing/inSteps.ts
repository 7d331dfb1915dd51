import { stopIfCancelled, type Progress } from './importProblem';

const WORK_BETWEEN_FRAMES_MS = 40;

/** Runs work that yields how much of it is done. The screen draws and takes taps in between. */
export async function inSteps<T>(work: Generator<number, T>, progress: Progress): Promise<T> {
  let pausedAt = performance.now();
  for (;;) {
    stopIfCancelled(progress.signal);
    const step = work.next();
    if (step.done) return step.value;
    if (performance.now() - pausedAt < WORK_BETWEEN_FRAMES_MS) continue;
    progress.onProgress(step.value);
    await new Promise((resolve) => setTimeout(resolve));
    pausedAt = performance.now();
  }
}

/** The progress of the part of a job that fills its bar between two shares. */
export const partOf = ({ signal, onProgress }: Progress, from: number, to: number): Progress => ({
  signal,
  onProgress: (share) => onProgress(from + share * (to - from)),
});
