import { readFileName } from '@notebook/domain/sync/fileNames';
import type { CloudPlace } from '../cloud/place';
import { DEVICE_KEY } from '../db/notebook';
import { forgetFiles, readKnownFiles } from '../db/syncState';
import { followLabelMerges, mergeNamesakeLabels } from '../material/labels';
import type { Services } from '../services';
import { pull, push } from './changeFiles';
import { reviveRestored } from './keepRestored';
import { syncMedia } from './mediaFiles';

export interface SyncReport {
  /** Files from a newer release. They wait until the app is updated. */
  newer: number;
  /** Files that have only partly arrived, or are damaged. They are tried again each time. */
  unread: number;
}

/** One round with the cloud. It can be cut off anywhere, and the next round goes on from there. */
export async function syncOnce(
  services: Pick<Services, 'notebook' | 'media'>,
  place: CloudPlace,
): Promise<SyncReport> {
  const { notebook } = services;
  const names = new Set(await place.list());
  const files = [...names].sort().flatMap((name) => readFileName(name) ?? []);
  const { known, device } = await notebook.read(async (db) => ({
    known: await readKnownFiles(db),
    device: (await db.meta(DEVICE_KEY)) ?? '',
  }));

  // Absence never deletes: an emptied or swapped place is filled again.
  const gone = [...known].filter((name) => !names.has(name));
  if (gone.length > 0) await notebook.write((tx) => forgetFiles(tx, gone));

  const fresh = files
    .filter((file) => file.type === 'changes')
    .filter(({ name }) => !known.has(name));
  const unread = await pull(notebook, place, device, fresh);
  await notebook.write(reviveRestored);
  if (fresh.length > unread.length) {
    await notebook.write(mergeNamesakeLabels);
    await notebook.write(followLabelMerges);
  }

  // A file that this device left half written will never be finished: its records are sent anew.
  const abandoned = unread.filter(({ writer }) => writer === device);
  for (const { name } of abandoned) await place.remove(name);
  await push(notebook, place, device);

  const parts = files.filter((file) => file.type === 'media');
  const awaitedMedia = await syncMedia(services, place, parts);
  return {
    newer: files.filter(({ type }) => type === 'newer').length,
    unread: unread.length - abandoned.length + awaitedMedia,
  };
}
