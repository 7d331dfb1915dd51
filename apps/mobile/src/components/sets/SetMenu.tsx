import { scriptPage, scriptText, setListPage, setListText } from '@notebook/domain/sets/paper';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/common/MenuSheet';
import { PromptSheet } from '@/components/common/PromptSheet';
import { useLogShow } from '@/components/shows/useLogShow';
import { useSetCommands } from './useSetCommands';

interface SetMenuProps {
  set: { id: string; name: string };
  open: boolean;
  onClose: () => void;
  onRename: (name: string) => unknown;
  onDuplicated?: (setId: string) => void;
  onDeleted?: () => void;
  onChooseVenue?: () => void;
  /** Given while some entry is not on its bit's active version. */
  onSwitchAll?: () => void;
}

export function SetMenu({ set, open, onClose, onRename, onSwitchAll, ...then }: SetMenuProps) {
  const { t } = useTranslation(['sets', 'shows', 'inbox']);
  const navigation = useNavigation();
  const commands = useSetCommands(set);
  const logShow = useLogShow();
  const [renaming, setRenaming] = useState(false);
  return (
    <>
      <MenuSheet
        open={open}
        onClose={onClose}
        title={set.name}
        items={[
          {
            label: t('menu.rename'),
            icon: 'pencil-outline',
            testID: 'set-rename',
            onPress: () => setRenaming(true),
          },
          {
            label: t('menu.duplicate'),
            icon: 'duplicate-outline',
            testID: 'set-duplicate',
            onPress: () => commands.duplicate().then((id) => id && then.onDuplicated?.(id)),
          },
          then.onChooseVenue && {
            label: t('shows:setVenue.menu'),
            detail: t('shows:setVenue.menuDetail'),
            icon: 'location-outline',
            testID: 'set-venue',
            onPress: then.onChooseVenue,
          },
          {
            label: t('shows:show.new'),
            icon: 'star-outline',
            testID: 'set-log-show',
            onPress: () => logShow(set.id),
          },
          onSwitchAll && {
            label: t('menu.switchAll'),
            icon: 'swap-horizontal',
            onPress: onSwitchAll,
          },
          {
            label: t('menu.printList'),
            detail: t('menu.printListDetail'),
            icon: 'print-outline',
            testID: 'set-print-list',
            onPress: () => commands.print(setListPage),
          },
          {
            label: t('menu.printScript'),
            icon: 'document-text-outline',
            testID: 'set-print-script',
            onPress: () => commands.print(scriptPage),
          },
          {
            label: t('menu.copyList'),
            icon: 'copy-outline',
            testID: 'set-copy-list',
            onPress: () => commands.copy(setListText),
          },
          {
            label: t('menu.copyScript'),
            icon: 'copy-outline',
            onPress: () => commands.copy(scriptText),
          },
          {
            label: t('inbox:form.share.title'),
            icon: 'share-outline',
            testID: 'set-share',
            onPress: () => navigation.navigate('Share', { as: 'set', itemId: set.id }),
          },
          {
            label: t('menu.delete'),
            icon: 'trash-outline',
            destructive: true,
            testID: 'set-delete',
            onPress: () => commands.remove().then((deleted) => deleted && then.onDeleted?.()),
          },
        ]}
      />
      <PromptSheet
        open={renaming}
        onClose={() => setRenaming(false)}
        title={t('menu.renameTitle')}
        label={t('menu.name')}
        initialValue={set.name}
        onSubmit={onRename}
      />
    </>
  );
}
