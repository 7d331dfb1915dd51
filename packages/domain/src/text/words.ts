/** Scripts written without spaces, as code point ranges: Hermes has no Intl.Segmenter. */
const IDEOGRAPHS = '\\u3400-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{323af}';
const KANA = '\\u3041-\\u30fa\\u30fc-\\u30ff\\uff66-\\uff9f';
const THAI_LAO_MYANMAR_KHMER = '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff';
export const UNSPACED_RANGES = IDEOGRAPHS + KANA + THAI_LAO_MYANMAR_KHMER;

/** How many characters of each script take as long to say as one English word. */
const CHARS_PER_WORD: [RegExp, number][] = [
  [new RegExp(`[${IDEOGRAPHS}]`, 'gu'), 1.6],
  [new RegExp(`[${KANA}]`, 'gu'), 2.5],
  [new RegExp(`[${THAI_LAO_MYANMAR_KHMER}]`, 'gu'), 4.5],
];
const HAS_UNSPACED = new RegExp(`[${UNSPACED_RANGES}]`, 'u');
/** A word starts at a letter or digit, so a lone dash or emoji is none, and runs to a space. */
const WORD = /[\p{L}\p{N}]\S*/gu;

/** Text in square brackets. It stays on one line, so a stray bracket cannot hide a page. */
export const STAGE_DIRECTION = /\[[^[\]\n]*\]/g;

/** The words that are said aloud: stage directions do not count. */
export function countSpokenWords(body: string): number {
  let text = body.replace(STAGE_DIRECTION, ' ');
  let unspacedWords = 0;
  if (HAS_UNSPACED.test(text)) {
    for (const [script, charsPerWord] of CHARS_PER_WORD) {
      unspacedWords += (text.match(script)?.length ?? 0) / charsPerWord;
      text = text.replace(script, ' ');
    }
  }
  return (text.match(WORD)?.length ?? 0) + Math.ceil(unspacedWords);
}
