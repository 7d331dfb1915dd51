import { spawnSync } from 'node:child_process';
import { ensureInstalled } from './lib/install.mjs';
import { APP } from './lib/project.mjs';
import { QUIET_EXPO } from './lib/run.mjs';

await ensureInstalled();
// Metro reads keys from the terminal, so it gets all three streams.
const { status } = spawnSync(['npx expo start', ...process.argv.slice(2)].join(' '), {
  cwd: APP,
  env: { ...process.env, ...QUIET_EXPO },
  shell: true,
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
