import type { Step } from '@notebook/domain/stage/practice';
import type { PracticeScript, ShowScript } from '@notebook/domain/stage/session';
import { planShow } from '@notebook/domain/stage/showPlan';
import { displayTitle } from '@notebook/domain/text/openingLine';
import { shownVersion } from '@notebook/domain/versions/shownVersion';
import type { Reader } from '../db/reader';
import { readPace } from '../material/pace';
import type { Services } from '../services';
import { lengthOfVersion, readResolvedSet } from '../sets/readSet';
import { snapshotOfSet } from '../shows/snapshotOfSet';

/** A set, or one version of a bit: its active one unless another is named. */
export interface PracticeSubject {
  setId?: string;
  bitId?: string;
  versionId?: string;
}

export type PracticeMaterial = Pick<
  PracticeScript,
  'setId' | 'bitId' | 'title' | 'targetSec' | 'steps'
>;

async function readSetSteps(db: Reader, setId: string): Promise<PracticeMaterial | null> {
  const set = await readResolvedSet(db, setId);
  if (!set) return null;
  const steps = set.entries.map(({ title, seconds, writing }): Step => ({
    bitId: writing?.bitId ?? null,
    versionId: writing?.id ?? null,
    title,
    plannedSec: seconds,
    body: writing?.body ?? '',
  }));
  return { setId, bitId: null, title: set.name, targetSec: set.targetSec, steps };
}

/** Null if the set or bit is in Trash or was never here. */
export async function readPracticeMaterial(
  db: Reader,
  { setId, bitId, versionId }: PracticeSubject,
): Promise<PracticeMaterial | null> {
  if (setId) return readSetSteps(db, setId);
  const bit = bitId ? await db.get('bit', bitId) : undefined;
  if (!bit || bit.deleted) return null;
  const versions = await db.referring('version', [bit.id]);
  const version = versions.find(({ id }) => id === versionId) ?? shownVersion(bit, versions);
  if (!version) return null;
  const { body } = version;
  const title = displayTitle(bit.title, body);
  const plannedSec = lengthOfVersion(version, await readPace(db)).seconds;
  const step = { bitId: bit.id, versionId: version.id, title, plannedSec, body };
  return { setId: null, bitId: bit.id, title, targetSec: plannedSec, steps: [step] };
}

export function startPractice(
  { stage, newId, now }: Services,
  material: PracticeMaterial,
  targetSec: number,
): void {
  // A bit by itself is measured against the chosen target.
  const steps = material.bitId
    ? material.steps.map((step) => ({ ...step, plannedSec: targetSec }))
    : material.steps;
  stage.start({ ...material, kind: 'practice', id: newId(), startedAt: now(), targetSec, steps });
}

/** Copies the set as it reads now, so that nothing done to it later changes the show. */
export async function startShow(
  { stage, notebook, newId, now }: Services,
  { setId, targetSec, cueSec }: { setId?: string; targetSec: number; cueSec: number[] },
): Promise<void> {
  const script = await notebook.read(async (db): Promise<ShowScript> => {
    const set = setId ? await readResolvedSet(db, setId) : null;
    return {
      kind: 'show',
      id: newId(),
      startedAt: now(),
      setId: set?.id ?? null,
      plan: planShow(set, targetSec, cueSec),
      snapshot: set ? await snapshotOfSet(db, set.id) : [],
    };
  });
  stage.start(script);
}
