import * as v from 'valibot';
import { bitSchema } from './bit';
import { drawingSchema } from './drawing';
import { importSessionSchema } from './importSession';
import { labelSchema } from './label';
import { paceSchema } from './pace';
import { practiceRunSchema } from './practiceRun';
import { recordingSchema } from './recording';
import { setListSchema } from './setList';
import { commentSchema, shareSchema } from './share';
import { showSchema } from './show';
import { bookerSchema, venueSchema } from './venue';
import { versionSchema } from './version';

const SCHEMAS = {
  label: labelSchema,
  pace: paceSchema,
  bit: bitSchema,
  version: versionSchema,
  import: importSessionSchema,
  drawing: drawingSchema,
  set: setListSchema,
  venue: venueSchema,
  booker: bookerSchema,
  show: showSchema,
  recording: recordingSchema,
  practice: practiceRunSchema,
  share: shareSchema,
  comment: commentSchema,
};

export type Kind = keyof typeof SCHEMAS;
export type Fields = { [K in Kind]: v.InferOutput<(typeof SCHEMAS)[K]> };
export const KINDS = Object.keys(SCHEMAS) as Kind[];

/** The ids that each kind points at. Storage indexes them, to answer "what uses this?". */
const REFERENCES: { [K in Kind]?: (record: Fields[K]) => (string | null)[] } = {
  label: (label) => [label.mergedInto ?? null],
  bit: (bit) => [...bit.labelIds, bit.callbackToBitId, bit.importId],
  version: (version) => [version.bitId],
  drawing: (drawing) => [drawing.id, drawing.bitId],
  set: (set) =>
    [...set.entries, ...set.bench].flatMap((entry) =>
      entry.type === 'bit' ? [entry.bitId, entry.versionId] : [],
    ),
  practice: (run) => [run.setId, run.bitId, ...run.recordingIds],
  recording: (recording) => [recording.bitId],
  comment: (comment) => [comment.shareId],
  booker: (booker) => booker.venueIds,
  show: (show) => [...show.snapshot.map(({ bitId }) => bitId), show.venueId, ...show.recordingIds],
};

export function referencesOf<K extends Kind>(kind: K, record: Fields[K]): string[] {
  return [...new Set(REFERENCES[kind]?.(record))].filter((target) => target !== null);
}

/** The files that each kind owns. They travel with the record, and go when it is destroyed. */
const MEDIA: { [K in Kind]?: (record: Fields[K]) => (string | null)[] } = {
  recording: (recording) => [recording.file],
  share: ({ item }) => (item.type === 'recording' ? [item.file] : []),
};
export const MEDIA_KINDS = Object.keys(MEDIA) as Kind[];

export function mediaOf<K extends Kind>(kind: K, record: Fields[K]): string[] {
  return (MEDIA[kind]?.(record) ?? []).filter((name) => name !== null);
}

export class InvalidRecordError extends Error {}

/** Checks a record against its kind, and drops any field that the kind does not declare. */
export function parseFields<K extends Kind>(kind: K, input: unknown): Fields[K] {
  const result = v.safeParse(SCHEMAS[kind], input, { abortEarly: true });
  if (result.success) return result.output as Fields[K];
  const [issue] = result.issues;
  throw new InvalidRecordError(`${kind}.${v.getDotPath(issue) ?? ''}: ${issue.message}`);
}
