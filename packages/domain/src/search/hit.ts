import { shorten } from '../text/openingLine';
import { findMatches, joinRanges, matchesByTerm, type Range } from './matches';
import type { Term } from './query';
import type { Place, Source } from './sources';

/** Why a bit was found. */
export interface Hit {
  place: Place;
  titleMarks: Range[];
  /** The words around the match. Null when the row's title shows it already. */
  excerpt: { text: string; marks: Range[] } | null;
}

/** Short, so that the match stays in sight on a narrow phone. */
const LEAD_MAX_CHARS = 28;
/** What two lines of a row's title hold on a narrow phone. */
const TITLE_IN_SIGHT_CHARS = 56;
const EXCERPT_MAX_CHARS = 160;
/** More than an excerpt can show of a word that matters. */
const MARKS_PER_TERM = 6;

function excerptStart(text: string, matchStart: number): number {
  if (matchStart <= LEAD_MAX_CHARS) return 0;
  const from = matchStart - LEAD_MAX_CHARS;
  const space = text.slice(from, matchStart).search(/\s/);
  return space < 0 ? matchStart : from + space + 1;
}

function excerptOf(text: string, ranges: Range[], focus: Range): NonNullable<Hit['excerpt']> {
  const from = excerptStart(text, focus.start);
  const lead = from > 0 ? '…' : '';
  const shown = lead + shorten(text.slice(from), EXCERPT_MAX_CHARS).replace(/\s/g, ' ');
  const shift = lead.length - from;
  const marks = joinRanges(ranges)
    .map(({ start, end }) => ({ start: start + shift, end: Math.min(end + shift, shown.length) }))
    .filter(({ start, end }) => start >= lead.length && start < end);
  return { text: shown, marks };
}

/** Points at the source that holds most of the terms which the row's title does not show. */
export function locateHit(title: string, sources: Source[], terms: Term[]): Hit | null {
  const titleMarks = findMatches(title, terms);
  const inTitle = matchesByTerm(title, terms, 1).map(
    ([first]) => first !== undefined && first.start < TITLE_IN_SIGHT_CHARS,
  );
  const wanted = inTitle.filter((found) => !found).length;
  if (wanted === 0) return { place: { kind: 'title' }, titleMarks, excerpt: null };

  let best: { source: Source; byTerm: Range[][]; firsts: Range[] } | undefined;
  for (const source of sources) {
    const byTerm = matchesByTerm(source.text, terms, MARKS_PER_TERM);
    const firsts = byTerm.flatMap((ranges, term) => (inTitle[term] ? [] : ranges.slice(0, 1)));
    if (firsts.length > (best?.firsts.length ?? 0)) best = { source, byTerm, firsts };
    if (firsts.length === wanted) break;
  }
  const focus = best?.firsts[0];
  if (!best || !focus) return null;
  const excerpt = excerptOf(best.source.text, best.byTerm.flat(), focus);
  return { place: best.source.place, titleMarks, excerpt };
}
