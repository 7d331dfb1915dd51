import { bitEntry } from '@notebook/domain/sets/arrange';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createBit } from '@/services/material/createBit';
import { createSet } from '@/services/sets/writeSet';
import { renderApp } from '@/test-utils/renderApp';
import { testDevice } from '@/test-utils/testDevice';

const press = async (testId, index = 0) =>
  fireEvent.press((await screen.findAllByTestId(testId))[index]);
const type = async (testId, text) => fireEvent.changeText(await screen.findByTestId(testId), text);
const expectTexts = (testId, patterns) =>
  waitFor(() => {
    const found = screen.queryAllByTestId(testId);
    expect(found).toHaveLength(patterns.length);
    patterns.forEach((pattern, index) => expect(found[index]).toHaveTextContent(pattern));
  });

async function deviceWithSet() {
  const device = await testDevice();
  const alternates = [
    { id: 'one', text: 'fountain' },
    { id: 'two', text: 'water feature' },
  ];
  const spans = [
    { id: 's', start: 14, end: 27, detached: false, activeAlternateId: 'two', alternates },
  ];
  await device.notebook.write((tx) => {
    createBit(tx, { id: 'damp' }, { id: 'a', body: 'The damp is a water feature.', spans });
    createBit(tx, { id: 'gym' }, { id: 'b', body: 'My gym sent a card.' });
    const entries = [bitEntry('e1', 'damp', 'a'), bitEntry('e2', 'gym', 'b')];
    createSet(tx, { id: 'set', name: 'Friday five', entries });
  });
  return device;
}

async function logShowAt(venue) {
  await press('show-new');
  await press('show-set-option');
  await press('show-venue');
  await type('name-search', venue);
  await press('name-add');
  await expectTexts('show-venue', [new RegExp(venue)]);
}

test('an alternate rated in a show has that track record, until the show is deleted', async () => {
  let app = await renderApp({ device: await deviceWithSet(), url: '/shows' });
  await logShowAt('The Cellar');
  await press('alternate-star-2');
  await press('alternate-star-4');
  await press('bit-star-5');
  await type('show-notes', 'Low ceiling, big laughs');

  app = await app.relaunch('/bits/damp');
  await press('bit-details');
  await expectTexts('record-alternate', ['fountainNo ratings', /water feature.*4\.0 \(1\)/]);
  await expectTexts('record-show', [/The Cellar.*Version A.*5\.0/]);
  await press('record-show');
  expect(await screen.findByTestId('show-notes')).toHaveDisplayValue('Low ceiling, big laughs');
  await press('show-delete');
  await press('confirm-accept');
  await screen.findByText('Log your first show');

  app = await app.relaunch('/sets/set');
  await screen.findAllByTestId('set-entry');
  expect(screen.queryByText('5.0 (1)')).not.toBeOnTheScreen();

  app = await app.relaunch('/settings/trash');
  fireEvent.press(await screen.findByRole('button', { name: /Restore The Cellar/ }));
  await screen.findByText('Trash is empty');
  await app.relaunch();
  await screen.findByText('5.0 (1)');
});

test('a set for a venue marks the bits told there, and not those skipped', async () => {
  const app = await renderApp({ device: await deviceWithSet(), url: '/shows' });
  await logShowAt('The Cellar');
  await press('bit-star-1', 1);
  await press('show-bit-skip', 1);

  await app.relaunch('/sets/set');
  await press('set-menu');
  await press('set-venue');
  await press('name-option');
  await expectTexts('set-venue-notice', [/For The Cellar\. 1 bit has been done there/]);
  const [damp, gym] = screen.getAllByTestId('set-entry');
  expect(within(damp).getByTestId('done-there')).toBeTruthy();
  expect(gym).not.toHaveTextContent(/Done there|1\.0/);
  await press('set-undo');
  await expectTexts('done-there', []);
});

test('a venue has its bookers and shows, and deleting it keeps both', async () => {
  await renderApp({ device: await deviceWithSet(), url: '/shows' });
  await logShowAt('The Cellar');
  await press('show-done');
  await press('list-venues');
  await press('venue-row');
  await expectTexts('venue-show', [/Friday five.*2 bits/]);
  await press('tie-booker');
  await type('name-search', 'Basement Promotions');
  await press('name-add');
  await screen.findByRole('checkbox', { checked: true });
  await press('name-done');
  await expectTexts('tied-booker', [/Basement Promotions/]);

  await press('venue-delete');
  await press('confirm-accept');
  await screen.findByText('Keep your rooms here');
  await press('list-bookers');
  await expectTexts('booker-row', [/Basement Promotions(?!.*Cellar)/]);
  await press('list-shows');
  await expectTexts('show-row', [/The Cellar/]);
});
