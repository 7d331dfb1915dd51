import { tally } from '../tally.mjs';

const counts = (passed, failed, skipped = 0) => ({ passed, failed, skipped });
const lastLine = (stages) => tally(stages).text.split('\n').at(-1);

test('the closing line adds up both runners', () => {
  expect(
    lastLine([
      { name: 'Jest', succeeded: false, counts: counts(5, 2) },
      { name: 'flows', succeeded: true, counts: counts(3, 0, 1) },
    ]),
  ).toBe('8 passed, 2 failed, 1 skipped');
});

test('a stage that fails with no failed test still counts as a failure', () => {
  expect(
    lastLine([
      { name: 'lint', succeeded: false },
      { name: 'Jest', succeeded: false, counts: counts(5, 0) },
    ]),
  ).toBe('5 passed, 2 failed');
});
