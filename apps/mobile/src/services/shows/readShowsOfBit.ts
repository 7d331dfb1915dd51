import { starsInShow } from '@notebook/domain/ratings/trackRecord';
import { latestFirst } from '@notebook/domain/shows/log';
import type { Reader } from '../db/reader';
import type { ShowRow } from '../db/showRows';

export interface ShowOfBit extends Pick<ShowRow, 'id' | 'date' | 'setName' | 'venueName'> {
  /** The versions that were told. None if the bit was skipped. */
  versionNames: string[];
  stars: number | null;
}

export async function readShowsOfBit(db: Reader, bitId: string): Promise<ShowOfBit[]> {
  const shows = (await db.referring('show', [bitId])).sort(latestFirst);
  const venueIds = shows.flatMap(({ venueId }) => venueId ?? []);
  const venues = await db.getMany('venue', venueIds);
  return shows.map(({ id, date, setName, venueId, snapshot }) => {
    const told = snapshot.filter((it) => it.bitId === bitId && !it.skipped);
    return {
      id,
      date,
      setName,
      venueName: venues.get(venueId ?? '')?.name ?? null,
      versionNames: [...new Set(told.map(({ versionName }) => versionName))],
      stars: starsInShow(told).get(bitId) ?? null,
    };
  });
}
