import { NO_RATINGS, trackRecords } from '@notebook/domain/ratings/trackRecord';
import type { SqlValue, Statement } from '../driver';
import type { Reader } from '../reader';
import { bothSides, changesOf, type Change } from './projection';

export const isStatusOnly = ({ before, after }: Change<'bit'>) =>
  before?.deleted === after.deleted &&
  JSON.stringify({ ...before.data, status: after.data?.status }) === JSON.stringify(after.data);

const inBothTables = (change: string, rows: SqlValue[][]): Statement[] =>
  ['bit_rows', 'bit_figures'].map((table) => ({ sql: `UPDATE ${table} ${change}`, rows }));

/** A status or a rating changes no words, so its bit is neither read nor indexed again. */
export async function markStatements(changes: Change[], db: Reader): Promise<Statement[]> {
  const statuses = changesOf(changes, 'bit')
    .filter(isStatusOnly)
    .flatMap(({ n, after }) => (after.data ? [[after.data.status, n]] : []));
  const performed = changesOf(changes, 'show')
    .flatMap(bothSides)
    .flatMap((show) => show.snapshot.flatMap(({ bitId }) => bitId ?? []));
  const bitIds = [...new Set(performed)];
  const records = trackRecords(bitIds.length > 0 ? await db.referring('show', bitIds) : []);
  const ratings = bitIds.map((id) => {
    const { count, mean } = records[id] ?? NO_RATINGS;
    return [count, mean, id];
  });
  return [
    ...inBothTables('SET status = ? WHERE n = ?', statuses),
    ...inBothTables(
      `SET rating_count = ?, rating_mean = ?
       WHERE n = (SELECT n FROM records WHERE kind = 'bit' AND id = ?)`,
      ratings,
    ),
  ].filter(({ rows }) => rows.length > 0);
}
