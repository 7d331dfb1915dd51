import { groupBy } from '@/utils/collections';
import { downloadMedia, uploadMedia, type MediaPart } from '../cloud/mediaParts';
import type { CloudPlace } from '../cloud/place';
import { readMediaInUse } from '../db/syncState';
import type { Services } from '../services';

/** Sends the media that the cloud lacks, and fetches what this device lacks. Counts the rest. */
export async function syncMedia(
  { notebook, media }: Pick<Services, 'notebook' | 'media'>,
  place: CloudPlace,
  parts: MediaPart[],
): Promise<number> {
  const listed = groupBy(parts, (part) => part.media);
  const here = new Set(await media.list());
  let awaited = 0;
  for (const name of await notebook.read(readMediaInUse)) {
    if (here.has(name)) await uploadMedia(media, place, name, listed.get(name) ?? []);
    else if (!(await downloadMedia(media, place, name, listed.get(name) ?? []))) awaited++;
  }
  return awaited;
}
