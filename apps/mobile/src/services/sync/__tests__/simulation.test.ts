import fc from 'fast-check';
import { checkArchive } from '@/services/archive/checkArchive';
import { exportArchive } from '@/services/archive/exportArchive';
import { restoreArchive } from '@/services/archive/restoreArchive';
import { countUnsent } from '@/services/db/syncState';
import { createBit } from '@/services/material/createBit';
import { memoryPlace } from '@/test-utils/memoryCloud';
import { testDevice } from '@/test-utils/testDevice';
import { syncOnce } from '../syncOnce';

const RUNS = Number(process.env.SYNC_SEEDS ?? 20);

const ACTIONS = [
  ...['write', 'write', 'write', 'note', 'capture', 'trash', 'skew', 'export', 'restore'],
  ...['sync', 'sync', 'sync', 'crash', 'deliver', 'deliver', 'deliver', 'tear'],
];
const step = fc.record({
  action: fc.constantFrom(...ACTIONS),
  who: fc.nat(2),
  pick: fc.nat(1_000),
});

const recordsOf = ({ driver }) =>
  driver.all('SELECT kind, id, stamp, deleted, data FROM records ORDER BY kind, id', []);

const onProgress = () => undefined;

/** The archive's data, without the zip around it. */
async function archiveOf(device) {
  const parts = [];
  const packZip = (_name, { writeData }) => writeData(async (bytes) => parts.push(bytes));
  await exportArchive(device, { appVersion: '0', onProgress, packZip });
  const data = Buffer.concat(parts);
  const entries = [{ path: 'data.json', size: data.length }];
  return { bytes: data.length, entries, read: () => (append) => append(data) };
}

async function restore(device, zip) {
  const checked = await checkArchive(device.notebook, zip, onProgress);
  await restoreArchive(device, checked, { replaceNewer: false, onProgress });
}

/** Each device sees its own copy of the folder. Files reach the others late, torn or twice. */
async function simulate(steps) {
  const devices = [await testDevice(), await testDevice(), await testDevice()];
  const folders = devices.map(() => new Map());
  const uploaded = new Map();
  const archives = [];
  const written = [];
  const newWord = () => written[written.push(`w${written.length}w`) - 1];

  function sync(who, failAt = -1) {
    let calls = 0;
    const place = memoryPlace(folders[who], () => {
      if (calls++ === failAt) throw new Error('crash');
    });
    return syncOnce(devices[who], {
      ...place,
      async write(name, bytes) {
        // A crash in a write leaves half a file, or a whole one that the device never noted.
        const crashes = calls === failAt;
        const stored = crashes && failAt % 2 ? bytes.slice(0, 30) : bytes;
        folders[who].set(name, stored);
        uploaded.set(name, stored);
        await place.write(name, bytes);
      },
    });
  }
  async function deliverAll() {
    for (let round = 0; round < 4; round++) {
      for (const who of [0, 1, 2]) {
        for (const [name, bytes] of uploaded) folders[who].set(name, bytes);
        await sync(who);
      }
    }
  }
  const capture = ({ notebook }) => notebook.write((tx) => createBit(tx, {}, { body: newWord() }));

  await capture(devices[0]);
  await deliverAll();
  for (const { action, who, pick } of steps) {
    const { notebook, clock } = devices[who];
    const oneOf = (list) => list[pick % list.length];
    const change = (kind, changes) =>
      notebook.write(async (tx) => {
        const record = oneOf(await tx.all(kind));
        if (record) await tx.patch(kind, [record.id], changes);
      });
    const [name, bytes] = oneOf([...uploaded].slice(-4));
    if (action === 'write') await change('version', ({ body }) => ({ body: body + newWord() }));
    if (action === 'note') await change('bit', ({ notes }) => ({ notes: notes + newWord() }));
    if (action === 'trash') await change(oneOf(['bit', 'version']), { deleted: true });
    if (action === 'capture') await capture(devices[who]);
    if (action === 'skew') clock.now += (pick - 500) * 3_600_000;
    if (action === 'export') archives.push(await archiveOf(devices[who]));
    if (action === 'restore' && archives.length > 0) await restore(devices[who], oneOf(archives));
    if (action === 'sync') await sync(who);
    if (action === 'deliver') folders[who].set(name, bytes);
    if (action === 'tear' && !folders[who].has(name)) folders[who].set(name, bytes.slice(0, 30));
    if (action === 'crash') {
      await sync(who, pick % 4).catch((error) => expect(error.message).toBe('crash'));
      devices[who] = await devices[who].relaunch();
    }
  }
  await deliverAll();

  const [first, ...others] = await Promise.all(devices.map(recordsOf));
  for (const records of others) expect(records).toEqual(first);
  const everything = first.map(({ data }) => data).join();
  expect(written.filter((word) => !everything.includes(word))).toEqual([]);
  for (const { notebook } of devices) {
    expect(await notebook.read(countUnsent)).toBe(0);
    await notebook.close();
  }
}

it(
  'brings three devices to one state with no written word lost',
  () =>
    fc.assert(fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 60 }), simulate), {
      seed: 8,
      numRuns: RUNS,
      endOnFailure: true,
    }),
  RUNS * 10_000,
);
