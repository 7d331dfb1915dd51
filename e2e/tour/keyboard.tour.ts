import type { Locator, Page } from '@playwright/test';
import { byId, expect, expectRows, test } from '../support';

const TABS_MAX = 80;

/** Focus is on the screen, with a ring or a caret, and inside the sheet if one is open. */
function focusFault() {
  const focused = document.activeElement!;
  // Between the page's last control and its first, focus is in the browser's own bar.
  if (focused === document.body) return null;
  const name = focused.outerHTML.slice(0, 200);
  const sheet = document.querySelector('dialog[open]');
  if (sheet && !sheet.contains(focused)) return `outside the sheet: ${name}`;
  const { top, bottom, left, right } = focused.getBoundingClientRect();
  if (bottom <= 0 || right <= 0 || top >= innerHeight || left >= innerWidth) {
    return `off the screen: ${name}`;
  }
  const marked =
    focused.matches('input, textarea, [contenteditable]') ||
    getComputedStyle(focused).outlineStyle !== 'none' ||
    getComputedStyle(focused, '::after').borderTopStyle !== 'none';
  return marked ? null : `not marked: ${name}`;
}

async function tabTo(page: Page, target: Locator) {
  for (let presses = 0; presses < TABS_MAX; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
    await expect.poll(() => page.evaluate(focusFault)).toBeNull();
  }
  throw new Error(`Tab never reaches ${target}`);
}

test('the core job needs only the keyboard', { tag: '@keyboard' }, async ({ page }) => {
  const { keyboard } = page;
  const reach = (id: string) => tabTo(page, byId(page, id).first());
  async function choose(id: string) {
    await reach(id);
    await keyboard.press('Enter');
  }
  async function closeSheet(opener: Locator) {
    await keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(opener).toBeFocused();
  }
  const wide = page.viewportSize()!.width >= 768;

  await page.goto('/');
  await reach('capture-input');
  for (const idea of ['Geese know what you did', 'I run like a fridge #health']) {
    await keyboard.type(idea);
    await keyboard.press('Control+Enter');
  }
  await expectRows(page, 'bit-row', ['health', 'Geese']);
  await tabTo(page, byId(page, 'bit-row').filter({ hasText: 'fridge' }));
  await keyboard.press('Enter');

  await byId(page, 'bit-body').waitFor();
  if (!wide) await choose('bit-details');
  await reach('label-input');
  await keyboard.type('sport\n');
  await expect(byId(page, 'bit-label')).toHaveCount(2);
  if (!wide) await closeSheet(byId(page, 'bit-details'));

  await choose('version-new');
  await expect(byId(page, 'version-option')).toHaveCount(2);
  await choose('version-activate');
  await reach('bit-body');
  await keyboard.press('Control+End');
  await keyboard.type(' on stairs');
  await keyboard.press('Control+Shift+ArrowLeft', { delay: 100 });
  await choose('alternates-open');
  await choose('alternate-add');
  await expect(byId(page, 'alternate-text').nth(1)).toBeFocused();
  await keyboard.type('ice');
  await tabTo(page, byId(page, 'alternate-choose').nth(1));
  await keyboard.press('Space');
  await closeSheet(byId(page, 'alternates-open'));
  await expect(byId(page, 'bit-body')).toHaveText('I run like a fridge on ice');

  if (!wide) await choose('back');
  await choose('tab-sets');
  await choose('set-new');
  if (!wide) await choose('set-add');
  for (const hasText of ['Geese', 'fridge']) {
    await tabTo(page, byId(page, 'picker-row').filter({ hasText }));
    await keyboard.press('Enter');
  }
  if (!wide) await closeSheet(byId(page, 'set-add'));
  await expectRows(page, 'set-entry', ['Geese', 'fridge']);

  const geese = byId(page, 'set-entry').filter({ hasText: 'Geese' }).getByRole('button').first();
  await tabTo(page, geese);
  await keyboard.press('Alt+ArrowDown');
  await expectRows(page, 'set-entry', ['fridge', 'Geese']);
  await expect(geese).toBeFocused();
  await keyboard.press('Enter');
  await choose('entry-up');
  await closeSheet(geese);
  await expectRows(page, 'set-entry', ['Geese', 'fridge']);
});

test('a show announces its cues and nothing else', { tag: '@keyboard' }, async ({ page }) => {
  await page.clock.install();
  await page.goto('/live');
  await byId(page, 'live-start').press('Enter');
  await expect(byId(page, 'live-show')).toBeVisible();
  const spoken = () =>
    page
      .locator('[aria-live], [role=status], [role=alert]')
      .filter({ visible: true })
      .allTextContents();
  await page.clock.runFor(5_000);
  expect((await spoken()).join('')).toBe('');
  await page.clock.fastForward(235_000);
  await expect.poll(async () => (await spoken()).join('')).toMatch(/^(1:00|0:5\d) left$/);
});
