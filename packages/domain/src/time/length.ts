export interface Length {
  seconds: number;
  /** Worked out from the words, rather than set by the comic. */
  estimated: boolean;
}

export function lengthOf(
  version: { words: number; targetSec: number | null },
  wordsPerMinute: number,
): Length {
  if (version.targetSec !== null) return { seconds: version.targetSec, estimated: false };
  const seconds = Math.round((version.words * 60) / wordsPerMinute);
  return { seconds: version.words > 0 ? Math.max(1, seconds) : 0, estimated: true };
}
