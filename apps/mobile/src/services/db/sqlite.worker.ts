import initSqlite, { type Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import wasmUrl from '@sqlite.org/sqlite-wasm/sqlite3.wasm';
import { expose } from 'comlink';
import type { SqlDriver } from './driver';
import { reuseProbeFile } from './reuseProbeFile.web';
import { wasmDriver } from './wasmDriver';

/** After a reload, the page that went can hold the files for a moment longer. */
const OPEN_TRIES = 30;
const OPEN_RETRY_MS = 100;
const PAGE_CACHE_KIB = 16_384;
/** The database and its journal. */
const POOL_FILES = 2;

// Metro rewrites `import.meta` to this global, which only pages are given.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: self.location.href } });

/** SQLite reports every fault of a file as SQLITE_IOERR. Only its log gets the browser's reason. */
let fileFault: Error | undefined;
function logError(...parts: unknown[]) {
  fileFault ??= parts.find((part) => part instanceof Error);
  console.error(...parts);
}
Object.assign(globalThis, { sqlite3ApiConfig: { error: logError } });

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
  reuseProbeFile();
  const pool = await openPool(sqlite);
  // A first launch that was cut off leaves too few files, and the pool adds none by itself.
  await pool.reserveMinimumCapacity(POOL_FILES);
  const db = new pool.OpfsSAHPoolDb('/notebook.db');
  db.exec(`PRAGMA locking_mode = EXCLUSIVE; PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  return wasmDriver(db, sqlite);
}

let opening: Promise<SqlDriver> | undefined;
/** The engine starts at once. The files wait for the first call, when this tab owns them. */
const opened = () => (opening ??= open());

async function call<T>(work: (db: SqlDriver) => Promise<T>): Promise<T> {
  const db = await opened();
  fileFault = undefined;
  return work(db).catch((error: Error) => {
    throw fileFault ? new Error(`${error.message} (${fileFault})`) : error;
  });
}

const driver: SqlDriver = {
  all: (sql, params) => call((db) => db.all(sql, params)),
  run: (statements) => call((db) => db.run(statements)),
  exec: (script) => call((db) => db.exec(script)),
  close: () => call((db) => db.close()),
};
expose(driver);
