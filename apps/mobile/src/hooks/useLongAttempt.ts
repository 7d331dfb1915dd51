import { useCallback } from 'react';
import { i18n } from '@/i18n';
import { useAttempt } from './useAttempt';
import { useToast } from './useToast';

/** A notice that came any sooner would flash past on ordinary writes. */
const SLOW_MS = 500;

/** As `useAttempt`, for a write that may take thousands of bits: if it is slow, a toast says so. */
export function useLongAttempt(): ReturnType<typeof useAttempt> {
  const attempt = useAttempt();
  const toast = useToast();
  return useCallback(
    async (write) => {
      const until = new AbortController();
      const timer = setTimeout(
        () => toast({ tone: 'neutral', message: i18n.t('working'), until: until.signal }),
        SLOW_MS,
      );
      const outcome = await attempt(write);
      clearTimeout(timer);
      until.abort();
      return outcome;
    },
    [attempt, toast],
  );
}
