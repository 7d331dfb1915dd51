import { ArchiveError } from '@notebook/domain/archive/archiveError';
import { zipLayout, type ZipEntry } from '@notebook/domain/archive/zipLayout';
import type { Envelope } from '@notebook/domain/records/envelope';
import { mediaOf, type Kind } from '@notebook/domain/records/kinds';
import type { Stamp } from '@notebook/domain/records/stamp';
import type { Notebook } from '../db/notebook';
import type { Reader } from '../db/reader';
import { readTrashItem, TRASH_KINDS } from '../db/trash';
import { compareRecords, readNamesakes } from './compareRecords';
import { readRecords } from './readRecords';
import type { OnProgress, OpenZip } from './zip';

/** As many as anyone reads in a dialog. The rest are counted. */
const MAX_NAMED = 30;

export interface NamedRecord {
  kind: Kind;
  name: string;
  partOf?: string;
}

export interface CheckedArchive {
  zip: OpenZip;
  data: ZipEntry;
  media: Map<string, ZipEntry>;
  /** The stamps of this device's records that were edited after the archive's. */
  newer: Set<Stamp>;
  /** The first of those, as the user knows them. */
  newerNamed: NamedRecord[];
}

async function named(db: Reader, { kind, id, data }: Envelope): Promise<NamedRecord> {
  const trashKind = TRASH_KINDS.find((candidate) => candidate === kind);
  const item = trashKind && (await readTrashItem(db, { kind: trashKind, id }));
  const name = item?.name ?? (data && 'name' in data ? String(data.name) : '');
  return { kind, name, partOf: item?.partOf };
}

/** Reads the whole archive and writes nothing. Throws an `ArchiveError` if it is refused. */
export async function checkArchive(
  notebook: Notebook,
  zip: OpenZip,
  onProgress: OnProgress,
): Promise<CheckedArchive> {
  const layout = zipLayout(zip.entries, zip.bytes);
  const namesakes = await notebook.read(readNamesakes);
  const owned = new Set<string>();
  const newer = new Set<Stamp>();
  const newerNamed: NamedRecord[] = [];

  const listed = await readRecords(zip, layout.data, (batch, done) =>
    notebook.read(async (db) => {
      for (const { archived, own, step } of await compareRecords(db, batch, namesakes)) {
        for (const name of archived.data ? mediaOf(archived.kind, archived.data) : [])
          owned.add(name);
        if (step !== 'newer' || !own) continue;
        newer.add(own.stamp);
        if (newerNamed.length < MAX_NAMED) newerNamed.push(await named(db, own));
      }
      onProgress(done);
    }),
  );

  const missing = listed.find((name) => !layout.media.has(name));
  if (missing) throw new ArchiveError('missingMedia', missing);
  const media = new Map([...layout.media].filter(([name]) => owned.has(name)));
  return { zip, data: layout.data, media, newer, newerNamed };
}
