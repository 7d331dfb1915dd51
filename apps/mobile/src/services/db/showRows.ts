import type { Show } from '@notebook/domain/records/show';
import { latestFirst } from '@notebook/domain/shows/log';
import type { Reader } from './reader';

export interface ShowRow extends Pick<Show, 'id' | 'date' | 'setName' | 'stageSec' | 'createdAt'> {
  /** A venue in Trash still names its shows. */
  venueName: string | null;
  /** One for each bit that was told. */
  stars: (number | null)[];
}

/** Every show, or those at one venue, without the text that makes a show large. */
export async function readShowRows(db: Reader, venueId?: string): Promise<ShowRow[]> {
  const rows = await db.sql<Omit<ShowRow, 'stars'> & { stars: string }>(
    `SELECT s.id, s.data ->> 'date' AS date, s.data ->> 'setName' AS setName,
       s.data ->> 'stageSec' AS stageSec, s.data ->> 'createdAt' AS createdAt,
       (SELECT v.data ->> 'name' FROM records v
        WHERE v.kind = 'venue' AND v.id = s.data ->> 'venueId') AS venueName,
       (SELECT json_group_array(value ->> 'stars') FROM json_each(s.data, '$.snapshot')
        WHERE value ->> 'bitId' IS NOT NULL AND NOT value ->> 'skipped') AS stars
     FROM records s WHERE s.kind = 'show' AND NOT s.deleted
     ${venueId ? `AND s.n IN (SELECT n FROM refs WHERE kind = 'show' AND target = ?)` : ''}`,
    venueId ? [venueId] : [],
  );
  return rows
    .map((row) => ({ ...row, stars: JSON.parse(row.stars) as ShowRow['stars'] }))
    .sort(latestFirst);
}
