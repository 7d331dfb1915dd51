import { mediaFileName, type SyncFile } from '@notebook/domain/sync/fileNames';
import type { MediaStore } from '../media/mediaStore';
import { hashOf, readWhole } from './hash';
import type { CloudPlace } from './place';

/** A part is held in memory whole, and is what a broken transfer has to repeat. */
export const PART_BYTES = 4 * 1024 * 1024;

export type MediaPart = Extract<SyncFile, { type: 'media' }>;

class NotWholeYet extends Error {}

/** Writes the parts of a file that are not among those `listed` for it. */
export async function uploadMedia(
  media: MediaStore,
  place: CloudPlace,
  name: string,
  listed: MediaPart[],
) {
  const count = Math.ceil(((await media.size(name)) ?? 0) / PART_BYTES);
  for (let index = 1; index <= count; index++) {
    const isListed = (at: number) =>
      listed.some((part) => part.index === at && part.count === count);
    // Parts go in order, so only the last before a gap can have been left half written.
    if (isListed(index) && (index === count || isListed(index + 1))) continue;
    const bytes = await media.read(name, (index - 1) * PART_BYTES, index * PART_BYTES);
    const fileName = mediaFileName(name, index, count, await hashOf(bytes));
    try {
      await place.write(fileName, bytes);
    } catch (error) {
      await place.remove(fileName).catch(() => undefined);
      throw error;
    }
  }
}

/** Stores a file under `name` once all of its parts are whole, and says whether they were. */
export async function downloadMedia(
  media: MediaStore,
  place: CloudPlace,
  name: string,
  listed: MediaPart[],
) {
  const count = Math.max(0, ...listed.map((part) => part.count));
  const parts = new Map(
    listed.filter((part) => part.count === count).map((part) => [part.index, part]),
  );
  if (count === 0 || parts.size < count) return false;
  try {
    await media.write(name, async (append) => {
      for (let index = 1; index <= count; index++) {
        const part = parts.get(index);
        const bytes = part && (await readWhole(place, part));
        if (!bytes) throw new NotWholeYet();
        await append(bytes);
      }
    });
    return true;
  } catch (error) {
    if (error instanceof NotWholeYet) return false;
    throw error;
  }
}
