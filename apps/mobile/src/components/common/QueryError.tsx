import { useTranslation } from 'react-i18next';
import { failureCause } from '@/hooks/useAttempt';
import { EmptyState } from './EmptyState';

interface QueryErrorProps {
  error: unknown;
  onRetry: () => void;
}

export function QueryError({ error, onRetry }: QueryErrorProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="bad"
      title={t('failure.read')}
      body={failureCause(error)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
