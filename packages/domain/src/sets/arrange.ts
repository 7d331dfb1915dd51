import type { BitEntry, SetEntry, SetList } from '../records/setList';
import type { ListName, Place, SetEdit } from './edits';
import type { ResolvedBit, Timeline } from './timeline';

export type Role = 'opener' | 'closer';

/** Where something new joins the running order: last, but ahead of the closer. */
export const nextPlace = (set: Pick<SetList, 'closerEntryId'>): Place => ({
  list: 'entries',
  beforeId: set.closerEntryId,
});

export const bitEntry = (id: string, bitId: string, versionId: string): BitEntry => ({
  type: 'bit',
  id,
  bitId,
  versionId,
});

export const append = (set: SetList, entries: SetEntry[]): SetEdit[] =>
  entries.map((entry) => ({ type: 'insert', entry, place: nextPlace(set) }));

export const toBench = (entryId: string): SetEdit => ({
  type: 'move',
  entryId,
  place: { list: 'bench', beforeId: null },
});

export const fromBench = (set: SetList, entryId: string): SetEdit => ({
  type: 'move',
  entryId,
  place: nextPlace(set),
});

export const switchVersion = (entry: ResolvedBit, versionId: string): SetEdit => ({
  type: 'replace',
  entry: bitEntry(entry.id, entry.bitId, versionId),
});

export function positionOf(timeline: Timeline, entryId: string) {
  const list: ListName = timeline.bench.some(({ id }) => id === entryId) ? 'bench' : 'entries';
  const index = timeline[list].findIndex(({ id }) => id === entryId);
  return { list, index, count: timeline[list].length };
}

/** One step among the entries that can be seen. Null at either end. */
export function placeBeside(timeline: Timeline, entryId: string, step: -1 | 1): Place | null {
  const { list, index } = positionOf(timeline, entryId);
  if (index < 0 || !timeline[list][index + step]) return null;
  return { list, beforeId: timeline[list][step < 0 ? index - 1 : index + 2]?.id ?? null };
}

/** An opener goes first and a closer last. An entry has one role at most; null takes it away. */
export function giveRole(set: SetList, entryId: string, role: Role | null): SetEdit[] {
  const unlessThis = (holderId: string | null) => (holderId === entryId ? null : holderId);
  const fields = {
    openerEntryId: role === 'opener' ? entryId : unlessThis(set.openerEntryId),
    closerEntryId: role === 'closer' ? entryId : unlessThis(set.closerEntryId),
  };
  if (role === null) return [{ type: 'change', fields }];
  const beforeId = role === 'opener' ? (set.entries[0]?.id ?? null) : null;
  return [
    { type: 'move', entryId, place: { list: 'entries', beforeId } },
    { type: 'change', fields },
  ];
}
