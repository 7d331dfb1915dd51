type ProblemCause =
  | 'tooLarge'
  | 'empty'
  | 'binary'
  | 'pdf'
  | 'word'
  | 'rtf'
  | 'image'
  | 'noText'
  | 'nothingRecognised'
  | 'camera';

/** Material that cannot be imported, for a cause that the user can act on. */
export class ImportProblem extends Error {
  constructor(
    readonly problem: ProblemCause,
    readonly fileName = '',
  ) {
    super(`${problem} ${fileName}`);
  }
}

export interface Progress {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(share: number): void;
}

/** React Native's signals have no `throwIfAborted`. */
export function stopIfCancelled(signal: AbortSignal) {
  if (signal.aborted) throw new Error('Cancelled');
}
