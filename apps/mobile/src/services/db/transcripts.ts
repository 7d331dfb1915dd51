import type { Recording } from '@notebook/domain/records/recording';
import { locateHit, type Hit } from '@notebook/domain/search/hit';
import { findMatches } from '@notebook/domain/search/matches';
import { parseQuery } from '@notebook/domain/search/query';
import { matchExpression } from './bitFilter';
import { JSON_LIST } from './driver';
import type { Reader } from './reader';

export interface Unheard {
  id: string;
  file: string;
  analysed: 0 | 1;
  isCapture: 0 | 1;
}

/** Recordings that lack a waveform or a transcript, the most wanted first. */
export const readUnheard = (db: Reader) =>
  db.sql<Unheard>(
    `SELECT id, file, analysed, is_capture AS isCapture FROM unheard
     ORDER BY is_capture DESC, created_at DESC`,
  );

export interface TranscriptHit {
  recording: Pick<Recording, 'id' | 'name' | 'source' | 'createdAt'>;
  atMs: number;
  excerpt: NonNullable<Hit['excerpt']>;
}

export const TRANSCRIPT_HITS_MAX = 30;

/** The first moments at which the query was said, newest recording first. */
export async function searchTranscripts(db: Reader, query: string): Promise<TranscriptHit[]> {
  const terms = parseQuery(query);
  // A line is also found through the one before it, so up to half of these are dropped.
  const rows = await db.sql<{ n: number; atMs: number; line: string; next: string }>(
    `SELECT n, start_ms AS atMs, line, next_line AS next FROM transcript_search
     WHERE transcript_search MATCH ? ORDER BY rowid DESC LIMIT ?`,
    [matchExpression(terms), 2 * TRANSCRIPT_HITS_MAX],
  );
  if (rows.length === 0) return [];
  const recordings = await db.sql<TranscriptHit['recording'] & { n: number }>(
    `SELECT n, id, data ->> 'name' AS name, data ->> 'source' AS source,
       data ->> 'createdAt' AS createdAt
     FROM records WHERE n IN ${JSON_LIST}`,
    [JSON.stringify(rows.map(({ n }) => n))],
  );
  return rows
    .flatMap(({ n, atMs, line, next }) => {
      const text = `${line} ${next}`;
      const startsHere = (findMatches(text, terms)[0]?.start ?? Infinity) < line.length;
      const excerpt = locateHit('', [{ place: { kind: 'body' }, text }], terms)?.excerpt;
      const recording = recordings.find((row) => row.n === n);
      return startsHere && excerpt && recording ? [{ recording, atMs, excerpt }] : [];
    })
    .slice(0, TRANSCRIPT_HITS_MAX);
}
