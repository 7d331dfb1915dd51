import type { Kind } from '@notebook/domain/records/kinds';
import { groupBy } from '@/utils/collections';
import type { Change } from './derived/projection';
import type { Patch, Transaction } from './transaction';

export interface Reversal {
  kind: Kind;
  id: string;
  patch: Patch<Kind>;
}

/** The old values of only the fields that changed, so that undo spares edits made since. */
export function reversalOf({ before, after }: Change): Reversal {
  const { kind, id } = after;
  if (!before?.data) return { kind, id, patch: { deleted: true } };
  const current: Record<string, unknown> = { ...after.data, deleted: after.deleted };
  const changed = Object.entries({ ...before.data, deleted: before.deleted }).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(current[field]),
  );
  return { kind, id, patch: Object.fromEntries(changed) };
}

export async function applyReversals(tx: Transaction, reversals: Reversal[]): Promise<void> {
  for (const [kind, group] of groupBy(reversals, (reversal) => reversal.kind)) {
    const patches = new Map<string, Patch<Kind>>();
    // Where one write changed a field twice, its first value is the one to return to.
    for (const { id, patch } of group) patches.set(id, { ...patch, ...patches.get(id) });
    await tx.patch(kind, [...patches.keys()], (record) => patches.get(record.id) ?? {});
  }
}
