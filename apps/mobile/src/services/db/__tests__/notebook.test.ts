import { createBit } from '@/services/material/createBit';
import { memoryDriver, testDevice } from '@/test-utils/testDevice';
import { migrate } from '../migrations';
import { storageFailureOf } from '../storageError';

async function deviceWithBit() {
  const device = await testDevice();
  const made = await device.notebook.write((tx) =>
    createBit(tx, {}, { body: 'My smoke alarm reviews my cooking.' }),
  );
  const readBit = () => device.notebook.read((db) => db.get('bit', made.bit.id));
  return { ...device, ...made, readBit };
}

const listed = (driver) => driver.all('SELECT title FROM bit_rows', []);

describe('a write', () => {
  it('changes nothing, and tells nobody, when it fails half way', async () => {
    const { notebook, driver, bit, readBit } = await deviceWithBit();
    const told = jest.fn();
    notebook.onChange(told);
    const write = notebook.write(async (tx) => {
      await tx.patch('bit', [bit.id], { title: 'Alarm' });
      await tx.flush();
      await tx.patch('bit', [bit.id], { title: 'x'.repeat(121) });
    });
    await expect(write).rejects.toThrow(/bit\.title/);
    expect(await readBit()).toMatchObject({ title: '' });
    expect(await listed(driver)).toEqual([{ title: 'My smoke alarm reviews my cooking.' }]);
    expect(told).not.toHaveBeenCalled();
  });

  it('is seen by a read asked right after it, and names the kinds that it changed', async () => {
    const { notebook, bit, readBit } = await deviceWithBit();
    const told = jest.fn();
    notebook.onChange(told);
    void notebook.write((tx) => tx.patch('bit', [bit.id], { title: 'Alarm' }));
    expect(await readBit()).toMatchObject({ title: 'Alarm' });
    expect(told.mock.calls).toEqual([[['bit']]]);
  });

  it('keeps the stamp of a record that it did not change', async () => {
    const { notebook, bit, readBit } = await deviceWithBit();
    const before = await readBit();
    await notebook.write((tx) => tx.put('bit', bit));
    expect(await readBit()).toEqual(before);
  });

  it('stamps above the last one after a relaunch with the clock set back', async () => {
    const { clock, relaunch, bit, readBit } = await deviceWithBit();
    const before = await readBit();
    clock.now -= 86_400_000;
    const { notebook } = await relaunch();
    await notebook.write((tx) => tx.patch('bit', [bit.id], { cue: 'ALARM' }));
    const after = (await notebook.read((db) => db.envelopes('bit', [bit.id]))).get(bit.id);
    expect(after.stamp > before.stamp).toBe(true);
    expect(Object.values(after.seen)).toEqual([before.stamp]);
  });

  it('tells full storage from any other fault of a file', () => {
    const failure = (reason) =>
      storageFailureOf(new Error(`SQLITE_IOERR: disk I/O error${reason}`));
    expect(failure(' (QuotaExceededError: No space available for this operation)')).toBe('full');
    expect(failure(' (Error: Unknown write() failure.)')).toBe('full');
    expect(failure(' (InvalidStateError: The file was already closed)')).toBe('refused');
    expect(failure('')).toBe('refused');
  });

  it('says that storage is full, and works once there is room', async () => {
    const { notebook, driver } = await deviceWithBit();
    const save = () => notebook.write((tx) => createBit(tx, {}, { body: 'ha '.repeat(50_000) }));
    await driver.exec('PRAGMA max_page_count = 1');
    expect(await save().catch(storageFailureOf)).toBe('full');
    expect(await listed(driver)).toHaveLength(1);
    await driver.exec('PRAGMA max_page_count = 100000');
    await save();
    expect(await listed(driver)).toHaveLength(2);
  });

  it('is undone without undoing what was written since', async () => {
    const { notebook, bit, readBit } = await deviceWithBit();
    const undo = await notebook.undoable(async (tx) => {
      await tx.patch('bit', [bit.id], { status: 'working' });
      await tx.patch('bit', [bit.id], { status: 'ready' });
    });
    await notebook.write((tx) => tx.patch('bit', [bit.id], { title: 'Alarm' }));
    await undo();
    expect(await readBit()).toMatchObject({ status: 'idea', title: 'Alarm' });
  });
});

describe('opening', () => {
  it('refuses a database from a newer release, and leaves it as it is', async () => {
    const driver = memoryDriver();
    await driver.exec('PRAGMA user_version = 999');
    expect(await testDevice(driver).catch(storageFailureOf)).toBe('newerDatabase');
    expect(await driver.all('SELECT name FROM sqlite_schema', [])).toEqual([]);
  });

  it('commits each migration with its number, or neither', async () => {
    const driver = memoryDriver();
    await expect(
      migrate(driver, ['CREATE TABLE a (x)', 'CREATE TABLE b (x); NONSENSE']),
    ).rejects.toThrow();
    expect(await driver.all('SELECT name FROM sqlite_schema', [])).toEqual([{ name: 'a' }]);
    expect(await driver.all('PRAGMA user_version', [])).toEqual([{ user_version: 1 }]);
  });

  it('makes the derived tables again when another release laid them out', async () => {
    const { driver, relaunch, bit, version } = await deviceWithBit();
    await driver.exec(`DELETE FROM bit_rows; DELETE FROM refs;
      UPDATE meta SET value = 'other' WHERE key = 'derivedLayout'`);
    const { notebook } = await relaunch();
    expect(await listed(driver)).toHaveLength(1);
    expect(await notebook.read((db) => db.referring('version', [bit.id]))).toMatchObject([version]);
  });
});

it('erases a library without leaving deletions to sync', async () => {
  const { notebook, driver } = await deviceWithBit();
  await notebook.erase();
  expect(await driver.all('SELECT id FROM records', [])).toEqual([]);
  await notebook.write((tx) => createBit(tx, { title: 'Fresh start' }, {}));
  expect(await listed(driver)).toEqual([{ title: 'Fresh start' }]);
});
