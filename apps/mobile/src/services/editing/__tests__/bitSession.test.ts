import { oldestFirst } from '@notebook/domain/versions/shownVersion';
import { BLANK_WRITING } from '@notebook/domain/writing/writing';
import fc from 'fast-check';
import { createBit } from '@/services/material/createBit';
import { testDevice } from '@/test-utils/testDevice';
import { deleteVersion, setCallback } from '../bitActions';
import { createBitSession } from '../bitSession';

// No timer runs unless a test says so, which is also how a closing page behaves.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const idle = (device) => device.notebook.read(async () => undefined);
const storedBit = (device) => device.notebook.read((db) => db.get('bit', 'bit'));
const storedTexts = async (device) =>
  oldestFirst(await device.notebook.read((db) => db.referring('version', ['bit']))).map(
    ({ name, body }) => `${name}: ${body}`,
  );
const changeElsewhere = (device, changes) =>
  device.notebook.write((tx) => tx.patch('version', ['first'], changes));

async function edit(device, opening = {}) {
  const session = createBitSession(device, 'bit', opening);
  const leave = session.open();
  await idle(device);
  const type = (body, key = session.state().pageKey) =>
    session.write(key, { ...BLANK_WRITING, body });
  return { device, session, leave, type };
}

async function editStored(version = {}) {
  const device = await testDevice();
  await device.notebook.write((tx) =>
    createBit(tx, { id: 'bit' }, { id: 'first', body: 'old', ...version }),
  );
  return edit(device);
}

function fillDisk(device) {
  const full = jest.spyOn(device.driver, 'run');
  full.mockRejectedValue(new Error('database or disk is full'));
  return () => full.mockRestore();
}

test('a new bit that is untouched, or typed in and emptied, leaves nothing', async () => {
  const untouched = await edit(await testDevice(), { isNew: true });
  await untouched.leave();
  expect(await untouched.device.notebook.read((db) => db.envelopes('bit', ['bit']))).toEqual(
    new Map(),
  );

  const emptied = await edit(await testDevice(), { isNew: true });
  emptied.type('x');
  await emptied.device.autosave.flush();
  emptied.type('');
  await emptied.leave();
  expect(await storedBit(emptied.device)).toBeUndefined();
});

test('work that is put off for typing runs once, at a pause or on leaving', async () => {
  const { device, type, leave } = await editStored();
  const refresh = jest.fn();
  for (let keys = 1; keys <= 10; keys++) {
    type('a'.repeat(keys));
    device.autosave.afterTyping(refresh);
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(refresh).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(500);
  expect(refresh).toHaveBeenCalledTimes(1);

  type('b');
  device.autosave.afterTyping(refresh);
  await leave();
  expect(refresh).toHaveBeenCalledTimes(2);
});

test('steady typing is saved as it goes, with no copies made', async () => {
  const { device, type } = await editStored();
  for (let keys = 1; keys <= 20; keys++) {
    type('x'.repeat(keys));
    await jest.advanceTimersByTimeAsync(50);
    const [saved, ...copies] = await storedTexts(device);
    expect(keys - saved.replace(/[^x]/g, '').length).toBeLessThan(5);
    expect(copies).toEqual([]);
  }
});

test('slow storage builds no backlog of saves', async () => {
  const { device, type } = await editStored();
  let finish;
  void device.notebook.read(() => new Promise((resolve) => (finish = resolve)));
  const commits = jest.fn();
  device.notebook.onChange(commits);
  for (let keys = 1; keys <= 10; keys++) {
    type('x'.repeat(keys));
    await jest.advanceTimersByTimeAsync(300);
  }
  finish();
  expect(await storedTexts(device)).toEqual(['A: xxxxxxxxxx']);
  expect(commits).toHaveBeenCalledTimes(1);
});

test('what a closing page left in its draft is stored at the next start', async () => {
  const { device, session, type } = await edit(await testDevice(), { isNew: true });
  type('first try');
  session.editBit({ title: 'Gym' });
  session.newVersion();
  type('second try');

  const next = await device.relaunch();
  expect(await storedTexts(next)).toEqual(['A: first try', 'B: second try']);
  expect(await storedBit(next)).toMatchObject({ title: 'Gym' });
  expect(next.drafts.keys()).toEqual([]);
});

test('a draft older than the database, as a crash leaves, changes nothing', async () => {
  const { device, type } = await editStored();
  type('old and');
  const stale = device.drafts.get('bit/bit');
  type('old and wise');
  await device.autosave.flush();
  device.drafts.set('bit/bit', stale);
  device.drafts.set('bit/torn', '{"bitId":');
  expect(await storedTexts(await device.relaunch())).toEqual(['A: old and wise']);
});

test('a change from elsewhere is shown when nothing is unsaved', async () => {
  const { device, session, type } = await editStored();
  const { pageKey } = session.state();
  await changeElsewhere(device, { body: 'theirs' });
  await idle(device);
  expect(session.state().pageKey).not.toBe(pageKey);
  expect(session.shownPage().writing.body).toBe('theirs');
  type('theirs, and mine');
  await device.autosave.flush();
  expect(await storedTexts(device)).toEqual(['A: theirs, and mine']);
});

test.each([
  ['before the change', (type, change) => [type(), change()][1]],
  ['into the page that it replaced', (type, change) => change().then(type)],
])('text from elsewhere is kept as a version when a key lands %s', async (_when, race) => {
  const { device, session, type } = await editStored();
  const { pageKey } = session.state();
  await race(
    () => type('mine', pageKey),
    () => changeElsewhere(device, { body: 'theirs' }).then(() => idle(device)),
  );
  await device.autosave.flush();
  expect(await storedTexts(device)).toEqual(['A: mine', 'A (2): theirs']);
  expect(await storedBit(device)).toMatchObject({ activeVersionId: 'first' });
  expect(session.shownPage().writing.body).toBe('mine');
});

test('a save patches only what changed, and filing is not editing', async () => {
  const { device, session, type } = await editStored();
  const { updatedAt } = await storedBit(device);
  session.editBit({ status: 'ready', labelIds: ['gym'] });
  await device.autosave.flush();
  expect(await storedBit(device)).toMatchObject({ status: 'ready', updatedAt });

  type('new');
  await changeElsewhere(device, { name: 'Clean' });
  await device.autosave.flush();
  expect(await storedTexts(device)).toEqual(['Clean: new']);
  expect((await storedBit(device)).updatedAt).toBeGreaterThan(updatedAt);
});

test('a failed save is reported, kept and retried after the editor has closed', async () => {
  const { device, leave, type } = await editStored();
  const freeSpace = fillDisk(device);
  type('precious');
  await leave();
  expect(device.autosave.failure('bit').message).toContain('full');
  expect((await edit(device)).session.shownPage().writing.body).toBe('precious');

  freeSpace();
  await jest.advanceTimersByTimeAsync(2_000);
  expect(await storedTexts(device)).toEqual(['A: precious']);
  expect(device.autosave.failure('bit')).toBeUndefined();
});

test('however saves overlap and fail, the last text is stored once', async () => {
  const steps = fc.array(fc.constantFrom('type', 'type', 'flush', 'wait', 'tick', 'disk'), {
    maxLength: 30,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(steps, async (actions) => {
      const { device, session, type } = await editStored();
      let body = 'old';
      let freeSpace;
      for (const action of actions) {
        if (action === 'type') type((body += 'x'));
        if (action === 'flush') void device.autosave.flush();
        if (action === 'wait') await idle(device);
        if (action === 'tick') await Promise.resolve();
        if (action === 'disk') freeSpace = freeSpace ? void freeSpace() : fillDisk(device);
        expect(session.shownPage().writing.body).toBe(body);
      }
      await idle(device);
      freeSpace?.();
      device.autosave.stop();
      expect(await storedTexts(await device.relaunch())).toEqual([`A: ${body}`]);
    }),
    { seed: 7, numRuns: 80 },
  );
});

test('erasing the library takes unsaved text and drafts with it', async () => {
  const { device, type } = await editStored();
  type('secret');
  device.drafts.set('capture', 'half an idea');
  await device.notebook.erase();
  await jest.advanceTimersByTimeAsync(5_000);
  expect(device.drafts.keys()).toEqual([]);
  expect(await storedTexts(device)).toEqual([]);
});

test('a new version gets its own alternates, and a duplicate keeps the set length', async () => {
  const alternates = [{ id: 'alt', text: 'old' }];
  const span = { id: 's', start: 0, end: 3, detached: false, activeAlternateId: 'alt', alternates };
  const { session } = await editStored({ spans: [span], targetSec: 90 });
  session.duplicateVersion();
  expect(session.state().shown).toMatchObject({ name: 'A (2)', targetSec: 90 });
  session.newVersion();
  expect(session.state().shown).toMatchObject({ name: 'C', targetSec: null });
  expect(session.state().details.activeVersionId).toBe('first');

  const [copy] = session.shownPage().writing.spans;
  expect(copy.alternates).toEqual([{ id: copy.activeAlternateId, text: 'old' }]);
  expect([copy.id, copy.activeAlternateId]).toEqual([
    expect.not.stringMatching(/^s$/),
    expect.not.stringMatching(/^alt$/),
  ]);
});

test('the last version cannot be deleted', async () => {
  const { device } = await editStored();
  await device.notebook.write((tx) => deleteVersion(tx, 'first'));
  expect(await storedTexts(device)).toEqual(['A: old']);
});

test('a callback is never circular, even through a bit in Trash', async () => {
  const { notebook } = await testDevice();
  await notebook.write((tx) => ['a', 'b', 'c'].map((id) => createBit(tx, { id }, {})));
  const link = (from, to) => notebook.write((tx) => setCallback(tx, from, to));
  expect([await link('b', 'a'), await link('c', 'b')]).toEqual([true, true]);
  await notebook.write((tx) => tx.patch('bit', ['b'], { deleted: true }));
  expect([await link('a', 'a'), await link('a', 'c')]).toEqual([false, false]);
  expect([await link('c', null), await link('a', 'c')]).toEqual([true, true]);
});
