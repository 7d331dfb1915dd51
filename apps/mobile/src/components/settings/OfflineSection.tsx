import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useServices } from '@/hooks/useServices';
import { offlineCopy } from '@/services/device/offlineCopy';

export function OfflineSection() {
  const { t } = useTranslation('device');
  const { autosave, notebook } = useServices();
  const state = useSyncExternalStore(offlineCopy.subscribe, offlineCopy.state);
  if (!state) return null;

  async function update() {
    await autosave.flush();
    // A read ends after every write that was asked before it.
    await notebook.read(async () => undefined);
    offlineCopy.update();
  }

  return (
    <SettingsGroup title={t('offline.section')} footnote={t('offline.footnote')}>
      <SettingsRow
        icon={state === 'updateWaiting' ? 'refresh-outline' : 'desktop-outline'}
        label={t(`offline.${state}.label`)}
        detail={t(`offline.${state}.detail`)}
        trailing={null}
        testID="offline-state"
        onPress={state === 'updateWaiting' ? update : undefined}
      />
    </SettingsGroup>
  );
}
