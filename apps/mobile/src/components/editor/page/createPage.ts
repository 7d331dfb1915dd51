import type { Writing } from '@notebook/domain/records/version';
import { findMatches } from '@notebook/domain/search/matches';
import { parseQuery } from '@notebook/domain/search/query';
import { Editor, Extension } from '@tiptap/core';
import { UndoRedo } from '@tiptap/extensions';
import { closeHistory, redoDepth, undoDepth } from '@tiptap/pm/history';
import { EditorState, Plugin, Selection, TextSelection, type Transaction } from '@tiptap/pm/state';
import { directionsPlugin, highlightHits, hitsPlugin } from './decorations';
import { documentFrom, positionAt, writingFrom } from './document';
import { pastePlugin } from './paste';
import { markPhrase, phraseTarget, putSpan, unmarkPhrase } from './phraseCommands';
import { phrasePlugin, spansIn } from './phrasePlugin';
import type { CaretState, PageCommand, PageEvents } from './protocol';
import { SCHEMA_EXTENSIONS } from './schema';

/** About two lines stay in view beyond the caret. */
const CARET_MARGIN_PX = 56;
const MAX_HITS_LIT = 200;
const UNDO_DEPTH = 500;
/** How many other versions keep their undo history and caret. */
const PAGES_REMEMBERED = 20;

function caretStateOf(editor: Editor): CaretState {
  const { state } = editor;
  const spans = spansIn(state);
  const target = spans.length > 0 ? phraseTarget(state) : undefined;
  const span = spans.find(({ id }) => target?.kind === 'existing' && id === target.spanId);
  return {
    bold: editor.isActive('bold'),
    italic: editor.isActive('italic'),
    underline: editor.isActive('underline'),
    canUndo: undoDepth(state) > 0,
    canRedo: redoDepth(state) > 0,
    alternates: span?.alternates.length ?? 0,
    focused: editor.isFocused,
  };
}

/** Undoing the deletion of a selection should not also undo the typing just before it. */
const selectionEndsUndoStep = () =>
  new Plugin({
    appendTransaction: (_transactions, before, state) =>
      before.selection.empty && !state.selection.empty ? closeHistory(state.tr) : null,
  });

export type RichPage = ReturnType<typeof createPage>;

/** The rich text editor inside `scroller`. It shows one page at a time and keeps each one's undo. */
export function createPage(
  scroller: HTMLElement,
  texts: { label: string; placeholder: string },
  events: () => PageEvents,
) {
  const leftPages = new Map<string, { state: EditorState; scrollTop: number }>();
  let pageKey = '';
  let lastCaret = '';

  const attributes = ({ doc }: EditorState) => ({
    'data-testid': 'bit-body',
    role: 'textbox',
    'aria-multiline': 'true',
    'aria-label': texts.label,
    'aria-placeholder': texts.placeholder,
    autocapitalize: 'sentences',
    class: doc.content.size <= 2 ? 'empty' : '',
  });
  const behaviour = Extension.create({
    name: 'bit',
    addProseMirrorPlugins: () => [
      phrasePlugin(),
      pastePlugin(() => events().onRefuse('tooLong')),
      directionsPlugin(),
      hitsPlugin(),
      selectionEndsUndoStep(),
      new Plugin({ props: { attributes } }),
    ],
  });
  const editor = new Editor({
    element: scroller,
    extensions: [...SCHEMA_EXTENSIONS, UndoRedo.configure({ depth: UNDO_DEPTH }), behaviour],
    injectCSS: false,
    // Asterisks and underscores are a comic's own: "f***" is not Markdown.
    enableInputRules: false,
    enablePasteRules: false,
    enableCoreExtensions: { clipboardTextSerializer: false },
    editorProps: { scrollMargin: CARET_MARGIN_PX, scrollThreshold: CARET_MARGIN_PX / 2 },
    onUpdate() {
      events().onWrite(pageKey, writingFrom(editor.state.doc, spansIn(editor.state)));
    },
    onTransaction: reportCaret,
  });
  const { view } = editor;

  function reportCaret() {
    const caret = caretStateOf(editor);
    if (JSON.stringify(caret) === lastCaret) return;
    lastCaret = JSON.stringify(caret);
    events().onCaret(caret);
  }

  // The keyboard makes the page shorter, and may cover the line that was tapped.
  const resizes = new ResizeObserver(() => {
    if (view.hasFocus()) view.dispatch(view.state.tr.scrollIntoView());
  });
  resizes.observe(scroller);

  function dispatchAsOwnUndoStep(tr: Transaction) {
    view.dispatch(tr);
    view.dispatch(closeHistory(view.state.tr));
  }

  function openAlternates(ids: { spanId: string; alternateId: string }) {
    const target = phraseTarget(view.state);
    if (target.kind === 'overlap') return events().onRefuse('overlap');
    if (target.kind === 'new') dispatchAsOwnUndoStep(markPhrase(view.state, target, ids));
    view.dom.blur();
    const existing = target.kind === 'existing' ? target.spanId : null;
    events().onAlternates(target.kind === 'new' ? ids.spanId : existing);
  }

  return {
    show(key: string, writing: Writing) {
      if (key === pageKey) return;
      leftPages.set(pageKey, { state: view.state, scrollTop: scroller.scrollTop });
      pageKey = key;
      const [oldest] = leftPages.keys();
      if (oldest !== undefined && leftPages.size > PAGES_REMEMBERED) leftPages.delete(oldest);
      const left = leftPages.get(key);
      const doc = left?.state.doc ?? documentFrom(editor.schema, writing);
      const { plugins } = view.state;
      view.updateState(
        left?.state ?? EditorState.create({ doc, plugins, selection: Selection.atEnd(doc) }),
      );
      scroller.scrollTop = left?.scrollTop ?? 0;
      reportCaret();
    },
    /** Lights the query's words and goes to the first. */
    reveal(query: string) {
      const { doc, tr } = view.state;
      const hits = findMatches(writingFrom(doc, []).body, parseQuery(query))
        .slice(0, MAX_HITS_LIT)
        .map(({ start, end }) => ({ from: positionAt(doc, start), to: positionAt(doc, end) }));
      if (hits[0]) tr.setSelection(TextSelection.create(doc, hits[0].to));
      view.dispatch(highlightHits(tr, hits));
      const first = scroller.querySelector<HTMLElement>('.hit');
      if (first) scroller.scrollTop = first.offsetTop - scroller.clientHeight / 3;
    },
    run(command: PageCommand) {
      if ('pageKey' in command && command.pageKey !== pageKey) return;
      switch (command.name) {
        case 'toggle':
          view.focus();
          return void editor.commands.toggleMark(command.style);
        case 'undo':
        case 'redo':
          return void editor.commands[command.name]();
        case 'focus':
          return view.focus();
        case 'blur':
          return view.dom.blur();
        case 'alternates':
          return openAlternates(command);
        case 'putSpan':
          return dispatchAsOwnUndoStep(putSpan(view.state, command.span));
        case 'unmark':
          return dispatchAsOwnUndoStep(unmarkPhrase(view.state, command.spanId));
      }
    },
    destroy() {
      resizes.disconnect();
      editor.destroy();
    },
  };
}
