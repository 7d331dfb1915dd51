import type { Recording } from '@notebook/domain/records/recording';
import { JSON_LIST } from './driver';
import type { Reader } from './reader';

export type RecordingRow = Omit<
  Recording,
  'peaks' | 'laughs' | 'transcript' | 'transcriptState' | 'transcriptFailure'
> & { laughCount: number };

/** Every recording or those with these ids, the latest first, without what makes one large. */
export async function readRecordingRows(db: Reader, ids?: string[]): Promise<RecordingRow[]> {
  const rows = await db.sql<{ data: string; laughCount: number }>(
    `SELECT json_remove(data, '$.peaks', '$.laughs', '$.transcript') AS data,
       (SELECT count(*) FROM json_each(r.data, '$.laughs') WHERE value ->> 'atMs'
        BETWEEN r.data ->> 'trimStartMs' AND coalesce(r.data ->> 'trimEndMs', value ->> 'atMs')
       ) AS laughCount
     FROM records r WHERE kind = 'recording' AND NOT deleted ${ids ? `AND id IN ${JSON_LIST}` : ''}
     ORDER BY r.data ->> 'createdAt' DESC`,
    ids ? [JSON.stringify(ids)] : [],
  );
  return rows.map(({ data, laughCount }) => ({ ...JSON.parse(data), laughCount }));
}
