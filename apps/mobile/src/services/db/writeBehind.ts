import type { SqlDriver } from './driver';

/**
 * For the length of one transaction: `run` returns before the database has finished, so the app
 * prepares the next records meanwhile. A failure is thrown by the next call, or by `settled`.
 */
export function writeBehind(driver: SqlDriver): SqlDriver & { settled(): Promise<void> } {
  let writing = Promise.resolve();
  return {
    all: (sql, params) => writing.then(() => driver.all(sql, params)),
    exec: (script) => writing.then(() => driver.exec(script)),
    close: () => driver.close(),
    async run(statements) {
      await writing;
      writing = driver.run(statements);
      writing.catch(() => undefined);
    },
    settled: () => writing,
  };
}
