import { bitEntry } from '@notebook/domain/sets/arrange';
import { createBit } from '@/services/material/createBit';
import { createSet } from '../../sets/writeSet';
import { testDevice } from '@/test-utils/testDevice';
import { destroyFromTrash, readTrashItem, readTrashKeys, restoreFromTrash } from '../trash';

/** A bit with a second version, and a set that holds it. */
async function notebookWithBit() {
  const { notebook } = await testDevice();
  const ids = await notebook.write((tx) => {
    const { bit, version } = createBit(tx, {}, { body: '\nGate B is a lifestyle.\nTag.' });
    const clean = { ...version, id: tx.newId(), name: 'Clean', body: 'Gate B is lovely.' };
    tx.put('version', clean);
    const entries = [bitEntry(tx.newId(), bit.id, version.id)];
    const set = createSet(tx, { name: 'Tight five', entries }).id;
    return { bit: bit.id, first: version.id, version: clean.id, set };
  });
  const remove = (kind) => notebook.write((tx) => tx.patch(kind, [ids[kind]], { deleted: true }));
  const get = (kind, id) => notebook.read((db) => db.get(kind, id));
  return { notebook, ids, remove, get };
}

test('Trash names what was deleted, latest first, and leaves labels out', async () => {
  const { notebook, remove } = await notebookWithBit();
  for (const kind of ['version', 'set', 'bit']) await remove(kind);
  await notebook.write((tx) =>
    tx.put('label', { id: tx.newId(), name: 'travel', color: 'red', deleted: true }),
  );
  const items = await notebook.read(async (db) =>
    Promise.all((await readTrashKeys(db)).map((key) => readTrashItem(db, key))),
  );
  expect(items).toMatchObject([
    { name: 'Gate B is a lifestyle.' },
    { name: 'Tight five' },
    { name: 'Clean', partOf: 'Gate B is a lifestyle.', preview: 'Gate B is lovely.' },
  ]);
});

test('restoring a version brings back its bit, but restoring a bit leaves a deleted version', async () => {
  const { notebook, ids, remove } = await notebookWithBit();
  const restore = (kind) => notebook.write((tx) => restoreFromTrash(tx, { kind, id: ids[kind] }));
  await remove('version');
  await remove('bit');
  await restore('bit');
  expect(await notebook.read(readTrashKeys)).toEqual([{ kind: 'version', id: ids.version }]);
  await remove('bit');
  await restore('version');
  expect(await notebook.read(readTrashKeys)).toEqual([]);
});

test('a destroyed bit takes all its versions, and nothing else', async () => {
  const { notebook, ids, remove, get } = await notebookWithBit();
  await remove('version');
  await remove('bit');
  await notebook.write((tx) => destroyFromTrash(tx, [{ kind: 'bit', id: ids.bit }]));
  expect(await get('bit', ids.bit)).toBeUndefined();
  expect(await get('version', ids.first)).toBeUndefined();
  expect(await get('version', ids.version)).toBeUndefined();
  expect(await get('set', ids.set)).toMatchObject({ deleted: false });
  expect(await notebook.read(readTrashKeys)).toEqual([]);
});

test('a destroyed set or version leaves the bit whole', async () => {
  const { notebook, ids, remove, get } = await notebookWithBit();
  await remove('version');
  await remove('set');
  await notebook.write(async (tx) => destroyFromTrash(tx, await readTrashKeys(tx)));
  expect(await get('set', ids.set)).toBeUndefined();
  expect(await get('bit', ids.bit)).toMatchObject({ deleted: false });
  expect(await get('version', ids.first)).toMatchObject({ deleted: false });
});

test('emptying spares what was restored or deleted after the user was asked', async () => {
  const { notebook, ids, remove, get } = await notebookWithBit();
  await remove('bit');
  const shown = await notebook.read(readTrashKeys);
  await notebook.write((tx) => restoreFromTrash(tx, shown[0]));
  await remove('set');
  await notebook.write((tx) => destroyFromTrash(tx, shown));
  expect(await get('version', ids.first)).toMatchObject({ deleted: false });
  expect(await notebook.read(readTrashKeys)).toEqual([{ kind: 'set', id: ids.set }]);
});

test('a Trash of several batches is emptied to the last record', async () => {
  const { notebook } = await testDevice();
  await notebook.write(async (tx) => {
    const ids = Array.from({ length: 1_001 }, () => createBit(tx, {}, { body: 'Cut' }).bit.id);
    await tx.patch('bit', ids, { deleted: true });
  });
  await notebook.write(async (tx) => destroyFromTrash(tx, await readTrashKeys(tx)));
  expect(await notebook.read(readTrashKeys)).toEqual([]);
  expect(await notebook.read((db) => db.all('version'))).toEqual([]);
});
