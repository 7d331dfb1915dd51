import type { Workbox } from 'workbox-window';
import type { OfflineCopy, OfflineState } from './offlineCopy';

/** Copying reads every file of the app, so it waits until the first screens have theirs. */
const AFTER_LAUNCH_MS = 1_500;

const listeners = new Set<() => void>();
let state: OfflineState = 'copying';
let workbox: Workbox | undefined;

function become(next: OfflineState) {
  state = next;
  for (const listener of listeners) listener();
}

async function register() {
  const { Workbox } = await import('workbox-window');
  workbox = new Workbox('/sw.js');
  workbox.addEventListener('waiting', () => become('updateWaiting'));
  workbox.addEventListener('activated', () => become('ready'));
  workbox.addEventListener('redundant', fail);
  await workbox.register();
}

/** With a copy already made, failing to fetch a newer one only means being offline. */
function fail() {
  if (state === 'copying') become('failed');
}

export const offlineCopy: OfflineCopy = {
  state: () => state,
  subscribe(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  keep() {
    if (__DEV__) return;
    if (navigator.serviceWorker?.controller) become('ready');
    setTimeout(() => void register().catch(fail), AFTER_LAUNCH_MS);
  },
  update() {
    workbox?.addEventListener('activated', () => location.reload());
    workbox?.messageSkipWaiting();
  },
};
