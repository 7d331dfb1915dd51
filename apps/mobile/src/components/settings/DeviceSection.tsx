import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useAttempt } from '@/hooks/useAttempt';
import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { useToast } from '@/hooks/useToast';
import { selectArchive } from '@/stores/archiveSlice';
import { useArchive } from './useArchive';

export function DeviceSection() {
  const { t } = useTranslation(['settings', 'archive']);
  const [settings, change] = useSettings();
  const { notebook } = useServices();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const toast = useToast();
  const { exportLibrary } = useArchive();
  const isArchiving = useSelector(selectArchive).task !== null;

  async function erase() {
    const accepted = await confirm({
      title: t('erase.title'),
      message: t('erase.message'),
      confirmLabel: t('erase.confirm'),
      typeToConfirm: t('erase.word'),
      destructive: true,
      alternative: { label: t('archive:export.first'), onChosen: exportThenErase },
    });
    if (accepted && (await attempt(() => notebook.erase())).ok) toast({ message: t('erase.done') });
  }

  async function exportThenErase() {
    if (await exportLibrary()) await erase();
  }

  return (
    <SettingsGroup title={t('device')} footnote={t('erase.footnote')}>
      <SwitchRow
        icon="pulse-outline"
        label={t('haptics.label')}
        detail={t('haptics.detail')}
        value={settings.haptics}
        onChange={(haptics) => change({ haptics })}
      />
      <SettingsRow
        icon="warning-outline"
        label={t('erase.label')}
        destructive
        trailing={null}
        disabled={isArchiving}
        testID="erase-library"
        onPress={erase}
      />
    </SettingsGroup>
  );
}
