import { useCallback, useMemo, useState } from 'react';
import type { BitFilter } from '@/services/db/bitList';
import { useBitPageQuery } from '@/stores/libraryApi';
import { FIRST_WINDOW, slotsFor, windowAround } from './listWindow';

/** A moving window onto the bits that pass a filter. The last rows stay until the next arrive. */
export function useBitList(filter: BitFilter) {
  const filterKey = JSON.stringify(filter);
  const [place, setPlace] = useState({ filterKey, ...FIRST_WINDOW });
  if (place.filterKey !== filterKey) setPlace({ filterKey, ...FIRST_WINDOW });
  const { offset, limit } = place;
  const {
    data: page,
    error,
    refetch,
  } = useBitPageQuery(
    { filter, offset, limit },
    { selectFromResult: ({ data, error }) => ({ data, error }) },
  );

  const pageKey = JSON.stringify(page?.filter);
  const end = page ? page.offset + page.rows.length : 0;
  const [reach, setReach] = useState({ pageKey, end });
  if (reach.pageKey !== pageKey || reach.end < end) setReach({ pageKey, end });
  const slots = useMemo(() => (page ? slotsFor(page, reach.end) : []), [page, reach.end]);

  // A first window that holds every row has nowhere to move.
  const hasMore = page !== undefined && page.count > FIRST_WINDOW.limit;
  const showFrom = useCallback(
    (firstVisible: number) => {
      const next = windowAround(firstVisible);
      // Asked on each scroll event, where even an update that changes nothing costs a render.
      const moved = next.offset !== offset || next.limit !== limit;
      if (hasMore && moved) setPlace((old) => ({ ...old, ...next }));
    },
    [hasMore, limit, offset],
  );
  const atRest = hasMore && limit === FIRST_WINDOW.limit && slots.length <= limit;

  return { filterKey, page, slots, atRest, showFrom, error, refetch };
}
