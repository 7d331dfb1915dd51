import {
  TEXT_STYLES,
  type AltSpan,
  type Format,
  type Writing,
} from '@notebook/domain/records/version';
import type { Mark, Node, Schema } from '@tiptap/pm/model';
import { GAP, PHRASE } from './schema';

/** Where something stands: `from` and `to` in the document, `start` and `end` in the plain text. */
interface Place {
  from: number;
  to: number;
  start: number;
  end: number;
}

export const phraseIdOf = (node: Node): string | undefined =>
  node.marks.find((mark) => mark.type.name === PHRASE)?.attrs.id;

export const textBetween = (doc: Node, from: number, to: number) => doc.textBetween(from, to, '\n');

export function eachInline(doc: Node, visit: (node: Node, place: Place) => void): void {
  let start = 0;
  doc.forEach((line, linePosition) => {
    line.forEach((node, offset) => {
      const from = linePosition + 1 + offset;
      const end = start + (node.text?.length ?? 0);
      visit(node, { from, to: from + node.nodeSize, start, end });
      start = end;
    });
    start += 1;
  });
}

/** Each marked phrase from its first character to its last, in reading order. */
export function phrasePlaces(doc: Node): Map<string, Place> {
  const places = new Map<string, Place>();
  eachInline(doc, (node, place) => {
    const id = phraseIdOf(node);
    if (id) places.set(id, { ...(places.get(id) ?? place), to: place.to, end: place.end });
  });
  return places;
}

/** The document position of an offset in the plain text. */
export function positionAt(doc: Node, offset: number): number {
  let position = 1;
  eachInline(doc, (_node, { from, start, end }) => {
    if (start <= offset) position = from + Math.min(offset, end) - start;
  });
  return position;
}

export function writingFrom(doc: Node, spans: AltSpan[]): Writing {
  const formats: Format[] = [];
  const latest = new Map<string, Format>();
  eachInline(doc, (node, { start, end }) => {
    for (const mark of node.isText ? node.marks : []) {
      const style = TEXT_STYLES.find((name) => name === mark.type.name);
      if (!style) continue;
      const open = latest.get(style);
      if (open?.end === start) open.end = end;
      else {
        const format = { start, end, style };
        formats.push(format);
        latest.set(style, format);
      }
    }
  });
  return { body: textBetween(doc, 0, doc.content.size), formats, spans };
}

export const gapNode = (schema: Schema, marks: readonly Mark[]) =>
  schema.node(GAP, null, undefined, marks);

export function documentFrom(schema: Schema, { body, formats, spans }: Writing): Node {
  const ranges = [
    ...formats.map(({ start, end, style }) => ({ start, end, mark: schema.mark(style) })),
    ...spans
      .filter((span) => !span.detached)
      .map(({ start, end, id }) => ({ start, end, mark: schema.mark(PHRASE, { id }) })),
  ];
  let lineStart = 0;
  const lines = body.split('\n').map((line) => {
    const [first, last] = [lineStart, lineStart + line.length];
    lineStart = last + 1;
    const here = ranges.filter(({ start, end }) => start <= last && end >= first);
    const edges = here.flatMap(({ start, end }) => [start, end]);
    const cuts = [...new Set([first, last, ...edges.filter((at) => at > first && at < last)])];
    const nodes = cuts
      .sort((a, b) => a - b)
      .flatMap((at, index) => {
        const gaps = here
          .filter(({ start, end, mark }) => start === at && end === at && mark.attrs.id)
          .map(({ mark }) => gapNode(schema, [mark]));
        const next = cuts[index + 1];
        if (next === undefined) return gaps;
        const marks = here
          .filter(({ start, end }) => start <= at && end >= next)
          .reduce<readonly Mark[]>((set, { mark }) => mark.addToSet(set), []);
        return [...gaps, schema.text(body.slice(at, next), marks)];
      });
    return schema.node('paragraph', null, nodes);
  });
  return schema.node('doc', { spans }, lines);
}
