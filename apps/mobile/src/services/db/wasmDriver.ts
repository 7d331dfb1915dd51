import type { Database, PreparedStatement, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlDriver, SqlValue } from './driver';
import { statementRunner } from './wasmStatement';

/** Above the number of distinct queries that one screen repeats. */
const MAX_PREPARED = 100;

export function wasmDriver(db: Database, sqlite: Sqlite3Static): SqlDriver {
  const prepared = new Map<string, { statement: PreparedStatement; columns: string[] }>();
  const runStatement = statementRunner(sqlite);

  function finalizeAll() {
    for (const { statement } of prepared.values()) statement.finalize();
    prepared.clear();
  }

  function query(sql: string, params: SqlValue[]) {
    let known = prepared.get(sql);
    if (!known) {
      if (prepared.size >= MAX_PREPARED) finalizeAll();
      const statement = db.prepare(sql);
      known = { statement, columns: statement.columnCount > 0 ? statement.getColumnNames() : [] };
      prepared.set(sql, known);
    }
    return runStatement(known.statement.pointer!, params, known.columns);
  }

  return {
    all: async <Row>(sql: string, params: SqlValue[]) => query(sql, params) as Row[],
    async run(statements) {
      for (const { sql, rows } of statements) for (const params of rows) query(sql, params);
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
