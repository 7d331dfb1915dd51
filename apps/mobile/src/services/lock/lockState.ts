import type { Reading } from '@notebook/domain/stage/clock';

const AWAY_MS = 60_000;

interface LockState {
  locked: boolean;
  /** False from a locked launch until the first unlock. */
  wasOpened: boolean;
  /** False in the app switcher and under the system's own panels too. */
  active: boolean;
  leftAt: Reading | null;
}

type LockEvent =
  { type: 'unlocked' } | { type: 'moved'; active: boolean; now: Reading; enabled: boolean };

export const lockAtLaunch = (enabled: boolean): LockState => ({
  locked: enabled,
  wasOpened: !enabled,
  active: true,
  leftAt: null,
});

/** One clock stops in sleep and the other can be set, so either may say that the time is up. */
function wasLongAway(left: Reading, now: Reading): boolean {
  const wallMs = now.wallMs - left.wallMs;
  return wallMs < 0 || Math.max(wallMs, now.monotonicMs - left.monotonicMs) >= AWAY_MS;
}

export function nextLockState(state: LockState, event: LockEvent): LockState {
  if (event.type === 'unlocked') return { ...state, locked: false, wasOpened: true, leftAt: null };
  const { active, now, enabled } = event;
  if (!active) return { ...state, active, leftAt: state.leftAt ?? (now.inFront ? null : now) };
  const isDue = enabled && state.leftAt !== null && wasLongAway(state.leftAt, now);
  return { ...state, active, leftAt: null, locked: state.locked || isDue };
}
