import { getRandomValues } from 'node:crypto';
import { idMaker } from '../idMaker';

afterEach(() => jest.useRealTimers());

test('ids sort by when they were made, and differ within one millisecond', () => {
  const newId = idMaker(getRandomValues);
  jest.useFakeTimers();
  const overTime = Array.from({ length: 50 }, () => (jest.advanceTimersByTime(1), newId()));
  expect([...overTime].sort()).toEqual(overTime);

  // A device is named by the last twelve digits of an id.
  const endings = Array.from({ length: 1_000 }, () => newId().slice(-12));
  expect(new Set(endings).size).toBe(1_000);
});
