import { NO_RATINGS, trackRecords } from '@notebook/domain/ratings/trackRecord';
import { APOSTROPHES, searchWords } from '@notebook/domain/search/fold';
import { searchDocument } from '@notebook/domain/search/sources';
import { displayTitle, shorten } from '@notebook/domain/text/openingLine';
import { countSpokenWords } from '@notebook/domain/text/words';
import { lengthOf } from '@notebook/domain/time/length';
import { shownVersion } from '@notebook/domain/versions/shownVersion';
import { inChunks } from '@/utils/collections';
import { readPace } from '../../material/pace';
import { readMaterial } from '../bitMaterial';
import { JSON_LIST, type SqlValue, type Statement } from '../driver';
import type { Reader } from '../reader';
import { isStatusOnly, markStatements } from './bitMarks';
import { RECOUNT_SECONDS, TOTALS_TABLES, totalsStatements, type Counted } from './bitTotals';
import { bothSides, changesOf, type Change, type Projection } from './projection';

const PREVIEW_MAX_CHARS = 160;
/** Bounds the memory that renaming a label on thousands of bits takes. */
const BITS_PER_STEP = 500;
/** What FTS5 gathers before it writes. At its default, a bulk write goes mostly into merging. */
const INDEX_BUFFER_BYTES = 8_000_000;
/** When FTS5 rewrites a part of the index. At its default, 10, relabelling takes thrice as long. */
const INDEX_STALE_PERCENT = 50;
/** The titles' index must find nothing that the whole one does not, so it holds no half word. */
const CUT_WORD = new RegExp(`[\\p{L}\\p{M}\\p{N}${APOSTROPHES}.,\\p{Pd}]*…$`, 'u');
const COPY_FIGURES = `INSERT OR REPLACE INTO bit_figures
  SELECT n, seconds, status, rating_count, rating_mean, created_at, updated_at FROM bit_rows`;

async function affectedBitIds(changes: Change[], db: Reader): Promise<string[]> {
  const renamedLabelIds = changesOf(changes, 'label')
    .filter(
      ({ before, after }) =>
        before?.data?.name !== after.data?.name || before?.deleted !== after.deleted,
    )
    .map(({ after }) => after.id);
  const relabelled = renamedLabelIds.length > 0 ? await db.referring('bit', renamedLabelIds) : [];
  return [
    ...new Set([
      ...changesOf(changes, 'bit')
        .filter((change) => !isStatusOnly(change))
        .map(({ after }) => after.id),
      ...changesOf(changes, 'version')
        .flatMap(bothSides)
        .map((version) => version.bitId),
      ...relabelled.map((bit) => bit.id),
    ]),
  ];
}

async function statementsFor(bitIds: string[], db: Reader): Promise<Statement[]> {
  const found = await db.sql<{ n: number; id: string; listed: string | null }>(
    `SELECT n, id, (
       SELECT json_object('seconds', seconds, 'labelIds', json(label_ids)) FROM bit_rows WHERE n = r.n
     ) AS listed FROM records r WHERE kind = 'bit' AND id IN ${JSON_LIST}`,
    [JSON.stringify(bitIds)],
  );
  // FTS5 writes out a segment each time that it is given a lower row number than the last.
  found.sort((a, b) => a.n - b.n);
  const numbers = new Map(found.map(({ id, n }) => [id, n]));
  const stored = await db.getMany('bit', bitIds);
  const bits = found.flatMap(({ id }) => stored.get(id) ?? []).filter((bit) => !bit.deleted);
  const records = trackRecords(await db.referring('show', bitIds));
  const wordsPerMinute = await readPace(db);

  const rows: SqlValue[][] = [];
  const figures: SqlValue[][] = [];
  const added: Counted[] = [];
  const documents: SqlValue[][] = [];
  const titles: SqlValue[][] = [];
  for (const { bit, versions, sources } of await readMaterial(db, bits)) {
    const version = shownVersion(bit, versions);
    // A synced bit can arrive before its text. It is listed once that is here.
    if (!version) continue;
    const n = numbers.get(bit.id) ?? null;
    const title = displayTitle(bit.title, version.body);
    const words = countSpokenWords(version.body);
    const record = records[bit.id] ?? NO_RATINGS;
    const afterTitle = bit.title.trim() ? version.body : version.body.replace(/\S.*/, '');
    const { seconds } = lengthOf({ words, targetSec: version.targetSec }, wordsPerMinute);
    figures.push([n, seconds, bit.status, record.count, record.mean, bit.createdAt, bit.updatedAt]);
    added.push({ seconds, labelIds: bit.labelIds });
    rows.push([
      n,
      bit.id,
      version.id,
      title,
      searchWords(title).join(' '),
      shorten(afterTitle.trim().slice(0, 400).replace(/\s+/g, ' '), PREVIEW_MAX_CHARS),
      bit.status,
      JSON.stringify(bit.labelIds),
      bit.callbackToBitId,
      words,
      version.targetSec,
      seconds,
      record.count,
      record.mean,
      bit.createdAt,
      bit.updatedAt,
    ]);
    documents.push([n, searchDocument(sources.map(({ text }) => text))]);
    titles.push([n, searchDocument([title.replace(CUT_WORD, ''), bit.cue])]);
  }
  const stale = found.filter(({ listed }) => listed).map(({ n }) => [n]);
  const removed = found.flatMap(({ listed }) => (listed ? [JSON.parse(listed) as Counted] : []));
  return [
    ...totalsStatements(removed, added),
    { sql: 'DELETE FROM bit_rows WHERE n = ?', rows: stale },
    { sql: 'DELETE FROM bit_figures WHERE n = ?', rows: stale },
    { sql: 'DELETE FROM bit_search WHERE rowid = ?', rows: stale },
    { sql: 'DELETE FROM bit_title_search WHERE rowid = ?', rows: stale },
    { sql: 'INSERT INTO bit_rows VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)', rows },
    // Row by row: before a statement that writes several, FTS5 writes out all it has gathered.
    { sql: 'INSERT INTO bit_figures VALUES (?, ?, ?, ?, ?, ?, ?)', rows: figures },
    { sql: 'INSERT INTO bit_search (rowid, text) VALUES (?, ?)', rows: documents },
    { sql: 'INSERT INTO bit_title_search (rowid, text) VALUES (?, ?)', rows: titles },
  ];
}

async function estimatesAtNewPace(db: Reader): Promise<Statement> {
  const wordsPerMinute = await readPace(db);
  const estimated = await db.sql<{ n: number; words: number }>(
    'SELECT n, words FROM bit_rows WHERE target_sec IS NULL',
  );
  return {
    sql: 'UPDATE bit_rows SET seconds = ? WHERE n = ?',
    rows: estimated.map(({ n, words }) => [
      lengthOf({ words, targetSec: null }, wordsPerMinute).seconds,
      n,
    ]),
  };
}

/** One list row and one search document for each live bit. */
export const bitRows: Projection = {
  revision: 4,
  tables: {
    bit_rows: `CREATE TABLE bit_rows (
      n INTEGER PRIMARY KEY, id TEXT NOT NULL, version_id TEXT NOT NULL,
      title TEXT NOT NULL, sort_title TEXT NOT NULL, preview TEXT NOT NULL,
      status TEXT NOT NULL, label_ids TEXT NOT NULL, callback_to TEXT,
      words INTEGER NOT NULL, target_sec INTEGER, seconds INTEGER NOT NULL,
      rating_count INTEGER NOT NULL, rating_mean REAL,
      created_at INTEGER NOT NULL, updated_at INTEGER NOT NULL
    )`,
    // Totals and orders visit every bit that is listed, which is fastest in a narrow table.
    bit_figures: `CREATE TABLE bit_figures (
      n INTEGER PRIMARY KEY, seconds INTEGER NOT NULL, status TEXT NOT NULL,
      rating_count INTEGER NOT NULL, rating_mean REAL,
      created_at INTEGER NOT NULL, updated_at INTEGER NOT NULL
    );
    CREATE INDEX bit_figures_updated ON bit_figures (updated_at)`,
    ...TOTALS_TABLES,
    bit_search: `CREATE VIRTUAL TABLE bit_search USING fts5 (
      text, content = '', contentless_delete = 1, tokenize = 'ascii', prefix = '1 2'
    );
    INSERT INTO bit_search (bit_search, rank) VALUES ('hashsize', ${INDEX_BUFFER_BYTES});
    INSERT INTO bit_search (bit_search, rank) VALUES ('deletemerge', ${INDEX_STALE_PERCENT})`,
    bit_title_search: `CREATE VIRTUAL TABLE bit_title_search USING fts5 (
      text, content = '', contentless_delete = 1, tokenize = 'ascii'
    )`,
  },
  async update(changes, db, run) {
    await run(await markStatements(changes, db));
    for (const bitIds of inChunks(await affectedBitIds(changes, db), BITS_PER_STEP)) {
      await run(await statementsFor(bitIds, db));
    }
    if (changesOf(changes, 'pace').length > 0) {
      await run([await estimatesAtNewPace(db), { sql: COPY_FIGURES, rows: [[]] }, RECOUNT_SECONDS]);
    }
  },
};
