import type { Envelope } from '@notebook/domain/records/envelope';
import { MEDIA_KINDS, mediaOf, type Kind } from '@notebook/domain/records/kinds';
import { KEPT_PREFIX } from '@notebook/domain/sync/keptWriting';
import { JSON_LIST } from './driver';
import type { Reader } from './reader';
import { envelopeOf, RECORD_COLUMNS, type RecordRow } from './recordRows';
import type { Transaction } from './transaction';

/** One `meta` row for each change file written or applied, with the numbers of its records. */
const FILE_PREFIX = 'syncFile/';
const KEPT_SEEN_PREFIX = 'keptSeen/';
const MATCHING =
  'json_each(?) j CROSS JOIN records r ON r.kind = j.value ->> 0 AND r.id = j.value ->> 1';

const keysOf = (records: Envelope[]) =>
  JSON.stringify(records.map(({ kind, id, stamp }) => [kind, id, stamp]));

export async function countUnsent(db: Reader): Promise<number> {
  const [row] = await db.sql<{ n: number }>('SELECT count(*) AS n FROM records WHERE unsent');
  return row?.n ?? 0;
}

/** The oldest records of the outbox: at least one, and no more once they pass either limit. */
export async function readUnsent(db: Reader, maxRecords: number, maxChars: number) {
  const rows = await db.sql<RecordRow>(
    `SELECT ${RECORD_COLUMNS} FROM (
       SELECT n, total(size) OVER (ORDER BY n) - size AS before FROM (
         SELECT n, ifnull(octet_length(data), 0) AS size FROM records WHERE unsent ORDER BY n LIMIT ?
       )
     ) CROSS JOIN records r USING (n) WHERE before < ?`,
    [maxRecords, maxChars],
  );
  return rows.map((row) => envelopeOf(row));
}

export async function readKnownFiles(db: Reader): Promise<Set<string>> {
  const rows = await db.sql<{ key: string }>(
    `SELECT key FROM meta WHERE key GLOB '${FILE_PREFIX}*'`,
  );
  return new Set(rows.map(({ key }) => key.slice(FILE_PREFIX.length)));
}

/** The cloud has these records. One that was edited meanwhile stays in the outbox. */
export async function rememberFile(tx: Transaction, name: string, records: Envelope[]) {
  const keys = keysOf(records);
  await tx.sql(`INSERT OR REPLACE INTO meta SELECT ?, json_group_array(r.n) FROM ${MATCHING}`, [
    FILE_PREFIX + name,
    keys,
  ]);
  await tx.sql(
    `UPDATE records SET unsent = 0
     WHERE n IN (SELECT r.n FROM ${MATCHING} WHERE r.unsent AND r.stamp = j.value ->> 2)`,
    [keys],
  );
}

/** The cloud no longer has these files, so what they held goes back into the outbox. */
export async function forgetFiles(tx: Transaction, names: string[]) {
  const keys = JSON.stringify(names.map((name) => FILE_PREFIX + name));
  await tx.sql(
    `UPDATE records SET unsent = 1 WHERE n IN (
       SELECT j.value FROM meta, json_each(meta.value) j WHERE meta.key IN ${JSON_LIST}
     )`,
    [keys],
  );
  await tx.sql(`DELETE FROM meta WHERE key IN ${JSON_LIST}`, [keys]);
}

/** The media that records name, those in Trash included. */
export async function readMediaInUse(db: Reader): Promise<Set<string>> {
  const rows = await db.sql<RecordRow>(
    `SELECT ${RECORD_COLUMNS} FROM records r WHERE kind IN ${JSON_LIST}`,
    [JSON.stringify(MEDIA_KINDS)],
  );
  return new Set(
    rows
      .map((row) => envelopeOf(row))
      .flatMap(({ kind, data }) => (data ? mediaOf(kind, data) : [])),
  );
}

export interface KeptRecord {
  kind: Extract<Kind, 'version' | 'set'>;
  id: string;
  bitId: string | null;
}

/** Writing that lost a conflict and was kept, which the user has not been shown yet. */
export const readUnseenKept = (db: Reader) =>
  db.sql<KeptRecord>(
    `SELECT kind, id, data ->> 'bitId' AS bitId FROM records
     WHERE kind IN ('version', 'set') AND id GLOB '${KEPT_PREFIX}*' AND NOT deleted
       AND NOT EXISTS (SELECT 1 FROM meta WHERE key = '${KEPT_SEEN_PREFIX}' || id)`,
  );

export function markKeptSeen(tx: Transaction, kept: KeptRecord[]): void {
  for (const { id } of kept) tx.setMeta(KEPT_SEEN_PREFIX + id, '');
}
