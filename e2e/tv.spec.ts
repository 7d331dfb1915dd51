import type { Page } from '@playwright/test';
import { byId, capture, expect, expectAccessible, test } from './support';

test.use({
  launchOptions: ({ launchOptions }, use) =>
    use({ ...launchOptions, args: ['--use-fake-device-for-media-stream'] }),
  permissions: ['microphone'],
});

/** Presses the remote's keys in turn, and checks what it then rests on. */
async function remote(page: Page, keys: string[], restsOn: string) {
  for (const key of keys) await page.keyboard.press(key);
  await expect(page.locator(':focus')).toContainText(restsOn);
}

test(
  'arrow keys, OK and Back reach bits, sets and the player',
  { tag: '@desktop' },
  async ({ page }) => {
    await page.goto('/');
    await capture(
      page,
      'My sofa has a dent with my name on it.',
      'My remote hides.\nIt has seen what I watch.',
    );
    await page.getByRole('tab', { name: 'Sets' }).click();
    await byId(page, 'set-new').click();
    await byId(page, 'picker-row').filter({ hasText: 'My sofa' }).click();
    for (const id of ['set-live', 'record-choice-audio', 'live-start'])
      await byId(page, id).click();
    await expect(byId(page, 'record-elapsed')).toContainText(/0:0[3-9]/);
    for (const id of ['live-end', 'confirm-accept']) await byId(page, id).click();
    await expect(byId(page, 'recording-row')).toBeVisible();

    await page.goto('/tv');
    await expect(byId(page, 'tv-row')).toHaveCount(2);
    await expectAccessible(page);
    await remote(page, [], 'Library');
    await remote(page, ['ArrowDown', 'Enter'], 'My remote hides.');
    await expect(byId(page, 'tv-passage')).toHaveCount(2);
    await remote(page, ['ArrowDown'], 'It has seen');
    await remote(page, ['Escape'], 'My remote');
    await remote(page, ['ArrowDown'], 'My sofa');

    await remote(page, ['ArrowUp', 'ArrowUp', 'ArrowRight', 'Enter'], 'Sets');
    await expect(byId(page, 'tv-row')).toHaveCount(1);
    await remote(page, ['ArrowDown', 'Enter'], 'My sofa');
    await expect(byId(page, 'tv-set-total')).toContainText('0:04');
    await remote(page, ['Enter'], 'with my name on it');
    await expect(byId(page, 'tv-passage')).toBeFocused();
    await remote(page, ['Escape'], '0:00');
    await remote(page, ['Backspace'], '1 bit');

    await remote(page, ['ArrowUp', 'ArrowRight', 'ArrowRight', 'Enter'], 'Recordings');
    await expect(byId(page, 'tv-row')).toContainText('Show');
    await remote(page, ['ArrowDown', 'Enter'], 'Play');
    await page.keyboard.press('Enter');
    await expect(byId(page, 'tv-position')).toContainText(/^0:0[1-9]/);
    await remote(page, ['Escape'], 'Show');
  },
);
