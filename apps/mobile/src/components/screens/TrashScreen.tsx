import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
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
import { destroyFromTrash, readTrashKeys, type TrashKey } from '@/services/db/trash';
import { useTrashListQuery } from '@/stores/trashApi';

/** Doubled whenever the list nears its end. */
const FIRST_ROWS = 100;

const keyOf = ({ kind, id }: TrashKey) => `${kind}/${id}`;
const renderRow = ({ item }: { item: TrashKey }) => <TrashRow {...item} />;

export function TrashScreen() {
  const { t } = useTranslation('settings');
  const { notebook } = useServices();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const { data, error, refetch } = useTrashListQuery(limit);
  const { keys, count = 0 } = data ?? {};

  async function empty() {
    const asked = await notebook.read(readTrashKeys);
    const accepted = await confirm({
      title: t('trash.confirmTitle'),
      message: t('trash.confirmMessage', { count: asked.length }),
      confirmLabel: t('trash.empty'),
      destructive: true,
    });
    if (!accepted) return;
    await notebook.write((tx) => destroyFromTrash(tx, asked));
    toast({ message: t('trash.emptied') });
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
        testID="trash-list"
        data={keys}
        keyExtractor={keyOf}
        renderItem={renderRow}
        onEndReached={() => keys.length < count && setLimit(2 * keys.length)}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    );
  }

  return (
    <Screen ground="list">
      <PushedHeader>
        {count > 0 && (
          <Button
            variant="quiet"
            tone="bad"
            label={t('trash.empty')}
            testID="trash-empty"
            onPress={() => attempt(empty)}
          />
        )}
      </PushedHeader>
      <TabHeader title={t('trash.title')} subtitle={count > 0 && t('trash.count', { count })} />
      {content()}
    </Screen>
  );
}
