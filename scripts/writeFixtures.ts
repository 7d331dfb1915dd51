// Stores the sample library as this release writes it. Every later release must open these files.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ARCHIVE_SCHEMA_VERSION } from '@notebook/domain/archive/format';
import type { Envelope } from '@notebook/domain/records/envelope';
import { visitEveryRecord } from '@/services/db/everyRecord';
import { openNotebook } from '@/services/db/notebook';
import { wasmDriver } from '@/services/db/wasmDriver';
import { memoryMedia } from '@/test-utils/memoryMedia';
import { exportedZip } from '@/test-utils/memoryZip';
import { fillWithSample } from '@/test-utils/sampleLibrary';
import { version } from '../apps/mobile/package.json';

const FOLDER = path.join(__dirname, `../apps/mobile/fixtures/schema-${ARCHIVE_SCHEMA_VERSION}`);

async function main() {
  const sqlite = await (await import('@sqlite.org/sqlite-wasm')).default();
  const db = new sqlite.oo1.DB(':memory:');
  db.exec('PRAGMA page_size = 1024');
  const environment = { now: () => Date.UTC(2027, 0, 6), newId: () => 'sample' };
  const notebook = await openNotebook(wasmDriver(db, sqlite), environment);
  const services = { ...environment, notebook, media: memoryMedia() };
  await fillWithSample(services);
  const records: Envelope[] = [];
  await notebook.read((reader) =>
    visitEveryRecord(reader, async (page) => void records.push(...page)),
  );

  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(path.join(FOLDER, 'archive.zip'), await exportedZip(services, version));
  writeFileSync(path.join(FOLDER, 'notebook.db'), sqlite.capi.sqlite3_js_db_export(db));
  writeFileSync(
    path.join(FOLDER, 'records.jsonl'),
    records.map((record) => `${JSON.stringify(record)}\n`).join(''),
  );
}

void main();
