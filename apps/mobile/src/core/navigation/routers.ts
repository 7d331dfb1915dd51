import {
  CommonActions,
  StackRouter,
  type NavigationAction,
  type NavigationState,
  type Router,
  type StackRouterOptions,
} from '@react-navigation/native';
import { homeTabOf } from '../routes';

export interface Destination {
  name: string;
  params?: object;
}

const destinationOf = (action: NavigationAction) =>
  action.type === 'NAVIGATE' || action.type === 'PUSH' ? (action.payload as Destination) : null;

/** `initial: false` keeps the tab's root beneath the screen. */
export const paramsToOpenInTab = ({ name, params }: Destination) => ({
  screen: name,
  params,
  initial: false,
});

/** A tab's stack. What its list opens replaces what it opened before, and the list is never pushed. */
export function TabStackRouter(options: StackRouterOptions): ReturnType<typeof StackRouter> {
  const router = StackRouter(options);
  return {
    ...router,
    getStateForAction(state, action, config) {
      const root = state.routes[0]!;
      const name = destinationOf(action)?.name;
      const restarts =
        name !== undefined &&
        state.routeNames.includes(name) &&
        (action.source === root.key || name === root.name);
      const from = restarts ? { ...state, index: 0, routes: [root] } : state;
      return router.getStateForAction(from, action, config);
    },
  };
}

/** Lets any screen open another tab's screen by its plain name. */
export function routeAcrossTabs<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, config) {
      const destination = destinationOf(action);
      const tab = destination && homeTabOf(destination.name);
      const routed = tab
        ? (CommonActions.navigate(tab.name, paramsToOpenInTab(destination)) as Action)
        : action;
      return router.getStateForAction(state, routed, config);
    },
  };
}
