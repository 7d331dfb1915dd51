import type { Recording } from '@notebook/domain/records/recording';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useHearingStatus } from '@/hooks/useHearing';
import { useServices } from '@/hooks/useServices';

interface TranscriptStateProps {
  recording: Recording;
  hasFile: boolean;
}

export function TranscriptState({ recording, hasFile }: TranscriptStateProps) {
  const { t } = useTranslation('transcripts');
  const { hearing } = useServices();
  const { id, transcriptState, transcript, durationMs } = recording;
  const status = useHearingStatus(id);
  const note = (key: 'silent' | 'running' | 'pending' | 'elsewhere') => (
    <AppText tone="second" testID="transcript-state">
      {t(`state.${key}`)}
    </AppText>
  );

  if (transcriptState === 'done') return transcript.length === 0 && note('silent');
  if (!status) return note(hasFile ? 'pending' : 'elsewhere');
  if (status.state === 'running') {
    return (
      <>
        {note('running')}
        <ProgressBar
          label={t('state.running')}
          value={Math.min(1, status.doneMs / (durationMs || 1))}
        />
      </>
    );
  }
  return (
    <Notice
      tone="caution"
      testID="transcript-failure"
      message={t(`failure.${status.reason}`, { detail: status.detail })}
      action={{ label: t('retry'), testID: 'transcript-retry', onPress: () => hearing.retry(id) }}
    />
  );
}
