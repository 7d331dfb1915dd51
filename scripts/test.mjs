import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { ensureChromium } from './lib/chromium.mjs';
import { ensureInstalled } from './lib/install.mjs';
import { ROOT } from './lib/project.mjs';
import { run } from './lib/run.mjs';
import { ensureSite } from './lib/site.mjs';
import { tally } from './lib/tally.mjs';

/** @typedef {import('./lib/tally.mjs').Stage} Stage */

/** Both runners leave a core idle by default, which halves a two-core machine. */
const WORKERS = Math.min(availableParallelism(), 4);
const REPORT = '.cache/test-report.json';

/**
 * @param {string} name
 * @param {string} command Writes its report to REPORT.
 * @param {(report: any) => import('./lib/tally.mjs').Counts} count
 * @returns {Promise<Stage>}
 */
async function runTests(name, command, count) {
  const file = path.join(ROOT, REPORT);
  mkdirSync(path.dirname(file), { recursive: true });
  rmSync(file, { force: true });
  const succeeded = await run(command, { env: { PLAYWRIGHT_JSON_OUTPUT_FILE: file } });
  if (!existsSync(file)) return { name, succeeded: false };
  return { name, succeeded, counts: count(JSON.parse(readFileSync(file, 'utf8'))) };
}

async function checkSource() {
  return [
    { name: 'format', succeeded: await run('npm run --silent format:check') },
    { name: 'lint', succeeded: await run('npm run --silent lint') },
    { name: 'types', succeeded: await run('npm run --silent typecheck') },
  ];
}

const runJest = () =>
  runTests('Jest', `npx jest --maxWorkers=${WORKERS} --json --outputFile=${REPORT}`, (report) => ({
    passed: report.numPassedTests,
    failed: report.numFailedTests,
    skipped: report.numPendingTests + report.numTodoTests,
  }));

const runFlows = () =>
  runTests(
    'browser flows',
    `npx playwright test --workers=${WORKERS} --forbid-only --reporter=list,json`,
    ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected, skipped: stats.skipped }),
  );

await ensureInstalled();
await ensureChromium();

// The checks use one core each, so the build runs beside them. The tests get the machine.
const [checks, built] = await Promise.all([checkSource(), ensureSite()]);
const { failed, text } = tally([
  ...checks,
  { name: 'web build', succeeded: built },
  await runJest(),
  built ? await runFlows() : { name: 'browser flows (they need the build)', succeeded: false },
]);
console.log(`\n${text}`);
process.exitCode = failed ? 1 : 0;
