import fc from 'fast-check';
import { append, giveRole, placeBeside, toBench } from '../arrange';
import { applyEdits } from '../edits';
import { editsBetween } from '../editsBetween';
import { timelineOf } from '../timeline';
import { entry, ids, materialOf, setOf, slot } from './examples';

const abc = setOf({ entries: [entry('a'), entry('b'), entry('c')] });

test('marking moves the opener first and the closer last, and additions go ahead of the closer', () => {
  let set = applyEdits(abc, giveRole(abc, 'c', 'opener'));
  set = applyEdits(set, giveRole(set, 'a', 'closer'));
  set = applyEdits(set, append(set, [entry('d'), entry('e')]));
  expect(ids(set.entries)).toEqual(['c', 'b', 'd', 'e', 'a']);
  expect(applyEdits(set, giveRole(set, 'c', 'closer')).openerEntryId).toBeNull();
  expect(applyEdits(set, [toBench('a')]).closerEntryId).toBeNull();
});

test('a step up or down passes over an unseen entry and leaves it in the record', () => {
  const timeline = timelineOf(abc, materialOf({ a: { seconds: 1 }, c: { seconds: 1 } }));
  const place = placeBeside(timeline, 'c', -1)!;
  const moved = applyEdits(abc, [{ type: 'move', entryId: 'c', place }]);
  expect(ids(moved.entries)).toEqual(['c', 'a', 'b']);
  expect(placeBeside(timeline, 'a', -1)).toBeNull();
  expect(placeBeside(timeline, 'c', 1)).toBeNull();
});

test('undo spares an entry that was added elsewhere meanwhile', () => {
  const removed = applyEdits(abc, [{ type: 'remove', entryId: 'b' }]);
  const elsewhere = applyEdits(removed, append(removed, [entry('d')]));
  const undone = applyEdits(elsewhere, editsBetween(removed, abc));
  expect(ids(undone.entries)).toEqual(['a', 'b', 'c', 'd']);
});

const anySet = fc
  .record({
    order: fc.shuffledSubarray([...'abcdefgh']),
    cut: fc.nat(8),
    seconds: fc.integer({ min: 1, max: 2 }),
    targetSec: fc.integer({ min: 1, max: 3 }),
    roles: fc.tuple(fc.nat(9), fc.nat(9)),
  })
  .map(({ order, cut, seconds, targetSec, roles }) => {
    const all = order.map((id) =>
      id < 'c' ? slot(id, seconds) : { ...entry(id), versionId: `v${seconds}` },
    );
    const entries = all.slice(0, cut);
    const [openerEntryId, closerEntryId] = roles.map((index) => entries[index]?.id ?? null);
    return setOf({ entries, bench: all.slice(cut), targetSec, openerEntryId, closerEntryId });
  });

test('the edits between any two states lead from one to the other', () => {
  fc.assert(
    fc.property(anySet, anySet, (from, to) => {
      expect(applyEdits(from, editsBetween(from, to))).toEqual(to);
      expect(editsBetween(from, from)).toEqual([]);
    }),
    { seed: 4, numRuns: 500 },
  );
});
