import { holdsWords } from '@notebook/domain/search/holdsWords';
import { i18n } from '@/i18n';
import type { Transaction } from '@/services/db/transaction';
import type { SetRow } from '@/services/sets/readSetRows';
import { createSet, freeSetName } from '@/services/sets/writeSet';
import { totalsWords } from './setText';

const t = i18n.getFixedT(null, 'sets');

export const figuresOf = (row: SetRow) =>
  t('list.figures', { ...totalsWords(row), count: row.bitCount });

/** The sets whose name holds every word typed. */
export const setsMatching = (rows: SetRow[], query: string) =>
  rows.filter(({ name }) => holdsWords(name, query));

export const createNumberedSet = async (tx: Transaction) =>
  createSet(tx, { name: await freeSetName(tx, (number) => t('list.numberedName', { number })) });
