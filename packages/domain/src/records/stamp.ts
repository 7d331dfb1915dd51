/**
 * A hybrid logical clock reading and the device that made it: `time-counter-device`, in
 * fixed-width hexadecimal, so that stamps compare as strings.
 */
export type Stamp = string;
/** For each device, the latest of its stamps that a record builds on. */
export type Seen = Record<string, Stamp>;

export const STAMP_PATTERN = /^[0-9a-f]{12}-[0-9a-f]{6}-[0-9a-z]{1,32}$/;
const COUNTER_MAX = 0xffffff;
const THOUSAND_YEARS_MS = 1_000 * 365.25 * 86_400_000;

const hex = (value: number, width: number) => value.toString(16).padStart(width, '0');

export const stampTime = (stamp: Stamp) => parseInt(stamp.slice(0, 12), 16);
export const stampDevice = (stamp: Stamp) => stamp.slice(20);

/**
 * Following such a stamp could run the clock out of digits. The limit moves with the wall clock,
 * as a fixed one would refuse the edits made after a stamp just short of it.
 */
export const isTooFarAhead = (stamp: Stamp, nowMs: number) =>
  stampTime(stamp) > nowMs + THOUSAND_YEARS_MS;

/** A stamp above `latest`, whatever the wall clock says. */
export function nextStamp(latest: Stamp | null, nowMs: number, device: string): Stamp {
  let time = Math.max(0, Math.floor(nowMs));
  let counter = 0;
  if (latest !== null && stampTime(latest) >= time) {
    counter = (parseInt(latest.slice(13, 19), 16) + 1) % (COUNTER_MAX + 1);
    time = stampTime(latest) + (counter === 0 ? 1 : 0);
  }
  return `${hex(time, 12)}-${hex(counter, 6)}-${device}`;
}

/** What a new edit builds on: the record that it replaces, and all which that had seen. */
export function seenAfter(replaced: { stamp: Stamp; seen: Seen } | undefined): Seen {
  return replaced ? { ...replaced.seen, [stampDevice(replaced.stamp)]: replaced.stamp } : {};
}
