import type { BitStatus } from '@notebook/domain/records/bit';
import { isSearch, parseQuery, type Term } from '@notebook/domain/search/query';
import type { SqlValue } from './driver';

export const BIT_SORTS = ['edited', 'created', 'title', 'length', 'rating'] as const;
export type BitSort = (typeof BIT_SORTS)[number];

export interface BitFilter {
  query: string;
  /** A bit must have all of them. */
  labelIds: string[];
  status: BitStatus | null;
  /** With the default, `edited`, a search lists its best matches first. */
  sort: BitSort;
}

export const ALL_BITS: BitFilter = { query: '', labelIds: [], status: null, sort: 'edited' };

/** Folded words hold no punctuation, so what the user types is never FTS syntax. */
function termExpression({ words, isCompound, open }: Term) {
  const phrase = (gap: string) => `"${words.join(gap)}"${open ? '*' : ''}`;
  return isCompound ? `(${phrase(' ')} OR ${phrase('')})` : phrase(' ');
}

export const matchExpression = (terms: Term[]) => terms.map(termExpression).join(' AND ') || '""';

/** `FROM … WHERE …` for the bits that pass a filter, with their figures as `b`. */
export function matchingBits(
  { query, labelIds, status, sort }: BitFilter,
  index: 'bit_search' | 'bit_title_search' = 'bit_search',
) {
  const conditions = ['TRUE'];
  const params: SqlValue[] = [];
  const need = (condition: string, value: SqlValue) => {
    conditions.push(condition);
    params.push(value);
  };
  const searching = isSearch(query);
  if (searching) need(`${index} MATCH ?`, matchExpression(parseQuery(query)));
  if (status) need('b.status = ?', status);
  for (const id of labelIds) {
    // The plus keeps SQLite from running the search once for each labelled bit.
    need(
      `${searching ? '+' : ''}b.n IN (SELECT n FROM refs WHERE kind = 'bit' AND target = ?)`,
      id,
    );
  }
  const figures = sort === 'title' ? 'bit_rows' : 'bit_figures';
  const tables = searching
    ? `${index} CROSS JOIN ${figures} b ON b.n = ${index}.rowid`
    : `${figures} b`;
  return {
    from: `FROM ${tables} WHERE ${conditions.join(' AND ')}`,
    params,
    isWhole: params.length === 0,
  };
}
