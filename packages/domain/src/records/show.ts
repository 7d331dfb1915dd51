import * as v from 'valibot';
import { count, id, instant, stars } from './fields';

/** A copy of one entry as it was performed. The ids say whose track record it feeds. */
const performedSchema = v.object({
  id,
  bitId: v.nullable(id),
  versionId: v.nullable(id),
  title: v.string(),
  body: v.string(),
  seconds: count,
  stars: v.nullable(stars),
  alternates: v.array(v.object({ id, text: v.string(), stars: v.nullable(stars) })),
});
export type Performed = v.InferOutput<typeof performedSchema>;

export const showSchema = v.object({
  id,
  /** The local day, so that it does not move with the time zone. */
  date: v.pipe(v.string(), v.isoDate()),
  notes: v.string(),
  snapshot: v.array(performedSchema),
  createdAt: instant,
});
export type Show = v.InferOutput<typeof showSchema>;
