import { TITLE_MAX_CHARS } from '../limits';

/** One character as a reader sees it: a flag, or a base with its marks, skin tone and joins. */
const VISIBLE_CHARACTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\u200d[^]|[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}])*/gu;

/** Anything but Latin letters and punctuation. */
const NOT_PLAIN = /[\u0300-\u200f\u2028-\uffff]/;

/** At most `maxChars` UTF-16 units, with an ellipsis if cut, never inside an emoji. */
export function shorten(text: string, maxChars: number): string {
  if (text.length <= maxChars) return text;
  // Plain letters never join, so the walk can start at the last of them.
  const firstOther = text.slice(0, maxChars).search(NOT_PLAIN);
  let end = Math.max(0, (firstOther < 0 ? maxChars : firstOther) - 1);
  for (const character of text.slice(end).matchAll(VISIBLE_CHARACTER)) {
    if (end + character[0].length >= maxChars) break;
    end += character[0].length;
  }
  return `${text.slice(0, end).trimEnd()}…`;
}

export function openingLine(body: string): string {
  return shorten(/\S.*/.exec(body)?.[0].trimEnd() ?? '', TITLE_MAX_CHARS);
}

/** What a bit is called in lists. Empty when it has neither title nor text. */
export function displayTitle(title: string, body: string): string {
  return title.trim() || openingLine(body);
}
