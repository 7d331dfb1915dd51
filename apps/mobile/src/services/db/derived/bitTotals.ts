import type { Statement } from '../driver';

export interface Counted {
  seconds: number;
  labelIds: string[];
}

/** The Library shows these after every write, and counting anew would visit every bit. */
export const TOTALS_TABLES = {
  bit_totals: `CREATE TABLE bit_totals (
    only_row INTEGER PRIMARY KEY, count INTEGER NOT NULL, seconds INTEGER NOT NULL
  );
  INSERT INTO bit_totals VALUES (1, 0, 0)`,
  label_counts: `CREATE TABLE label_counts (
    id TEXT PRIMARY KEY, count INTEGER NOT NULL
  ) WITHOUT ROWID`,
};

export const RECOUNT_SECONDS: Statement = {
  sql: 'UPDATE bit_totals SET seconds = (SELECT total(seconds) FROM bit_figures)',
  rows: [[]],
};

const secondsOf = (bits: Counted[]) => bits.reduce((sum, { seconds }) => sum + seconds, 0);

/** Keeps the totals true while some list rows replace others. Each statement writes one row. */
export function totalsStatements(removed: Counted[], added: Counted[]): Statement[] {
  const steps = new Map<string, number>();
  const countLabels = (bits: Counted[], step: number) => {
    for (const id of bits.flatMap(({ labelIds }) => [...new Set(labelIds)])) {
      steps.set(id, (steps.get(id) ?? 0) + step);
    }
  };
  countLabels(removed, -1);
  countLabels(added, 1);
  const changed = [...steps].filter(([, step]) => step !== 0);
  return [
    {
      sql: 'UPDATE bit_totals SET count = count + ?, seconds = seconds + ? WHERE only_row = 1',
      rows: [[added.length - removed.length, secondsOf(added) - secondsOf(removed)]],
    },
    { sql: 'INSERT OR IGNORE INTO label_counts VALUES (?, 0)', rows: changed.map(([id]) => [id]) },
    {
      sql: 'UPDATE label_counts SET count = count + ? WHERE id = ?',
      rows: changed.map(([id, step]) => [step, id]),
    },
  ];
}
