import type { TranscriptSegment } from '@notebook/domain/records/recording';
import type { Heard } from '@notebook/domain/transcripts/lines';

export type FailureReason =
  | 'notOnDevice'
  | 'languageMissing'
  | 'unsupported'
  | 'denied'
  | 'offline'
  | 'unreadable'
  | 'engine';

export class HearingError extends Error {
  reason: FailureReason;

  constructor(reason: FailureReason, detail = '') {
    super(detail);
    this.reason = reason;
  }
}

/**
 * Streams a media file's sound as one channel at the analysis rate. It waits for `take`, whose
 * samples are good only until then, and rejects with whatever `take` throws.
 */
export type Decode = (
  file: string,
  take: (samples: Float32Array) => void | Promise<void>,
) => Promise<void>;

export interface Consent {
  /** Sound may go to the platform's own speech service if the device cannot recognise it. */
  allowCloud: boolean;
  /** The user has just asked, so the platform may be told to fetch a missing language. */
  mayFetchLanguage: boolean;
}

export type Recognise = (
  samples: Float32Array<ArrayBuffer>,
  signal: AbortSignal,
) => Promise<Heard[]>;

/** Asks for permission, and rejects unless sound can be recognised within the user's consent. */
export type OpenSpeechEngine = (consent: Consent) => Promise<Recognise>;

export interface TranscribeOptions extends Consent {
  fromMs: number;
  signal: AbortSignal;
  /** All the lines from `fromMs` up to `doneMs`. */
  onProgress(lines: TranscriptSegment[], doneMs: number): void;
}

export interface Transcriber {
  transcribe(file: string, options: TranscribeOptions): Promise<TranscriptSegment[]>;
}

export interface Hearing {
  decode: Decode;
  transcriber: Transcriber;
}

/** Hermes has no `throwIfAborted`. */
export function stopIfAborted(signal: AbortSignal) {
  if (signal.aborted) throw new Error('Stopped');
}

const REASON_OF_CODE: Record<string, FailureReason> = {
  'not-allowed': 'denied',
  'language-not-supported': 'languageMissing',
  network: 'offline',
};

/** For the Web Speech error codes, which all platforms use. Null when nothing was said. */
export const errorOfCode = (code: string, message: string) =>
  code === 'no-speech' || code === 'speech-timeout'
    ? null
    : new HearingError(REASON_OF_CODE[code] ?? 'engine', message || code);
