import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { PushedHeader } from '@/components/common/PushedHeader';
import { QueryError } from '@/components/common/QueryError';
import { Screen } from '@/components/common/Screen';
import { PracticeSetup } from '@/components/stage/PracticeSetup';
import { Skeleton } from '@/components/ui/Skeleton';
import { usePracticeMaterialQuery } from '@/stores/stageApi';
import type { ScreenProps } from '@/utils/routeParams';

/** Practice before Start, with the past runs. The run covers the whole app: see `StageCover`. */
export function PracticeScreen({ route }: ScreenProps<'Practice'>) {
  const { t } = useTranslation('stage');
  const { currentData: material, error, refetch } = usePracticeMaterialQuery(route.params ?? {});
  if (material && !error) {
    return <PracticeSetup key={material.setId ?? material.bitId} material={material} />;
  }
  return (
    <Screen header={<PushedHeader title={t('practice.title')} />}>
      {!!error && <QueryError error={error} onRetry={refetch} />}
      {!error && material === undefined && <Skeleton />}
      {!error && material === null && (
        <EmptyState
          icon="stopwatch-outline"
          title={t('practice.goneTitle')}
          body={t('practice.goneBody')}
        />
      )}
    </Screen>
  );
}
