import { bitEntry } from '@notebook/domain/sets/arrange';
import type { Place } from '@notebook/domain/sets/edits';
import { isBit, type Timeline } from '@notebook/domain/sets/timeline';
import { createContext, memo, useCallback, useContext, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/common/Sheet';
import { BitBrowser } from '@/components/library/BitBrowser';
import { BitListRow } from '@/components/library/BitListRow';
import { DoneThereTag } from '@/components/shows/SetVenue';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import type { BitFilter, BitRow } from '@/services/db/bitList';
import { SPACE } from '@/theme';
import type { DragController } from './drag/dragController';
import { Draggable } from './drag/Draggable';
import { ARRIVING } from './drag/geometry';
import { ShortSummary } from './SetSummary';
import { bitName } from './setText';
import { materialOfRow } from './useSetActions';

/** Through a context, so that an edit to the set redraws the marks and not the list. */
const TimelineContext = createContext<Pick<Timeline, 'entries' | 'bench'>>({
  entries: [],
  bench: [],
});

interface BrowserProps {
  filter: BitFilter;
  onFilter: (filter: BitFilter) => void;
  onAdd: (row: BitRow, place?: Place) => void;
  /** Given where the picker stands beside the set, so that its rows can be dragged across. */
  controller?: DragController;
}

interface BitPickerProps extends BrowserProps {
  timeline: Timeline;
}

export function BitPicker({ timeline, ...browser }: BitPickerProps) {
  return (
    <TimelineContext value={useDeferredValue(timeline)}>
      <Browser {...browser} />
    </TimelineContext>
  );
}

export function PickerSheet({ onClose, ...picker }: BitPickerProps & { onClose: () => void }) {
  const { t } = useTranslation(['sets', 'common']);
  return (
    <Sheet
      open
      list
      onClose={onClose}
      title={t('picker.title')}
      footer={
        <>
          <ShortSummary timeline={picker.timeline} testID="picker-total" />
          <Button label={t('common:done')} testID="picker-done" onPress={onClose} />
        </>
      }
    >
      <BitPicker {...picker} />
    </Sheet>
  );
}

const Browser = memo(function Browser({ filter, onFilter, onAdd, controller }: BrowserProps) {
  const { t } = useTranslation('sets');
  const renderRow = useCallback(
    (row: BitRow) => {
      const line = (
        <BitListRow
          row={row}
          testID="picker-row"
          leading={<Presence bitId={row.id} as="icon" />}
          onPress={() => onAdd(row)}
        >
          <Presence bitId={row.id} as="tag" />
          <DoneThereTag bitId={row.id} />
        </BitListRow>
      );
      if (!controller) return line;
      const cargo = {
        entry: bitEntry(ARRIVING, row.id, row.versionId),
        label: bitName(row.title),
        material: materialOfRow(row),
        onDrop: (place: Place) => onAdd(row, place),
      };
      return (
        <Draggable controller={controller} cargo={cargo}>
          {line}
        </Draggable>
      );
    },
    [controller, onAdd],
  );
  return (
    <BitBrowser
      filter={filter}
      onFilterChange={onFilter}
      renderRow={renderRow}
      testIDPrefix="picker"
      renderHeader={
        controller &&
        ((count) => (
          <View style={styles.header}>
            <AppText role="heading" aria-level={2} variant="sheetTitle">
              {t('picker.library')}
            </AppText>
            {count}
          </View>
        ))
      }
    />
  );
});

/** Whether the set holds this bit already. */
function Presence({ bitId, as }: { bitId: string; as: 'icon' | 'tag' }) {
  const { t } = useTranslation('sets');
  const { entries, bench } = useContext(TimelineContext);
  const count = entries.filter((entry) => isBit(entry) && entry.bitId === bitId).length;
  if (as === 'icon') {
    return count > 0 ? (
      <Icon name="checkmark-circle" size={24} tone="good" />
    ) : (
      <Icon name="add-circle-outline" size={24} tone="accent" />
    );
  }
  if (count > 0) return <Tag tone="good" label={t('picker.inSet', { count })} />;
  const benched = bench.some((entry) => isBit(entry) && entry.bitId === bitId);
  return benched && <Tag tone="neutral" label={t('picker.benched')} />;
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.md },
});
