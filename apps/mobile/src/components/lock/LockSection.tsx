import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Notice } from '@/components/ui/Notice';
import { useSettings } from '@/hooks/useSettings';
import { useOwnerCheck } from './useOwnerCheck';

export function LockSection() {
  const { t } = useTranslation('device');
  const [{ lockEnabled }, change] = useSettings();
  const { trouble, enrol } = useOwnerCheck(() => change({ lockEnabled: true }));
  return (
    <>
      <SettingsGroup title={t('lock.section')} footnote={t('lock.footnote')}>
        <SwitchRow
          icon="lock-closed-outline"
          label={t('lock.label')}
          detail={t('lock.detail')}
          value={lockEnabled}
          testID="lock-switch"
          onChange={(on) => (on ? enrol() : change({ lockEnabled: false }))}
        />
      </SettingsGroup>
      {!!trouble && <Notice tone="caution" message={trouble} testID="lock-trouble" />}
    </>
  );
}
