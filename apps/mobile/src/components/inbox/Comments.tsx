import { COMMENT_MAX_CHARS } from '@notebook/domain/records/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { dateText } from '@/i18n/dates';
import type { Thread } from '@/services/sharing/inbox';
import { addComment } from '@/services/sharing/shareActions';
import { TAKEN_MAX } from '@/services/sharing/shareLimits';
import { SPACE } from '@/theme';
import { useOwnName } from './useOwnName';

function CommentForm({ shareId }: { shareId: string }) {
  const { t } = useTranslation('inbox');
  const { sharing, drafts } = useServices();
  const attempt = useAttempt();
  const ownName = useOwnName();
  const draftKey = `comment/${shareId}`;
  const [text, setText] = useState(() => drafts.get(draftKey) ?? '');
  const [busy, setBusy] = useState(false);

  function type(typed: string) {
    setText(typed);
    if (typed) drafts.set(draftKey, typed);
    else drafts.remove(draftKey);
  }
  async function send() {
    setBusy(true);
    await attempt(async () => {
      const name = await ownName.settle();
      if (!name) return;
      await sharing.queue((tx) => addComment(tx, shareId, name, text.trim()));
      type('');
    });
    setBusy(false);
  }
  return (
    <>
      {ownName.field}
      <Field
        testID="comment-input"
        label={t('comments.label')}
        multiline
        maxLength={COMMENT_MAX_CHARS}
        value={text}
        onChangeText={type}
      />
      <Button
        testID="comment-send"
        variant="filled"
        label={t('comments.send')}
        disabled={!text.trim()}
        busy={busy}
        onPress={send}
      />
    </>
  );
}

export function Comments({ thread: { share, comments } }: { thread: Thread }) {
  const { t } = useTranslation('inbox');
  return (
    <View style={styles.list}>
      <AppText role="heading" aria-level={2} variant="rowTitle">
        {t('comments.count', { count: comments.length })}
      </AppText>
      {comments.map(({ id, own, authorName, at, queued, text }) => (
        <View key={id} testID="comment" style={styles.comment}>
          <AppText variant="help" tone="second">
            {own ? t('comments.you') : authorName} · {queued ? t('comments.queued') : dateText(at)}
          </AppText>
          <AppText selectable>{text}</AppText>
        </View>
      ))}
      {comments.length >= TAKEN_MAX ? (
        <Notice message={t('comments.full', { max: TAKEN_MAX })} />
      ) : (
        !share.stopped && <CommentForm key={share.id} shareId={share.id} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.md }, comment: { gap: SPACE.xs } });
