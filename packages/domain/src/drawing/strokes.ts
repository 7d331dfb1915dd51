/** The sheet that strokes lie on, in units of its own, so a drawing looks alike on any screen. */
export const SHEET = { width: 2_400, height: 3_600 } as const;

/** A place on the sheet, and the pen's pressure there from 0 to 1. */
export type Point = [x: number, y: number, pressure: number];

const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const BASE = DIGITS.length;
/** Two digits for x, two for y and one for pressure. */
export const CHARS_PER_POINT = 5;
/** The pen stops here: 50,000 points, well over a sheet of small handwriting. */
export const PEN_MAX_CHARS = 250_000;
/** Twice that, so that unsaved strokes still fit on a full drawing that has just synced in. */
export const DRAWING_MAX_CHARS = 2 * PEN_MAX_CHARS;

export const inkUsed = (strokes: string[]) =>
  strokes.reduce((sum, stroke) => sum + stroke.length, 0);

const within = (value: number, max: number) => Math.min(max, Math.max(0, Math.round(value) || 0));
const twoDigits = (value: number) =>
  DIGITS.charAt(Math.floor(value / BASE)) + DIGITS.charAt(value % BASE);

export const encodeStroke = (points: Point[]): string =>
  points
    .map(
      ([x, y, pressure]) =>
        twoDigits(within(x, SHEET.width)) +
        twoDigits(within(y, SHEET.height)) +
        DIGITS.charAt(within(pressure * (BASE - 1), BASE - 1)),
    )
    .join('');

export function decodeStroke(stroke: string): Point[] {
  const digit = (at: number) => DIGITS.indexOf(stroke.charAt(at));
  const points: Point[] = [];
  for (let at = 0; at < stroke.length; at += CHARS_PER_POINT) {
    const x = digit(at) * BASE + digit(at + 1);
    const y = digit(at + 2) * BASE + digit(at + 3);
    points.push([x, y, digit(at + 4) / (BASE - 1)]);
  }
  return points;
}

/** It names strokes and not the whole drawing, so it also applies to one that sync has changed. */
export interface InkChange {
  added: string[];
  erased: string[];
}

export function applyInk(strokes: string[], { added, erased }: InkChange): string[] {
  const gone = new Set(erased);
  return [...new Set([...strokes.filter((stroke) => !gone.has(stroke)), ...added])];
}

export const reverseInk = ({ added, erased }: InkChange): InkChange => ({
  added: erased,
  erased: added,
});

/** One change that does what `earlier` and then `later` would. */
export const mergeInk = (earlier: InkChange, later: InkChange): InkChange => ({
  added: applyInk(earlier.added, later),
  erased: [...new Set([...earlier.erased, ...later.erased])],
});
