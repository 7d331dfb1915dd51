import { newRecording } from '@notebook/domain/records/recording';
import { createBit } from '@/services/material/createBit';
import { ensureLabels } from '@/services/material/labels';
import { destroyFromTrash, readTrashKeys, restoreFromTrash } from '@/services/db/trash';
import { readUnseenKept } from '@/services/db/syncState';
import { memoryPlace } from '@/test-utils/memoryCloud';
import { testDevice } from '@/test-utils/testDevice';
import { hashOf } from '../../cloud/hash';
import { syncOnce } from '../syncOnce';

const JOKE = 'My plant is on a hunger strike.';

async function twoDevices() {
  const [phone, desk] = [await testDevice(), await testDevice()];
  // The desk's clock is ahead, so its changes win.
  desk.clock.now += 60_000;
  const files = new Map();
  const place = memoryPlace(files);
  const settle = async () => {
    for (const device of [phone, desk, phone, desk]) await syncOnce(device, place);
  };
  const made = await phone.notebook.write((tx) => createBit(tx, {}, { body: JOKE }));
  await settle();
  const change = (device, kind, changes) =>
    device.notebook.write((tx) => tx.patch(kind, [made[kind].id], changes));
  const bodies = async (device) =>
    (await device.notebook.read((db) => db.referring('version', [made.bit.id])))
      .map(({ body }) => body)
      .sort();
  return { phone, desk, files, place, settle, change, bodies, ...made };
}

const titles = async ({ driver }) =>
  (await driver.all('SELECT title FROM bit_rows ORDER BY title', [])).map(({ title }) => title);

it('makes no copy of an edit that the other device had seen', async () => {
  const { phone, desk, settle, change, bodies } = await twoDevices();
  await change(desk, 'version', { body: 'Second' });
  await settle();
  await change(phone, 'version', { body: 'Third' });
  await settle();
  expect(await bodies(desk)).toEqual(['Third']);
});

it('keeps the last draft that lost as one inactive version, and points it out', async () => {
  const { phone, desk, place, settle, change, bodies, bit } = await twoDevices();
  for (const body of ['Phone, first try', 'Phone']) {
    await change(phone, 'version', { body });
    await syncOnce(phone, place);
  }
  await change(desk, 'version', { body: 'Desk' });
  await settle();
  for (const device of [phone, desk]) {
    expect(await titles(device)).toEqual(['Desk']);
    expect(await bodies(device)).toEqual(['Desk', 'Phone']);
    expect(await device.notebook.read(readUnseenKept)).toMatchObject([{ bitId: bit.id }]);
  }
});

it('keeps notes that lost to a change of status', async () => {
  const { phone, desk, settle, change, bodies } = await twoDevices();
  await change(phone, 'bit', { notes: 'Try it slower' });
  await change(desk, 'bit', { status: 'ready' });
  await settle();
  expect(await bodies(desk)).toEqual([JOKE, 'Try it slower']);
});

it('leaves an edit that raced an emptied Trash in Trash', async () => {
  const { phone, desk, settle, change, bit } = await twoDevices();
  await change(phone, 'version', { body: 'Rewritten' });
  await change(phone, 'bit', { updatedAt: 1 });
  await change(desk, 'bit', { deleted: true });
  await desk.notebook.write(async (tx) => destroyFromTrash(tx, await readTrashKeys(tx)));
  await settle();
  expect(await titles(desk)).toEqual([]);
  await desk.notebook.write((tx) => restoreFromTrash(tx, { kind: 'bit', id: bit.id }));
  expect(await titles(desk)).toEqual(['Rewritten']);
});

it('joins labels of one name, also on a bit that arrives after the join', async () => {
  const { phone, desk, place, settle } = await twoDevices();
  const labelled = (device, name) =>
    device.notebook.write(async (tx) =>
      createBit(tx, { labelIds: await ensureLabels(tx, [name]) }, { body: name }),
    );
  await labelled(phone, 'Gym');
  await labelled(desk, 'gym');
  await syncOnce(desk, place);
  await syncOnce(phone, place);
  await labelled(desk, 'GYM');
  await settle();
  const labels = await phone.notebook.read((db) => db.all('label'));
  expect(labels).toHaveLength(1);
  expect(await phone.notebook.read((db) => db.referring('bit', [labels[0].id]))).toHaveLength(3);
});

it('deletes nothing for an emptied cloud, and fills it again', async () => {
  const { desk, files, place } = await twoDevices();
  files.clear();
  await syncOnce(desk, place);
  const tablet = await testDevice();
  await syncOnce(tablet, place);
  expect([await titles(desk), await titles(tablet)]).toEqual([[JOKE], [JOKE]]);
});

it('waits for a file that is half there, newer or damaged, and reads the rest', async () => {
  const { files, place } = await twoDevices();
  const [[name, whole]] = files;
  const damaged = new TextEncoder().encode('{"records":[{"kind":"bit"}]}');
  files.set(name, whole.slice(0, 40));
  files.set('changes.v2.anything', whole);
  files.set('holiday.jpg', whole);
  files.set(`changes.v1.0.other.${await hashOf(damaged)}.json`, damaged);
  const tablet = await testDevice();
  expect(await syncOnce(tablet, place)).toEqual({ newer: 1, unread: 2 });
  expect(await titles(tablet)).toEqual([]);
  files.set(name, whole);
  expect(await syncOnce(tablet, place)).toEqual({ newer: 1, unread: 1 });
  expect(await titles(tablet)).toEqual([JOKE]);
});

it('writes under 10 KB for an edit to a 250-word bit, and nothing when nothing changed', async () => {
  const { phone, files, settle, change } = await twoDevices();
  expect(files.size).toBe(1);
  await change(phone, 'version', { body: 'punchline '.repeat(250) });
  await settle();
  expect(files.size).toBe(2);
  expect([...files.values()][1].length).toBeLessThan(10_000);
});

it('carries media in parts, and stores it only once every part is whole', async () => {
  const { phone, desk, files, place } = await twoDevices();
  const sound = new Uint8Array(5_000_000).fill(7, 4_500_000);
  await phone.media.write('gig.m4a', (append) => append(sound));
  await phone.notebook.write((tx) =>
    tx.put(
      'recording',
      newRecording({
        id: 'gig',
        kind: 'audio',
        file: 'gig.m4a',
        durationMs: 1,
        source: 'show',
        createdAt: 1,
      }),
    ),
  );
  await syncOnce(phone, place);
  const [name, whole] = [...files].at(-1);
  files.set(name, whole.slice(1));
  expect([(await syncOnce(desk, place)).unread, await desk.media.list()]).toEqual([1, []]);
  files.set(name, whole);
  await syncOnce(desk, place);
  expect(await hashOf(await desk.media.read('gig.m4a', 0, 9e6))).toBe(await hashOf(sound));
});

it('sends a large library in several files', async () => {
  const { phone, desk, files, settle } = await twoDevices();
  await phone.notebook.write((tx) => {
    for (let n = 0; n < 600; n++) createBit(tx, {}, { body: `Joke ${n}` });
  });
  await settle();
  expect([files.size, (await titles(desk)).length]).toEqual([3, 601]);
});
