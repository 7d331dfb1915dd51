import * as v from 'valibot';
import { TITLE_MAX_CHARS } from '../limits';
import { id, instant } from './fields';

export const BIT_STATUSES = ['idea', 'working', 'ready', 'retired'] as const;
export type BitStatus = (typeof BIT_STATUSES)[number];

export const bitSchema = v.object({
  id,
  /** Empty when the bit goes by its opening line. */
  title: v.pipe(v.string(), v.maxLength(TITLE_MAX_CHARS)),
  cue: v.string(),
  notes: v.string(),
  status: v.picklist(BIT_STATUSES),
  activeVersionId: id,
  labelIds: v.array(id),
  callbackToBitId: v.nullable(id),
  origin: v.picklist(['own', 'pitched', 'imported']),
  creditedTo: v.nullable(v.string()),
  importId: v.nullable(id),
  createdAt: instant,
  /** When the writing last changed. Labels and status leave it alone. */
  updatedAt: instant,
});
export type Bit = v.InferOutput<typeof bitSchema>;
