import { displayTitle, openingLine, shorten } from '../openingLine';
import { countSpokenWords } from '../words';

test.each([
  ['', 0],
  ["I don't do well-meant advice", 5],
  ['Wait — what? 🦞', 2],
  ['So [long pause] anyway[shrug]', 2],
  ['A stray [ hides\nnothing ] at all', 6],
  ['Two\u00a0words', 2],
  ['我昨天去了机场玩', 5],
  ['猫', 1],
])('"%s" is %d spoken words', (body, words) => {
  expect(countSpokenWords(body)).toBe(words);
});

test('a bit without a title goes by its first line that has something on it', () => {
  expect(displayTitle('  ', '\n \t\n  So, airports. \r\nSecond')).toBe('So, airports.');
  expect(displayTitle(' Gym ', 'So, airports.')).toBe('Gym');
  expect(openingLine('x'.repeat(500))).toHaveLength(120);
});

test.each(['👩‍👩‍👧', '🇮🇪', '👍🏽', '1️⃣'])('no cut falls inside %s', (emoji) => {
  for (let max = 1; max < 30; max++) {
    expect(shorten(emoji.repeat(20), max).replaceAll(emoji, '')).toBe('…');
  }
});
