import {
  MESSAGE_MAX_BYTES,
  messageText,
  readMessage,
  type Message,
  type MessageType,
} from '@notebook/domain/sharing/messages';
import { readFileName } from '@notebook/domain/sync/fileNames';
import { INVITATIONS_AREA, shareArea } from '../cloud/areas';
import { downloadMedia, PART_BYTES, uploadMedia } from '../cloud/mediaParts';
import type { Cloud } from '../cloud/place';
import type { MediaStore } from '../media/mediaStore';
import type { Contact } from './addressBook';
import { SHARED_MEDIA_MAX_BYTES, TAKEN_MAX } from './shareLimits';

const OFFER = 'offer.json';
const ANSWER = 'answer.json';
const INVITATION_FILE = /^([\w-]{1,48})\.share$/;
const COMMENT_FILE = /^comment\.([\w-]{1,48})\.json$/;
const MAX_MEDIA_PARTS = SHARED_MEDIA_MAX_BYTES / PART_BYTES;

type Offer = Omit<Message<'offer'>, 'isPitch'>;

export type ShareTransport = ReturnType<typeof createShareTransport>;

/** Everything that passes between the user and one contact. Each share has a place of its own. */
export function createShareTransport(cloud: Cloud, media: MediaStore, { location, name }: Contact) {
  const placeOf = (shareId: string) => cloud.open(location, shareArea(shareId));
  const invitations = cloud.open(location, INVITATIONS_AREA);
  const isFolder = location.provider === 'folder';

  const idsIn = (names: string[], pattern: RegExp) =>
    names.flatMap((file) => pattern.exec(file)?.[1] ?? []).slice(0, TAKEN_MAX);
  const mediaParts = async (shareId: string) =>
    (await placeOf(shareId).list())
      .flatMap((file) => readFileName(file) ?? [])
      .filter((file) => file.type === 'media')
      .filter(({ count }) => count <= MAX_MEDIA_PARTS);

  const send = <T extends MessageType>(
    shareId: string,
    file: string,
    type: T,
    message: Message<T>,
  ) => placeOf(shareId).write(file, new TextEncoder().encode(messageText(type, message)));

  async function receive<T extends MessageType>(shareId: string, file: string, type: T) {
    const bytes = await placeOf(shareId).read(file);
    if (!bytes || bytes.length > MESSAGE_MAX_BYTES) return null;
    return readMessage(type, new TextDecoder().decode(bytes));
  }

  async function offer(shareId: string, message: Message<'offer'>) {
    if (message.item.type === 'recording') {
      await uploadMedia(media, placeOf(shareId), message.item.file, await mediaParts(shareId));
    }
    await send(shareId, OFFER, 'offer', message);
    if (!isFolder) return { invitation: await cloud.invitations!.send(shareArea(shareId), name) };
    await invitations.write(`${shareId}.share`, new Uint8Array());
    return { invitation: null };
  }

  return {
    publish: (shareId: string, item: Offer) => offer(shareId, { ...item, isPitch: false }),
    sendPitch: (shareId: string, item: Offer) => offer(shareId, { ...item, isPitch: true }),

    /** The shares that wait in a folder. A CloudKit share arrives by its link instead. */
    pollInbox: async () => (isFolder ? idsIn(await invitations.list(), INVITATION_FILE) : []),

    /** Those not yet held. Ids stand in for a time, since files arrive late and clocks differ. */
    async fetchComments(shareId: string, isHeld: (commentId: string) => boolean) {
      const comments = [];
      for (const id of idsIn(await placeOf(shareId).list(), COMMENT_FILE)) {
        const comment = isHeld(id) ? null : await receive(shareId, `comment.${id}.json`, 'comment');
        if (comment) comments.push({ ...comment, id });
      }
      return comments;
    },
    postComment: (shareId: string, id: string, comment: Message<'comment'>) =>
      send(shareId, `comment.${id}.json`, 'comment', comment),

    isOffered: async (shareId: string) => (await placeOf(shareId).list()).includes(OFFER),
    fetchOffer: (shareId: string) => receive(shareId, OFFER, 'offer'),
    fetchMedia: async (shareId: string, storeAs: string) =>
      downloadMedia(media, placeOf(shareId), storeAs, await mediaParts(shareId)),
    answerPitch: (shareId: string, answer: Message<'answer'>) =>
      send(shareId, ANSWER, 'answer', answer),
    fetchAnswer: (shareId: string) => receive(shareId, ANSWER, 'answer'),

    async withdraw(shareId: string) {
      if (isFolder) await invitations.remove(`${shareId}.share`);
      for (const file of await placeOf(shareId).list()) await placeOf(shareId).remove(file);
    },
  };
}
