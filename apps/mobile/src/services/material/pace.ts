import { DEFAULT_WORDS_PER_MINUTE } from '@notebook/domain/limits';
import { PACE_ID } from '@notebook/domain/records/pace';
import type { Reader } from '../db/reader';

/** In words a minute. */
export async function readPace(db: Reader): Promise<number> {
  return (await db.get('pace', PACE_ID))?.wordsPerMinute ?? DEFAULT_WORDS_PER_MINUTE;
}
