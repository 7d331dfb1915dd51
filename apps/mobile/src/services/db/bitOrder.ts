import { isSearch } from '@notebook/domain/search/query';
import { matchingBits, type BitFilter, type BitSort } from './bitFilter';
import type { SqlValue } from './driver';

export interface Stretch {
  filter: BitFilter;
  offset: number;
  limit: number;
}

const ORDERS: Record<BitSort, string> = {
  edited: 'b.updated_at DESC, b.n DESC',
  created: 'b.created_at DESC, b.n DESC',
  title: 'b.sort_title, b.n',
  length: 'b.seconds DESC, b.n DESC',
  rating: 'b.rating_mean DESC, b.rating_count DESC, b.n DESC',
};

/** Words found in more bits than this say little about any one, and scoring them is slow. */
export const SCORED_MAX_BITS = 1_000;

const stretchOf = (select: string) =>
  `(SELECT json_group_array(n) FROM (${select} LIMIT ? OFFSET ?))`;

/** Hits in titles and cues lead. Within each part the best score does, or else the newest bit. */
function ranked({ filter, offset, limit }: Stretch) {
  const titles = matchingBits(filter, 'bit_title_search');
  const all = matchingBits(filter);
  // The second part is searched only if the first does not fill the stretch.
  const bothParts = (orderIn: (index: string) => string) =>
    stretchOf(
      `SELECT n FROM (SELECT b.n ${titles.from} ORDER BY ${orderIn('bit_title_search')} LIMIT -1)
       UNION ALL
       SELECT n FROM (
         SELECT b.n ${all.from} AND +b.n NOT IN (SELECT b.n ${titles.from})
         ORDER BY ${orderIn('bit_search')} LIMIT -1
       )`,
    );
  const params = [...titles.params, ...all.params, ...titles.params, limit, offset];
  return {
    numbers: `iif(count <= ${SCORED_MAX_BITS},
      ${bothParts((index) => `bm25(${index}), b.n DESC`)},
      ${bothParts((index) => `${index}.rowid DESC`)})`,
    params: [...params, ...params],
  };
}

function sorted({ filter, offset, limit }: Stretch) {
  const { from, params } = matchingBits(filter);
  return {
    numbers: stretchOf(`SELECT b.n ${from} ORDER BY ${ORDERS[filter.sort]}`),
    params: [...params, limit, offset],
  };
}

/**
 * One row: the `count` and `totalSeconds` of the whole list, and the row `numbers` of a stretch of
 * it as a JSON list.
 */
export function orderQuery(stretch: Stretch): { sql: string; params: SqlValue[] } {
  const { filter } = stretch;
  const all = matchingBits(filter);
  const { numbers, params } =
    isSearch(filter.query) && filter.sort === 'edited' ? ranked(stretch) : sorted(stretch);
  const totals = all.isWhole
    ? 'SELECT count, seconds AS totalSeconds FROM bit_totals'
    : `SELECT count(*) AS count, total(b.seconds) AS totalSeconds ${all.from}`;
  return {
    sql: `SELECT count, totalSeconds, ${numbers} AS numbers FROM (${totals})`,
    params: [...params, ...all.params],
  };
}
