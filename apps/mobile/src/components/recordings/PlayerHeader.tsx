import type { Recording } from '@notebook/domain/records/recording';
import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TITLE_MAX_CHARS } from '@notebook/domain/limits';
import { PromptSheet } from '@/components/common/PromptSheet';
import { PushedHeader } from '@/components/common/PushedHeader';
import { IconButton } from '@/components/ui/IconButton';
import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/hooks/useServices';
import { useUndoable } from '@/hooks/useUndoable';
import { recordingName } from './recordingText';

export const PlayerHeader = memo(function PlayerHeader({ recording }: { recording: Recording }) {
  const { t } = useTranslation(['recordings', 'inbox']);
  const navigation = useNavigation();
  const { notebook } = useServices();
  const confirm = useConfirm();
  const undoable = useUndoable();
  const [renaming, setRenaming] = useState(false);
  const name = recordingName(recording);
  useEffect(() => navigation.setOptions({ title: name }), [navigation, name]);

  async function remove() {
    const accepted = await confirm({
      title: t('player.deleteTitle', { name }),
      message: t('player.deleteBody'),
      confirmLabel: t('player.delete'),
      destructive: true,
    });
    if (!accepted) return;
    const trash = () =>
      notebook.undoable((tx) => tx.patch('recording', [recording.id], { deleted: true }));
    if (await undoable(t('player.deleted', { name }), trash)) navigation.goBack();
  }

  return (
    <>
      <PushedHeader title={t('one')}>
        <IconButton
          icon="share-outline"
          variant="chip"
          label={t('inbox:form.share.title')}
          testID="recording-share"
          onPress={() => navigation.navigate('Share', { as: 'recording', itemId: recording.id })}
        />
        <IconButton
          icon="pencil-outline"
          variant="chip"
          label={t('player.rename')}
          testID="recording-rename"
          onPress={() => setRenaming(true)}
        />
        <IconButton
          icon="trash-outline"
          variant="chip"
          label={t('player.delete')}
          testID="recording-delete"
          onPress={remove}
        />
      </PushedHeader>
      <PromptSheet
        open={renaming}
        onClose={() => setRenaming(false)}
        title={t('player.rename')}
        label={t('player.name')}
        initialValue={name}
        maxLength={TITLE_MAX_CHARS}
        onSubmit={(typed) =>
          notebook.write((tx) => tx.patch('recording', [recording.id], { name: typed }))
        }
      />
    </>
  );
});
