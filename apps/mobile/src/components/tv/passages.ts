/** A few lines of the screen, so that a step of the remote never skips any. */
const PASSAGE = /\S[^\n]{0,319}(?=\s|$)|\S{1,320}/gu;

/** A text in pieces that each fit the screen, broken at line ends and else between words. */
export const passagesOf = (text: string): string[] => text.match(PASSAGE) ?? [];
