import {
  CloudError,
  type CloudFailure,
  type CloudLocation,
  type CloudProvider,
} from '../cloud/place';
import { countUnsent } from '../db/syncState';
import type { Services } from '../services';
import type { SyncReport } from './syncOnce';

const AREA = 'Comedy Set Notebook';
const LOCATION_KEY = 'syncLocation';
const SYNCED_AT_KEY = 'syncedAt';
/** A pause in the writing, so that a sitting makes a few files rather than one a key. */
const AFTER_CHANGE_MS = 5_000;
const POLL_MS = 60_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 300_000;

export interface SyncStatus extends SyncReport {
  /** Null while sync is off. */
  location: CloudLocation | null;
  busy: boolean;
  /** Why changes are waiting. `device` is this device's own storage. */
  failure: CloudFailure | 'device' | null;
  /** Records that the cloud does not have yet. */
  waiting: number;
  syncedAt: number | null;
}

const OFF: SyncStatus = {
  location: null,
  busy: false,
  failure: null,
  waiting: 0,
  syncedAt: null,
  newer: 0,
  unread: 0,
};

export type SyncRunner = ReturnType<typeof createSyncRunner>;

/** Decides when to sync, and keeps the status. The engine and the cloud load only once it is on. */
export function createSyncRunner(services: Omit<Services, 'sync'>) {
  const { notebook, loadCloud } = services;
  const listeners = new Set<() => void>();
  let status = OFF;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopWatching: (() => void) | undefined;
  let failuresInRow = 0;
  let lastRound: Promise<void> = Promise.resolve();

  function update(changes: Partial<SyncStatus>) {
    status = { ...status, ...changes };
    listeners.forEach((listener) => listener());
  }

  function syncIn(ms: number) {
    clearTimeout(timer);
    if (stopWatching && status.location) timer = setTimeout(syncNow, ms);
  }

  async function readStatus() {
    const stored = await notebook.read(async (db) => {
      const location = await db.meta(LOCATION_KEY);
      if (!location) return OFF;
      return {
        location: JSON.parse(location) as CloudLocation,
        syncedAt: Number(await db.meta(SYNCED_AT_KEY)) || null,
        waiting: await countUnsent(db),
      };
    });
    update(stored);
  }

  async function round() {
    let nextMs = POLL_MS;
    try {
      await readStatus();
      const { location } = status;
      if (!location) return;
      update({ busy: true });
      const [{ syncOnce }, cloud] = await Promise.all([import('./syncOnce'), loadCloud()]);
      const report = await syncOnce(services, cloud.open(location, AREA));
      await notebook.write((tx) => tx.setMeta(SYNCED_AT_KEY, String(tx.now)));
      failuresInRow = 0;
      update({ ...report, failure: null });
      await readStatus();
      if (status.waiting > 0) nextMs = AFTER_CHANGE_MS;
    } catch (error) {
      const refusal = error instanceof CloudError ? error : undefined;
      const backoffMs = Math.min(FIRST_RETRY_MS * 2 ** failuresInRow++, LONGEST_RETRY_MS);
      nextMs = Math.max(backoffMs, refusal?.retryAfterMs ?? 0);
      update({ failure: refusal?.failure ?? 'device' });
    }
    update({ busy: false });
    syncIn(nextMs);
  }

  /** Resolves after a round that began later than the call. It never rejects. */
  function syncNow(): Promise<void> {
    lastRound = lastRound.then(round);
    return lastRound;
  }

  async function moveTo(location: CloudLocation | null) {
    await notebook.write((tx) => {
      tx.setMeta(LOCATION_KEY, location ? JSON.stringify(location) : '');
      tx.setMeta(SYNCED_AT_KEY, '');
    });
    update({ ...OFF, location });
    await syncNow();
  }

  return {
    getStatus: () => status,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    syncNow,
    /** Syncs at launch, after changes and now and then. Returns the way to stop. */
    start() {
      stopWatching = notebook.onChange(() => {
        if (!status.location || status.busy) return;
        readStatus().catch(() => update({ failure: 'device' }));
        if (!status.failure) syncIn(AFTER_CHANGE_MS);
      });
      void syncNow();
      return () => {
        clearTimeout(timer);
        stopWatching?.();
        stopWatching = undefined;
      };
    },
    async turnOn(provider: CloudProvider) {
      const location = await (await loadCloud()).choose(provider);
      if (location) await moveTo(location);
    },
    /** What is in the cloud stays there. */
    turnOff: () => moveTo(null),
    /** For a press: unlike a timer, it may ask the user for access. */
    async retry() {
      const { location, failure } = status;
      if (location && (failure === 'needsAccess' || failure === 'signedOut')) {
        await (await loadCloud()).renewAccess(location);
      }
      await services.autosave.flush();
      await syncNow();
    },
  };
}
