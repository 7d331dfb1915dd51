import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useSettings } from '@/hooks/useSettings';

export function PrivateCloudSection() {
  const { t } = useTranslation('transcripts');
  const [{ allowPrivateCloud }, change] = useSettings();
  return (
    <SettingsGroup
      title={t('cloud.title')}
      footnote={t(allowPrivateCloud ? 'cloud.on' : 'cloud.off')}
    >
      <SwitchRow
        icon="cloud-outline"
        label={t('cloud.label')}
        detail={t('cloud.detail')}
        testID="private-cloud"
        value={allowPrivateCloud}
        onChange={(allowed) => change({ allowPrivateCloud: allowed })}
      />
    </SettingsGroup>
  );
}
