export interface Item {
  id: string;
  seconds: number;
  value: number;
  /** It can be chosen only together with this one, and so never if this one is not on offer. */
  needsId: string | null;
}

/** An item, or a circle of items that need each other and so come all together or not at all. */
interface Bundle {
  ids: string[];
  seconds: number;
  value: number;
  parent: Bundle | null;
  /** With all that it needs. */
  chainSeconds: number;
  chainValue: number;
}

/** Bundles times seconds: about what a phone works through in a tenth of a second. */
const STEP_BUDGET = 1_000_000;
const SHORTLIST_MIN = 120;
/** The shortlist holds at least this many times the gap, so that there is a choice. */
const SHORTLIST_COVER = 1.5;

/** Parents come before their children. What needs something that is not on offer is left out. */
function bundlesOf(items: Item[]): Bundle[] {
  const byId = new Map(items.map((item) => [item.id, item]));
  const settled = new Map<Item, Bundle | 'unusable' | 'onPath'>();
  const bundles: Bundle[] = [];
  function add(members: Item[], parent: Bundle | null): Bundle {
    const seconds = members.reduce((sum, item) => sum + item.seconds, 0);
    const value = members.reduce((sum, item) => sum + item.value, 0);
    const chainSeconds = seconds + (parent?.chainSeconds ?? 0);
    const chainValue = value + (parent?.chainValue ?? 0);
    const ids = members.map(({ id }) => id);
    const bundle = { ids, seconds, value, parent, chainSeconds, chainValue };
    for (const item of members) settled.set(item, bundle);
    bundles.push(bundle);
    return bundle;
  }

  for (const start of items) {
    const path: Item[] = [];
    let next: Item | null | undefined = start;
    while (next && !settled.has(next)) {
      settled.set(next, 'onPath');
      path.push(next);
      next = next.needsId === null ? null : byId.get(next.needsId);
    }
    const reached = next && settled.get(next);
    if (reached === undefined || reached === 'unusable') {
      for (const item of path) settled.set(item, 'unusable');
      continue;
    }
    let parent = reached === 'onPath' ? add(path.splice(path.indexOf(next!)), null) : reached;
    for (const item of path.reverse()) parent = add([item], parent);
  }
  return bundles;
}

/** The best by value a second, then the best of each short length, which closes the last gap. */
function shortlist(bundles: Bundle[], capacity: number): Bundle[] {
  const limit = Math.max(SHORTLIST_MIN, STEP_BUDGET / (capacity + 1));
  if (bundles.length <= limit) return bundles;

  const rate = (bundle: Bundle) => bundle.chainValue / Math.max(1, bundle.chainSeconds);
  const listed = new Set<Bundle>();
  let listedSeconds = 0;
  function list(bundle: Bundle) {
    for (let link: Bundle | null = bundle; link && !listed.has(link); link = link.parent) {
      listed.add(link);
      listedSeconds += link.seconds;
    }
  }

  const bestOfLength = new Map<number, Bundle>();
  const countOfLength = new Map<number, number>();
  for (const bundle of [...bundles].sort((a, b) => rate(b) - rate(a))) {
    const length = bundle.chainSeconds;
    const count = countOfLength.get(length) ?? 0;
    if (count === 0) bestOfLength.set(length, bundle);
    const wanted = listed.size < limit / 2 || listedSeconds < capacity * SHORTLIST_COVER;
    // Callbacks can share a setup, so more of them may fit than their lengths suggest.
    const roomForAnother = bundle.parent !== null || (count + 1) * length <= capacity;
    if (wanted && roomForAnother && length > 0) list(bundle);
    countOfLength.set(length, count + (bundle.parent && count > 0 ? 0 : 1));
  }
  const fillers = [...bestOfLength].sort(([a], [b]) => a - b).slice(0, limit / 2);
  for (const [, bundle] of fillers) list(bundle);
  return bundles.filter((bundle) => listed.has(bundle));
}

/** The ids of the most valuable choice that fits. Exact, unless there are enough to shortlist. */
export function bestChoice(items: Item[], capacity: number): Set<string> {
  const fitting = bundlesOf(items).filter((bundle) => bundle.chainSeconds <= capacity);
  const childrenOf = new Map<Bundle | null, Bundle[]>();
  for (const bundle of shortlist(fitting, capacity)) {
    const siblings = childrenOf.get(bundle.parent);
    if (siblings) siblings.push(bundle);
    else childrenOf.set(bundle.parent, [bundle]);
  }

  const takenAt = new Map<Bundle, Uint8Array>();
  /** Improves `best`, the top value for each number of seconds, with the children of `parent`. */
  function offer(parent: Bundle | null, best: Float64Array): Float64Array {
    for (const bundle of childrenOf.get(parent) ?? []) {
      const { seconds, value } = bundle;
      const rest = childrenOf.has(bundle) ? offer(bundle, best.slice()) : best;
      const taken = new Uint8Array(capacity + 1);
      for (let room = capacity; room >= seconds; room--) {
        const withIt = rest[room - seconds]! + value;
        if (withIt > best[room]!) {
          best[room] = withIt;
          taken[room] = 1;
        }
      }
      takenAt.set(bundle, taken);
    }
    return best;
  }
  offer(null, new Float64Array(capacity + 1));

  const chosen = new Set<string>();
  let room = capacity;
  function collect(parent: Bundle | null) {
    for (const bundle of childrenOf.get(parent)?.reverse() ?? []) {
      if (!takenAt.get(bundle)?.[room]) continue;
      for (const id of bundle.ids) chosen.add(id);
      room -= bundle.seconds;
      collect(bundle);
    }
  }
  collect(null);
  return chosen;
}
