import { keptPart } from '@notebook/domain/recordings/trim';
import type { Recording, RecordingKind } from '@notebook/domain/records/recording';
import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Video } from 'react-native-compressor';
import { extractAudio, trim } from 'react-native-video-trim';
import { i18n } from '@/i18n';
import { safeFileName } from '../device/safeFileName';
import { shareFile } from '../device/shareFile';
import type { MediaStore } from '../media/mediaStore';
import { mediaFile, moveIntoMedia, scratchFolder } from '../media/openMediaStore';
import { fileAt } from './spool';

/** The long side of 720p: good enough for a booker, and small enough to send. */
const VIDEO_MAX_PX = 1_280;

export interface ClipRequest {
  recording: Recording;
  as: RecordingKind;
  /** A browser downloads it either way. */
  to: 'share' | 'library';
  /** Without its extension. */
  name: string;
  onProgress: (fraction: number) => void;
}

/** Makes a file of the trimmed part and hands it over. The original is only read. */
export type ExportClip = (request: ClipRequest) => Promise<void>;

/** Puts the trimmed part among the media as a file of its own, and gives that file's name. */
export type StoreClip = (recording: Recording, stem: string, media: MediaStore) => Promise<string>;

type Cut = Pick<ClipRequest, 'recording' | 'as' | 'name' | 'onProgress'>;

/** Moves a library's output to where the next launch will remove it. */
async function asScratch(path: string, name: string): Promise<string> {
  const file = new File(scratchFolder(), safeFileName(name));
  await fileAt(path).move(file);
  return file.uri;
}

async function audioClip({ recording }: Cut) {
  const { startMs: startTime, endMs: endTime } = keptPart(recording);
  let { uri } = mediaFile(recording.file);
  if (!recording.file.endsWith('.m4a')) {
    uri = await asScratch((await extractAudio(uri, { outputExt: 'm4a' })).outputPath, 'sound.m4a');
  }
  // AAC can be cut every 23 ms, so copying is exact enough.
  return (await trim(uri, { startTime, endTime, type: 'audio', outputExt: 'm4a' })).outputPath;
}

async function videoClip({ recording, onProgress }: Cut) {
  const { startMs: startTime, endMs: endTime } = keptPart(recording);
  const { uri } = mediaFile(recording.file);
  const cut = await trim(uri, {
    startTime,
    endTime,
    outputExt: 'mp4',
    enablePreciseTrimming: true,
  });
  const options = { compressionMethod: 'auto', maxSize: VIDEO_MAX_PX } as const;
  return Video.compress(await asScratch(cut.outputPath, 'cut.mp4'), options, onProgress);
}

async function cutClip(cut: Cut) {
  const isAudio = cut.as === 'audio';
  const name = `${cut.name}.${isAudio ? 'm4a' : 'mp4'}`;
  return { name, uri: await asScratch(await (isAudio ? audioClip : videoClip)(cut), name) };
}

export const storeClip: StoreClip = async (recording, stem) => {
  const cut = { recording, as: recording.kind, name: stem, onProgress: () => undefined };
  const { uri, name } = await cutClip(cut);
  await moveIntoMedia(new File(uri), name);
  return name;
};

export const exportClip: ExportClip = async (request) => {
  if (request.to === 'library' && !(await requestPermissionsAsync(true, [])).granted) {
    throw new Error(i18n.t('recordings:export.libraryDenied'));
  }
  const { uri, name } = await cutClip(request);
  if (request.to === 'library') await Asset.create(uri);
  else await shareFile({ uri, name, mimeType: `${request.as}/mp4` });
};
