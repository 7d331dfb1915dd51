import type { Bit } from '@notebook/domain/records/bit';
import type { ImportSession } from '@notebook/domain/records/importSession';
import { referencesOf } from '@notebook/domain/records/kinds';
import { groupBy, inChunks } from '@/utils/collections';
import type { Transaction } from '../db/transaction';

const BITS_PER_STEP = 500;

/** Judged by content, since a restore from an archive renews every stamp. */
const isChanged = (bit: Bit, session: ImportSession) =>
  bit.updatedAt !== session.createdAt ||
  bit.status !== 'idea' ||
  bit.cue !== '' ||
  bit.notes !== '' ||
  bit.callbackToBitId !== null ||
  bit.labelIds.length > session.labelIds.length;

/** Moves an import's bits to Trash, but for those edited, put in a set or performed since. */
export async function undoImport(tx: Transaction, id: string) {
  const outcome = { removed: 0, kept: 0 };
  const session = await tx.get('import', id);
  if (!session || session.undone) return outcome;
  const used = new Set([
    ...(await tx.all('set')).flatMap((set) => referencesOf('set', set)),
    ...(await tx.all('show')).flatMap((show) => referencesOf('show', show)),
  ]);
  for (const ids of inChunks(session.bitIds, BITS_PER_STEP)) {
    const versions = groupBy(await tx.referring('version', ids), ({ bitId }) => bitId);
    for (const bit of (await tx.getMany('bit', ids)).values()) {
      if (bit.deleted) continue;
      const isReworked = versions
        .get(bit.id)
        ?.some(({ createdAt, targetSec }) => createdAt !== session.createdAt || targetSec !== null);
      if (isReworked || used.has(bit.id) || isChanged(bit, session)) {
        outcome.kept++;
      } else {
        tx.put('bit', { ...bit, deleted: true });
        outcome.removed++;
      }
    }
  }
  tx.put('import', { ...session, undone: true });
  return outcome;
}
