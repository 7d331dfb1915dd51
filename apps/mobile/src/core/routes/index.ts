import type { IconName } from '@/components/ui/Icon';
import { EDITOR_ROUTES } from './editor';
import { INBOX_ROUTES, SHARING_ROUTES } from './inbox';
import { LIBRARY_ROUTES } from './library';
import { PLAYER_ROUTE, RECORDINGS_ROUTE } from './recordings';
import type { Route } from './route';
import { SETS_ROUTES } from './sets';
import { SETTINGS_ROUTES } from './settings';
import { SHOWS_ROUTES } from './shows';
import { LIVE_ROUTE, PRACTICE_ROUTES } from './stage';
import { TV_ROUTE } from './tv';

export interface Tab {
  name: string;
  icon: IconName;
  activeIcon: IconName;
  /** The first is the tab's root, and its title is the tab's label. */
  routes: [Route, ...Route[]];
}

const tab = (
  name: string,
  icon: IconName,
  activeIcon: IconName,
  [root, ...rest]: Route[],
): Tab[] => (root ? [{ name, icon, activeIcon, routes: [root, ...rest] }] : []);

export const TABS = [
  tab('LibraryTab', 'book-outline', 'book', LIBRARY_ROUTES),
  tab('SetsTab', 'mic-outline', 'mic', SETS_ROUTES),
  tab('ShowsTab', 'star-outline', 'star', [...SHOWS_ROUTES, RECORDINGS_ROUTE]),
  tab('InboxTab', 'mail-outline', 'mail', INBOX_ROUTES),
  tab('SettingsTab', 'settings-outline', 'settings', SETTINGS_ROUTES),
].flat();

/** In every tab's stack. A link opens them in the first tab. */
export const SHARED_ROUTES: Route[] = [
  ...EDITOR_ROUTES,
  ...SHARING_ROUTES,
  ...PRACTICE_ROUTES,
  PLAYER_ROUTE,
];

/** Above the tabs, with the whole window to themselves. */
export const FULL_SCREEN_ROUTES: Route[] = [LIVE_ROUTE, TV_ROUTE];

export const ALL_ROUTES = [
  ...TABS.flatMap(({ routes }) => routes),
  ...SHARED_ROUTES,
  ...FULL_SCREEN_ROUTES,
];

export const routeNamed = (name: string) => ALL_ROUTES.find((route) => route.name === name);

/** The tab that a route opens in when it is asked for from outside. */
export function homeTabOf(name: string): Tab | undefined {
  const lists = (routes: Route[]) => routes.some((route) => route.name === name);
  return lists(SHARED_ROUTES) ? TABS[0] : TABS.find(({ routes }) => lists(routes));
}
