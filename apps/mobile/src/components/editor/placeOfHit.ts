import type { Writing } from '@notebook/domain/records/version';
import { findMatches } from '@notebook/domain/search/matches';
import { parseQuery } from '@notebook/domain/search/query';
import type { BitDetails } from '@/services/editing/openBit';

export type HiddenPlace = { name: 'alternates'; spanId: string | null } | { name: 'details' };

/** The sheet to open for a search whose words are not in the title or the text. */
export function placeOfHit(
  query: string,
  { title, cue, notes }: Pick<BitDetails, 'title' | 'cue' | 'notes'>,
  { body, spans }: Writing,
): HiddenPlace | undefined {
  const unseen = parseQuery(query).filter(
    (term) => findMatches(`${title}\n${body}`, [term]).length === 0,
  );
  if (unseen.length === 0) return undefined;
  const holds = (text: string) => findMatches(text, unseen).length > 0;
  const span = spans.find(({ alternates }) => alternates.some(({ text }) => holds(text)));
  if (span) return { name: 'alternates', spanId: span.id };
  return holds(cue) || holds(notes) ? { name: 'details' } : undefined;
}
