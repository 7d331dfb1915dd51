import { shownVersion } from '@notebook/domain/versions/shownVersion';
import { useTranslation } from 'react-i18next';
import { deleteVersion } from '@/services/editing/bitActions';
import type { BitOutline } from '@/services/editing/bitSession';
import { useAttempt } from './useAttempt';
import { useConfirm } from './useConfirm';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Moves the shown version to Trash, asking first if a set uses it. */
export function useDeleteVersion() {
  const { t } = useTranslation(['editor', 'common']);
  const { notebook, autosave } = useServices();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();

  return ({ shown, versions, details }: BitOutline) =>
    attempt(async () => {
      await autosave.flush();
      const { name } = shown;
      const sets = await notebook.read((db) => db.referring('set', [shown.id]));
      const others = versions.filter(({ id }) => id !== shown.id);
      const agreed =
        sets.length === 0 ||
        (await confirm({
          title: t('versions.deleteTitle', { name }),
          message: t('versions.deleteUsed', {
            count: sets.length,
            sets: sets.map((set) => set.name || t('common:untitledSet')).join(', '),
            next: shownVersion(details, others)?.name,
          }),
          confirmLabel: t('common:delete'),
          destructive: true,
        }));
      if (!agreed) return;
      const onUndo = await notebook.undoable((tx) => deleteVersion(tx, shown.id));
      toast({ message: t('versions.deleted', { name }), onUndo });
    });
}
