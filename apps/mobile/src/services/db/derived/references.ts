import type { Envelope } from '@notebook/domain/records/envelope';
import { referencesOf } from '@notebook/domain/records/kinds';
import type { SqlValue } from '../driver';
import type { Projection } from './projection';

const targetsOf = (record: Envelope | undefined) =>
  new Set(record?.data ? referencesOf(record.kind, record.data) : []);

/** Which records point at which ids, those in Trash included. */
export const references: Projection = {
  revision: 1,
  tables: {
    refs: `CREATE TABLE refs (
      kind TEXT NOT NULL, target TEXT NOT NULL, n INTEGER NOT NULL, PRIMARY KEY (kind, target, n)
    ) WITHOUT ROWID`,
  },
  async update(changes, _db, run) {
    const gone: SqlValue[][] = [];
    const added: SqlValue[][] = [];
    for (const { n, before, after } of changes) {
      const old = targetsOf(before);
      const current = targetsOf(after);
      for (const target of old) if (!current.has(target)) gone.push([after.kind, target, n]);
      for (const target of current) if (!old.has(target)) added.push([after.kind, target, n]);
    }
    await run([
      { sql: 'DELETE FROM refs WHERE kind = ? AND target = ? AND n = ?', rows: gone },
      { sql: 'INSERT INTO refs (kind, target, n) VALUES (?, ?, ?)', rows: added },
    ]);
  },
};
