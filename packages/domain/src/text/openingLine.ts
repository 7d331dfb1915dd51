import { TITLE_MAX_CHARS } from '../limits';

/** One character as a reader sees it: a flag, or a base with its marks, skin tone and joins. */
const VISIBLE_CHARACTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\u200d[^]|[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}])*/gu;

/** At most `maxChars` UTF-16 units, with an ellipsis if cut, never inside an emoji. */
export function shorten(text: string, maxChars: number): string {
  if (text.length <= maxChars) return text;
  let end = 0;
  for (const character of text.matchAll(VISIBLE_CHARACTER)) {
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
