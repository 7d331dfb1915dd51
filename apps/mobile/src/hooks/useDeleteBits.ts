import { useTranslation } from 'react-i18next';
import { deleteBits, namesOfSetsUsing } from '@/services/material/deleteBits';
import { useAttempt } from './useAttempt';
import { useConfirm } from './useConfirm';
import { useServices } from './useServices';
import { useUndoable } from './useUndoable';

/** As many as a dialog can show on a small phone. */
const NAMED_SETS_MAX = 8;

/** Asks, naming the sets that the bits will leave, then moves them to Trash. True if it did. */
export function useDeleteBits(): (bitIds: string[]) => Promise<boolean> {
  const { t } = useTranslation(['library', 'common']);
  const { notebook } = useServices();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const undoable = useUndoable();

  function listOf(setNames: string[]) {
    const named = setNames
      .slice(0, NAMED_SETS_MAX)
      .map((name) => t('delete.setName', { name: name || t('common:untitledSet') }));
    const count = setNames.length - named.length;
    return [...named, ...(count > 0 ? [t('delete.moreSets', { count })] : [])].join(', ');
  }

  return async (bitIds) => {
    const count = bitIds.length;
    const sets = await attempt(() => notebook.read((db) => namesOfSetsUsing(db, bitIds)));
    if (!sets.ok) return false;
    const agreed = await confirm({
      title: t('delete.title', { count }),
      message:
        sets.value.length > 0
          ? t('delete.leaves', { count, sets: listOf(sets.value) })
          : t('delete.message', { count }),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    return agreed && undoable(t('delete.done', { count }), () => deleteBits(notebook, bitIds));
  };
}
