import { ArchiveError } from '@notebook/domain/archive/archiveError';
import { dataScanner } from '@notebook/domain/archive/dataScanner';
import { checkManifest } from '@notebook/domain/archive/format';
import type { ZipEntry } from '@notebook/domain/archive/zipLayout';
import { parseEnvelope, type Envelope } from '@notebook/domain/records/envelope';
import type { OpenZip } from './zip';

const RECORDS_PER_BATCH = 1_000;

/** Visits data.json's checked records in batches, and gives the media files that it lists. */
export async function readRecords(
  zip: OpenZip,
  data: ZipEntry,
  visit: (batch: Envelope[], done: number) => Promise<void>,
): Promise<string[]> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const scanner = dataScanner();
  let batch: Envelope[] = [];
  let bytesRead = 0;
  let recordsRead = 0;
  let badRecord: ArchiveError | undefined;

  function decode(bytes: Uint8Array) {
    try {
      return decoder.decode(bytes, { stream: true });
    } catch {
      throw new ArchiveError('notUtf8');
    }
  }

  await zip.read(data.path)(async (bytes) => {
    bytesRead += bytes.length;
    for (const record of scanner.push(decode(bytes))) {
      if (badRecord) break;
      recordsRead++;
      try {
        batch.push(parseEnvelope(record, Date.now()));
      } catch (error) {
        badRecord = new ArchiveError('badRecord', `${recordsRead}: ${(error as Error).message}`);
      }
      if (batch.length < RECORDS_PER_BATCH) continue;
      await visit(batch, bytesRead / data.size);
      batch = [];
    }
  });
  // The version may come last, and is the better explanation of a record that cannot be read.
  const media = checkManifest(scanner.finish());
  if (badRecord) throw badRecord;
  await visit(batch, 1);
  return media;
}
