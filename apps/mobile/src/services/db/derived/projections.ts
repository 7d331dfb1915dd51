import { inChunks } from '@/utils/collections';
import type { SqlDriver } from '../driver';
import { createReader } from '../reader';
import { envelopeOf, RECORD_COLUMNS, type RecordRow } from '../recordRows';
import { bitRows } from './bitRows';
import { changesReader } from './changesReader';
import type { Change, Projection } from './projection';
import { references } from './references';
import { transcriptRows } from './transcriptRows';

/** In order: a later one may read the tables of an earlier one. */
const PROJECTIONS: Projection[] = [references, bitRows, transcriptRows];
const RECORDS_PER_STEP = 2_000;

/** Differs whenever the derived tables of another release would. */
export const DERIVED_LAYOUT = JSON.stringify(
  PROJECTIONS.map(({ revision, tables }) => [revision, tables]),
);

export async function project(driver: SqlDriver, changes: Change[], projections = PROJECTIONS) {
  const db = createReader((sql, params = []) => driver.all(sql, params));
  for (const projection of projections) {
    // Each read scans the changes that it is given, so all at once would take quadratic time.
    for (const step of inChunks(changes, RECORDS_PER_STEP)) {
      await projection.update(step, changesReader(db, step), (statements) =>
        driver.run(statements),
      );
    }
  }
}

export async function rebuildDerivedTables(driver: SqlDriver): Promise<void> {
  // Virtual tables go first, since they take their own shadow tables with them.
  const old = await driver.all<{ name: string }>(
    `SELECT name FROM sqlite_schema
     WHERE type = 'table' AND name NOT IN ('meta', 'records') AND name NOT LIKE 'sqlite_%'
     ORDER BY sql LIKE 'CREATE VIRTUAL%' DESC`,
    [],
  );
  for (const { name } of old) await driver.exec(`DROP TABLE IF EXISTS "${name}"`);
  for (const { tables } of PROJECTIONS) await driver.exec(Object.values(tables).join(';'));

  for (const projection of PROJECTIONS) {
    for (let after: number | undefined = 0; after !== undefined;) {
      const rows: RecordRow[] = await driver.all(
        `SELECT ${RECORD_COLUMNS} FROM records r WHERE n > ? ORDER BY n LIMIT ?`,
        [after, RECORDS_PER_STEP],
      );
      const changes = rows.map((row) => ({ n: row.n, before: undefined, after: envelopeOf(row) }));
      await project(driver, changes, [projection]);
      after = rows.at(-1)?.n;
    }
  }
}
