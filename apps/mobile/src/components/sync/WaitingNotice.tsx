import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useAttempt } from '@/hooks/useAttempt';
import type { RoundStatus } from '@/services/cloud/rounds';

interface WaitingNoticeProps {
  status: RoundStatus;
  onRetry: () => Promise<void>;
  style?: StyleProp<ViewStyle>;
}

/** Why changes are not getting through, if they are not. */
export function WaitingNotice({
  status: { failure, waiting },
  onRetry,
  style,
}: WaitingNoticeProps) {
  const { t } = useTranslation(['sync', 'common']);
  const attempt = useAttempt();
  if (!failure) return null;
  return (
    <Notice
      testID="sync-waiting"
      icon="cloud-offline-outline"
      message={t('waiting', { count: waiting, reason: t(`failure.${failure}`) })}
      action={{
        label: failure === 'needsAccess' ? t('allow') : t('common:retry'),
        onPress: () => void attempt(onRetry),
      }}
      style={style}
    />
  );
}
