import { allEntries, applyEdits, type SetEdit } from '@notebook/domain/sets/edits';
import { fitToTime, type FitRefusal } from '@notebook/domain/sets/fit';
import type { Material } from '@notebook/domain/sets/material';
import { timelineOf, type Timeline } from '@notebook/domain/sets/timeline';
import { readFitCandidates, type BitFilter } from '../db/bitList';
import type { Reader } from '../db/reader';
import { bitIdsOf, readSetMaterial, readSetSource } from './readSet';

export interface FitRequest {
  setId: string;
  targetSec: number;
  filter: BitFilter;
}

export interface FitProposal {
  /** Null when the set can be bettered. If not, `edits` change only the target. */
  refusal: FitRefusal | null;
  edits: SetEdit[];
  /** Of the bits that the edits bring in. */
  material: Material;
  before: Timeline;
  after: Timeline;
}

/** Changes nothing: it says what Fit to time would do for this target. */
export async function proposeFit(
  db: Reader,
  { setId, targetSec, filter }: FitRequest,
  newId: () => string,
): Promise<FitProposal | null> {
  const source = await readSetSource(db, setId);
  if (!source) return null;
  const set = { ...source.set, targetSec };
  const before = timelineOf(set, source.material);
  const maxSeconds = targetSec - before.totalSec;
  const exceptIds = bitIdsOf(allEntries(set));
  const library =
    maxSeconds > 0 ? await readFitCandidates(db, filter, { maxSeconds, exceptIds }) : [];

  const fit = fitToTime(set, before, library, newId);
  const edits: SetEdit[] = [
    { type: 'change', fields: { targetSec } },
    ...('edits' in fit ? fit.edits : []),
  ];
  const added = edits.flatMap((edit) => (edit.type === 'insert' ? edit.entry : []));
  const material = await readSetMaterial(db, bitIdsOf(added));
  const after = timelineOf(applyEdits(set, edits), { ...source.material, ...material });
  return { refusal: 'reason' in fit ? fit : null, edits, material, before, after };
}
