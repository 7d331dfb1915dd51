import { useCallback } from 'react';
import type { Patch } from '@/services/db/transaction';
import { saveFields, type FieldsKind } from '@/services/drafts/recordDrafts';
import { useAttempt } from './useAttempt';
import { useServices } from './useServices';

/** Saves fields of one record so that they outlive a closing page, and toasts a failure. */
export function useSaveFields<K extends FieldsKind>(kind: K, id: string) {
  const services = useServices();
  const attempt = useAttempt();
  return useCallback(
    (fields: Patch<K>) => attempt(() => saveFields(services, kind, id, fields)),
    [attempt, id, kind, services],
  );
}
