import { activeText, withAlternate } from '@notebook/domain/writing/alternates';
import { BLANK_WRITING } from '@notebook/domain/writing/writing';
import { getSchema } from '@tiptap/core';
import { splitBlock } from '@tiptap/pm/commands';
import { closeHistory, history, redo, undo } from '@tiptap/pm/history';
import { Slice } from '@tiptap/pm/model';
import { EditorState, TextSelection } from '@tiptap/pm/state';
import fc from 'fast-check';
import { directionsPlugin } from '../decorations';
import { documentFrom, positionAt, writingFrom } from '../document';
import { cleanPasted, linesSlice, pastePlugin } from '../paste';
import { markPhrase, phraseTarget, putSpan, unmarkPhrase } from '../phraseCommands';
import { phrasePlugin, spansIn } from '../phrasePlugin';
import { SCHEMA_EXTENSIONS } from '../schema';

const schema = getSchema(SCHEMA_EXTENSIONS);

/** The editor's real state and plugins, with a hand in place of the browser. */
function openPage(writing) {
  const onTooLong = jest.fn();
  const directions = directionsPlugin();
  const plugins = [history(), phrasePlugin(), pastePlugin(onTooLong), directions];
  let state = EditorState.create({ doc: documentFrom(schema, writing), plugins });
  let clipboard = Slice.empty;
  let marked = 0;
  const dispatch = (tr) => void (state = state.apply(tr));
  const page = {
    onTooLong,
    writing: () => writingFrom(state.doc, spansIn(state)),
    span: (id = 's1') => spansIn(state).find((span) => span.id === id),
    directions: () =>
      directions
        .getState(state)
        .find()
        .sort((a, b) => a.from - b.from)
        .map(({ from, to }) => state.doc.textBetween(from, to)),
    selectOffsets(start, end = start) {
      const [from, to] = [start, end].map((offset) => positionAt(state.doc, offset));
      dispatch(closeHistory(state.tr).setSelection(TextSelection.create(state.doc, from, to)));
    },
    select(words) {
      const start = page.writing().body.indexOf(words);
      page.selectOffsets(start, start + words.length);
    },
    type: (text) => dispatch(state.tr.insertText(text)),
    enter: () => splitBlock(state, dispatch),
    erase: () => dispatch(state.tr.deleteSelection()),
    backspace: () => dispatch(state.tr.delete(state.selection.from - 1, state.selection.from)),
    bold: () =>
      dispatch(state.tr.addMark(state.selection.from, state.selection.to, schema.mark('bold'))),
    copy: () => void (clipboard = state.selection.content()),
    paste(text) {
      const slice = text === undefined ? clipboard : linesSlice(schema, text, []);
      dispatch(
        state.tr.replaceSelection(cleanPasted(slice, state, true)).setMeta('uiEvent', 'paste'),
      );
    },
    undo: () => undo(state, dispatch),
    redo: () => redo(state, dispatch),
    mark() {
      const target = phraseTarget(state);
      if (target.kind !== 'new') return target.kind;
      marked++;
      dispatch(markPhrase(state, target, { spanId: `s${marked}`, alternateId: `a${marked}` }));
      return 'new';
    },
    put: (span) => dispatch(putSpan(state, span)),
    unmark: (id) => dispatch(unmarkPhrase(state, id)),
    reword(text, id = 's1') {
      const alternate = { id: `${id}-${page.span(id).alternates.length}`, text };
      page.put({ ...withAlternate(page.span(id), alternate), activeAlternateId: alternate.id });
    },
  };
  return page;
}

function pageWithPhrase(body = 'I ate a 🦞 lobster today', phrase = 'a 🦞 lobster') {
  const page = openPage({ ...BLANK_WRITING, body });
  page.select(phrase);
  page.mark();
  return page;
}
const wordings = (span) => span.alternates.map(({ text }) => text);

test('a phrase is marked without the spaces around it, in UTF-16 units', () => {
  const page = pageWithPhrase('👩‍👩‍👧 ate a pie\nlater', ' a pie\n');
  expect(page.span()).toMatchObject({ start: 13, end: 18, alternates: [{ text: 'a pie' }] });
});

test('a selection inside a phrase opens it, and one across its edge is refused', () => {
  const page = pageWithPhrase();
  const answers = ['lob', 'lobster today', 'I ate a 🦞 lobster today', ' ', 'today'].map(
    (words) => {
      page.select(words);
      return page.mark();
    },
  );
  expect(answers).toEqual(['existing', 'overlap', 'overlap', 'nothing', 'new']);
});

test('retyping the last word stays in the phrase, and the words after it do not', () => {
  const page = pageWithPhrase('a fat cat', 'fat cat');
  page.selectOffsets(9);
  for (let count = 0; count < 3; count++) page.backspace();
  for (const key of 'dog ran') page.type(key);
  expect(page.writing().body).toBe('a fat dog ran');
  expect(wordings(page.span())).toEqual(['fat dog']);
});

test('a phrase rubbed out key by key keeps its whole wording, and can be put back', () => {
  const page = pageWithPhrase('a fat cat', 'fat cat');
  page.selectOffsets(9);
  for (let count = 0; count < 8; count++) page.backspace();
  expect(page.span()).toMatchObject({ detached: true, alternates: [{ text: 'fat cat' }] });

  const reopened = openPage(page.writing());
  reopened.selectOffsets(0);
  reopened.put({ ...reopened.span(), detached: false });
  expect(reopened.writing().body).toBe('fat cata');
});

test('a cut phrase takes its alternates along, and a copied one is plain words', () => {
  const page = pageWithPhrase('one two three', 'two');
  page.reword('TWO');
  page.select('TWO');
  page.copy();
  page.erase();
  page.selectOffsets(0);
  page.paste();
  page.paste();
  expect(page.writing().body).toBe('TWOTWOone  three');
  expect(page.span()).toMatchObject({ start: 0, end: 3, detached: false });
  expect(wordings(page.span())).toEqual(['two', 'TWO']);
});

test('an empty alternate holds its place, and gives it back', () => {
  const page = pageWithPhrase('Thanks. Tip the staff. Bye', 'Tip the staff.');
  page.reword('');
  const reopened = openPage(page.writing());
  reopened.selectOffsets(0);
  reopened.type('So. ');
  expect(reopened.writing().body).toBe('So. Thanks.  Bye');
  reopened.put({ ...reopened.span(), activeAlternateId: 'a1' });
  expect(reopened.writing().body).toBe('So. Thanks. Tip the staff. Bye');
});

test('removed alternates return to their own words', () => {
  const page = pageWithPhrase();
  page.reword('soup');
  const before = page.writing();
  page.unmark('s1');
  expect(page.writing()).toEqual({ ...before, spans: [] });
  page.put(before.spans[0]);
  expect(page.writing()).toEqual(before);
});

test('the 200,001st character is refused', () => {
  const page = openPage({ ...BLANK_WRITING, body: `${'a'.repeat(199_998)}\n` });
  page.type('b');
  expect(page.onTooLong).not.toHaveBeenCalled();
  page.type('c');
  expect(page.onTooLong).toHaveBeenCalledTimes(1);
  expect(page.writing().body).toHaveLength(200_000);
});

describe('under random edits', () => {
  const text = fc.constantFrom('x', 'ha ha', ' ', '🦞', '👩‍👩‍👧', '[', ']', '漢字');
  const lines = fc.oneof(text, fc.constantFrom('', 'one\ntwo', 'a\n\nb'));
  const action = fc.oneof(
    fc.tuple(fc.constant('type'), text),
    fc.tuple(fc.constantFrom('paste', 'reword'), lines),
    fc.tuple(fc.constant('mark')),
    fc.tuple(fc.constantFrom('enter', 'erase', 'bold', 'copy', 'cut', 'paste', 'undo', 'redo')),
  );
  const steps = fc.array(fc.tuple(fc.nat(60), fc.nat(8), action), { minLength: 5, maxLength: 30 });
  const START = 'My 🦞 left me.\n\nHe said [sigh] I was shellfish';

  function act(page, [at, length, [name, value]]) {
    const { body, spans } = page.writing();
    const points = [...body];
    const offset = (index) => points.slice(0, index).join('').length;
    const start = at % (points.length + 1);
    page.selectOffsets(offset(start), offset(start + length));
    if (name === 'cut') return void [page.copy(), page.erase()];
    if (name !== 'reword') return void page[name](value);
    if (spans.length > 0) page.reword(value, spans[at % spans.length].id);
  }

  test('spans hold their text, lose no alternate, and are the same when reopened', () => {
    fc.assert(
      fc.property(steps, (edits) => {
        const page = pageWithPhrase(START, '🦞 left');
        for (const edit of edits) {
          const before = page.writing();
          act(page, edit);
          const writing = page.writing();
          let lastEnd = 0;
          for (const span of writing.spans.filter(({ detached }) => !detached)) {
            expect(writing.body.slice(span.start, span.end)).toBe(activeText(span));
            expect(span.start).toBeGreaterThanOrEqual(lastEnd);
            lastEnd = span.end;
          }
          for (const { id, alternates, activeAlternateId } of before.spans) {
            if (['undo', 'redo'].includes(edit[2][0])) break;
            const resting = alternates.filter((alternate) => alternate.id !== activeAlternateId);
            expect(page.span(id).alternates).toEqual(expect.arrayContaining(resting));
          }
          const reopened = openPage(writing);
          expect(reopened.writing()).toEqual(writing);
          expect(page.directions()).toEqual(reopened.directions());
        }
      }),
      { seed: 3, numRuns: 300 },
    );
  });

  test('edits on either side move a phrase and never change it', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.boolean(), fc.nat(), lines)), (edits) => {
        const page = pageWithPhrase(START, 'He said');
        for (const [isBefore, at, words] of edits) {
          const { body } = page.writing();
          const start = body.indexOf('He said');
          const side = isBefore ? [...body.slice(0, start)] : [...body.slice(start + 8)];
          const inside = side.slice(0, at % (side.length + 1)).join('').length;
          page.selectOffsets(isBefore ? inside : start + 8 + inside);
          page.paste(words);
          expect(page.span().start).toBe(page.writing().body.indexOf('He said'));
          expect(wordings(page.span())).toEqual(['He said']);
        }
      }),
      { seed: 4 },
    );
  });

  test('undoing everything gives back the first text and its alternates', () => {
    const first = pageWithPhrase(START, '🦞 left');
    first.reword('crab quit on');
    fc.assert(
      fc.property(steps, (edits) => {
        const page = openPage(first.writing());
        for (const edit of edits) act(page, edit);
        while (page.undo());
        expect(page.writing()).toEqual(first.writing());
      }),
      { seed: 5, numRuns: 300 },
    );
  });
});
