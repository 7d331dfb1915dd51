import { noonOf } from '@notebook/domain/time/day';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ReadingRow } from '@/components/ui/ReadingRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { failureCause, useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { useIsTextLarge } from '@/hooks/useTextScale';
import { useToast } from '@/hooks/useToast';
import { dateText } from '@/i18n/dates';
import { restoreFromTrash, type TrashKey } from '@/services/db/trash';
import { useTrashItemQuery } from '@/stores/trashApi';

export function TrashRow({ kind, id }: TrashKey) {
  const { t } = useTranslation('settings');
  const { notebook } = useServices();
  const attempt = useAttempt();
  const toast = useToast();
  const { currentData: item, error } = useTrashItemQuery({ kind, id });
  const isTextLarge = useIsTextLarge();
  if (!item && !error) return <Skeleton rows={1} />;

  const title = item?.name || t(`trash.untitled.${kind}`);
  const name = item?.day ? `${title} · ${dateText(noonOf(item.day))}` : title;
  const figures = [t(`trash.kind.${kind}`), item && dateText(item.deletedAt)];
  const preview = error ? failureCause(error) : item?.preview;

  async function restore() {
    const { ok } = await attempt(() => notebook.write((tx) => restoreFromTrash(tx, { kind, id })));
    if (ok) toast({ message: t('trash.restored', { name }) });
  }

  const button = (
    <Button
      variant="quiet"
      icon="arrow-undo-outline"
      label={t('trash.restore')}
      aria-label={t('trash.restoreNamed', { name })}
      onPress={restore}
    />
  );
  return (
    <ReadingRow testID="trash-row" trailing={!isTextLarge && button}>
      <AppText variant="rowTitle" numberOfLines={2}>
        {item?.partOf ? t('trash.partOf', { name, whole: item.partOf }) : name}
      </AppText>
      <AppText variant="figures" tone="accent">
        {figures.filter(Boolean).join(' · ')}
      </AppText>
      {!!preview && (
        <AppText variant="preview" tone="second" numberOfLines={1}>
          {preview}
        </AppText>
      )}
      {isTextLarge && button}
    </ReadingRow>
  );
}
