import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ARCHIVE_SCHEMA_VERSION } from '@notebook/domain/archive/format';
import { KINDS, mediaOf } from '@notebook/domain/records/kinds';
import { buildsOn } from '@notebook/domain/sync/merge';
import {
  TextReader,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';
import { visitEveryRecord } from '@/services/db/everyRecord';
import { destroyFromTrash, readTrashKeys } from '@/services/db/trash';
import { wasmDriver } from '@/services/db/wasmDriver';
import { createBit } from '@/services/material/createBit';
import { exportedZip } from '@/test-utils/memoryZip';
import { fillWithSample, SAMPLE, sampleBytes } from '@/test-utils/sampleLibrary';
import { testDevice } from '@/test-utils/testDevice';
import { checkArchive } from '../checkArchive';
import { restoreArchive } from '../restoreArchive';
import { readZip } from '../zipStreams';

const FIXTURES = path.join(__dirname, '../../../../fixtures');
const onProgress = () => {};

const check = async (device, bytes) =>
  checkArchive(device.notebook, await readZip(new Blob([bytes]), device.media), onProgress);
const restore = async (device, bytes, replaceNewer = false) =>
  restoreArchive(device, await check(device, bytes), { replaceNewer, onProgress });
const get = (device, kind, id) => device.notebook.read((db) => db.get(kind, id));
const patch = (device, kind, id, changes) =>
  device.notebook.write((tx) => tx.patch(kind, [id], changes));
const emptyTrash = (device) =>
  device.notebook.write(async (tx) => destroyFromTrash(tx, await readTrashKeys(tx)));

async function recordsOf(device) {
  const records = [];
  await device.notebook.read((db) =>
    visitEveryRecord(db, async (page) => void records.push(...page)),
  );
  return records;
}

/** Records without their stamps, files, and the Library's rows. */
async function contentOf(device) {
  const names = (await device.media.list()).sort();
  return {
    records: Object.fromEntries(
      (await recordsOf(device)).map(({ kind, id, deleted, data }) => [
        `${kind}/${id}`,
        { deleted, data },
      ]),
    ),
    files: await Promise.all(
      names.map(async (name) => [name, [...(await device.media.read(name, 0, Infinity))]]),
    ),
    rows: await device.driver.all(
      'SELECT id, title, seconds, rating_mean FROM bit_rows ORDER BY id',
      [],
    ),
  };
}

async function exportedSample() {
  const device = await testDevice();
  await fillWithSample(device);
  return { device, zip: await exportedZip(device), content: await contentOf(device) };
}

async function zipOf(files, options = {}) {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { level: 0, ...options });
  for (const [name, content] of Object.entries(files)) {
    await zip.add(
      name,
      typeof content === 'string' ? new TextReader(content) : new Uint8ArrayReader(content),
    );
  }
  return Buffer.from(await zip.close());
}

async function dataOf(zip) {
  const [entry] = await new ZipReader(new Uint8ArrayReader(new Uint8Array(zip))).getEntries();
  return JSON.parse(Buffer.from(await entry.getData(new Uint8ArrayWriter())).toString());
}

const MEDIA = { 'media/take.m4a': sampleBytes('take.m4a') };
const withData = (data) => zipOf({ 'data.json': JSON.stringify(data), ...MEDIA });
const fixtureRecords = (folder) =>
  readFileSync(path.join(FIXTURES, folder, 'records.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

test('the sample and the latest fixtures hold every kind (else add it, and `npm run fixtures`)', () => {
  const stored = fixtureRecords(`schema-${ARCHIVE_SCHEMA_VERSION}`).map(({ kind }) => kind);
  expect(KINDS.filter((kind) => !SAMPLE[kind]?.length || !stored.includes(kind))).toEqual([]);
});

test('export, erase and import bring back every record, stamp and file', async () => {
  const { device, zip, content } = await exportedSample();
  const records = await recordsOf(device);
  expect(records).toHaveLength(Object.values(SAMPLE).flat().length);
  await device.notebook.erase();
  expect(await contentOf(device)).toEqual({ records: {}, files: [], rows: [] });

  expect(await restore(device, zip)).toMatchObject({ bits: 2 });
  expect(await contentOf(device)).toEqual(content);
  expect(await restore(device, zip)).toEqual({ changes: 0, bits: 0 });
  expect(await recordsOf(device)).toEqual(records);
});

test.each(['in Trash', 'destroyed'])(
  'what is %s since the export returns, outranking its deletion',
  async (state) => {
    const { device, zip, content } = await exportedSample();
    for (const [kind, id] of [
      ['bit', 'gym'],
      ['bit', 'cafe'],
      ['set', 'five'],
      ['show', 'tuesday'],
      ['recording', 'take'],
    ]) {
      await patch(device, kind, id, { deleted: true });
    }
    if (state === 'destroyed') {
      await emptyTrash(device);
      await device.notebook.write((tx) => tx.destroy('recording', 'take'));
    }
    expect(await device.media.list()).toEqual(state === 'destroyed' ? [] : ['take.m4a']);
    const gym = async () =>
      (await device.notebook.read((db) => db.envelopes('bit', ['gym']))).get('gym');
    const deletion = await gym();

    expect((await check(device, zip)).newer.size).toBe(0);
    await restore(device, zip);
    expect(await contentOf(device)).toEqual(content);
    expect((await gym()).stamp > deletion.stamp && buildsOn(await gym(), deletion)).toBe(true);
  },
);

test('newer work is named, and overwritten only if it was shown and the answer is yes', async () => {
  const { device, zip } = await exportedSample();
  await patch(device, 'version', 'gym-b', { body: 'Newer' });
  await patch(device, 'set', 'five', { name: 'Loose six', deleted: true });
  expect((await check(device, zip)).newerNamed).toEqual([
    { kind: 'version', name: 'B', partOf: 'Gym card' },
    { kind: 'set', name: 'Loose six' },
  ]);
  await restore(device, zip, false);
  expect(await get(device, 'version', 'gym-b')).toMatchObject({ body: 'Newer' });
  expect(await get(device, 'set', 'five')).toMatchObject({ name: 'Loose six', deleted: false });

  const checked = await check(device, zip);
  await patch(device, 'version', 'cafe-a', { body: 'Typed after the question' });
  await restoreArchive(device, checked, { replaceNewer: true, onProgress });
  expect((await get(device, 'version', 'gym-b')).body).toBe('My gym and I are on a break.');
  expect((await get(device, 'version', 'cafe-a')).body).toBe('Typed after the question');
});

test('a later edit in the archive wins, and the wording that it never saw stays as a version', async () => {
  const { device: laptop, zip } = await exportedSample();
  const phone = await testDevice(undefined, laptop.clock);
  await restore(phone, zip);
  await patch(phone, 'version', 'cafe-a', { body: 'On the phone' });
  await patch(laptop, 'version', 'cafe-a', { body: 'On the laptop' });
  await restore(phone, await exportedZip(laptop));
  const versions = await phone.notebook.read((db) => db.referring('version', ['cafe']));
  expect(versions.map(({ body }) => body)).toEqual(['On the laptop', 'On the phone']);
});

test.each(['a-label', 'z-label'])(
  'labels of one name become one, however often imported (%s)',
  async (id) => {
    const { zip } = await exportedSample();
    const device = await testDevice();
    await device.notebook.write((tx) => {
      tx.put('label', { id, name: 'HEALTH', color: 'red' });
      createBit(tx, { id: 'own', labelIds: [id] }, { body: 'Mine' });
    });
    await restore(device, zip);
    expect((await check(device, zip)).newer.size).toBe(0);
    expect(await restore(device, zip)).toEqual({ changes: 0, bits: 0 });
    const labels = await device.notebook.read((db) => db.all('label'));
    expect(labels).toHaveLength(1);
    for (const bit of ['own', 'gym'])
      expect((await get(device, 'bit', bit)).labelIds).toEqual([labels[0].id]);
  },
);

test.each(['/', '\\'])(
  'an archive that was re-saved and zipped inside a folder opens (%s)',
  async (slash) => {
    const { zip, content } = await exportedSample();
    const { records, ...rest } = await dataOf(zip);
    const text = JSON.stringify({ records: records.reverse(), ...rest }, null, 4);
    const device = await testDevice();
    await restore(
      device,
      await zipOf({
        '__MACOSX/My jokes/._data.json': 'x',
        [`My jokes${slash}media${slash}.DS_Store`]: 'x',
        [`My jokes${slash}media${slash}take.m4a`]: MEDIA['media/take.m4a'],
        [`My jokes${slash}data.json`]: `\ufeff${text.replaceAll('\n', '\r\n')}`,
      }),
    );
    expect(await contentOf(device)).toEqual(content);
  },
);

function flipped(zip, near) {
  const copy = Buffer.from(zip);
  copy[copy.indexOf(near) + 2] ^= 1;
  return copy;
}

/** Makes the zip's directory claim 3 GB for its first entry. */
function inflated(zip) {
  zip.writeUInt32LE(3e9, zip.indexOf('PK\x01\x02') + 24);
  return zip;
}

test.each([
  ['notZip', async () => Buffer.from('1. A joke')],
  ['damagedZip', async (data) => (await withData(data)).subarray(0, 2_000)],
  ['damagedZip', async (data) => flipped(await withData(data), 'Warm room')],
  ['damagedZip', async (data) => flipped(await withData(data), MEDIA['media/take.m4a'])],
  ['notArchive', () => zipOf({ 'word/document.xml': '<w/>' })],
  ['notArchive', () => withData({ records: [{ name: 'of another app' }] })],
  ['severalArchives', () => zipOf({ 'a/data.json': '{}', 'b/data.json': '{}' })],
  ['encrypted', () => zipOf({ 'data.json': '{}' }, { password: 'x', zipCrypto: true })],
  [
    'unsafePath',
    async (data) =>
      Buffer.from(
        (await zipOf({ 'data.json': JSON.stringify(data), 'media/up/up/x': 'x' }))
          .toString('latin1')
          .replaceAll('up/up', '../..'),
        'latin1',
      ),
  ],
  ['tooLarge', async (data) => inflated(await withData(data))],
  [
    'notUtf8',
    (data) => zipOf({ 'data.json': new Uint8Array(Buffer.from(JSON.stringify(data), 'latin1')) }),
  ],
  ['damagedData', (data) => zipOf({ 'data.json': JSON.stringify(data).slice(0, -200) })],
  ['badRecord', (data) => withData({ ...data, records: [...data.records, { kind: 'bit' }] })],
  ['missingMedia', (data) => zipOf({ 'data.json': JSON.stringify(data) })],
  [
    'newerVersion',
    ({ format }) =>
      withData({
        records: [{ kind: 'hologram' }],
        format,
        schemaVersion: ARCHIVE_SCHEMA_VERSION + 1,
      }),
  ],
])('a bad file is refused as %s, and changes nothing', async (problem, spoil) => {
  const bytes = await spoil(await dataOf((await exportedSample()).zip));
  const device = await testDevice();
  await expect(restore(device, bytes)).rejects.toMatchObject({ problem });
  expect(await contentOf(device)).toEqual({ records: {}, files: [], rows: [] });
});

test('files of a restore that was cut off go at the next launch, and those of a whole one stay', async () => {
  const { zip } = await exportedSample();
  const device = await testDevice();
  const archive = await check(device, zip);
  await new Promise((stored) => {
    const storeMedia = (...file) => archive.zip.storeMedia(...file).then(() => new Promise(stored));
    void restoreArchive(
      device,
      { ...archive, zip: { ...archive.zip, storeMedia } },
      { onProgress },
    );
  });
  expect(await device.media.list()).toEqual(['take.m4a']);
  const relaunched = await device.relaunch();
  expect(await relaunched.media.list()).toEqual([]);

  await restore(relaunched, zip);
  expect(await (await relaunched.relaunch()).media.list()).toEqual(['take.m4a']);
});

test('a disk that fills up after the first batch leaves no record and no file', async () => {
  const { device: source } = await exportedSample();
  await source.notebook.write((tx) => {
    for (let count = 0; count < 600; count++) createBit(tx, {}, { body: `Joke ${count}` });
  });
  const zip = await exportedZip(source);
  const device = await testDevice();
  await device.driver.exec(`CREATE TEMP TRIGGER full BEFORE INSERT ON bit_rows
    WHEN new.title = 'Joke 599' BEGIN SELECT RAISE(ABORT, 'disk is full'); END`);
  await expect(restore(device, zip)).rejects.toThrow('disk is full');
  expect(await contentOf(device)).toEqual({ records: {}, files: [], rows: [] });

  await device.driver.exec('DROP TRIGGER full');
  await restore(device, zip);
  expect(await contentOf(device)).toEqual(await contentOf(source));
});

describe.each(readdirSync(FIXTURES))('the files of %s', (folder) => {
  const expected = fixtureRecords(folder);
  const file = (name) => readFileSync(path.join(FIXTURES, folder, name));
  const found = (device) =>
    device.driver.all(
      "SELECT id FROM bit_rows WHERE n IN (SELECT rowid FROM bit_search('dodgeball'))",
      [],
    );

  test('the archive opens whole', async () => {
    const device = await testDevice();
    await restore(device, file('archive.zip'));
    expect(await recordsOf(device)).toMatchObject(expected);
    expect(await found(device)).toEqual([{ id: 'gym' }]);
    for (const name of expected.flatMap(({ kind, data }) => mediaOf(kind, data))) {
      expect([...(await device.media.read(name, 0, Infinity))]).toEqual([...sampleBytes(name)]);
    }
  });

  test('the database opens whole', async () => {
    const { capi, wasm, oo1 } = globalThis.sqlite3;
    const bytes = file('notebook.db');
    const db = new oo1.DB(':memory:');
    const start = wasm.alloc(bytes.length);
    wasm.heap8u().set(bytes, start);
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    capi.sqlite3_deserialize(db.pointer, 'main', start, bytes.length, bytes.length, flags);
    const device = await testDevice(wasmDriver(db, globalThis.sqlite3));
    expect(await recordsOf(device)).toMatchObject(expected);
    expect(await found(device)).toEqual([{ id: 'gym' }]);
  });
});
