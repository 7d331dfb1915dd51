import { wrap } from 'comlink';
import type { OpenDriver, SqlDriver, SqlValue } from './driver';
import { claimTabLock } from './tabLock.web';

declare global {
  interface Window {
    /** The built page starts this before the app's script arrives (scripts/lib/earlyWorker.mjs). */
    earlySqliteWorker?: Worker;
  }
}

function takeWorker(): Worker {
  const early = window.earlySqliteWorker;
  delete window.earlySqliteWorker;
  return early ?? new Worker(new URL('./sqlite.worker', window.location.href));
}

export const openDriver: OpenDriver = async (options) => {
  const releaseLock = await claimTabLock(options);
  // The browser may say no; the notebook works either way.
  void navigator.storage.persist();
  const worker = takeWorker();
  const remote = wrap<SqlDriver>(worker);
  const stop = () => {
    worker.terminate();
    releaseLock();
  };
  await new Promise((opened, failed) => {
    worker.onerror = () => failed(new Error('The database engine did not load.'));
    remote.exec('SELECT 1').then(opened, failed);
  }).catch((error: unknown) => {
    stop();
    throw error;
  });
  return {
    all: <Row>(sql: string, params: SqlValue[]) => remote.all(sql, params) as Promise<Row[]>,
    run: (statements) => remote.run(statements),
    exec: (script) => remote.exec(script),
    close: () => remote.close().finally(stop),
  };
};
