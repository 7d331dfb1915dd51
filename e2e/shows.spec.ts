import type { Page } from '@playwright/test';
import { byId, capture, expect, expectAccessible, expectRows, test } from './support';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const row = (page: Page, testId: string, hasText: string) => byId(page, testId).filter({ hasText });

async function closeSheet(page: Page) {
  await byId(page, 'sheet-close').click();
  await expect(byId(page, 'sheet-close')).toHaveCount(0);
}

// Half past nine at night there is already the next day in UTC.
test.use({ timezoneId: 'America/Los_Angeles' });

test(
  'stars given in a show reach the alternate, the Library, the set and Fit to time',
  { tag: '@phone' },
  async ({ page }) => {
    await page.clock.install({ time: new Date('2027-03-05T05:30:00Z') });
    await page.goto('/');
    await capture(page, 'My gym sent a card. They miss me.', 'I run like a fridge');
    await row(page, 'bit-row', 'I run').click();
    await byId(page, 'bit-body').click();
    await page.keyboard.press('End');
    for (let left = 'fridge'.length; left > 0; left--) await page.keyboard.press('Shift+ArrowLeft');
    await byId(page, 'alternates-open').click();
    await byId(page, 'alternate-add').click();
    await byId(page, 'alternate-text').nth(1).fill('piano');
    await byId(page, 'alternate-choose').nth(1).click();
    await closeSheet(page);
    await byId(page, 'back').click();

    await openTab(page, 'Sets');
    await byId(page, 'set-new').click();
    await byId(page, 'set-add').click();
    for (const text of ['My gym', 'I run']) await row(page, 'picker-row', text).click();
    await byId(page, 'picker-done').click();
    await byId(page, 'set-menu').click();
    await byId(page, 'set-log-show').click();

    await expect(byId(page, 'show-date')).toHaveValue('2027-03-04');
    await byId(page, 'show-venue').click();
    await byId(page, 'name-search').fill('The Cellar');
    await page.keyboard.press('Enter');
    await expect(byId(page, 'show-venue')).toContainText('The Cellar');
    await byId(page, 'show-date').fill('2027-03-01');
    await byId(page, 'show-stage-time').fill('5:20');
    await byId(page, 'bit-star-1').first().click();
    await byId(page, 'bit-star-5').last().click();
    await row(page, 'show-alternate', 'piano').getByRole('radio', { name: '4 stars' }).click();
    await expect(byId(page, 'alternate-star-4')).toBeChecked();
    await expectAccessible(page);
    await byId(page, 'show-notes').fill('Low ceiling.\nBig laughs.');
    await page.reload();
    await expect(byId(page, 'show-notes')).toHaveValue('Low ceiling.\nBig laughs.');
    await byId(page, 'back').click();
    await expectRows(page, 'show-row', ['MAR 1 · 5:20 · 2 BITS']);
    await expectAccessible(page);

    await openTab(page, 'Library');
    await expect(row(page, 'bit-row', 'I run')).toContainText('5.0 (1)');
    await row(page, 'bit-row', 'I run').click();
    await byId(page, 'bit-details').click();
    await expectRows(page, 'record-alternate', ['No ratings', '4.0 (1)']);
    await expectRows(page, 'record-version', ['5.0 (1)']);
    await expectRows(page, 'record-show', ['The Cellar']);
    await closeSheet(page);
    await byId(page, 'back').click();

    await openTab(page, 'Sets');
    await byId(page, 'set-row').click();
    await expectRows(page, 'set-entry', ['1.0 (1)', '5.0 (1)']);
    await byId(page, 'set-menu').click();
    await byId(page, 'set-venue').click();
    await byId(page, 'name-option').click();
    await expect(byId(page, 'done-there')).toHaveText(['Done there: Mar 1', 'Done there: Mar 1']);
    // The one-star bit would fill three seconds exactly, and still loses its place.
    await byId(page, 'set-target').fill('3s');
    await byId(page, 'set-fit').click();
    await byId(page, 'fit-apply').click();
    await expectRows(page, 'set-entry', ['I run']);
  },
);

test(
  'a venue keeps its details and bookers, and a show takes a bit added on the night',
  { tag: '@desktop' },
  async ({ page }) => {
    await page.goto('/');
    await capture(page, 'My gym sent a card. They miss me.');
    await openTab(page, 'Shows');
    await byId(page, 'list-venues').click();
    await byId(page, 'venue-new').click();
    await byId(page, 'prompt-input').fill('The Cellar');
    await byId(page, 'prompt-save').click();
    await byId(page, 'venue-city').fill('Leeds');
    await byId(page, 'venue-notes').fill('The light is behind the pillar.');
    await byId(page, 'tie-booker').click();
    await byId(page, 'name-search').fill('Basement Promotions');
    await byId(page, 'name-add').click();
    await expect(byId(page, 'name-option')).toBeChecked();
    await expectAccessible(page);
    await byId(page, 'name-done').click();
    await byId(page, 'tied-booker').click();
    await expectRows(page, 'tied-venue', ['Leeds']);

    await byId(page, 'list-shows').click();
    await byId(page, 'show-new').click();
    await byId(page, 'show-set-none').click();
    await byId(page, 'show-venue').click();
    await byId(page, 'name-option').click();
    await byId(page, 'show-add-bit').click();
    await byId(page, 'show-picker-row').click();
    await byId(page, 'show-picker-done').click();
    await expectRows(page, 'show-bit', ['Added']);
    await byId(page, 'bit-star-3').press('Space');
    await byId(page, 'show-bit-expand').click();
    await expect(byId(page, 'show-bit-text')).toHaveText('My gym sent a card. They miss me.');

    await byId(page, 'list-venues').click();
    await byId(page, 'venue-row').click();
    await expect(byId(page, 'venue-notes')).toHaveValue('The light is behind the pillar.');
    await expectRows(page, 'venue-show', ['3.0']);
    await expectAccessible(page);
  },
);
