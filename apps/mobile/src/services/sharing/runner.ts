import { PERSON_MAX_CHARS } from '@notebook/domain/records/share';
import { foreignId } from '@notebook/domain/sharing/messages';
import { shorten } from '@notebook/domain/text/openingLine';
import { LIBRARY_AREA, refuseIfHolding } from '../cloud/areas';
import { needsUser, type CloudLocation } from '../cloud/place';
import { createRounds } from '../cloud/rounds';
import type { Reader } from '../db/reader';
import type { Transaction } from '../db/transaction';
import type { BaseServices } from '../services';
import {
  changeAddressBook,
  EMPTY_BOOK,
  readAddressBook,
  routeShare,
  type Contact,
} from './addressBook';

const OFF = { ...EMPTY_BOOK, on: false, waiting: 0 };

async function read(db: Reader): Promise<typeof OFF> {
  const book = await readAddressBook(db);
  const ids = Object.keys(book.routes);
  if (ids.length === 0) return { ...book, on: book.contacts.length > 0, waiting: 0 };
  const shares = [...(await db.getMany('share', ids)).values()];
  const openIds = shares.filter(({ stopped }) => !stopped).map(({ id }) => id);
  const sendable = [
    ...shares.filter(({ stopped, direction }) => !stopped || direction === 'out'),
    ...(await db.referring('comment', openIds)),
  ];
  return { ...book, on: true, waiting: sendable.filter(({ queued }) => queued).length };
}

export type SharingRunner = ReturnType<typeof createSharingRunner>;

export function createSharingRunner(services: BaseServices) {
  const { notebook, loadCloud, newId } = services;
  const rounds = createRounds(notebook, {
    initial: OFF,
    read,
    run: async ({ contacts }: typeof OFF) =>
      (await import('./exchange')).exchangeAll(services, contacts),
  });

  /** Writes, and starts sending without waiting for the cloud. */
  async function queue<T>(work: (tx: Transaction) => T | Promise<T>) {
    const result = await notebook.write(work);
    void rounds.runNow();
    return result;
  }

  async function addContact(name: string, location: CloudLocation): Promise<Contact> {
    const contact = { id: newId(), name: shorten(name, PERSON_MAX_CHARS), location };
    await queue((tx) =>
      changeAddressBook(tx, ({ contacts }) => ({ contacts: [...contacts, contact] })),
    );
    return contact;
  }

  return {
    ...rounds,
    queue,
    setOwnName: (ownName: string) => queue((tx) => changeAddressBook(tx, () => ({ ownName }))),
    /** Asks for a folder that the user's cloud drive shares with someone. Null if cancelled. */
    async addFolder() {
      const cloud = await loadCloud();
      const location = await cloud.choose('folder');
      if (!location) return null;
      await refuseIfHolding(cloud, location, LIBRARY_AREA);
      return addContact(location.label, location);
    },
    /** Someone with an Apple Account under this address. */
    addAccount: (email: string) =>
      addContact(email, { provider: 'icloud', label: email, address: '' }),
    /** Its shares stop coming and going. Nothing is deleted. */
    removeContact: (contactId: string) =>
      queue((tx) =>
        changeAddressBook(tx, ({ contacts, routes }) => ({
          contacts: contacts.filter(({ id }) => id !== contactId),
          routes: Object.fromEntries(Object.entries(routes).filter(([, via]) => via !== contactId)),
        })),
      ),
    async acceptInvitation(shareId: string, invitation: string) {
      const location = await (await loadCloud()).invitations?.accept(invitation);
      if (!location) return;
      const contact = await addContact(location.label, location);
      await queue((tx) => routeShare(tx, foreignId(shareId), contact.id));
    },
    /** For a press: unlike a timer, it may ask the user for access. */
    async retry() {
      const { contacts, failure } = rounds.getStatus();
      if (needsUser(failure)) {
        for (const { location } of contacts) await (await loadCloud()).renewAccess(location);
      }
      await services.autosave.flush();
      await rounds.runNow();
    },
  };
}
