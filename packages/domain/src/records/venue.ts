import * as v from 'valibot';
import { id } from './fields';

export const venueSchema = v.object({ id, name: v.string(), city: v.string(), notes: v.string() });
export type Venue = v.InferOutput<typeof venueSchema>;

export const bookerSchema = v.object({
  id,
  name: v.string(),
  contact: v.string(),
  /** A venue in Trash stays here unseen, so restoring it ties the two again. */
  venueIds: v.array(id),
});
export type Booker = v.InferOutput<typeof bookerSchema>;
