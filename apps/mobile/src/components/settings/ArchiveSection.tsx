import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAppDispatch } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { dateText } from '@/i18n/dates';
import { archiveEnded, selectArchive } from '@/stores/archiveSlice';
import { SPACE } from '@/theme';
import { useArchive } from './useArchive';

export function ArchiveSection() {
  const { t } = useTranslation('archive');
  const dispatch = useAppDispatch();
  const { task, percent, warning } = useSelector(selectArchive);
  const [{ lastExportAt }] = useSettings();
  const { exportLibrary, importLibrary } = useArchive();
  return (
    <SettingsGroup title={t('title')} footnote={t('footnote')}>
      <SettingsRow
        icon="share-outline"
        label={t('export.label')}
        detail={
          lastExportAt === null
            ? t('export.never')
            : t('export.last', { date: dateText(lastExportAt) })
        }
        trailing={null}
        disabled={task !== null}
        testID="archive-export"
        onPress={exportLibrary}
      />
      <SettingsRow
        icon="download-outline"
        label={t('import.label')}
        detail={t('import.detail')}
        trailing={null}
        disabled={task !== null}
        testID="archive-import"
        onPress={importLibrary}
      />
      {task && (
        <SettingsRow
          label={t(`task.${task}`)}
          value={t('percent', { percent })}
          testID="archive-progress"
        >
          <ProgressBar label={t(`task.${task}`)} value={percent / 100} />
        </SettingsRow>
      )}
      {warning && (
        <Notice
          tone="bad"
          message={warning}
          onDismiss={() => dispatch(archiveEnded(null))}
          testID="archive-warning"
          style={styles.warning}
        />
      )}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({ warning: { margin: SPACE.md } });
