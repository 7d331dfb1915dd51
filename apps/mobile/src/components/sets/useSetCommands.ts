import { TITLE_MAX_CHARS } from '@notebook/domain/limits';
import type { Paper } from '@notebook/domain/sets/paper';
import { shorten } from '@notebook/domain/text/openingLine';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '@/hooks/useAttempt';
import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { printPage } from '@/services/device/printPage';
import { readResolvedSet } from '@/services/sets/readSet';
import { duplicateSet } from '@/services/sets/writeSet';
import { paperOf } from './setText';

type Layout = (paper: Paper) => string;

/** What can be done to a whole set, from the Sets list or from its editor. */
export function useSetCommands({ id, name }: { id: string; name: string }) {
  const { t } = useTranslation('sets');
  const { notebook } = useServices();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();

  async function send(
    layout: Layout,
    deliver: (text: string) => Promise<void>,
    failure: 'menu.printFailed' | 'menu.copyFailed',
  ) {
    try {
      const set = await notebook.read((db) => readResolvedSet(db, id));
      if (set) await deliver(layout(paperOf(set)));
    } catch (error) {
      const detail = error instanceof Error ? error.message : String(error);
      toast({ tone: 'bad', message: t(failure, { detail }) });
    }
  }

  async function toClipboard(text: string) {
    if (!(await setStringAsync(text))) throw new Error(t('menu.clipboardRefused'));
    toast({ message: t('menu.copied') });
  }

  return {
    print: (layout: Layout) => send(layout, printPage, 'menu.printFailed'),
    copy: (layout: Layout) => send(layout, toClipboard, 'menu.copyFailed'),
    /** Gives the copy's id. */
    async duplicate() {
      const copyName = shorten(t('list.copyName', { name }), TITLE_MAX_CHARS);
      const made = await attempt(() => notebook.write((tx) => duplicateSet(tx, id, copyName)));
      return made.ok ? made.value?.id : undefined;
    },
    /** True once the set is in Trash. */
    async remove() {
      const accepted = await confirm({
        title: t('menu.deleteTitle', { name }),
        message: t('menu.deleteBody'),
        confirmLabel: t('menu.delete'),
        destructive: true,
      });
      if (!accepted) return false;
      const trashed = await attempt(() =>
        notebook.undoable((tx) => tx.patch('set', [id], { deleted: true })),
      );
      if (trashed.ok) toast({ message: t('menu.deleted', { name }), onUndo: trashed.value });
      return trashed.ok;
    },
  };
}
