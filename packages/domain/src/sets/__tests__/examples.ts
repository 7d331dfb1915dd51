import type { SetEntry, SetList } from '../../records/setList';
import { bitEntry } from '../arrange';
import type { BitFacts, Material } from '../material';

interface Example {
  seconds: number;
  stars?: number | null;
  setupId?: string | null;
  retired?: boolean;
}

export function facts(id: string, { seconds, stars, setupId, retired }: Example): BitFacts {
  const active = { id: `${id}-v`, name: 'A', title: id, seconds, estimated: false };
  return {
    id,
    cue: '',
    status: retired ? 'retired' : 'ready',
    record: { count: stars ? 1 : 0, mean: stars ?? null },
    setup: setupId ? { bitId: setupId, title: setupId } : null,
    active,
    versions: [active],
  };
}

export const materialOf = (bits: Record<string, Example>): Material =>
  Object.fromEntries(Object.entries(bits).map(([id, example]) => [id, facts(id, example)]));

/** An entry for a bit takes the bit's id, unless it is given another. */
export const entry = (bitId: string, id = bitId) => bitEntry(id, bitId, `${bitId}-v`);

export const slot = (id: string, seconds: number): SetEntry => ({
  type: 'slot',
  id,
  name: id,
  seconds,
});

export const setOf = (fields: Partial<SetList>): SetList => ({
  id: 'set',
  name: 'Tuesday',
  targetSec: 300,
  entries: [],
  bench: [],
  openerEntryId: null,
  closerEntryId: null,
  createdAt: 0,
  updatedAt: 0,
  ...fields,
});

export const ids = (entries: { id: string }[]) => entries.map(({ id }) => id);
