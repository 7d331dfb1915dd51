import { newRecording } from '@notebook/domain/records/recording';
import { createBit } from '@/services/material/createBit';
import { addBitsToSet, createSet } from '@/services/sets/writeSet';
import { testDevice } from '@/test-utils/testDevice';
import { readCarList } from '../carList';
import { readGlance } from '../glance';
import { captureLink } from '../links';
import { receiveDelivery } from '../watchDeliveries';
import { readWatchPlans } from '../watchPlans';

const OPEN = { lockEnabled: false, cueSec: [300, 60, 0] };
const STARTED_AT = Date.UTC(2027, 0, 5, 12);

async function deviceWithSet() {
  const device = await testDevice();
  const setId = await device.notebook.write(async (tx) => {
    const { bit } = createBit(tx, { title: 'Landlord' }, { body: 'He texts in invoices.' });
    const set = createSet(tx, { name: 'Tight five' });
    await addBitsToSet(tx, set.id, [bit.id]);
    return set.id;
  });
  return { ...device, setId };
}

const fill = (append) => append(Uint8Array.of(1, 2, 3));

const delivery = ({ media, setId }) => ({
  name: `290400.take-1.${STARTED_AT}.${setId}.aac`,
  copyToMedia: jest.fn((name) => media.write(name, fill)),
  remove: jest.fn(),
});

test('any text survives the capture link, and none makes it record', () => {
  const text = 'Rent & "fees" = 100% #1?\n+ a café';
  expect(new URL(captureLink(text)).searchParams.get('text')).toBe(text);
  expect(captureLink('cut \ud83d')).toBe('comedyset://capture?text=cut%20%EF%BF%BD');
  expect(captureLink()).toBe('comedyset://capture');
});

test('the widget shows the set edited last', async () => {
  const { notebook } = await deviceWithSet();
  expect(await notebook.read((db) => readGlance(db, false))).toMatchObject({
    title: 'Tight five',
    detail: '0:02 of 5:00',
    lines: ['Landlord'],
  });
  const { id } = await notebook.write((tx) => createSet(tx, { name: 'Brunch' }));
  expect((await notebook.read((db) => readGlance(db, false))).link).toBe(`comedyset://sets/${id}`);
});

test('with the lock on, no material goes to the widget, the watch or the car', async () => {
  const device = await deviceWithSet();
  await receiveDelivery(device.notebook, delivery(device));
  const sent = async (lockEnabled) =>
    Promise.all([
      device.notebook.read((db) => readGlance(db, lockEnabled)),
      device.notebook.read((db) => readWatchPlans(db, { ...OPEN, lockEnabled })),
      readCarList(device, lockEnabled, () => ({ title: 'Landlord', detail: '' })),
    ]);
  for (const part of await sent(false)) expect(JSON.stringify(part)).toMatch(/Landlord/);
  expect(JSON.stringify(await sent(true))).not.toMatch(/Landlord|Tight|take-1/);
});

test('the watch gets finished cues and lines, then plain timers', async () => {
  const { notebook, setId } = await deviceWithSet();
  const [plan, timer] = await notebook.read((db) => readWatchPlans(db, OPEN));
  expect(plan).toMatchObject({
    setId,
    cues: [
      { atSec: 240, text: '1:00 left', isTimeUp: false },
      { atSec: 300, text: 'Time is up', isTimeUp: true },
    ],
    lines: [{ label: 'Landlord', start: '0:00' }],
  });
  expect(timer).toMatchObject({ setId: '', title: 'Timer', targetSec: 180, lines: [] });
});

test('a recording delivered twice arrives once, and stays deleted', async () => {
  const device = await deviceWithSet();
  const { notebook, setId } = device;
  const file = delivery(device);
  await receiveDelivery(notebook, file);
  await receiveDelivery(notebook, file);
  expect(await notebook.read((db) => db.all('recording'))).toMatchObject([
    { file: 'take-1.aac', durationMs: 290_400, createdAt: STARTED_AT },
  ]);
  expect(await notebook.read((db) => db.all('show'))).toMatchObject([
    { setId, setName: 'Tight five', stageSec: 290, recordingIds: ['take-1'], snapshot: [{}] },
  ]);
  await notebook.write((tx) => tx.destroy('recording', 'take-1'));
  await receiveDelivery(notebook, file);
  expect(await notebook.read((db) => db.all('recording'))).toEqual([]);
  expect(file.copyToMedia).toHaveBeenCalledTimes(1);
  expect(file.remove).toHaveBeenCalledTimes(3);
});

test('a show without a recording arrives once too, and stays deleted', async () => {
  const device = await deviceWithSet();
  const { notebook, setId } = device;
  const note = { ...delivery(device), name: `312600.run-1.${STARTED_AT}.${setId}.show` };
  await receiveDelivery(notebook, note);
  await receiveDelivery(notebook, note);
  expect(await notebook.read((db) => db.all('show'))).toMatchObject([
    { date: '2027-01-05', setName: 'Tight five', stageSec: 313, recordingIds: [], snapshot: [{}] },
  ]);
  expect(await notebook.read((db) => db.all('recording'))).toEqual([]);
  await notebook.write((tx) => tx.destroy('show', 'run-1'));
  await receiveDelivery(notebook, note);
  expect(await notebook.read((db) => db.all('show'))).toEqual([]);
  expect(note.copyToMedia).not.toHaveBeenCalled();
  expect(note.remove).toHaveBeenCalledTimes(3);
});

test('a delivery that cannot be copied is kept for another try', async () => {
  const device = await deviceWithSet();
  const file = delivery({ ...device, setId: '' });
  file.copyToMedia.mockRejectedValueOnce(new Error('Disk full'));
  await expect(receiveDelivery(device.notebook, file)).rejects.toThrow('Disk full');
  expect(file.remove).not.toHaveBeenCalled();
  await receiveDelivery(device.notebook, file);
  expect(await device.notebook.read((db) => db.all('show'))).toMatchObject([{ setId: null }]);
});

test('the car lists only what this phone holds, as trimmed', async () => {
  const device = await testDevice();
  const fields = { kind: 'audio', source: 'show', durationMs: 9_000, createdAt: 1 };
  await device.media.write('here.m4a', fill);
  await device.notebook.write((tx) => {
    tx.put('recording', newRecording({ ...fields, id: 'a', file: 'here.m4a', trimStartMs: 2_000 }));
    tx.put('recording', newRecording({ ...fields, id: 'b', file: 'away.m4a' }));
  });
  const { recordings } = await readCarList(device, false, () => ({ title: 'A', detail: 'B' }));
  expect(recordings).toEqual([
    { id: 'a', title: 'A', detail: 'B', path: 'media/here.m4a', startMs: 2_000, endMs: 9_000 },
  ]);
});
