import type { AltSpan } from '@notebook/domain/records/version';
import { activeText } from '@notebook/domain/writing/alternates';
import { closeHistory } from '@tiptap/pm/history';
import type { EditorState, Transaction } from '@tiptap/pm/state';
import { eachInline, gapNode, phrasePlaces, positionAt, textBetween } from './document';
import { linesSlice } from './paste';
import { declareSpans, spansIn } from './phrasePlugin';
import { PHRASE } from './schema';

type PhraseTarget =
  | { kind: 'existing'; spanId: string }
  | { kind: 'new'; from: number; to: number }
  | { kind: 'overlap' }
  | { kind: 'nothing' };

/** The selection without the spaces and line breaks that a double tap or a drag picks up. */
function selectedWords({ doc, selection }: EditorState): { from: number; to: number } | undefined {
  let words: { from: number; to: number } | undefined;
  eachInline(doc, (node, place) => {
    const from = Math.max(place.from, selection.from);
    const to = Math.min(place.to, selection.to);
    const text = from < to ? node.text?.slice(from - place.from, to - place.from) : '';
    if (!text?.trim()) return;
    words = {
      from: words?.from ?? to - text.trimStart().length,
      to: from + text.trimEnd().length,
    };
  });
  return words;
}

/** What the Alternates button means for the present selection. */
export function phraseTarget(state: EditorState): PhraseTarget {
  const words = selectedWords(state);
  const { from, to } = words ?? state.selection;
  const places = [...phrasePlaces(state.doc)];
  const around = places.find(([, place]) => place.from <= from && to <= place.to);
  if (around) return { kind: 'existing', spanId: around[0] };
  if (!words) return { kind: 'nothing' };
  const overlaps = places.some(([, place]) => place.from < to && from < place.to);
  return overlaps ? { kind: 'overlap' } : { kind: 'new', ...words };
}

export function markPhrase(
  state: EditorState,
  { from, to }: { from: number; to: number },
  ids: { spanId: string; alternateId: string },
): Transaction {
  const span: AltSpan = {
    id: ids.spanId,
    start: 0,
    end: 0,
    detached: false,
    activeAlternateId: ids.alternateId,
    alternates: [{ id: ids.alternateId, text: textBetween(state.doc, from, to) }],
  };
  const tr = closeHistory(state.tr).addMark(from, to, state.schema.mark(PHRASE, { id: span.id }));
  return declareSpans(tr, [...spansIn(state), span]);
}

/** A span that is not in the text returns to its own words if they still stand, else to the caret. */
function homeFor({ doc, selection }: EditorState, span: AltSpan): { from: number; to: number } {
  const places = [...phrasePlaces(doc).values()];
  const own = { from: positionAt(doc, span.start), to: positionAt(doc, span.end) };
  const isFree = !places.some(({ from, to }) => from < own.to && own.from < to);
  if (own.from < own.to && isFree && textBetween(doc, own.from, own.to) === activeText(span)) {
    return own;
  }
  const caret = Math.max(1, Math.min(selection.to, doc.content.size - 1));
  const free = places.find(({ from, to }) => from < caret && caret < to)?.to ?? caret;
  return { from: free, to: free };
}

/** Stores a span's alternates and, unless it is detached, stands the active one in the text. */
export function putSpan(state: EditorState, span: AltSpan): Transaction {
  const { doc, schema } = state;
  const others = spansIn(state).filter(({ id }) => id !== span.id);
  const tr = declareSpans(closeHistory(state.tr), [...others, span]);
  const place = phrasePlaces(doc).get(span.id);
  // A mark cannot begin or end on a line break.
  const text = activeText(span).replace(/^\n+/, '').replace(/\n+$/, '');
  if (place ? textBetween(doc, place.from, place.to) === text : span.detached) return tr;

  const { from, to } = place ?? homeFor(state, span);
  const styles = (from < to && doc.nodeAt(from)?.marks) || [];
  const marks = schema.mark(PHRASE, { id: span.id }).addToSet(styles);
  return text === ''
    ? tr.replaceWith(from, to, gapNode(schema, marks))
    : tr.replace(from, to, linesSlice(schema, text, marks));
}

/** The words stay in the text, as plain words. */
export function unmarkPhrase(state: EditorState, spanId: string): Transaction {
  const mark = state.schema.mark(PHRASE, { id: spanId });
  const tr = closeHistory(state.tr).removeMark(0, state.doc.content.size, mark);
  return declareSpans(
    tr,
    spansIn(state).filter(({ id }) => id !== spanId),
  );
}
