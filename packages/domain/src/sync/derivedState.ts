import type { Envelope } from '../records/envelope';
import type { Fields, Kind } from '../records/kinds';
import { seenAfter, STAMP_PATTERN } from '../records/stamp';

/** No device's own name holds a "z". */
const DERIVED_MARK = /z\d[0-9a-f]{3}$/;

/**
 * A record with what a device has worked out for it, stamped only just above the user's last
 * edit. Any edit or deletion made elsewhere meanwhile therefore wins, as does a later `step` (a
 * digit). Null when there is no such stamp.
 */
export function derivedState<K extends Kind>(
  before: Envelope<K>,
  data: Fields[K],
  step: number,
  device: string,
): Envelope<K> | null {
  const stamp = `${before.stamp.replace(DERIVED_MARK, '')}z${step}${device.slice(-3)}`;
  if (stamp <= before.stamp || !STAMP_PATTERN.test(stamp)) return null;
  return { ...before, stamp, seen: seenAfter(before), data };
}
