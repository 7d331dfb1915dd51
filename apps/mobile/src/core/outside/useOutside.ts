import { useEffect } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useLock } from '@/hooks/useLock';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';

/** Runs work that is loaded on demand, for as long as an effect lasts. */
function whileMounted(starting: Promise<() => void>) {
  return () => void starting.then((stop) => stop());
}

/** Connects the app to all that is outside its window. Call it once, at the root. */
export function useOutside(): void {
  const services = useServices();
  const attempt = useAttempt();
  const [{ lockEnabled, cueSec }] = useSettings();
  const isLocked = useLock().cover === 'locked';

  useEffect(
    () =>
      whileMounted(
        import('./mirror').then(({ mirror }) => mirror(services, { lockEnabled, cueSec }, attempt)),
      ),
    [attempt, cueSec, lockEnabled, services],
  );

  useEffect(
    () =>
      whileMounted(
        import('./listen').then(({ listenForShortcuts }) => listenForShortcuts(attempt)),
      ),
    [attempt],
  );

  // Shared and dictated text stays where the system left it until the app is unlocked.
  useEffect(() => {
    if (isLocked) return undefined;
    return whileMounted(import('./listen').then(({ listenForText }) => listenForText(attempt)));
  }, [attempt, isLocked]);
}
