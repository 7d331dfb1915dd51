import { nearestIndex } from '../nearest';
import { passagesOf } from '../passages';

const box = (left, top, width) => ({ left, top, right: left + width, bottom: top + 40 });

it('moves along a row, down to the next one, and nowhere at an edge', () => {
  const boxes = [box(0, 0, 100), box(110, 0, 100), box(0, 50, 900), box(500, 100, 100)];
  const from = (index, direction) => nearestIndex(boxes[index], boxes, direction);
  expect([from(0, 'right'), from(1, 'down'), from(2, 'down'), from(1, 'right')]).toEqual([
    1, 2, 3, -1,
  ]);
});

it('breaks a text into passages that fit the screen, and drops no word', () => {
  const text = `Short.\n\n${'my landlord says '.repeat(60)}${'o'.repeat(700)}`;
  const passages = passagesOf(text);
  expect(passages[0]).toBe('Short.');
  expect(Math.max(...passages.map(({ length }) => length))).toBeLessThanOrEqual(320);
  expect(passages.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
});
