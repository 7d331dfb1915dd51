import { foldForSearch } from '@notebook/domain/search/fold';
import { i18n } from '@/i18n';
import type { Transaction } from '@/services/db/transaction';
import type { SetRow } from '@/services/sets/readSetRows';
import { createSet, freeSetName } from '@/services/sets/writeSet';
import { totalsWords } from './setText';

const t = i18n.getFixedT(null, 'sets');

export const figuresOf = (row: SetRow) =>
  t('list.figures', { ...totalsWords(row), count: row.bitCount });

/** The sets whose name holds every word typed. */
export function setsMatching(rows: SetRow[], query: string): SetRow[] {
  const words = foldForSearch(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return rows;
  return rows.filter(({ name }) => {
    const folded = foldForSearch(name);
    return words.every((word) => folded.includes(word));
  });
}

export const createNumberedSet = async (tx: Transaction) =>
  createSet(tx, { name: await freeSetName(tx, (number) => t('list.numberedName', { number })) });
