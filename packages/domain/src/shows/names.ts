import { searchWords } from '../search/fold';

interface Named {
  name: string;
}

export const byName = <T extends Named>(records: T[]) =>
  [...records].sort((a, b) => a.name.localeCompare(b.name));

/** Spelled alike, but for case, accents and punctuation. */
export const isSameName = (a: string, b: string) =>
  searchWords(a).join(' ') === searchWords(b).join(' ');
