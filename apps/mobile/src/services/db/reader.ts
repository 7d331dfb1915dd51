import type { Envelope, Stored } from '@notebook/domain/records/envelope';
import type { Kind } from '@notebook/domain/records/kinds';
import { JSON_LIST, type SqlValue } from './driver';
import { envelopeOf, RECORD_COLUMNS, storedOf, type RecordRow } from './recordRows';

export type Query = <Row>(sql: string, params?: SqlValue[]) => Promise<Row[]>;

export interface Reader {
  /** Also finds a record that is in Trash; see its `deleted`. */
  get<K extends Kind>(kind: K, id: string): Promise<Stored<K> | undefined>;
  /** Like `get`, in one query. */
  getMany<K extends Kind>(kind: K, ids: string[]): Promise<Map<string, Stored<K>>>;
  /** Every live record of a kind. Not for bits or versions, which are too many. */
  all<K extends Kind>(kind: K): Promise<Stored<K>[]>;
  /** The live records of a kind that point at any of the ids, such as the sets that use a bit. */
  referring<K extends Kind>(
    kind: K,
    targetIds: string[],
    options?: { withDeleted: boolean },
  ): Promise<Stored<K>[]>;
  /** Records as they travel, destroyed ones included. */
  envelopes<K extends Kind>(kind: K, ids: string[]): Promise<Map<string, Envelope<K>>>;
  /** A value that stays on this device. */
  meta(key: string): Promise<string | undefined>;
  /** For files in services/db only. */
  sql: Query;
}

/** In the table's order, or a bulk change could go back to each page many times. */
export const rowsById = (sql: Query, kind: Kind, ids: string[]) =>
  sql<RecordRow>(
    `SELECT ${RECORD_COLUMNS} FROM records r
     WHERE n IN (SELECT n FROM records WHERE kind = ? AND id IN ${JSON_LIST})`,
    [kind, JSON.stringify(ids)],
  );

export const byId = <T extends { id: string }>(records: T[]) =>
  new Map(records.map((record) => [record.id, record]));

export function createReader(sql: Query): Reader {
  return {
    sql,
    get: async <K extends Kind>(kind: K, id: string) =>
      storedOf<K>(await rowsById(sql, kind, [id]))[0],
    getMany: async <K extends Kind>(kind: K, ids: string[]) =>
      byId(storedOf<K>(await rowsById(sql, kind, ids))),
    envelopes: async <K extends Kind>(kind: K, ids: string[]) =>
      byId((await rowsById(sql, kind, ids)).map((row) => envelopeOf<K>(row))),
    all: async <K extends Kind>(kind: K) =>
      storedOf<K>(
        await sql(`SELECT ${RECORD_COLUMNS} FROM records r WHERE kind = ? AND NOT deleted`, [kind]),
      ),
    referring: async <K extends Kind>(
      kind: K,
      targetIds: string[],
      options?: { withDeleted: boolean },
    ) =>
      storedOf<K>(
        await sql(
          `SELECT ${RECORD_COLUMNS} FROM records r
           WHERE n IN (SELECT n FROM refs WHERE kind = ? AND target IN ${JSON_LIST})
             AND deleted <= ?`,
          [kind, JSON.stringify(targetIds), options?.withDeleted ? 1 : 0],
        ),
      ),
    meta: async (key) =>
      (await sql<{ value: string }>('SELECT value FROM meta WHERE key = ?', [key]))[0]?.value,
  };
}
