import { INVITATIONS_AREA, LIBRARY_AREA, refuseIfHolding } from '../cloud/areas';
import { needsUser, type CloudLocation, type CloudProvider } from '../cloud/place';
import { createRounds } from '../cloud/rounds';
import type { Reader } from '../db/reader';
import { countUnsent } from '../db/syncState';
import type { BaseServices } from '../services';
import type { SyncReport } from './syncOnce';

const LOCATION_KEY = 'syncLocation';
const LAST_SYNC_KEY = 'lastSync';

interface SyncState {
  on: boolean;
  waiting: number;
  location: CloudLocation | null;
  last: (SyncReport & { at: number }) | null;
}

const OFF: SyncState = { on: false, waiting: 0, location: null, last: null };

async function read(db: Reader): Promise<SyncState> {
  const location = JSON.parse((await db.meta(LOCATION_KEY)) ?? 'null');
  if (!location) return OFF;
  const last = JSON.parse((await db.meta(LAST_SYNC_KEY)) ?? 'null');
  return { on: true, waiting: await countUnsent(db), location, last };
}

export type SyncRunner = ReturnType<typeof createSyncRunner>;

/** The engine and the cloud's adapters load only once sync is on. */
export function createSyncRunner(services: BaseServices) {
  const { notebook, loadCloud } = services;

  async function run({ location }: SyncState) {
    if (!location) return;
    const [{ syncOnce }, cloud] = await Promise.all([import('./syncOnce'), loadCloud()]);
    const report = await syncOnce(services, cloud.open(location, LIBRARY_AREA));
    await notebook.write((tx) =>
      tx.setMeta(LAST_SYNC_KEY, JSON.stringify({ ...report, at: tx.now })),
    );
  }
  const rounds = createRounds(notebook, { initial: OFF, read, run });

  async function moveTo(location: CloudLocation | null) {
    await notebook.write((tx) => {
      tx.setMeta(LOCATION_KEY, JSON.stringify(location));
      tx.setMeta(LAST_SYNC_KEY, 'null');
    });
    await rounds.runNow();
  }

  return {
    ...rounds,
    async turnOn(provider: CloudProvider) {
      const cloud = await loadCloud();
      const location = await cloud.choose(provider);
      if (!location) return;
      await refuseIfHolding(cloud, location, INVITATIONS_AREA);
      await moveTo(location);
    },
    /** What is in the cloud stays there. */
    turnOff: () => moveTo(null),
    /** For a press: unlike a timer, it may ask the user for access. */
    async retry() {
      const { location, failure } = rounds.getStatus();
      if (location && needsUser(failure)) await (await loadCloud()).renewAccess(location);
      await services.autosave.flush();
      await rounds.runNow();
    },
  };
}
