import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { failureCause } from '@/hooks/useAttempt';
import { useRecorderState } from '@/hooks/useRecorder';
import { useServices } from '@/hooks/useServices';

/** Recordings that are still being saved, or could not be: all, or those with these ids. */
export function UnsavedTakes({ ids }: { ids?: string[] }) {
  const { t } = useTranslation('recordings');
  const { recorder } = useServices();
  return useRecorderState()
    .unsaved.filter(({ take }) => !ids || ids.includes(take.id))
    .map(({ take, error }) =>
      error === undefined ? (
        <Notice key={take.id} message={t('save.saving')} />
      ) : (
        <Notice
          key={take.id}
          tone="bad"
          message={t('save.failed', { cause: failureCause(error) })}
          action={{ label: t('save.retry'), onPress: recorder.recover }}
        />
      ),
    );
}
