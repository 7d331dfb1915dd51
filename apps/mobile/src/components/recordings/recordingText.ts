import { keptPart, lengthMs, type Trimmed } from '@notebook/domain/recordings/trim';
import type { Recording } from '@notebook/domain/records/recording';
import { clockText } from '@notebook/domain/time/clockText';
import { failureCause } from '@/hooks/useAttempt';
import { i18n } from '@/i18n';
import { dateText } from '@/i18n/dates';
import { storageFailureOf } from '@/services/db/storageError';

export const timeText = (ms: number) => clockText(ms / 1_000);

export const recordingName = ({ name, source }: Pick<Recording, 'name' | 'source'>) =>
  name || i18n.t(`recordings:unnamed.${source}`);

/** "Today · Show · 4:58" */
export function recordingFigures(recording: Trimmed & Pick<Recording, 'source' | 'createdAt'>) {
  const { source, createdAt } = recording;
  return [
    dateText(createdAt),
    source !== 'capture' && i18n.t(`recordings:source.${source}`),
    timeText(lengthMs(keptPart(recording))),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Why a recorder or an export failed. Only a full disk is the storage's doing. */
export const mediaFailureCause = (error: unknown) =>
  error instanceof Error && storageFailureOf(error) !== 'full'
    ? error.message
    : failureCause(error);
