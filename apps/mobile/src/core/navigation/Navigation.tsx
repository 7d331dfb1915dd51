import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCloudRounds } from '@/hooks/useCloud';
import { useRunningHearing } from '@/hooks/useHearing';
import { useIsWide } from '@/hooks/useIsWide';
import { useRecordingRecovery } from '@/hooks/useRecorder';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useServices } from '@/hooks/useServices';
import { AREAS } from '@/i18n';
import { useTheme } from '@/theme';
import { useOutside } from '../outside/useOutside';
import { ALL_ROUTES, FULL_SCREEN_ROUTES, SHARED_ROUTES, TABS } from '../routes';
import { EDITOR_ROUTES } from '../routes/editor';
import { keepTrail, stateBeforeReload } from './lastTrail';
import { linking, TABS_ROUTE } from './links';
import { routeAcrossTabs } from './routers';
import { loadScreen, RouteScreen } from './RouteScreen';
import { StageCover } from './StageCover';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';

/** By then the first screen has asked the notebook for what it shows. */
const PRELOAD_AFTER_MS = 100;

const Root = createNativeStackNavigator<ParamListBase>();
const Tabs = createBottomTabNavigator<ParamListBase>();
const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

function TabScreens({ route }: { route: { name: string } }) {
  const { t } = useTranslation(AREAS);
  const wide = useIsWide();
  const still = useReducedMotion();
  const { routes } = TABS.find((tab) => tab.name === route.name)!;
  return (
    <TabStack.Navigator
      initialRouteName={routes[0].name}
      screenOptions={{ headerShown: false, animation: wide || still ? 'none' : 'default' }}
    >
      {[...routes, ...SHARED_ROUTES].map(({ name, title }) => (
        <TabStack.Screen
          key={name}
          name={name}
          component={RouteScreen}
          options={{ title: t(title) }}
        />
      ))}
    </TabStack.Navigator>
  );
}

function FullScreen(props: ComponentProps<typeof RouteScreen>) {
  return (
    <View role="main" style={{ flex: 1 }}>
      <RouteScreen {...props} />
    </View>
  );
}

function AllTabs() {
  const wide = useIsWide();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      backBehavior="history"
      UNSTABLE_router={routeAcrossTabs}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} component={TabScreens} />
      ))}
    </Tabs.Navigator>
  );
}

function usePreloadedScreens() {
  const { notebook } = useServices();
  useEffect(() => {
    let isMounted = true;
    const timer = setTimeout(async () => {
      // Reads take turns, so this one ends once the first screen has its rows.
      await notebook.read(async () => undefined);
      // One at a time, the likeliest first, so that a tap never waits behind all of them.
      for (const route of new Set([...EDITOR_ROUTES, ...ALL_ROUTES])) {
        // A screen that fails to load here tries again, and reports, when it is opened.
        if (isMounted) await loadScreen(route).catch(() => undefined);
      }
    }, PRELOAD_AFTER_MS);
    return () => {
      isMounted = false;
      clearTimeout(timer);
    };
  }, [notebook]);
}

export function Navigation() {
  const { t } = useTranslation(AREAS);
  const { scheme, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.page },
    }),
    [scheme, colors],
  );
  const [initialState] = useState(stateBeforeReload);
  usePreloadedScreens();
  useCloudRounds();
  useRunningHearing();
  useRecordingRecovery();
  useOutside();
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={initialState}
      onStateChange={keepTrail}
      documentTitle={{
        formatter: (options) => [options?.title, t('appName')].filter(Boolean).join(' · '),
      }}
    >
      <StageCover>
        <Root.Navigator screenOptions={{ headerShown: false }}>
          <Root.Screen name={TABS_ROUTE} component={AllTabs} />
          {FULL_SCREEN_ROUTES.map(({ name, title }) => (
            <Root.Screen
              key={name}
              name={name}
              component={FullScreen}
              options={{ title: t(title) }}
            />
          ))}
        </Root.Navigator>
      </StageCover>
    </NavigationContainer>
  );
}
