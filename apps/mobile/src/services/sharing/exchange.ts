import type { Stored } from '@notebook/domain/records/envelope';
import type { SharedItem } from '@notebook/domain/records/share';
import { foreignId, publicId } from '@notebook/domain/sharing/messages';
import type { BaseServices } from '../services';
import { readAddressBook, routeShare, shareIdsVia, type Contact } from './addressBook';
import { followKeptPitch, NEW_SHARE } from './shareActions';
import { readFollowedItem } from './sharedItem';
import { fitsInShare } from './shareLimits';
import { createShareTransport, type ShareTransport } from './transport';

interface Link extends BaseServices {
  transport: ShareTransport;
  contact: Contact;
}

const isSame = (a: SharedItem, b: SharedItem) => JSON.stringify(a) === JSON.stringify(b);

async function exchangeComments({ notebook, transport }: Link, shareId: string) {
  const held = await notebook.read((db) => db.referring('comment', [shareId]));
  for (const comment of held.filter(({ queued }) => queued)) {
    await transport.postComment(publicId(shareId), comment.id, comment);
    await notebook.write((tx) => tx.patch('comment', [comment.id], { queued: false }));
  }
  const heldIds = new Set(held.map(({ id }) => id));
  const localId = (id: string) => foreignId(`${shareId}-${id}`);
  const arrived = await transport.fetchComments(
    publicId(shareId),
    (id) => heldIds.has(id) || heldIds.has(localId(id)),
  );
  if (arrived.length === 0) return;
  await notebook.write((tx) => {
    for (const comment of arrived) {
      const id = localId(comment.id);
      tx.put('comment', { ...comment, id, shareId, own: false, queued: false, unread: true });
    }
  });
}

async function sendShare(link: Link, share: Stored<'share'>) {
  const { notebook, transport } = link;
  const { id } = share;
  if (share.stopped) {
    if (!share.queued) return;
    await transport.withdraw(id);
    return notebook.write((tx) => tx.patch('share', [id], { queued: false }));
  }
  const { item, senderName } = await notebook.write(async (tx) => {
    const current = await readFollowedItem(tx, share);
    const latest = current && fitsInShare(current) ? current : share.item;
    if (!isSame(latest, share.item)) await tx.patch('share', [id], { item: latest, queued: true });
    return { item: latest, senderName: (await readAddressBook(tx)).ownName };
  });
  if (share.queued || !isSame(item, share.item)) {
    const send = share.pitch ? transport.sendPitch : transport.publish;
    const { invitation } = await send(id, { senderName, item });
    // If it was stopped meanwhile, its withdrawal is still to come.
    await notebook.write((tx) =>
      tx.patch('share', [id], ({ stopped }) => ({ invitation, queued: stopped })),
    );
  }
  const answer = share.pitch === 'open' && (await transport.fetchAnswer(id));
  if (answer) {
    await notebook.write((tx) => tx.patch('share', [id], { pitch: answer.outcome, unread: true }));
  }
  await exchangeComments(link, id);
}

async function receiveShare(link: Link, remoteId: string) {
  const { notebook, media, transport, contact } = link;
  const id = foreignId(remoteId);
  const offer = await transport.fetchOffer(remoteId);
  if (!offer) {
    const stopped = !(await transport.isOffered(remoteId));
    return notebook.write((tx) => tx.patch('share', [id], { stopped }));
  }
  let { item } = offer;
  if (item.type === 'recording') {
    // The sender's name for the file could be the name of one of ours.
    item = { ...item, file: `${id}.${/\.(\w+)$/.exec(item.file)?.[1] ?? 'media'}` };
    const isHere = (await media.size(item.file)) !== null;
    if (!isHere && !(await transport.fetchMedia(remoteId, item.file))) return;
  }
  const share = await notebook.write(async (tx) => {
    const before = await tx.get('share', id);
    const pitch = offer.isPitch && item.type === 'bit' ? ('open' as const) : null;
    const first = { ...NEW_SHARE, id, direction: 'in' as const, pitch, unread: true };
    const kept = before ?? { ...first, person: offer.senderName, createdAt: tx.now };
    if (before) await followKeptPitch(tx, before, item);
    await routeShare(tx, id, contact.id);
    tx.put('share', { ...kept, item, stopped: false });
    return kept;
  });
  if (share.queued && share.pitch && share.pitch !== 'open') {
    await transport.answerPitch(remoteId, { outcome: share.pitch });
    await notebook.write((tx) => tx.patch('share', [id], { queued: false }));
  }
  await exchangeComments(link, id);
}

async function exchangeWith(link: Link) {
  const { book, shares } = await link.notebook.read(async (db) => ({
    book: await readAddressBook(db),
    shares: new Map((await db.all('share')).map((share) => [share.id, share])),
  }));
  const incoming = new Set<string>();
  for (const id of shareIdsVia(book, link.contact.id)) {
    const share = shares.get(id);
    if (share?.direction === 'out') await sendShare(link, share);
    else if (id !== publicId(id)) incoming.add(publicId(id));
  }
  for (const id of await link.transport.pollInbox()) {
    if (!shares.has(id) && !Object.hasOwn(book.routes, foreignId(id))) incoming.add(id);
  }
  for (const id of incoming) await receiveShare(link, id);
}

/** One round with every contact. One whose folder fails does not hold up the others. */
export async function exchangeAll(services: BaseServices, contacts: Contact[]): Promise<void> {
  const cloud = await services.loadCloud();
  const failures: unknown[] = [];
  for (const contact of contacts) {
    const transport = createShareTransport(cloud, services.media, contact);
    await exchangeWith({ ...services, transport, contact }).catch((error) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}
