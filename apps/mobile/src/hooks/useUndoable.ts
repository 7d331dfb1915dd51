import { useCallback } from 'react';
import type { Undo } from '@/services/db/notebook';
import { useLongAttempt } from './useLongAttempt';
import { useToast } from './useToast';

/** Runs a write, and reports it in a toast with Undo, or reports its failure. True if it held. */
export function useUndoable() {
  const attempt = useLongAttempt();
  const toast = useToast();
  return useCallback(
    async (message: string, write: () => Promise<Undo>): Promise<boolean> => {
      const outcome = await attempt(write);
      if (outcome.ok) toast({ message, onUndo: outcome.value });
      return outcome.ok;
    },
    [attempt, toast],
  );
}
