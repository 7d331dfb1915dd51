import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { owner } from '@/services/lock/owner';

/** Asks for the device's owner, one question at a time. `trouble` says why the last one failed. */
export function useOwnerCheck(onConfirmed: () => void) {
  const { t } = useTranslation('device');
  const [trouble, setTrouble] = useState<string>();
  const isAsking = useRef(false);

  async function ask(how: 'enrol' | 'confirm') {
    if (isAsking.current) return;
    isAsking.current = true;
    try {
      const verdict = await owner[how](t('lock.prompt'));
      setTrouble(verdict === 'confirmed' ? undefined : t(`lock.${verdict}`));
      if (verdict === 'confirmed') onConfirmed();
    } catch (error) {
      setTrouble(t('lock.failed', { detail: String(error) }));
    }
    isAsking.current = false;
  }

  return { trouble, enrol: () => void ask('enrol'), confirm: () => void ask('confirm') };
}
