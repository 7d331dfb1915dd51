import initSqlite, { type Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import wasmUrl from '@sqlite.org/sqlite-wasm/sqlite3.wasm';
import { expose } from 'comlink';
import type { SqlDriver } from './driver';
import { wasmDriver } from './wasmDriver';

/** After a reload, the page that went can hold the files for a moment longer. */
const OPEN_TRIES = 30;
const OPEN_RETRY_MS = 100;
const PAGE_CACHE_KIB = 16_384;

// Metro rewrites `import.meta` to this global, which only pages are given.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: self.location.href } });

async function openPool(sqlite: Sqlite3Static) {
  // Without `preserveOnInitFailure`, a failed start deletes the database.
  const options = {
    name: 'notebook',
    preserveOnInitFailure: true,
    forceReinitIfPreviouslyFailed: true,
  };
  for (let tries = 1; ; tries++) {
    try {
      return await sqlite.installOpfsSAHPoolVfs(options);
    } catch (error) {
      if (tries === OPEN_TRIES) throw error;
      await new Promise((resolve) => setTimeout(resolve, OPEN_RETRY_MS));
    }
  }
}

const start: (module: { locateFile: () => string }) => Promise<Sqlite3Static> = initSqlite;
const engine = start({ locateFile: () => wasmUrl });

async function open(): Promise<SqlDriver> {
  const sqlite = await engine;
  const pool = await openPool(sqlite);
  const db = new pool.OpfsSAHPoolDb('/notebook.db');
  db.exec(`PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  return wasmDriver(db, sqlite);
}

let opening: Promise<SqlDriver> | undefined;
/** The engine starts at once. The files wait for the first call, when this tab owns them. */
const opened = () => (opening ??= open());

const driver: SqlDriver = {
  all: async (sql, params) => (await opened()).all(sql, params),
  run: async (statements) => (await opened()).run(statements),
  exec: async (script) => (await opened()).exec(script),
  close: async () => (await opened()).close(),
};
expose(driver);
