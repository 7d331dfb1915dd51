import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { undoImport } from '@/services/importing/undoImport';

export function useUndoImport() {
  const { t } = useTranslation('importing');
  const { notebook } = useServices();
  const attempt = useAttempt();
  const toast = useToast();
  const [undoingId, setUndoingId] = useState<string>();

  async function undo(id: string) {
    setUndoingId(id);
    const outcome = await attempt(() => notebook.write((tx) => undoImport(tx, id)));
    setUndoingId(undefined);
    if (!outcome.ok) return;
    const { removed, kept } = outcome.value;
    const spared = kept > 0 ? ` ${t('undo.kept', { count: kept })}` : '';
    toast({ message: t('undo.removed', { count: removed }) + spared });
  }
  return { undo, undoingId };
}
