import { TITLE_MAX_CHARS } from '@notebook/domain/limits';
import type { SharedItem } from '@notebook/domain/records/share';
import { displayTitle, shorten } from '@notebook/domain/text/openingLine';
import type { Reader } from '../db/reader';
import { readPace } from '../material/pace';
import { lengthOfVersion, readResolvedSet } from '../sets/readSet';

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

/** What a recipient would get now. Null once it is deleted, and for a recording, which is cut once. */
export async function readSharedItem(db: Reader, source: ShareSource): Promise<SharedItem | null> {
  if (source.itemType === 'recording') return null;
  return source.itemType === 'bit' ? sharedBit(db, source) : sharedSet(db, source);
}
