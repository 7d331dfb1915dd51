import {
  ARRIVING,
  BENCH_HEAD,
  dropPlace,
  intentOf,
  scrollSpeed,
  shiftsFor,
  swipeRemoves,
  TAIL,
} from '../geometry';

/** a 0-60, b 60-160, c 160-220, the tail to 280, the bench's head to 320, then x to 380. */
const column = {
  entries: ['a', 'b', 'c'],
  bench: ['x'],
  heights: new Map(Object.entries({ a: 60, b: 100, c: 60, [TAIL]: 60, [BENCH_HEAD]: 40, x: 60 })),
};

test.each([
  ['a', 59, null],
  ['a', 61, ['entries', 'c']],
  ['c', 10, ['entries', 'a']],
  ['a', 270, ['entries', null]],
  ['c', 270, null],
  ['a', 300, ['bench', 'x']],
  ['a', 600, ['entries', null]],
  ['x', 600, null],
  ['x', 100, ['entries', 'b']],
  [ARRIVING, 120, ['entries', 'c']],
  [ARRIVING, 600, ['entries', null]],
])('%s dropped at %i lands at %j', (id, y, place) => {
  expect(dropPlace(column, id, y)).toEqual(place && { list: place[0], beforeId: place[1] });
});

test('only the rows that a dragged row passes make way, each by its height', () => {
  const shifts = shiftsFor(column, 'a', { list: 'entries', beforeId: 'c' });
  expect(['a', 'b', 'c', 'x'].map((id) => shifts.get(id))).toEqual([100, -60, 0, 0]);
});

test('the list scrolls only near its edges', () => {
  const frame = { x: 0, y: 100, width: 390, height: 500 };
  const directions = [110, 350, 590].map((y) => Math.sign(scrollSpeed(frame, { x: 9, y })));
  expect(directions).toEqual([-1, 0, 1]);
});

test.each([
  [{ x: 2, y: 3 }, true, null],
  [{ x: 0, y: 20 }, true, 'drag'],
  [{ x: 0, y: 20 }, false, 'scroll'],
  [{ x: -14, y: 12 }, false, 'scroll'],
  [{ x: -20, y: 3 }, false, 'swipe'],
])('a move of %j (mouse: %s) means %s', (moved, mouse, intent) => {
  expect(intentOf(moved, { mouse, swipeable: true })).toBe(intent);
});

test('a swipe removes when it goes far or is flicked, and a twitch does not', () => {
  expect([swipeRemoves(-120, 0), swipeRemoves(-60, -900)]).toEqual([true, true]);
  expect([swipeRemoves(-60, -100), swipeRemoves(-15, -900)]).toEqual([false, false]);
});
