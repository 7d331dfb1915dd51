import { meanOfGiven } from '@notebook/domain/ratings/trackRecord';
import type { ReactNode } from 'react';
import { useBookersQuery, useShowRowsQuery, useVenuesQuery } from '@/stores/showsApi';
import type { PageKind } from './RecordPage';
import { ShowStars } from './ShowStars';
import { joined, showFigures, showName } from './showText';

interface Card {
  id: string;
  title: string;
  figures?: string;
  preview?: string;
  trailing?: ReactNode;
}

/** What the Shows tab lists of one kind. `cards` is undefined while it loads. */
export function useCards(kind: PageKind, inSight: boolean) {
  // Out of sight, it would read every show again for each star given.
  const shows = useShowRowsQuery(undefined, { skip: !inSight || kind !== 'show' });
  const venues = useVenuesQuery(undefined, { skip: kind === 'show' });
  const bookers = useBookersQuery(undefined, { skip: kind !== 'booker' });
  const cardsOf: Record<PageKind, () => Card[] | undefined> = {
    show: () =>
      shows.data?.map((row) => ({
        id: row.id,
        title: showName(row),
        figures: showFigures(row),
        preview: row.venueName ? row.setName : undefined,
        trailing: <ShowStars stars={meanOfGiven(row.stars)} />,
      })),
    venue: () => venues.data?.map(({ id, name, city }) => ({ id, title: name, figures: city })),
    booker: () =>
      bookers.data?.map(({ id, name, contact, venueIds }) => ({
        id,
        title: name,
        figures: joined(...(venues.data ?? []).map((it) => venueIds.includes(it.id) && it.name)),
        preview: contact,
      })),
  };
  const { error, refetch } = { show: shows, venue: venues, booker: bookers }[kind];
  return { cards: cardsOf[kind](), error, refetch };
}
