import { closedCompounds } from './compounds';
import { foldForSearch, searchWords } from './fold';

/** Words that must stand together, in this order. */
export interface Term {
  words: string[];
  /** The words also find themselves written as one: "stand-up" finds "standup". */
  isCompound: boolean;
  /** The last word may go on: "airp" finds "airport". */
  open: boolean;
}

const QUOTES = '"“”„‟«»「」『』＂';
/** In unspaced scripts, these part words as a space does. */
const STOPS = '，、。；！？';
const PIECE = new RegExp(`[${QUOTES}]([^${QUOTES}]*)([${QUOTES}]?)|[^\\s${STOPS}${QUOTES}]+`, 'g');
const NOT_BEGUN = new RegExp(`^[\\s#${QUOTES}]*$`);
/** "sh**" and "100%" are finished words, and do not go on to "she" and "1000". */
const FINISHED = /(?:\*\*|%)$/;

/** False while the box holds only what a search may start with, such as a quotation mark. */
export const isSearch = (query: string) => !NOT_BEGUN.test(query);

/** Every term must be found. Nothing but quotation marks has a meaning of its own. */
export function parseQuery(query: string): Term[] {
  const terms = new Map<string, Term>();
  for (const { 0: piece, 1: quoted, 2: closingQuote, index } of query.matchAll(PIECE)) {
    const words = searchWords(quoted ?? piece);
    const last = words.at(-1);
    if (last === undefined) continue;
    // One letter is a whole word ("plan b", "f***") unless the user is still typing it.
    const stillTyping = index + piece.length === query.length && /[\p{L}\p{N}]$/u.test(piece);
    const open = !closingQuote && !FINISHED.test(piece) && (last.length > 1 || stillTyping);
    const isCompound =
      quoted === undefined && closedCompounds(foldForSearch(piece)).includes(words.join(''));
    terms.set(`${words.join(' ')}/${open}`, { words, isCompound, open });
  }
  return [...terms.values()];
}
