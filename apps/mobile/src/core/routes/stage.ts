import type { Route } from './route';

export const PRACTICE_ROUTES: Route[] = [
  {
    name: 'Practice',
    path: 'practice',
    title: 'stage:practice.title',
    screen: {
      load: () => import('@/components/screens/PracticeScreen').then((file) => file.PracticeScreen),
    },
  },
  {
    name: 'PracticeResult',
    path: 'practice/:runId',
    title: 'stage:result.title',
    screen: {
      load: () =>
        import('@/components/screens/PracticeResultScreen').then(
          (file) => file.PracticeResultScreen,
        ),
    },
  },
];

export const LIVE_ROUTE: Route = {
  name: 'Live',
  path: 'live',
  title: 'stage:live.title',
  screen: { load: () => import('@/components/screens/LiveScreen').then((file) => file.LiveScreen) },
};
