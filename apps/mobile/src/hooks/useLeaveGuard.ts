import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { askBeforeClosing } from '@/services/device/askBeforeClosing';
import { useConfirm } from './useConfirm';

/** Asks whether unsaved work may go. `title` names the work, when it is more than typing. */
export function useDiscardQuestion(title?: string) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: title ?? t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      destructive: true,
    });
}

/** Asks before the screen or the window closes on unsaved work. */
export function useLeaveGuard(hasWork: boolean, title?: string) {
  const navigation = useNavigation();
  const mayDiscard = useDiscardQuestion(title);
  const isReleased = useRef(false);

  const mayLeave = async () => !hasWork || isReleased.current || mayDiscard();

  usePreventRemove(hasWork, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
  useEffect(() => (hasWork ? askBeforeClosing() : undefined), [hasWork]);
  return { mayLeave, release: () => void (isReleased.current = true) };
}
