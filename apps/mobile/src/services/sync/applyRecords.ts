import { blankVersion } from '@notebook/domain/records/blank';
import type { Envelope } from '@notebook/domain/records/envelope';
import { latestStates, merge } from '@notebook/domain/sync/merge';
import { groupBy } from '@/utils/collections';
import { readRestoreStamps } from '../db/restored';
import type { Transaction } from '../db/transaction';
import { sparingRestored } from './keepRestored';

const keyOf = ({ kind, id }: Envelope) => `${kind}/${id}`;

async function storedStates(tx: Transaction, records: Envelope[]) {
  const stored = new Map<string, Envelope>();
  for (const [kind, group] of groupBy(records, (record) => record.kind)) {
    const ids = group.map(({ id }) => id);
    for (const record of (await tx.envelopes(kind, ids)).values())
      stored.set(keyOf(record), record);
  }
  return stored;
}

const bitIdOf = ({ kind, id, data }: Envelope) =>
  kind === 'bit' ? [id] : kind === 'version' && data && 'bitId' in data ? (data.bitId ?? []) : [];

/** Deletions on two devices can between them leave a bit with no version, which no list shows. */
async function keepReachable(tx: Transaction, bitIds: string[]) {
  const bits = await tx.getMany('bit', bitIds);
  const withVersions = new Set((await tx.referring('version', bitIds)).map(({ bitId }) => bitId));
  for (const bit of bits.values()) {
    if (withVersions.has(bit.id)) continue;
    const id = bit.activeVersionId;
    const active = (await tx.envelopes('version', [id])).get(id);
    // With no trace of it, its version is only late.
    if (active) tx.put('version', active.data ?? blankVersion(id, bit.id, tx.now));
  }
}

/** Merges records from other devices into this one's. Order and repeats do not matter. */
export async function applyRecords(tx: Transaction, incoming: Envelope[]): Promise<void> {
  const stored = await storedStates(tx, incoming);
  const destroyed = incoming.filter(({ data }) => data === null);
  const restoredAt = await readRestoreStamps(tx, destroyed);
  const kept: Envelope[] = [];
  const contested: Envelope[] = [];
  for (const [key, arrived] of groupBy(incoming, keyOf)) {
    const own = stored.get(key);
    const states = own ? sparingRestored(own, arrived, restoredAt.get(key)) : arrived;
    const winner = latestStates(states).reduce((best, state) => {
      const merged = merge(best, state);
      kept.push(...merged.kept);
      return merged.winner;
    });
    if (winner.stamp === own?.stamp) continue;
    tx.receive(winner, { unsent: !arrived.includes(winner) });
    if (own) contested.push(winner.data ? winner : own);
  }
  if (kept.length > 0) {
    const existing = await storedStates(tx, kept);
    for (const copy of kept) if (!existing.has(keyOf(copy))) tx.receive(copy, { unsent: true });
  }
  if (contested.length > 0) await keepReachable(tx, contested.flatMap(bitIdOf));
}
