import type { SetList } from '../records/setList';
import { bitEntry, toBench } from './arrange';
import type { SetEdit } from './edits';
import { bestChoice, type Item } from './knapsack';
import { isBit, totalSeconds, type ResolvedBit, type Timeline } from './timeline';

const UNRATED_STARS = 3;
/** Settles ties for the fewest changes. Too small to outweigh any real difference. */
const CHANGE_COST = 1e-7;

/** A bit that Fit may add. Retired bits are never offered. */
interface FitCandidate {
  id: string;
  versionId: string;
  seconds: number;
  meanStars: number | null;
  callbackToBitId: string | null;
}

export type FitRefusal =
  /** The opener, the closer, the entries that are not bits and their setups overrun by themselves. */
  | { reason: 'fixedTooLong'; fixedSec: number }
  /** A callback that has to stay has no setup, and none can be given to it. */
  | { reason: 'setupMissing'; entryId: string }
  | { reason: 'everyBitTooLong' | 'alreadyExact' }
  | { reason: 'nothingToAdd'; gapSec: number };

type Fit = { edits: SetEdit[] } | FitRefusal;

const worth = (seconds: number, meanStars: number | null) => seconds * (meanStars ?? UNRATED_STARS);

/** Adds an item and all that it needs to `fixed`. False if something on the way is not there. */
function fixWithNeeds(id: string, items: Map<string, Item>, fixed: Set<string>): boolean {
  for (let next: string | null = id; next !== null && !fixed.has(next);) {
    const item = items.get(next);
    if (!item) return false;
    fixed.add(next);
    next = item.needsId;
  }
  return true;
}

const secondsOf = (ids: Set<string>, items: Map<string, Item>) =>
  totalSeconds([...ids].flatMap((id) => items.get(id) ?? []));

function chooseAround(fixed: Set<string>, items: Map<string, Item>, roomSec: number): Set<string> {
  const free = [...items.values()]
    .filter(({ id }) => !fixed.has(id))
    .map((item) => (item.needsId && fixed.has(item.needsId) ? { ...item, needsId: null } : item));
  return new Set([...fixed, ...bestChoice(free, roomSec - secondsOf(fixed, items))]);
}

function trim({ entries, targetSec }: Timeline): Fit {
  // Where a setup is told twice, the first telling is the one that sets the callback up.
  const firstTelling = new Map<string, string>();
  for (const entry of entries.filter(isBit).reverse()) firstTelling.set(entry.bitId, entry.id);

  const items = new Map<string, Item>();
  for (const entry of entries) {
    const { id, seconds } = entry;
    const bit = isBit(entry) ? entry.bit : null;
    const setupId = bit?.setup?.bitId;
    // No entry has the id '', so a callback whose setup is absent cannot be chosen.
    const needsId = setupId === undefined ? null : (firstTelling.get(setupId) ?? '');
    const value = worth(seconds, bit?.record.mean ?? null) + CHANGE_COST;
    items.set(id, { id, seconds, value, needsId });
  }

  const fixed = new Set<string>();
  for (const entry of entries.filter((each) => each.opener || each.closer || !isBit(each))) {
    if (fixWithNeeds(entry.id, items, fixed)) continue;
    const orphan = entries.find((each) => fixed.has(each.id) && each.setupProblem === 'missing');
    return { reason: 'setupMissing', entryId: (orphan ?? entry).id };
  }
  const fixedSec = secondsOf(fixed, items);
  if (fixedSec > targetSec) return { reason: 'fixedTooLong', fixedSec };

  const kept = chooseAround(fixed, items, targetSec);
  if (secondsOf(kept, items) === 0) return { reason: 'everyBitTooLong' };
  return { edits: entries.filter(({ id }) => !kept.has(id)).map(({ id }) => toBench(id)) };
}

type Offer = FitCandidate & { benchedId?: string };

const offerFromBench = (entry: ResolvedBit): Offer => ({
  id: entry.bitId,
  versionId: entry.version.id,
  seconds: entry.seconds,
  meanStars: entry.bit.record.mean,
  callbackToBitId: entry.bit.setup?.bitId ?? null,
  benchedId: entry.id,
});

/** Each bit once, by id. The bench goes first, since its entries hold a chosen version. */
function offersFor({ entries, bench }: Timeline, library: FitCandidate[]): Map<string, Offer> {
  const benched = bench.filter(isBit).filter(({ bit }) => bit.status !== 'retired');
  const offers = new Map<string, Offer>();
  for (const offer of [...benched.map(offerFromBench), ...library]) {
    if (!offers.has(offer.id)) offers.set(offer.id, offer);
  }
  for (const { bitId } of entries.filter(isBit)) offers.delete(bitId);
  return offers;
}

function fill(set: SetList, timeline: Timeline, library: FitCandidate[], newId: () => string): Fit {
  const { entries } = timeline;
  const gapSec = timeline.targetSec - timeline.totalSec;
  const closerIndex = entries.findIndex((entry) => entry.closer);
  // Additions go ahead of the closer, so only what is ahead of it can set them up.
  const ahead = closerIndex < 0 ? entries : entries.slice(0, closerIndex);
  const told = new Set(ahead.filter(isBit).map(({ bitId }) => bitId));

  const offers = offersFor(timeline, library);
  const items = new Map<string, Item>();
  for (const { id, seconds, meanStars, callbackToBitId, benchedId } of offers.values()) {
    const value = worth(seconds, meanStars) - (benchedId ? CHANGE_COST / 4 : CHANGE_COST);
    const needsId = callbackToBitId !== null && told.has(callbackToBitId) ? null : callbackToBitId;
    items.set(id, { id, seconds, value, needsId });
  }

  const orphans = entries.filter(isBit).filter((entry) => entry.setupProblem === 'missing');
  const fixed = new Set<string>();
  for (const { id, bit, opener } of orphans) {
    const settable = !opener && fixWithNeeds(bit.setup!.bitId, items, fixed);
    if (!settable || secondsOf(fixed, items) > gapSec)
      return { reason: 'setupMissing', entryId: id };
  }

  const unplaced = chooseAround(fixed, items, gapSec);
  if (unplaced.size === 0) {
    return gapSec === 0 ? { reason: 'alreadyExact' } : { reason: 'nothingToAdd', gapSec };
  }

  const edits: SetEdit[] = [];
  function placeAfterItsSetup(bitId: string | null, beforeId: string | null) {
    const offer = bitId !== null && unplaced.delete(bitId) ? offers.get(bitId) : undefined;
    if (!offer) return;
    placeAfterItsSetup(offer.callbackToBitId, beforeId);
    const place = { list: 'entries' as const, beforeId };
    edits.push(
      offer.benchedId
        ? { type: 'move', entryId: offer.benchedId, place }
        : { type: 'insert', entry: bitEntry(newId(), offer.id, offer.versionId), place },
    );
  }
  for (const { id, bit } of orphans) placeAfterItsSetup(bit.setup!.bitId, id);
  for (const bitId of offers.keys()) placeAfterItsSetup(bitId, set.closerEntryId);
  return { edits };
}

/**
 * The set with the most seconds times mean stars that stays within the target. A long set loses
 * entries to the bench; a short one keeps them all and gains from the bench and `library`.
 */
export function fitToTime(
  set: SetList,
  timeline: Timeline,
  library: FitCandidate[],
  newId: () => string,
): Fit {
  return timeline.totalSec > timeline.targetSec
    ? trim(timeline)
    : fill(set, timeline, library, newId);
}
