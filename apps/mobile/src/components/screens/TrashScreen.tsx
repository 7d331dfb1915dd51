import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { PushedHeader } from '@/components/common/PushedHeader';
import { QueryError } from '@/components/common/QueryError';
import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/TabHeader';
import { TrashRow } from '@/components/settings/TrashRow';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAttempt } from '@/hooks/useAttempt';
import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { destroyFromTrash, type TrashKey } from '@/services/db/trash';
import { useTrashKeysQuery } from '@/stores/trashApi';

const keyOf = ({ kind, id }: TrashKey) => `${kind}/${id}`;
const renderRow = ({ item }: { item: TrashKey }) => <TrashRow {...item} />;

export function TrashScreen() {
  const { t } = useTranslation('settings');
  const { notebook } = useServices();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  const { data: keys, error, refetch } = useTrashKeysQuery();
  const count = keys?.length ?? 0;

  async function empty(shown: TrashKey[]) {
    const accepted = await confirm({
      title: t('trash.confirmTitle'),
      message: t('trash.confirmMessage', { count }),
      confirmLabel: t('trash.empty'),
      destructive: true,
    });
    if (!accepted) return;
    const { ok } = await attempt(() => notebook.write((tx) => destroyFromTrash(tx, shown)));
    if (ok) toast({ message: t('trash.emptied') });
  }

  function content() {
    if (error) return <QueryError error={error} onRetry={refetch} />;
    if (!keys) return <Skeleton />;
    if (count === 0) {
      return (
        <EmptyState
          icon="trash-outline"
          title={t('trash.emptyTitle')}
          body={t('trash.emptyBody')}
        />
      );
    }
    return (
      <FlashList
        data={keys}
        keyExtractor={keyOf}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    );
  }

  return (
    <Screen ground="list">
      <PushedHeader>
        {keys && count > 0 && (
          <Button
            variant="quiet"
            tone="bad"
            label={t('trash.empty')}
            testID="trash-empty"
            onPress={() => empty(keys)}
          />
        )}
      </PushedHeader>
      <TabHeader title={t('trash.title')} subtitle={count > 0 && t('trash.count', { count })} />
      {content()}
    </Screen>
  );
}
