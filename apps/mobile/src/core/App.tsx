import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Appearance } from './Appearance';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './ErrorBoundary';
import { Navigation } from './navigation/Navigation';
import { StartupScreen } from './StartupScreen';
import { useStartup } from './useStartup';

export function App() {
  const { startup, settings, reopen } = useStartup();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {startup.phase === 'ready' ? (
        <AppProviders store={startup.store}>
          <ErrorBoundary>
            <Navigation />
          </ErrorBoundary>
        </AppProviders>
      ) : (
        settings && (
          <Appearance settings={settings}>
            <StartupScreen startup={startup} onReopen={reopen} />
          </Appearance>
        )
      )}
    </SafeAreaProvider>
  );
}
