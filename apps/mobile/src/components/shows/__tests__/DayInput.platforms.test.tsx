import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createShow } from '@/services/shows/createShow';
import { renderApp } from '@/test-utils/renderApp';
import { testDevice } from '@/test-utils/testDevice';

async function openPicker() {
  const field = await screen.findByTestId('show-date');
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType(DateTimePicker).props;
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue();
  fireEvent.press(field);
  return open.mock.lastCall[0];
}

test("the phone's picker opens on the show's day, and saves the local day that is picked", async () => {
  const device = await testDevice();
  const startedAt = new Date(2027, 0, 4, 23, 50).getTime();
  await device.notebook.write((tx) => createShow(tx, { id: 'show', startedAt }));
  await renderApp({ device, url: '/shows/show' });

  const picker = await openPicker();
  expect(picker.value.toDateString()).toBe('Mon Jan 04 2027');
  picker.onValueChange({}, new Date(2026, 11, 31, 23, 30));
  await waitFor(async () => {
    const show = await device.notebook.read((db) => db.get('show', 'show'));
    expect(show.date).toBe('2026-12-31');
  });
});
