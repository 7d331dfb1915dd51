import {
  CommonActions,
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import Constants from 'expo-constants';
import { ALL_ROUTES, homeTabOf, TABS } from '../routes';
import { paramsToOpenInTab } from './routers';

export const TABS_ROUTE = 'Tabs';

// A path names one screen, whichever tab holds it, so paths are matched without the nesting.
const flat = { screens: Object.fromEntries(ALL_ROUTES.map(({ name, path }) => [name, path])) };

function screenAt(path: string) {
  try {
    return getStateFromPath(path, flat)?.routes[0];
  } catch (error) {
    if (error instanceof URIError) return undefined;
    throw error;
  }
}

/** A deep link gets its tab's root beneath it, so that Back has somewhere to go. */
export function stateForPath(path: string) {
  const found = screenAt(path);
  if (!found) return undefined;
  const screen = { name: found.name, params: found.params };
  const tab = homeTabOf(screen.name);
  if (!tab) return { index: 1, routes: [{ name: TABS_ROUTE }, screen] };
  const root = tab.routes[0].name;
  const routes = screen.name === root ? [screen] : [{ name: root }, screen];
  const stack = { index: routes.length - 1, routes };
  return { routes: [{ name: TABS_ROUTE, state: { routes: [{ name: tab.name, state: stack }] } }] };
}

export function pathForState(state: Parameters<typeof getPathFromState>[0]): string {
  const focused = findFocusedRoute(state);
  // A navigator has no state of its own until something happens in it.
  const unopened =
    focused?.name === TABS_ROUTE ? TABS[0] : TABS.find((tab) => tab.name === focused?.name);
  if (!focused || unopened) return `/${(unopened ?? TABS[0])?.routes[0].path ?? ''}`;
  // Only text survives a trip through an address. A flag such as `isNew` is for this visit alone.
  const params = Object.entries(focused.params ?? {}).filter(
    ([, value]) => typeof value === 'string',
  );
  return getPathFromState(
    { routes: [{ name: focused.name, params: Object.fromEntries(params) }] },
    flat,
  );
}

/** Opens a screen from outside the navigators, and leaves the other tabs as they are. */
export function actionToOpen(screen: { name: string; params?: object }) {
  const tab = homeTabOf(screen.name);
  return tab
    ? CommonActions.navigate(
        TABS_ROUTE,
        { screen: tab.name, params: paramsToOpenInTab(screen) },
        { pop: true },
      )
    : CommonActions.navigate(screen.name, screen.params);
}

export const linking: LinkingOptions<ParamListBase> = {
  prefixes: [`${Constants.expoConfig?.scheme}://`],
  getStateFromPath: stateForPath,
  getPathFromState: pathForState,
  // For a link that arrives while the app runs.
  getActionFromState(state) {
    const screen = findFocusedRoute(state);
    if (!screen) return undefined;
    return actionToOpen(screen) as ReturnType<NonNullable<typeof linking.getActionFromState>>;
  },
};
