import { StackActions, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { setCallback } from '@/services/editing/bitActions';
import { useCallbackSetupQuery, useSetsUsingBitQuery } from '@/stores/editorApi';

export interface BitLinksProps {
  bitId: string;
  setupId: string | null;
  onAddToSet: () => void;
  onChooseSetup: () => void;
  /** Called before another screen opens. */
  onLeave: () => void;
}

/** The sets that use a bit, and the bit that it calls back to. */
export function BitLinks({ bitId, setupId, onAddToSet, onChooseSetup, onLeave }: BitLinksProps) {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const { notebook } = useServices();
  const attempt = useAttempt();
  const { data: sets = [] } = useSetsUsingBitQuery(bitId);
  const { currentData: setup } = useCallbackSetupQuery(setupId ?? skipToken);
  return (
    <>
      <SettingsGroup title={t('details.sets')}>
        {sets.map(({ id, name }) => (
          <SettingsRow
            key={id}
            icon="list-outline"
            label={name || t('common:untitledSet')}
            testID="bit-set"
            onPress={() => {
              onLeave();
              navigation.navigate('Set', { setId: id });
            }}
          />
        ))}
        <SettingsRow
          icon="add"
          label={t('details.addToSet')}
          trailing={null}
          testID="bit-add-to-set"
          onPress={onAddToSet}
        />
      </SettingsGroup>
      <SettingsGroup title={t('callback.title')} footnote={t('callback.explained')}>
        {setupId !== null && setup && (
          <SettingsRow
            icon="return-up-back"
            label={setup.title || t('common:untitledBit')}
            detail={setup.gone ? t('callback.gone') : undefined}
            testID="callback-setup"
            onPress={() => {
              onLeave();
              navigation.dispatch(StackActions.push('Bit', { bitId: setupId }));
            }}
          />
        )}
        {setupId === null ? (
          <SettingsRow
            icon="add"
            label={t('callback.choose')}
            trailing={null}
            testID="callback-choose"
            onPress={onChooseSetup}
          />
        ) : (
          <SettingsRow
            icon="close"
            label={t('callback.clear')}
            trailing={null}
            testID="callback-clear"
            onPress={() => void attempt(() => notebook.write((tx) => setCallback(tx, bitId, null)))}
          />
        )}
      </SettingsGroup>
    </>
  );
}
