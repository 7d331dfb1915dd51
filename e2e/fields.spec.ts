import { byId, expect, test } from './support';

test('a field that was not confirmed outlives its page', { tag: '@phone' }, async ({ context }) => {
  let page = await context.newPage();
  async function closeAndReopen() {
    const address = page.url();
    await page.close();
    page = await context.newPage();
    await page.goto(address);
  }
  async function expectKept(testId: string, text: string, leave: () => Promise<unknown>) {
    await byId(page, testId).fill(text);
    await leave();
    await expect(byId(page, testId)).toHaveValue(text);
  }

  await page.goto('/sets');
  await byId(page, 'set-new').click();
  await expectKept('set-target', '7:00', () => page.reload());
  await expectKept('set-target', '8:00', closeAndReopen);

  await page.goto('/shows');
  await byId(page, 'list-venues').click();
  await byId(page, 'venue-new').click();
  await byId(page, 'prompt-input').fill('The Cellar');
  await byId(page, 'prompt-save').click();
  await expectKept('venue-city', 'Leeds', async () => {
    await page.goBack();
    await byId(page, 'venue-row').click();
  });
  await expectKept('venue-name', 'The Attic', () => page.reload());
});
