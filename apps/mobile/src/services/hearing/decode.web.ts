import { createResampler } from '@notebook/domain/sound/pcm';
import type { AudioSample } from 'mediabunny';
import { mediaFile } from '../media/openMediaStore.web';
import { openInput } from '../recording/convert.web';
import { HearingError, type Decode } from './hearing';

/** Mixes the channels down, into memory that it uses again. */
function createMixer() {
  let mixed = new Float32Array(0);
  let channel = new Float32Array(0);
  return (sample: AudioSample) => {
    const { numberOfFrames, numberOfChannels } = sample;
    if (mixed.length !== numberOfFrames) {
      mixed = new Float32Array(numberOfFrames);
      channel = new Float32Array(numberOfFrames);
    }
    sample.copyTo(mixed, { planeIndex: 0, format: 'f32-planar' });
    for (let planeIndex = 1; planeIndex < numberOfChannels; planeIndex++) {
      sample.copyTo(channel, { planeIndex, format: 'f32-planar' });
      for (let at = 0; at < numberOfFrames; at++) {
        mixed[at] = ((mixed[at] ?? 0) * planeIndex + (channel[at] ?? 0)) / (planeIndex + 1);
      }
    }
    return mixed;
  };
}

export const decode: Decode = async (file, take) => {
  const { AudioSampleSink } = await import('mediabunny');
  const input = await openInput(await mediaFile(file));
  try {
    const track = await input.getPrimaryAudioTrack();
    if (!track) throw new HearingError('unreadable', 'no sound track');
    const mix = createMixer();
    let resample: ReturnType<typeof createResampler> | undefined;
    for await (const sample of new AudioSampleSink(track).samples()) {
      resample ??= createResampler(sample.sampleRate);
      const samples = resample(mix(sample));
      sample.close();
      await take(samples);
    }
  } finally {
    input.dispose();
  }
};
