import * as v from 'valibot';
import { BODY_MAX_CHARS, TITLE_MAX_CHARS } from '../limits';
import { count, id, instant, targetSec } from './fields';
import { mediaName } from './mediaName';

export const PERSON_MAX_CHARS = 80;
export const COMMENT_MAX_CHARS = 4_000;
export const SHARED_ENTRIES_MAX = 1_000;

const text = (maxChars: number) => v.pipe(v.string(), v.maxLength(maxChars));
export const personName = text(PERSON_MAX_CHARS);
export const commentText = text(COMMENT_MAX_CHARS);

const told = { title: text(TITLE_MAX_CHARS), body: text(BODY_MAX_CHARS), seconds: count };

/** All that a recipient gets. A field that is not declared here cannot leave the device. */
export const sharedItemSchema = v.variant('type', [
  v.object({ type: v.literal('bit'), ...told, targetSec: v.nullable(targetSec) }),
  v.object({
    type: v.literal('set'),
    title: told.title,
    entries: v.pipe(v.array(v.object(told)), v.maxLength(SHARED_ENTRIES_MAX)),
  }),
  v.object({
    type: v.literal('recording'),
    title: told.title,
    kind: v.picklist(['audio', 'video']),
    durationMs: count,
    file: mediaName,
  }),
]);
export type SharedItem = v.InferOutput<typeof sharedItemSchema>;

export const shareSchema = v.object({
  id,
  direction: v.picklist(['out', 'in']),
  /** Who it went to, or came from. */
  person: personName,
  /** As it was last sent or received. */
  item: sharedItemSchema,
  /** What it follows. Null when it came from someone else. */
  itemId: v.nullable(id),
  versionId: v.nullable(id),
  /** Null unless it is a pitch. */
  pitch: v.nullable(v.picklist(['open', 'kept', 'passed'])),
  /** The other side does not have this state yet: the item, its withdrawal, or an answer. */
  queued: v.boolean(),
  stopped: v.boolean(),
  unread: v.boolean(),
  /** The cloud's own invitation, where it has them. */
  invitation: v.nullable(v.string()),
  createdAt: instant,
});
export type Share = v.InferOutput<typeof shareSchema>;

export const commentSchema = v.object({
  id,
  shareId: id,
  authorName: personName,
  text: commentText,
  at: instant,
  own: v.boolean(),
  queued: v.boolean(),
  unread: v.boolean(),
});
export type Comment = v.InferOutput<typeof commentSchema>;
