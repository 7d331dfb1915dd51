import { UNSPACED_RANGES } from '../text/words';

export const APOSTROPHES = "'`´‘’‛ʻʼ′＇";

/** Accents, Hebrew and Arabic vowel points, the Hindi dot, joiners, and what restyles an emoji. */
const IGNORED = new RegExp(
  `[${APOSTROPHES}\\u00ad\\u0300-\\u036f\\u0591-\\u05bd\\u05bf-\\u05c2\\u05c7\\u0640` +
    '\\u064b-\\u065f\\u0670\\u093c\\u200c-\\u200f\\u2060\\u20e3\\ufe00-\\ufe0f\\ufeff' +
    '\\u{1f3fb}-\\u{1f3ff}\\u{e0020}-\\u{e007f}]',
  'u',
);
/** With the symbols that are typed like emoji, such as ★ and ♪. */
const EMOJI = /[\p{Extended_Pictographic}\u2600-\u2767\u{1f1e6}-\u{1f1ff}]/u;
const UNSPACED = new RegExp(`[${UNSPACED_RANGES}\\u3005-\\u3007]`, 'u');
const WORD_CHARACTER = /[\p{L}\p{N}\p{M}]/u;
const NEEDS_FOLDING = /['`\u0080-\u{10ffff}]/gu;

/** What Unicode does not take apart into a plain character and an accent. */
const PLAIN_CHARACTERS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ŧ: 't',
  þ: 'th',
  ς: 'σ',
  '\u2010': '-',
};

function foldPart(part: string): string {
  if (IGNORED.test(part)) return '';
  if (UNSPACED.test(part)) return ` ${part} `;
  return PLAIN_CHARACTERS[part] ?? (WORD_CHARACTER.test(part) ? part : ' ');
}

function foldAnew(character: string): string {
  if (IGNORED.test(character)) return '';
  if (EMOJI.test(character)) return ` ${character} `;
  return Array.from(character.normalize('NFKD').toLowerCase(), foldPart).join('');
}

const known = new Map<string, string>();

/** What one code point outside ASCII, or an apostrophe, stands for in folded text. */
function foldCharacter(character: string): string {
  let folded = known.get(character);
  if (folded === undefined) known.set(character, (folded = foldAnew(character)));
  return folded;
}

/**
 * Serves the index, the query and the highlights. It drops case, accents and apostrophes, and
 * makes a word of each emoji and each character of an unspaced script. In what it returns, only
 * ASCII spaces and punctuation part words, as FTS5's `ascii` tokenizer expects.
 */
export function foldForSearch(text: string): string {
  return text.replace(NEEDS_FOLDING, foldCharacter).toLowerCase();
}

/** What words are made of in folded text, for use in a character class. */
export const FOLDED_WORD_RANGES = '0-9a-z\\u0080-\\uffff';
const FOLDED_WORD = new RegExp(`[${FOLDED_WORD_RANGES}]+`, 'g');

export const searchWords = (text: string): string[] => foldForSearch(text).match(FOLDED_WORD) ?? [];

/** For each unit of the folded text, the place in `text` that it came from. */
export function foldOrigins(text: string): number[] {
  const origins: number[] = [];
  let next = 0;
  for (const { 0: character, index } of text.matchAll(NEEDS_FOLDING)) {
    while (next < index) origins.push(next++);
    for (let units = foldCharacter(character).length; units > 0; units--) origins.push(index);
    next += character.length;
  }
  while (next < text.length) origins.push(next++);
  return origins;
}
