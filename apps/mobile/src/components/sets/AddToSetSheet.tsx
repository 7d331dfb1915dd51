import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryError } from '@/components/common/QueryError';
import { Sheet } from '@/components/common/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ReadingRow } from '@/components/ui/ReadingRow';
import { SearchBox } from '@/components/ui/SearchBox';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { SetRow } from '@/services/sets/readSetRows';
import { addBitsToSet, BITS_PER_ADD_MAX, editSet } from '@/services/sets/writeSet';
import { useSetRowsQuery } from '@/stores/setsApi';
import { createNumberedSet, figuresOf, setsMatching } from './setRows';

/** Up to this many sets fit in a short sheet, with no need to search. */
const FEW_SETS = 6;

interface AddToSetSheetProps {
  bitIds: string[];
  open: boolean;
  onClose: () => void;
}

export function AddToSetSheet({ open, ...rest }: AddToSetSheetProps) {
  return open ? <OpenSheet {...rest} /> : null;
}

function OpenSheet({ bitIds, onClose }: Omit<AddToSetSheetProps, 'open'>) {
  const { t } = useTranslation('sets');
  const { notebook } = useServices();
  const attempt = useAttempt();
  const toast = useToast();
  const { data: rows, error, refetch } = useSetRowsQuery();
  const [query, setQuery] = useState('');
  const [busy, setBusy] = useState(false);

  async function addTo(chosen: SetRow | null) {
    setBusy(true);
    const added = await attempt(() =>
      notebook.write(async (tx) => {
        const { id, name } = chosen ?? (await createNumberedSet(tx));
        return { id, name, ...(await addBitsToSet(tx, id, bitIds)) };
      }),
    );
    setBusy(false);
    if (!added.ok) return;
    const { id, name, undo, repeats } = added.value;
    onClose();
    toast({
      message:
        repeats > 0
          ? t('addToSet.addedAgain', { name, count: repeats })
          : t('addToSet.added', { name, count: undo.length }),
      onUndo: () =>
        notebook.write<unknown>((tx) =>
          chosen ? editSet(tx, id, undo) : tx.patch('set', [id], { deleted: true }),
        ),
    });
  }

  const sheet = { open: true, onClose, title: t('addToSet.title', { count: bitIds.length }) };
  if (bitIds.length > BITS_PER_ADD_MAX) {
    return (
      <Sheet {...sheet}>
        <Notice tone="caution" message={t('addToSet.tooMany', { max: BITS_PER_ADD_MAX })} />
      </Sheet>
    );
  }
  if (error) {
    return (
      <Sheet {...sheet}>
        <QueryError error={error} onRetry={refetch} />
      </Sheet>
    );
  }
  // The sheet's shape depends on how many sets there are.
  if (!rows) return null;

  const many = rows.length > FEW_SETS;
  const renderRow = (row: SetRow, key?: string) => (
    <ReadingRow key={key} testID="add-to-set-row" disabled={busy} onPress={() => addTo(row)}>
      <AppText variant="rowTitle" numberOfLines={2}>
        {row.name}
      </AppText>
      <AppText variant="figures" tone="accent">
        {figuresOf(row)}
      </AppText>
    </ReadingRow>
  );
  return (
    <Sheet
      {...sheet}
      flush
      list={many}
      header={many && <SearchBox label={t('list.search')} value={query} onChangeText={setQuery} />}
      footer={
        <Button
          icon="add"
          label={t('list.new')}
          busy={busy}
          testID="add-to-set-new"
          onPress={() => addTo(null)}
        />
      }
    >
      {many ? (
        <FlashList
          data={setsMatching(rows, query)}
          extraData={busy}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => renderRow(item)}
        />
      ) : (
        rows.map((row) => renderRow(row, row.id))
      )}
    </Sheet>
  );
}
