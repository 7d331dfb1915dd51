import { closeSync, openSync, readdirSync, readFileSync, readSync, statSync } from 'node:fs';
import path from 'node:path';

import { rebuildDerivedTables } from '@/services/db/derived/projections';
import type { SqlDriver } from '@/services/db/driver';
import { envelopeOf, RECORD_COLUMNS, type RecordRow } from '@/services/db/recordRows';
import { wasmDriver } from '@/services/db/wasmDriver';
import { expect } from '../support';
import type { Profile } from '../support/profile';

/** SQLite's file pool starts each file with a header of this size, which opens with its name. */
const POOL_HEADER_BYTES = 4_096;
/** A journal starts with this only while the database holds part of an unfinished write. */
const HOT_JOURNAL = Buffer.from('d9d505f920a163d7', 'hex');

function bytesAt(file: string, position: number, length: number) {
  const bytes = Buffer.alloc(length);
  const descriptor = openSync(file, 'r');
  readSync(descriptor, bytes, 0, length, position);
  closeSync(descriptor);
  return bytes;
}

/** The files behind the origin's private file system, which Chromium names by number. */
export function storedFiles({ folder }: Profile): string[] {
  return readdirSync(path.join(folder, 'Default/File System'), {
    recursive: true,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile() && /^\d+$/.test(entry.name))
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** The notebook's real files, seen from outside the browser. Make it once something is saved. */
export function diskOf(profile: Profile) {
  const pooled = (name: string) =>
    storedFiles(profile).find(
      (file) => bytesAt(file, 0, name.length + 1).toString() === `${name}\0`,
    );
  const database = pooled('/notebook.db');
  const journal = pooled('/notebook.db-journal');
  if (!database || !journal) throw new Error('The profile holds no notebook and journal.');
  return {
    databaseBytes: () => statSync(database).size,
    isMidWrite: () => bytesAt(journal, POOL_HEADER_BYTES, HOT_JOURNAL.length).equals(HOT_JOURNAL),
    inspect: () => inspect(readFileSync(database).subarray(POOL_HEADER_BYTES)),
  };
}

async function openCopy(file: Uint8Array): Promise<SqlDriver> {
  const sqlite = await (await import('@sqlite.org/sqlite-wasm')).default();
  const db = new sqlite.oo1.DB(':memory:');
  const { sqlite3_deserialize, SQLITE_DESERIALIZE_RESIZEABLE } = sqlite.capi;
  const copy = sqlite.wasm.allocFromTypedArray(new Uint8Array(file));
  const { length } = file;
  db.checkRc(sqlite3_deserialize(db, 'main', copy, length, length, SQLITE_DESERIALIZE_RESIZEABLE));
  return wasmDriver(db, sqlite);
}

/** Each derived table as text. A search index stands as its words, with where each occurs. */
async function derivedTables(db: SqlDriver) {
  const tables = await db.all<{ name: string; type: string }>(
    `SELECT name, type FROM pragma_table_list WHERE schema = 'main' AND type != 'shadow'
       AND name NOT IN ('meta', 'records') AND name NOT LIKE 'sqlite_%'`,
    [],
  );
  const contents = new Map<string, string>();
  for (const { name, type } of tables) {
    await db.exec('DROP TABLE IF EXISTS temp.words');
    if (type === 'virtual') {
      await db.exec(`CREATE VIRTUAL TABLE temp.words USING fts5vocab(main, ${name}, instance)`);
    }
    const query =
      type === 'virtual'
        ? 'SELECT term, count(*), total(doc), total(offset) FROM temp.words GROUP BY term'
        : `SELECT * FROM ${name}`;
    contents.set(name, JSON.stringify(await db.all(query, [])));
  }
  return contents;
}

/** Fails unless the file is whole and its derived tables are those that its records give. */
async function inspect(file: Uint8Array) {
  const db = await openCopy(file);
  expect(await db.all('PRAGMA integrity_check', [])).toEqual([{ integrity_check: 'ok' }]);
  const stored = await derivedTables(db);
  await db.exec('BEGIN');
  await rebuildDerivedTables(db);
  const rebuilt = await derivedTables(db);
  expect([...rebuilt.keys()].filter((name) => rebuilt.get(name) !== stored.get(name))).toEqual([]);
  const records = await readEnvelopes(db);
  const unsent = await db.all('SELECT n FROM records WHERE unsent', []);
  await db.close();
  return { records, unsent: unsent.length };
}

const readEnvelopes = async (db: SqlDriver) =>
  (await db.all<RecordRow>(`SELECT ${RECORD_COLUMNS} FROM records r ORDER BY n`, [])).map((row) =>
    envelopeOf(row),
  );
