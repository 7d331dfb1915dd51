import type { Writing } from '../records/version';

export const BLANK_WRITING: Writing = { body: '', formats: [], spans: [] };

export const writingOf = ({ body, formats, spans }: Writing): Writing => ({ body, formats, spans });

export const isBlank = ({ body, spans }: Writing) => body.trim() === '' && spans.length === 0;

function canonical({ body, formats, spans }: Writing): string {
  const ranges = JSON.stringify([
    formats.map(({ start, end, style }) => [start, end, style]),
    spans.map((span) => [
      [span.id, span.start, span.end, span.detached, span.activeAlternateId],
      span.alternates.map(({ id, text }) => [id, text]),
    ]),
  ]);
  return ranges + body;
}

export const isSameWriting = (a: Writing, b: Writing) => canonical(a) === canonical(b);

/** Stands for a text where only "is it still the same?" is asked: its length and FNV-1a hash. */
export function fingerprintOf(writing: Writing): string {
  const text = canonical(writing);
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return `${text.length}-${hash >>> 0}`;
}

/** Ratings follow ids, so a copy under new ids starts with fresh track records. */
export function copyOfWriting({ body, formats, spans }: Writing, newId: () => string): Writing {
  return {
    body,
    formats,
    spans: spans.map((span) => {
      const activeAlternateId = newId();
      const alternates = span.alternates.map(({ id, text }) => ({
        id: id === span.activeAlternateId ? activeAlternateId : newId(),
        text,
      }));
      return { ...span, id: newId(), activeAlternateId, alternates };
    }),
  };
}
