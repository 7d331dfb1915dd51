import { parseEnvelope, type Envelope } from '@notebook/domain/records/envelope';
import { changesFileName, type SyncFile } from '@notebook/domain/sync/fileNames';
import * as v from 'valibot';
import { groupBy, inChunks } from '@/utils/collections';
import { hashOf, readWhole } from '../cloud/hash';
import type { Bytes, CloudPlace } from '../cloud/place';
import { DEVICE_KEY, type Notebook } from '../db/notebook';
import { readUnsent, rememberFile } from '../db/syncState';
import { applyRecords } from './applyRecords';

const FILE_MAX_RECORDS = 1_000;
const FILE_MAX_CHARS = 2_000_000;
/** Each commit rewrites much of the indexes, but a save has to wait behind a larger one. */
const FULL_FILES_PER_WRITE = 4;

type ChangesFile = Extract<SyncFile, { type: 'changes' }>;

const fileSchema = v.object({ records: v.array(v.unknown()) });

function recordsIn(bytes: Bytes): Envelope[] | null {
  try {
    const file = v.parse(fileSchema, JSON.parse(new TextDecoder().decode(bytes)));
    return file.records.map((record) => parseEnvelope(record, Date.now()));
  } catch {
    return null;
  }
}

/** Applies files in the order given. Returns those that cannot be read, or not yet. */
export async function pull(
  notebook: Notebook,
  place: CloudPlace,
  device: string,
  files: ChangesFile[],
) {
  const unread: ChangesFile[] = [];
  let batch: { name: string; records: Envelope[] }[] = [];
  let batchSize = 0;

  // Small files are applied together, so that only the last draft of a sitting can conflict.
  async function applyBatch() {
    await notebook.write(async (tx) => {
      if ((await tx.meta(DEVICE_KEY)) !== device) throw new Error('The library was erased.');
      const byRecord = groupBy(
        batch.flatMap(({ records }) => records),
        ({ id }) => id,
      );
      // In steps, so that the screen can draw between them.
      for (const step of inChunks([...byRecord.values()], FILE_MAX_RECORDS)) {
        await applyRecords(tx, step.flat());
      }
      for (const { name, records } of batch) await rememberFile(tx, name, records);
    });
    batch = [];
    batchSize = 0;
  }

  for (const file of files) {
    const bytes = await readWhole(place, file);
    const records = bytes && recordsIn(bytes);
    if (!records) {
      unread.push(file);
      continue;
    }
    batch.push({ name: file.name, records });
    batchSize += Math.max(records.length / FILE_MAX_RECORDS, bytes.length / FILE_MAX_CHARS);
    if (batchSize >= FULL_FILES_PER_WRITE) await applyBatch();
  }
  if (batch.length > 0) await applyBatch();
  return unread;
}

/** Empties the outbox into new files. */
export async function push(notebook: Notebook, place: CloudPlace, device: string): Promise<void> {
  let records: Envelope[];
  let bytes: Bytes;
  // It stops at a file with room to spare, or someone typing would keep it going for ever.
  do {
    records = await notebook.read((db) => readUnsent(db, FILE_MAX_RECORDS, FILE_MAX_CHARS));
    if (records.length === 0) return;
    bytes = new TextEncoder().encode(JSON.stringify({ records }));
    const latest = records.reduce((high, { stamp }) => (stamp > high ? stamp : high), '');
    const name = changesFileName(latest, device, await hashOf(bytes));
    await place.write(name, bytes);
    await notebook.write((tx) => rememberFile(tx, name, records));
  } while (records.length === FILE_MAX_RECORDS || bytes.length >= FILE_MAX_CHARS);
}
