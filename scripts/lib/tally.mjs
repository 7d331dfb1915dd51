/** @typedef {{ passed: number, failed: number, skipped: number }} Counts */
/** @typedef {{ name: string, succeeded: boolean, counts?: Counts }} Stage */

/**
 * The closing lines of a test run. A stage that failed with no failed test of its own (a lint
 * error, a crash) counts as one failure, so "0 failed" always means that everything ran.
 * @param {Stage[]} stages
 */
export function tally(stages) {
  const sum = (/** @type {(stage: Stage) => number | undefined} */ count) =>
    stages.reduce((total, stage) => total + (count(stage) ?? 0), 0);
  const passed = sum(({ counts }) => counts?.passed);
  const failed = sum(({ succeeded, counts }) => counts?.failed || (succeeded ? 0 : 1));
  const skipped = sum(({ counts }) => counts?.skipped);
  const lines = [
    ...stages.map(({ name, succeeded }) => `${succeeded ? 'ok    ' : 'FAILED'} ${name}`),
    `${passed} passed, ${failed} failed${skipped ? `, ${skipped} skipped` : ''}`,
  ];
  return { failed, text: lines.join('\n') };
}
