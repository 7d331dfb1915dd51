import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { PushedHeader } from '@/components/common/PushedHeader';
import { QueryError } from '@/components/common/QueryError';
import { Screen } from '@/components/common/Screen';
import { ShareForm } from '@/components/inbox/ShareForm';
import { Skeleton } from '@/components/ui/Skeleton';
import { useSharedItemQuery } from '@/stores/inboxApi';
import type { ScreenProps } from '@/utils/routeParams';

export function ShareScreen({ route: { params } }: ScreenProps<'Share'>) {
  const { t } = useTranslation('inbox');
  const { as, itemId, versionId } = params;
  const source = { itemType: as === 'pitch' ? 'bit' : as, itemId, versionId } as const;
  const { currentData: item, error, refetch } = useSharedItemQuery(source);

  if (item) return <ShareForm source={source} item={item} isPitch={as === 'pitch'} />;
  return (
    <Screen header={<PushedHeader title={t('form.share.title')} />}>
      {error ? (
        <QueryError error={error} onRetry={refetch} />
      ) : item === null ? (
        <EmptyState icon="share-outline" title={t('form.goneTitle')} body={t('form.goneBody')} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
