import * as v from 'valibot';
import { id } from './fields';
import { InvalidRecordError, KINDS, parseFields, type Fields, type Kind } from './kinds';
import { isTooFarAhead, STAMP_PATTERN, type Seen, type Stamp } from './stamp';

/** A record as it is stored and as it travels. */
export interface Envelope<K extends Kind = Kind> {
  kind: K;
  id: string;
  stamp: Stamp;
  seen: Seen;
  deleted: boolean;
  /** Null once Trash has been emptied: only the fact of the deletion is left. */
  data: Fields[K] | null;
}

/** A record as the app reads it. */
export type Stored<K extends Kind> = Fields[K] & { stamp: Stamp; deleted: boolean };

const stamp = v.pipe(v.string(), v.regex(STAMP_PATTERN));
const envelopeSchema = v.object({
  kind: v.picklist(KINDS),
  id,
  stamp,
  seen: v.record(id, stamp),
  deleted: v.boolean(),
  data: v.unknown(),
});

/** For records from outside: an archive, another device. */
export function parseEnvelope(input: unknown, nowMs: number): Envelope {
  const result = v.safeParse(envelopeSchema, input, { abortEarly: true });
  if (!result.success) throw new InvalidRecordError(v.summarize(result.issues));
  const { output } = result;
  if (isTooFarAhead(output.stamp, nowMs)) {
    throw new InvalidRecordError(`${output.kind}.stamp: dated over a thousand years from now`);
  }
  if (output.data === null && output.deleted) return { ...output, data: null };
  const data = parseFields(output.kind, output.data);
  if (data.id !== output.id) throw new InvalidRecordError(`${output.kind}.id: two different ids`);
  return { ...output, data };
}
