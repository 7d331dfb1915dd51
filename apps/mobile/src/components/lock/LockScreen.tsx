import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { TopWindow } from '@/components/common/TopWindow';
import { Notice } from '@/components/ui/Notice';
import { useLock } from '@/hooks/useLock';
import { owner } from '@/services/lock/owner';
import { useOwnerCheck } from './useOwnerCheck';

/** A window of its own, so that it also covers a sheet that was left open. */
export function LockScreen() {
  const { t } = useTranslation('device');
  const { trouble, confirm, enrol } = useOwnerCheck(useLock().open);
  const askAtOnce = useEffectEvent(confirm);
  useEffect(() => {
    Keyboard.dismiss();
    askAtOnce();
  }, []);

  const replacePasskey = { label: t('lock.newPasskey'), onPress: enrol, testID: 'lock-replace' };
  return (
    <TopWindow label={t('lock.title')} onDismiss={() => {}}>
      <Screen testID="lock-screen">
        <EmptyState
          icon="lock-closed-outline"
          title={t('lock.title')}
          body={t('lock.body')}
          action={{ label: t('lock.unlock'), onPress: confirm, testID: 'unlock' }}
          secondAction={trouble && owner.usesPasskey ? replacePasskey : undefined}
        >
          {!!trouble && <Notice tone="caution" message={trouble} testID="lock-trouble" />}
        </EmptyState>
      </Screen>
    </TopWindow>
  );
}
