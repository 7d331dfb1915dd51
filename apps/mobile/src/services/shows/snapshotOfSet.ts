import type { Performed } from '@notebook/domain/records/show';
import { performedOf } from '@notebook/domain/shows/snapshot';
import type { Reader } from '../db/reader';
import { readResolvedSet } from '../sets/readSet';

/** The set's running order as it reads now, under the entries' ids. Empty if the set is gone. */
export async function snapshotOfSet(db: Reader, setId: string): Promise<Performed[]> {
  return (await readResolvedSet(db, setId))?.entries.map(performedOf) ?? [];
}
