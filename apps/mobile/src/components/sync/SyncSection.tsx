import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { useSyncStatus } from '@/hooks/useSync';
import { dateText } from '@/i18n/dates';
import type { CloudProvider } from '@/services/cloud/place';
import { WaitingNotice } from './WaitingNotice';

export function SyncSection() {
  const { t } = useTranslation('sync');
  const { sync, loadCloud } = useServices();
  const { location, busy, syncedAt, waiting, unread } = useSyncStatus();
  const attempt = useAttempt();
  const [providers, setProviders] = useState<CloudProvider[]>();
  useEffect(() => {
    void attempt(async () => setProviders((await loadCloud()).providers));
  }, [attempt, loadCloud]);

  const state = busy
    ? t('busy')
    : syncedAt === null
      ? t('never')
      : t('syncedAt', { day: dateText(syncedAt), time: new Date(syncedAt) });
  const detail = [
    state,
    waiting > 0 && t('unsent', { count: waiting }),
    unread > 0 && t('unread', { count: unread }),
  ];

  return (
    <>
      <SettingsGroup title={t('title')} footnote={t('footnote')}>
        {location && (
          <SettingsRow
            testID="sync-now"
            icon="sync-outline"
            label={t('now')}
            detail={detail.filter(Boolean).join(' · ')}
            value={location.label}
            trailing={null}
            onPress={() => attempt(sync.retry)}
          />
        )}
        {providers?.length === 0 && (
          <SettingsRow
            icon="cloud-offline-outline"
            label={t('none.label')}
            detail={t('none.detail')}
          />
        )}
        {providers
          ?.filter((provider) => provider === 'folder' || provider !== location?.provider)
          .map((provider) => (
            <SettingsRow
              key={provider}
              testID={`sync-${provider}`}
              icon={provider === 'folder' ? 'folder-open-outline' : 'cloud-outline'}
              label={provider === location?.provider ? t('otherFolder') : t(`${provider}.label`)}
              detail={location ? undefined : t(`${provider}.detail`)}
              onPress={() => attempt(() => sync.turnOn(provider))}
            />
          ))}
        {location && (
          <SettingsRow
            testID="sync-off"
            icon="cloud-offline-outline"
            label={t('off.label')}
            detail={t('off.detail')}
            trailing={null}
            onPress={() => attempt(sync.turnOff)}
          />
        )}
      </SettingsGroup>
      <WaitingNotice />
    </>
  );
}
