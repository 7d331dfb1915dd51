import fc from 'fast-check';
import { applyEdits } from '../edits';
import { fitToTime } from '../fit';
import { isBit, timelineOf } from '../timeline';
import { entry, ids, materialOf, setOf, slot } from './examples';

function fit(bits, fields, libraryIds: string[] = []) {
  const material = materialOf(bits);
  const set = setOf(fields);
  const library = libraryIds.map((id) => ({
    id,
    versionId: `${id}-v`,
    seconds: bits[id].seconds,
    meanStars: bits[id].stars ?? null,
    callbackToBitId: bits[id].setupId ?? null,
  }));
  let made = 0;
  const result = fitToTime(set, timelineOf(set, material), library, () => `new${made++}`);
  const after = timelineOf(applyEdits(set, 'edits' in result ? result.edits : []), material);
  return { result, after, titles: after.entries.map(({ title }) => title) };
}

const worthOf = (bits) => bits.reduce((sum, bit) => sum + bit.seconds * (bit.stars ?? 3), 0);

test('a long set benches its weakest minutes, but never the opener, the closer or crowd work', () => {
  const { titles, after } = fit(
    {
      open: { seconds: 60, stars: 1 },
      weak: { seconds: 120, stars: 2 },
      fresh: { seconds: 120 },
      close: { seconds: 60, stars: 1 },
    },
    {
      entries: [entry('open'), entry('weak'), slot('crowd', 30), entry('fresh'), entry('close')],
      openerEntryId: 'open',
      closerEntryId: 'close',
    },
  );
  expect(titles).toEqual(['open', 'crowd', 'fresh', 'close']);
  expect(ids(after.bench)).toEqual(['weak']);
});

test('a short set fills ahead of the closer, setups first, from the bench before the library', () => {
  const { titles, after } = fit(
    {
      close: { seconds: 120 },
      back: { seconds: 60, stars: 5, setupId: 'setup' },
      setup: { seconds: 60 },
      benched: { seconds: 60 },
      shelved: { seconds: 60 },
      retired: { seconds: 60, stars: 5, retired: true },
    },
    {
      entries: [entry('close')],
      bench: [entry('retired'), entry('benched')],
      closerEntryId: 'close',
    },
    ['close', 'benched', 'back', 'setup'],
  );
  expect(titles).toEqual(['benched', 'setup', 'back', 'close']);
  expect(ids(after.bench)).toEqual(['retired']);
});

test('a callback already in a short set gets its setup ahead of it', () => {
  const bits = { back: { seconds: 20, setupId: 'setup' }, setup: { seconds: 30, stars: 1 } };
  expect(fit(bits, { entries: [entry('back')] }, ['setup']).titles).toEqual(['setup', 'back']);
});

test('of a setup told twice, the telling ahead of the callback stays', () => {
  const bits = { back: { seconds: 20, setupId: 'setup' }, setup: { seconds: 30 } };
  const entries = [entry('setup'), entry('back'), entry('setup', 'again')];
  expect(fit(bits, { entries, targetSec: 50 }).titles).toEqual(['setup', 'back']);
});

test.each([
  [{ entries: [slot('crowd', 400)] }, [], { reason: 'fixedTooLong', fixedSec: 400 }],
  [{ entries: [entry('a')], targetSec: 30 }, [], { reason: 'everyBitTooLong' }],
  [{ entries: [entry('a')], targetSec: 60 }, ['b'], { reason: 'alreadyExact' }],
  [{ entries: [entry('a')] }, ['a'], { reason: 'nothingToAdd', gapSec: 240 }],
  [{ entries: [entry('a')], targetSec: 70 }, ['b'], { reason: 'nothingToAdd', gapSec: 10 }],
  [{ entries: [entry('back')] }, ['b'], { reason: 'setupMissing', entryId: 'back' }],
])('when nothing fits it says why: %#', (fields, library, refusal) => {
  const bits = { a: { seconds: 60 }, b: { seconds: 20 }, back: { seconds: 5, setupId: 'a' } };
  expect(fit(bits, fields, library).result).toEqual(refusal);
});

/** Setups point anywhere: at a later bit, at one that is gone, at itself, round a circle. */
const smallCase = fc.record({
  targetSec: fc.integer({ min: 1, max: 120 }),
  slotSec: fc.option(fc.integer({ min: 1, max: 20 }), { freq: 2 }),
  opener: fc.boolean(),
  closer: fc.boolean(),
  bits: fc.array(
    fc.record({
      seconds: fc.integer({ min: 1, max: 45 }),
      stars: fc.constantFrom(null, 1, 2, 3.5, 13 / 3, 5),
      setupId: fc.oneof({ weight: 2, arbitrary: fc.constant(null) }, fc.nat(7).map(String)),
      where: fc.constantFrom('set', 'set', 'bench', 'library'),
      retired: fc.nat(7).map((roll) => roll === 0),
    }),
    { minLength: 4, maxLength: 9 },
  ),
});

test('it equals brute force on small cases', () => {
  const outcomes = new Set();
  fc.assert(
    fc.property(smallCase, ({ targetSec, slotSec, opener, closer, bits: list }) => {
      const bits = list.map((bit, index) => ({ ...bit, id: String(index) }));
      const [inSet, benched, shelved] = ['set', 'bench', 'library'].map((place) =>
        bits.filter(({ where }) => where === place),
      );
      const first = opener ? inSet[0] : undefined;
      const last = closer && inSet.length > 1 ? inSet.at(-1) : undefined;
      const roomSec = targetSec - (slotSec ?? 0);
      const secondsOf = (some) => some.reduce((sum, bit) => sum + bit.seconds, 0);
      const long = secondsOf(inSet) > roomSec;
      const fixed = long ? inSet.filter((bit) => bit === first || bit === last) : inSet;
      const optional = long
        ? inSet.filter((bit) => !fixed.includes(bit))
        : [...benched, ...shelved].filter((bit) => !bit.retired);

      let best = -1;
      for (let mask = 0; mask < 2 ** optional.length; mask++) {
        const picked = optional.filter((_, index) => mask & (1 << index));
        const all = [...fixed, ...picked];
        const setUp = all.every(({ setupId }) => setupId === null || ids(all).includes(setupId));
        // Nothing is added ahead of the opener or after the closer.
        const placeable =
          long || picked.every((bit) => bit.setupId !== last?.id && bit.id !== first?.setupId);
        if (setUp && placeable && secondsOf(all) <= roomSec) best = Math.max(best, worthOf(all));
      }

      const { result, after } = fit(
        Object.fromEntries(bits.map((bit) => [bit.id, bit])),
        {
          targetSec,
          entries: [
            ...(slotSec ? [slot('crowd', slotSec)] : []),
            ...inSet.map(({ id }) => entry(id)),
          ],
          bench: benched.map(({ id }) => entry(id)),
          openerEntryId: first?.id ?? null,
          closerEntryId: last?.id ?? null,
        },
        ids(shelved.filter((bit) => !bit.retired)),
      );
      outcomes.add('edits' in result ? `long ${long}` : result.reason);
      if ('reason' in result) {
        const impossible = ['fixedTooLong', 'setupMissing'].includes(result.reason);
        expect(best).toBe(impossible ? -1 : long ? 0 : worthOf(inSet));
        return;
      }
      const chosen = after.entries.filter(isBit).map(({ bitId }) => bits[bitId]);
      expect(worthOf(chosen)).toBeCloseTo(best, 4);
      expect(after.totalSec).toBeLessThanOrEqual(targetSec);
      expect(chosen).toEqual(expect.arrayContaining(fixed));
      expect(new Set(chosen).size).toBe(chosen.length);
      expect(after.entries.length - chosen.length).toBe(slotSec ? 1 : 0);
      expect(after.entries.filter(({ setupProblem }) => setupProblem === 'missing')).toEqual([]);
    }),
    { seed: 7, numRuns: 3_000 },
  );
  expect([...outcomes]).toEqual(
    expect.arrayContaining(['long true', 'long false', 'fixedTooLong', 'setupMissing']),
  );
});

test.each([420, 7_200])('from 20,000 candidates it fills %i s with the very best', (targetSec) => {
  const bits = Object.fromEntries(
    Array.from({ length: 20_000 }, (_, index) => [
      `b${index}`,
      {
        seconds: 10 + ((index * 37) % 231),
        stars: 1 + (index % 41) / 10,
        setupId: index % 10 === 9 ? `b${index - 3}` : null,
      },
    ]),
  );
  const { after } = fit(bits, { targetSec }, Object.keys(bits));
  expect(after.totalSec).toBe(targetSec);
  expect(worthOf(after.entries.map(({ title }) => bits[title]))).toBeCloseTo(targetSec * 5);
});
