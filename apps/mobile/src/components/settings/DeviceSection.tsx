import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useAttempt } from '@/hooks/useAttempt';
import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { useToast } from '@/hooks/useToast';

export function DeviceSection() {
  const { t } = useTranslation('settings');
  const [settings, change] = useSettings();
  const { notebook } = useServices();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const toast = useToast();

  async function erase() {
    const accepted = await confirm({
      title: t('erase.title'),
      message: t('erase.message'),
      confirmLabel: t('erase.confirm'),
      typeToConfirm: t('erase.word'),
      destructive: true,
    });
    if (accepted && (await attempt(() => notebook.erase())).ok) toast({ message: t('erase.done') });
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
        testID="erase-library"
        onPress={erase}
      />
    </SettingsGroup>
  );
}
