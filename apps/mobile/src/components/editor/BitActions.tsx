import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/common/MenuSheet';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useDeleteBits } from '@/hooks/useDeleteBits';
import { useIsNarrow } from '@/hooks/useIsWide';
import type { BitSession } from '@/services/editing/bitSession';

/** Saves first, so that the next screen reads the version as it is shown. */
async function withShown(session: BitSession, go: (versionId: string) => void) {
  await session.settle();
  const bit = session.state();
  if (bit.phase === 'open') go(bit.shown.id);
}

interface HeaderActionProps {
  icon: IconName;
  label: string;
  testID: string;
  onPress: () => void;
}

/** In words where the line has room for them. */
function HeaderAction({ icon, ...rest }: HeaderActionProps) {
  return useIsNarrow() ? (
    <IconButton icon={icon} {...rest} />
  ) : (
    <Button variant="quiet" {...rest} />
  );
}

interface BitButtonsProps {
  session: BitSession;
  onAddToSet: () => void;
  onMenu: () => void;
}

/** The header's two main actions, and the way to the rest. */
export function BitButtons({ session, onAddToSet, onMenu }: BitButtonsProps) {
  const { t } = useTranslation(['editor', 'stage']);
  const navigation = useNavigation();
  const practise = (versionId: string) =>
    navigation.navigate('Practice', { bitId: session.bitId, versionId });
  return (
    <>
      <HeaderAction
        icon="stopwatch-outline"
        label={t('stage:practice.title')}
        testID="bit-practice"
        onPress={() => withShown(session, practise)}
      />
      <HeaderAction
        icon="list-outline"
        label={t('details.addToSet')}
        testID="bit-to-set"
        onPress={onAddToSet}
      />
      <IconButton
        icon="ellipsis-horizontal"
        variant="chip"
        label={t('actions.menu')}
        testID="bit-menu"
        onPress={onMenu}
      />
    </>
  );
}

interface BitMenuProps {
  session: BitSession;
  open: boolean;
  onClose: () => void;
  /** Given when there is a drawing that cannot stand beside the text. */
  onShowDrawing?: () => void;
}

export function BitMenu({ session, open, onClose, onShowDrawing }: BitMenuProps) {
  const { t } = useTranslation(['editor', 'inbox', 'drawing']);
  const navigation = useNavigation();
  const deleteBits = useDeleteBits();
  const { bitId } = session;

  const send = (as: 'bit' | 'pitch') =>
    withShown(session, (versionId) =>
      navigation.navigate('Share', { as, itemId: bitId, versionId }),
    );
  async function remove() {
    if (session.exists()) {
      await session.settle();
      if (!(await deleteBits([bitId]))) return;
    }
    navigation.goBack();
  }

  return (
    <MenuSheet
      open={open}
      onClose={onClose}
      title={t('actions.menu')}
      items={[
        onShowDrawing && {
          label: t('drawing:title'),
          icon: 'brush-outline',
          testID: 'drawing-open',
          onPress: onShowDrawing,
        },
        {
          label: t('inbox:form.share.title'),
          detail: t('actions.shareDetail'),
          icon: 'share-outline',
          testID: 'bit-share',
          onPress: () => send('bit'),
        },
        {
          label: t('inbox:form.pitch.title'),
          detail: t('actions.pitchDetail'),
          icon: 'paper-plane-outline',
          testID: 'bit-pitch',
          onPress: () => send('pitch'),
        },
        {
          label: t('actions.delete'),
          icon: 'trash-outline',
          destructive: true,
          testID: 'bit-delete',
          onPress: remove,
        },
      ]}
    />
  );
}
