import fc from 'fast-check';
import { clockText } from '../clockText';
import { lengthOf } from '../length';
import { parseLength } from '../parseLength';

describe('a length field', () => {
  it.each([
    ['1:30', 90],
    ['90s', 90],
    ['5m', 300],
    ['1:05:00', 3900],
    [' 1m30 ', 90],
    ['1 min 30 sec', 90],
    ['1h05', 3900],
    ['2.5 MIN', 150],
    ['2,5m', 150],
    [':45', 45],
    ['90:00', 5400],
    ['１：３０', 90],
    ['2h', 7200],
  ])('reads %p as %p seconds, for a bit or a set', (text, seconds) => {
    expect(parseLength(text, 'seconds')).toEqual({ status: 'ok', seconds });
    expect(parseLength(text, 'minutes')).toEqual({ status: 'ok', seconds });
  });

  it('takes a bare number as seconds for a bit and minutes for a set', () => {
    expect(parseLength('5', 'seconds')).toEqual({ status: 'ok', seconds: 5 });
    expect(parseLength('5', 'minutes')).toEqual({ status: 'ok', seconds: 300 });
  });

  it.each(['0', '0:00', '7201s', '2:00:01', '9'.repeat(400)])('finds %p out of range', (text) => {
    expect(parseLength(text, 'seconds').status).toBe('outOfRange');
  });

  it.each(['soon', '-5', '1:75', '1:5', '1,000', '5m5m', 'm', '1e3'])('cannot read %p', (text) => {
    expect(parseLength(text, 'seconds').status).toBe('unreadable');
  });

  it('reads back every length as it is shown', () => {
    for (let seconds = 1; seconds <= 7200; seconds++) {
      expect(parseLength(clockText(seconds), 'minutes')).toEqual({ status: 'ok', seconds });
    }
  });

  it('never accepts anything but whole seconds in range, whatever is typed', () => {
    const typed = fc.string({ unit: fc.constantFrom(...'0123456789:., hms-e'), maxLength: 8 });
    fc.assert(
      fc.property(typed, (text) => {
        const parsed = parseLength(text, 'minutes');
        if (parsed.status !== 'ok') return true;
        return Number.isInteger(parsed.seconds) && parsed.seconds >= 1 && parsed.seconds <= 7200;
      }),
      { seed: 1, numRuns: 5000 },
    );
  });
});

describe('the length of a version', () => {
  it('is its target when it has one', () => {
    expect(lengthOf({ words: 900, targetSec: 40 }, 150)).toEqual({ seconds: 40, estimated: false });
  });

  it.each([
    [0, 0],
    [1, 1],
    [4, 2],
    [150, 60],
    [226, 90],
  ])('is estimated for %p words as %p seconds', (words, seconds) => {
    expect(lengthOf({ words, targetSec: null }, 150)).toEqual({ seconds, estimated: true });
  });
});
