import type { SetEntry } from '@notebook/domain/records/setList';
import { isBit, totalSeconds } from '@notebook/domain/sets/timeline';
import { readListedBits } from '../db/listedBits';
import type { Reader } from '../db/reader';
import { readPace } from '../material/pace';
import { bitIdsOf, lengthOfVersion } from './readSet';

export interface SetRow {
  id: string;
  name: string;
  totalSec: number;
  targetSec: number;
  bitCount: number;
}

/**
 * Every set, the last edited first. Most entries hold their bit's active version, whose length the
 * Library keeps, so text is read only for the few that hold another.
 */
export async function readSetRows(db: Reader): Promise<SetRow[]> {
  const sets = (await db.all('set')).sort((a, b) => b.updatedAt - a.updatedAt);
  const entries = sets.flatMap((set) => set.entries).filter(isBit);
  const listed = await readListedBits(db, bitIdsOf(entries));
  const otherIds = entries
    .filter(({ bitId, versionId }) => listed.get(bitId)?.versionId !== versionId)
    .map(({ versionId }) => versionId);
  const others = await db.getMany('version', [...new Set(otherIds)]);
  const wordsPerMinute = await readPace(db);

  function counted(entry: SetEntry): { seconds: number } | [] {
    if (!isBit(entry)) return entry;
    const row = listed.get(entry.bitId);
    if (!row) return [];
    const own = others.get(entry.versionId);
    const usable = own && !own.deleted && own.bitId === entry.bitId;
    return usable ? lengthOfVersion(own, wordsPerMinute) : row;
  }

  return sets.map((set) => ({
    id: set.id,
    name: set.name,
    totalSec: totalSeconds(set.entries.flatMap(counted)),
    targetSec: set.targetSec,
    bitCount: set.entries.filter((entry) => isBit(entry) && listed.has(entry.bitId)).length,
  }));
}
