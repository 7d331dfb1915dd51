import type { Route } from './route';

/** These open on whichever tab is showing, so Back returns to the same place. */
export const EDITOR_ROUTES: Route[] = [
  {
    name: 'Bit',
    path: 'bits/:bitId',
    title: 'editor:title',
    screen: { load: () => import('@/components/screens/BitScreen').then((file) => file.BitScreen) },
  },
];
