import { publicId } from '@notebook/domain/sharing/messages';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryError } from '@/components/common/QueryError';
import { Screen } from '@/components/common/Screen';
import { Sheet } from '@/components/common/Sheet';
import { TabHeader } from '@/components/common/TabHeader';
import { ContactList } from '@/components/inbox/ContactList';
import { PitchAnswer } from '@/components/inbox/PitchAnswer';
import { shareState } from '@/components/inbox/shareState';
import { WaitingNotice } from '@/components/sync/WaitingNotice';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAttempt } from '@/hooks/useAttempt';
import { useSharingStatus } from '@/hooks/useCloud';
import { useOpenDetail } from '@/hooks/useOpenDetail';
import { useServices } from '@/hooks/useServices';
import type { Thread } from '@/services/sharing/inbox';
import { useInboxQuery } from '@/stores/inboxApi';
import { SPACE } from '@/theme';

function ThreadCard({ share, comments, unread }: Thread) {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const shareId = publicId(share.id);
  const latest = comments.at(-1);
  const figures = [
    unread > 0 && t('unread', { count: unread }),
    t(`state.${shareState(share)}`, share),
  ];
  return (
    <View style={styles.thread}>
      <ListCard
        testID="inbox-row"
        title={share.item.title || t(`type.${share.item.type}`)}
        figures={figures.filter(Boolean).join(' · ')}
        preview={latest && t('comments.latest', latest)}
        selected={useOpenDetail('shareId') === shareId}
        onPress={() => navigation.navigate('SharedItem', { shareId })}
      />
      <PitchAnswer share={share} />
    </View>
  );
}

export function InboxScreen() {
  const { t } = useTranslation('inbox');
  const { sharing } = useServices();
  const status = useSharingStatus();
  const attempt = useAttempt();
  const { data: threads, error, refetch } = useInboxQuery();
  const [showingPeople, setShowingPeople] = useState(false);
  useFocusEffect(useCallback(() => void sharing.runNow(), [sharing]));

  const showPeople = () => setShowingPeople(true);
  const header = (
    <TabHeader title={t('title')}>
      {status.on && (
        <IconButton
          icon="refresh"
          variant="chip"
          label={t('check')}
          testID="inbox-check"
          onPress={() => attempt(sharing.retry)}
        />
      )}
      <IconButton
        icon="people-outline"
        variant="outlined"
        label={t('contacts.title')}
        testID="inbox-people"
        onPress={showPeople}
      />
    </TabHeader>
  );
  return (
    <Screen ground="list" header={header}>
      <WaitingNotice status={status} onRetry={sharing.retry} style={styles.notice} />
      {error ? (
        <QueryError error={error} onRetry={refetch} />
      ) : !threads ? (
        <Skeleton />
      ) : threads.length === 0 ? (
        <EmptyState
          icon="mail-outline"
          title={t('empty.title')}
          body={t('empty.body')}
          action={{ label: t('empty.action'), onPress: showPeople }}
        />
      ) : (
        <FlashList
          data={threads}
          keyExtractor={({ share }) => share.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => <ThreadCard {...item} />}
        />
      )}
      <Sheet
        open={showingPeople}
        onClose={() => setShowingPeople(false)}
        title={t('contacts.title')}
      >
        <ContactList
          onAdded={() => setShowingPeople(false)}
          rowOf={(contact) => ({
            trailing: (
              <IconButton
                icon="close"
                label={t('contacts.remove', { name: contact.name })}
                onPress={() => attempt(() => sharing.removeContact(contact.id))}
              />
            ),
          })}
        />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
  thread: { gap: SPACE.sm, paddingBottom: SPACE.md },
  notice: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.sm },
});
