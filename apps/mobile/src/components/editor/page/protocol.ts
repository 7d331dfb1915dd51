import type { AltSpan, TextStyle, Writing } from '@notebook/domain/records/version';

// On phones the page runs in a web view: all of this crosses as JSON, and arrives later.

export type PageCommand =
  | { name: 'toggle'; style: TextStyle }
  | { name: 'undo' | 'redo' | 'focus' | 'blur' }
  /** Marks the selection under these ids, if it is not marked yet, and answers `onAlternates`. */
  | { name: 'alternates'; spanId: string; alternateId: string }
  | { name: 'putSpan'; pageKey: string; span: AltSpan }
  | { name: 'unmark'; pageKey: string; spanId: string };

export interface CaretState extends Record<TextStyle, boolean> {
  canUndo: boolean;
  canRedo: boolean;
  /** How many wordings the phrase under the caret has; 0 outside one. */
  alternates: number;
  focused: boolean;
}

export interface PageEvents {
  onWrite(pageKey: string, writing: Writing): void;
  onCaret(caret: CaretState): void;
  /** Null when no phrase is selected. */
  onAlternates(spanId: string | null): void;
  onRefuse(reason: 'tooLong' | 'overlap'): void;
}

/** CSS values, by the names that the page's style sheet uses. */
export type PageLook = Record<
  'font' | 'size' | 'text' | 'quiet' | 'accent' | 'highlight' | 'hit' | 'onHit' | 'scheme',
  string
>;
