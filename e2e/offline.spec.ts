import { appendFile, cp, readdir } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { SITE } from '../scripts/lib/project.mjs';
import { serveSite } from '../scripts/lib/serve.mjs';
import { writeServiceWorker } from '../scripts/lib/serviceWorker.mjs';
import { byId, capture, expect, expectRows, test as base } from './support';

// A server and a site of its own, to stop and to update.
const test = base.extend<{ site: { folder: string; url: string; stop(): void } }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  site: async ({}, use, { outputDir }) => {
    const folder = path.join(outputDir, 'site');
    await cp(SITE, folder, { recursive: true });
    const server = await serveSite(0, folder);
    const stop = () => server.close().closeAllConnections();
    await use({ folder, url: `http://localhost:${(server.address() as AddressInfo).port}`, stop });
    stop();
  },
  baseURL: ({ site }, use) => use(site.url),
});
test.use({ serviceWorkers: 'allow' });

const offlineState = (page: Page, text: string) =>
  expect(byId(page, 'offline-state')).toContainText(text, { timeout: 30_000 });

test(
  'it installs, and starts with the server stopped and no network',
  { tag: '@desktop' },
  async ({ profile, site }) => {
    let page = await profile.open('/');
    await capture(page, 'My router blinks like it knows something.');
    await page.getByRole('tab', { name: 'Settings' }).click();
    await offlineState(page, 'Works offline');
    const session = await page.context().newCDPSession(page);
    expect(await session.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });
    await session.send('Network.clearBrowserCache');

    site.stop();
    page = await profile.restart('/sets');
    await page.context().setOffline(true);
    await page.goto('/');
    await expectRows(page, 'bit-row', ['My router']);
    await byId(page, 'bit-row').click();
    await expect(byId(page, 'bit-body')).toContainText('knows something');

    const files = (await readdir(site.folder, { recursive: true, withFileTypes: true }))
      .filter((entry) => entry.isFile() && !['sw.js', 'metadata.json'].includes(entry.name))
      .map((entry) => `/${path.relative(site.folder, path.join(entry.parentPath, entry.name))}`);
    expect(files.length).toBeGreaterThan(10);
    const missing = await page.evaluate(
      (urls) =>
        Promise.all(
          urls.map((url) =>
            fetch(url, { cache: 'no-store' }).then(
              () => [],
              () => [url],
            ),
          ),
        ),
      files,
    );
    expect(missing.flat()).toEqual([]);

    // The recogniser loads its files from a worker of its own.
    const photo = await byId(page, 'bit-body').screenshot();
    await page.goto('/import');
    const chooser = page.waitForEvent('filechooser');
    await byId(page, 'import-photos').click();
    await (await chooser).setFiles({ name: 'page.png', mimeType: 'image/png', buffer: photo });
    await expect(byId(page, 'import-piece')).toContainText('router blinks', { timeout: 60_000 });
  },
);

test(
  'an update waits through typing until it is asked for',
  { tag: '@desktop' },
  async ({ page, site }) => {
    await page.goto('/settings');
    await offlineState(page, 'Works offline');
    await page.getByRole('tab', { name: 'Library' }).click();
    await byId(page, 'capture-input').fill('Half a thought');
    let loads = 0;
    page.on('load', () => loads++);

    await appendFile(path.join(site.folder, 'index.html'), '<meta name="release" content="next">');
    await writeServiceWorker(site.folder);
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
      .toBe('installed');
    await page.keyboard.type(' and the rest');
    await expect(byId(page, 'capture-input')).toHaveValue('Half a thought and the rest');
    await byId(page, 'capture-save').click();

    await page.getByRole('tab', { name: 'Settings' }).click();
    await offlineState(page, 'Restart to update');
    expect(loads).toBe(0);
    await byId(page, 'offline-state').click();
    await expect(page.locator('meta[name=release]')).toBeAttached();
    await page.getByRole('tab', { name: 'Library' }).click();
    await expectRows(page, 'bit-row', ['Half a thought and the rest']);
  },
);

base(
  'the chosen theme colours the page before the app has loaded',
  { tag: '@desktop' },
  async ({ page }) => {
    await page.goto('/settings');
    for (const [choice, colorScheme, colour] of [
      ['Dark', 'light', 'rgb(14, 13, 16)'],
      ['Light', 'dark', 'rgb(244, 239, 227)'],
    ] as const) {
      await page.getByRole('radio', { name: choice }).click();
      const bare = await page.context().newPage();
      await bare.emulateMedia({ colorScheme });
      await bare.route('**/*.js', (route) => route.abort());
      await bare.goto('/');
      await expect(bare.locator('html')).toHaveCSS('background-color', colour);
      await bare.close();
    }
  },
);
