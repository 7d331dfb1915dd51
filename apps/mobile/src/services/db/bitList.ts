import { TARGET_MAX_SEC } from '@notebook/domain/limits';
import type { TrackRecord } from '@notebook/domain/ratings/trackRecord';
import type { BitStatus } from '@notebook/domain/records/bit';
import { locateHit, type Hit } from '@notebook/domain/search/hit';
import { isSearch, parseQuery } from '@notebook/domain/search/query';
import { sourcesOf } from '@notebook/domain/search/sources';
import { matchingBits, type BitFilter } from './bitFilter';
import { orderQuery, type Stretch } from './bitOrder';
import { JSON_LIST } from './driver';
import type { Reader } from './reader';

export { ALL_BITS, BIT_SORTS, type BitFilter } from './bitFilter';

export interface BitRow {
  id: string;
  /** The active version. */
  versionId: string;
  /** The title or opening line. Empty when the bit has neither. */
  title: string;
  preview: string;
  status: BitStatus;
  /** May name labels that have been deleted. */
  labelIds: string[];
  seconds: number;
  estimated: boolean;
  record: TrackRecord;
  updatedAt: number;
  /** Null outside a search. */
  hit: (Hit & { query: string }) | null;
}

interface Totals {
  count: number;
  totalSeconds: number;
}

/** A stretch of the list, with the count and total time of the whole list. */
export interface BitPage extends Totals {
  filter: BitFilter;
  offset: number;
  rows: BitRow[];
}

// One JSON value crosses from the database far faster than a dozen columns a row.
const ROW_FIELDS = `
  'id', b.id, 'versionId', version_id, 'title', title, 'preview', preview, 'status', status,
  'labelIds', json(label_ids), 'seconds', seconds,
  'estimated', json(iif(target_sec IS NULL, 'true', 'false')),
  'record', json_object('count', rating_count, 'mean', rating_mean),
  'updatedAt', updated_at, 'hit', NULL`;

const TEXTS = `json_array(
  json((SELECT data FROM records WHERE n = b.n)),
  json((SELECT json_group_array(json(data)) FROM records WHERE NOT deleted
    AND n IN (SELECT n FROM refs WHERE kind = 'version' AND target = b.id))),
  json((SELECT json_group_array(data ->> 'name') FROM records WHERE kind = 'label' AND NOT deleted
    AND id IN (SELECT value FROM json_each(b.label_ids))))
)`;

/** The totals and one value for each row, in one trip, since each trip can wait behind a frame. */
async function readStretch<Row>(db: Reader, stretch: Stretch, value: string) {
  const order = orderQuery(stretch);
  const [found] = await db.sql<Totals & { list: string }>(
    `WITH listed AS MATERIALIZED (${order.sql})
     SELECT count, totalSeconds, (
       SELECT json_group_array(${value} ORDER BY wanted.key)
       FROM json_each(numbers) wanted CROSS JOIN bit_rows b ON b.n = wanted.value
     ) AS list FROM listed`,
    order.params,
  );
  const { list, ...totals } = found!;
  return { ...totals, rows: JSON.parse(list) as Row[] };
}

async function readHits(db: Reader, stretch: Stretch) {
  type Found = BitRow & { texts: Parameters<typeof sourcesOf> };
  const page = await readStretch<Found>(
    db,
    stretch,
    `json_object(${ROW_FIELDS}, 'texts', ${TEXTS})`,
  );
  const { query } = stretch.filter;
  const terms = parseQuery(query);
  const rows = page.rows.map(({ texts, ...row }): BitRow => {
    const hit = locateHit(row.title, sourcesOf(...texts), terms);
    return { ...row, hit: hit && { ...hit, query } };
  });
  return { ...page, rows };
}

export async function readBitPage(db: Reader, stretch: Stretch): Promise<BitPage> {
  const { filter, offset } = stretch;
  const page = await (isSearch(filter.query)
    ? readHits(db, stretch)
    : readStretch<BitRow>(db, stretch, `json_object(${ROW_FIELDS})`));
  return { ...page, filter, offset };
}

/** Every bit that passes the filter, in the list's order. */
export async function readMatchingIds(db: Reader, filter: BitFilter): Promise<string[]> {
  const whole = { filter, offset: 0, limit: Number.MAX_SAFE_INTEGER };
  return (await readStretch<string>(db, whole, 'b.id')).rows;
}

interface FitCandidate {
  id: string;
  versionId: string;
  seconds: number;
  /** Null with no ratings. */
  meanStars: number | null;
  status: BitStatus;
  callbackToBitId: string | null;
}

/**
 * The bits that could fill a gap of `maxSeconds`: none retired, empty or too long. Of bits of one
 * length only the best that fit together are kept (unrated as 3), as no best set needs the others.
 * Callbacks and the bits that they call back to are always kept.
 */
export async function readFitCandidates(
  db: Reader,
  filter: BitFilter,
  {
    maxSeconds = TARGET_MAX_SEC,
    exceptIds = [],
  }: { maxSeconds?: number; exceptIds?: string[] } = {},
): Promise<FitCandidate[]> {
  const { from, params } = matchingBits(filter);
  const [result] = await db.sql<{ list: string }>(
    `WITH linked AS MATERIALIZED (SELECT n, callback_to FROM bit_rows WHERE callback_to IS NOT NULL),
     tied AS (
       SELECT n FROM linked
       UNION SELECT n FROM records WHERE kind = 'bit' AND id IN (SELECT callback_to FROM linked)
     ),
     usable AS MATERIALIZED (
       SELECT b.n, b.seconds, coalesce(b.rating_mean, 3) AS stars, b.n IN tied AS is_tied ${from}
         AND b.status != 'retired' AND b.seconds BETWEEN 1 AND ?
         AND b.n NOT IN (SELECT n FROM records WHERE kind = 'bit' AND id IN ${JSON_LIST})
     ),
     placed AS (
       SELECT n, seconds, is_tied,
         row_number() OVER (PARTITION BY seconds, is_tied ORDER BY stars DESC, n DESC) AS place
       FROM usable
     )
     SELECT json_group_array(json_object(
       'id', id, 'versionId', version_id, 'seconds', seconds, 'meanStars', rating_mean,
       'status', status, 'callbackToBitId', callback_to
     )) AS list
     FROM bit_rows WHERE n IN (SELECT n FROM placed WHERE is_tied OR place * seconds <= ?)`,
    [...params, maxSeconds, JSON.stringify(exceptIds), maxSeconds],
  );
  return JSON.parse(result?.list ?? '[]') as FitCandidate[];
}
