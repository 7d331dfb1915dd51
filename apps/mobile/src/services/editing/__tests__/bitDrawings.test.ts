import { destroyFromTrash, readTrashKeys } from '@/services/db/trash';
import { syncOnce } from '@/services/sync/syncOnce';
import { memoryPlace } from '@/test-utils/memoryCloud';
import { testDevice } from '@/test-utils/testDevice';
import { createBitSession } from '../bitSession';

async function openOn(device) {
  const session = createBitSession(device, 'bit', { isNew: true });
  const leave = session.open();
  await session.reload();
  const draw = (stroke) => session.draw(session.state().shown.id, { added: [stroke], erased: [] });
  return { session, leave, draw };
}

const drawings = (device) => device.notebook.read((db) => db.referring('drawing', ['bit']));
const strokesOn = async (device) => (await drawings(device)).map(({ strokes }) => strokes).sort();

async function drawnOn(device, stroke) {
  const { draw, leave } = await openOn(device);
  draw(stroke);
  await leave();
}

it('recovers a stroke that was drawn just before a crash', async () => {
  const device = await testDevice();
  (await openOn(device)).draw('AAAAA');
  device.autosave.stop();
  expect(await strokesOn(await device.relaunch())).toEqual([['AAAAA']]);
});

it('keeps a bit that has only a drawing, and does not store the drawing again for typing', async () => {
  const device = await testDevice();
  await drawnOn(device, 'AAAAA');
  const before = await drawings(device);
  expect(before).toHaveLength(1);
  const { session, leave } = await openOn(device);
  session.write(session.state().pageKey, { body: 'A map of my flat.', formats: [], spans: [] });
  await leave();
  expect(await drawings(device)).toEqual(before);
});

it('copies the drawing to a new version, and destroys both with their bit', async () => {
  const device = await testDevice();
  const { session, draw, leave } = await openOn(device);
  draw('AAAAA');
  session.newVersion();
  draw('BBBBB');
  await leave();
  expect(await strokesOn(device)).toEqual([['AAAAA'], ['AAAAA', 'BBBBB']]);
  await device.notebook.write(async (tx) => {
    await tx.patch('bit', ['bit'], { deleted: true });
    await destroyFromTrash(tx, await readTrashKeys(tx));
  });
  expect(await drawings(device)).toEqual([]);
});

it('keeps a drawing that loses a sync conflict as a version, on both devices', async () => {
  const [tablet, desk] = [await testDevice(), await testDevice()];
  const place = memoryPlace(new Map());
  async function settle() {
    for (const device of [tablet, desk, tablet, desk]) await syncOnce(device, place);
  }
  await drawnOn(tablet, 'AAAAA');
  await settle();
  await drawnOn(tablet, 'BBBBB');
  await drawnOn(desk, 'CCCCC');
  await settle();
  for (const device of [tablet, desk]) {
    const { session, leave } = await openOn(device);
    const shown = session.state().versions.map(({ id }) => session.strokes(id));
    expect(shown.sort()).toEqual([
      ['AAAAA', 'BBBBB'],
      ['AAAAA', 'CCCCC'],
    ]);
    await leave();
  }
});
