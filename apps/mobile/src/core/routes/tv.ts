import type { Route } from './route';

export const TV_ROUTE: Route = {
  name: 'Tv',
  path: 'tv',
  title: 'tv:title',
  screen: { load: () => import('@/components/screens/TvScreen').then((file) => file.TvScreen) },
};
