import { msOfSamples, samplesOfMs } from '../sound/pcm';

/** Speech engines give up after a minute, and do worse on scraps. */
const PIECE_MIN_SAMPLES = samplesOfMs(30_000);
const PIECE_MAX_SAMPLES = samplesOfMs(50_000);
const PAUSE_SAMPLES = samplesOfMs(250);

export interface Piece {
  startMs: number;
  endMs: number;
  samples: Float32Array<ArrayBuffer>;
}

/** The middle of the quietest moment that leaves a piece long enough. */
function bestCut(samples: Float32Array): number {
  let best = { at: samples.length, power: Infinity };
  for (let at = PIECE_MIN_SAMPLES; at + PAUSE_SAMPLES <= samples.length; at += PAUSE_SAMPLES / 2) {
    const power = samples.subarray(at, at + PAUSE_SAMPLES).reduce((sum, x) => sum + x * x, 0);
    if (power < best.power) best = { at: at + PAUSE_SAMPLES / 2, power };
  }
  return best.at;
}

/** Cuts a stream into pieces of 30 to 50 seconds, between words. It skips all before `fromMs`. */
export function createPieceCutter(fromMs: number) {
  const held = new Float32Array(PIECE_MAX_SAMPLES);
  let start = samplesOfMs(fromMs);
  let toSkip = start;
  let filled = 0;

  function take(count: number): Piece {
    const samples = held.slice(0, count);
    const piece = { startMs: msOfSamples(start), endMs: msOfSamples(start + count), samples };
    held.copyWithin(0, count, filled);
    filled -= count;
    start += count;
    return piece;
  }

  return {
    push(samples: Float32Array): Piece[] {
      const pieces: Piece[] = [];
      let at = Math.min(toSkip, samples.length);
      toSkip -= at;
      while (at < samples.length) {
        const part = samples.subarray(at, at + held.length - filled);
        held.set(part, filled);
        filled += part.length;
        at += part.length;
        if (filled === held.length) pieces.push(take(bestCut(held)));
      }
      return pieces;
    },
    finish: (): Piece[] => (filled > 0 ? [take(filled)] : []),
  };
}
