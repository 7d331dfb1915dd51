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
  const { t } = useTranslation(['editor', 'stage']);
  const navigation = useNavigation();
  const deleteBits = useDeleteBits();

  async function remove() {
    if (session.exists()) {
      await session.settle();
      if (!(await deleteBits([session.bitId]))) return;
    }
    navigation.goBack();
  }

  async function practise() {
    await session.settle();
    const bit = session.state();
    if (bit.phase !== 'open') return;
    navigation.navigate('Practice', { bitId: session.bitId, versionId: bit.shown.id });
  }

  return [
    {
      label: t('stage:practice.title'),
      icon: 'stopwatch-outline',
      testID: 'bit-practice',
      onPress: practise,
    },
    {
      label: t('details.addToSet'),
      icon: 'list-outline',
      testID: 'bit-to-set',
      onPress: onAddToSet,
    },
    { label: t('actions.delete'), icon: 'trash-outline', testID: 'bit-delete', onPress: remove },
  ];
}
