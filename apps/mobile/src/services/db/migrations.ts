import { inTransaction } from './inTransaction';
import type { SqlDriver } from './driver';
import { NewerDatabaseError } from './storageError';

/** Migration N is at index N - 1. A released one never changes. */
const MIGRATIONS = [
  `CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
   CREATE TABLE records (
     n INTEGER PRIMARY KEY,
     kind TEXT NOT NULL,
     id TEXT NOT NULL,
     stamp TEXT NOT NULL,
     seen TEXT NOT NULL,
     deleted INTEGER NOT NULL,
     unsent INTEGER NOT NULL,
     data TEXT,
     UNIQUE (kind, id)
   );
   CREATE INDEX records_outbox ON records (n) WHERE unsent;
   CREATE INDEX records_trash ON records (kind, stamp) WHERE deleted AND data IS NOT NULL;`,
];

export async function migrate(driver: SqlDriver, migrations = MIGRATIONS): Promise<void> {
  const [row] = await driver.all<{ user_version: number }>('PRAGMA user_version', []);
  const current = row?.user_version ?? 0;
  if (current > migrations.length) throw new NewerDatabaseError();
  for (const [index, script] of migrations.entries()) {
    if (index < current) continue;
    await inTransaction(driver, () => driver.exec(`${script}; PRAGMA user_version = ${index + 1}`));
  }
}
