import type { SqlDriver } from './driver';

export async function inTransaction<T>(driver: SqlDriver, work: () => Promise<T>): Promise<T> {
  await driver.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await driver.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has ended the transaction, and saying so would hide the real cause.
    await driver.exec('ROLLBACK').catch(() => undefined);
    // After a fault of the file it rolls back only at the next read, holding the room till then.
    await driver.exec('SELECT 1 FROM sqlite_schema LIMIT 1').catch(() => undefined);
    throw error;
  }
}
