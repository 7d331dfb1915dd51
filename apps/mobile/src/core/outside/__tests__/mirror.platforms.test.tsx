import { waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { createBit } from '@/services/material/createBit';
import { redrawWidget } from '@/services/outside/widgets.android';
import { addBitsToSet, createSet } from '@/services/sets/writeSet';
import { testDevice } from '@/test-utils/testDevice';
import { mirror } from '../mirror';

/** What each place outside the app holds now. */
let mockShown = {};
/** The names of the files that the watch has sent. */
const mockReceived = new Set();

jest.mock('@/services/outside/switches', () => ({ isOn: () => true }));
jest.mock('@/services/media/openMediaStore', () => ({}));
jest.mock('@bacons/apple-targets', () => {
  let stored;
  return {
    ExtensionStorage: class {
      get = () => stored;
      set = (key, json) => (stored = json);
      static reloadWidget = () => (mockShown.widget = stored);
    },
  };
});
jest.mock('react-native-android-widget', () => ({
  FlexWidget: 'Flex',
  TextWidget: 'Text',
  requestWidgetUpdate: ({ renderWidget }) => (mockShown.widget = JSON.stringify(renderWidget())),
}));
jest.mock('react-native-watch-connectivity', () => ({
  updateApplicationContext: ({ plans }) => (mockShown.watch = plans),
  watchEvents: { addListener: () => () => {} },
}));
jest.mock('expo-file-system', () => {
  class File {
    constructor(folder, name) {
      this.name = name;
    }
    write = (json) => (mockShown[this.name] = json);
    delete = () => mockReceived.delete(this.name);
  }
  class Directory {
    exists = true;
    list = () => [...mockReceived].map((name) => new File(this, name));
  }
  return { File, Directory, Paths: {} };
});

const start = (device, lockEnabled) =>
  mirror(device, { lockEnabled, cueSec: [0] }, async (work) => work());

/** The car's list is written last. */
async function afterRound(begin) {
  delete mockShown['car.json'];
  const result = await begin();
  await waitFor(() => expect(mockShown['car.json']).toBeDefined());
  return result;
}

const leaveApp = () => AppState.addEventListener.mock.calls.at(-1)[1]('background');

beforeEach(() => (mockShown = {}));

test('turning the lock on empties the widget, the watch and the car, and edits stay out', async () => {
  const device = await testDevice();
  await device.notebook.write(async (tx) => {
    const { bit } = createBit(tx, { title: 'Landlord' }, { body: 'He texts in invoices.' });
    await addBitsToSet(tx, createSet(tx, { name: 'Tight five' }).id, [bit.id]);
  });
  const stopOpen = await start(device, false);
  await afterRound(leaveApp);
  expect(mockShown.widget).toMatch(/Tight five.*Landlord/);
  expect(/Landlord/.test(mockShown.watch)).toBe(Platform.OS === 'ios');
  stopOpen();

  // Timers that never fire: hiding must not wait for one.
  const later = jest.spyOn(globalThis, 'setTimeout').mockImplementation(() => 0);
  const starting = start(device, true).finally(() => later.mockRestore());
  const stop = await afterRound(() => starting);
  expect(mockShown.widget).toMatch(/Hidden by the app lock/);
  await device.notebook.write((tx) => createSet(tx, { name: 'Brunch' }));
  await afterRound(leaveApp);
  stop();

  // Android's launcher also asks while the app is closed.
  const renderWidget = (tree) => (mockShown.redrawn = tree);
  await redrawWidget({ widgetInfo: { widgetName: 'CurrentSet' }, renderWidget });
  expect(JSON.stringify(mockShown)).not.toMatch(/Tight|Landlord|Brunch/);
});

test('an iPhone logs what the watch has left, also with the lock on', async () => {
  const device = await testDevice();
  mockReceived.add('300000.run-1.1799150400000..show');
  (await afterRound(() => start(device, true)))();
  const count = Platform.OS === 'ios' ? 1 : 0;
  expect(await device.notebook.read((db) => db.all('show'))).toHaveLength(count);
  expect(mockReceived.size).toBe(1 - count);
});
