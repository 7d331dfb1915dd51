import type { TrackRecord } from '@notebook/domain/ratings/trackRecord';
import type { BitStatus } from '@notebook/domain/records/bit';
import { JSON_LIST } from './driver';
import type { Reader } from './reader';

interface Dated {
  id: string;
  name: string;
  targetSec: number | null;
  createdAt: number;
}

export interface SetBit {
  id: string;
  /** Empty when the bit goes by its opening line. */
  ownTitle: string;
  cue: string;
  status: BitStatus;
  record: TrackRecord;
  setupId: string | null;
  setupTitle: string | null;
  /** The Library's figures for the version that it shows. */
  shown: { title: string; seconds: number };
  /** The shown one has no body here, since its figures are known. */
  versions: (Dated & { body: string | null })[];
}

/** All that a set needs of its bits, as one value in one trip: opening a set waits for this. */
export async function readSetBits(db: Reader, ids: string[]): Promise<SetBit[]> {
  const [result] = await db.sql<{ list: string }>(
    `SELECT json_group_array(json_object(
       'id', b.id, 'ownTitle', r.data ->> 'title', 'cue', r.data ->> 'cue', 'status', b.status,
       'record', json_object('count', b.rating_count, 'mean', b.rating_mean),
       'setupId', b.callback_to,
       'setupTitle', (
         SELECT title FROM bit_rows
         WHERE n = (SELECT n FROM records WHERE kind = 'bit' AND id = b.callback_to)
       ),
       'shown', json_object('title', b.title, 'seconds', b.seconds),
       'versions', json((
         SELECT json_group_array(json_object(
           'id', v.id, 'name', v.data ->> 'name', 'targetSec', v.data ->> 'targetSec',
           'createdAt', v.data ->> 'createdAt',
           'body', iif(v.id = b.version_id, NULL, v.data ->> 'body')
         ))
         FROM refs CROSS JOIN records v ON v.n = refs.n
         WHERE refs.kind = 'version' AND refs.target = b.id AND NOT v.deleted
       ))
     )) AS list
     FROM records r CROSS JOIN bit_rows b ON b.n = r.n
     WHERE r.kind = 'bit' AND r.id IN ${JSON_LIST}`,
    [JSON.stringify(ids)],
  );
  return JSON.parse(result?.list ?? '[]') as SetBit[];
}
