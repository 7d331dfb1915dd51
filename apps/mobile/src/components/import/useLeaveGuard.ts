import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/hooks/useConfirm';
import { askBeforeClosing } from '@/services/device/askBeforeClosing';

/** Asks before the screen or the window closes on unsaved work. */
export function useLeaveGuard(hasWork: boolean) {
  const { t } = useTranslation('importing');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isReleased = useRef(false);

  const mayLeave = async () =>
    !hasWork ||
    isReleased.current ||
    confirm({
      title: t('leave.title'),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      destructive: true,
    });

  usePreventRemove(hasWork, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
  useEffect(() => (hasWork ? askBeforeClosing() : undefined), [hasWork]);
  return { mayLeave, release: () => void (isReleased.current = true) };
}
