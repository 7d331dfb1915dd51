import type { Route } from './route';

/** The first is the tab's root. */
export const SETS_ROUTES: Route[] = [
  {
    name: 'Sets',
    path: 'sets',
    title: 'sets:title',
    screen: {
      load: () => import('@/components/screens/SetsScreen').then((file) => file.SetsScreen),
    },
    nothingOpen: {
      icon: 'list',
      title: 'sets:list.nothingOpenTitle',
      body: 'sets:list.nothingOpenBody',
    },
  },
  {
    name: 'Set',
    path: 'sets/:setId',
    title: 'sets:setTitle',
    screen: { load: () => import('@/components/screens/SetScreen').then((file) => file.SetScreen) },
    // The library picker stands where the list would.
    fullWidth: true,
  },
];
