import { wholeSeconds } from '@notebook/domain/stage/clock';
import { segmentsOf } from '@notebook/domain/stage/practice';
import type { Transaction } from '../db/transaction';
import { createShow } from '../shows/createShow';
import type { Session } from './stage';

/** Stores it under the script's id, so that ending twice cannot log it twice. */
export async function saveSession(tx: Transaction, session: Session): Promise<void> {
  const { script, clock, progress, recordingIds } = session;
  if (script.kind === 'show') {
    await createShow(tx, { ...script, stageSec: wholeSeconds(clock.elapsedMs), recordingIds });
  } else {
    const segments = segmentsOf(script.steps, progress, clock.elapsedMs);
    tx.put('practice', { ...script, segments, recordingIds });
  }
}
