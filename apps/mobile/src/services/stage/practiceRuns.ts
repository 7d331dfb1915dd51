import type { PracticeRun } from '@notebook/domain/records/practiceRun';
import {
  actualTotalSec,
  isComplete,
  lengthsFrom,
  type Lengths,
} from '@notebook/domain/stage/practice';
import type { Reader } from '../db/reader';
import type { Transaction } from '../db/transaction';

export interface RunRow extends Pick<PracticeRun, 'id' | 'startedAt' | 'targetSec'> {
  actualSec: number;
  complete: boolean;
}

/** The runs of a set or a bit, the latest first. */
export async function readRunRows(db: Reader, subjectId: string): Promise<RunRow[]> {
  const runs = await db.referring('practice', [subjectId]);
  return runs
    .sort((a, b) => b.startedAt - a.startedAt)
    .map(({ id, startedAt, targetSec, segments }) => ({
      id,
      startedAt,
      targetSec,
      actualSec: actualTotalSec(segments),
      complete: isComplete(segments),
    }));
}

export interface RunResult {
  run: PracticeRun;
  /** The length that each version has now, or null if it has none. A deleted version is absent. */
  lengths: Record<string, number | null>;
}

export async function readRunResult(db: Reader, runId: string): Promise<RunResult | null> {
  const run = await db.get('practice', runId);
  if (!run || run.deleted) return null;
  const versions = await db.getMany('version', Object.keys(lengthsFrom(run.segments)));
  const live = [...versions.values()].filter(({ deleted }) => !deleted);
  return { run, lengths: Object.fromEntries(live.map(({ id, targetSec }) => [id, targetSec])) };
}

export const setVersionLengths = (tx: Transaction, lengths: Lengths) =>
  tx.patch('version', Object.keys(lengths), ({ id }) => ({ targetSec: lengths[id] }));
