import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { failureCause } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { SPACE } from '@/theme';

export function SaveFailureNotice({ bitId }: { bitId: string }) {
  const { t } = useTranslation('editor');
  const { autosave } = useServices();
  const failure = useSyncExternalStore(autosave.onFailureChange, () => autosave.failure(bitId));
  if (!failure) return null;
  return (
    <Notice
      tone="bad"
      testID="save-failure"
      message={t('notSaved', { cause: failureCause(failure) })}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.sm },
});
