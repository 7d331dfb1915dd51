import type { Laugh } from '@notebook/domain/records/recording';
import type { Part } from './splice';

/** A mark may come this long before its laugh. */
const EARLY_MAX_MS = 500;

/** A laugh is found by one mark that starts within it. Any other mark is false, a second too. */
export function tally(parts: Part[], marks: Laugh[]) {
  const found = new Set<Part>();
  const falselyMarked: Part[] = [];
  for (const { atMs, durationMs } of marks) {
    const laugh = parts.find(
      ({ kind, startMs, endMs }) =>
        kind === 'laugh' && atMs >= startMs - EARLY_MAX_MS && atMs < endMs,
    );
    if (laugh && !found.has(laugh)) found.add(laugh);
    else
      falselyMarked.push(laugh ?? parts.findLast((part) => part.startMs <= atMs + durationMs / 2)!);
  }
  return { found: [...found], falselyMarked };
}
