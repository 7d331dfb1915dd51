import { ExpoSpeechRecognitionModule as Speech } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { openSpeechEngine as openIos } from '../speechEngine.ts';
import { openSpeechEngine as openAndroid } from '../speechEngine.android';

const mockPhone = {};
const mockListeners = {};

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({ recognisesOnDevice: () => mockPhone.installed.length > 0 }),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en' }],
}));
jest.mock('expo-file-system', () => ({
  File: class {
    write() {}
  },
}));
jest.mock('../../media/openMediaStore', () => ({ scratchFolder: () => ({ delete() {} }) }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    requestPermissionsAsync: async () => ({ granted: mockPhone.granted }),
    supportsOnDeviceRecognition: () => mockPhone.hasLocalEngine,
    getSupportedLocales: async () => ({
      locales: ['en-GB'],
      installedLocales: mockPhone.installed,
    }),
    getSpeechRecognitionServices: () => mockPhone.services,
    addListener(event, listener) {
      mockListeners[event] = listener;
      return { remove() {} };
    },
    start: jest.fn(() => mockListeners.end()),
  },
}));

const piece = [new Float32Array(16_000), new AbortController().signal];
const hear = async (open, allowCloud) =>
  (await open({ allowCloud, mayFetchLanguage: false }))(...piece);

async function expectRefusal(hearing, reason) {
  await expect(hearing).rejects.toMatchObject({ reason });
  expect(Speech.start).not.toHaveBeenCalled();
}

beforeEach(() => {
  Speech.start.mockClear();
  jest.spyOn(Platform, 'Version', 'get').mockImplementation(() => mockPhone.apiLevel);
  Object.assign(mockPhone, {
    granted: true,
    apiLevel: 34,
    hasLocalEngine: true,
    installed: ['en-GB'],
    services: ['com.example.listener', 'com.google.android.tts'],
  });
});

describe.each([
  ['iOS', openIos, 'notOnDevice'],
  ['Android', openAndroid, 'languageMissing'],
])('on %s', (_, open, reason) => {
  test.each([false, true])(
    'a phone that can recognise speech keeps it (cloud: %s)',
    async (allowCloud) => {
      await hear(open, allowCloud);
      expect(Speech.start.mock.calls).toMatchObject([[{ requiresOnDeviceRecognition: true }]]);
    },
  );

  test('a phone that lacks the language gets no sound until the cloud is allowed', async () => {
    mockPhone.installed = [];
    await expectRefusal(hear(open, false), reason);
    await hear(open, true);
    expect(Speech.start).toHaveBeenCalledTimes(1);
  });

  test('a refused permission starts nothing', async () => {
    mockPhone.granted = false;
    await expectRefusal(hear(open, true), 'denied');
  });
});

test('iOS stops when the language is removed between two pieces', async () => {
  const recognise = await openIos({ allowCloud: false, mayFetchLanguage: false });
  mockPhone.installed = [];
  await expectRefusal(recognise(...piece), 'notOnDevice');
});

test('Android refuses before version 13, and without an engine of its own', async () => {
  mockPhone.hasLocalEngine = false;
  await expectRefusal(hear(openAndroid, false), 'notOnDevice');
  mockPhone.apiLevel = 32;
  await expectRefusal(hear(openAndroid, true), 'unsupported');
});

test("Android's cloud is the platform's service and no other", async () => {
  mockPhone.installed = [];
  await hear(openAndroid, true);
  expect(Speech.start.mock.calls).toMatchObject([
    [{ androidRecognitionServicePackage: 'com.google.android.tts' }],
  ]);
  Speech.start.mockClear();
  mockPhone.services = ['com.example.listener'];
  await expectRefusal(hear(openAndroid, true), 'unsupported');
});
