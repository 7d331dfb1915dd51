import * as v from 'valibot';
import { count, id, instant } from '../records/fields';
import { practiceRunSchema } from '../records/practiceRun';
import { showSchema } from '../records/show';
import { progressSchema, stepSchema } from './practice';
import { showPlanSchema } from './showPlan';

const showScriptSchema = v.object({
  kind: v.literal('show'),
  id,
  startedAt: instant,
  setId: v.nullable(id),
  plan: showPlanSchema,
  snapshot: showSchema.entries.snapshot,
});
export type ShowScript = v.InferOutput<typeof showScriptSchema>;

const practiceScriptSchema = v.object({
  kind: v.literal('practice'),
  ...v.omit(practiceRunSchema, ['segments', 'recordingIds']).entries,
  steps: v.pipe(v.array(stepSchema), v.minLength(1)),
});
export type PracticeScript = v.InferOutput<typeof practiceScriptSchema>;

/** What is fixed at Start. Its id becomes the id of the show or the run. */
export const scriptSchema = v.variant('kind', [showScriptSchema, practiceScriptSchema]);
export type Script = v.InferOutput<typeof scriptSchema>;

/** What changes afterwards. It is small, since it is stored every second. */
export const positionSchema = v.object({
  scriptId: id,
  clock: v.object({ elapsedMs: count, wallMs: instant, paused: v.boolean() }),
  /** The elapsed second at which a cue was last given. */
  cuedToSec: count,
  progress: progressSchema,
  recordingIds: v.array(id),
});
export type Position = v.InferOutput<typeof positionSchema>;
