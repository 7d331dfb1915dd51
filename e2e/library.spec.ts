import { byId, capture, expect, expectAccessible, expectRows, rowAt, test } from './support';

const IDEAS = [
  'My gym sent a card. It says they miss me. #health',
  'Airport security\nThey take your belt, then say hands up. #travel #crowd-work',
  'Long walks\nI can’t afford the airport train. #travel',
];

test('a new bit with no title is listed by its first line', async ({ page, isMobile }) => {
  await page.goto('/');
  await expect(page.getByText('Write your first bit')).toBeVisible();
  await byId(page, 'bit-new').click();
  await byId(page, 'bit-body').click();
  await page.keyboard.type('Self checkout\nI am the unexpected item.');
  if (isMobile) await byId(page, 'back').click();
  await expectRows(page, 'bit-row', ['Self checkout']);
  await page.reload();
  if (!isMobile) await expect(byId(page, 'bit-body')).toContainText('unexpected item');
  await expectRows(page, 'bit-row', ['Self checkout']);
});

test('a capture link makes one bit and opens it', { tag: '@desktop' }, async ({ page }) => {
  await page.goto(`/capture?text=${encodeURIComponent('100% true & <b>bold</b> #siri')}`);
  await expect(page).toHaveURL(/\/bits\//);
  await page.reload();
  await expect(byId(page, 'bit-body')).toHaveText('100% true & <b>bold</b>');
  await expect(byId(page, 'library-count')).toHaveText('1 bit');
  await page.goto('/capture');
  await byId(page, 'capture-type').click();
  await expect(byId(page, 'capture-input')).toBeFocused();
});

test('ideas are captured, found, filtered and relabelled', { tag: '@phone' }, async ({ page }) => {
  await page.goto('/');
  await capture(page, ...IDEAS);
  await expect(byId(page, 'library-count')).toHaveText('3 bits');
  await page.keyboard.type('Half typed #cr');
  await byId(page, 'capture-suggestion').click();
  await page.reload();
  await expect(byId(page, 'capture-input')).toHaveValue('Half typed #crowd-work ');

  await byId(page, 'library-search').fill('airp');
  await expectRows(page, 'bit-row', ['Airport security', 'Long walks']);
  await expect(byId(page, 'search-mark')).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'crowd-work 1' }).click();
  await expectRows(page, 'bit-row', ['Airport security']);

  await byId(page, 'library-more').click();
  await byId(page, 'library-labels').click();
  await byId(page, 'label-edit').filter({ hasText: 'crowd-work' }).click();
  await page.getByLabel('Name').fill(' TRAVEL');
  await page.keyboard.press('Enter');
  await expect(page.getByText('“travel” is a label already')).toBeVisible();
  await page.getByRole('button', { name: 'Merge into travel' }).click();
  await expect(byId(page, 'label-edit')).toHaveCount(2);
  await page.keyboard.press('Escape');
  await expect(byId(page, 'library-count')).toHaveText('2 bits');

  await byId(page, 'library-more').click();
  await byId(page, 'library-select').click();
  await byId(page, 'select-all').click();
  await byId(page, 'selection-status').click();
  await page.getByRole('button', { name: 'Ready' }).click();
  await byId(page, 'library-filter').click();
  await page.getByRole('radio', { name: 'Ready' }).click();
  await byId(page, 'filter-done').click();
  await expect(byId(page, 'library-count-line')).toHaveText('2 ready, 0:07');
});

test('the keyboard captures, searches and moves', { tag: '@desktop' }, async ({ page }) => {
  await page.goto('/');
  await expect(byId(page, 'library-count')).toHaveText('0 bits');
  await page.keyboard.press('c');
  for (const idea of IDEAS) {
    await page.keyboard.type(idea);
    await page.keyboard.press('Control+Enter');
  }
  await expectRows(page, 'bit-row', ['Long walks', 'Airport security', 'My gym sent a card']);
  await page.keyboard.press('Escape');
  await page.keyboard.type('/cant');
  await expectRows(page, 'bit-row', ['Long walks']);
  await byId(page, 'library-search').clear();
  await expect(byId(page, 'library-count')).toHaveText('3 bits');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('j');
  await expect(await rowAt(page, 'bit-row', 1)).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(byId(page, 'bit-body')).toContainText('They take your belt');
  await page.keyboard.press('ArrowDown');
  await expect(byId(page, 'bit-body')).toContainText('My gym');
  await page.keyboard.press('?');
  await expect(page.getByRole('dialog', { name: 'Keyboard shortcuts' })).toBeVisible();
});

test('a long list keeps its place and finds its way back', { tag: '@phone' }, async ({ page }) => {
  await page.goto('/');
  await expect(byId(page, 'library-count')).toHaveText('0 bits');
  await byId(page, 'capture-input').evaluate(async (field: HTMLTextAreaElement) => {
    field.focus();
    for (let n = 1; n <= 260; n++) {
      document.execCommand('insertText', false, `Idea ${n}.`);
      field.dispatchEvent(
        new KeyboardEvent('keydown', { key: 'Enter', ctrlKey: true, bubbles: true }),
      );
      await Promise.resolve();
    }
  });
  await expect(byId(page, 'library-count')).toHaveText('260 bits');
  const list = byId(page, 'library-list');
  const row = (n: number) => byId(page, 'bit-row').filter({ hasText: `Idea ${n}.` });
  await expect(async () => {
    await list.evaluate((scroller) => scroller.scrollBy(0, 1e6));
    await expect(row(1)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });

  await list.evaluate((scroller) => scroller.scrollBy(0, -130));
  const topOf = async (n: number) => (await row(n).boundingBox())?.y ?? NaN;
  const before = await topOf(5);
  await row(5).click();
  await expect(byId(page, 'bit-body')).toHaveText('Idea 5.');
  await byId(page, 'back').click();
  await expect.poll(() => topOf(5)).toBeCloseTo(before, -1);
  await list.evaluate((scroller) => scroller.scrollBy(0, -1e6));
  await expect(row(260)).toBeInViewport();
});
