import { createBit } from '@/services/material/createBit';
import { testDevice } from '@/test-utils/testDevice';

afterEach(() => jest.useRealTimers());

it('retries by itself, ever less often, and sends what waited once the cloud is back', async () => {
  const [phone, desk] = [await testDevice(), await testDevice()];
  desk.cloud.areas = phone.cloud.areas;
  await phone.sync.turnOn('folder');
  jest.useFakeTimers();
  const open = jest.spyOn(phone.cloud, 'open');
  phone.cloud.failure = 'unreachable';
  await phone.notebook.write((tx) => createBit(tx, {}, { body: 'Written in airplane mode' }));

  const stop = phone.sync.start();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(phone.sync.getStatus()).toMatchObject({ failure: 'unreachable', waiting: 2 });
  // At once, then after 2, 4 and 8 seconds.
  expect(open).toHaveBeenCalledTimes(4);

  phone.cloud.failure = null;
  await jest.advanceTimersByTimeAsync(16_000);
  expect(phone.sync.getStatus()).toMatchObject({ failure: null, waiting: 0 });
  stop();
  await desk.sync.turnOn('folder');
  expect(await desk.notebook.read((db) => db.all('version'))).toMatchObject([
    { body: 'Written in airplane mode' },
  ]);
});

it('is off after an erase, which deletes nothing in the cloud', async () => {
  const { notebook, sync } = await testDevice();
  await notebook.write((tx) => createBit(tx, {}, { body: 'Survivor' }));
  await sync.turnOn('folder');
  await notebook.erase();
  await sync.runNow();
  expect(sync.getStatus().location).toBeNull();
  expect(await notebook.read((db) => db.all('bit'))).toEqual([]);
  await sync.turnOn('folder');
  expect(await notebook.read((db) => db.all('bit'))).toHaveLength(1);
});
