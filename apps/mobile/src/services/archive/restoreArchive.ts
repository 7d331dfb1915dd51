import type { Envelope } from '@notebook/domain/records/envelope';
import { mediaOf } from '@notebook/domain/records/kinds';
import { merge } from '@notebook/domain/sync/merge';
import { markRestored, type RestoredRecord } from '../db/restored';
import type { Transaction } from '../db/transaction';
import { mergeNamesakeLabels } from '../material/labels';
import { expectMedia } from '../media/expectedMedia';
import type { Services } from '../services';
import type { CheckedArchive } from './checkArchive';
import { compareRecords, readNamesakes, type Compared } from './compareRecords';
import { readRecords } from './readRecords';
import type { OnProgress } from './zip';

interface RestoreOptions {
  /** The user's answer about the records that `checkArchive` found newer here. */
  replaceNewer: boolean;
  onProgress: OnProgress;
}

export interface Restored {
  /** Records and files that were added or changed. */
  changes: number;
  /** Those of them that are bits outside Trash. */
  bits: number;
}

function restamp(tx: Transaction, record: Envelope): Envelope {
  if (record.data) tx.put(record.kind, { ...record.data, deleted: record.deleted });
  return record;
}

/** Gives the record as it is now, or nothing if it is unchanged. */
function applyStep(tx: Transaction, { archived, own, step }: Compared, replace: boolean) {
  if (step === 'same') return undefined;
  if (step === 'revive' || (step === 'newer' && replace)) return restamp(tx, archived);
  if (step === 'newer') {
    // It keeps its newer content, and still comes out of Trash.
    return own?.deleted && !archived.deleted ? restamp(tx, { ...own, deleted: false }) : undefined;
  }
  const kept = own ? merge(own, archived).kept : [];
  for (const record of [archived, ...kept]) tx.receive(record, { unsent: true });
  return archived;
}

/** All or nothing: files first, and they are taken away again if the records do not follow. */
export async function restoreArchive(
  { notebook, media }: Pick<Services, 'notebook' | 'media'>,
  { zip, data, media: files, newer }: CheckedArchive,
  { replaceNewer, onProgress }: RestoreOptions,
): Promise<Restored> {
  const present = new Set(await media.list());
  const wanted = [...files].filter(([name]) => !present.has(name));
  const totalBytes = wanted.reduce((sum, [, { size }]) => sum + size, data.size);
  let bytesDone = 0;
  const progressOf = (size: number) => (done: number) =>
    onProgress((bytesDone + done * size) / totalBytes);

  await expectMedia(
    { notebook },
    wanted.map(([name]) => name),
  );
  const added = new Set<string>();
  let inUse = new Set<string>();
  try {
    for (const [name, { path, size }] of wanted) {
      await zip.storeMedia(path, name, progressOf(size));
      added.add(name);
      bytesDone += size;
    }
    const restored: Restored = { changes: 0, bits: 0 };
    inUse = await notebook.write(async (tx) => {
      const used = new Set<string>();
      const namesakes = await readNamesakes(tx);
      const marks: RestoredRecord[] = [];
      await readRecords(zip, data, async (batch, done) => {
        for (const compared of await compareRecords(tx, batch, namesakes)) {
          const { own } = compared;
          // An edit made since the question was asked is not covered by its answer.
          const changed = applyStep(tx, compared, replaceNewer && !!own && newer.has(own.stamp));
          if (changed) restored.changes++;
          if (changed?.kind === 'bit' && !changed.deleted) restored.bits++;
          const record = changed ?? own;
          for (const name of record?.data ? mediaOf(record.kind, record.data) : []) used.add(name);
        }
        await tx.flush();
        marks.push(...batch.map(({ kind, id, deleted }) => ({ kind, id, deleted })));
        progressOf(data.size)(done);
      });
      // Last, since between batches it would make the search index write out what it gathers.
      await markRestored(tx, marks);
      await mergeNamesakeLabels(tx);
      return used;
    });
    restored.changes += [...added].filter((name) => inUse.has(name)).length;
    return restored;
  } finally {
    await Promise.allSettled([...added].filter((name) => !inUse.has(name)).map(media.remove));
  }
}
