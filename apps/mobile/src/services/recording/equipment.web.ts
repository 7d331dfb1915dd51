import type { RecordingKind } from '@notebook/domain/records/recording';
import type { MediaStore } from '../media/mediaStore';
import { mediaFile, moveIntoMedia } from '../media/openMediaStore.web';
import { convertToScratch, openInput } from './convert.web';
import { BlockedError, type Equipment, type Obstacle, type Obstacles, type Take } from './take';

/** The most that a crash can lose. Each part is a file, since a browser commits only on close. */
const PART_MS = 2_000;
/** Processing meant for calls takes a crowd for noise, and removes the laughs. */
const MICROPHONE = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };
const CAMERA = { width: 1280, height: 720 };
/** Every platform plays AAC. Firefox and Chromium on Linux cannot record it; old Safari has no WebM. */
const MIME_TYPES = {
  audio: { aac: 'audio/mp4;codecs=mp4a.40.2', others: ['audio/webm;codecs=opus', 'audio/mp4'] },
  video: {
    aac: 'video/mp4;codecs=avc1,mp4a.40.2',
    others: ['video/webm;codecs=vp8,opus', 'video/mp4'],
  },
};
/** Windows encodes AAC at no other rate, and a headset's microphone often has another. */
const AAC_RATES_HZ = [44_100, 48_000];
/** An MP4 cut off this early names its format and no more, and reading it would always fail. */
const SIGNATURE_MAX_BYTES = 100;
const OBSTACLES: Record<string, Obstacle> = { NotFoundError: 'missing', NotReadableError: 'busy' };

const obstacleOf = (error: Error) => OBSTACLES[error.name] ?? 'denied';
const release = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());
const partName = ({ id }: Take, index: number) => `${id}.${String(index).padStart(6, '0')}.part`;

const partsOf = async ({ id }: Take, media: MediaStore) =>
  (await media.list()).filter((name) => name.startsWith(`${id}.`) && name.endsWith('.part')).sort();

async function openStream(kind: RecordingKind): Promise<MediaStream> {
  const ask = (wanted: MediaStreamConstraints) => navigator.mediaDevices.getUserMedia(wanted);
  try {
    return await ask({ audio: MICROPHONE, video: kind === 'video' && CAMERA });
  } catch (error) {
    if (kind === 'audio') throw new BlockedError({ microphone: obstacleOf(error as Error) });
    // The refusal does not say which of the two it is about.
    const obstacles: Obstacles = {};
    await ask({ audio: true }).then(release, (cause) => (obstacles.microphone = obstacleOf(cause)));
    await ask({ video: true }).then(release, (cause) => (obstacles.camera = obstacleOf(cause)));
    throw Object.keys(obstacles).length > 0 ? new BlockedError(obstacles) : error;
  }
}

function mimeTypeFor(kind: RecordingKind, stream: MediaStream) {
  const { aac, others } = MIME_TYPES[kind];
  const rateHz = stream.getAudioTracks()[0]?.getSettings().sampleRate ?? 0;
  const types = AAC_RATES_HZ.includes(rateHz) ? [aac, ...others] : others;
  return types.find((type) => MediaRecorder.isTypeSupported(type));
}

export const equipment: Equipment = {
  async start(take, media, show) {
    const stream = await openStream(take.kind);
    try {
      if (take.kind === 'video') show({ stream });
      const options = {
        mimeType: mimeTypeFor(take.kind, stream),
        audioBitsPerSecond: 96_000,
        // MP4 is handed over only at a key frame.
        videoKeyFrameIntervalDuration: PART_MS,
      };
      const recorder = new MediaRecorder(stream, options);
      const stop = () => recorder.stop();
      let written = Promise.resolve();
      let parts = 0;
      recorder.ondataavailable = ({ data }) => {
        const name = partName(take, parts++);
        // After one failure nothing more is written, so the parts never have a gap.
        written = written.then(() =>
          media.write(name, async (append) => append(new Uint8Array(await data.arrayBuffer()))),
        );
        written.catch(stop);
      };
      for (const track of stream.getTracks()) track.onended = stop;
      const ended = new Promise((resolve) => (recorder.onstop = resolve)).then(() => {
        release(stream);
        return written;
      });
      recorder.start(PART_MS);
      return { ended, stop };
    } catch (error) {
      release(stream);
      throw error;
    }
  },

  // A recorder's stream has no length and no index, so it is repacked to make it seekable.
  async collect(take, media) {
    const library = await import('mediabunny');
    const recorded = new Blob(await Promise.all((await partsOf(take, media)).map(mediaFile)));
    if (recorded.size <= SIGNATURE_MAX_BYTES) return null;
    const input = await openInput(recorded);
    try {
      const seconds = (await input.canRead()) ? await input.computeDuration() : 0;
      if (seconds <= 0) return null;
      const isMp4 = (await input.getFormat()) === library.MP4;
      const format = isMp4 ? new library.Mp4OutputFormat() : new library.WebMOutputFormat();
      const file = take.id + (isMp4 && take.kind === 'audio' ? '.m4a' : format.fileExtension);
      await moveIntoMedia(await convertToScratch(input, format), file);
      return { file, durationMs: Math.round(seconds * 1_000) };
    } finally {
      input.dispose();
    }
  },

  async tidy(take, media) {
    await Promise.all((await partsOf(take, media)).map(media.remove));
  },
};
