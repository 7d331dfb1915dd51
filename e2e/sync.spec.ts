import { buildSync } from 'esbuild';
import { PLACE_CONTRACT } from '../apps/mobile/src/test-utils/placeContract';
import { byId, capture, expect, expectAccessible, expectRows, test } from './support';
import { carryCloudFiles, lendCloudFolder } from './support/cloudFolder';

async function syncNow(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await byId(page, 'sync-now').click();
  await expect(byId(page, 'sync-now')).toHaveText(/Last synced: Today, [^·]+$/);
  await page.getByRole('tab', { name: 'Library' }).click();
}

async function rewrite(page, text) {
  await byId(page, 'bit-row').click();
  await byId(page, 'bit-body').fill(text);
  await expectRows(page, 'bit-row', [text]);
}

test(
  'a bit made offline reaches a second device, and a conflict keeps both wordings',
  { tag: '@desktop' },
  async ({ page: first, profile }) => {
    await first.goto('/settings');
    const second = await profile.open('/settings');
    for (const page of [first, second]) {
      await lendCloudFolder(page);
      await byId(page, 'sync-folder').click();
      await syncNow(page);
    }
    const carry = (from, to, arrived) =>
      expect(async () => {
        await syncNow(from);
        await carryCloudFiles(from, to);
        await syncNow(to);
        await expect(arrived).toBeVisible({ timeout: 1_000 });
      }).toPass();

    await first.context().setOffline(true);
    await capture(first, 'My houseplant has asked for a reference.');
    await first.context().setOffline(false);
    await carry(first, second, byId(second, 'bit-row').filter({ hasText: 'houseplant' }));

    await rewrite(first, 'My fern wants a reference.');
    await rewrite(second, 'My cactus wants a reference.');
    await second.reload();
    await carry(first, second, byId(second, 'sync-kept'));
    await expectAccessible(second);
    await byId(second, 'sync-kept-open').click();
    await expect(byId(second, 'bit-body')).toHaveText('My fern wants a reference.');
    await expectRows(second, 'bit-row', ['My cactus']);

    await second.evaluate(async () =>
      (await navigator.storage.getDirectory()).removeEntry('Cloud drive', { recursive: true }),
    );
    await second.reload();
    await expect(byId(second, 'sync-waiting')).toContainText(/Waiting for cloud.*folder has gone/);
    await expectRows(second, 'bit-row', ['My cactus']);
  },
);

test('the folder adapter meets the contract', { tag: '@desktop' }, async ({ page }) => {
  const contents = `
    import { folderPlace } from './services/cloud/folderPlace.web';
    import { observePlaces } from './test-utils/placeContract';
    const place = (area) => folderPlace(() => navigator.storage.getDirectory(), area);
    window.observed = observePlaces(place('one'), place('two'));`;
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: 'apps/mobile/src' },
    bundle: true,
    write: false,
  });
  await page.goto('/');
  await page.evaluate(outputFiles[0].text);
  expect(await page.evaluate('window.observed')).toEqual(PLACE_CONTRACT);
});
