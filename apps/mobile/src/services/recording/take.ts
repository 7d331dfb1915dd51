import { recordingSchema } from '@notebook/domain/records/recording';
import * as v from 'valibot';
import type { MediaStore } from '../media/mediaStore';

/** A recording that has begun and is not yet in the notebook. */
export const takeSchema = v.pick(recordingSchema, [
  'id',
  'kind',
  'source',
  'bitId',
  'name',
  'createdAt',
]);
export type Take = v.InferOutput<typeof takeSchema>;

export type Obstacle = 'denied' | 'missing' | 'busy';
export type Obstacles = Partial<Record<'microphone' | 'camera', Obstacle>>;

export class BlockedError extends Error {
  constructor(readonly obstacles: Obstacles) {
    super(`Cannot use the ${Object.keys(obstacles).join(' and ')}`);
  }
}

export interface Camera {
  recordAsync(): Promise<unknown>;
  stopRecording(): void;
}

/** A browser has a stream to show. A phone films through the view, so it waits for one. */
export type Viewfinder =
  { stream: MediaStream } | { onReady(camera: Camera): void; onError(): void };

export interface Rolling {
  /** Settles when all is on the disk, whether `stop` or the system ended it. */
  ended: Promise<unknown>;
  stop(): void;
}

/** A platform's microphone and camera. */
export interface Equipment {
  /** Throws `BlockedError` if the microphone or camera cannot be had. */
  start(take: Take, media: MediaStore, show: (viewfinder: Viewfinder) => void): Promise<Rolling>;
  /**
   * Makes a media file of whatever reached the disk, after a stop or a crash alike. Null if none
   * of it can be played. It may be called again after it throws.
   */
  collect(take: Take, media: MediaStore): Promise<{ file: string; durationMs: number } | null>;
  /** Removes what `collect` left behind, once the recording is in the notebook. */
  tidy?(take: Take, media: MediaStore): Promise<void>;
}
