import type { Piece } from '@notebook/domain/importing/split';
import { inChunks } from '@/utils/collections';
import { IMPORT_BANNER_KEY } from '../db/imports';
import type { Transaction } from '../db/transaction';
import { createBit } from '../material/createBit';
import { ensureLabels } from '../material/labels';
import { stopIfCancelled, type Progress } from './importProblem';
import type { Material } from './material';

const BITS_PER_STEP = 500;

interface Reviewed extends Pick<Material, 'source' | 'fileNames'> {
  pieces: Pick<Piece, 'title' | 'body'>[];
  labelNames: string[];
}

/** Returns the import's id. Cancelling throws, which takes the whole transaction back. */
export async function saveImport(
  tx: Transaction,
  { source, fileNames, pieces, labelNames }: Reviewed,
  { signal, onProgress }: Progress,
): Promise<string> {
  const id = tx.newId();
  const labelIds = await ensureLabels(tx, labelNames);
  await tx.flush();
  const bitIds: string[] = [];
  // The Library lists the latest first, so this keeps the order of the page.
  for (const step of inChunks([...pieces].reverse(), BITS_PER_STEP)) {
    for (const { title, body } of step) {
      const fields = { title, labelIds, origin: 'imported', importId: id } as const;
      bitIds.push(createBit(tx, fields, { body }).bit.id);
    }
    await tx.flush();
    stopIfCancelled(signal);
    onProgress(bitIds.length / pieces.length);
  }
  tx.put('import', { id, source, fileNames, bitIds, labelIds, undone: false, createdAt: tx.now });
  tx.setMeta(IMPORT_BANNER_KEY, id);
  return id;
}
