import type { SetEntry, SetList } from '../records/setList';

export const LISTS = ['entries', 'bench'] as const;
export type ListName = (typeof LISTS)[number];

/** Named by a neighbour, not by an index, so it holds while other entries come and go. */
export interface Place {
  list: ListName;
  /** Null for the end. */
  beforeId: string | null;
}

export const SET_FIELDS = [
  'name',
  'targetSec',
  'openerEntryId',
  'closerEntryId',
  'venueId',
] as const;

/** Plain data, so one edit serves the screen at once and the stored record in its turn. */
export type SetEdit =
  | { type: 'change'; fields: Partial<Pick<SetList, (typeof SET_FIELDS)[number]>> }
  | { type: 'insert'; entry: SetEntry; place: Place }
  | { type: 'move'; entryId: string; place: Place }
  | { type: 'replace'; entry: SetEntry }
  | { type: 'remove'; entryId: string };

export const allEntries = (set: SetList) => [...set.entries, ...set.bench];
const findEntry = (set: SetList, entryId: string) =>
  allEntries(set).find(({ id }) => id === entryId);

const mapLists = (set: SetList, change: (list: SetEntry[]) => SetEntry[]): SetList => ({
  ...set,
  entries: change(set.entries),
  bench: change(set.bench),
});

const without = (set: SetList, entryId: string) =>
  mapLists(set, (list) => list.filter(({ id }) => id !== entryId));

function placed(set: SetList, entry: SetEntry, { list, beforeId }: Place): SetList {
  const entries = [...set[list]];
  const index = entries.findIndex(({ id }) => id === beforeId);
  entries.splice(index < 0 ? entries.length : index, 0, entry);
  return { ...set, [list]: entries };
}

function applyEdit(set: SetList, edit: SetEdit): SetList {
  switch (edit.type) {
    case 'change':
      return { ...set, ...edit.fields };
    case 'insert':
      return findEntry(set, edit.entry.id) ? set : placed(set, edit.entry, edit.place);
    case 'move': {
      const entry = findEntry(set, edit.entryId);
      if (!entry || edit.place.beforeId === entry.id) return set;
      return placed(without(set, entry.id), entry, edit.place);
    }
    case 'replace':
      return mapLists(set, (list) =>
        list.map((entry) => (entry.id === edit.entry.id ? edit.entry : entry)),
      );
    case 'remove':
      return without(set, edit.entryId);
  }
}

/** An edit to an entry that has gone does nothing. Entries that no edit names keep their order. */
export function applyEdits(set: SetList, edits: SetEdit[]): SetList {
  const edited = edits.reduce(applyEdit, set);
  const ifRunning = (entryId: string | null) =>
    edited.entries.some(({ id }) => id === entryId) ? entryId : null;
  return {
    ...edited,
    openerEntryId: ifRunning(edited.openerEntryId),
    closerEntryId: ifRunning(edited.closerEntryId),
  };
}
