import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { printAsync } from 'expo-print';
import { AccessibilityInfo } from 'react-native';
import { createBit } from '@/services/material/createBit';
import { addBitsToSet, createSet } from '@/services/sets/writeSet';
import { renderApp } from '@/test-utils/renderApp';
import { testDevice } from '@/test-utils/testDevice';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const press = async (testID) => fireEvent.press(await screen.findByTestId(testID));
const expectText = (testID, text) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));
const entry = (index) => screen.getAllByTestId('set-entry')[index];
const entryButton = (index) => within(entry(index)).getAllByRole('button')[0];

async function withBits() {
  const device = await testDevice();
  const bits = await device.notebook.write((tx) =>
    Object.entries({ Airports: 60, Dentist: 90, Landlord: 120 }).map(([title, targetSec]) =>
      createBit(tx, { title }, { name: 'Clean', body: `A word on ${title}.`, targetSec }),
    ),
  );
  return { device, bits };
}

async function openFullSet() {
  const { device, bits } = await withBits();
  const setId = await device.notebook.write(async (tx) => {
    const { id } = createSet(tx, { name: 'Tuesday' });
    await addBitsToSet(
      tx,
      id,
      bits.map(({ bit }) => bit.id),
    );
    return id;
  });
  const app = await renderApp({ device, url: `/sets/${setId}` });
  await expectText('set-total', '4:30');
  return { app, notebook: device.notebook, bits, setId };
}

test('bits of 60, 90 and 120 s against 240 s read 4:30 and long, also after a relaunch', async () => {
  const app = await renderApp({ device: (await withBits()).device, url: '/sets' });
  await press('set-new');
  fireEvent.changeText(await screen.findByTestId('set-target'), '240s');
  fireEvent(screen.getByTestId('set-target'), 'submitEditing');
  await press('set-add');
  for (const row of await screen.findAllByTestId('picker-row')) fireEvent.press(row);
  await expectText('picker-total', '4:30 of 4:00');
  await press('picker-done');
  await expectText('set-state', '0:30 long');
  await press('back');
  await expectText('set-row', /4:30 of 4:00 · 3 bits.*0:30 long/);

  await app.relaunch('/sets');
  await press('set-row');
  await expectText('set-total', '4:30');
  await expectText('set-state', '0:30 long');
});

test('a set built on Clean stays Clean when Blue becomes active, until it is switched', async () => {
  const { notebook, bits } = await openFullSet();
  const [{ bit, version }] = bits;
  await notebook.write(async (tx) => {
    tx.put('version', { ...version, id: 'blue', name: 'Blue', body: 'Ruder.', targetSec: 30 });
    await tx.patch('bit', [bit.id], { activeVersionId: 'blue' });
  });
  await waitFor(() => expect(entry(0)).toHaveTextContent(/1:00 · Clean.*Blue is active/));
  await press('set-menu');
  await press('set-print-script');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  expect(jest.mocked(printAsync).mock.lastCall[0].html).toContain('A word on Airports.');

  await press('set-switch-all');
  await expectText('set-total', '4:00');
  await press('set-undo');
  fireEvent.press(entryButton(0));
  await expectText('entry-words', 'A word on Airports.');
  await press('entry-switch');
  await expectText('entry-words', 'Ruder.');
});

test('crowd work joins ahead of the closer, and a screen reader moves it', async () => {
  await openFullSet();
  fireEvent.press(entryButton(0));
  await press('entry-closer');
  await press('entry-bench-or-back');
  await press('set-undo');
  await expectText('set-closer', 'The closer must start by 4:00');

  await press('set-add-slot');
  fireEvent.changeText(await screen.findByTestId('slot-length'), '3h');
  await press('slot-save');
  await screen.findByText('A length runs from 1 second to 2 hours.');
  fireEvent.changeText(screen.getByTestId('slot-length'), '30');
  await press('slot-save');
  await expectText('set-state', 'On target');

  fireEvent(entryButton(2), 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Crowd work is now 2 of 4. 5:00 of 5:00, On target.',
    ),
  );
  await press('set-menu');
  await press('set-copy-list');
  await screen.findByText('Copied as plain text.');
  expect(jest.mocked(setStringAsync).mock.lastCall[0]).toContain(
    '0:00  Dentist (1:30)\n1:30  Crowd work (0:30)\n2:00  Landlord (2:00)\n4:00  Airports (1:00)',
  );
});

test('a set is duplicated, renamed, found, deleted after asking, and brought back', async () => {
  await openFullSet();
  await press('back');
  await press('set-row-menu');
  await press('set-duplicate');
  fireEvent.press(await screen.findByLabelText('Options for Tuesday copy'));
  await press('set-rename');
  fireEvent.changeText(await screen.findByTestId('prompt-input'), 'Café gig');
  await press('prompt-save');
  await screen.findByLabelText('Options for Café gig');
  fireEvent.changeText(screen.getByTestId('sets-search'), 'cafe');
  await expectText('set-row', /Café gig.*4:30 of 5:00/);

  await press('set-row-menu');
  await press('set-delete');
  await press('confirm-accept');
  await screen.findByText('No set has that name');
  await press('toast-action');
  await expectText('set-row', /Café gig/);
});

test('a bit is added to a set from its editor, with a notice of the repeat and an Undo', async () => {
  const { app, notebook, bits, setId } = await openFullSet();
  const entryCount = async () => (await notebook.read((db) => db.get('set', setId))).entries.length;
  await app.relaunch(`/bits/${bits[0].bit.id}`);
  await press('bit-to-set');
  await press('add-to-set-row');
  await waitFor(() => expect(screen.queryByTestId('add-to-set-row')).not.toBeOnTheScreen());
  await screen.findByText('Added to Tuesday, which now repeats a bit.');
  expect(await entryCount()).toBe(4);
  await press('toast-action');
  await waitFor(async () => expect(await entryCount()).toBe(3));
});
