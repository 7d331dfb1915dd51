import type { Envelope } from '@notebook/domain/records/envelope';
import type { Reader } from './reader';
import { envelopeOf, RECORD_COLUMNS, type RecordRow } from './recordRows';

const RECORDS_PER_PAGE = 500;

/** Visits all that has content, Trash included, oldest first. `done` runs from 0 to 1. */
export async function visitEveryRecord(
  db: Reader,
  visit: (page: Envelope[], done: number) => Promise<void>,
): Promise<void> {
  const [last] = await db.sql<{ n: number | null }>('SELECT max(n) AS n FROM records');
  const total = last?.n ?? 0;
  for (let after = 0; after < total; after += RECORDS_PER_PAGE) {
    const rows = await db.sql<RecordRow>(
      `SELECT ${RECORD_COLUMNS} FROM records r WHERE n > ? AND n <= ? AND data IS NOT NULL ORDER BY n`,
      [after, after + RECORDS_PER_PAGE],
    );
    await visit(
      rows.map((row) => envelopeOf(row)),
      Math.min(1, (after + RECORDS_PER_PAGE) / total),
    );
  }
}
