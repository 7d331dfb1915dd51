import { BODY_MAX_CHARS } from '@notebook/domain/limits';
import { Fragment, Slice, type Mark, type Node, type Schema } from '@tiptap/pm/model';
import { Plugin, type EditorState } from '@tiptap/pm/state';
import { phraseIdOf, phrasePlaces, textBetween } from './document';
import { spansIn } from './phrasePlugin';
import { GAP, PHRASE } from './schema';

const LINE_BREAK = /\r\n|[\n\r\v\u2028\u2029]/;
/** Carries a `<br>` through HTML parsing, which would turn a newline into a space. */
const LINE_SEPARATOR = '\u2028';
/** Between two cells of a table's row, whose words would otherwise run together. */
const CELL_END = /<\/t[dh]>\s*<t[dh]\b/gi;

/** Open at both ends, so that the first and last lines join the text around them. */
const sliceOfLines = (schema: Schema, lines: Node[][]) =>
  new Slice(Fragment.from(lines.map((nodes) => schema.node('paragraph', null, nodes))), 1, 1);

export const linesSlice = (schema: Schema, text: string, marks: readonly Mark[]) =>
  sliceOfLines(
    schema,
    text.split(LINE_BREAK).map((line) => (line ? [schema.text(line, marks)] : [])),
  );

/** A cut phrase moves with its alternates. A copy of one that is still there is plain words. */
function movablePhraseIds(state: EditorState, replacesSelection: boolean): Set<string> {
  const places = phrasePlaces(state.doc);
  const { from, to } = state.selection;
  const ids = spansIn(state).map(({ id }) => id);
  return new Set(
    ids.filter((id) => {
      const place = places.get(id);
      return !place || (replacesSelection && from <= place.from && place.to <= to);
    }),
  );
}

export function cleanPasted(slice: Slice, state: EditorState, replacesSelection: boolean): Slice {
  const { schema } = state;
  const movable = movablePhraseIds(state, replacesSelection);
  const blocks = slice.content.firstChild?.isInline
    ? [slice.content]
    : slice.content.content.map((block) => block.content);
  const lines = blocks.flatMap((block) => {
    const split: Node[][] = [[]];
    for (const node of block.content) {
      const moves = movable.has(phraseIdOf(node) ?? '');
      const marks = node.marks.filter(({ type }) => moves || type.name !== PHRASE);
      if (node.type.name === GAP && moves) split.at(-1)?.push(node);
      node.text?.split(LINE_BREAK).forEach((text, index) => {
        if (index > 0) split.push([]);
        if (text) split.at(-1)?.push(schema.text(text, marks));
      });
    }
    // In HTML, a break that ends a block starts no new line.
    return split.length > 1 && split.at(-1)?.length === 0 ? split.slice(0, -1) : split;
  });
  return lines.length > 0 ? sliceOfLines(schema, lines) : Slice.empty;
}

const isTooLong = (doc: Node) =>
  doc.content.size > BODY_MAX_CHARS &&
  textBetween(doc, 0, doc.content.size).length > BODY_MAX_CHARS;

export const pastePlugin = (onTooLong: () => void) =>
  new Plugin({
    filterTransaction(tr) {
      if (!tr.docChanged || !isTooLong(tr.doc)) return true;
      onTooLong();
      return false;
    },
    props: {
      handleDOMEvents: {
        // Refused before it is parsed, which for a whole book would take seconds.
        paste(_view, event) {
          const text = event.clipboardData?.getData('text/plain') ?? '';
          if (text.replaceAll('\r\n', '\n').length <= BODY_MAX_CHARS) return false;
          event.preventDefault();
          onTooLong();
          return true;
        },
      },
      transformPastedHTML: (html) =>
        html.replace(/<br\b[^<>]*>[ \t\r\n]*/gi, LINE_SEPARATOR).replace(CELL_END, ' $&'),
      // The library's own parser drops blank lines, and a comic's blank line is a pause.
      clipboardTextParser: (text, $at, _plain, view) =>
        linesSlice(view.state.schema, text, $at.marks()),
      clipboardTextSerializer: ({ content }) => content.textBetween(0, content.size, '\n'),
      transformPasted: (slice, view) => cleanPasted(slice, view.state, view.dragging?.move ?? true),
    },
  });
