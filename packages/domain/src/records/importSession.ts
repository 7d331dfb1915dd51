import * as v from 'valibot';
import { id, instant } from './fields';

export const importSessionSchema = v.object({
  id,
  source: v.picklist(['files', 'paste', 'photos']),
  fileNames: v.array(v.string()),
  bitIds: v.array(id),
  /** What every bit was given, so that a label added later shows as an edit. */
  labelIds: v.array(id),
  undone: v.boolean(),
  createdAt: instant,
});
export type ImportSession = v.InferOutput<typeof importSessionSchema>;
