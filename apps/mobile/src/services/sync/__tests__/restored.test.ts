import { checkArchive } from '@/services/archive/checkArchive';
import { restoreArchive } from '@/services/archive/restoreArchive';
import { readZip } from '@/services/archive/zipStreams';
import { countUnsent } from '@/services/db/syncState';
import { destroyFromTrash, readTrashKeys } from '@/services/db/trash';
import { createBit } from '@/services/material/createBit';
import { memoryPlace } from '@/test-utils/memoryCloud';
import { exportedZip } from '@/test-utils/memoryZip';
import { fillWithSample } from '@/test-utils/sampleLibrary';
import { testDevice } from '@/test-utils/testDevice';
import { syncOnce } from '../syncOnce';

const onProgress = () => undefined;
const recordsOf = ({ driver }) =>
  driver.all('SELECT kind, id, deleted, data FROM records ORDER BY kind, id', []);
const emptyTrash = (tx) => readTrashKeys(tx).then((keys) => destroyFromTrash(tx, keys));

/** The desk has exported and goes on working. The phone is new, and restores that archive. */
async function afterExport() {
  const desk = await testDevice();
  const phone = await testDevice(undefined, desk.clock);
  const place = memoryPlace(new Map());
  await fillWithSample(desk);
  const zip = new Blob([await exportedZip(desk)]);
  async function onDesk(work) {
    await desk.notebook.write(work);
    await syncOnce(desk, place);
  }
  return {
    desk,
    phone,
    place,
    onDesk,
    change: (kind, id, changes) => onDesk((tx) => tx.patch(kind, [id], changes)),
    async restore() {
      const checked = await checkArchive(
        phone.notebook,
        await readZip(zip, phone.media),
        onProgress,
      );
      await restoreArchive(phone, checked, { replaceNewer: false, onProgress });
    },
    async settle() {
      for (const device of [phone, desk, phone, desk]) await syncOnce(device, place);
      expect(await recordsOf(phone)).toEqual(await recordsOf(desk));
      expect(await phone.notebook.read(countUnsent)).toBe(0);
    },
  };
}

describe.each(['in Trash', 'destroyed'])('what the cloud holds as %s', (state) => {
  const finish = (tx) => state === 'destroyed' && emptyTrash(tx);

  it('returns everywhere after a restore on a new device, with its last edits and no copies', async () => {
    const { desk, phone, onDesk, change, restore, settle } = await afterExport();
    await change('version', 'gym-b', { body: 'Edited, then deleted' });
    await change('version', 'cafe-a', { body: 'Only edited' });
    const before = await recordsOf(desk);
    await change('bit', 'gym', { deleted: true });
    await change('set', 'five', { deleted: true });
    await change('recording', 'take', { deleted: true });
    await onDesk(finish);

    await restore();
    await settle();
    expect(await recordsOf(desk)).toEqual(before);
    for (const { media } of [phone, desk]) expect(await media.list()).toEqual(['take.m4a']);
  });

  it('stays deleted if that happened after the restore', async () => {
    const { phone, onDesk, change, restore, settle } = await afterExport();
    await restore();
    await phone.notebook.write((tx) => tx.patch('set', ['five'], { deleted: true }));
    await change('bit', 'gym', { deleted: true });
    await onDesk(finish);
    await settle();
    const deleted = (await recordsOf(phone)).filter(({ deleted }) => deleted).map(({ id }) => id);
    expect(deleted).toEqual(expect.arrayContaining(['gym', 'five']));
  });
});

it('keeps an edit that followed a spell in Trash, however long the history between them', async () => {
  const { desk, onDesk, change, restore, settle } = await afterExport();
  await change('set', 'five', { deleted: true });
  // Enough for the phone to apply the two changes in different writes.
  await onDesk((tx) => {
    for (let count = 0; count < 2_000; count++) createBit(tx, {}, { body: '' });
  });
  await change('set', 'five', { deleted: false, name: 'Loose six' });
  await restore();
  await settle();
  expect(await desk.notebook.read((db) => db.all('set'))).toMatchObject([{ name: 'Loose six' }]);
});

it('lets a revived bit be deleted again, though the restore ran on a clock a year ahead', async () => {
  const { desk, phone, change, restore, settle } = await afterExport();
  const isDeleted = async () => (await phone.notebook.read((db) => db.get('bit', 'gym'))).deleted;
  await change('bit', 'gym', { deleted: true });
  const { now } = desk.clock;
  desk.clock.now += 365 * 86_400_000;
  await restore();
  desk.clock.now = now;
  await settle();
  expect(await isDeleted()).toBe(false);
  await change('bit', 'gym', { deleted: true });
  await settle();
  expect(await isDeleted()).toBe(true);
});
