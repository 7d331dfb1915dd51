import { spawn } from 'node:child_process';
import { ROOT } from './project.mjs';

/** Expo's commands otherwise call its servers and report usage. */
export const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/**
 * Runs a command line with its output shown, and says whether it succeeded.
 * @param {string} command
 * @param {{ cwd?: string, env?: Record<string, string> }} [options]
 * @returns {Promise<boolean>}
 */
export function run(command, { cwd = ROOT, env } = {}) {
  return new Promise((resolve, reject) => {
    spawn(command, {
      cwd,
      env: { ...process.env, ...QUIET_EXPO, ...env },
      shell: true,
      stdio: ['ignore', 'inherit', 'inherit'],
    })
      .on('error', reject)
      .on('exit', (code) => resolve(code === 0));
  });
}

/**
 * Ends the command with a sentence instead of a stack trace.
 * @param {string} message
 * @returns {never}
 */
export function stop(message) {
  console.error(message);
  process.exit(1);
}
