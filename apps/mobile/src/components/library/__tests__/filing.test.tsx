import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createBit } from '@/services/material/createBit';
import { ensureLabels } from '@/services/material/labels';
import { renderApp } from '@/test-utils/renderApp';
import { testDevice } from '@/test-utils/testDevice';

const press = async (testId) => fireEvent.press(await screen.findByTestId(testId));
const typeLabel = async (text) =>
  fireEvent.changeText(await screen.findByTestId('label-input'), text);

async function deviceWithBits() {
  const device = await testDevice();
  await device.notebook.write(async (tx) => {
    const labelIds = await ensureLabels(tx, ['Housing']);
    createBit(tx, { id: 'damp', labelIds }, { body: 'The damp pays no rent.' });
    createBit(tx, { id: 'gym' }, { body: 'My gym sent a card.' });
  });
  return device;
}

const expectLabels = (device, bitId, names) =>
  waitFor(async () => {
    const labels = await device.notebook.read(async (db) =>
      db.getMany('label', (await db.get('bit', bitId)).labelIds),
    );
    expect([...labels.values()].map(({ name }) => name).sort()).toEqual(names);
  });

test('the Bit Editor makes a label, reuses one whatever its case, and takes one off', async () => {
  const { device } = await renderApp({ device: await deviceWithBits(), url: '/bits/gym' });
  await press('bit-details');
  await typeLabel('#Health');
  await press('label-create');
  await screen.findByTestId('bit-label');
  await typeLabel('HOUSING');
  fireEvent(screen.getByTestId('label-input'), 'submitEditing');
  await expectLabels(device, 'gym', ['Health', 'Housing']);

  fireEvent.press(screen.getByRole('button', { name: /Remove.*Health/ }));
  await expectLabels(device, 'gym', ['Housing']);

  await typeLabel('Left typed');
  await press('sheet-close');
  await expectLabels(device, 'gym', ['Housing', 'Left typed']);
});

test('selected bits are labelled and added to a set together, and Undo takes the set back', async () => {
  const { device } = await renderApp({ device: await deviceWithBits() });
  await press('library-more');
  await press('library-select');
  await press('select-all');
  await screen.findByText('2 selected');

  await press('selection-label');
  fireEvent.press(await screen.findByRole('button', { name: /Remove.*Housing/ }));
  await typeLabel('Clean');
  // Done takes a name that was typed and not yet added.
  await press('bulk-label-done');
  await expectLabels(device, 'damp', ['Clean']);
  await expectLabels(device, 'gym', ['Clean']);

  await press('selection-set');
  await press('add-to-set-new');
  await screen.findByText(/Added.*Set 1/);
  const sets = () => device.notebook.read((db) => db.all('set'));
  const [{ entries }] = await sets();
  expect(entries.map(({ bitId }) => bitId).sort()).toEqual(['damp', 'gym']);
  fireEvent.press(screen.getAllByText('Undo').at(-1));
  await waitFor(async () => expect(await sets()).toEqual([]));
});
