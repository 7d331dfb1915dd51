import type { Share, SharedItem } from '@notebook/domain/records/share';
import { keptIds } from '@notebook/domain/sharing/messages';
import { openingLine } from '@notebook/domain/text/openingLine';
import { BLANK_WRITING, isSameWriting } from '@notebook/domain/writing/writing';
import type { Transaction } from '../db/transaction';
import { createBit } from '../material/createBit';
import { readAddressBook, routeShare, shareIdsVia, type Contact } from './addressBook';
import type { ShareSource } from './sharedItem';
import { fitsInShare, ShareLimitError, TAKEN_MAX } from './shareLimits';

export const NEW_SHARE = {
  itemId: null,
  versionId: null,
  queued: false,
  stopped: false,
  unread: false,
  invitation: null,
};

interface NewShare extends ShareSource {
  item: SharedItem;
  isPitch: boolean;
  contact: Contact;
}

async function countOpenShares(tx: Transaction, contact: Contact) {
  const ids = shareIdsVia(await readAddressBook(tx), contact.id);
  return [...(await tx.getMany('share', ids)).values()].filter(({ stopped }) => !stopped).length;
}

/** Queues a share or a pitch, and returns its id. */
export async function createShare(tx: Transaction, { contact, isPitch, ...what }: NewShare) {
  if (!fitsInShare(what.item)) throw new ShareLimitError('text');
  if ((await countOpenShares(tx, contact)) >= TAKEN_MAX) throw new ShareLimitError('shares');
  const id = tx.newId();
  tx.put('share', {
    ...NEW_SHARE,
    ...what,
    id,
    direction: 'out',
    person: contact.name,
    versionId: what.versionId ?? null,
    pitch: isPitch ? 'open' : null,
    queued: true,
    createdAt: tx.now,
  });
  await routeShare(tx, id, contact.id);
  return id;
}

export const stopSharing = (tx: Transaction, shareId: string) =>
  tx.patch('share', [shareId], { stopped: true, queued: true });

export function addComment(tx: Transaction, shareId: string, authorName: string, text: string) {
  const comment = { id: tx.newId(), shareId, authorName, text, at: tx.now };
  tx.put('comment', { ...comment, own: true, queued: true, unread: false });
}

export async function markRead(tx: Transaction, shareId: string) {
  const comments = await tx.referring('comment', [shareId]);
  await tx.patch('share', [shareId], { unread: false });
  for (const comment of comments) tx.put('comment', { ...comment, unread: false });
}

/** The first answer stands. */
export async function answerPitch(tx: Transaction, shareId: string, outcome: 'kept' | 'passed') {
  const share = await tx.get('share', shareId);
  if (share?.direction !== 'in' || share.pitch !== 'open' || share.item.type !== 'bit') return;
  tx.put('share', { ...share, pitch: outcome, queued: true, unread: false });
  if (outcome === 'passed') return;
  const { title, body, targetSec } = share.item;
  const { bitId, versionId } = keptIds(shareId);
  const ownTitle = title === openingLine(body) ? '' : title;
  createBit(
    tx,
    { id: bitId, title: ownTitle, origin: 'pitched', creditedTo: share.person },
    { id: versionId, body, targetSec },
  );
}

/** The sender's edit reaches a kept bit only while the receiver has left its words alone. */
export async function followKeptPitch(tx: Transaction, before: Share, item: SharedItem) {
  if (before.pitch !== 'kept' || before.item.type !== 'bit' || item.type !== 'bit') return;
  const version = await tx.get('version', keptIds(before.id).versionId);
  if (version && isSameWriting(version, { ...BLANK_WRITING, body: before.item.body })) {
    tx.put('version', { ...version, body: item.body });
  }
}
