import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { createElement, useContext, useEffect, useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { PushedHeader } from '@/components/common/PushedHeader';
import { AboveTabBarContext, Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useIsWide } from '@/hooks/useIsWide';
import { ErrorBoundary } from '../ErrorBoundary';
import { routeNamed } from '../routes';
import type { Route } from '../routes/route';

interface RouteScreenProps {
  route: { key: string; name: string };
}

type AnyScreen = ComponentType<RouteScreenProps>;

// Not React.lazy: Suspense holds its fallback for 300 ms, even when the code is already here.
const loaded = new Map<Route, AnyScreen>();

export async function loadScreen(route: Route): Promise<void> {
  if ('load' in route.screen) loaded.set(route, (await route.screen.load()) as AnyScreen);
}

const screenOf = (route: Route) =>
  'load' in route.screen ? loaded.get(route) : (route.screen as AnyScreen);

function LoadedScreen(props: RouteScreenProps) {
  const route = routeNamed(props.route.name)!;
  const [screen, setScreen] = useState(() => screenOf(route));
  useEffect(() => {
    if (screen) return;
    loadScreen(route).then(
      () => setScreen(() => screenOf(route)),
      (error: unknown) =>
        // Thrown from an update, so that the error boundary gets it.
        setScreen(() => {
          throw error;
        }),
    );
  }, [route, screen]);
  if (screen) return createElement(screen, props);
  return (
    <Screen>
      <Skeleton />
    </Screen>
  );
}

/** Draws whichever screen the route table names, with an error boundary of its own. */
export function RouteScreen(props: RouteScreenProps) {
  const isRoot = useNavigationState((state) => state.routes[0]?.key === props.route.key);
  const aboveTabBar = !useIsWide() && isRoot;
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  return (
    <AboveTabBarContext value={aboveTabBar}>
      <View style={{ flex: 1, marginBottom: aboveTabBar ? tabBarHeight : 0 }}>
        <ErrorBoundary header={!isRoot && <PushedHeader />}>
          <LoadedScreen {...props} />
        </ErrorBoundary>
      </View>
    </AboveTabBarContext>
  );
}
