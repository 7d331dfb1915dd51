import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider, useSelector } from 'react-redux';
import { FeedbackProvider } from '@/components/common/FeedbackProvider';
import { LockProvider } from '@/components/lock/LockProvider';
import { selectSettings } from '@/stores/settingsSlice';
import type { AppStore } from '@/stores/store';
import { Appearance } from './Appearance';

interface AppProvidersProps {
  store: AppStore;
  children: ReactNode;
}

/** All that a screen needs above it, navigation aside. */
export function AppProviders({ store, children }: AppProvidersProps) {
  return (
    <Provider store={store}>
      <StoredAppearance>
        <GestureHandlerRootView style={styles.fill}>
          <LockProvider>
            <FeedbackProvider>{children}</FeedbackProvider>
          </LockProvider>
        </GestureHandlerRootView>
      </StoredAppearance>
    </Provider>
  );
}

function StoredAppearance({ children }: { children: ReactNode }) {
  return <Appearance settings={useSelector(selectSettings)}>{children}</Appearance>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
