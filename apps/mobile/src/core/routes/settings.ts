import type { Route } from './route';

/** The first is the tab's root. */
export const SETTINGS_ROUTES: Route[] = [
  {
    name: 'Settings',
    path: 'settings',
    title: 'common:tabs.settings',
    screen: {
      load: () => import('@/components/screens/SettingsScreen').then((file) => file.SettingsScreen),
    },
  },
  {
    name: 'Trash',
    path: 'settings/trash',
    title: 'settings:trash.title',
    screen: {
      load: () => import('@/components/screens/TrashScreen').then((file) => file.TrashScreen),
    },
  },
];
