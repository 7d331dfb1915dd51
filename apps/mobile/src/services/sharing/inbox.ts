import type { Comment, Share } from '@notebook/domain/records/share';
import { foreignId } from '@notebook/domain/sharing/messages';
import { groupBy } from '@/utils/collections';
import type { Reader } from '../db/reader';
import { readFollowedItem } from './sharedItem';
import { fitsInShare } from './shareLimits';

export interface Thread {
  share: Share;
  /** Oldest first. */
  comments: Comment[];
  unread: number;
  latestAt: number;
}

function threadOf(share: Share, comments: Comment[]): Thread {
  return {
    share,
    comments: comments.sort((a, b) => a.at - b.at),
    unread: [share, ...comments].filter(({ unread }) => unread).length,
    latestAt: Math.max(share.createdAt, comments.at(-1)?.at ?? 0),
  };
}

/** Comments grouped by what was shared: the unread first, then the latest. */
export async function readInbox(db: Reader): Promise<Thread[]> {
  const comments = groupBy(await db.all('comment'), ({ shareId }) => shareId);
  return (await db.all('share'))
    .map((share) => threadOf(share, comments.get(share.id) ?? []))
    .sort((a, b) => Math.sign(b.unread) - Math.sign(a.unread) || b.latestAt - a.latestAt);
}

export interface OpenThread extends Thread {
  /** Its item has grown too large to send, so the recipient has it as it last fitted. */
  outgrown: boolean;
}

/** By the id in its link, which is the same for the sender and the receiver. */
export async function readThread(db: Reader, linkId: string): Promise<OpenThread | null> {
  const share = (await db.get('share', linkId)) ?? (await db.get('share', foreignId(linkId)));
  if (!share || share.deleted) return null;
  const current = await readFollowedItem(db, share);
  return {
    ...threadOf(share, await db.referring('comment', [share.id])),
    outgrown: current !== null && !fitsInShare(current),
  };
}
