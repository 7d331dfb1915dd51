import { useCallback } from 'react';
import { i18n } from '@/i18n';
import { storageFailureOf } from '@/services/db/storageError';
import { useToast } from './useToast';

type Outcome<Value> = { ok: true; value: Value } | { ok: false };

/** Why a read or write failed, as a sentence for the user. */
export function failureCause(error: unknown): string {
  const detail = error instanceof Error ? error.message : String(error);
  return i18n.t(`failure.cause.${storageFailureOf(error)}`, { detail });
}

/** Runs a write and shows its failure as a toast. It never rejects. */
export function useAttempt() {
  const toast = useToast();
  return useCallback(
    async <Value>(write: () => Value): Promise<Outcome<Awaited<Value>>> => {
      try {
        return { ok: true, value: await write() };
      } catch (error) {
        toast({ tone: 'bad', message: i18n.t('failure.write', { cause: failureCause(error) }) });
        return { ok: false };
      }
    },
    [toast],
  );
}
