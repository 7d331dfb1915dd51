import { WORDS_PER_MINUTE_MAX, WORDS_PER_MINUTE_MIN } from '@notebook/domain/limits';

/** Null unless the text is a whole number of words a minute that someone could speak. */
export function parsePace(text: string): number | null {
  const digits = text.normalize('NFKC').trim();
  const pace = /^\d+$/.test(digits) ? Number(digits) : NaN;
  return pace >= WORDS_PER_MINUTE_MIN && pace <= WORDS_PER_MINUTE_MAX ? pace : null;
}
