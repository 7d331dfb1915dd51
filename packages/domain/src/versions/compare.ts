import { diffArrays } from 'diff';
import { UNSPACED_RANGES } from '../text/words';

export interface ComparedPart {
  text: string;
  change: 'same' | 'removed' | 'added';
}

const LETTERS = `(?:(?![${UNSPACED_RANGES}])[\\p{L}\\p{N}]\\p{M}*)+`;
/** A word, a run of spaces, or one other character with whatever is joined to it. */
const WORD = new RegExp(
  `${LETTERS}(?:['’]${LETTERS})*| +|[\\u{1f1e6}-\\u{1f1ff}]{2}|` +
    '[^](?:\\u200d[^]|[\\p{M}\\u{1f3fb}-\\u{1f3ff}])*',
  'gu',
);
const LINE = /[^\n]+\n?|\n/g;
/** The work grows with the square of this. Past it, texts are too unlike to read word by word. */
const MAX_EDITS = 2_000;

function compareBy(unit: RegExp, before: string, after: string): ComparedPart[] | undefined {
  return diffArrays(before.match(unit) ?? [], after.match(unit) ?? [], {
    maxEditLength: MAX_EDITS,
  })?.map(({ value, added, removed }) => ({
    text: value.join(''),
    change: added ? 'added' : removed ? 'removed' : 'same',
  }));
}

/** A rewritten phrase reads as one cut and one addition, not as words between shared spaces. */
function joinPhrases(parts: ComparedPart[]): ComparedPart[] {
  const joined: ComparedPart[] = [];
  let removed = '';
  let added = '';
  function endPhrase() {
    if (removed) joined.push({ text: removed, change: 'removed' });
    if (added) joined.push({ text: added, change: 'added' });
    removed = added = '';
  }
  parts.forEach((part, index) => {
    const isInnerSpace = part.text === ' ' && index > 0 && index < parts.length - 1;
    if (part.change === 'same' && !isInnerSpace) {
      endPhrase();
      joined.push(part);
      return;
    }
    if (part.change !== 'added') removed += part.text;
    if (part.change !== 'removed') added += part.text;
  });
  endPhrase();
  return joined;
}

/** Leaving out the added parts gives `before`; leaving out the removed ones gives `after`. */
export function compareTexts(before: string, after: string): ComparedPart[] {
  return joinPhrases(
    compareBy(WORD, before, after) ??
      compareBy(LINE, before, after) ?? [
        { text: before, change: 'removed' },
        { text: after, change: 'added' },
      ],
  );
}
