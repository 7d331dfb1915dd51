// Stand-ins for the native halves of libraries. Nothing of the app's own is mocked here.
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digest: async (algorithm: string, bytes: Uint8Array) =>
    Uint8Array.from(jest.requireActual('node:crypto').hash(algorithm, bytes, 'buffer')).buffer,
}));

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// FlashList's own Jest set-up names an export that it lacks, so only its measuring is replaced.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: viewport,
    measureFirstChildLayout: viewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 68 }),
  };
});

// Icons would otherwise redraw when their font arrives, after the test has moved on.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = jest.requireActual('../../app.config').default;
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

// It looks for its native views when it is switched on. On a phone it is on already.
jest.mock('react-native-screens', () => ({
  ...jest.requireActual('react-native-screens'),
  enableScreens: () => undefined,
}));

// The default of one second is too short for a busy two-core machine.
configure({ asyncUtilTimeout: 10_000 });

// Jest runs no web view. `bodyPage.ts` speaks for the page that it would hold.
jest.mock('@expo/dom-webview', () => ({ WebView: () => null }));
jest.mock('expo/src/dom/base', () => ({ getBaseURL: () => 'www.bundle' }));

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

// On Android the date picker asks for its four dialogs as it is imported.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

jest.mock('expo-audio', () => jest.requireActual('./playerMocks').audio);
jest.mock('expo-video', () => jest.requireActual('./playerMocks').video);

jest.mock('expo-alternate-app-icons', () => ({
  supportsAlternateIcons: true,
  getAppIconName: () => null,
  setAlternateAppIcon: jest.fn(async (name: string | null) => name),
}));
jest.mock('expo-quick-actions', () => ({
  setItems: async () => {},
  addListener: () => ({ remove() {} }),
}));
jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(async () => {}),
  getSharedPayloads: jest.fn(() => []),
  clearSharedPayloads: jest.fn(),
}));
