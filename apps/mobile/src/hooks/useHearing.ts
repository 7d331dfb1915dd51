import { useEffect, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { onWakeUp } from '@/services/device/wakeUps';
import { selectSettings } from '@/stores/settingsSlice';
import type { RootState } from '@/stores/store';
import { useServices } from './useServices';

/** How this device's work on a recording stands. */
export function useHearingStatus(recordingId: string) {
  const { hearing } = useServices();
  useEffect(() => hearing.wake(), [hearing, recordingId]);
  return useSyncExternalStore(hearing.subscribe, () => hearing.statusOf(recordingId));
}

/** Analyses and transcribes for as long as the app is open. Call it once, at the root. */
export function useRunningHearing() {
  const { hearing } = useServices();
  const allowCloud = useSelector((state: RootState) => selectSettings(state).allowPrivateCloud);
  // Withdrawing consent stops the piece that is under way.
  useEffect(() => hearing.start({ allowCloud }), [allowCloud, hearing]);
  useEffect(() => onWakeUp(hearing.wake), [hearing]);
}
