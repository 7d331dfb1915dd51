import { BODY_MAX_CHARS } from '../limits';
import { shorten } from '../text/openingLine';
import type { Piece } from './split';

const SUGGESTION_MAX_WORDS = 6;
const SUGGESTION_MAX_CHARS = 60;
const TRAILING_FILLER =
  /(?:\s(?:a|an|and|at|but|by|for|i|in|is|my|of|on|or|that|the|to|was|with))+$/i;

/** The first words of the first sentence, or nothing when there are no words. */
export function suggestTitle(body: string): string {
  const line = /[\p{L}\p{N}].*/u.exec(body.slice(0, 400))?.[0] ?? '';
  const sentence = line.split(/(?<!\b(?:Mr|Mrs|Ms|Dr|St|\d+))[.!?:]["”]?\s/i)[0]!;
  const words = sentence.split(/\s+/);
  const opening = words.slice(0, SUGGESTION_MAX_WORDS).join(' ');
  const title =
    words.length > SUGGESTION_MAX_WORDS ? opening.replace(TRAILING_FILLER, '') : opening;
  return shorten(title.replace(/[\s.,;:"”–—-]+$/, ''), SUGGESTION_MAX_CHARS);
}

export const withSuggestedTitle = (piece: Piece): Piece =>
  piece.title ? piece : { ...piece, title: suggestTitle(piece.body) };

export const isTooLong = (piece: Piece) => piece.body.length > BODY_MAX_CHARS;

/** Equal for texts that differ only in spacing and line wrapping. */
export const sameTextKey = (body: string) => body.trim().replace(/\s{2,}|[^\S ]/g, ' ');

/** Puts the second piece's heading and number back, and the first's number if they are one list. */
export function mergePieces(first: Piece, second: Piece): Piece {
  const isOneList = parseInt(first.number, 10) + 1 === parseInt(second.number, 10);
  const upper = (isOneList ? first.number : '') + first.body;
  const lower = [second.heading, second.number + second.body].filter(Boolean).join('\n');
  return {
    ...first,
    number: isOneList ? '' : first.number,
    body: upper ? upper + second.gap + lower : lower,
  };
}

interface Part {
  start: number;
  text: string;
}

/** Where a piece can be split: its lines, and the sentences of each. */
export function partsOf(body: string): Part[] {
  const ends = body.matchAll(/\n\s*|[.!?…]["'”’)]?[^\S\n]+|[。！？](?=\S)/g);
  const starts = [0, ...Array.from(ends, (end) => end.index + end[0].length)];
  return starts.map((start, index) => ({
    start,
    text: body.slice(start, starts[index + 1]).trim(),
  }));
}

export function splitPiece(piece: Piece, at: number, newKey: string): [Piece, Piece] {
  const upper = piece.body.slice(0, at).trimEnd();
  const gap = piece.body.slice(upper.length, at);
  return [
    { ...piece, body: upper },
    { key: newKey, title: '', heading: '', number: '', gap, body: piece.body.slice(at) },
  ];
}
