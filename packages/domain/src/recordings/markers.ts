import type { Laugh } from '../records/recording';
import { lengthMs, type Stretch } from './trim';

/** Enough to hear the punchline that earned the laugh. */
const LEAD_IN_MS = 3_000;
/** Two marks closer than this are the same laugh. */
const SAME_LAUGH_MS = 1_000;

export const laughsWithin = (laughs: Laugh[], { startMs, endMs }: Stretch) =>
  laughs.filter(({ atMs }) => atMs >= startMs && atMs <= endMs);

export const laughsPerMinute = (laughs: Laugh[], part: Stretch) =>
  lengthMs(part) > 0 ? (laughsWithin(laughs, part).length * 60_000) / lengthMs(part) : 0;

export const leadInTo = ({ atMs }: Laugh, part: Stretch) =>
  Math.max(part.startMs, atMs - LEAD_IN_MS);

export function nearestLaugh(laughs: Laugh[], toMs: number, withinMs: number): Laugh | undefined {
  const distance = ({ atMs }: Laugh) => Math.abs(atMs - toMs);
  return laughs
    .filter((laugh) => distance(laugh) < withinMs)
    .sort((a, b) => distance(a) - distance(b))[0];
}

export const isMarked = (laughs: Laugh[], atMs: number) =>
  nearestLaugh(laughs, atMs, SAME_LAUGH_MS) !== undefined;

/** A mark made by hand has no measured length. */
export const withLaughAt = (laughs: Laugh[], atMs: number): Laugh[] =>
  isMarked(laughs, atMs)
    ? laughs
    : [...laughs, { atMs: Math.round(atMs), durationMs: 0, strength: 1 }].sort(
        (a, b) => a.atMs - b.atMs,
      );
