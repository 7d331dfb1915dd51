import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, type ReactElement, type RefObject } from 'react';
import { Platform, View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import type { BitRow } from '@/services/db/bitList';

export type BitListRef = FlashListRef<BitRow | null>;

/** A new bit at the top must come into view, not be held above it. */
const KEEP_OFFSET = { disabled: true };

interface BitListProps {
  listRef: RefObject<BitListRef | null>;
  slots: (BitRow | null)[];
  renderRow: (row: BitRow) => ReactElement;
  onShowFrom: (firstVisible: number) => void;
  /** Rows get the ids `${id}-0`, `${id}-1` and so on, for the arrow keys to find. */
  id: string;
}

export const BitList = memo(function BitList({
  listRef,
  slots,
  renderRow,
  onShowFrom,
  id,
}: BitListProps) {
  const renderItem = useCallback<ListRenderItem<BitRow | null>>(
    ({ item, index }) => (
      <View id={`${id}-${index}`}>{item ? renderRow(item) : <Skeleton rows={1} />}</View>
    ),
    [id, renderRow],
  );
  const follow = () => onShowFrom(listRef.current?.getFirstVisibleIndex() ?? 0);
  return (
    <FlashList
      ref={listRef}
      testID={id}
      data={slots}
      renderItem={renderItem}
      onScroll={follow}
      onEndReached={follow}
      onEndReachedThreshold={0}
      maintainVisibleContentPosition={KEEP_OFFSET}
      keyboardShouldPersistTaps="handled"
      // In a browser this would take the focus from the search box whenever the list moves.
      keyboardDismissMode={Platform.select({ native: 'on-drag' })}
    />
  );
});
