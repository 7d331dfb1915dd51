import { fillOf, hasOtherActive, timelineOf } from '../timeline';
import { entry, ids, materialOf, setOf, slot } from './examples';

const material = materialOf({ a: { seconds: 60 }, b: { seconds: 90 }, c: { seconds: 120 } });
const entries = [entry('a'), entry('b'), entry('c')];

test('each entry starts at the running total, and the bench does not count', () => {
  const timeline = timelineOf(setOf({ entries, bench: [slot('spare', 45)] }), material);
  expect(timeline.entries.map(({ startSec }) => startSec)).toEqual([0, 60, 150]);
  expect(timeline).toMatchObject({ totalSec: 270, bitCount: 3 });
});

test.each([
  [240, 'long', ['c']],
  [149, 'long', ['b']],
  [150, 'long', ['c']],
  [270, 'exact', []],
  [271, 'short', []],
])('against %i s the set is %s, and time runs out in %j', (targetSec, fill, late) => {
  const timeline = timelineOf(setOf({ entries, targetSec }), material);
  expect(fillOf(timeline)).toBe(fill);
  expect(ids(timeline.entries.filter(({ timeRunsOut }) => timeRunsOut))).toEqual(late);
});

test('an entry whose bit is gone is neither seen nor counted', () => {
  const set = setOf({ entries: [entry('constructor'), entry('a')], closerEntryId: 'constructor' });
  const timeline = timelineOf(set, material);
  expect(ids(timeline.entries)).toEqual(['a']);
  expect(timeline).toMatchObject({ totalSec: 60, closerStartBySec: null });
});

test('an entry keeps its version when another is active, and falls back only when it is gone', () => {
  const clean = material.a!.active;
  const blue = { ...clean, id: 'blue', seconds: 75 };
  const withVersions = (versions) =>
    timelineOf(setOf({ entries }), { a: { ...material.a!, active: blue, versions } }).entries[0]!;

  expect(withVersions([clean, blue])).toMatchObject({ seconds: 60, versionGone: false });
  expect(hasOtherActive(withVersions([clean, blue]))).toBe(true);
  expect(withVersions([blue])).toMatchObject({ seconds: 75, versionGone: true });
});

test('the closer must start in time for itself and for whatever follows it', () => {
  const set = setOf({ entries: [...entries, slot('goodnight', 10)], closerEntryId: 'c' });
  expect(timelineOf(set, material).closerStartBySec).toBe(170);
});

test('a callback is flagged when its setup is missing, benched or later, and repeats are noticed', () => {
  const bits = materialOf({ setup: { seconds: 30 }, back: { seconds: 10, setupId: 'setup' } });
  const problems = (fields) => timelineOf(setOf(fields), bits).entries.map((e) => e.setupProblem);
  expect(problems({ entries: [entry('back')], bench: [entry('setup')] })).toEqual(['missing']);

  const twice = [entry('back'), entry('setup'), entry('back', 'again')];
  expect(problems({ entries: twice })).toEqual(['later', null, null]);
  const { entries: timed } = timelineOf(setOf({ entries: twice }), bits);
  expect(timed.map(({ repeated }) => repeated)).toEqual([true, false, true]);
});
