/** More bars than the widest window draws, and a kilobyte however long the show. */
export const PEAKS_MAX_COUNT = 1_000;
/** One digit a peak. */
const RADIX = 36;

/** The highest level in each of `count` equal stretches. */
export function resamplePeaks(levels: ArrayLike<number>, count: number): number[] {
  if (levels.length === 0) return [];
  return Array.from({ length: count }, (_, index) => {
    const start = Math.floor((index * levels.length) / count);
    const end = Math.max(start + 1, Math.floor(((index + 1) * levels.length) / count));
    let highest = 0;
    for (let at = start; at < end; at++) highest = Math.max(highest, levels[at] ?? 0);
    return highest;
  });
}

/** Takes any number of evenly spaced levels, and scales them so that the loudest is full height. */
export function packPeaks(levels: ArrayLike<number>): string {
  const peaks = resamplePeaks(levels, Math.min(levels.length, PEAKS_MAX_COUNT));
  const loudest = Math.max(...peaks) || 1;
  return peaks.map((peak) => Math.round((peak / loudest) * (RADIX - 1)).toString(RADIX)).join('');
}

/** Levels from 0 to 1. */
export const unpackPeaks = (packed: string) =>
  [...packed].map((digit) => parseInt(digit, RADIX) / (RADIX - 1));
