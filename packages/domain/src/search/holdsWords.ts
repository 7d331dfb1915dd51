import { foldForSearch } from './fold';

/** Every word typed is somewhere in the text. For short lists of names, which need no index. */
export function holdsWords(text: string, typed: string): boolean {
  const folded = foldForSearch(text);
  return foldForSearch(typed)
    .split(/\s+/)
    .every((word) => folded.includes(word));
}
