import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/common/Sheet';
import { BitBrowser } from '@/components/library/BitBrowser';
import { BitListRow } from '@/components/library/BitListRow';
import { Notice } from '@/components/ui/Notice';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';
import { ALL_BITS, type BitRow } from '@/services/db/bitList';
import { setCallback } from '@/services/editing/bitActions';
import type { BitSession } from '@/services/editing/bitSession';

interface CallbackPickerProps {
  session: BitSession;
  onClose: () => void;
}

export function CallbackPicker({ session, onClose }: CallbackPickerProps) {
  const { t } = useTranslation('editor');
  const { notebook } = useServices();
  const attempt = useAttempt();
  const [filter, setFilter] = useState(ALL_BITS);
  const [refusal, setRefusal] = useState<'itself' | 'circular'>();

  const renderRow = useCallback(
    (row: BitRow) => {
      async function choose() {
        await session.settle();
        const done = await attempt(() =>
          notebook.write((tx) => setCallback(tx, session.bitId, row.id)),
        );
        if (!done.ok) return;
        if (done.value) onClose();
        else setRefusal(row.id === session.bitId ? 'itself' : 'circular');
      }
      return <BitListRow row={row} testID="callback-row" onPress={choose} />;
    },
    [attempt, notebook, onClose, session],
  );

  return (
    <Sheet
      open
      list
      onClose={onClose}
      title={t('callback.choose')}
      header={refusal && <Notice tone="bad" message={t(`callback.${refusal}`)} />}
    >
      <BitBrowser
        filter={filter}
        onFilterChange={setFilter}
        renderRow={renderRow}
        testIDPrefix="callback"
      />
    </Sheet>
  );
}
