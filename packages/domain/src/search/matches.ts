import { JOINER } from './compounds';
import { APOSTROPHES, FOLDED_WORD_RANGES, foldForSearch, foldOrigins } from './fold';
import type { Term } from './query';

/** In UTF-16 units of the text as it was written. */
export interface Range {
  start: number;
  end: number;
}

const WORD_UNIT = new RegExp(`[${FOLDED_WORD_RANGES}]`);
/** One code point, with the accents and emoji parts that belong to it. */
const WHOLE_CHARACTER = /^[^](?:\u200d[^]|[\p{M}\u{1f3fb}-\u{1f3ff}])*/u;
const CHARACTER_MAX_UNITS = 16;

function patternOf({ words, isCompound, open }: Term) {
  const ways = words.length > 1 ? [words.join(`[^${FOLDED_WORD_RANGES}]+`)] : [];
  if (words.length === 1 || isCompound) ways.push(words.join('').split('').join(`${JOINER}?`));
  return new RegExp(`(?:${ways.join('|')})${open ? '' : `(?![${FOLDED_WORD_RANGES}])`}`, 'g');
}

/** For each term, the stretches of the text that it matches, by the same rules as the index. */
export function matchesByTerm(text: string, terms: Term[], maxPerTerm = Infinity): Range[][] {
  const folded = foldForSearch(text);
  let origins: number[] | undefined;
  const originOf = (index: number) => (origins ??= foldOrigins(text))[index] ?? 0;

  return terms.map((term) => {
    const ranges: Range[] = [];
    const pattern = patternOf(term);
    for (let match; ranges.length < maxPerTerm && (match = pattern.exec(folded));) {
      const start = originOf(match.index);
      const startsWord =
        !WORD_UNIT.test(folded.charAt(match.index - 1)) ||
        (match[0].length > 2 && APOSTROPHES.includes(text[start - 1] ?? ' '));
      if (!startsWord) {
        pattern.lastIndex = match.index + 1;
        continue;
      }
      const last = originOf(match.index + match[0].length - 1);
      const character = WHOLE_CHARACTER.exec(text.slice(last, last + CHARACTER_MAX_UNITS));
      ranges.push({ start, end: last + (character?.[0].length ?? 1) });
    }
    return ranges;
  });
}

/** In order, with those that touch joined. */
export function joinRanges(ranges: Range[]): Range[] {
  const joined: Range[] = [];
  for (const range of [...ranges].sort((a, b) => a.start - b.start)) {
    const last = joined.at(-1);
    if (last && range.start <= last.end) last.end = Math.max(last.end, range.end);
    else joined.push({ ...range });
  }
  return joined;
}

/** What to highlight in a text. */
export const findMatches = (text: string, terms: Term[]): Range[] =>
  joinRanges(matchesByTerm(text, terms).flat());
