/**
 * Typed notes take the place of the text that they were typed over, which is one of `replaces`.
 * Notes that arrived from elsewhere in the meantime are kept, above them.
 */
export function mergeNotes(stored: string, typed: string, replaces: string[]): string {
  if (replaces.includes(stored) || typed.includes(stored)) return typed;
  const own = [...replaces].reverse().find((text) => text !== '' && stored.endsWith(`\n\n${text}`));
  const foreign = own === undefined ? stored : stored.slice(0, -own.length - 2);
  return foreign.includes(typed) ? foreign : `${foreign}\n\n${typed}`;
}
