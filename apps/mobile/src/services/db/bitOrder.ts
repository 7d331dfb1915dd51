import { isSearch, parseQuery } from '@notebook/domain/search/query';
import { matchExpression, matchingBits, type BitFilter, type BitSort } from './bitFilter';
import type { SqlValue } from './driver';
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
async function readNumbers(db: Reader, select: string, params: SqlValue[]): Promise<number[]> {
  const [row] = await db.sql<{ list: string }>(
    `SELECT json_group_array(n) AS list FROM (${select})`,
    params,
  );
  return JSON.parse(row?.list ?? '[]') as number[];
}

/** Hits in titles and cues lead. Within each part the best score does, or else the newest bit. */
async function readRanked(db: Reader, { filter, offset, limit }: Stretch): Promise<Order> {
  const { from, params } = matchingBits(filter);
  const [found] = await db.sql<Totals & { list: string }>(
    `SELECT ${TOTALS}, json_group_array(b.n) AS list ${from}`,
    params,
  );
  const { list, ...totals } = found ?? { ...NOTHING, list: '[]' };
  const scored = totals.count <= SCORED_MAX_BITS;
  const matches = scored
    ? await readNumbers(db, `SELECT b.n ${from} ORDER BY bm25(bit_search), b.n DESC`, params)
    : (JSON.parse(list) as number[]).reverse();
  const inTitles = await readNumbers(
    db,
    `SELECT rowid AS n FROM bit_title_search(?)
     ORDER BY ${scored ? 'bm25(bit_title_search),' : ''} rowid DESC`,
    [matchExpression(parseQuery(filter.query))],
  );
  const rest = new Set(matches);
  const leading = inTitles.filter((n) => rest.delete(n));
  return { ...totals, numbers: [...leading, ...rest].slice(offset, offset + limit) };
}

export async function readOrder(db: Reader, stretch: Stretch): Promise<Order> {
  const { filter, offset, limit } = stretch;
  if (isSearch(filter.query) && filter.sort === 'edited') return readRanked(db, stretch);
  const { from, params } = matchingBits(filter);
  const [totals = NOTHING] = await db.sql<Totals>(`SELECT ${TOTALS} ${from}`, params);
  const numbers = await readNumbers(
    db,
    `SELECT b.n ${from} ORDER BY ${ORDERS[filter.sort]} LIMIT ? OFFSET ?`,
    [...params, limit, offset],
  );
  return { ...totals, numbers };
}
