import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/common/SettingsGroup';
import { SettingsRow } from '@/components/common/SettingsRow';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/hooks/useConfirm';
import { useIsTextLarge } from '@/hooks/useTextScale';
import { dateText } from '@/i18n/dates';
import { useImportsQuery } from '@/stores/importApi';
import { useUndoImport } from './useUndoImport';

export function ImportHistory() {
  const { t } = useTranslation(['importing', 'common']);
  const confirm = useConfirm();
  const { data: imports = [] } = useImportsQuery();
  const { undo, undoingId } = useUndoImport();
  const isTextLarge = useIsTextLarge();
  if (imports.length === 0) return null;

  async function askToUndo(id: string) {
    const accepted = await confirm({
      title: t('undo.confirmTitle'),
      message: t('undo.confirmMessage'),
      confirmLabel: t('undo.action'),
    });
    if (accepted) await undo(id);
  }
  return (
    <SettingsGroup title={t('history.title')}>
      {imports.map(({ id, source, fileNames, count, createdAt, undone }) => {
        const name = source === 'files' ? fileNames.join(', ') : t(`history.${source}`);
        const undoButton = !undone && (
          <Button
            variant="quiet"
            testID="import-past-undo"
            label={t('common:undo')}
            aria-label={t('history.undoNamed', { name })}
            busy={undoingId === id}
            onPress={() => askToUndo(id)}
          />
        );
        return (
          <SettingsRow
            key={id}
            testID="import-past"
            label={name}
            detail={t('history.detail', { count, date: dateText(createdAt) })}
            value={undone ? t('history.undone') : undefined}
            trailing={!isTextLarge && undoButton}
          >
            {isTextLarge && undoButton}
          </SettingsRow>
        );
      })}
    </SettingsGroup>
  );
}
