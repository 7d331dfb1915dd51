import type { Envelope } from '@notebook/domain/records/envelope';
import type { Stamp } from '@notebook/domain/records/stamp';
import { revivedInTrash } from '@notebook/domain/sync/keptWriting';
import { groupBy, inChunks } from '@/utils/collections';
import { readTrashedBeforeRestore } from '../db/restored';
import type { Transaction } from '../db/transaction';

const RECORDS_PER_STEP = 500;

/** A Trash emptied before the restore destroys nothing: the latest content stays in Trash. */
export function sparingRestored(
  own: Envelope,
  arrived: Envelope[],
  restoredAt?: Stamp,
): Envelope[] {
  const states = [own, ...arrived];
  if (restoredAt === undefined || !own.data) return states;
  const [latest] = states.filter(({ data }) => data).sort((a, b) => (a.stamp < b.stamp ? 1 : -1));
  return states.map((state) =>
    latest && !state.data && latest.stamp < state.stamp && state.stamp < restoredAt
      ? revivedInTrash(latest, state)
      : state,
  );
}

/** Waits until all files are applied, or its fresh stamps would beat the edits in later ones. */
export async function reviveRestored(tx: Transaction): Promise<void> {
  for (const [kind, keys] of groupBy(await readTrashedBeforeRestore(tx), (key) => key.kind)) {
    const ids = keys.map(({ id }) => id);
    for (const step of inChunks(ids, RECORDS_PER_STEP)) {
      await tx.patch(kind, step, { deleted: false });
    }
  }
}
