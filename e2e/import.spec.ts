import {
  byId,
  capture,
  choose,
  expect,
  expectAccessible,
  expectRows,
  rowAt,
  test,
} from './support';

test('a paste is reviewed, saved, and undone after a reload', async ({ page }) => {
  await page.goto('/');
  await byId(page, 'empty-import').click();
  await byId(page, 'import-paste').click();
  await expect(page.getByText('Paste into this field instead')).toBeVisible();
  await byId(page, 'import-text').fill('1. joke\n2. joke\n---\njoke');
  await byId(page, 'import-preview').click();
  await expect(byId(page, 'import-piece')).toHaveCount(3);
  await expectAccessible(page);
  await byId(await rowAt(page, 'import-piece', 1), 'piece-merge').click();
  await expectRows(page, 'import-piece', ['1. joke\n2. joke', 'joke']);

  await page.goBack();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(byId(page, 'import-save')).toHaveText('Save 2 bits');
  await byId(page, 'import-save').click();
  await expectRows(page, 'bit-row', ['2. joke', 'joke']);

  await page.reload();
  await byId(page, 'import-undo').click();
  await expect(byId(page, 'empty-import')).toBeVisible();
  await expect(byId(page, 'import-undo')).toHaveCount(0);
});

test('files are split, titled, labelled and undone later', { tag: '@phone' }, async ({ page }) => {
  await page.goto('/');
  await capture(page, 'Geese know.');
  await byId(page, 'library-more').click();
  await byId(page, 'library-import').click();
  await choose(page, 'import-file', { 'act.pdf': Buffer.from('%PDF-1.7\n') });
  await expect(byId(page, 'import-problem')).toContainText('act.pdf is a PDF');
  await choose(page, 'import-file', {
    'old.txt': Buffer.from('My café shut. I took it personally.\r\n', 'latin1'),
    'new.md': Buffer.from('\ufeffGeese know.', 'utf16le'),
    'blank.txt': Buffer.from(''),
  });
  await expectRows(page, 'import-piece', ['My café shut', 'Already in library']);
  await expect(page.getByText('blank.txt is empty.')).toBeVisible();
  await page.getByRole('button', { name: 'Leave out' }).click();
  await byId(page, 'piece-split').click();
  await byId(page, 'split-here').click();
  await byId(page, 'import-titles').click();
  await expectRows(page, 'piece-title', ['My café shut', 'I took it personally']);
  await byId(page, 'import-label').click();
  await byId(page, 'label-input').fill('attic');
  await byId(page, 'label-create').click();

  await byId(page, 'import-rules').click();
  await byId(page, 'rule-line').click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await byId(page, 'sheet-close').click();
  await byId(page, 'import-save').click();
  await expectRows(page, 'bit-row', ['attic', 'attic', 'Geese']);

  await byId(page, 'import-banner').getByRole('button', { name: 'Dismiss' }).click();
  await expect(byId(page, 'import-banner')).toHaveCount(0);
  await page.goto('/import');
  await byId(page, 'import-past-undo').click();
  await byId(page, 'confirm-accept').click();
  await expect(byId(page, 'import-past')).toContainText('Undone');
  await byId(page, 'back').click();
  await expectRows(page, 'bit-row', ['Geese']);
});

test('a photographed page of three jokes is three pieces', { tag: '@phone' }, async ({ page }) => {
  await page.setContent(`<body style="margin: 0">
    <pre style="font: 30px/1.4 serif; width: 700px; padding: 50px; margin: 0; background: #f6f1e4">
My gym sent me a card.
It says they have met someone else.

I bought a smart fridge.
Now two of us judge my dinners.

My dentist asked if I floss.
We both enjoy a little fiction.</pre>`);
  const photo = await page.locator('pre').screenshot();
  await page.goto('/import');
  await choose(page, 'import-photos', { 'page.png': photo });
  await byId(page, 'import-cancel').click();
  await expect(byId(page, 'import-progress')).toHaveCount(0);
  await choose(page, 'import-photos', { 'page.png': photo });
  await expect(byId(page, 'import-save')).toHaveText('Save 3 bits', { timeout: 60_000 });
  await expectRows(page, 'import-piece', [
    'met someone else',
    'judge my dinners',
    'little fiction',
  ]);
});
