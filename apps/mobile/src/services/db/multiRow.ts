import { inChunks } from '@/utils/collections';
import type { Statement } from './driver';

/** With sixteen columns, far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_INSERT = 250;
const ONE_ROW = /(?<=\bVALUES )\([?, ]+\)$/;

/** The same inserts in fewer calls, for a driver where each call is a trip to native code. */
export function multiRow({ sql, rows }: Statement): Statement[] {
  const row = ONE_ROW.exec(sql)?.[0];
  if (!row) return [{ sql, rows }];
  return Array.from(inChunks(rows, ROWS_PER_INSERT), (chunk) => ({
    sql: sql + `, ${row}`.repeat(chunk.length - 1),
    rows: [chunk.flat()],
  }));
}
