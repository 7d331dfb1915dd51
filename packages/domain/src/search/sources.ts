import type { Bit } from '../records/bit';
import type { Version } from '../records/version';
import { closedCompounds } from './compounds';
import { APOSTROPHES, foldForSearch } from './fold';

/**
 * Where in a bit a text stands; `body` is that of its only version. Another kind of searchable
 * text is one more member.
 */
export type Place =
  | { kind: 'title' | 'body' | 'cue' | 'notes' | 'label' }
  | { kind: 'version' | 'alternate'; versionId: string; versionName: string };

export interface Source {
  place: Place;
  text: string;
}

/** All the searchable texts of a bit. Of two that match as well, the earlier is shown. */
export function sourcesOf(bit: Bit, versions: Version[], labelNames: string[]): Source[] {
  const isActive = ({ id }: Version) => Number(id === bit.activeVersionId);
  const activeFirst = [...versions].sort((a, b) => isActive(b) - isActive(a));
  const within = (kind: 'version' | 'alternate', version: Version, text: string): Source => ({
    place: { kind, versionId: version.id, versionName: version.name },
    text,
  });
  const sources: Source[] = [
    ...activeFirst.map((version): Source =>
      versions.length > 1
        ? within('version', version, version.body)
        : { place: { kind: 'body' }, text: version.body },
    ),
    { place: { kind: 'title' }, text: bit.title },
    { place: { kind: 'cue' }, text: bit.cue },
    ...activeFirst.flatMap((version) =>
      version.spans.flatMap((span) =>
        span.alternates.map(({ text }) => within('alternate', version, text)),
      ),
    ),
    { place: { kind: 'notes' }, text: bit.notes },
    ...labelNames.map((text): Source => ({ place: { kind: 'label' }, text })),
  ];
  return sources.filter(({ text }) => text !== '');
}

/** Folding never leaves this word, so no phrase can reach across it. */
const BETWEEN_TEXTS = ' ¶ ';
const AFTER_APOSTROPHE = new RegExp(`[${APOSTROPHES}][\\p{L}\\p{M}]{3,}`, 'gu');

/** What the index is given. "O'Brien" is also found by its second part, and "wi-fi" as "wifi". */
export function searchDocument(texts: string[]): string {
  return texts
    .flatMap((text) => [text, ...(text.match(AFTER_APOSTROPHE) ?? [])])
    .map(foldForSearch)
    .flatMap((folded) => [folded, ...closedCompounds(folded)])
    .join(BETWEEN_TEXTS);
}
