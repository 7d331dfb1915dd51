import { createBandsMeter, FRAME_MS, FRAME_SAMPLES } from '../sound/bands';
import type { Heard } from './lines';

/** About a syllable either side. */
const REACH_FRAMES = 10;
/** A voice rises and falls by more than this within a syllable. A room or a crowd does not. */
const SWING_MIN_DB = 12;

/** When each frame that holds speech begins. */
function spokenMoments(samples: Float32Array): number[] {
  const measure = createBandsMeter();
  const levels = Array.from(
    { length: Math.floor(samples.length / FRAME_SAMPLES) },
    (_, frame) => measure(samples.subarray(frame * FRAME_SAMPLES, (frame + 1) * FRAME_SAMPLES)).low,
  );
  const moments = levels.map((_, frame) => frame * FRAME_MS);
  const spoken = moments.filter((_, frame) => {
    const before = levels.slice(Math.max(0, frame - REACH_FRAMES), frame + 1);
    const after = levels.slice(frame, frame + REACH_FRAMES + 1);
    return [before, after].every((side) => Math.max(...side) - Math.min(...side) > SWING_MIN_DB);
  });
  return spoken.length > 0 ? spoken : moments;
}

/** Times words that an engine left untimed: by their length, and around the pauses and laughs. */
export function spreadOverSpeech(text: string, samples: Float32Array): Heard[] {
  const moments = spokenMoments(samples);
  const momentOf = (char: number) =>
    moments[Math.floor((char / text.length) * moments.length)] ?? 0;
  return [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    startMs: momentOf(index),
    endMs: momentOf(index + word.length - 1) + FRAME_MS,
    text: word,
  }));
}
