import { SAMPLE_RATE_HZ } from '@notebook/domain/sound/pcm';
import { streamAudioData } from '@siteed/audio-studio';
import { mediaFile } from '../media/openMediaStore';
import type { Decode } from './hearing';

/** Analysed between two frames of the screen. */
const CHUNK_MS = 500;

export const decode: Decode = async (file, take) => {
  // The library replaces whatever its callback throws with an error of its own.
  let thrown: unknown;
  await streamAudioData(
    {
      fileUri: mediaFile(file).uri,
      targetSampleRate: SAMPLE_RATE_HZ,
      channels: 1,
      chunkDurationMs: CHUNK_MS,
      normalizeAudio: true,
    },
    {
      async onChunk({ samples }) {
        try {
          await take(samples);
        } catch (error) {
          thrown = error;
          throw error;
        }
      },
    },
  ).catch((error: unknown) => Promise.reject(thrown ?? error));
};
