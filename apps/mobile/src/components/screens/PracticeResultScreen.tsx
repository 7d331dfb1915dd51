import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { PushedHeader } from '@/components/common/PushedHeader';
import { QueryError } from '@/components/common/QueryError';
import { Screen } from '@/components/common/Screen';
import { PracticeResult } from '@/components/stage/PracticeResult';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRunResultQuery } from '@/stores/stageApi';
import type { ScreenProps } from '@/utils/routeParams';

export function PracticeResultScreen({ route }: ScreenProps<'PracticeResult'>) {
  const { t } = useTranslation('stage');
  const { currentData: result, error, refetch } = useRunResultQuery(route.params.runId);
  if (result && !error) return <PracticeResult {...result} />;
  return (
    <Screen header={<PushedHeader title={t('result.title')} />}>
      {!!error && <QueryError error={error} onRetry={refetch} />}
      {!error && result === undefined && <Skeleton />}
      {!error && result === null && (
        <EmptyState
          icon="stopwatch-outline"
          title={t('result.goneTitle')}
          body={t('result.goneBody')}
        />
      )}
    </Screen>
  );
}
