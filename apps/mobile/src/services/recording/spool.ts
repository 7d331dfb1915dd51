import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { extractAudio, isValidFile } from 'react-native-video-trim';
import { mediaFile, moveIntoMedia } from '../media/openMediaStore';
import type { Equipment, Take } from './take';

const EXTENSIONS = ['.m4a', '.aac', '.mov', '.mp4'];

/** The media libraries give a bare path on Android, and an address on iOS. */
export const fileAt = (path: string) =>
  new File(path.startsWith('file:') ? path : `file://${path}`);

/** The libraries name their own files, so a take's is the first one written since it began. */
function spoolOf({ kind, createdAt }: Take): File | undefined {
  const folder =
    kind === 'video'
      ? new Directory(Paths.cache, 'Camera')
      : new Directory(Paths.document, Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio');
  const writtenAt = (file: File) => file.modificationTime ?? 0;
  return (folder.exists ? folder.list() : [])
    .filter((entry) => entry instanceof File)
    .filter((file) => EXTENSIONS.includes(file.extension) && writtenAt(file) >= createdAt)
    .sort((a, b) => writtenAt(a) - writtenAt(b))[0];
}

/** M4A seeks exactly. Without room for that copy, the stream itself is kept. */
const repacked = (stream: File) =>
  extractAudio(stream.uri, { outputExt: 'm4a' }).then(
    ({ outputPath }) => fileAt(outputPath),
    () => stream,
  );

const keptFileOf = ({ id }: Take) =>
  EXTENSIONS.map((extension) => mediaFile(id + extension)).find(({ exists }) => exists);

export const collectSpool: Equipment['collect'] = async (take) => {
  const spool = keptFileOf(take) ? undefined : spoolOf(take);
  if (spool) {
    const whole = take.kind === 'audio' ? await repacked(spool) : spool;
    await moveIntoMedia(whole, take.id + whole.extension);
    if (whole !== spool) spool.delete();
  }
  const kept = keptFileOf(take);
  if (!kept) return null;
  const { isValid, duration } = await isValidFile(kept.uri);
  if (isValid && duration > 0) return { file: kept.name, durationMs: Math.round(duration) };
  kept.delete();
  return null;
};
