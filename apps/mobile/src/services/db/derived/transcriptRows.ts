import type { Envelope } from '@notebook/domain/records/envelope';
import { searchDocument } from '@notebook/domain/search/sources';
import type { SqlValue } from '../driver';
import { changesOf, type Projection } from './projection';

/** Each recording owns this many row numbers, so its lines are removed as one range. */
const LINES_PER_RECORDING = 2 ** 20;

const live = (record?: Envelope<'recording'>) => (record && !record.deleted ? record.data : null);

/** The recordings that wait for analysis or a transcript, and one search row for each line. */
export const transcriptRows: Projection = {
  revision: 3,
  tables: {
    unheard: `CREATE TABLE unheard (
      n INTEGER PRIMARY KEY, id TEXT NOT NULL, file TEXT NOT NULL,
      analysed INTEGER NOT NULL, is_capture INTEGER NOT NULL, created_at INTEGER NOT NULL
    )`,
    transcript_search: `CREATE VIRTUAL TABLE transcript_search USING fts5 (
      text, n UNINDEXED, start_ms UNINDEXED, line UNINDEXED, next_line UNINDEXED,
      tokenize = 'ascii'
    )`,
  },
  async update(changes, _db, run) {
    for (const { n, before, after } of changesOf(changes, 'recording')) {
      const recording = live(after);
      const unheard: SqlValue[][] = [];
      if (recording && (recording.peaks === null || recording.transcriptState !== 'done')) {
        const { id, file, peaks, source, createdAt } = recording;
        unheard.push([
          n,
          id,
          file,
          Number(peaks !== null),
          Number(source === 'capture'),
          createdAt,
        ]);
      }
      await run([
        { sql: 'DELETE FROM unheard WHERE n = ?', rows: [[n]] },
        { sql: 'INSERT INTO unheard VALUES (?, ?, ?, ?, ?, ?)', rows: unheard },
      ]);

      const lines = recording?.transcript ?? [];
      if (JSON.stringify(lines) === JSON.stringify(live(before)?.transcript ?? [])) continue;
      // Numbered backwards: read from the top, the newest recording comes first, from its start.
      const last = (n + 1) * LINES_PER_RECORDING - 1;
      const rows = lines.map(({ startMs, text }, index): SqlValue[] => {
        // A phrase may run on into the next line.
        const next = lines[index + 1]?.text ?? '';
        return [last - index, searchDocument([`${text} ${next}`]), n, startMs, text, next];
      });
      await run([
        {
          sql: 'DELETE FROM transcript_search WHERE rowid BETWEEN ? AND ?',
          rows: [[n * LINES_PER_RECORDING, last]],
        },
        {
          sql: `INSERT INTO transcript_search (rowid, text, n, start_ms, line, next_line)
                VALUES (?, ?, ?, ?, ?, ?)`,
          rows: rows.reverse(),
        },
      ]);
    }
  },
};
