import type { Envelope, Stored } from '@notebook/domain/records/envelope';
import type { Fields, Kind } from '@notebook/domain/records/kinds';
import type { Seen } from '@notebook/domain/records/stamp';

/** A row of `records`. `n` is its number on this device, which derived tables are keyed by. */
export interface RecordRow {
  n: number;
  kind: Kind;
  id: string;
  stamp: string;
  seen: string;
  deleted: number;
  data: string | null;
}

export const RECORD_COLUMNS = 'r.n, r.kind, r.id, r.stamp, r.seen, r.deleted, r.data';

export function envelopeOf<K extends Kind>(row: RecordRow): Envelope<K> {
  return {
    kind: row.kind as K,
    id: row.id,
    stamp: row.stamp,
    seen: JSON.parse(row.seen) as Seen,
    deleted: row.deleted === 1,
    data: row.data === null ? null : (JSON.parse(row.data) as Fields[K]),
  };
}

/** Destroyed records are left out: there is nothing in them to read. */
export function storedOf<K extends Kind>(rows: RecordRow[]): Stored<K>[] {
  return rows.flatMap(({ data, stamp, deleted }) =>
    data === null ? [] : [{ ...(JSON.parse(data) as Fields[K]), stamp, deleted: deleted === 1 }],
  );
}
