import {
  mergePieces,
  sameTextKey,
  splitPiece,
  withSuggestedTitle,
} from '@notebook/domain/importing/review';
import {
  DEFAULT_RULES,
  splitInSteps,
  type Piece,
  type SplitRules,
} from '@notebook/domain/importing/split';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import { readLibraryTexts } from '@/services/db/imports';
import type { Progress } from '@/services/importing/importProblem';
import { inSteps } from '@/services/importing/inSteps';

const UNDO_STEPS_MAX = 50;

/** The pieces under review, and every change that can be made to them. */
export function useReview(texts: string[], firstPieces: Piece[]) {
  const { newId } = useServices();
  const [rules, setRules] = useState(DEFAULT_RULES);
  const [{ pieces, earlier }, setState] = useState({
    pieces: firstPieces,
    earlier: [] as Piece[][],
  });

  const edits = useMemo(() => {
    const change = (next: (pieces: Piece[]) => Piece[]) =>
      setState((state) => ({
        pieces: next(state.pieces),
        earlier: [...state.earlier, state.pieces].slice(-UNDO_STEPS_MAX),
      }));
    const replace = (key: string, by: (piece: Piece) => Piece | Piece[]) =>
      change((all) => all.flatMap((piece) => (piece.key === key ? by(piece) : piece)));
    return {
      remove: (key: string) => replace(key, () => []),
      removeAll: (unwanted: Set<Piece>) =>
        change((all) => all.filter((piece) => !unwanted.has(piece))),
      retitle: (key: string, title: string) => replace(key, (piece) => ({ ...piece, title })),
      acceptAllTitles: () => change((all) => all.map(withSuggestedTitle)),
      split: (key: string, at: number) => replace(key, (piece) => splitPiece(piece, at, newId())),
      mergeUp: (key: string) =>
        change((all) => {
          const index = all.findIndex((piece) => piece.key === key);
          if (index < 1) return all;
          const merged = mergePieces(all[index - 1]!, all[index]!);
          return [...all.slice(0, index - 1), merged, ...all.slice(index + 1)];
        }),
      undo: () =>
        setState((state) => ({
          pieces: state.earlier.at(-1) ?? state.pieces,
          earlier: state.earlier.slice(0, -1),
        })),
    };
  }, [newId]);

  async function splitAgain(next: SplitRules, progress: Progress) {
    setState({ pieces: await inSteps(splitInSteps(texts, next), progress), earlier: [] });
    setRules(next);
  }
  return { pieces, rules, edits, splitAgain, isEdited: earlier.length > 0 };
}

export type PieceEdits = ReturnType<typeof useReview>['edits'];

/** Tells whether a text is in the library, and remembers, since every edit asks about them all. */
function knownTextTest(library: Set<string>) {
  const verdicts = new WeakMap<Piece, boolean>();
  return (piece: Piece) => {
    if (!verdicts.has(piece)) verdicts.set(piece, library.has(sameTextKey(piece.body)));
    return verdicts.get(piece);
  };
}

/** The pieces whose text the library has already. */
export function useKnownPieces(pieces: Piece[]) {
  const { notebook } = useServices();
  const [isKnown, setIsKnown] = useState<ReturnType<typeof knownTextTest>>();
  const [error, setError] = useState<unknown>();
  useEffect(() => {
    readLibraryTexts(notebook).then(
      (library) => library.size > 0 && setIsKnown(() => knownTextTest(library)),
      setError,
    );
  }, [notebook]);
  const known = useMemo(() => new Set(isKnown ? pieces.filter(isKnown) : []), [isKnown, pieces]);
  return { known, error };
}
