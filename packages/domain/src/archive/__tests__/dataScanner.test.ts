import fc from 'fast-check';
import { dataScanner } from '../dataScanner';

const awkward = fc.string({ unit: fc.constantFrom(...'"\\[]{},: \n', 'records', '"records":[') });
const value = fc.oneof(
  fc.jsonValue(),
  awkward,
  fc.dictionary(fc.constant('records'), fc.array(awkward)),
);

function scan(text, size) {
  const scanner = dataScanner();
  const records = [];
  for (let at = 0; at < text.length; at += size)
    records.push(...scanner.push(text.slice(at, at + size)));
  return { records, around: scanner.finish() };
}

test('any document, spaced and cut in any way, reads as JSON.parse reads it', () => {
  fc.assert(
    fc.property(
      value,
      fc.array(value),
      value,
      fc.nat(4),
      fc.integer({ min: 1, max: 90 }),
      (before, records, after, indent, size) => {
        const text = JSON.stringify({ before, 'x"records': [1], records, after }, null, indent);
        const whole = JSON.parse(text);
        expect(scan(text, size)).toEqual({
          records: whole.records,
          around: { ...whole, records: [] },
        });
      },
    ),
    { seed: 11, numRuns: 300 },
  );
});

test('a document that is cut short anywhere is refused', () => {
  const text = JSON.stringify({ records: [{ a: '],' }, { b: [1] }], media: [] });
  for (let end = 0; end < text.length; end++) {
    expect(() => scan(text.slice(0, end), 7)).toThrow('damagedData');
  }
});
