import { useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** What is running, if anything. It does not redraw as the clock ticks. */
export function useRunningKind(): 'show' | 'practice' | null {
  const { stage } = useServices();
  return useSyncExternalStore(stage.subscribe, () => stage.session()?.script.kind ?? null);
}

/** Redraws every second. */
export function useSession() {
  const { stage } = useServices();
  return useSyncExternalStore(stage.subscribe, stage.session);
}
