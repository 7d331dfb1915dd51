import type { Envelope, Stored } from '@notebook/domain/records/envelope';
import { parseFields, type Fields, type Kind } from '@notebook/domain/records/kinds';
import { nextStamp, seenAfter, type Stamp } from '@notebook/domain/records/stamp';
import { groupBy } from '@/utils/collections';
import type { Change } from './derived/projection';
import { project } from './derived/projections';
import type { SqlDriver, SqlValue, Statement } from './driver';
import { createReader, rowsById, type Query, type Reader } from './reader';
import { envelopeOf } from './recordRows';

export type Draft<K extends Kind> = Fields[K] & { deleted?: boolean };
export type Patch<K extends Kind> = Partial<Draft<K>>;

/**
 * Changes are held back and stored together. Any read stores them first, so in a loop, read
 * everything with `getMany` and then `put`.
 */
export interface Transaction extends Reader {
  /** The wall clock when the write began. */
  readonly now: number;
  newId(): string;
  /** Above every stamp that this device has seen, and below all that it gives afterwards. */
  newStamp(): Stamp;
  /** Adds or replaces a record. One that is unchanged keeps its stamp. */
  put<K extends Kind>(kind: K, record: Draft<K>): void;
  /** Changes fields of those of the records that exist. `{ deleted: true }` moves to Trash. */
  patch<K extends Kind>(
    kind: K,
    ids: string[],
    changes: Patch<K> | ((record: Stored<K>) => Patch<K>),
  ): Promise<void>;
  /** Drops the content for good, and keeps only the fact of the deletion. */
  destroy(kind: Kind, id: string): void;
  /** Stores a checked record from elsewhere under its own stamp. */
  receive(record: Envelope, options: { unsent: boolean }): void;
  setMeta(key: string, value: string): void;
  /** Stores what is held back. A bulk write calls it every few hundred records. */
  flush(): Promise<void>;
}

export interface Identity {
  device: string;
  latestStamp: Stamp | null;
}

export interface Environment {
  now(): number;
  newId(): string;
}

type Held = Pick<Envelope, 'kind' | 'id' | 'deleted' | 'data'> & {
  unsent: boolean;
  received?: Envelope;
};

export const LATEST_STAMP_KEY = 'latestStamp';
export const setMetaStatement = (entries: [string, string][]): Statement => ({
  sql: 'INSERT OR REPLACE INTO meta (key, value) VALUES (?, ?)',
  rows: entries,
});

export function createTransaction(
  driver: SqlDriver,
  identity: Identity,
  environment: Environment,
  onStored: (changes: Change[]) => void,
): Transaction {
  const now = environment.now();
  const held = new Map<string, Held>();
  const heldMeta = new Map<string, string>();
  const hold = (record: Held) => held.set(`${record.kind}/${record.id}`, record);
  const direct: Query = (sql, params = []) => driver.all(sql, params);

  function stamped({ kind, id, deleted, data, received }: Held, before?: Envelope): Envelope {
    const { latestStamp, device } = identity;
    const stamp = received?.stamp ?? nextStamp(latestStamp, now, device);
    if (latestStamp === null || stamp > latestStamp) identity.latestStamp = stamp;
    return received ?? { kind, id, stamp, seen: seenAfter(before), deleted, data };
  }

  async function storeRecords(records: Held[]): Promise<Change[]> {
    const [last] = await direct<{ n: number | null }>('SELECT max(n) AS n FROM records');
    let lastNumber = last?.n ?? 0;
    const changes: Change[] = [];
    const added: SqlValue[][] = [];
    const updated: SqlValue[][] = [];
    for (const [kind, group] of groupBy(records, (record) => record.kind)) {
      const ids = group.map((record) => record.id);
      const existing = new Map((await rowsById(direct, kind, ids)).map((row) => [row.id, row]));
      for (const record of group) {
        const row = existing.get(record.id);
        const json = record.data && JSON.stringify(record.data);
        const deleted = Number(record.deleted);
        if (!record.received && row?.data === json && row.deleted === deleted) continue;
        const before = row && envelopeOf(row);
        const after = stamped(record, before);
        const n = row?.n ?? ++lastNumber;
        const seen = JSON.stringify(after.seen);
        changes.push({ n, before, after });
        const state = [after.stamp, seen, deleted, Number(record.unsent), json];
        if (row) updated.push([...state, n]);
        else added.push([n, kind, after.id, ...state]);
      }
    }
    await driver.run([
      // Not one REPLACE: for that, SQLite journals the pages of every single row.
      { sql: 'INSERT INTO records VALUES (?, ?, ?, ?, ?, ?, ?, ?)', rows: added },
      {
        sql: 'UPDATE records SET stamp = ?, seen = ?, deleted = ?, unsent = ?, data = ? WHERE n = ?',
        rows: updated,
      },
      setMetaStatement(identity.latestStamp ? [[LATEST_STAMP_KEY, identity.latestStamp]] : []),
    ]);
    return changes;
  }

  async function flush() {
    const records = [...held.values()];
    const meta = [...heldMeta];
    held.clear();
    heldMeta.clear();
    if (meta.length > 0) await driver.run([setMetaStatement(meta)]);
    if (records.length === 0) return;
    const changes = await storeRecords(records);
    await project(driver, changes);
    onStored(changes);
  }

  const tx: Transaction = {
    ...createReader(async (sql, params) => {
      await flush();
      return direct(sql, params);
    }),
    now,
    newId: environment.newId,
    newStamp() {
      const stamp = (identity.latestStamp = nextStamp(identity.latestStamp, now, identity.device));
      heldMeta.set(LATEST_STAMP_KEY, stamp);
      return stamp;
    },
    flush,
    put(kind, record) {
      const data = parseFields(kind, record);
      hold({ kind, id: data.id, deleted: record.deleted ?? false, data, unsent: true });
    },
    async patch(kind, ids, changes) {
      for (const record of (await tx.getMany(kind, ids)).values()) {
        tx.put(kind, { ...record, ...(typeof changes === 'function' ? changes(record) : changes) });
      }
    },
    destroy: (kind, id) => void hold({ kind, id, deleted: true, data: null, unsent: true }),
    receive: (record, { unsent }) => void hold({ ...record, unsent, received: record }),
    setMeta: (key, value) => void heldMeta.set(key, value),
  };
  return tx;
}
