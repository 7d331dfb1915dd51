import { bitEntry } from '@notebook/domain/sets/arrange';
import { readShowRows } from '@/services/db/showRows';
import { destroyFromTrash, readTrashKeys } from '@/services/db/trash';
import { openNotesDraft, saveFields } from '@/services/drafts/recordDrafts';
import { createBit } from '@/services/material/createBit';
import { createSet } from '@/services/sets/writeSet';
import { testDevice } from '@/test-utils/testDevice';
import { createShow } from '../createShow';
import { addBitToShow, changeSetOfShow } from '../editShow';
import { snapshotOfSet } from '../snapshotOfSet';
import { createVenue } from '../venues';

const SHOW = { kind: 'show', id: 'show' };
const stored = (device) => device.notebook.read((db) => db.get('show', 'show'));

async function deviceWithShow() {
  const device = await testDevice();
  await device.notebook.write(async (tx) => {
    createBit(tx, { id: 'damp' }, { id: 'v', body: 'The damp pays no rent.', targetSec: 40 });
    createBit(tx, { id: 'gym', title: 'Gym' }, { body: 'They miss me.' });
    const entries = [
      bitEntry('e', 'damp', 'v'),
      { type: 'slot', id: 's', name: 'Riff', seconds: 30 },
    ];
    createSet(tx, { id: 'set', name: 'Five', entries, venueId: createVenue(tx, 'The Cellar') });
    const snapshot = await snapshotOfSet(tx, 'set');
    await createShow(tx, { id: 'show', setId: 'set', snapshot, stageSec: 71.6 });
  });
  return device;
}

test('a show keeps its words when the bit is rewritten, and when all else is destroyed', async () => {
  const device = await deviceWithShow();
  const before = await stored(device);
  expect(before.snapshot.map(({ body, seconds }) => [body, seconds])).toEqual([
    ['The damp pays no rent.', 40],
    ['', 30],
  ]);
  const row = { setName: 'Five', venueName: 'The Cellar', stageSec: 72, stars: [null] };
  expect(await device.notebook.read(readShowRows)).toMatchObject([row]);

  await device.notebook.write(async (tx) => {
    await tx.patch('version', ['v'], { body: 'New words.' });
    await tx.patch('bit', ['damp'], { deleted: true });
    await tx.patch('set', ['set'], { deleted: true });
    await tx.patch('venue', [before.venueId], { deleted: true });
    await destroyFromTrash(tx, await readTrashKeys(tx));
  });
  expect(await stored(device)).toEqual(before);
  expect(await device.notebook.read(readShowRows)).toMatchObject([{ ...row, venueName: null }]);
});

test('changing the set keeps the bits that were added on the night', async () => {
  const device = await deviceWithShow();
  await device.notebook.write(async (tx) => {
    await addBitToShow(tx, 'show', 'gym');
    await changeSetOfShow(tx, 'show', null);
  });
  expect(await stored(device)).toMatchObject({
    setName: '',
    snapshot: [{ title: 'Gym', body: 'They miss me.', added: true }],
  });
});

test('notes that never reached the database are saved at the next launch', async () => {
  const device = await deviceWithShow();
  openNotesDraft(device, SHOW).change('Stag do in row one', '');
  const next = await device.relaunch();
  expect((await stored(next)).notes).toBe('Stag do in row one');
  expect(next.drafts.keys()).toEqual([]);
});

test('notes outlive a failed save, and keys typed during a save are saved next', async () => {
  const device = await deviceWithShow();
  const draft = openNotesDraft(device, SHOW);
  draft.change('Cold', '');
  jest.spyOn(device.driver, 'run').mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(draft.save()).rejects.toThrow('full');
  expect(openNotesDraft(device, SHOW).unsaved()).toBe('Cold');

  const saving = draft.save();
  draft.change('Warm', 'Cold');
  await saving;
  expect(await draft.save()).toBe('Warm');
  expect((await stored(device)).notes).toBe('Warm');
});

test('fields confirmed by a closing page are saved at the next launch', async () => {
  const device = await deviceWithShow();
  const closing = { ...device, notebook: { write: () => new Promise(() => {}) } };
  void saveFields(closing, 'show', SHOW.id, { stageSec: 420 });
  void saveFields(closing, 'show', SHOW.id, { date: '2027-02-01' });
  const next = await device.relaunch();
  expect(await stored(next)).toMatchObject({ stageSec: 420, date: '2027-02-01' });
  expect(next.drafts.keys()).toEqual([]);
});
