import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { byId, expect, test as base } from '../support';
import { importArchive } from '../support/archive';
import { layoutFaults } from './layoutFaults';

const ARCHIVE = 'apps/mobile/fixtures/schema-1/archive.zip';

async function violations(page: Page) {
  const results = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({
      resultTypes: ['violations'],
      rules: { 'label-content-name-mismatch': { enabled: true } },
    })
    .analyze();
  return results.violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
  );
}

/** Loading is over, and two frames in a row have the same layout. */
async function settle(page: Page) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.waitForFunction(async () => {
    const layout = () =>
      [...document.querySelectorAll('div')].map((div) => div.getBoundingClientRect().y).join();
    await document.fonts.ready;
    const before = layout();
    await new Promise((resolve) => setTimeout(resolve, 150));
    return before === layout();
  });
}

export interface Guide {
  /** Presses each test id in turn. */
  press(...ids: string[]): Promise<void>;
  /** Presses the ids, then checks and photographs what is showing. */
  stop(name: string, ...ids: string[]): Promise<void>;
  /** A stop at an address, once the test id shows. */
  visit(name: string, path: string, id: string): Promise<void>;
  /** A stop at the sheet that the ids open. Escape must close it. */
  sheet(name: string, ...ids: string[]): Promise<void>;
}

/** Starts on Settings, with the sample archive imported. */
export const test = base.extend<{ guide: Guide }>({
  guide: async ({ page }, use, { project }) => {
    const found: string[] = [];
    const dialogs = page.locator('dialog[open]');

    async function press(...ids: string[]) {
      for (const id of ids) {
        const scope = (await dialogs.count()) > 0 ? dialogs.last() : page;
        await byId(scope, id).first().click();
      }
    }
    async function stop(name: string, ...ids: string[]) {
      await press(...ids);
      await settle(page);
      const note = (faults: string[]) => found.push(...faults.map((text) => `${name}: ${text}`));
      for (const colorScheme of project.metadata.axe ? (['dark', 'light'] as const) : []) {
        await page.emulateMedia({ colorScheme });
        await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
        note(await violations(page));
      }
      note(await page.evaluate(layoutFaults));
      await page.screenshot({ path: `.cache/tour/${project.name}/${name}.png` });
    }

    await page.goto('/settings');
    await importArchive(page, ARCHIVE);
    await page.getByText('Archive imported').first().waitFor();
    await use({
      press,
      stop,
      async visit(name, path, id) {
        await page.goto(path);
        await byId(page, id).first().waitFor();
        await stop(name);
      },
      async sheet(name, ...ids) {
        await press(...ids);
        await expect(dialogs).toHaveCount(1);
        await stop(name);
        await page.keyboard.press('Escape');
        await expect(dialogs).toHaveCount(0);
      },
    });
    expect([...new Set(found)]).toEqual([]);
  },
});
