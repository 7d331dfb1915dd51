import { isSearch, parseQuery } from '@notebook/domain/search/query';
import { matchExpression, matchingBits, type BitFilter, type BitSort } from './bitFilter';
import type { Reader } from './reader';

export interface Stretch {
  filter: BitFilter;
  offset: number;
  limit: number;
}

export interface Totals {
  count: number;
  totalSeconds: number;
}

/** The row numbers of a stretch of the list, and the totals of all of it. */
type Order = Totals & { numbers: number[] };

const ORDERS: Record<BitSort, string> = {
  edited: 'b.updated_at DESC, b.n DESC',
  created: 'b.created_at DESC, b.n DESC',
  title: 'b.sort_title, b.n',
  length: 'b.seconds DESC, b.n DESC',
  rating: 'b.rating_mean DESC, b.rating_count DESC, b.n DESC',
};
const TOTALS = 'count(*) AS count, total(b.seconds) AS totalSeconds';
const NOTHING: Totals = { count: 0, totalSeconds: 0 };

/** Words found in more bits than this say little about any one, and scoring them is slow. */
export const SCORED_MAX_BITS = 2_000;

/** As one JSON value, which crosses from the database far faster than a row for each. */
const listOf = (select: string) => `(SELECT json_group_array(n) FROM (${select}))`;
const numbersIn = (list = '[]') => JSON.parse(list) as number[];

/** Hits in titles and cues lead. Within each part the best score does, or else the newest bit. */
async function readRanked(db: Reader, { filter, offset, limit }: Stretch): Promise<Order> {
  const { from, params } = matchingBits(filter);
  const match = matchExpression(parseQuery(filter.query));
  const scored = `count <= ${SCORED_MAX_BITS}`;
  const titles = 'SELECT rowid AS n FROM bit_title_search(?)';
  // Both lists run from worst to best, since an unscored search gives the oldest bit first.
  const [found] = await db.sql<Totals & { anywhere: string; inTitle: string }>(
    `SELECT count, totalSeconds,
       iif(${scored}, ${listOf(`SELECT b.n ${from} ORDER BY bm25(bit_search) DESC, b.n`)}, list)
         AS anywhere,
       iif(${scored}, ${listOf(`${titles} ORDER BY bm25(bit_title_search) DESC, rowid`)},
         ${listOf(titles)}) AS inTitle
     FROM (SELECT ${TOTALS}, json_group_array(b.n) AS list ${from})`,
    [...params, match, match, ...params],
  );
  const { count, totalSeconds } = found ?? NOTHING;
  const inTitle = new Set(numbersIn(found?.inTitle));
  const anywhere = numbersIn(found?.anywhere);
  // The titles' index knows nothing of the other filters.
  const passing = new Set(anywhere.filter((n) => inTitle.has(n)));
  const numbers = anywhere
    .filter((n) => !inTitle.has(n))
    .concat([...inTitle].filter((n) => passing.has(n)))
    .reverse();
  return { count, totalSeconds, numbers: numbers.slice(offset, offset + limit) };
}

export async function readOrder(db: Reader, stretch: Stretch): Promise<Order> {
  const { filter, offset, limit } = stretch;
  if (isSearch(filter.query) && filter.sort === 'edited') return readRanked(db, stretch);
  const { from, params } = matchingBits(filter);
  const page = listOf(`SELECT b.n ${from} ORDER BY ${ORDERS[filter.sort]} LIMIT ? OFFSET ?`);
  const [found] = await db.sql<Totals & { list: string }>(
    `SELECT ${page} AS list, ${TOTALS} ${from}`,
    [...params, limit, offset, ...params],
  );
  const { count, totalSeconds } = found ?? NOTHING;
  return { count, totalSeconds, numbers: numbersIn(found?.list) };
}
