import { checkedMediaName, isMediaName } from '@notebook/domain/records/mediaName';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Fill, OpenMediaStore } from './mediaStore';

function made(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

// Apple TV lets an app write to its cache only.
const mediaFolder = () =>
  made(new Directory(Platform.isTV ? Paths.cache : Paths.document, 'media'));
const scratchRoot = () => made(new Directory(Paths.cache, 'scratch'));

export const mediaFile = (name: string) => new File(mediaFolder(), checkedMediaName(name));

/** A new, empty folder for working copies. The next launch removes it. */
export const scratchFolder = () => made(new Directory(scratchRoot(), randomUUID()));

/** Takes in a finished file, such as a recorder's, without copying it. */
export const moveIntoMedia = (file: File, name: string) =>
  file.move(mediaFile(name), { overwrite: true });

export function readRange(file: File, start: number, end: number): Uint8Array<ArrayBuffer> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    const length = Math.min(end, file.size) - start;
    if (length <= 0) return new Uint8Array();
    handle.offset = start;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export async function fillFile(file: File, fill: Fill): Promise<void> {
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    await fill(async (bytes) => handle.writeBytes(bytes));
  } finally {
    handle.close();
  }
}

export const openMediaStore: OpenMediaStore = async () => {
  scratchRoot().delete();
  return {
    async size(name) {
      const file = mediaFile(name);
      return file.exists ? file.size : null;
    },
    read: async (name, start, end) => readRange(mediaFile(name), start, end),
    async write(name, fill) {
      const folder = scratchFolder();
      try {
        const partial = new File(folder, checkedMediaName(name));
        await fillFile(partial, fill);
        await moveIntoMedia(partial, name);
      } finally {
        folder.delete();
      }
    },
    async remove(name) {
      const file = mediaFile(name);
      if (file.exists) file.delete();
    },
    list: async () =>
      mediaFolder()
        .list()
        .map(({ name }) => name)
        .filter(isMediaName),
    uri: async (name) => mediaFile(name).uri,
    async clear() {
      mediaFolder().delete();
    },
  };
};
