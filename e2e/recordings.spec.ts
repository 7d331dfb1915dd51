import type { Page } from '@playwright/test';
import { byId, eraseLibrary, capture, expect, expectAccessible, mouseDrag, test } from './support';
import { exportArchive, importArchive } from './support/archive';
import { downloadedClip, FAKE_DEVICES, secondsIn } from './support/clips';
import { lendCloudFolder, readCloudFiles } from './support/cloudFolder';

test.use({
  launchOptions: ({ launchOptions }, use) => use({ ...launchOptions, args: [FAKE_DEVICES] }),
  permissions: ['microphone', 'camera'],
});

const secondsOf = async (page: Page, slider: string) =>
  Number(await byId(page, slider).getAttribute('aria-valuenow'));

const recordedFor = (page: Page, seconds: number) =>
  expect
    .poll(async () => Number((await byId(page, 'record-elapsed').innerText()).slice(-2)), {
      timeout: 40_000,
    })
    .toBeGreaterThanOrEqual(seconds);

async function endShow(page: Page) {
  await byId(page, 'live-end').click();
  await byId(page, 'confirm-accept').click();
}

async function pressOn(page: Page, slider: string, ...keys: string[]) {
  for (const key of keys) await byId(page, slider).press(key);
}

async function expectToPlay(page: Page) {
  const from = await secondsOf(page, 'player-waveform');
  await byId(page, 'player-toggle').click();
  await expect.poll(() => secondsOf(page, 'player-waveform')).toBeGreaterThan(from);
}

test(
  'a refusal names what is needed, and the timer runs on',
  { tag: '@phone' },
  async ({ page, context }) => {
    await context.clearPermissions();
    await context.grantPermissions(['microphone']);
    await page.goto('/live');
    await byId(page, 'live-start').click();
    const trouble = byId(page, 'record-trouble');
    await byId(page, 'record-video').click();
    await expect(trouble).toContainText('Video needs the camera, and');

    await context.clearPermissions();
    await context.grantPermissions([]);
    await byId(page, 'record-video').click();
    await expect(trouble).toContainText('the camera and the microphone');
    await byId(page, 'record-audio').click();
    await expect(trouble).toContainText(/needs the microphone.*site's settings/);
    const elapsed = byId(page, 'live-elapsed');
    await expect(elapsed).not.toHaveText(await elapsed.innerText());
  },
);

test(
  'a filmed show is trimmed, exported, and plays again from an archive',
  { tag: '@desktop' },
  async ({ page }) => {
    test.slow();
    await page.goto('/live');
    await byId(page, 'record-choice-video').click();
    await byId(page, 'live-start').click();
    await recordedFor(page, 21);
    await endShow(page);
    await byId(page, 'recording-row').click();

    await mouseDrag(byId(page, 'trim-start'), { dx: 100, dy: 0 }, { holdMs: 0 });
    expect(await secondsOf(page, 'trim-start')).toBeGreaterThan(0);
    await pressOn(page, 'trim-start', 'Home', 'PageUp');
    await pressOn(page, 'trim-end', 'Home', 'PageUp', 'ArrowLeft');
    await expect(byId(page, 'trim-kept')).toHaveText('0:10 to 0:20 · 0:10');
    for (const [as, tracks] of [
      ['audio', ['audio']],
      ['video', ['audio', 'video']],
    ]) {
      await byId(page, 'recording-export').click();
      const clip = await downloadedClip(page, () => byId(page, `export-${as}`).click());
      expect(clip.tracks).toEqual(tracks);
      expect(Math.abs(clip.seconds - 10)).toBeLessThan(0.15);
    }

    await pressOn(page, 'player-waveform', 'Home', 'PageUp', 'PageUp', 'ArrowLeft');
    await byId(page, 'laugh-add').click();
    const marker = page.getByRole('button', { name: 'Laugh at 0:19', exact: true });
    await byId(page, 'transcript-add').click();
    await byId(page, 'transcript-input').fill('That is my time.');
    await byId(page, 'transcript-done').click();
    await expect(byId(page, 'player-caption')).toHaveText('That is my time.');
    await marker.click();
    await expect(byId(page, 'player-caption')).toHaveCount(0);
    await expect.poll(() => secondsOf(page, 'player-waveform')).toBeLessThan(19);
    await expect(byId(page, 'player-toggle')).toHaveAccessibleName('Pause');
    await expect(byId(page, 'player-toggle')).toHaveAccessibleName('Play');
    expect(await secondsOf(page, 'player-waveform')).toBe(20);
    await expectAccessible(page);

    await page.goto('/settings');
    const archive = await exportArchive(page);
    await eraseLibrary(page);
    await importArchive(page, archive);
    await expect(page.getByText('Archive imported').first()).toBeVisible();
    await page.goto('/shows');
    await byId(page, 'show-row').click();
    await byId(page, 'recording-row').click();
    await expect(marker).toBeVisible();
    await expect.poll(() => secondsOf(page, 'player-waveform')).toBe(10);
    await expectToPlay(page);
    await page.getByRole('button', { name: 'Remove the laugh at 0:19' }).click();
    await expect(marker).toHaveCount(0);
    await byId(page, 'trim-reset').click();
    expect(await secondsOf(page, 'trim-end')).toBeGreaterThanOrEqual(20);
  },
);

test(
  'a practice cut off by a crash keeps its sound, which can go to Trash and back',
  { tag: '@phone' },
  async ({ profile }) => {
    let page = await profile.open('/');
    await capture(page, 'My gym sent a card. It says they miss me.');
    await byId(page, 'bit-row').click();
    await byId(page, 'bit-practice').click();
    await byId(page, 'record-choice-audio').click();
    await byId(page, 'practice-start').click();
    await recordedFor(page, 7);
    await profile.kill();

    page = await profile.open('/');
    await expect(page.getByText('An interrupted recording was saved').first()).toBeVisible();
    await byId(page, 'practice-next').click();
    await byId(page, 'recording-row').click();
    expect(await secondsOf(page, 'trim-end')).toBeGreaterThanOrEqual(3);
    await expectToPlay(page);
    expect(await page.evaluate(() => navigator.mediaSession.metadata?.title)).toContain('My gym');
    await pressOn(page, 'trim-start', 'ArrowRight');
    await pressOn(page, 'trim-end', 'Home', 'ArrowRight');
    const clip = await downloadedClip(page, () => byId(page, 'recording-export').click());
    expect(clip.seconds).toBeCloseTo(2, 1);

    await lendCloudFolder(page);
    await byId(page, 'recording-share').click();
    await byId(page, 'share-own-name').fill('Sender');
    await byId(page, 'share-add-folder').click();
    await byId(page, 'share-send').click();
    await expect(byId(page, 'share-state')).toContainText('Shared with');
    const parts = (await readCloudFiles(page)).filter(([, name]) => name.startsWith('media.'));
    expect(parts).toHaveLength(1);
    expect(await secondsIn(Buffer.from(parts[0][2], 'base64'))).toBeCloseTo(2, 1);
    await byId(page, 'player-toggle').click();
    await expect(byId(page, 'player-position')).toHaveText(/^0:0[12]/);
    await page.getByRole('button', { name: 'Back', exact: true }).click();

    await byId(page, 'recording-delete').click();
    await byId(page, 'confirm-accept').click();
    await expect(byId(page, 'practice-total')).toBeVisible();
    await expect(byId(page, 'recording-row')).toHaveCount(0);
    await page.goto('/settings/trash');
    await page.getByRole('button', { name: /^Restore My gym/ }).click();
    await expect(page.getByText('Trash is empty')).toBeVisible();
    await page.goto('/shows');
    await byId(page, 'recordings-open').click();
    await byId(page, 'recording-row').click();
    await expect.poll(() => secondsOf(page, 'player-waveform')).toBe(1);
    await expectToPlay(page);
  },
);
