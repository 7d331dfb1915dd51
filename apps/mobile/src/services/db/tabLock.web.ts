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
  const signal = AbortSignal.timeout(takeOver ? HANDOVER_WAIT_MS : WAIT_MS);
  return new Promise((granted, refused) => {
    navigator.locks
      .request(NAME, { signal }, () => {
        channel.onmessage = onWantedElsewhere;
        return new Promise<void>((release) => granted(release));
      })
      .catch((error: unknown) => refused(signal.aborted ? new OpenElsewhereError() : error))
      .finally(() => channel.close());
  });
}
