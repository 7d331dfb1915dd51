import { useEffect, useEffectEvent, useMemo, useReducer, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import { LockContext, type Lock } from '@/hooks/useLock';
import { useServices } from '@/hooks/useServices';
import { lockAtLaunch, nextLockState } from '@/services/lock/lockState';
import { setWindowSecure } from '@/services/lock/secureWindow';
import { concealTitle } from '@/services/lock/windowTitle';
import { readClocks } from '@/services/stage/readClocks';
import { selectSettings } from '@/stores/settingsSlice';

export function LockProvider({ children }: { children: ReactNode }) {
  const { now } = useServices();
  const enabled = useSelector(selectSettings).lockEnabled;
  const [{ locked, active, wasOpened }, send] = useReducer(nextLockState, enabled, lockAtLaunch);

  const onMove = useEffectEvent((active: boolean) =>
    send({ type: 'moved', active, now: readClocks(now), enabled }),
  );
  useEffect(() => {
    const watch = AppState.addEventListener('change', (status) => onMove(status === 'active'));
    return () => watch.remove();
  }, []);
  useEffect(() => {
    if (!enabled) return;
    void setWindowSecure(true);
    return () => void setWindowSecure(false);
  }, [enabled]);

  const isAway = enabled && !active;
  const cover = locked ? 'locked' : isAway ? 'veiled' : 'open';
  useEffect(() => (cover === 'open' ? undefined : concealTitle()), [cover]);
  const lock = useMemo<Lock>(
    () => ({ cover, isAway, wasOpened, open: () => send({ type: 'unlocked' }) }),
    [cover, isAway, wasOpened],
  );
  return <LockContext value={lock}>{children}</LockContext>;
}
