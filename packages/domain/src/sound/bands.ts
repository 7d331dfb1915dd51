import { SAMPLE_RATE_HZ, samplesOfMs } from './pcm';

/** Several to a syllable. */
export const FRAME_MS = 25;
export const FRAME_SAMPLES = samplesOfMs(FRAME_MS);
/** Digital silence reads as this. */
export const SILENCE_DB = -120;
const SILENCE_POWER = 10 ** (SILENCE_DB / 10);
/** Keeps a filter in silence from decaying into denormal numbers, which are very slow. */
const DITHER = 1e-15;

/** One frame's levels, in dB, and its texture. */
export interface Bands {
  /** Where a talking voice is strongest. */
  low: number;
  /** Where an open "ha" is strongest. */
  mid: number;
  /** Where clapping is strongest. */
  high: number;
  /** The mid band's kurtosis: 1.5 for a tone, 3 for a wash of sound, more for claps. */
  crackle: number;
}

/** Measures frame after frame through two band-pass biquads in a row. */
function createBandMeter(centreHz: number, quality: number) {
  const angle = (2 * Math.PI * centreHz) / SAMPLE_RATE_HZ;
  const alpha = Math.sin(angle) / (2 * quality);
  const filter = Float64Array.of(alpha, -2 * Math.cos(angle), 1 - alpha).map(
    (term) => term / (1 + alpha),
  );
  const state = new Float64Array(4);
  return (frame: Float32Array) => {
    const [gain = 0, a1 = 0, a2 = 0] = filter;
    let [p1 = 0, p2 = 0, q1 = 0, q2 = 0] = state;
    let power = 0;
    let squaredPower = 0;
    for (let at = 0; at < frame.length; at++) {
      const p = (frame[at] ?? 0) + DITHER - a1 * p1 - a2 * p2;
      const q = gain * (p - p2) + DITHER - a1 * q1 - a2 * q2;
      const passed = gain * (q - q2);
      p2 = p1;
      p1 = p;
      q2 = q1;
      q1 = q;
      const energy = passed * passed;
      power += energy;
      squaredPower += energy * energy;
    }
    state.set([p1, p2, q1, q2]);
    const meanPower = power / frame.length + SILENCE_POWER;
    return {
      db: 10 * Math.log10(meanPower),
      kurtosis: squaredPower / frame.length / (meanPower * meanPower),
    };
  };
}

export function createBandsMeter(): (frame: Float32Array) => Bands {
  const low = createBandMeter(380, 1.1);
  const mid = createBandMeter(1_050, 1.4);
  const high = createBandMeter(2_300, 1.4);
  return (frame) => {
    const { db, kurtosis } = mid(frame);
    return { low: low(frame).db, mid: db, high: high(frame).db, crackle: kurtosis };
  };
}
