import { slotsFor, windowAround } from '../listWindow';

it.each([0, 39, 40, 79, 80, 19_990])('holds rows well before and after row %i', (first) => {
  const { offset, limit } = windowAround(first);
  expect(offset).toBeLessThanOrEqual(Math.max(0, first - 40));
  expect(offset + limit).toBeGreaterThanOrEqual(first + 80);
});

it('keeps the slots of rows that were let go, up to the length of the list', () => {
  const page = { count: 5, offset: 1, rows: ['b', 'c'] };
  expect(slotsFor(page, 0)).toEqual([null, 'b', 'c']);
  expect(slotsFor(page, 9)).toEqual([null, 'b', 'c', null, null]);
});
