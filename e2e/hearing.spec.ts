import { oneJoke } from '@notebook/domain/sound/__tests__/madeSound';
import { wavOf } from '@notebook/domain/sound/pcm';
import { byId, expect, expectAccessible, test } from './support';
import { FAKE_DEVICES } from './support/clips';
import { importTake } from './support/takeArchive';

test.use({
  launchOptions: ({ launchOptions }, use) => use({ ...launchOptions, args: [FAKE_DEVICES] }),
  permissions: ['microphone'],
});

test(
  'a found laugh and a typed line both lead to their moment',
  { tag: '@phone' },
  async ({ page }, info) => {
    const seconds = async () =>
      Number(await byId(page, 'player-waveform').getAttribute('aria-valuenow'));
    await page.goto('/settings');
    await importTake(page, info.outputPath('take.zip'), {
      file: 'take.wav',
      bytes: wavOf(oneJoke()),
      durationMs: 15_000,
    });
    await page.goto('/recordings/take');
    await expect(byId(page, 'laugh-marker')).toHaveText(/0:0[78]/);
    await byId(page, 'laugh-marker').click();
    await expect(byId(page, 'player-toggle')).toHaveAccessibleName('Pause');
    await expect.poll(seconds, { timeout: 2_500 }).toBeGreaterThanOrEqual(4);
    await byId(page, 'player-toggle').click();

    for (const key of ['Home', 'PageUp']) await byId(page, 'player-waveform').press(key);
    await byId(page, 'transcript-add').click();
    await byId(page, 'transcript-input').fill('He signs it, the boiler.');
    await byId(page, 'transcript-done').click();
    await expect(byId(page, 'transcript-input')).toHaveCount(0);
    await expectAccessible(page);

    await page.goto('/');
    await byId(page, 'library-search').fill('boiler');
    await byId(page, 'transcript-hit').click();
    await expect.poll(seconds, { timeout: 5_000 }).toBeGreaterThanOrEqual(9);
  },
);

test('a file that cannot be played says so', { tag: '@phone' }, async ({ page }, info) => {
  await page.goto('/settings');
  const take = { file: 'take.webm', bytes: new Uint8Array(500), durationMs: 15_000 };
  await importTake(page, info.outputPath('take.zip'), take);
  await page.goto('/recordings/take');
  await expect(byId(page, 'player-failed')).toBeVisible();
  await expect(byId(page, 'transcript-failure')).toContainText('could not be read');
  await expect(page.getByText('Finding the laughs')).toHaveCount(0);
});

test(
  'a spoken idea becomes one bit even where nothing can transcribe it',
  { tag: '@phone' },
  async ({ page }) => {
    await page.goto('/capture');
    await expect(byId(page, 'record-elapsed')).toHaveText(/0:0[2-9]/);
    await byId(page, 'capture-stop').click();
    await expect(byId(page, 'bit-title')).toHaveValue('Spoken idea');
    await page.goto('/');
    await expect(byId(page, 'bit-row')).toHaveCount(1);
  },
);
