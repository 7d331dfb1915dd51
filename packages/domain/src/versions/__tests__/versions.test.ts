import fc from 'fast-check';
import { compareTexts } from '../compare';
import { copyName, nextVersionName } from '../versionName';

const SIGNS = { same: '', removed: '-', added: '+' };
const compared = (before, after) =>
  compareTexts(before, after).map(({ change, text }) => SIGNS[change] + text);

test('versions are lettered past the names in use', () => {
  expect(nextVersionName(['Clean'])).toBe('B');
  expect(nextVersionName(['A', 'c'])).toBe('D');
  expect(nextVersionName(Array.from({ length: 26 }, String))).toBe('AA');
  expect(copyName('Clean (2)', ['Clean', 'Clean (2)'])).toBe('Clean (3)');
});

test.each([
  [
    'My fat old cat sat.',
    'My tiny new cat sat!',
    ['My ', '-fat old', '+tiny new', ' cat sat', '-.', '+!'],
  ],
  ['I don’t', 'I didn’t', ['I ', '-don’t', '+didn’t']],
  ['мой кот спит', 'мой кит спит', ['мой ', '-кот', '+кит', ' спит']],
  ['我爱猫', '我爱狗', ['我爱', '-猫', '+狗']],
  ['Us 👩‍👩‍👧', 'Us 👩‍👩‍👦', ['Us ', '-👩‍👩‍👧', '+👩‍👩‍👦']],
])('"%s" and "%s" differ by whole words', (before, after, parts) => {
  expect(compared(before, after)).toEqual(parts);
});

test('a comparison always holds both texts whole', () => {
  const text = fc.string({ unit: fc.constantFrom('ha', ' ', '\n', '.', '🦞', '猫', 'é', "'") });
  fc.assert(
    fc.property(text, text, (before, after) => {
      const parts = compareTexts(before, after);
      const without = (change) =>
        parts.flatMap((part) => (part.change === change ? [] : part.text)).join('');
      expect([without('added'), without('removed')]).toEqual([before, after]);
    }),
    { seed: 1 },
  );
});

test('long texts with nothing in common are compared by line', () => {
  const [before, after] = ['a.', 'b!'].map((word) => `Hello\n${word.repeat(3_000)}`);
  expect(compared(before, after)).toEqual(['Hello\n', `-${before.slice(6)}`, `+${after.slice(6)}`]);
});
