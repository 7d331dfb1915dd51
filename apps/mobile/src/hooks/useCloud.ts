import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { i18n } from '@/i18n';
import { MixedFolderError } from '@/services/cloud/areas';
import type { Cloud } from '@/services/cloud/place';
import { onWakeUp } from '@/services/device/wakeUps';
import { useAttempt } from './useAttempt';
import { useServices } from './useServices';
import { useToast } from './useToast';

export function useSyncStatus() {
  const { sync } = useServices();
  return useSyncExternalStore(sync.subscribe, sync.getStatus);
}

export function useSharingStatus() {
  const { sharing } = useServices();
  return useSyncExternalStore(sharing.subscribe, sharing.getStatus);
}

/** What this platform's cloud offers. Undefined while its adapters load. */
export function useCloud() {
  const { loadCloud } = useServices();
  const attempt = useAttempt();
  const [cloud, setCloud] = useState<Cloud>();
  useEffect(() => void attempt(() => loadCloud().then(setCloud)), [attempt, loadCloud]);
  return cloud;
}

/** As `useAttempt`, for choosing a place in the cloud. Undefined when that fails. */
export function useChoosePlace() {
  const toast = useToast();
  return useCallback(
    <T>(choose: () => Promise<T>) =>
      choose().catch((error: unknown) => {
        const key = error instanceof MixedFolderError ? 'sync:mixed' : 'sync:notChosen';
        toast({ tone: 'bad', message: i18n.t(key, { detail: String(error) }) });
        return undefined;
      }),
    [toast],
  );
}

/** Keeps sync and sharing going for as long as the app is open. Call it once, at the root. */
export function useCloudRounds() {
  const { sync, sharing } = useServices();
  useEffect(() => {
    const stops = [sync, sharing].flatMap(({ start, runNow }) => [
      start(),
      onWakeUp(() => void runNow()),
    ]);
    return () => stops.forEach((stop) => stop());
  }, [sync, sharing]);
}
