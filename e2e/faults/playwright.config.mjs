import path from 'node:path';
import { defineConfig } from '@playwright/test';
import flows from '../../playwright.config.mjs';

const server = /** @type {{ command: string }} */ (flows.webServer);

export default defineConfig({
  ...flows,
  testDir: '.',
  testMatch: '*.fault.ts',
  timeout: 180_000,
  expect: { timeout: 90_000 },
  workers: 1,
  use: { ...flows.use, actionTimeout: 45_000 },
  webServer: { ...server, cwd: path.join(import.meta.dirname, '../..') },
  projects: flows.projects?.filter(({ name }) => name === 'desktop'),
});
