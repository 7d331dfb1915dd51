import type { SqlDriver } from './driver';

export async function inTransaction<T>(driver: SqlDriver, work: () => Promise<T>): Promise<T> {
  await driver.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await driver.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and saying so would hide the real cause.
    await driver.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
