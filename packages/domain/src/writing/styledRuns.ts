import type { TextStyle, Writing } from '../records/version';
import { STAGE_DIRECTION } from '../text/words';

export type RunStyle = TextStyle | 'direction';
export type StyledText = Pick<Writing, 'body' | 'formats'>;

/** The text in stretches that each look one way, for reading it outside the editor. */
export function styledRuns({ body, formats }: StyledText): { text: string; styles: RunStyle[] }[] {
  const directions = [...body.matchAll(STAGE_DIRECTION)].map(({ index, 0: text }) => ({
    start: index,
    end: index + text.length,
    style: 'direction' as const,
  }));
  const ranges = [...formats, ...directions];
  const cuts = [...new Set([0, ...ranges.flatMap(({ start, end }) => [start, end])])];
  cuts.sort((a, b) => a - b);
  return cuts.map((cut, index) => ({
    text: body.slice(cut, cuts[index + 1]),
    styles: ranges.filter(({ start, end }) => start <= cut && cut < end).map(({ style }) => style),
  }));
}
