import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { useSyncStatus } from '@/hooks/useSync';

interface WaitingNoticeProps {
  style?: StyleProp<ViewStyle>;
}

/** Why changes are not getting through, if they are not. */
export function WaitingNotice({ style }: WaitingNoticeProps) {
  const { t } = useTranslation(['sync', 'common']);
  const { sync } = useServices();
  const { failure, waiting, newer } = useSyncStatus();
  const attempt = useAttempt();

  if (!failure) {
    return newer > 0 && <Notice tone="caution" message={t('newer')} style={style} />;
  }
  return (
    <Notice
      testID="sync-waiting"
      icon="cloud-offline-outline"
      message={t('waiting', { count: waiting, reason: t(`failure.${failure}`) })}
      action={{
        label: failure === 'needsAccess' ? t('allow') : t('common:retry'),
        onPress: () => void attempt(sync.retry),
      }}
      style={style}
    />
  );
}
