import { library } from './faults/libraries';
import { byId, capture, expect, expectAccessible, expectRows, test } from './support';
import { importArchive, writeArchive } from './support/archive';

test(
  'one tab has the notebook at a time, and "Use here" moves it',
  { tag: '@desktop' },
  async ({ page, context }) => {
    await page.goto('/');
    await capture(page, 'Gate B is a lifestyle');

    const second = await context.newPage();
    await second.goto('/');
    await expect(second.getByText('Open in another tab')).toBeVisible();
    await expectAccessible(second);
    await second.getByRole('button', { name: 'Use here' }).click();
    await expectRows(second, 'bit-row', ['Gate B']);
    await capture(second, 'My dad pays by the vowel');

    await page.getByRole('button', { name: 'Use here' }).click();
    await expectRows(page, 'bit-row', ['My dad', 'Gate B']);
    await expect(second.getByText('Open in another tab')).toBeVisible();
  },
);

test('the pace retimes bits, and settings and deep links survive a reload', async ({ page }) => {
  await page.goto('/');
  await capture(page, 'One two three four five six seven eight nine ten');
  await expectRows(page, 'bit-row', ['0:04']);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page).toHaveTitle(/^Settings/);
  await expect(page.getByTestId('capture-input')).toBeHidden();
  await byId(page, 'pace-input').fill('60');
  await page.getByRole('radio', { name: 'Dark' }).press('Space');
  await expectAccessible(page);
  await page.goBack();
  await expectRows(page, 'bit-row', ['0:10']);

  await page.goto('/settings/trash');
  await expect(page.getByText('Trash is empty')).toBeVisible();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  await byId(page, 'back').click();
  await expect(page).toHaveURL('/settings');
  await expect(byId(page, 'pace-input')).toHaveValue('60');
});

test(
  'a sheet holds focus, closes on Escape and hands focus back',
  { tag: '@desktop' },
  async ({ page }) => {
    await page.goto('/');
    const opener = byId(page, 'library-filter');
    await opener.press('Enter');
    const sheet = page.getByRole('dialog', { name: 'Filter and sort' });
    await expect(sheet.getByRole('button', { name: 'Close' })).toBeVisible();
    await page.keyboard.press('Tab');
    await expect(sheet.getByRole('button', { name: 'Close' })).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(sheet).toBeHidden();
    await expect(opener).toBeFocused();
  },
);

test(
  'Trash gives a bit back, and is emptied only after asking',
  { tag: '@phone' },
  async ({ page }) => {
    await page.goto('/');
    await capture(page, 'Gate B is a lifestyle', 'A hack premise');
    await byId(page, 'library-more').click();
    await byId(page, 'library-select').click();
    await byId(page, 'select-all').click();
    await byId(page, 'selection-delete').click();
    await byId(page, 'confirm-accept').click();
    await expect(page.getByText('Write your first bit')).toBeVisible();

    await page.goto('/settings/trash');
    await expect(byId(page, 'trash-row')).toHaveCount(2);
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Restore Gate B' }).click();
    await expectRows(page, 'trash-row', ['A hack premise']);
    await byId(page, 'trash-empty').click();
    await expectAccessible(page);
    await byId(page, 'confirm-accept').click();
    await expect(page.getByText('Trash is empty')).toBeVisible();

    await page.goto('/');
    await expectRows(page, 'bit-row', ['Gate B']);
  },
);

test(
  'a long Trash is counted, scrolled and emptied whole',
  { tag: '@phone' },
  async ({ page }, info) => {
    const records = library(250, 'other').map((it) => ({ ...it, deleted: it.kind === 'bit' }));
    await page.goto('/settings');
    await importArchive(page, await writeArchive(info.outputPath('trash.zip'), records));
    await expect(page.getByText('Archive imported')).toBeVisible();
    await page.goto('/settings/trash');
    await expect(page.getByText('250 items')).toBeVisible();
    await byId(page, 'trash-empty').click();
    await expect(page.locator('dialog[open]')).toContainText('250');
    await page.getByRole('button', { name: 'Cancel' }).click();

    const oldest = page.getByText(records[0].data.title, { exact: true });
    await expect(async () => {
      await byId(page, 'trash-list').evaluate((scroller) => scroller.scrollBy(0, 1e6));
      await expect(oldest).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });

    await byId(page, 'trash-empty').click();
    await byId(page, 'confirm-accept').click();
    await expect(page.getByText('Trash is empty')).toBeVisible();
  },
);

test(
  'a list keeps its place under a pushed screen and behind another tab',
  { tag: '@phone' },
  async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 480 });
    await page.goto('/');
    await capture(page, 'The oldest bit', ...Array.from({ length: 9 }, (_, n) => `Filler ${n}`));
    await expect(byId(page, 'library-count')).toContainText('10 bits');
    const oldest = byId(page, 'bit-row').filter({ hasText: 'The oldest bit' });
    await expect(async () => {
      await byId(page, 'bit-row').first().hover();
      await page.mouse.wheel(0, 2_000);
      await expect(oldest).toBeInViewport({ timeout: 1_000 });
    }).toPass();

    await oldest.click();
    await expect(byId(page, 'bit-body')).toBeVisible();
    await expect(page.getByTestId('capture-input')).toBeHidden();
    await byId(page, 'back').click();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await expect(byId(page, 'pace-input')).toBeVisible();
    await page.getByRole('tab', { name: 'Library' }).click();
    await expect(oldest).toBeInViewport();
  },
);
