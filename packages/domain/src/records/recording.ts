import * as v from 'valibot';
import { PEAKS_MAX_COUNT } from '../recordings/peaks';
import { count, id, instant } from './fields';
import { mediaName } from './mediaName';

export const RECORDING_KINDS = ['audio', 'video'] as const;
export type RecordingKind = (typeof RECORDING_KINDS)[number];

const laughSchema = v.object({
  atMs: count,
  durationMs: count,
  strength: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
});
export type Laugh = v.InferOutput<typeof laughSchema>;

const segmentSchema = v.object({
  startMs: count,
  endMs: count,
  text: v.string(),
  /** Typed or corrected by the user, so no transcription replaces it. */
  edited: v.boolean(),
});
export type TranscriptSegment = v.InferOutput<typeof segmentSchema>;

/** Every time is measured from the start of the file, whatever the trim. */
export const recordingSchema = v.object({
  id,
  kind: v.picklist(RECORDING_KINDS),
  file: mediaName,
  durationMs: count,
  trimStartMs: count,
  /** Null when it plays to the end. */
  trimEndMs: v.nullable(count),
  source: v.picklist(['practice', 'show', 'capture']),
  bitId: v.nullable(id),
  /** Empty when it goes by its source. */
  name: v.string(),
  createdAt: instant,
  /** The waveform, as `packPeaks` writes it. Null until the sound has been analysed. */
  peaks: v.nullable(v.pipe(v.string(), v.maxLength(PEAKS_MAX_COUNT), v.regex(/^[0-9a-z]*$/))),
  laughs: v.array(laughSchema),
  /** A device keeps its own running or failed attempt to itself, and reads both as pending. */
  transcriptState: v.picklist(['pending', 'running', 'done', 'failed']),
  transcriptFailure: v.nullable(v.string()),
  transcript: v.array(segmentSchema),
});
export type Recording = v.InferOutput<typeof recordingSchema>;
export type RecordingSource = Recording['source'];

type Essentials = Pick<Recording, 'id' | 'kind' | 'file' | 'durationMs' | 'source' | 'createdAt'>;

export const newRecording = (fields: Essentials & Partial<Recording>): Recording => ({
  trimStartMs: 0,
  trimEndMs: null,
  bitId: null,
  name: '',
  peaks: null,
  laughs: [],
  transcriptState: 'pending',
  transcriptFailure: null,
  transcript: [],
  ...fields,
});
