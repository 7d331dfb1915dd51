import type { Recording } from '../records/recording';

/** The handles stay this far apart, so that there is always something to play. */
export const TRIM_MIN_MS = 1_000;

export type Trimmed = Pick<Recording, 'durationMs' | 'trimStartMs' | 'trimEndMs'>;
export type TrimEdge = 'start' | 'end';

export interface Stretch {
  startMs: number;
  endMs: number;
}

export const clamp = (value: number, low: number, high: number) =>
  Math.max(low, Math.min(high, value));

/** The part that plays and is exported. A trim that leaves nothing counts as none. */
export function keptPart({ durationMs, trimStartMs, trimEndMs }: Trimmed): Stretch {
  const endMs = Math.min(trimEndMs ?? durationMs, durationMs);
  return trimStartMs < endMs ? { startMs: trimStartMs, endMs } : { startMs: 0, endMs: durationMs };
}

export const lengthMs = ({ startMs, endMs }: Stretch) => endMs - startMs;

export const isTrimmed = (recording: Trimmed) =>
  lengthMs(keptPart(recording)) < recording.durationMs;

/** Moves one handle as far as it can go. The other stays where it is. */
export function trimTo(recording: Trimmed, edge: TrimEdge, toMs: number): Trimmed {
  const { durationMs } = recording;
  let { startMs, endMs } = keptPart(recording);
  if (edge === 'start') startMs = clamp(Math.round(toMs), 0, endMs - TRIM_MIN_MS);
  else endMs = Math.max(Math.round(toMs), startMs + TRIM_MIN_MS);
  return { durationMs, trimStartMs: startMs, trimEndMs: endMs < durationMs ? endMs : null };
}

/** The next whole second in that direction, so that keys reach round times from any length. */
export const stepSeconds = (fromMs: number, seconds: number) =>
  ((seconds > 0 ? Math.floor : Math.ceil)(fromMs / 1_000) + seconds) * 1_000;
