import { diffArrays } from 'diff';
import type { SetEntry, SetList } from '../records/setList';
import { allEntries, LISTS, SET_FIELDS, type SetEdit } from './edits';

const idsOf = (entries: SetEntry[]) => entries.map(({ id }) => id);

const sameEntry = (a: SetEntry, b: SetEntry) =>
  a.type === 'bit'
    ? b.type === 'bit' && a.versionId === b.versionId
    : b.type === 'slot' && a.name === b.name && a.seconds === b.seconds;

/**
 * The fewest edits that turn one state of a set into another; none if they are the same. Undo is
 * made of these, rather than of an old copy, so it spares what has changed elsewhere since.
 */
export function editsBetween(from: SetList, to: SetList): SetEdit[] {
  const old = new Map(allEntries(from).map((entry) => [entry.id, entry]));
  const kept = new Set(idsOf(allEntries(to)));
  const edits: SetEdit[] = [...old.keys()]
    .filter((entryId) => !kept.has(entryId))
    .map((entryId) => ({ type: 'remove', entryId }));

  for (const list of LISTS) {
    const arriving = new Set(
      diffArrays(idsOf(from[list]), idsOf(to[list])).flatMap((run) => (run.added ? run.value : [])),
    );
    // From the end, so that each entry's neighbour is in place before it is.
    let beforeId: string | null = null;
    for (const entry of [...to[list]].reverse()) {
      const before = old.get(entry.id);
      const place = { list, beforeId };
      if (!before) edits.push({ type: 'insert', entry, place });
      else if (arriving.has(entry.id)) edits.push({ type: 'move', entryId: entry.id, place });
      if (before && !sameEntry(before, entry)) edits.push({ type: 'replace', entry });
      beforeId = entry.id;
    }
  }

  const changed = SET_FIELDS.filter((field) => from[field] !== to[field]);
  const fields = Object.fromEntries(changed.map((field) => [field, to[field]]));
  return changed.length > 0 ? [...edits, { type: 'change', fields }] : edits;
}
