import { useCallback } from 'react';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import type { Transaction } from '@/services/db/transaction';

/** Saves at once, and shows a failure as a toast. */
export function useWrite() {
  const { notebook } = useServices();
  const attempt = useAttempt();
  return useCallback(
    <Value>(work: (tx: Transaction) => Value | Promise<Value>) =>
      attempt(() => notebook.write(work)),
    [attempt, notebook],
  );
}
