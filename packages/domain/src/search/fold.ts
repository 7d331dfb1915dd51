/** Serves both the index and the query. */
export function foldForSearch(text: string): string {
  return text.toLowerCase();
}
