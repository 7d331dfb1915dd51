import { TITLE_MAX_CHARS } from '@notebook/domain/limits';
import { keptPart, lengthMs } from '@notebook/domain/recordings/trim';
import type { Share, SharedItem } from '@notebook/domain/records/share';
import { displayTitle, shorten } from '@notebook/domain/text/openingLine';
import type { Reader } from '../db/reader';
import { readPace } from '../material/pace';
import type { BaseServices } from '../services';
import { lengthOfVersion, readResolvedSet } from '../sets/readSet';
import { SHARED_MEDIA_MAX_BYTES, ShareLimitError } from './shareLimits';

export interface ShareSource {
  itemType: SharedItem['type'];
  itemId: string;
  /** For a bit: the one version that may leave. */
  versionId?: string | null;
}

async function sharedBit(db: Reader, { itemId, versionId }: ShareSource) {
  const bit = await db.get('bit', itemId);
  const version = await db.get('version', versionId ?? '');
  if (!bit || bit.deleted || !version || version.deleted) return null;
  const { body, targetSec } = version;
  const { seconds } = lengthOfVersion(version, await readPace(db));
  return { type: 'bit' as const, title: displayTitle(bit.title, body), body, seconds, targetSec };
}

async function sharedSet(db: Reader, { itemId }: ShareSource) {
  const set = await readResolvedSet(db, itemId);
  if (!set) return null;
  const entries = set.entries
    // The version that stands in for a lost one was never chosen for this set.
    .filter((entry) => entry.type === 'slot' || !entry.versionGone)
    .map(({ title, seconds, writing }) => ({
      title: shorten(title, TITLE_MAX_CHARS),
      body: writing?.body ?? '',
      seconds,
    }));
  return { type: 'set' as const, title: shorten(set.name, TITLE_MAX_CHARS), entries };
}

/** Its `file` is still the whole original, until `withOwnClip` has cut it. */
async function sharedRecording(db: Reader, { itemId }: ShareSource) {
  const recording = await db.get('recording', itemId);
  if (!recording || recording.deleted) return null;
  const { kind, file, name } = recording;
  const durationMs = lengthMs(keptPart(recording));
  return {
    type: 'recording' as const,
    title: shorten(name, TITLE_MAX_CHARS),
    kind,
    durationMs,
    file,
  };
}

const READERS = { bit: sharedBit, set: sharedSet, recording: sharedRecording };

/** What a recipient would get now. Null once it is deleted. */
export const readSharedItem = (db: Reader, source: ShareSource): Promise<SharedItem | null> =>
  READERS[source.itemType](db, source);

/** The item that a share follows, as it is now. Null if it follows none. */
export function readFollowedItem(db: Reader, share: Share): Promise<SharedItem | null> | null {
  const { direction, stopped, pitch, item, itemId, versionId } = share;
  // A recording was cut once, and reading it again would name the whole original.
  if (direction === 'in' || stopped || pitch === 'passed' || item.type === 'recording') return null;
  return readSharedItem(db, { itemType: item.type, itemId: itemId ?? '', versionId });
}

/**
 * Hands `share` the item, a recording with a file that holds only its trimmed part. That file goes
 * again unless the share is made.
 */
export async function withOwnClip<T>(
  { notebook, media, newId }: BaseServices,
  { itemId }: ShareSource,
  item: SharedItem,
  share: (item: SharedItem) => Promise<T>,
): Promise<T> {
  if (item.type !== 'recording') return share(item);
  const recording = await notebook.read((db) => db.get('recording', itemId));
  if (!recording) throw new Error('The recording is no longer here.');
  const { storeClip } = await import('../recording/exportClip');
  const file = await storeClip(recording, newId(), media);
  try {
    if (((await media.size(file)) ?? 0) > SHARED_MEDIA_MAX_BYTES) throw new ShareLimitError('clip');
    return await share({ ...item, file });
  } catch (error) {
    await media.remove(file);
    throw error;
  }
}
