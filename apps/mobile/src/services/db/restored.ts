import type { Envelope } from '@notebook/domain/records/envelope';
import type { Kind } from '@notebook/domain/records/kinds';
import type { Stamp } from '@notebook/domain/records/stamp';
import { groupBy } from '@/utils/collections';
import { JSON_LIST } from './driver';
import type { Reader } from './reader';
import type { Transaction } from './transaction';

/**
 * A restored record keeps its old stamp, so that later edits in the cloud still win. To outrank the
 * deletions there, it has a `meta` row by its number: the restore's stamp, and whether it was live.
 */
const KEY = "'restored/' || r.n";

export type RestoredRecord = Pick<Envelope, 'kind' | 'id' | 'deleted'>;

export async function markRestored(tx: Transaction, archived: RestoredRecord[]): Promise<void> {
  const stamp = tx.newStamp();
  for (const [kind, ofKind] of groupBy(archived, (record) => record.kind)) {
    for (const [deleted, group] of groupBy(ofKind, (record) => record.deleted)) {
      await tx.sql(
        `INSERT OR REPLACE INTO meta SELECT ${KEY}, ? FROM records r
         WHERE kind = ? AND id IN ${JSON_LIST}`,
        [JSON.stringify([stamp, !deleted]), kind, JSON.stringify(group.map(({ id }) => id))],
      );
    }
  }
}

/** When each of these records was last restored on this device, if ever, by `kind/id`. */
export async function readRestoreStamps(db: Reader, records: Envelope[]) {
  const stamps = new Map<string, Stamp>();
  for (const [kind, group] of groupBy(records, (record) => record.kind)) {
    const rows = await db.sql<{ id: string; stamp: Stamp }>(
      `SELECT id, value ->> 0 AS stamp FROM records r CROSS JOIN meta ON key = ${KEY}
       WHERE kind = ? AND id IN ${JSON_LIST}`,
      [kind, JSON.stringify(group.map(({ id }) => id))],
    );
    for (const { id, stamp } of rows) stamps.set(`${kind}/${id}`, stamp);
  }
  return stamps;
}

/** What is in Trash through a deletion older than its restore. */
export const readTrashedBeforeRestore = (db: Reader) =>
  db.sql<{ kind: Kind; id: string }>(
    `SELECT kind, id FROM records r INDEXED BY records_trash CROSS JOIN meta ON key = ${KEY}
     WHERE deleted AND data IS NOT NULL AND value ->> 1 AND stamp < value ->> 0`,
  );
