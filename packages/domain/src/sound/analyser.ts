import { packPeaks, PEAKS_MAX_COUNT, resamplePeaks } from '../recordings/peaks';
import type { Laugh } from '../records/recording';
import { createBandsMeter, FRAME_SAMPLES } from './bands';
import { createLaughDetector } from './laughs';
import { msOfSamples } from './pcm';

interface Analysis {
  peaks: string;
  laughs: Laugh[];
  durationMs: number;
}

const LEVELS_MAX_COUNT = 4 * PEAKS_MAX_COUNT;

/** Halves its detail whenever it is full, so that the length need not be known. */
function createWaveform() {
  let levels: number[] = [];
  let framesPerLevel = 1;
  let frames = 0;
  let highest = 0;
  return {
    push(frame: Float32Array) {
      let power = 0;
      for (let at = 0; at < frame.length; at++) power += (frame[at] ?? 0) ** 2;
      highest = Math.max(highest, Math.sqrt(power));
      if (++frames < framesPerLevel) return;
      levels.push(highest);
      frames = highest = 0;
      if (levels.length < LEVELS_MAX_COUNT) return;
      levels = resamplePeaks(levels, LEVELS_MAX_COUNT / 2);
      framesPerLevel *= 2;
    },
    finish: () => packPeaks(levels),
  };
}

/** The waveform and laughs of a stream. How the stream is cut into chunks makes no difference. */
export function createAnalyser() {
  const measure = createBandsMeter();
  const detector = createLaughDetector();
  const waveform = createWaveform();
  const frame = new Float32Array(FRAME_SAMPLES);
  let total = 0;
  return {
    push(samples: Float32Array) {
      for (let at = 0; at < samples.length;) {
        const filled = total % FRAME_SAMPLES;
        const part = samples.subarray(at, at + FRAME_SAMPLES - filled);
        frame.set(part, filled);
        at += part.length;
        total += part.length;
        if (total % FRAME_SAMPLES !== 0) continue;
        detector.push(measure(frame));
        waveform.push(frame);
      }
    },
    finish: (): Analysis => ({
      peaks: waveform.finish(),
      laughs: detector.finish(),
      durationMs: msOfSamples(total),
    }),
  };
}

/** Marks that the user made while the sound was being analysed stay, and are not made twice. */
export function withFoundLaughs(marked: Laugh[], found: Laugh[]): Laugh[] {
  const isMarked = ({ atMs, durationMs }: Laugh) =>
    marked.some((mark) => mark.atMs <= atMs + durationMs && atMs <= mark.atMs + mark.durationMs);
  return [...marked, ...found.filter((laugh) => !isMarked(laugh))].sort((a, b) => a.atMs - b.atMs);
}
