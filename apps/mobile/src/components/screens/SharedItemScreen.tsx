import type { Share } from '@notebook/domain/records/share';
import { publicId } from '@notebook/domain/sharing/messages';
import { useIsFocused } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { PushedHeader } from '@/components/common/PushedHeader';
import { QueryError } from '@/components/common/QueryError';
import { Screen } from '@/components/common/Screen';
import { ClipPlayer } from '@/components/inbox/ClipPlayer';
import { Comments } from '@/components/inbox/Comments';
import { PitchAnswer } from '@/components/inbox/PitchAnswer';
import { SharedItemCard } from '@/components/inbox/SharedItemCard';
import { shareState } from '@/components/inbox/shareState';
import { WaitingNotice } from '@/components/sync/WaitingNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAttempt } from '@/hooks/useAttempt';
import { useChoosePlace, useCloud, useSharingStatus } from '@/hooks/useCloud';
import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { markRead, stopSharing } from '@/services/sharing/shareActions';
import { useThreadQuery } from '@/stores/inboxApi';
import type { RouteParams, ScreenProps } from '@/utils/routeParams';

/** The link was opened before this device knew the place that the share is in. */
function NotHereYet({ shareId, invitation }: RouteParams['SharedItem']) {
  const { t } = useTranslation('inbox');
  const { sharing } = useServices();
  const choosePlace = useChoosePlace();
  const canAccept = useCloud()?.invitations;
  const action = invitation
    ? canAccept && {
        label: t('view.accept'),
        onPress: () => choosePlace(() => sharing.acceptInvitation(shareId, invitation)),
      }
    : {
        label: t('contacts.addFolder'),
        testID: 'share-add-folder',
        onPress: () => choosePlace(sharing.addFolder),
      };
  const body = t(invitation ? 'view.needsICloud' : 'view.needsFolder');
  return <EmptyState icon="mail-outline" title={t('view.notHere')} body={body} action={action} />;
}

export function SharedItemScreen({ route: { params } }: ScreenProps<'SharedItem'>) {
  const { t } = useTranslation('inbox');
  const { notebook, sharing } = useServices();
  const status = useSharingStatus();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  const { currentData: thread, error, refetch } = useThreadQuery(params.shareId);

  const unreadId = useIsFocused() && thread?.unread ? thread.share.id : undefined;
  useEffect(() => {
    if (unreadId) void attempt(() => notebook.write((tx) => markRead(tx, unreadId)));
  }, [attempt, notebook, unreadId]);

  async function copyLink({ id, invitation }: Share) {
    const link = createURL(`shared/${publicId(id)}`, {
      queryParams: invitation ? { invitation } : {},
    });
    if ((await attempt(() => setStringAsync(link))).ok) toast({ message: t('view.copied') });
  }
  async function stop(share: Share) {
    const question = { title: t('stop.title'), message: t('stop.message', share) };
    if (await confirm({ ...question, confirmLabel: t('stop.label'), destructive: true })) {
      await attempt(() => sharing.queue((tx) => stopSharing(tx, share.id)));
    }
  }

  if (!thread) {
    return (
      <Screen header={<PushedHeader title={t('view.title')} />}>
        {error ? (
          <QueryError error={error} onRetry={refetch} />
        ) : thread === null ? (
          <NotHereYet {...params} />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }
  const { share } = thread;
  const isOwn = share.direction === 'out' && !share.stopped;
  const header = (
    <PushedHeader title={t(share.pitch ? 'form.pitch.title' : 'view.title')}>
      {isOwn && !share.queued && (
        <IconButton
          icon="link-outline"
          label={t('view.copyLink')}
          testID="share-link"
          onPress={() => copyLink(share)}
        />
      )}
    </PushedHeader>
  );
  return (
    <Screen scroll header={header}>
      <WaitingNotice status={status} onRetry={sharing.retry} />
      <AppText role="status" variant="label" testID="share-state">
        {t(`state.${shareState(share)}`, share)}
      </AppText>
      {thread.outgrown && <Notice message={t('view.outgrown', share)} />}
      <SharedItemCard item={share.item}>
        {share.item.type === 'recording' && <ClipPlayer clip={share.item} />}
      </SharedItemCard>
      <PitchAnswer share={share} />
      <Comments thread={thread} />
      {isOwn && (
        <Button
          variant="quiet"
          tone="bad"
          label={t('stop.label')}
          testID="share-stop"
          onPress={() => stop(share)}
        />
      )}
    </Screen>
  );
}
