import type { Performed } from '@notebook/domain/records/show';
import { withSetEntries } from '@notebook/domain/shows/log';
import { performedOf } from '@notebook/domain/shows/snapshot';
import type { Transaction } from '../db/transaction';
import { readSetMaterial } from '../sets/readSet';
import { venueOfSet } from './createShow';
import { snapshotOfSet } from './snapshotOfSet';

/** Changes one entry of the snapshot as it is stored now. An empty list removes it. */
export const editPerformed = (
  tx: Transaction,
  showId: string,
  performedId: string,
  change: (performed: Performed) => Performed | [],
) =>
  tx.patch('show', [showId], ({ snapshot }) => ({
    snapshot: snapshot.flatMap((it) => (it.id === performedId ? change(it) : it)),
  }));

/** A bit that was told without being on the list, in its active version. */
export async function addBitToShow(tx: Transaction, showId: string, bitId: string) {
  const active = (await readSetMaterial(tx, [bitId]))[bitId]?.active;
  const writing = active && (await tx.get('version', active.id));
  if (!writing) return;
  const added = { ...performedOf({ ...active, id: tx.newId(), writing }), added: true };
  await tx.patch('show', [showId], ({ snapshot }) => ({ snapshot: [...snapshot, added] }));
}

export async function changeSetOfShow(tx: Transaction, showId: string, setId: string | null) {
  const set = setId === null ? undefined : await tx.get('set', setId);
  const entries = set ? await snapshotOfSet(tx, set.id) : [];
  const venueId = await venueOfSet(tx, set);
  await tx.patch('show', [showId], (show) => ({
    setId,
    setName: set?.name ?? '',
    venueId: show.venueId ?? venueId,
    snapshot: withSetEntries(show.snapshot, entries),
  }));
}
