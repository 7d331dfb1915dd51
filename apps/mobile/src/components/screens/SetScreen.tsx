import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { PushedHeader } from '@/components/common/PushedHeader';
import { QueryError } from '@/components/common/QueryError';
import { Screen } from '@/components/common/Screen';
import { SetEditor } from '@/components/sets/SetEditor';
import { Skeleton } from '@/components/ui/Skeleton';
import { useShownSet } from '@/hooks/useShownSet';
import type { ScreenProps } from '@/utils/routeParams';

export function SetScreen({ route }: ScreenProps<'Set'>) {
  const { t } = useTranslation('sets');
  const { shown, error, refetch, ...editing } = useShownSet(route.params.setId);
  if (shown && !error) return <SetEditor key={shown.set.id} shown={shown} {...editing} />;
  return (
    <Screen ground="list" header={<PushedHeader />}>
      {!!error && <QueryError error={error} onRetry={refetch} />}
      {!error && shown === undefined && <Skeleton />}
      {!error && shown === null && (
        <EmptyState icon="list" title={t('editor.goneTitle')} body={t('editor.goneBody')} />
      )}
    </Screen>
  );
}
