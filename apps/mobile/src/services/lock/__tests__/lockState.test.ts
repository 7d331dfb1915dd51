import { lockAtLaunch, nextLockState } from '../lockState';

const moved = (status, wallMs, monotonicMs, enabled = true) => ({
  type: 'moved',
  active: status === 'active',
  now: { wallMs, monotonicMs, inFront: status !== 'background' },
  enabled,
});
const isLockedAfter = (...events) => events.reduce(nextLockState, lockAtLaunch(false)).locked;

it.each([
  ['just under a minute', 59_999, 59_999, false],
  ['a minute', 60_000, 60_000, true],
  ['a minute of sleep', 60_000, 10, true],
  ['a minute that the clock was set back to hide', 5, 60_000, true],
  ['the clock was set to before leaving', -1, 10, true],
])('on return after %s', (_case, wallMs, monotonicMs, locked) => {
  expect(isLockedAfter(moved('background', 0, 0), moved('active', wallMs, monotonicMs))).toBe(
    locked,
  );
});

it('counts from leaving, through the inactive moment on the way back', () => {
  const back = [moved('inactive', 61_000, 61_000), moved('active', 61_100, 61_100)];
  expect(isLockedAfter(moved('background', 0, 0), ...back)).toBe(true);
});

it('never locks while the lock is off', () => {
  expect(isLockedAfter(moved('background', 0, 0, false), moved('active', 1e9, 1e9, false))).toBe(
    false,
  );
});
