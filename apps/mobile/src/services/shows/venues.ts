import type { Transaction } from '../db/transaction';

/** Gives its id. */
export function createVenue(tx: Transaction, name: string): string {
  const id = tx.newId();
  tx.put('venue', { id, name, city: '', notes: '' });
  return id;
}

/** Gives its id. */
export function createBooker(tx: Transaction, name: string): string {
  const id = tx.newId();
  tx.put('booker', { id, name, contact: '', venueIds: [] });
  return id;
}

export const tieBooker = (tx: Transaction, bookerId: string, venueId: string, tied: boolean) =>
  tx.patch('booker', [bookerId], ({ venueIds }) => {
    const others = venueIds.filter((id) => id !== venueId);
    return { venueIds: tied ? [...others, venueId] : others };
  });
