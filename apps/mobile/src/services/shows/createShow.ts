import type { SetList } from '@notebook/domain/records/setList';
import type { Show } from '@notebook/domain/records/show';
import { dayOf } from '@notebook/domain/time/day';
import type { Reader } from '../db/reader';
import type { Transaction } from '../db/transaction';

interface NewShow extends Partial<
  Pick<Show, 'id' | 'setId' | 'snapshot' | 'stageSec' | 'recordingIds'>
> {
  /** The show is dated by the local day that this falls on. Now, if left out. */
  startedAt?: number;
}

/** A venue in Trash takes no new shows. */
export async function venueOfSet(db: Reader, set: SetList | undefined): Promise<string | null> {
  const venue = set?.venueId ? await db.get('venue', set.venueId) : undefined;
  return venue && !venue.deleted ? venue.id : null;
}

/** Logs a show, at the venue that its set is for. Open it with the route `Show`. */
export async function createShow(tx: Transaction, fields: NewShow = {}): Promise<Show> {
  const { id = tx.newId(), setId = null, stageSec = null, startedAt = tx.now } = fields;
  const set = setId === null ? undefined : await tx.get('set', setId);
  const show: Show = {
    id,
    date: dayOf(startedAt),
    venueId: await venueOfSet(tx, set),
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
