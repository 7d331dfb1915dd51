import { KINDS, mediaOf, type Kind } from '@notebook/domain/records/kinds';
import type { Change } from './derived/projection';
import { DERIVED_LAYOUT, rebuildDerivedTables } from './derived/projections';
import type { SqlDriver } from './driver';
import { inTransaction } from './inTransaction';
import { migrate } from './migrations';
import { createReader, type Reader } from './reader';
import {
  createTransaction,
  LATEST_STAMP_KEY,
  setMetaStatement,
  type Environment,
  type Identity,
  type Transaction,
} from './transaction';
import { applyReversals, reversalOf, type Reversal } from './undo';
import { writeBehind } from './writeBehind';

export type Undo = () => Promise<void>;

/**
 * Reads and writes take turns, in the order asked, so a read sees every write asked before it.
 * Inside one, pass `db` or `tx` along: calling the notebook again would wait for ever.
 */
export interface Notebook {
  read<T>(work: (db: Reader) => Promise<T>): Promise<T>;
  /** Records, derived tables and outbox change in one transaction: all, or nothing. */
  write<T>(work: (tx: Transaction) => Promise<T> | T): Promise<T>;
  /** A write that can be taken back in one step. */
  undoable(work: (tx: Transaction) => unknown): Promise<Undo>;
  /** Told after each commit which kinds changed. Returns the way to stop. */
  onChange(listener: (kinds: Kind[]) => void): () => void;
  /** Empties this device. It leaves no deletions behind for sync to spread. */
  erase(): Promise<void>;
  close(): Promise<void>;
}

export const DEVICE_KEY = 'device';
const LAYOUT_KEY = 'derivedLayout';
/** The journal is kept between writes. This much lets small ones through on a full device. */
const LIMIT_JOURNAL = 'PRAGMA journal_size_limit = 1000000';

async function prepare(driver: SqlDriver, db: Reader, newId: () => string): Promise<Identity> {
  const device = (await db.meta(DEVICE_KEY)) ?? newId().replaceAll('-', '').slice(-12);
  if ((await db.meta(LAYOUT_KEY)) !== DERIVED_LAYOUT) {
    await rebuildDerivedTables(driver);
    await driver.run([
      setMetaStatement([
        [LAYOUT_KEY, DERIVED_LAYOUT],
        [DEVICE_KEY, device],
      ]),
    ]);
  }
  return { device, latestStamp: (await db.meta(LATEST_STAMP_KEY)) ?? null };
}

/** A record in Trash keeps its files. They go when it is destroyed. */
const mediaFreedBy = ({ before, after }: Change) =>
  before?.data && !after.data ? mediaOf(before.kind, before.data) : [];

export async function openNotebook(
  driver: SqlDriver,
  environment: Environment,
  removeMedia?: (name: string) => Promise<void>,
): Promise<Notebook> {
  const db = createReader((sql, params = []) => driver.all(sql, params));
  await driver.exec(LIMIT_JOURNAL);
  await migrate(driver);
  let identity = await inTransaction(driver, () => prepare(driver, db, environment.newId));

  const listeners = new Set<(kinds: Kind[]) => void>();
  const announce = (kinds: Kind[]) => listeners.forEach((listener) => listener(kinds));

  let lastTurn: Promise<unknown> = Promise.resolve();
  function inTurn<T>(work: () => Promise<T>): Promise<T> {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => undefined);
    return turn;
  }

  async function write<T>(
    work: (tx: Transaction) => Promise<T> | T,
    onStored?: (change: Change) => void,
  ): Promise<T> {
    const kinds = new Set<Kind>();
    const freedMedia: string[] = [];
    const result = await inTurn(async () => {
      const committed = await inTransaction(driver, async () => {
        const ahead = writeBehind(driver);
        const tx = createTransaction(ahead, identity, environment, (changes) => {
          for (const change of changes) {
            kinds.add(change.after.kind);
            freedMedia.push(...mediaFreedBy(change));
            onStored?.(change);
          }
        });
        try {
          const value = await work(tx);
          await tx.flush();
          return value;
        } finally {
          await ahead.settled();
        }
      });
      // The write stands even if a file will not go.
      await Promise.allSettled(freedMedia.map((name) => removeMedia?.(name)));
      return committed;
    });
    if (kinds.size > 0) announce([...kinds]);
    return result;
  }

  return {
    read: (work) => inTurn(() => work(db)),
    write: (work) => write(work),
    async undoable(work) {
      const reversals: Reversal[] = [];
      await write(work, (change) => reversals.push(reversalOf(change)));
      return () => write((tx) => applyReversals(tx, reversals));
    },
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    erase: () =>
      inTurn(async () => {
        identity = await inTransaction(driver, async () => {
          await driver.exec('DELETE FROM records; DELETE FROM meta');
          return prepare(driver, db, environment.newId);
        });
        announce(KINDS);
        // Deleted text stays in the file's free pages, and in the journal, until they are rewritten.
        await driver.exec(
          `PRAGMA journal_size_limit = 0; VACUUM; PRAGMA wal_checkpoint(TRUNCATE); ${LIMIT_JOURNAL}`,
        );
      }),
    close: () => inTurn(() => driver.close()),
  };
}
