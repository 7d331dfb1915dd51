/** All analysis works on one channel at this rate, which is also what speech engines take. */
export const SAMPLE_RATE_HZ = 16_000;

export const msOfSamples = (samples: number) => Math.round((samples * 1_000) / SAMPLE_RATE_HZ);
export const samplesOfMs = (ms: number) => Math.round((ms * SAMPLE_RATE_HZ) / 1_000);

/**
 * Brings a stream to the analysis rate, each new sample being the mean of the stretch that it
 * covers. What it returns is good until the next call.
 */
export function createResampler(fromHz: number) {
  let output = new Float32Array(0);
  let sum = 0;
  // Time is counted in whole units, so that no error builds up over an hour.
  let missing = fromHz;
  return (input: Float32Array): Float32Array => {
    const most = Math.ceil((input.length * SAMPLE_RATE_HZ) / fromHz) + 1;
    if (output.length < most) output = new Float32Array(most);
    let count = 0;
    for (let at = 0; at < input.length; at++) {
      const sample = input[at] ?? 0;
      let left = SAMPLE_RATE_HZ;
      while (left >= missing) {
        output[count++] = (sum + sample * missing) / fromHz;
        left -= missing;
        missing = fromHz;
        sum = 0;
      }
      sum += sample * left;
      missing -= left;
    }
    return output.subarray(0, count);
  };
}

const WAV_HEADER_BYTES = 44;
const FULL_SCALE = 0x7fff;

/** A 16-bit WAV file of the samples. */
export function wavOf(samples: Float32Array): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(WAV_HEADER_BYTES + samples.length * 2);
  const view = new DataView(bytes.buffer);
  const tag = (at: number, text: string) =>
    [...text].forEach((letter, index) => view.setUint8(at + index, letter.charCodeAt(0)));
  tag(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  tag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // The format's length
  view.setUint16(20, 1, true); // Integer samples
  view.setUint16(22, 1, true); // One channel
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * 2, true); // Bytes a second
  view.setUint16(32, 2, true); // Bytes a sample
  view.setUint16(34, 16, true); // Bits a sample
  tag(36, 'data');
  view.setUint32(40, samples.length * 2, true);
  samples.forEach((sample, index) => {
    const clipped = Math.max(-1, Math.min(1, sample));
    view.setInt16(WAV_HEADER_BYTES + index * 2, Math.round(clipped * FULL_SCALE), true);
  });
  return bytes;
}
