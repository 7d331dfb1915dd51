/** The device's two clocks at one moment, in whole milliseconds. */
export interface Reading {
  wallMs: number;
  /** Cannot be set, but stops while the device sleeps and starts again with each launch. */
  monotonicMs: number;
  inFront: boolean;
}

/** What is stored, so that the time outlives the app. */
interface Checkpoint {
  elapsedMs: number;
  wallMs: number;
  paused: boolean;
}

export interface Clock extends Checkpoint, Reading {}

/** The two clocks round differently. A wall clock that is further ahead than this saw a sleep. */
const JITTER_MS = 50;

export const startClock = (now: Reading): Clock => ({ ...now, elapsedMs: 0, paused: false });

function gapMs(from: Reading, to: Reading): number {
  const awake = Math.max(0, to.monotonicMs - from.monotonicMs);
  const wall = to.wallMs - from.wallMs;
  const mayHaveSlept = !from.inFront || !to.inFront;
  return mayHaveSlept && wall > awake + JITTER_MS ? wall : awake;
}

export function advanceClock(clock: Clock, now: Reading): Clock {
  const { paused, elapsedMs } = clock;
  return { ...now, paused, elapsedMs: paused ? elapsedMs : elapsedMs + gapMs(clock, now) };
}

/** After a launch only the wall clock knows how long the app was gone. */
export function restoreClock({ elapsedMs, wallMs, paused }: Checkpoint, now: Reading): Clock {
  const goneMs = paused ? 0 : Math.max(0, now.wallMs - wallMs);
  return { ...now, paused, elapsedMs: elapsedMs + goneMs };
}

export const wholeSeconds = (ms: number) => Math.floor(ms / 1000);

export const msToNextSecond = ({ elapsedMs }: Checkpoint) => 1000 - (elapsedMs % 1000);
