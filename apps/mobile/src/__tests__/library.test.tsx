import { BODY_MAX_CHARS } from '@notebook/domain/limits';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ALL_BITS, readMatchingIds } from '@/services/db/bitList';
import { captureFromLink, holdCapture, saveCaptures } from '@/services/material/capture';
import { createBit } from '@/services/material/createBit';
import { expectBody, writeBody } from '@/test-utils/bodyPage';
import { renderApp } from '@/test-utils/renderApp';
import { testDevice } from '@/test-utils/testDevice';

const press = async (testID) => fireEvent.press(await screen.findByTestId(testID));
const expectCount = (text) =>
  waitFor(() => expect(screen.getByTestId('library-count')).toHaveTextContent(text));
const bitIds = (device) => device.notebook.read((db) => readMatchingIds(db, ALL_BITS));

async function capture(text) {
  fireEvent.changeText(await screen.findByTestId('capture-input'), text);
  fireEvent.press(screen.getByTestId('capture-save'));
}

it('lists a new bit with no title by its first line, after a relaunch too', async () => {
  const app = await renderApp();
  await press('bit-new');
  await expectBody('');
  writeBody('Self checkout\nI am the unexpected item.');
  await press('back');
  await expectCount('1 bit');

  await app.relaunch();
  expect(await screen.findByText('Self checkout')).toBeOnTheScreen();
  await expectCount('1 bit');
});

it('keeps a captured bit, its label and the half-typed next idea through a relaunch', async () => {
  const app = await renderApp();
  await screen.findByText('Write your first bit');
  await capture('My gym sent a card\nIt says they miss me. #Gym');
  fireEvent.changeText(screen.getByTestId('capture-input'), 'Half an id');
  await expectCount('1 bit');
  expect(screen.getByTestId('capture-input')).toHaveDisplayValue('Half an id');

  await app.relaunch();
  await screen.findByText('My gym sent a card');
  expect(await screen.findByTestId('library-label')).toHaveTextContent(/Gym.*1/);
  expect(screen.getByTestId('capture-input')).toHaveDisplayValue('Half an id');
});

it('says when a capture fails, shows its text, and saves it on the next try', async () => {
  const { device } = await renderApp();
  await expectCount('0 bits');
  jest.spyOn(device.driver, 'run').mockRejectedValueOnce(new Error('database or disk is full'));
  await capture('Too good to lose');
  expect(await screen.findByTestId('capture-failure')).toHaveTextContent(/out of space/);
  expect(screen.getByText('Too good to lose')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Try again'));
  await expectCount('1 bit');
  expect(screen.queryByTestId('capture-failure')).not.toBeOnTheScreen();
  expect(device.drafts.keys()).toEqual([]);
});

it('saves at launch a capture that the app closed on', async () => {
  const device = await testDevice();
  holdCapture(device, 'Last words');
  await renderApp({ device });
  expect(await screen.findByText('Last words')).toBeOnTheScreen();
});

it('refuses a capture past the body limit and keeps it in the field', async () => {
  const { device } = await renderApp();
  await capture('a'.repeat(BODY_MAX_CHARS + 1));
  await screen.findByText(/200,000 characters.*Import/);
  expect(screen.getByTestId('capture-input').props.value).toHaveLength(BODY_MAX_CHARS + 1);
  expect(await bitIds(device)).toEqual([]);
});

it('makes one bit of a link that is reloaded before it has been left', async () => {
  const device = await testDevice();
  await saveCaptures(device, [captureFromLink(device, 'Once')]);
  await saveCaptures(device, [captureFromLink(device, 'Once')]);
  expect(await bitIds(device)).toHaveLength(1);
});

it('names the sets that selected bits will leave, and brings the bits back on Undo', async () => {
  const device = await testDevice();
  await device.notebook.write((tx) => {
    const { bit, version } = createBit(tx, {}, { body: 'Opener' });
    createBit(tx, {}, { body: 'Spare' });
    const entries = [{ type: 'bit', id: 'entry', bitId: bit.id, versionId: version.id }];
    tx.put('set', {
      id: 'set',
      name: 'Tight five',
      targetSec: 300,
      entries,
      bench: [],
      openerEntryId: null,
      closerEntryId: null,
      createdAt: 0,
      updatedAt: 0,
    });
  });
  await renderApp({ device });
  fireEvent(await screen.findByText('Spare'), 'longPress');
  await press('select-all');
  await screen.findByText('2 selected');
  await press('selection-delete');
  await screen.findByText(/They will leave “Tight five”/);
  await press('confirm-accept');
  await expectCount('0 bits');

  fireEvent.press(await screen.findByText('Undo'));
  await expectCount('2 bits');
});
