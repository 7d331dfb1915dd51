import {
  CommonActions,
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import Constants from 'expo-constants';
import { ALL_ROUTES, homeTabOf, SHARED_ROUTES, TABS, type Tab } from '../routes';
import { paramsToOpenInTab, type Destination } from './routers';

export const TABS_ROUTE = 'Tabs';

type AnyState = Parameters<typeof getPathFromState>[0];

// A path names one screen, whichever tab holds it, so paths are matched without the nesting.
const flat = { screens: Object.fromEntries(ALL_ROUTES.map(({ name, path }) => [name, path])) };

/** A parameter that is repeated arrives as a list, and one with no value as null. */
const asText = (params: object) =>
  Object.fromEntries(
    Object.entries(params).flatMap(([name, value]) =>
      value === undefined ? [] : [[name, [value].flat().join('\n')]],
    ),
  );

function screenAt(path: string) {
  try {
    const found = getStateFromPath(path, flat)?.routes[0];
    return found && { name: found.name, params: found.params && asText(found.params) };
  } catch (error) {
    if (error instanceof URIError) return undefined;
    throw error;
  }
}

function stateForStack(tab: Tab, routes: Destination[]) {
  const stack = { index: routes.length - 1, routes };
  return { routes: [{ name: TABS_ROUTE, state: { routes: [{ name: tab.name, state: stack }] } }] };
}

/** A deep link gets its tab's root beneath it, so that Back has somewhere to go. */
export function stateForPath(path: string) {
  const screen = screenAt(path);
  if (!screen) return undefined;
  const tab = homeTabOf(screen.name);
  if (!tab) return { index: 1, routes: [{ name: TABS_ROUTE }, screen] };
  const root = tab.routes[0].name;
  return stateForStack(tab, screen.name === root ? [screen] : [{ name: root }, screen]);
}

export function pathForState(state: AnyState): string {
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

/** The addresses of the stack that is showing, from its root up. */
export function trailOf(state: AnyState): string[] {
  const inner = state.routes[state.index ?? state.routes.length - 1]?.state;
  if (inner) return trailOf(inner);
  return state.routes.map(({ name, params }) => pathForState({ routes: [{ name, params }] }));
}

/** Rebuilds a tab's stack, so that a bit opened from a set has that set beneath it again. */
export function stateForTrail(trail: string[]) {
  const screens = trail.flatMap((path) => screenAt(path) ?? []);
  const tab = TABS.find(({ routes }) => routes[0].name === screens[0]?.name);
  const opensHere = ({ name }: Destination) =>
    [...(tab?.routes ?? []), ...SHARED_ROUTES].some((route) => route.name === name);
  if (!tab || !screens.every(opensHere)) return undefined;
  // A capture link left in the stack would make its bit, or start its recording, a second time.
  return screens.some(({ name }) => name === 'Capture') ? undefined : stateForStack(tab, screens);
}

/** Opens a screen from outside the navigators, and leaves the other tabs as they are. */
export function actionToOpen(screen: Destination) {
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
