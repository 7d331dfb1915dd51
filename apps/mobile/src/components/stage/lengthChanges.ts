import type { Segment } from '@notebook/domain/records/practiceRun';
import { lengthsFrom, type Lengths } from '@notebook/domain/stage/practice';
import type { RunResult } from '@/services/stage/practiceRuns';

/** The lengths that these times would change, among versions that still exist. */
export const lengthChanges = (segments: Segment[], current: RunResult['lengths']): Lengths =>
  Object.fromEntries(
    Object.entries(lengthsFrom(segments)).filter(
      ([versionId, seconds]) => versionId in current && current[versionId] !== seconds,
    ),
  );
