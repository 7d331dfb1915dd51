import { checkedMediaName, isMediaName } from '@notebook/domain/records/mediaName';
import type { OpenMediaStore } from './mediaStore';

const MEDIA_FOLDER = 'media';
const SCRATCH_FOLDER = 'scratch';

/** Members that browsers have and TypeScript's library leaves out. */
type Folder = FileSystemDirectoryHandle & { keys(): AsyncIterable<string> };
type Movable = FileSystemFileHandle & { move(to: Folder, name: string): Promise<void> };

const folder = async (name: string) =>
  (await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle(name, { create: true })) as Folder;

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

const removeFolder = async (name: string) =>
  (await navigator.storage.getDirectory())
    .removeEntry(name, { recursive: true })
    .catch(nullIfMissing);

/** Backed by the disk, so it costs no memory however large it is. */
export async function mediaFile(name: string): Promise<File> {
  const handle = await (await folder(MEDIA_FOLDER)).getFileHandle(checkedMediaName(name));
  return handle.getFile();
}

/** A new, empty file for a working copy. The next launch removes it. */
export const scratchFile = async () =>
  (await folder(SCRATCH_FOLDER)).getFileHandle(crypto.randomUUID(), { create: true });

export const removeScratchFile = async ({ name }: FileSystemFileHandle) =>
  void (await (await folder(SCRATCH_FOLDER)).removeEntry(name).catch(nullIfMissing));

/** Takes in a finished scratch file without copying it. */
export const moveIntoMedia = async (file: FileSystemFileHandle, name: string) =>
  (file as Movable).move(await folder(MEDIA_FOLDER), checkedMediaName(name));

export const openMediaStore: OpenMediaStore = async () => {
  // Working copies can be locked by a tab that is closing. They go at a later launch then.
  await removeFolder(SCRATCH_FOLDER).catch(() => undefined);
  const uris = new Map<string, string>();
  function forgetUri(name: string) {
    URL.revokeObjectURL(uris.get(name) ?? '');
    uris.delete(name);
  }
  return {
    size: (name) => mediaFile(name).then(({ size }) => size, nullIfMissing),
    read: async (name, start, end) =>
      new Uint8Array(await (await mediaFile(name)).slice(start, end).arrayBuffer()),
    async write(name, fill) {
      checkedMediaName(name);
      const partial = await scratchFile();
      const stream = await partial.createWritable();
      try {
        await fill((bytes) => stream.write(bytes));
        await stream.close();
        await moveIntoMedia(partial, name);
      } catch (error) {
        await stream.abort();
        await removeScratchFile(partial);
        throw error;
      }
      forgetUri(name);
    },
    async remove(name) {
      await (await folder(MEDIA_FOLDER)).removeEntry(checkedMediaName(name)).catch(nullIfMissing);
      forgetUri(name);
    },
    async list() {
      const names: string[] = [];
      for await (const name of (await folder(MEDIA_FOLDER)).keys()) names.push(name);
      // A file that is open for writing has a swap file beside it.
      return names.filter((name) => isMediaName(name) && !name.endsWith('.crswap'));
    },
    async uri(name) {
      const file = await mediaFile(name);
      const uri = uris.get(name) ?? URL.createObjectURL(file);
      uris.set(name, uri);
      return uri;
    },
    async clear() {
      await removeFolder(MEDIA_FOLDER);
      for (const name of [...uris.keys()]) forgetUri(name);
    },
  };
};
