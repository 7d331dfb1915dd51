import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { PromptSheet } from '@/components/common/PromptSheet';
import { QueryError } from '@/components/common/QueryError';
import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/TabHeader';
import { KIND_ICONS, type PageKind } from '@/components/shows/RecordPage';
import { SetChoiceSheet } from '@/components/shows/SetChoiceSheet';
import { CREATE } from '@/components/shows/TiesGroup';
import { useCards } from '@/components/shows/useCards';
import { useLogShow } from '@/components/shows/useLogShow';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { Segmented } from '@/components/ui/Segmented';
import { Skeleton } from '@/components/ui/Skeleton';
import { useIsWide } from '@/hooks/useIsWide';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useServices } from '@/hooks/useServices';
import { SPACE } from '@/theme';

const KINDS = ['show', 'venue', 'booker'] as const;

export function ShowsScreen() {
  const { t } = useTranslation(['shows', 'recordings']);
  const navigation = useNavigation();
  const { notebook } = useServices();
  const logShow = useLogShow();
  const focused = useIsFocused();
  const wide = useIsWide();
  const [kind, setKind] = useState<PageKind>('show');
  const [creating, setCreating] = useState(false);
  const { cards, error, refetch } = useCards(kind, focused || wide);
  const openId = useOpenDetail(`${kind}Id`);
  const create = () => setCreating(true);
  const close = () => setCreating(false);

  function open(id: string) {
    if (kind === 'show') navigation.navigate('Show', { showId: id });
    else if (kind === 'venue') navigation.navigate('Venue', { venueId: id });
    else navigation.navigate('Booker', { bookerId: id });
  }

  function content() {
    if (error) return <QueryError error={error} onRetry={refetch} />;
    if (!cards) return <Skeleton />;
    if (cards.length === 0) {
      return (
        <EmptyState
          icon={KIND_ICONS[kind]}
          title={t(`${kind}.emptyTitle`)}
          body={t(`${kind}.emptyBody`)}
          action={{ label: t(`${kind}.new`), onPress: create }}
        />
      );
    }
    return (
      <FlashList
        key={kind}
        data={cards}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item: { id, ...card } }) => (
          <View style={styles.card}>
            <ListCard
              {...card}
              selected={wide && id === openId}
              testID={`${kind}-row`}
              onPress={() => open(id)}
            />
          </View>
        )}
      />
    );
  }

  const header = (
    <>
      <TabHeader title={t('title')} subtitle={t(`${kind}.count`, { count: cards?.length ?? 0 })}>
        <IconButton
          icon="headset-outline"
          variant="chip"
          label={t('recordings:title')}
          testID="recordings-open"
          onPress={() => navigation.navigate('Recordings')}
        />
        <IconButton
          icon="add"
          variant="outlined"
          label={t(`${kind}.new`)}
          testID={`${kind}-new`}
          onPress={create}
        />
      </TabHeader>
      <View style={styles.kinds}>
        <Segmented
          label={t('lists')}
          options={KINDS.map((value) => ({
            value,
            label: t(`${value}.plural`),
            testID: `list-${value}s`,
          }))}
          value={kind}
          onChange={setKind}
        />
      </View>
    </>
  );

  return (
    <Screen ground="list" header={header}>
      {content()}
      {kind === 'show' ? (
        creating && <SetChoiceSheet onChoose={logShow} onClose={close} />
      ) : (
        <PromptSheet
          open={creating}
          onClose={close}
          title={t(`${kind}.new`)}
          label={t('name')}
          submitLabel={t('add')}
          onSubmit={async (name) => open(await notebook.write((tx) => CREATE[kind](tx, name)))}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  kinds: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.sm },
  list: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
  card: { paddingBottom: 10 },
});
