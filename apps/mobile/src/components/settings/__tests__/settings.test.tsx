import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { readTrashKeys } from '@/services/db/trash';
import { DEFAULT_SETTINGS, loadDeviceSettings } from '@/services/device/deviceSettings';
import { createBit } from '@/services/material/createBit';
import { readPace } from '@/services/material/pace';
import { renderApp } from '@/test-utils/renderApp';
import { testDevice } from '@/test-utils/testDevice';
import { parsePace } from '../parsePace';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

async function typePace(text) {
  fireEvent.changeText(await screen.findByTestId('pace-input'), text);
  fireEvent(screen.getByTestId('pace-input'), 'blur');
}

test('a pace is a whole number from 40 to 400', () => {
  expect(['40', ' 400 ', '１８０'].map(parsePace)).toEqual([40, 400, 180]);
  for (const text of ['', '39', '401', '150.5', '-150', '1e2', '0x90', 'fast']) {
    expect(parsePace(text)).toBeNull();
  }
});

test('the pace is kept in the notebook, and a bad one changes nothing', async () => {
  const { device } = await renderApp({ url: '/settings' });
  await typePace('180');
  await waitFor(async () => expect(await device.notebook.read(readPace)).toBe(180));
  await typePace('9');
  await screen.findByText('Type a whole number from 40 to 400. Keeping 180.');
  expect(await device.notebook.read(readPace)).toBe(180);
});

test('appearance and haptics survive a relaunch, and haptics off is silent', async () => {
  const app = await renderApp({ url: '/settings' });
  for (const name of ['Dark', 'Teal', 'Typewriter']) await press('radio', name);
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(3);
  await press('switch', /Haptics/);

  await app.relaunch('/settings');
  for (const name of ['Dark', 'Teal', 'Typewriter']) {
    await screen.findByRole('radio', { name, checked: true });
  }
  expect(screen.getByText('Speaking pace')).toHaveStyle({ color: '#FFFFFF' });
  Haptics.impactAsync.mockClear();
  await press('radio', 'Light');
  expect(Haptics.impactAsync).not.toHaveBeenCalled();
});

test('a damaged setting falls back alone, and damaged storage to the defaults', async () => {
  await AsyncStorage.setItem('settings', JSON.stringify({ theme: 'dark', accent: 'plaid' }));
  expect(await loadDeviceSettings()).toEqual({ ...DEFAULT_SETTINGS, theme: 'dark' });
  for (const damaged of ['{"theme":', 'null']) {
    await AsyncStorage.setItem('settings', damaged);
    expect(await loadDeviceSettings()).toEqual(DEFAULT_SETTINGS);
  }
});

test('a setting that cannot be kept says why', async () => {
  await renderApp({ url: '/settings' });
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('QuotaExceededError'));
  await press('radio', 'Dark');
  await screen.findByText(/^Not saved\. This device is out of space/);
});

test('erasing waits for the typed word, then empties the notebook', async () => {
  const device = await testDevice();
  await device.notebook.write((tx) => createBit(tx, {}, { body: 'Gate B' }));
  const bits = () => device.notebook.read((db) => db.all('bit'));
  await renderApp({ device, url: '/settings' });
  await press('button', 'Erase library');
  expect(await screen.findByTestId('confirm-accept')).toBeDisabled();
  await press('button', 'Cancel');
  expect(await bits()).toHaveLength(1);

  await press('button', 'Erase library');
  fireEvent.changeText(await screen.findByTestId('confirm-word'), 'erase ');
  await press('button', 'Erase everything');
  await screen.findByText('Library erased');
  expect(await bits()).toEqual([]);
});

test('Trash restores one bit, and destroys the rest only after asking', async () => {
  const device = await testDevice();
  await device.notebook.write((tx) => {
    for (const body of ['Gate B', 'Hack premise']) {
      tx.put('bit', { ...createBit(tx, {}, { body }).bit, deleted: true });
    }
  });
  await renderApp({ device, url: '/settings/trash' });
  await press('button', 'Restore Gate B');
  await screen.findByText('1 item');

  await press('button', 'Empty Trash');
  await press('button', 'Cancel');
  expect(await device.notebook.read(readTrashKeys)).toHaveLength(1);
  await press('button', 'Empty Trash');
  fireEvent.press(await screen.findByTestId('confirm-accept'));
  await screen.findByText('Trash is empty');
  expect(await device.notebook.read((db) => db.all('version'))).toMatchObject([{ body: 'Gate B' }]);
});
