import type { Envelope } from '../records/envelope';
import { stampDevice } from '../records/stamp';
import { keptWriting, revivedInTrash } from './keptWriting';

/** Whether `later` was made by someone who had `earlier` in front of them. */
export function buildsOn(later: Envelope, earlier: Envelope): boolean {
  const device = stampDevice(earlier.stamp);
  const known = stampDevice(later.stamp) === device ? later.stamp : later.seen[device];
  return known !== undefined && known >= earlier.stamp;
}

interface Merged {
  winner: Envelope;
  /** New records that hold what the loser had written. Every device makes the same ones. */
  kept: Envelope[];
}

/** Two states of one record. The higher stamp wins, and writing that it never saw is kept. */
export function merge(a: Envelope, b: Envelope): Merged {
  const [winner, loser] = a.stamp >= b.stamp ? [a, b] : [b, a];
  if (loser.data === null || buildsOn(winner, loser)) return { winner, kept: [] };
  if (winner.data === null && loser.kind !== 'version' && loser.kind !== 'drawing') {
    return { winner: loser.deleted ? winner : revivedInTrash(loser, winner), kept: [] };
  }
  return { winner, kept: keptWriting(loser, winner) };
}

/** Drops each state that another in the list builds on, such as the drafts of one sitting. */
export function latestStates(states: Envelope[]): Envelope[] {
  const latest: Envelope[] = [];
  for (const state of [...states].sort((a, b) => (a.stamp < b.stamp ? 1 : -1))) {
    if (!latest.some((later) => buildsOn(later, state))) latest.push(state);
  }
  return latest;
}
