import { bitEntry } from '@notebook/domain/sets/arrange';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createBit } from '@/services/material/createBit';
import { readResolvedSet } from '@/services/sets/readSet';
import { createSet } from '@/services/sets/writeSet';
import { bodyPage, expectBody, writeBody } from '@/test-utils/bodyPage';
import { renderApp } from '@/test-utils/renderApp';
import { testDevice } from '@/test-utils/testDevice';

const press = async (testId, index = 0) =>
  fireEvent.press((await screen.findAllByTestId(testId))[index]);

async function deviceWithBit(version = {}, more = (_tx) => undefined) {
  const device = await testDevice();
  await device.notebook.write((tx) => {
    createBit(tx, { id: 'bit' }, { id: 'a', body: 'The damp is a water feature.', ...version });
    more(tx);
  });
  return device;
}

test('the Library shows the active version, and switching back restores the first', async () => {
  let app = await renderApp({ device: await deviceWithBit(), url: '/bits/bit' });
  await press('version-new');
  await screen.findByRole('tab', { name: 'Version B', selected: true });
  await expectBody('The damp is a water feature.');
  writeBody('The damp pays no rent.');

  app = await app.relaunch();
  expect(await screen.findByTestId('bit-row')).toHaveTextContent(/water feature/);
  await press('bit-row');
  await press('version-option', 1);
  await press('version-activate');

  app = await app.relaunch();
  expect(await screen.findByTestId('bit-row')).toHaveTextContent(/pays no rent/);
  await press('bit-row');
  await press('version-option', 0);
  await expectBody('The damp is a water feature.');
  await press('version-activate');

  await app.relaunch();
  expect(await screen.findByTestId('bit-row')).toHaveTextContent(/water feature/);
});

test('deleting a version names the set that uses it, and Undo puts it back there', async () => {
  const device = await deviceWithBit({}, (tx) => {
    const version = { bitId: 'bit', body: 'B', formats: [], spans: [], targetSec: null };
    tx.put('version', { ...version, id: 'b', name: 'Clean', createdAt: tx.now + 1 });
    createSet(tx, { id: 'set', name: 'Friday five', entries: [bitEntry('entry', 'bit', 'a')] });
  });
  const entry = async () =>
    (await device.notebook.read((db) => readResolvedSet(db, 'set'))).entries[0];
  await renderApp({ device, url: '/bits/bit' });
  await press('version-menu');
  await press('version-delete');
  await screen.findByText('It is in the set Friday five, which will use version Clean instead.');
  await press('confirm-accept');
  await screen.findByRole('tab', { name: 'Version Clean, active' });
  expect(await entry()).toMatchObject({ versionId: 'a', version: { id: 'b' }, versionGone: true });

  fireEvent.press(await screen.findByText('Undo'));
  await screen.findByRole('tab', { name: 'Version A, active' });
  expect(await entry()).toMatchObject({ version: { id: 'a' }, versionGone: false });
});

test('the bit, each version and each alternate show their own stars', async () => {
  const alternates = [
    { id: 'one', text: 'fountain' },
    { id: 'two', text: 'water feature' },
  ];
  const span = { id: 's', start: 14, end: 27, detached: false, activeAlternateId: 'two' };
  const device = await deviceWithBit({ spans: [{ ...span, alternates }] }, (tx) => {
    const told = { id: 'told', bitId: 'bit', versionId: 'a', title: '', body: '', seconds: 3 };
    const snapshot = [{ ...told, stars: 3, alternates: [{ ...alternates[1], stars: 4 }] }];
    tx.put('show', { id: 'show', date: '2027-01-05', notes: '', snapshot, createdAt: 1 });
  });
  await renderApp({ device, url: '/bits/bit', size: 'tablet' });
  await within(await screen.findByTestId('record-bit')).findByText('3.0 (1)');
  expect(screen.getByTestId('record-version')).toHaveTextContent(/Version A.*3\.0 \(1\)/);
  const [first, second] = screen.getAllByTestId('record-alternate');
  expect(first).toHaveTextContent('fountainNo ratings');
  expect(second).toHaveTextContent(/water feature.*4\.0 \(1\)/);

  act(() => bodyPage().onAlternates('s'));
  const stars = await screen.findAllByTestId('alternate-record');
  expect(stars.map(({ props }) => props.children)).toEqual(['No ratings', '4.0 (1)']);
});

test('a save that fails says so, keeps the text, and goes through on a retry', async () => {
  const app = await renderApp({ device: await deviceWithBit(), url: '/bits/bit' });
  await screen.findByTestId('bit-title');
  const full = jest.spyOn(app.device.driver, 'run');
  full.mockRejectedValue(new Error('database or disk is full'));
  writeBody('The damp has the big room.');
  expect(await screen.findByTestId('save-failure')).toHaveTextContent(/out of space/);
  await expectBody('The damp has the big room.');

  full.mockRestore();
  await waitFor(() => expect(screen.queryByTestId('save-failure')).not.toBeOnTheScreen());
  const stored = await app.device.notebook.read((db) => db.get('version', 'a'));
  expect(stored.body).toBe('The damp has the big room.');
});

test('a bit cannot be made its own setup, and names the one that is chosen', async () => {
  const device = await deviceWithBit({}, (tx) => {
    createBit(tx, { id: 'setup', title: 'Landlord' }, {});
  });
  await renderApp({ device, url: '/bits/bit' });
  await press('bit-details');
  await press('callback-choose');
  const row = async (text) =>
    (await screen.findAllByTestId('callback-row')).find((it) => within(it).queryByText(text));
  fireEvent.press(await row(/damp/));
  await screen.findByText('A bit cannot call back to itself.');
  fireEvent.press(await row('Landlord'));
  await press('bit-details');
  expect(await screen.findByTestId('callback-setup')).toHaveTextContent(/Landlord/);
});

test('a deleted bit can be restored from its link, and an unknown one says so', async () => {
  let app = await renderApp({ device: await deviceWithBit(), url: '/bits/bit' });
  await press('bit-menu');
  await press('bit-delete');
  await press('confirm-accept');
  await screen.findByText('Write your first bit');

  app = await app.relaunch('/bits/bit');
  await press('bit-restore');
  await expectBody('The damp is a water feature.');

  await app.relaunch('/bits/unknown');
  await screen.findByText('No such bit');
});
