import type { Show } from '@notebook/domain/records/show';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/common/Sheet';
import { BitBrowser } from '@/components/library/BitBrowser';
import { BitListRow } from '@/components/library/BitListRow';
import { Button } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Tag';
import { ALL_BITS, type BitRow } from '@/services/db/bitList';
import { addBitToShow } from '@/services/shows/editShow';
import { useWrite } from './useWrite';

interface AddBitSheetProps {
  show: Show;
  onClose: () => void;
}

export function AddBitSheet({ show: { id, snapshot }, onClose }: AddBitSheetProps) {
  const { t } = useTranslation(['shows', 'common']);
  const write = useWrite();
  const [filter, setFilter] = useState(ALL_BITS);
  const renderRow = useCallback(
    (row: BitRow) => (
      <BitListRow
        row={row}
        testID="show-picker-row"
        onPress={() => write((tx) => addBitToShow(tx, id, row.id))}
      >
        {snapshot.some(({ bitId, skipped }) => bitId === row.id && !skipped) && (
          <Tag tone="good" label={t('bits.inShow')} />
        )}
      </BitListRow>
    ),
    [id, snapshot, t, write],
  );
  return (
    <Sheet
      open
      list
      onClose={onClose}
      title={t('bits.addTitle')}
      footer={<Button label={t('common:done')} testID="show-picker-done" onPress={onClose} />}
    >
      <BitBrowser
        filter={filter}
        onFilterChange={setFilter}
        renderRow={renderRow}
        testIDPrefix="show-picker"
      />
    </Sheet>
  );
}
