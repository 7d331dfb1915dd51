import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, type ReactElement, type RefObject } from 'react';
import { Platform, ScrollView, View, type ViewStyle } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import type { BitRow } from '@/services/db/bitList';

export type BitListRef = FlashListRef<BitRow | null>;

interface BitListProps {
  listRef: RefObject<BitListRef | null>;
  slots: (BitRow | null)[];
  /** A long list that has not been scrolled yet. */
  atRest: boolean;
  renderRow: (row: BitRow) => ReactElement;
  onShowFrom: (firstVisible: number) => void;
  /** Rows get the ids `${id}-0`, `${id}-1` and so on, for the arrow keys to find. */
  id: string;
}

const DRAW_AHEAD_PT = 250;
/** Each key in the search box redraws every row, so little is drawn out of sight until it moves. */
const DRAW_AHEAD_AT_REST_PT = 50;

/** In a browser the list's own scroller is an animated view twice over, redrawn for each row. */
const PLAIN_SCROLLER = Platform.select({
  web: { renderScrollComponent: ScrollView, scrollEventThrottle: 16 },
});

/** So that a row which comes into view is painted without its neighbours. */
const CONTAINED = Platform.select({ web: { contain: 'content' } as ViewStyle });

/** By position, so that the list stays put when an edited bit moves to its top. */
const slotKey = (_row: BitRow | null, index: number) => String(index);

export const BitList = memo(function BitList({
  listRef,
  slots,
  atRest,
  renderRow,
  onShowFrom,
  id,
}: BitListProps) {
  const renderItem = useCallback<ListRenderItem<BitRow | null>>(
    ({ item, index }) => (
      <View id={`${id}-${index}`} style={CONTAINED}>
        {item ? renderRow(item) : <Skeleton rows={1} />}
      </View>
    ),
    [id, renderRow],
  );
  const follow = () => onShowFrom(listRef.current?.getFirstVisibleIndex() ?? 0);
  return (
    <FlashList
      ref={listRef}
      testID={id}
      data={slots}
      keyExtractor={slotKey}
      renderItem={renderItem}
      drawDistance={atRest ? DRAW_AHEAD_AT_REST_PT : DRAW_AHEAD_PT}
      {...PLAIN_SCROLLER}
      onScroll={follow}
      onEndReached={follow}
      onEndReachedThreshold={0}
      keyboardShouldPersistTaps="handled"
      // In a browser this would take the focus from the search box whenever the list moves.
      keyboardDismissMode={Platform.select({ native: 'on-drag' })}
    />
  );
});
