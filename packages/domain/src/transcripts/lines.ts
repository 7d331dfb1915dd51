import type { TranscriptSegment } from '../records/recording';

/** A word or a phrase as an engine gives it, timed from the start of its piece. */
export interface Heard {
  startMs: number;
  endMs: number;
  text: string;
}

/** What two lines of a caption hold. */
const LINE_MAX_CHARS = 84;
const LINE_PAUSE_MS = 700;
const SENTENCE_END = /[.?!…。？！]["”’]?$/;
/** Scripts that put no spaces between words. */
const UNSPACED = /[\u0e00-\u0e7f\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/;
/** How long a typed line counts as being spoken, unless another follows sooner. */
const TYPED_LINE_MS = 4_000;

const byStart = (a: Heard, b: Heard) => a.startMs - b.startMs;

/** A phrase's time is shared evenly between its words. */
function wordsOf({ startMs, endMs, text }: Heard): Heard[] {
  const words = text.split(/\s+/).filter(Boolean);
  const timeOf = (index: number) => startMs + ((endMs - startMs) * index) / words.length;
  return words.map((word, at) => ({ startMs: timeOf(at), endMs: timeOf(at + 1), text: word }));
}

/** Gathers what was heard in a piece into lines, timed from the start of the recording. */
export function linesOf(heard: Heard[], piece: Omit<Heard, 'text'>): TranscriptSegment[] {
  const place = (ms: number) => Math.min(piece.endMs, piece.startMs + Math.max(0, Math.round(ms)));
  const lines: TranscriptSegment[] = [];
  for (const { text, ...word } of heard.flatMap(wordsOf)) {
    const line = lines.at(-1);
    const startMs = Math.max(place(word.startMs), line?.endMs ?? 0);
    const endMs = Math.max(place(word.endMs), startMs);
    const beginsLine =
      !line ||
      (startMs > line.startMs &&
        (startMs - line.endMs >= LINE_PAUSE_MS ||
          SENTENCE_END.test(line.text) ||
          line.text.length + text.length >= LINE_MAX_CHARS));
    if (beginsLine) {
      lines.push({ startMs, endMs, text, edited: false });
    } else {
      const joined = UNSPACED.test(line.text.slice(-1)) && UNSPACED.test(text.charAt(0));
      line.text += joined ? text : ` ${text}`;
      line.endMs = endMs;
    }
  }
  return lines;
}

/** A new transcription, around the lines that the user has typed or corrected. */
export function withEditsKept(existing: TranscriptSegment[], fresh: TranscriptSegment[]) {
  const edits = existing.filter(({ edited }) => edited);
  const isCovered = ({ startMs, endMs }: Heard) =>
    edits.some(
      (edit) =>
        edit.startMs === startMs ||
        Math.min(edit.endMs, endMs) - Math.max(edit.startMs, startMs) > (endMs - startMs) / 2,
    );
  return [...edits, ...fresh.filter((line) => !isCovered(line))].sort(byStart);
}

/** The last line to have begun by then, or -1. */
export const lineIndexAt = (lines: TranscriptSegment[], atMs: number) =>
  lines.findLastIndex(({ startMs }) => startMs <= atMs);

/** A start for a new line. A line is known by its start, so no two may share one. */
export function freeStartAt(lines: TranscriptSegment[], atMs: number): number {
  const taken = new Set(lines.map(({ startMs }) => startMs));
  let startMs = Math.max(0, Math.round(atMs));
  while (taken.has(startMs)) startMs++;
  return startMs;
}

/** Sets the text of the line that starts then, or adds one. Blank text removes it. */
export function withLineText(lines: TranscriptSegment[], startMs: number, typed: string) {
  const text = typed.trim();
  const old = lines.find((line) => line.startMs === startMs);
  if (old?.text === text) return lines;
  const others = lines.filter((line) => line !== old);
  if (text === '') return others;
  const next = others.find((line) => line.startMs > startMs);
  const endMs = old?.endMs ?? Math.min(startMs + TYPED_LINE_MS, next?.startMs ?? Infinity);
  return [...others, { startMs, endMs, text, edited: true }].sort(byStart);
}
