import fc from 'fast-check';
import { foldForSearch, foldOrigins } from '../fold';
import { locateHit } from '../hit';
import { findMatches } from '../matches';
import { parseQuery } from '../query';

it.each([
  ['I don’t drive', 'dont', ['don’t']],
  ['Zoe\u0308 in Łódź', 'lodz zoe', ['Zoe\u0308', 'Łódź']],
  ['die Straße ist', 'strasse is', ['Straße', 'is']],
  ['a chair by the airport', 'air', ['air']],
  ['my mother-in-law', '"mother in law"', ['mother-in-law']],
  ['我妈妈的猫', '妈妈 猫', ['妈妈', '猫']],
  ['so 👍🏽 good', '👍', ['👍🏽']],
  ['the Wi-Fi, the wifi', 'wifi', ['Wi-Fi', 'wifi']],
  ['the Wi-Fi, the wifi', 'wi-fi', ['Wi-Fi', 'wifi']],
  ["Mr O'Brien", 'brien', ['Brien']],
])('marks in %j what %j finds', (text, query, marked) => {
  const ranges = findMatches(text, parseQuery(query));
  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(marked);
});

it('knows the origin of each folded unit of any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(foldOrigins(text)).toHaveLength(foldForSearch(text).length);
    }),
    { seed: 3, numRuns: 500 },
  );
});

it('cuts an excerpt at a word shortly before the match', () => {
  const text = `${'filler words '.repeat(40)}\nthe punchline lands`;
  const hit = locateHit('Title', [{ place: { kind: 'notes' }, text }], parseQuery('title punch'));
  expect(hit).toEqual({
    place: { kind: 'notes' },
    titleMarks: [{ start: 0, end: 5 }],
    excerpt: { text: '…words filler words  the punchline lands', marks: [{ start: 25, end: 30 }] },
  });
});
