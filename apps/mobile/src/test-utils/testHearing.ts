import { HearingError, type Decode, type Hearing } from '@/services/hearing/hearing';
import type { MediaStore } from '@/services/media/mediaStore';

const HEADER_BYTES = 44;
const CHUNK_BYTES = 32_000;

/** Reads the files that `wavOf` writes, and transcribes nothing until a test sets a transcriber. */
export function testHearing(media: MediaStore): Hearing {
  const decode: Decode = async (file, take) => {
    const header = Buffer.from(await media.read(file, 0, HEADER_BYTES));
    if (header.toString('latin1', 0, 4) !== 'RIFF') throw new Error('not a WAV file');
    for (let at = HEADER_BYTES; at < ((await media.size(file)) ?? 0); at += CHUNK_BYTES) {
      const { buffer } = await media.read(file, at, at + CHUNK_BYTES);
      await take(Float32Array.from(new Int16Array(buffer), (sample) => sample / 0x7fff));
    }
  };
  return {
    decode,
    transcriber: { transcribe: () => Promise.reject(new HearingError('notOnDevice')) },
  };
}
