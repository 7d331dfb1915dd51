import type { OpenOptions } from './driver';
import { OpenElsewhereError } from './storageError';

const NAME = 'notebook-owner';
/** Long enough for the page before a reload to let go. */
const WAIT_MS = 1_000;
/** Long enough for the other tab to finish a large write. */
const HANDOVER_WAIT_MS = 30_000;

/** One tab owns the files. Resolves to the function that lets them go. */
export function claimTabLock({ takeOver, onWantedElsewhere }: OpenOptions): Promise<() => void> {
  const channel = new BroadcastChannel(NAME);
  if (takeOver) channel.postMessage('wanted');
  return new Promise((granted, refused) => {
    function own() {
      channel.onmessage = onWantedElsewhere;
      return new Promise<void>((release) => granted(release));
    }
    function waitForOwner() {
      const signal = AbortSignal.timeout(takeOver ? HANDOVER_WAIT_MS : WAIT_MS);
      return navigator.locks.request(NAME, { signal }, own).catch((error: unknown) => {
        throw signal.aborted ? new OpenElsewhereError() : error;
      });
    }
    // The clock starts only if the lock is held: a busy machine can be slow to grant a free one.
    navigator.locks
      .request(NAME, { ifAvailable: true }, (lock) => (lock ? own() : waitForOwner()))
      .catch(refused)
      .finally(() => channel.close());
  });
}
