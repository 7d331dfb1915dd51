import { useIsFocused, useNavigation, useNavigationState } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryError } from '@/components/common/QueryError';
import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/TabHeader';
import { SetCard } from '@/components/sets/SetCard';
import { SetMenu } from '@/components/sets/SetMenu';
import { createNumberedSet, setsMatching } from '@/components/sets/setRows';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SearchBox } from '@/components/ui/SearchBox';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAttempt } from '@/hooks/useAttempt';
import { useIsWide } from '@/hooks/useIsWide';
import { useServices } from '@/hooks/useServices';
import type { SetRow } from '@/services/sets/readSetRows';
import { editSet } from '@/services/sets/writeSet';
import { setsApi, useSetRowsQuery } from '@/stores/setsApi';
import { SPACE } from '@/theme';

export function SetsScreen() {
  const { t } = useTranslation(['sets', 'stage']);
  const navigation = useNavigation();
  const { notebook } = useServices();
  const attempt = useAttempt();
  const focused = useIsFocused();
  const wide = useIsWide();
  const bitOnTop = useNavigationState((state) => state.routes.at(-1)?.name === 'Bit');
  const inSight = focused || (wide && bitOnTop);
  // Out of sight, it would add up every set again for each saved keystroke.
  const { data: rows, error, refetch } = useSetRowsQuery(undefined, { skip: !inSight });
  const [query, setQuery] = useState('');
  const [menu, setMenu] = useState<{ set: SetRow; open: boolean }>();
  const [creating, setCreating] = useState(false);
  const matching = useMemo(() => rows && setsMatching(rows, query), [rows, query]);
  const readAhead = setsApi.usePrefetch('setSource');
  // The set that was edited last is most often tonight's.
  setsApi.endpoints.setSource.useQuerySubscription(rows?.[0]?.id ?? skipToken);

  const open = useCallback(
    (setId: string) => {
      // The database works on it while the screen is being built.
      readAhead(setId);
      navigation.navigate('Set', { setId });
    },
    [navigation, readAhead],
  );

  // Opening a set takes the focus from this screen, which must not redraw its cards for that.
  const list = useMemo(
    () => (
      <FlashList
        data={matching}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <SetCard row={item} onOpen={open} onMenu={(set) => setMenu({ set, open: true })} />
        )}
      />
    ),
    [matching, open],
  );

  async function create() {
    if (creating) return;
    setCreating(true);
    const made = await attempt(() => notebook.write(createNumberedSet));
    setCreating(false);
    if (!made.ok) return;
    setQuery('');
    open(made.value.id);
  }

  function content() {
    if (error) return <QueryError error={error} onRetry={refetch} />;
    if (!rows || !matching) return <Skeleton />;
    if (rows.length === 0) {
      return (
        <EmptyState
          icon="list"
          title={t('list.emptyTitle')}
          body={t('list.emptyBody')}
          action={{ label: t('list.new'), onPress: create }}
        />
      );
    }
    if (matching.length === 0) {
      return (
        <EmptyState icon="search" title={t('list.noMatchTitle')} body={t('list.noMatchBody')} />
      );
    }
    return list;
  }

  const header = (
    <>
      <TabHeader
        title={t('title')}
        subtitle={rows?.length ? t('list.count', { count: matching?.length ?? 0 }) : undefined}
      >
        <Button
          variant="quiet"
          icon="mic-outline"
          label={t('stage:live.open')}
          aria-label={t('stage:live.openWithoutSet')}
          testID="sets-live"
          onPress={() => navigation.navigate('Live')}
        />
        <IconButton
          icon="add"
          variant="outlined"
          label={t('list.new')}
          testID="set-new"
          onPress={create}
        />
      </TabHeader>
      {!!rows?.length && (
        <View style={styles.search}>
          <SearchBox
            label={t('list.search')}
            value={query}
            onChangeText={setQuery}
            testID="sets-search"
          />
        </View>
      )}
    </>
  );

  return (
    <Screen ground="list" header={header}>
      {content()}
      {menu && (
        <SetMenu
          {...menu}
          onClose={() => setMenu({ ...menu, open: false })}
          onRename={(name) =>
            notebook.write((tx) => editSet(tx, menu.set.id, [{ type: 'change', fields: { name } }]))
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.sm },
  list: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
});
