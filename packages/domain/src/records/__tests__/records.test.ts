import fc from 'fast-check';
import { parseEnvelope } from '../envelope';
import { nextStamp, stampDevice, stampTime } from '../stamp';

describe('stamps', () => {
  it('rise whatever the wall clock does', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: -5, max: 20 })), (readings) => {
        let latest = nextStamp(null, 0, 'zz');
        for (const now of readings) {
          const stamp = nextStamp(latest, now, 'aa');
          expect(stamp > latest).toBe(true);
          latest = stamp;
        }
      }),
      { seed: 1 },
    );
  });

  it('carry into the time when the counter is full', () => {
    const stamp = nextStamp('000000000005-ffffff-aa', 1, 'bb');
    expect([stampTime(stamp), stampDevice(stamp)]).toEqual([6, 'bb']);
  });
});

describe('a record from outside', () => {
  const data = { id: 'l1', name: 'Gym', color: 'red' };
  const stamp = nextStamp(null, 1, 'aa');
  const label = { kind: 'label', id: 'l1', stamp, seen: {}, deleted: false, data };

  it('loses the fields that its kind does not declare', () => {
    expect(parseEnvelope({ ...label, data: { ...data, extra: 1 } }, 0)).toEqual(label);
  });

  it('is taken from a clock that is a century fast', () => {
    const early = { ...label, stamp: nextStamp(null, Date.UTC(2127, 0), 'aa') };
    expect(parseEnvelope(early, Date.UTC(2027, 0))).toEqual(early);
  });

  it.each([
    ['a wrong field', { data: { ...data, color: 'tartan' } }, /label\.color/],
    ['two ids', { id: 'l2' }, /two different ids/],
    ['an id that is a path', { id: '../l1' }, /id/],
    ['no content though it is live', { data: null }, /label/],
    ['a stamp that no edit could follow', { stamp: 'ffffffffffff-ffffff-aa' }, /thousand years/],
    ['an unknown kind', { kind: 'heckle' }, /kind/],
  ])('is refused for %s', (_fault, change, message) => {
    expect(() => parseEnvelope({ ...label, ...change }, 0)).toThrow(message);
  });
});
