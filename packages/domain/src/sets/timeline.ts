import type { BitEntry, SetEntry, SetList, SlotEntry } from '../records/setList';
import type { Length } from '../time/length';
import type { BitFacts, Material, VersionFacts } from './material';

interface Named extends Length {
  title: string;
  /** What the comic reads on stage: the cue, or else the title. */
  label: string;
}

export interface ResolvedBit extends BitEntry, Named {
  bit: BitFacts;
  /** The version that counts: the entry's own, or the active one if that is gone. */
  version: VersionFacts;
  versionGone: boolean;
}
export type ResolvedEntry = ResolvedBit | (SlotEntry & Named);

export type TimedEntry = ResolvedEntry & {
  startSec: number;
  opener: boolean;
  closer: boolean;
  /** The target passes while this entry is on. */
  timeRunsOut: boolean;
  /** The same bit is elsewhere in the running order. */
  repeated: boolean;
  setupProblem: 'missing' | 'later' | null;
};

type Fill = 'long' | 'exact' | 'short';

export interface Timeline {
  entries: TimedEntry[];
  bench: ResolvedEntry[];
  totalSec: number;
  targetSec: number;
  /** Some of the total is worked out from words. */
  estimated: boolean;
  bitCount: number;
  /** The latest that the closer can start and the set still end on time. Below 0 if it cannot. */
  closerStartBySec: number | null;
}

export const totalSeconds = (entries: { seconds: number }[]) =>
  entries.reduce((total, entry) => total + entry.seconds, 0);

export function fillOf({ totalSec, targetSec }: { totalSec: number; targetSec: number }): Fill {
  if (totalSec === targetSec) return 'exact';
  return totalSec > targetSec ? 'long' : 'short';
}

export const isBit = <T extends SetEntry>(entry: T): entry is Extract<T, { type: 'bit' }> =>
  entry.type === 'bit';

/** The entry's own version is still there, but the bit has moved on to another. */
export const hasOtherActive = (entry: ResolvedEntry): entry is ResolvedBit =>
  isBit(entry) && entry.version.id !== entry.bit.active.id;

function resolveEntry(entry: SetEntry, material: Material): ResolvedEntry | [] {
  if (!isBit(entry)) return { ...entry, title: entry.name, label: entry.name, estimated: false };
  const bit = Object.hasOwn(material, entry.bitId) ? material[entry.bitId] : undefined;
  if (!bit) return [];
  const own = bit.versions.find(({ id }) => id === entry.versionId);
  const version = own ?? bit.active;
  const { title, seconds, estimated } = version;
  const label = bit.cue.trim() || title;
  return { ...entry, bit, version, versionGone: !own, title, label, seconds, estimated };
}

/** The set as the comic sees it: what can be performed, in order, against the clock. */
export function timelineOf(set: SetList, material: Material): Timeline {
  const resolved = set.entries.flatMap((entry) => resolveEntry(entry, material));
  const tellings = new Map<string, number>();
  for (const { bitId } of resolved.filter(isBit)) {
    tellings.set(bitId, (tellings.get(bitId) ?? 0) + 1);
  }

  const told = new Set<string>();
  let totalSec = 0;
  const entries = resolved.map((entry): TimedEntry => {
    const startSec = totalSec;
    totalSec += entry.seconds;
    if (isBit(entry)) told.add(entry.bitId);
    const setupId = isBit(entry) ? entry.bit.setup?.bitId : undefined;
    const unmet = setupId !== undefined && !told.has(setupId);
    return {
      ...entry,
      startSec,
      opener: entry.id === set.openerEntryId,
      closer: entry.id === set.closerEntryId,
      timeRunsOut: startSec <= set.targetSec && totalSec > set.targetSec,
      repeated: isBit(entry) && tellings.get(entry.bitId) !== 1,
      setupProblem: unmet ? (tellings.has(setupId) ? 'later' : 'missing') : null,
    };
  });

  const closer = entries.find((entry) => entry.closer);
  return {
    entries,
    bench: set.bench.flatMap((entry) => resolveEntry(entry, material)),
    totalSec,
    targetSec: set.targetSec,
    estimated: entries.some((entry) => entry.estimated),
    bitCount: entries.filter(isBit).length,
    closerStartBySec: closer ? set.targetSec - (totalSec - closer.startSec) : null,
  };
}
