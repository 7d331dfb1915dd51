import { getRandomValues } from 'expo-crypto';
import { createServices } from './createServices';
import { openDraftStorage } from './db/openDraftStorage';
import { openDriver } from './db/openDriver';
import { idMaker } from './idMaker';
import { openMediaStore } from './media/openMediaStore';
import type { Services } from './services';

const UNMOUNT_WAIT_MS = 100;

const newId = idMaker(getRandomValues);
const loadCloud = async () => (await import('./cloud/cloud')).cloud;
const loadHearing = async () => (await import('./hearing/platformHearing')).hearing;

interface Options {
  /** "Use here": take the notebook from the tab that has it. */
  takeOver: boolean;
  /** Another tab is taking the notebook. Stop showing it: these services are about to close. */
  onTakenOver: () => void;
}

/** Opens the device's notebook. `storageFailureOf` names the cause when it fails. */
export function openServices({ takeOver, onTakenOver }: Options): Promise<Services> {
  async function handOver() {
    const services = await opening;
    onTakenOver();
    // Screens save as they unmount, and their writes must be queued before the close.
    setTimeout(() => void services.notebook.close(), UNMOUNT_WAIT_MS);
  }
  const opening: Promise<Services> = openDriver({ takeOver, onWantedElsewhere: handOver }).then(
    async (driver) => {
      try {
        const environment = { now: Date.now, newId, loadCloud, loadHearing };
        return await createServices(
          driver,
          environment,
          openDraftStorage(),
          await openMediaStore(),
        );
      } catch (error) {
        await driver.close();
        throw error;
      }
    },
  );
  return opening;
}
