import type { Database, PreparedStatement } from '@sqlite.org/sqlite-wasm';
import type { SqlDriver, SqlValue } from './driver';

/** Above the number of distinct queries that one screen repeats. */
const MAX_PREPARED = 100;

export function wasmDriver(db: Database): SqlDriver {
  const prepared = new Map<string, PreparedStatement>();

  function finalizeAll() {
    for (const statement of prepared.values()) statement.finalize();
    prepared.clear();
  }

  function step(sql: string, params: SqlValue[], onRow?: (row: PreparedStatement) => void) {
    if (prepared.size >= MAX_PREPARED) finalizeAll();
    const statement = prepared.get(sql) ?? db.prepare(sql);
    prepared.set(sql, statement);
    try {
      if (params.length > 0) statement.bind(params);
      while (statement.step()) onRow?.(statement);
      statement.reset(true);
    } catch (error) {
      // Resetting a failed statement throws again, so it is dropped instead.
      prepared.delete(sql);
      statement.finalize();
      throw error;
    }
  }

  return {
    async all<Row>(sql: string, params: SqlValue[]) {
      const rows: Row[] = [];
      step(sql, params, (row) => rows.push(row.get({}) as Row));
      return rows;
    },
    async run(statements) {
      for (const { sql, rows } of statements) for (const params of rows) step(sql, params);
    },
    async exec(script) {
      db.exec(script);
    },
    async close() {
      finalizeAll();
      db.close();
    },
  };
}
