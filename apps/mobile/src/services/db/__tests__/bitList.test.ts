import { testDevice } from '@/test-utils/testDevice';
import { createBit } from '../../material/createBit';
import { deleteBits } from '../../material/deleteBits';
import {
  ensureLabels,
  mergeNamesakeLabels,
  relabelBits,
  removeLabel,
  renameLabel,
} from '../../material/labels';
import { ALL_BITS, readBitPage, readFitCandidates } from '../bitList';
import { readLabels, readSharedLabels } from '../labelList';

async function threeBits() {
  const { notebook } = await testDevice();
  const [travel, dark] = await notebook.write(async (tx) => {
    const ids = await ensureLabels(tx, ['Travel', ' travel ', 'dark', '']);
    createBit(
      tx,
      { id: 'a', title: 'Zoo', labelIds: ids, status: 'ready', createdAt: 3, updatedAt: 1 },
      { targetSec: 60, body: 'joke' },
    );
    createBit(
      tx,
      { id: 'b', title: '"Élan"', labelIds: [ids[0]], createdAt: 1, updatedAt: 2 },
      { targetSec: 120, body: 'joke' },
    );
    createBit(
      tx,
      { id: 'c', title: 'gym', status: 'ready', createdAt: 2, updatedAt: 3 },
      { targetSec: 90 },
    );
    const performed = {
      id: 'p',
      bitId: 'b',
      versionId: null,
      title: '',
      body: '',
      seconds: 1,
      stars: 4,
      alternates: [],
    };
    tx.put('show', {
      id: 'show',
      date: '2027-01-01',
      notes: '',
      createdAt: 1,
      snapshot: [performed],
    });
    return ids;
  });
  const list = async (filter) => {
    const page = await notebook.read((db) =>
      readBitPage(db, { filter: { ...ALL_BITS, ...filter }, offset: 0, limit: 9 }),
    );
    return `${page.rows.map(({ id }) => id).join('')} ${page.count} ${page.totalSeconds}`;
  };
  const labels = async () =>
    (await notebook.read(readLabels)).map(({ name, count }) => `${name} ${count}`);
  return { notebook, travel, dark, list, labels };
}

it.each([
  ['edited', 'cba'],
  ['created', 'acb'],
  ['title', 'bca'],
  ['length', 'bca'],
  ['rating', 'bca'],
])('sorts by %s', async (sort, order) => {
  expect(await (await threeBits()).list({ sort })).toBe(`${order} 3 270`);
});

it('combines search, status and labels, and totals what is left', async () => {
  const { list, travel, dark } = await threeBits();
  expect(await list({ status: 'ready' })).toBe('ca 2 150');
  expect(await list({ labelIds: [travel, dark] })).toBe('a 1 60');
  expect(await list({ labelIds: [travel], query: 'joke', sort: 'length' })).toBe('ba 2 180');
  expect(await list({ labelIds: [travel], query: 'joke', status: 'idea' })).toBe('b 1 120');
});

it('labels bits without changing when they were last edited', async () => {
  const { notebook, list, travel, dark } = await threeBits();
  await notebook.write((tx) => relabelBits(tx, ['b'], { add: [dark], remove: [travel] }));
  expect(await list({})).toBe('cba 3 270');
  expect(await notebook.read((db) => readSharedLabels(db, ['a', 'b']))).toEqual({
    onAll: [dark],
    onSome: [travel],
  });
});

it('merges labels on bits in Trash too, and undoes the merge', async () => {
  const { notebook, labels, travel, dark } = await threeBits();
  const restore = await deleteBits(notebook, ['b']);
  expect(await labels()).toEqual(['dark 1', 'Travel 1']);
  const unmerge = await removeLabel(notebook, travel, dark);
  await restore();
  expect(await labels()).toEqual(['dark 2']);
  await unmerge();
  expect(await labels()).toEqual(['Travel 2', 'dark 1']);
});

it('never leaves two labels of one name', async () => {
  const { notebook, labels, travel, dark } = await threeBits();
  await expect(notebook.write((tx) => renameLabel(tx, dark, ' TRAVEL'))).rejects.toThrow('taken');

  const undo = await removeLabel(notebook, travel);
  await notebook.write(async (tx) =>
    relabelBits(tx, ['c'], { add: await ensureLabels(tx, ['travel']), remove: [] }),
  );
  await undo();
  expect(await labels()).toEqual(['Travel 3', 'dark 1']);

  await notebook.write((tx) => {
    tx.put('label', { id: 'from-another-device', name: 'DARK', color: 'red' });
    return mergeNamesakeLabels(tx);
  });
  expect(await labels()).toEqual(['Travel 3', 'DARK 1']);
});

it('shortlists the best bits of each length, and every callback with its setup', async () => {
  const { notebook } = await threeBits();
  await notebook.write((tx) => {
    createBit(tx, { id: 'weaker' }, { targetSec: 120 });
    createBit(tx, { id: 'setup' }, { targetSec: 120 });
    createBit(tx, { id: 'callback', callbackToBitId: 'setup' }, { targetSec: 5 });
    createBit(tx, { id: 'retired', status: 'retired' }, { targetSec: 10 });
    createBit(tx, { id: 'long' }, { targetSec: 201 });
  });
  const found = await notebook.read((db) =>
    readFitCandidates(db, ALL_BITS, { maxSeconds: 200, exceptIds: ['c'] }),
  );
  expect(found.map(({ id }) => id).sort()).toEqual(['a', 'b', 'callback', 'setup']);
});
