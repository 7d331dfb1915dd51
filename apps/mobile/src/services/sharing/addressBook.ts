import type { CloudLocation } from '../cloud/place';
import type { Reader } from '../db/reader';
import type { Transaction } from '../db/transaction';

const KEY = 'addressBook';

/** Someone to share with, and the place that the two have in common. */
export interface Contact {
  id: string;
  name: string;
  location: CloudLocation;
}

/** It stays on this device, since a folder that one device picked means nothing to another. */
interface AddressBook {
  ownName: string;
  contacts: Contact[];
  /** The contact that each share goes through. No other can speak for that share. */
  routes: Record<string, string>;
}

export const EMPTY_BOOK: AddressBook = { ownName: '', contacts: [], routes: {} };

export async function readAddressBook(db: Reader): Promise<AddressBook> {
  const stored = await db.meta(KEY);
  return stored ? JSON.parse(stored) : EMPTY_BOOK;
}

export async function changeAddressBook(
  tx: Transaction,
  change: (book: AddressBook) => Partial<AddressBook>,
) {
  const book = await readAddressBook(tx);
  tx.setMeta(KEY, JSON.stringify({ ...book, ...change(book) }));
}

export const routeShare = (tx: Transaction, shareId: string, contactId: string) =>
  changeAddressBook(tx, ({ routes }) => ({ routes: { ...routes, [shareId]: contactId } }));

export const shareIdsVia = ({ routes }: AddressBook, contactId: string) =>
  Object.keys(routes).filter((id) => routes[id] === contactId);
