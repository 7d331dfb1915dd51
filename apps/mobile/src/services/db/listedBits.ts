import { JSON_LIST } from './driver';
import { byId, type Reader } from './reader';

interface ListedBit {
  id: string;
  /** The version that the Library shows, and its length. */
  versionId: string;
  seconds: number;
}

/** The figures that the Library keeps for these bits. Those that it does not list are absent. */
export async function readListedBits(db: Reader, ids: string[]): Promise<Map<string, ListedBit>> {
  return byId(
    await db.sql<ListedBit>(
      `SELECT id, version_id AS versionId, seconds FROM bit_rows
       WHERE n IN (SELECT n FROM records WHERE kind = 'bit' AND id IN ${JSON_LIST})`,
      [JSON.stringify(ids)],
    ),
  );
}
