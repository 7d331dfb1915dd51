import * as v from 'valibot';
import { instant } from '../records/fields';
import { commentText, personName, sharedItemSchema } from '../records/share';

/** Above any real set's script, and far below what would strain a phone. */
export const MESSAGE_MAX_BYTES = 4_000_000;
const SHARE_FORMAT = 1;

const format = v.literal(SHARE_FORMAT);

/** The files of a share. They are written by other people, so nothing in them is trusted. */
export const MESSAGES = {
  offer: v.object({ format, senderName: personName, isPitch: v.boolean(), item: sharedItemSchema }),
  comment: v.object({ format, authorName: personName, text: commentText, at: instant }),
  answer: v.object({ format, outcome: v.picklist(['kept', 'passed']) }),
};
export type MessageType = keyof typeof MESSAGES;
export type Message<T extends MessageType> = Omit<v.InferOutput<(typeof MESSAGES)[T]>, 'format'>;

export const messageText = <T extends MessageType>(type: T, message: Message<T>) =>
  JSON.stringify(v.parse(MESSAGES[type], { format: SHARE_FORMAT, ...message }));

/** Null for a file that is half written, malformed or from a newer release. */
export function readMessage<T extends MessageType>(type: T, text: string): Message<T> | null {
  try {
    return v.parse(MESSAGES[type], JSON.parse(text)) as never;
  } catch {
    return null;
  }
}

/** Ids from other people get a namespace of their own, so that they can name nothing of ours. */
const FOREIGN_PREFIX = 'in-';
export const foreignId = (id: string) => FOREIGN_PREFIX + id;
export const publicId = (id: string) =>
  id.startsWith(FOREIGN_PREFIX) ? id.slice(FOREIGN_PREFIX.length) : id;

/** Fixed by the pitch, so that keeping it twice, or on two devices, makes one bit. */
export const keptIds = (shareId: string) => ({
  bitId: `pitch-${shareId}`,
  versionId: `pitch-text-${shareId}`,
});
