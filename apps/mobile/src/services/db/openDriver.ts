import { openDatabaseAsync } from 'expo-sqlite';
import type { OpenDriver } from './driver';
import { multiRow } from './multiRow';

export const openDriver: OpenDriver = async () => {
  // FTS5 keeps statements of its own, which the library must not finalize on closing.
  const db = await openDatabaseAsync('notebook.db', {
    finalizeUnusedStatementsBeforeClosing: false,
  });
  await db.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  return {
    all: (sql, params) => db.getAllAsync(sql, params),
    async run(statements) {
      for (const { sql, rows } of statements.flatMap(multiRow)) {
        if (rows.length === 0) continue;
        const statement = await db.prepareAsync(sql);
        try {
          for (const params of rows) await statement.executeAsync(params);
        } finally {
          await statement.finalizeAsync();
        }
      }
    },
    exec: (script) => db.execAsync(script),
    close: () => db.closeAsync(),
  };
};
