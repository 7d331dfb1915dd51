import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { PaceRow } from './PaceRow';

export function NotebookSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <SettingsGroup title={t('notebook')}>
      <PaceRow />
      <SettingsRow
        icon="trash-outline"
        label={t('trash.title')}
        detail={t('trash.detail')}
        testID="open-trash"
        onPress={() => navigation.navigate('Trash')}
      />
    </SettingsGroup>
  );
}
