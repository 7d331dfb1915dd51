import * as v from 'valibot';
import { count, id, instant, stars } from './fields';

/** A copy of one entry as it was performed. The ids say whose track record it feeds. */
const performedSchema = v.object({
  id,
  /** Null for stage time that is not a written bit. */
  bitId: v.nullable(id),
  versionId: v.nullable(id),
  title: v.string(),
  versionName: v.optional(v.string(), ''),
  body: v.string(),
  seconds: count,
  stars: v.nullable(stars),
  /** The alternates that were active. */
  alternates: v.array(v.object({ id, text: v.string(), stars: v.nullable(stars) })),
  /** On the list but not told. Its stars are kept, and do not count. */
  skipped: v.optional(v.boolean(), false),
  /** Told but not on the list. */
  added: v.optional(v.boolean(), false),
});
export type Performed = v.InferOutput<typeof performedSchema>;

export const showSchema = v.object({
  id,
  /** The local day, so that it does not move with the time zone. */
  date: v.pipe(v.string(), v.isoDate()),
  venueId: v.optional(v.nullable(id), null),
  setId: v.optional(v.nullable(id), null),
  /** What the set was called that night. */
  setName: v.optional(v.string(), ''),
  stageSec: v.optional(v.nullable(count), null),
  notes: v.string(),
  snapshot: v.array(performedSchema),
  recordingIds: v.optional(v.array(id), () => []),
  createdAt: instant,
});
export type Show = v.InferOutput<typeof showSchema>;
