import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useAttempt } from '@/hooks/useAttempt';
import { useChoosePlace, useCloud, useSyncStatus } from '@/hooks/useCloud';
import { useServices } from '@/hooks/useServices';
import { dateText } from '@/i18n/dates';
import { WaitingNotice } from './WaitingNotice';

export function SyncSection() {
  const { t } = useTranslation('sync');
  const { sync } = useServices();
  const status = useSyncStatus();
  const { location, busy, last, waiting } = status;
  const attempt = useAttempt();
  const choosePlace = useChoosePlace();
  const providers = useCloud()?.providers;

  const lastSynced = last && t('syncedAt', { day: dateText(last.at), time: new Date(last.at) });
  const detail = [
    busy ? t('busy') : (lastSynced ?? t('never')),
    waiting > 0 && t('unsent', { count: waiting }),
    last?.unread && t('unread', { count: last.unread }),
    last?.newer && t('newer'),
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
              onPress={() => choosePlace(() => sync.turnOn(provider))}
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
      <WaitingNotice status={status} onRetry={sync.retry} />
    </>
  );
}
