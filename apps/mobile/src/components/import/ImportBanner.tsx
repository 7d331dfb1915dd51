import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { IMPORT_BANNER_KEY } from '@/services/db/imports';
import { useBannerImportQuery } from '@/stores/importApi';
import { SPACE } from '@/theme';
import { useUndoImport } from './useUndoImport';

/** Offers to undo the latest import until it is dismissed. */
export function ImportBanner() {
  const { t } = useTranslation('importing');
  const { notebook } = useServices();
  const attempt = useAttempt();
  const { data: latest, refetch } = useBannerImportQuery();
  const { undo, undoingId } = useUndoImport();
  if (!latest) return null;
  if (undoingId) return <Notice message={t('undo.busy')} style={styles.banner} />;

  async function dismiss() {
    await attempt(() => notebook.write((tx) => tx.setMeta(IMPORT_BANNER_KEY, '')));
    void refetch();
  }
  return (
    <Notice
      testID="import-banner"
      tone="good"
      message={t('banner', { count: latest.count })}
      action={{ label: t('undo.action'), testID: 'import-undo', onPress: () => undo(latest.id) }}
      onDismiss={dismiss}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.sm },
});
