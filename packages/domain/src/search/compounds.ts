import { FOLDED_WORD_RANGES } from './fold';

/**
 * What one writer puts inside a word and the next leaves out, in folded text: wi-fi, u.s.a, 1,000.
 * Between digits a dash or a point has a meaning, so "3.5" is not "35".
 */
export const JOINER = '(?:[-.](?<=[a-z\\u0080-\\uffff].)|,(?<=\\d,)(?=\\d{3}))';

const WORD = `[${FOLDED_WORD_RANGES}]`;
const COMPOUND = new RegExp(`(?<!${WORD})${WORD}+(?:${JOINER}${WORD}+)+`, 'g');

/** The compounds of a folded text, each written as one word. */
export const closedCompounds = (folded: string): string[] =>
  folded.match(COMPOUND)?.map((compound) => compound.replace(/[-.,]/g, '')) ?? [];
