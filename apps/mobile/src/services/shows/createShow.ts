import type { Show } from '@notebook/domain/records/show';
import { dayOf } from '@notebook/domain/time/day';
import type { Transaction } from '../db/transaction';

export interface NewShow extends Partial<
  Pick<Show, 'id' | 'setId' | 'snapshot' | 'stageSec' | 'recordingIds'>
> {
  /** The show is dated by the local day that this falls on. Now, if left out. */
  startedAt?: number;
}

/** Logs a show, at the venue that its set is for. Open it with the route `Show`. */
export async function createShow(tx: Transaction, fields: NewShow = {}): Promise<Show> {
  const { id = tx.newId(), setId = null, stageSec = null, startedAt = tx.now } = fields;
  const set = setId === null ? undefined : await tx.get('set', setId);
  const show: Show = {
    id,
    date: dayOf(startedAt),
    venueId: set?.venueId ?? null,
    setId,
    setName: set?.name ?? '',
    stageSec: stageSec === null ? null : Math.round(stageSec),
    notes: '',
    snapshot: fields.snapshot ?? [],
    recordingIds: fields.recordingIds ?? [],
    createdAt: tx.now,
  };
  tx.put('show', show);
  return show;
}
