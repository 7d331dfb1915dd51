import type { SetList } from '@notebook/domain/records/setList';
import type { Stamp } from '@notebook/domain/records/stamp';
import { append, bitEntry } from '@notebook/domain/sets/arrange';
import { applyEdits, type SetEdit } from '@notebook/domain/sets/edits';
import { readListedBits } from '../db/listedBits';
import type { Transaction } from '../db/transaction';
import { bitIdsOf } from './readSet';

/** The tight five. */
const DEFAULT_TARGET_SEC = 300;

export function createSet(tx: Transaction, fields: Partial<SetList> & { name: string }): SetList {
  const set: SetList = {
    id: tx.newId(),
    targetSec: DEFAULT_TARGET_SEC,
    entries: [],
    bench: [],
    openerEntryId: null,
    closerEntryId: null,
    venueId: null,
    createdAt: tx.now,
    updatedAt: tx.now,
    ...fields,
  };
  tx.put('set', set);
  return set;
}

/** The first of `nameFor(1)`, `nameFor(2)` and so on that no set has. */
export async function freeSetName(tx: Transaction, nameFor: (number: number) => string) {
  const taken = new Set((await tx.all('set')).map(({ name }) => name));
  let number = 1;
  while (taken.has(nameFor(number))) number++;
  return nameFor(number);
}

export async function duplicateSet(tx: Transaction, setId: string, name: string) {
  const set = await tx.get('set', setId);
  if (!set) return undefined;
  return createSet(tx, { ...set, id: tx.newId(), name, createdAt: tx.now, updatedAt: tx.now });
}

/** Edits the set as it is stored now, and gives its new stamp; none if it has been destroyed. */
export async function editSet(
  tx: Transaction,
  setId: string,
  ...steps: SetEdit[][]
): Promise<Stamp | undefined> {
  await tx.patch('set', [setId], (set) => ({
    ...steps.reduce<SetList>(applyEdits, set),
    updatedAt: tx.now,
  }));
  return (await tx.get('set', setId))?.stamp;
}

/** Hours of material. More than this at once is a slip of "select all", not a set. */
export const BITS_PER_ADD_MAX = 500;

/** Adds the bits in their active versions. `undo` takes just those entries out again. */
export async function addBitsToSet(
  tx: Transaction,
  setId: string,
  bitIds: string[],
): Promise<{ undo: SetEdit[]; repeats: number }> {
  const set = await tx.get('set', setId);
  if (!set) return { undo: [], repeats: 0 };
  const listed = await readListedBits(tx, bitIds);
  const entries = bitIds
    .flatMap((bitId) => listed.get(bitId) ?? [])
    .map(({ id, versionId }) => bitEntry(tx.newId(), id, versionId));
  await editSet(tx, setId, append(set, entries));
  const present = new Set(bitIdsOf(set.entries));
  return {
    undo: entries.map(({ id }) => ({ type: 'remove', entryId: id })),
    repeats: entries.filter(({ bitId }) => present.has(bitId)).length,
  };
}
