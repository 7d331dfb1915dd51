import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { App } from '@/core/App';
import { loadScreen, RouteScreen } from '@/core/navigation/RouteScreen';
import { ALL_ROUTES } from '@/core/routes';
import { openServices } from '@/services/openServices';
import config from '../../app.config';
import { testDevice, type TestDevice } from './testDevice';

// The one seam: the app opens the test's device instead of the phone's files.
jest.mock('@/services/openServices', () => ({ openServices: jest.fn() }));

const WINDOWS = { phone: { width: 390, height: 844 }, tablet: { width: 1280, height: 800 } };

interface Launch {
  /** A new, empty one unless given. */
  device?: TestDevice;
  /** The link that opens the app, as `/bits/abc`. */
  url?: string;
  size?: keyof typeof WINDOWS;
}

interface RunningApp {
  device: TestDevice;
  /** Closes the app, and starts it again on the same storage with a new store. */
  relaunch(url?: string): Promise<RunningApp>;
}

async function launch({ device, url, size }: Required<Launch>): Promise<RunningApp> {
  // The database answers in its own time, so updates outside `act` are the rule in a story.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const window = { ...WINDOWS[size], scale: 2, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`${config.scheme}:/${url}`);
  jest.mocked(openServices).mockResolvedValue(device);
  // Compiling a screen can take longer than a `findBy` waits.
  await Promise.all(ALL_ROUTES.map(loadScreen));

  const { unmount } = render(<App />);
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(RouteScreen)).not.toHaveLength(0));
  return {
    device,
    async relaunch(nextUrl = '/') {
      unmount();
      // Screens save as they unmount, and a read waits for those writes.
      await device.notebook.read(async () => undefined);
      return launch({ device: await device.relaunch(), url: nextUrl, size });
    },
  };
}

/** Starts the real app (root, navigation, store, SQLite), and resolves once a screen is showing. */
export async function renderApp({ device, url = '/', size = 'phone' }: Launch = {}) {
  return launch({ device: device ?? (await testDevice()), url, size });
}

afterEach(() => AsyncStorage.clear());
