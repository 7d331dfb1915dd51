import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { WaitingNotice } from '@/components/sync/WaitingNotice';
import { useAttempt } from '@/hooks/useAttempt';
import { useChoosePlace, useCloud, useSyncStatus } from '@/hooks/useCloud';
import { useServices } from '@/hooks/useServices';
import { TvButton } from './TvButton';
import { TvText } from './TvText';

/** A TV writes nothing, so this is how its notebook arrives. */
export function TvSync() {
  const { t } = useTranslation(['sync', 'tv']);
  const { sync } = useServices();
  const status = useSyncStatus();
  const attempt = useAttempt();
  const choosePlace = useChoosePlace();
  // A TV has no folders to choose from.
  const providers = useCloud()?.providers.filter((it) => !Platform.isTV || it !== 'folder');
  const { location, busy } = status;
  return (
    <>
      <TvText variant="reading" tone="second">
        {busy
          ? t('busy')
          : location
            ? t('tv:syncsWith', { place: location.label })
            : t('tv:syncOff')}
      </TvText>
      {providers?.length === 0 && <TvText tone="caution">{t('none.label')}</TvText>}
      {location ? (
        <>
          <TvButton label={t('now')} onPress={() => attempt(sync.retry)} />
          <TvButton label={t('off.label')} onPress={() => attempt(sync.turnOff)} />
        </>
      ) : (
        providers?.map((provider) => (
          <TvButton
            key={provider}
            label={t(`${provider}.label`)}
            onPress={() => choosePlace(() => sync.turnOn(provider))}
          />
        ))
      )}
      <WaitingNotice status={status} onRetry={sync.retry} />
    </>
  );
}
