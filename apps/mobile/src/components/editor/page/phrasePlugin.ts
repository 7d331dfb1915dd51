import type { AltSpan } from '@notebook/domain/records/version';
import { UNSPACED_RANGES } from '@notebook/domain/text/words';
import { activeText, withActiveText } from '@notebook/domain/writing/alternates';
import { isHistoryTransaction } from '@tiptap/pm/history';
import type { Node } from '@tiptap/pm/model';
import {
  Plugin,
  PluginKey,
  TextSelection,
  type EditorState,
  type Transaction,
} from '@tiptap/pm/state';
import { ReplaceStep } from '@tiptap/pm/transform';
import type { EditorView } from '@tiptap/pm/view';
import { eachInline, phraseIdOf, phrasePlaces, textBetween } from './document';
import { GAP, PHRASE } from './schema';

interface Phrases {
  /** As the text now stands: those in it in reading order, then the deleted ones. */
  spans: AltSpan[];
  /** Each phrase as it was before the present run of deletions began to eat it. */
  whole: Map<string, string>;
}

const phrasesKey = new PluginKey<Phrases>('phrases');

export const spansIn = (state: EditorState) => phrasesKey.getState(state)?.spans ?? [];
const declaredSpans = (doc: Node): AltSpan[] => doc.attrs.spans;

function readPhrases(doc: Node, before?: Phrases): Phrases {
  const whole = new Map<string, string>();
  if (declaredSpans(doc).length === 0) return { spans: [], whole };
  const declared = new Map(declaredSpans(doc).map((span) => [span.id, span]));
  const lastText = ({ id, activeAlternateId }: AltSpan) => {
    const last = before?.spans.find((span) => span.id === id);
    return last?.activeAlternateId === activeAlternateId ? activeText(last) : undefined;
  };
  const spans: AltSpan[] = [];
  for (const [id, { from, to, start, end }] of phrasePlaces(doc)) {
    const span = declared.get(id);
    if (!span) continue;
    declared.delete(id);
    const text = textBetween(doc, from, to);
    const last = lastText(span) ?? '';
    if (text.length < last.length) whole.set(id, before?.whole.get(id) ?? last);
    spans.push({ ...withActiveText(span, text), start, end, detached: false });
  }
  for (const span of declared.values()) {
    const text = before?.whole.get(span.id) ?? lastText(span) ?? activeText(span);
    spans.push({ ...withActiveText(span, text), start: 0, end: 0, detached: true });
  }
  return { spans, whole };
}

const WORD_PART = new RegExp(`^(?:(?![${UNSPACED_RANGES}])[\\p{L}\\p{N}\\p{M}])+$`, 'u');

/** Letters that finish a phrase's last word join it. A space or a stop after it does not. */
function finishLastWord(tr: Transaction, typing: Transaction) {
  const [step, ...others] = typing.steps;
  if (!(step instanceof ReplaceStep) || others.length > 0) return;
  // Set by a paste or a drop.
  if (typing.getMeta('uiEvent')) return;
  const { content } = step.slice;
  const typed = content.childCount === 1 ? content.firstChild : null;
  if (!typed?.text || phraseIdOf(typed) || !WORD_PART.test(typed.text)) return;
  const before = tr.doc.resolve(step.from).nodeBefore;
  const mark = before?.marks.find(({ type }) => type.name === PHRASE);
  const last = before?.text?.slice(-1) ?? '';
  if (mark && (last === ' ' || WORD_PART.test(last))) {
    tr.addMark(step.from, step.from + typed.nodeSize, mark);
  }
}

/** Keeps each phrase in one piece: whatever lands in the middle of one becomes part of it. */
function mend(tr: Transaction) {
  const { schema } = tr.doc.type;
  const known = new Set(declaredSpans(tr.doc).map(({ id }) => id));
  let mendedTo = 0;
  for (const [id, { from, to }] of phrasePlaces(tr.doc)) {
    const mark = schema.mark(PHRASE, { id });
    if (!known.has(id)) tr.removeMark(from, to, mark);
    else if (to > mendedTo) {
      tr.addMark(Math.max(from, mendedTo), to, mark);
      mendedTo = to;
    }
  }
  const places = phrasePlaces(tr.doc);
  const strayGaps: number[] = [];
  eachInline(tr.doc, (node, { from }) => {
    if (node.type.name !== GAP) return;
    const place = places.get(phraseIdOf(node) ?? '');
    if (!place || place.to - place.from > 1) strayGaps.unshift(from);
  });
  for (const from of strayGaps) tr.delete(from, from + 1);
}

/** A browser will not type over a selection that begins at a gap, since a gap is not editable. */
function typeOverGap(view: EditorView, event: InputEvent): boolean {
  const selection = view.dom.ownerDocument.getSelection();
  if (event.inputType !== 'insertText' || !event.data || !selection || selection.isCollapsed)
    return false;
  const range = selection.getRangeAt(0);
  if (!range.cloneContents().querySelector('[data-gap]')) return false;
  const { doc, tr } = view.state;
  const from = doc.resolve(view.posAtDOM(range.startContainer, range.startOffset));
  const to = doc.resolve(view.posAtDOM(range.endContainer, range.endOffset));
  event.preventDefault();
  view.dispatch(
    tr.setSelection(TextSelection.between(from, to)).insertText(event.data).scrollIntoView(),
  );
  return true;
}

export const declareSpans = (tr: Transaction, spans: AltSpan[]) =>
  tr.setDocAttribute('spans', spans);

export const phrasePlugin = () =>
  new Plugin<Phrases>({
    key: phrasesKey,
    state: {
      init: (_config, state) => readPhrases(state.doc),
      apply(tr, phrases) {
        if (!tr.docChanged) return tr.selectionSet ? { ...phrases, whole: new Map() } : phrases;
        const redeclared = tr.doc.attrs.spans !== tr.before.attrs.spans;
        return readPhrases(tr.doc, redeclared && !isHistoryTransaction(tr) ? undefined : phrases);
      },
    },
    props: { handleDOMEvents: { beforeinput: typeOverGap } },
    appendTransaction(transactions, _before, state) {
      const last = transactions.filter((tr) => tr.docChanged).at(-1);
      if (!last || isHistoryTransaction(last)) return null;
      const { tr } = state;
      finishLastWord(tr, last);
      mend(tr);
      return tr.docChanged ? tr : null;
    },
  });
