import { isTrimmed, keptPart } from '@notebook/domain/recordings/trim';
import { shareFile } from '../device/shareFile';
import { mediaFile } from '../media/openMediaStore.web';
import { convertToScratch, openInput } from './convert.web';
import type { ClipRequest, ExportClip, StoreClip } from './exportClip';

/** MP4 and M4A where the browser can encode them, since every editor and phone opens those. */
async function formatFor(as: 'audio' | 'video') {
  const library = await import('mediabunny');
  const aac = await library.canEncodeAudio('aac');
  if (as === 'audio' && !aac) return { format: new library.WavOutputFormat(), extension: 'wav' };
  const mp4 = { format: new library.Mp4OutputFormat(), audioCodec: 'aac' as const };
  if (as === 'audio') return { ...mp4, extension: 'm4a' };
  return aac && (await library.canEncodeVideo('avc'))
    ? { ...mp4, videoCodec: 'avc' as const, extension: 'mp4' }
    : { format: new library.WebMOutputFormat(), extension: 'webm' };
}

async function cutClip({ recording, as, name, onProgress }: Omit<ClipRequest, 'to'>) {
  const { startMs, endMs } = keptPart(recording);
  const choice = await formatFor(as);
  // Copying could only cut at a key frame.
  const forceTranscode = isTrimmed(recording);
  const input = await openInput(await mediaFile(recording.file));
  try {
    const clip = await convertToScratch(
      input,
      choice.format,
      {
        trim: forceTranscode ? { start: startMs / 1_000, end: endMs / 1_000 } : undefined,
        audio: { forceTranscode, codec: 'audioCodec' in choice ? choice.audioCodec : undefined },
        video:
          as === 'audio'
            ? { discard: true }
            : { forceTranscode, codec: 'videoCodec' in choice ? choice.videoCodec : undefined },
      },
      onProgress,
    );
    return {
      file: await clip.getFile(),
      name: `${name}.${choice.extension}`,
      mimeType: choice.format.mimeType,
    };
  } finally {
    input.dispose();
  }
}

export const exportClip: ExportClip = async (request) => {
  const { file, ...named } = await cutClip(request);
  await shareFile({ uri: URL.createObjectURL(file), ...named });
};

export const storeClip: StoreClip = async (recording, stem, media) => {
  const cut = { recording, as: recording.kind, name: stem, onProgress: () => undefined };
  const { file, name } = await cutClip(cut);
  await media.write(name, (write) => file.stream().pipeTo(new WritableStream({ write })));
  return name;
};
