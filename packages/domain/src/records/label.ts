import * as v from 'valibot';
import { id } from './fields';

/** Names, not values: each theme draws them with enough contrast. */
export const LABEL_COLORS = [
  'gold',
  'red',
  'orange',
  'green',
  'teal',
  'blue',
  'violet',
  'grey',
] as const;
export type LabelColor = (typeof LABEL_COLORS)[number];

export const labelSchema = v.object({
  id,
  name: v.string(),
  color: v.picklist(LABEL_COLORS),
  /** On a deleted label: where bits that still arrive with it belong. */
  mergedInto: v.optional(id),
});
export type Label = v.InferOutput<typeof labelSchema>;
