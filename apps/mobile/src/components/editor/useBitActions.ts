import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { useDeleteBits } from '@/hooks/useDeleteBits';
import type { BitSession } from '@/services/editing/bitSession';

export interface BitAction {
  label: string;
  icon: IconName;
  testID: string;
  onPress: () => void;
}

/** What can be done with the whole bit, in the order that the header shows it. */
export function useBitActions(session: BitSession, onAddToSet: () => void): BitAction[] {
  const { t } = useTranslation(['editor', 'stage', 'inbox']);
  const navigation = useNavigation();
  const deleteBits = useDeleteBits();

  async function remove() {
    if (session.exists()) {
      await session.settle();
      if (!(await deleteBits([session.bitId]))) return;
    }
    navigation.goBack();
  }

  /** Saves first, so that the next screen reads the version as it is shown. */
  const withShown = (go: (versionId: string) => void) => async () => {
    await session.settle();
    const bit = session.state();
    if (bit.phase === 'open') go(bit.shown.id);
  };
  const { bitId } = session;
  const send = (as: 'bit' | 'pitch') =>
    withShown((versionId) => navigation.navigate('Share', { as, itemId: bitId, versionId }));

  return [
    {
      label: t('stage:practice.title'),
      icon: 'stopwatch-outline',
      testID: 'bit-practice',
      onPress: withShown((versionId) => navigation.navigate('Practice', { bitId, versionId })),
    },
    {
      label: t('details.addToSet'),
      icon: 'list-outline',
      testID: 'bit-to-set',
      onPress: onAddToSet,
    },
    {
      label: t('inbox:form.share.title'),
      icon: 'share-outline',
      testID: 'bit-share',
      onPress: send('bit'),
    },
    {
      label: t('inbox:form.pitch.title'),
      icon: 'paper-plane-outline',
      testID: 'bit-pitch',
      onPress: send('pitch'),
    },
    { label: t('actions.delete'), icon: 'trash-outline', testID: 'bit-delete', onPress: remove },
  ];
}
