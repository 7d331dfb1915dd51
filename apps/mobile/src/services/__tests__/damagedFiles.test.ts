import { ArchiveError } from '@notebook/domain/archive/archiveError';
import { parseEnvelope } from '@notebook/domain/records/envelope';
import { changesFileName } from '@notebook/domain/sync/fileNames';
import {
  TextReader,
  TextWriter,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';
import fc from 'fast-check';
import { damagedBytes, damagedJson, fuzzing } from '@/test-utils/damage';
import { memoryPlace } from '@/test-utils/memoryCloud';
import { exportedZip } from '@/test-utils/memoryZip';
import { fillWithSample, sampleBytes } from '@/test-utils/sampleLibrary';
import { testDevice } from '@/test-utils/testDevice';
import { checkArchive } from '../archive/checkArchive';
import { restoreArchive } from '../archive/restoreArchive';
import { readZip } from '../archive/zipStreams';
import { shareArea } from '../cloud/areas';
import { hashOf } from '../cloud/hash';
import { visitEveryRecord } from '../db/everyRecord';
import { createBit } from '../material/createBit';
import { readResolvedSet } from '../sets/readSet';
import { readInbox } from '../sharing/inbox';
import { addComment, createShare } from '../sharing/shareActions';
import { readSharedItem } from '../sharing/sharedItem';
import { syncOnce } from '../sync/syncOnce';

const encode = (text) => new TextEncoder().encode(text);
const decode = (bytes) => new TextDecoder().decode(bytes);
const onProgress = () => {};

/** Every record, each of which must be one that another device would take. */
async function recordsOf({ notebook }) {
  const records = [];
  await notebook.read(async (db) => {
    await visitEveryRecord(db, async (page) => {
      records.push(...page.map((record) => parseEnvelope(record, Date.now())));
    });
    for (const { id } of await db.all('set')) await readResolvedSet(db, id);
    await readInbox(db);
  });
  return records;
}

const onNewDevice = (check) => async (input) => {
  const device = await testDevice();
  await check(device, input).finally(() => device.notebook.close());
};

async function sampleDevice() {
  const device = await testDevice();
  await fillWithSample(device);
  return device;
}

/** Says whether it was taken. A refusal must name its cause, and leave nothing behind. */
async function restores(device, bytes) {
  try {
    const zip = await readZip(new Blob([bytes]), device.media);
    const archive = await checkArchive(device.notebook, zip, onProgress);
    await restoreArchive(device, archive, { replaceNewer: false, onProgress });
    return true;
  } catch (error) {
    if (!(error instanceof ArchiveError)) throw error;
    expect([await recordsOf(device), await device.media.list()]).toEqual([[], []]);
    return false;
  }
}

test('a damaged zip is refused, or gives exactly what was exported', async () => {
  const source = await sampleDevice();
  const exported = await recordsOf(source);
  const holds = onNewDevice(async (device, bytes) => {
    if (!(await restores(device, bytes))) return;
    expect(await recordsOf(device)).toEqual(exported);
    expect(await device.media.read('take.m4a', 0, Infinity)).toEqual(sampleBytes('take.m4a'));
  });
  await fc.assert(fc.asyncProperty(damagedBytes(await exportedZip(source)), holds), fuzzing(1, 40));
});

test('an archive with an odd value is refused, or gives a library that can be read', async () => {
  const zipped = new Uint8Array(await exportedZip(await sampleDevice()));
  const [data] = await new ZipReader(new Uint8ArrayReader(zipped)).getEntries();
  const holds = onNewDevice(async (device, text) => {
    const zip = new ZipWriter(new Uint8ArrayWriter(), { level: 0 });
    await zip.add('data.json', new TextReader(text));
    await zip.add('media/take.m4a', new Uint8ArrayReader(sampleBytes('take.m4a')));
    if (!(await restores(device, await zip.close()))) return;
    expect((await recordsOf(device)).length).toBeGreaterThanOrEqual(
      new Set(JSON.parse(text).records.map(({ kind, id }) => `${kind}/${id}`)).size,
    );
  });
  const texts = damagedJson(await data.getData(new TextWriter()));
  await fc.assert(fc.asyncProperty(texts, holds), fuzzing(2, 40));
});

test('a change file with an odd value waits or applies, and holds up no other', async () => {
  const sample = await recordsOf(await sampleDevice());
  const [other, whole] = [await testDevice(), new Map()];
  const { bit } = await other.notebook.write((tx) => createBit(tx, {}, { body: 'I am whole.' }));
  await syncOnce(other, memoryPlace(whole));

  const holds = onNewDevice(async (device, [text, strayName]) => {
    const name = changesFileName(sample[0].stamp, 'odd', await hashOf(encode(text)));
    const files = new Map([...whole, [name, encode(text)], [strayName, encode(text)]]);
    const { unread } = await syncOnce(device, memoryPlace(files));
    const ids = (await recordsOf(device)).map(({ id }) => id);
    expect(ids).toContain(bit.id);
    // What it does not take stays counted as unread, so the user is told.
    if (ids.length === 2 && JSON.parse(text).records?.length !== 0) expect(unread).toBe(1);
  });
  const strayName = fc.tuple(fc.constantFrom('', 'changes.v1.', 'media.v1.'), fc.string());
  const input = fc.tuple(
    damagedJson(JSON.stringify({ records: sample })),
    strayName.map((parts) => parts.join('')),
  );
  await fc.assert(fc.asyncProperty(input, holds), fuzzing(3, 40));
});

test.each([
  ['bit', 'gym', 'gym-a'],
  ['set', 'five', null],
])('a shared %s with an odd value never stops sharing', async (itemType, itemId, versionId) => {
  const [sender, receiver] = [await sampleDevice(), await testDevice()];
  receiver.cloud.areas = sender.cloud.areas;
  const contact = await sender.sharing.addFolder();
  await receiver.sharing.addFolder();
  const shareId = await sender.notebook.write(async (tx) => {
    const source = { itemType, itemId, versionId };
    const item = await readSharedItem(tx, source);
    const id = await createShare(tx, { ...source, item, isPitch: itemType === 'bit', contact });
    addComment(tx, id, 'Sender', 'Too long?');
    return id;
  });
  await sender.sharing.runNow();
  const files = sender.cloud.areas.get(shareArea(shareId));
  const comment = [...files.keys()].find((name) => name.startsWith('comment.'));

  let round = 0;
  const holds = async (offer, text, answer) => {
    files.set('offer.json', encode(offer));
    files.set('answer.json', encode(answer));
    files.set(`comment.${round++}.json`, encode(text));
    for (const device of [receiver, sender]) {
      await device.sharing.runNow();
      expect(device.sharing.getStatus().failure).toBeNull();
      await recordsOf(device);
    }
    files.delete(`comment.${round - 1}.json`);
  };
  const [offers, comments] = ['offer.json', comment].map((name) =>
    damagedJson(decode(files.get(name))),
  );
  const answers = damagedJson('{"format":1,"outcome":"kept"}');
  await fc.assert(fc.asyncProperty(offers, comments, answers, holds), fuzzing(4, 20));
});
