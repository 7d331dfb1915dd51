import * as v from 'valibot';
import { count, id, instant, targetSec } from './fields';

export const segmentSchema = v.object({
  /** Null for stage time that is not a written bit. */
  bitId: v.nullable(id),
  versionId: v.nullable(id),
  title: v.string(),
  plannedSec: count,
  /** Null if the run ended before it. */
  actualSec: v.nullable(count),
  /** The run was finished early during it, so its time may be only a part. */
  interrupted: v.boolean(),
});
export type Segment = v.InferOutput<typeof segmentSchema>;

export const practiceRunSchema = v.object({
  id,
  /** One of these two says what was practised. */
  setId: v.nullable(id),
  bitId: v.nullable(id),
  title: v.string(),
  targetSec,
  startedAt: instant,
  segments: v.array(segmentSchema),
  recordingIds: v.array(id),
});
export type PracticeRun = v.InferOutput<typeof practiceRunSchema>;
