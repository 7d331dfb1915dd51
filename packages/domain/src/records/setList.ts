import * as v from 'valibot';
import { id, instant, targetSec } from './fields';

const bitEntrySchema = v.object({ type: v.literal('bit'), id, bitId: id, versionId: id });
export type BitEntry = v.InferOutput<typeof bitEntrySchema>;

/** Stage time that is not a written bit: crowd work, the host's intro. */
const slotEntrySchema = v.object({
  type: v.literal('slot'),
  id,
  name: v.string(),
  seconds: targetSec,
});
export type SlotEntry = v.InferOutput<typeof slotEntrySchema>;

const entrySchema = v.variant('type', [bitEntrySchema, slotEntrySchema]);
export type SetEntry = v.InferOutput<typeof entrySchema>;

export const setListSchema = v.object({
  id,
  name: v.string(),
  targetSec,
  /** An entry whose bit is in Trash stays here unseen, so restoring the bit puts it back. */
  entries: v.array(entrySchema),
  bench: v.array(entrySchema),
  openerEntryId: v.nullable(id),
  closerEntryId: v.nullable(id),
  /** The room that the set is for. */
  venueId: v.optional(v.nullable(id), null),
  createdAt: instant,
  updatedAt: instant,
});
export type SetList = v.InferOutput<typeof setListSchema>;
