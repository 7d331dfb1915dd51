import { PACE_ID } from '@notebook/domain/records/pace';
import {
  append,
  bitEntry,
  giveRole,
  placeBeside,
  switchVersion,
  toBench,
} from '@notebook/domain/sets/arrange';
import fc from 'fast-check';
import { ALL_BITS } from '@/services/db/bitList';
import { createBit } from '@/services/material/createBit';
import { proposeFit } from '@/services/sets/proposeFit';
import { readResolvedSet } from '@/services/sets/readSet';
import { readSetRows } from '@/services/sets/readSetRows';
import { addBitsToSet, createSet } from '@/services/sets/writeSet';
import { testDevice } from '@/test-utils/testDevice';
import { changeSet, retraceSet, SAVE_RETRY_MS, shownSetOf, takeBackStep } from '../setEditing';
import { selectSetEditing } from '../setEditsSlice';
import { setsApi } from '../setsApi';
import { createStore } from '../store';

const words = (count) => 'ha '.repeat(count);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A set open in the editor, and five bits that are not in it yet. */
async function openSet() {
  const device = await testDevice();
  const { notebook } = device;
  const { id, bits } = await notebook.write((tx) => ({
    id: createSet(tx, { name: 'Tuesday' }).id,
    bits: [50, 100, 150, 200, 250].map(
      (count) => createBit(tx, { title: `Bit ${count}` }, { body: words(count) }).bit,
    ),
  }));
  const store = createStore(device);
  await store.dispatch(setsApi.endpoints.setSource.initiate(id));
  const editing = () => selectSetEditing(store.getState(), id);
  const source = () => setsApi.endpoints.setSource.select(id)(store.getState()).data;
  const change = (plan) => store.dispatch(changeSet(id, plan));
  return {
    ...{ device, notebook, id, bits, store, editing, change },
    shown: () => shownSetOf(source(), editing().pending),
    stored: () => notebook.read((db) => db.get('set', id)),
    settle: () => jest.advanceTimersByTimeAsync(20),
    addSlot: (name) =>
      change(({ set }) => append(set, [{ type: 'slot', id: name, name, seconds: 30 }])),
  };
}

const names = (set) => set.entries.map((entry) => entry.name ?? 'bit');

test('quick edits show at once, and none is lost to an edit made elsewhere meanwhile', async () => {
  const { notebook, id, bits, shown, stored, settle, addSlot, store } = await openSet();
  addSlot('one');
  void notebook.write((tx) => addBitsToSet(tx, id, [bits[0].id]));
  addSlot('two');
  expect(shown().timeline.totalSec).toBe(60);
  await settle();
  expect(names(await stored())).toEqual(['one', 'bit', 'two']);

  store.dispatch(retraceSet(id, 'undo'));
  store.dispatch(retraceSet(id, 'undo'));
  await settle();
  expect(names(await stored())).toEqual(['bit']);
  expect(shown().timeline.totalSec).toBe(20);
});

test('edits that fail to save stay on screen, say why, and are stored once there is room', async () => {
  const { device, shown, stored, settle, addSlot, editing } = await openSet();
  const full = jest.spyOn(device.driver, 'run').mockRejectedValue(new Error('disk is full'));
  addSlot('one');
  await settle();
  addSlot('two');
  await settle();
  expect(editing().failure).toMatch('disk is full');
  expect(names(shown().set)).toEqual(['one', 'two']);
  expect(names(await stored())).toEqual([]);

  full.mockRestore();
  await jest.advanceTimersByTimeAsync(SAVE_RETRY_MS);
  expect(editing().failure).toBeNull();
  expect(names(await stored())).toEqual(['one', 'two']);
});

test('a bit restored from Trash is back in its place, whatever was edited around it', async () => {
  const { notebook, id, bits, shown, settle, addSlot, change } = await openSet();
  await notebook.write((tx) => addBitsToSet(tx, id, [bits[0].id, bits[1].id, bits[2].id]));
  const restore = await notebook.undoable((tx) => tx.patch('bit', [bits[1].id], { deleted: true }));
  await settle();
  expect(shown().timeline.totalSec).toBe(80);
  addSlot('crowd');
  change(({ timeline }) => [toBench(timeline.entries[0].id)]);
  await restore();
  await settle();
  expect(shown().timeline.entries.map(({ title }) => title)).toEqual([
    'Bit 100',
    'Bit 150',
    'crowd',
  ]);
});

test("a toast's Undo takes back its own step, not the latest", async () => {
  const { id, shown, addSlot, change, store } = await openSet();
  addSlot('one');
  const { step } = change(() => [{ type: 'remove', entryId: 'one' }]);
  change(() => [{ type: 'change', fields: { targetSec: 420 } }]);
  store.dispatch(takeBackStep(id, step));
  expect(shown().timeline).toMatchObject({ totalSec: 30, targetSec: 420 });
});

test('Fit prefers what shows have rated, keeps to the filter and leaves retired bits out', async () => {
  const { device, notebook, id, bits } = await openSet();
  const rated = (bit, stars) => ({
    ...{ id: bit.id, bitId: bit.id, versionId: bit.activeVersionId, stars },
    ...{ title: '', body: '', seconds: 0, alternates: [] },
  });
  await notebook.write(async (tx) => {
    const snapshot = [rated(bits[1], 4), rated(bits[4], 5)];
    tx.put('show', { id: 'show', date: '2027-01-05', notes: '', snapshot, createdAt: 0 });
    await tx.patch('bit', [bits[4].id], { status: 'retired' });
  });
  const fitted = async (filter) => {
    const request = { setId: id, targetSec: 100, filter };
    const { after } = await notebook.read((db) => proposeFit(db, request, device.newId));
    return after.entries.map(({ title, bit }) => [title, bit.record.mean]).sort();
  };
  expect(await fitted(ALL_BITS)).toEqual([
    ['Bit 100', 4],
    ['Bit 150', null],
  ]);
  expect(await fitted({ ...ALL_BITS, query: '200' })).toEqual([['Bit 200', null]]);
});

test('a callback names its missing setup, and says so once that is in Trash', async () => {
  const { notebook, id, bits, shown, settle } = await openSet();
  await notebook.write(async (tx) => {
    await tx.patch('bit', [bits[0].id], { callbackToBitId: bits[1].id, cue: '42' });
    await addBitsToSet(tx, id, [bits[0].id]);
  });
  await settle();
  expect(shown().timeline.entries).toMatchObject([
    { label: '42', estimated: true, setupProblem: 'missing', bit: { setup: { title: 'Bit 100' } } },
  ]);
  await notebook.write((tx) => tx.patch('bit', [bits[1].id], { deleted: true }));
  await settle();
  expect(shown().timeline.entries[0].bit.setup.title).toBeNull();
});

/** The total, worked out afresh from the records with none of the app's rules. */
async function countedTotal(db, set) {
  const pace = (await db.get('pace', PACE_ID))?.wordsPerMinute ?? 150;
  let total = 0;
  for (const entry of set.entries) {
    const bit = entry.type === 'bit' && (await db.get('bit', entry.bitId));
    if (!bit) total += entry.seconds;
    if (!bit || bit.deleted) continue;
    const own = await db.get('version', entry.versionId);
    const version = own.deleted ? await db.get('version', bit.activeVersionId) : own;
    total += version.targetSec ?? Math.round(((version.body.length / 3) * 60) / pace);
  }
  return total;
}

const pick = (items, roll) => items[roll % items.length];
const setEdits = {
  add: ({ set }, { bit, newId }) => append(set, [bitEntry(newId(), bit.id, bit.activeVersionId)]),
  addSlot: ({ set }, { roll, newId }) =>
    append(set, [{ type: 'slot', id: newId(), name: 'Crowd', seconds: 1 + roll }]),
  target: (_, { roll }) => [{ type: 'change', fields: { targetSec: 60 + roll } }],
  remove: (_, { entry }) => entry && [{ type: 'remove', entryId: entry.id }],
  bench: (_, { entry }) => entry && [toBench(entry.id)],
  role: ({ set }, { entry, roll }) =>
    entry && giveRole(set, entry.id, pick(['opener', 'closer', null], roll)),
  step({ timeline }, { entry, roll }) {
    const place = entry && placeBeside(timeline, entry.id, pick([-1, 1], roll));
    return place && [{ type: 'move', entryId: entry.id, place }];
  },
  version: (_, { entry, roll }) =>
    entry?.bit && [switchVersion(entry, pick(entry.bit.versions, roll).id)],
};
const otherEdits = {
  rewrite: (tx, { bit, roll }) =>
    tx.patch('version', [bit.activeVersionId], { body: words(5 + roll) }),
  time: (tx, { bit, roll }) =>
    tx.patch('version', [bit.activeVersionId], { targetSec: roll % 3 ? roll : null }),
  trash: (tx, { bit }) => tx.patch('bit', [bit.id], { deleted: !bit.deleted }),
  pace: (tx, { roll }) => tx.put('pace', { id: PACE_ID, wordsPerMinute: 100 + roll }),
  async newVersion(tx, { bit, roll }) {
    const old = await tx.get('version', bit.activeVersionId);
    const id = tx.newId();
    tx.put('version', { ...old, id, body: words(9 + roll), createdAt: tx.now });
    await tx.patch('bit', [bit.id], { activeVersionId: id });
    await tx.patch('version', [old.id], { deleted: roll % 3 === 0 });
  },
};

test('random edits keep every total right, and undo returns each earlier state', async () => {
  const kinds = ['add', 'add', ...Object.keys(setEdits), ...Object.keys(otherEdits)];
  const run = fc.array(fc.tuple(fc.constantFrom(...kinds), fc.nat(199), fc.nat(199)), {
    minLength: 60,
    maxLength: 60,
  });
  const content = ({ stamp, updatedAt, ...fields }) => fields;

  await fc.assert(
    fc.asyncProperty(run, async (steps) => {
      const { device, notebook, id, bits, store, shown, stored, settle, change } = await openSet();
      const states = [content(await stored())];
      async function expectAllToAgree(state) {
        await settle();
        const set = await stored();
        expect(content(set)).toEqual(state);
        const [total, [row], resolved] = await notebook.read(async (db) => [
          await countedTotal(db, set),
          await readSetRows(db),
          await readResolvedSet(db, id),
        ]);
        const { totalSec, bitCount } = shown().timeline;
        expect([totalSec, row.totalSec, resolved.totalSec]).toEqual([total, total, total]);
        expect(row.bitCount).toBe(bitCount);
      }

      for (const [kind, which, roll] of steps) {
        const bit = await notebook.read((db) => db.get('bit', pick(bits, which).id));
        const { entries, bench } = shown().timeline;
        const given = {
          bit,
          roll,
          entry: pick([...entries, ...bench], which),
          newId: device.newId,
        };
        if (kind in otherEdits) await notebook.write((tx) => otherEdits[kind](tx, given));
        else if (change((now) => setEdits[kind](now, given) || []))
          states.push(content(shown().set));
        await expectAllToAgree(states.at(-1));
      }

      expect(states.length).toBeGreaterThan(5);
      for (const state of states.slice(0, -1).reverse()) {
        store.dispatch(retraceSet(id, 'undo'));
        await expectAllToAgree(state);
      }
      // With no pause between them, as when a key is held.
      for (let left = states.length; left > 0; left--) store.dispatch(retraceSet(id, 'redo'));
      await expectAllToAgree(states.at(-1));
    }),
    { seed: 11, numRuns: 6, endOnFailure: true },
  );
});
