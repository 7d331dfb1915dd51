import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { watchForFaults } from './faults';
import { Profile } from './profile';

interface Fixtures {
  /** Requests to other origins and uncaught errors so far. Any that remain fail the test. */
  faults: string[];
  profile: Profile;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  faults: async ({}, use) => {
    const faults: string[] = [];
    await use(faults);
    expect(faults).toEqual([]);
  },

  context: async ({ context, baseURL, faults }, use) => {
    watchForFaults(context, baseURL!, faults);
    await use(context);
  },

  profile: async ({ playwright, launchOptions, baseURL, faults }, use) => {
    const folder = await mkdtemp(path.join(tmpdir(), 'notebook-profile-'));
    const profile = new Profile(folder, async () => {
      // Playwright adds the project's own options (size, touch, address) to every new context.
      const context = await playwright.chromium.launchPersistentContext(folder, launchOptions);
      watchForFaults(context, baseURL!, faults);
      return context;
    });
    await use(profile);
    await profile.quit();
    await rm(folder, { recursive: true, maxRetries: 5 });
  },
});
