import type { Route } from './route';

/** The first is the tab's root. */
export const SHOWS_ROUTES: Route[] = [
  {
    name: 'Shows',
    path: 'shows',
    title: 'shows:title',
    screen: {
      load: () => import('@/components/screens/ShowsScreen').then((file) => file.ShowsScreen),
    },
    nothingOpen: {
      icon: 'star-outline',
      title: 'shows:nothingOpen.title',
      body: 'shows:nothingOpen.body',
    },
  },
  {
    name: 'Show',
    path: 'shows/:showId',
    title: 'shows:show.title',
    screen: {
      load: () => import('@/components/screens/ShowScreen').then((file) => file.ShowScreen),
    },
  },
  {
    name: 'Venue',
    path: 'venues/:venueId',
    title: 'shows:venue.title',
    screen: {
      load: () => import('@/components/screens/VenueScreen').then((file) => file.VenueScreen),
    },
  },
  {
    name: 'Booker',
    path: 'bookers/:bookerId',
    title: 'shows:booker.title',
    screen: {
      load: () => import('@/components/screens/BookerScreen').then((file) => file.BookerScreen),
    },
  },
];
