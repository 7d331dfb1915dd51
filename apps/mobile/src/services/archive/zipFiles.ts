import { ArchiveError } from '@notebook/domain/archive/archiveError';
import { DATA_PATH, MEDIA_FOLDER } from '@notebook/domain/archive/format';
import { Directory, File } from 'expo-file-system';
import {
  BEST_SPEED,
  listContents,
  NO_COMPRESSION,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import { storageFailureOf } from '../db/storageError';
import {
  fillFile,
  mediaFile,
  moveIntoMedia,
  readRange,
  scratchFolder,
} from '../media/openMediaStore';
import type { OpenPickedZip, PackZip } from './zip';
import { unopenedZipError } from './zipSignature';

const READ_BYTES = 262_144;

/** The library takes plain paths, and does not decode an address. */
const pathOf = ({ uri }: File | Directory) =>
  decodeURIComponent(uri.replace(/^file:\/\//, '')).replace(/\/$/, '');

/** Kept until the next export, since the app that it was shared with may still be reading it. */
let lastZipFolder: Directory | undefined;

export const packZip: PackZip = async (name, { writeData, onMediaProgress }) => {
  if (lastZipFolder?.exists) lastZipFolder.delete();
  lastZipFolder = scratchFolder();
  const target = new File(lastZipFolder, name);
  const contents = scratchFolder();
  const progress = subscribe((event) => onMediaProgress(event.progress));
  try {
    let names: string[] = [];
    await fillFile(new File(contents, DATA_PATH), async (append) => {
      names = await writeData(append);
    });
    const folder = new Directory(contents, MEDIA_FOLDER);
    folder.create();
    for (const media of names) await mediaFile(media).copy(new File(folder, media));
    // One level serves the whole zip, and recordings are compressed already.
    await zip(pathOf(contents), pathOf(target), names.length > 0 ? NO_COMPRESSION : BEST_SPEED);
    return target.uri;
  } finally {
    progress.remove();
    contents.delete();
  }
};

export const openPickedZip: OpenPickedZip = async ({ uri }) => {
  const source = new File(uri);
  const entries = await listContents(pathOf(source)).catch(() => {
    const error = unopenedZipError(readRange(source, 0, 2));
    source.delete();
    throw error;
  });
  const folder = scratchFolder();
  const sizes = new Map(entries.map(({ path, size }) => [path, size]));

  // Not before the first read, by when the paths and sizes have been checked.
  let unpacking: Promise<unknown> | undefined;
  async function unpacked(path: string) {
    await (unpacking ??= unzip(pathOf(source), pathOf(folder)).catch((error: unknown) => {
      throw storageFailureOf(error) === 'full' ? error : new ArchiveError('damagedZip');
    }));
    const file = new File(folder, path);
    if (!file.exists || file.size !== sizes.get(path)) throw new ArchiveError('damagedZip');
    return file;
  }

  return {
    bytes: source.size,
    entries: entries.map(({ path, size, isEncrypted }) => ({ path, size, encrypted: isEncrypted })),
    read: (path) => async (append) => {
      const file = await unpacked(path);
      for (let start = 0; start < file.size; start += READ_BYTES) {
        await append(readRange(file, start, start + READ_BYTES));
      }
    },
    storeMedia: async (path, name) => moveIntoMedia(await unpacked(path), name),
    async close() {
      folder.delete();
      // The picker's copy, in the cache.
      source.delete();
    },
  };
};
