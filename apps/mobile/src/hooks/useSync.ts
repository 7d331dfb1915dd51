import { useEffect, useSyncExternalStore } from 'react';
import { onWakeUp } from '@/services/device/wakeUps';
import { useServices } from './useServices';

export function useSyncStatus() {
  const { sync } = useServices();
  return useSyncExternalStore(sync.subscribe, sync.getStatus);
}

/** Keeps sync going for as long as the app is open. Call it once, at the root. */
export function useRunningSync() {
  const { sync } = useServices();
  useEffect(() => sync.start(), [sync]);
  useEffect(() => onWakeUp(() => void sync.syncNow()), [sync]);
}
