import type { Page } from '@playwright/test';
import { byId, capture, expect, expectAccessible, expectRows, test } from './support';

/** At 150 words a minute, five words take two seconds. */
const bitOf = (title: string, seconds: number) => `${title}\n${'ha '.repeat(seconds * 2.5 - 1)}`;
const BITS = { Airports: 60, Dentist: 90, Landlord: 120 };
const HOUR_MS = 3_600_000;

const wallMs = (page: Page) => page.evaluate(() => Date.now());
const stopClock = async (page: Page) => page.clock.pauseAt((await wallMs(page)) + 5_000);
const moveWallClock = async (page: Page, byMs: number) =>
  page.clock.setSystemTime((await wallMs(page)) + byMs);
const expectElapsed = (page: Page, clock: string | RegExp) =>
  expect(byId(page, 'live-elapsed')).toHaveText(clock);

/** Every vibration but the tap of a press, which is a single short pulse. */
async function watchBursts(page: Page) {
  const bursts: number[][] = [];
  await page.exposeFunction('felt', (pattern: number[]) => {
    if (pattern.length > 1) bursts.push(pattern);
  });
  await page.addInitScript('navigator.vibrate = (pattern) => felt(pattern)');
  return bursts;
}

const setVisibility = (page: Page, value: DocumentVisibilityState) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

async function openSet(page: Page) {
  await page.clock.install();
  await page.goto('/');
  await capture(page, ...Object.entries(BITS).map(([title, seconds]) => bitOf(title, seconds)));
  await page.getByRole('tab', { name: 'Sets' }).click();
  await byId(page, 'set-new').click();
  await byId(page, 'set-add').click();
  for (const hasText of Object.keys(BITS))
    await byId(page, 'picker-row').filter({ hasText }).click();
  await byId(page, 'picker-done').click();
  await expect(byId(page, 'picker-done')).toBeHidden();
}

test('a practice shows what ran long and short', { tag: '@phone' }, async ({ page }) => {
  await openSet(page);
  await byId(page, 'set-practice').click();
  await expect(byId(page, 'practice-target')).toHaveValue('5:00');
  await stopClock(page);
  await byId(page, 'practice-start').click();
  for (const [title, seconds] of Object.entries({ Airports: 70, Dentist: 80, Landlord: 120 })) {
    await expect(byId(page, 'practice-bit')).toHaveText(title);
    await page.clock.fastForward(seconds * 1000);
    await byId(page, 'practice-next').click();
  }
  await page.clock.resume();
  await expect(byId(page, 'practice-delta')).toHaveText(['+10 s', '−10 s', '0 s']);
  await expectRows(page, 'practice-segment', ['Long', 'Short', 'On time']);
  await expectAccessible(page);

  await byId(page, 'practice-use').first().click();
  await byId(page, 'back').click();
  await expectRows(page, 'practice-run', ['4:30 OF 5:00']);
  await byId(page, 'back').click();
  await expect(byId(page, 'set-total')).toHaveText('4:40');
});

test('a show cues at 4:00 and 5:00, and only End ends it', { tag: '@phone' }, async ({ page }) => {
  const bursts = await watchBursts(page);
  await openSet(page);
  await byId(page, 'set-live').click();
  await expect(byId(page, 'live-cues')).toHaveText('Cues: 1:00 left · Time is up');
  await stopClock(page);
  await byId(page, 'live-start').click();
  await expect(byId(page, 'live-show')).toBeVisible();

  await page.clock.fastForward(235_000);
  await page.clock.runFor(4_000);
  await expect(byId(page, 'live-remaining')).toHaveText('1:01');
  expect(bursts).toHaveLength(0);
  await page.clock.runFor(1_000);
  await expect(byId(page, 'live-cue')).toHaveText('1:00 left');
  await page.clock.runFor(59_000);
  await expectElapsed(page, '4:59');
  expect(bursts).toHaveLength(1);
  await page.clock.runFor(1_000);
  await expect(byId(page, 'live-remaining')).toHaveText('0:00');
  await page.clock.runFor(5_000);
  await expect(byId(page, 'live-remaining')).toHaveText('+0:05 over');
  expect(bursts).toHaveLength(2);
  expect(bursts[1]).not.toEqual(bursts[0]);

  await page.clock.resume();
  await page.goBack();
  await byId(page, 'live-set-list').click();
  await expectRows(page, 'live-line', Object.keys(BITS));
  await expectAccessible(page);
  await byId(page, 'live-end').click();
  await byId(page, 'confirm-accept').click();
  await expect(page).toHaveURL(/\/shows\/.+/);
  await expect(byId(page, 'live-show')).toBeHidden();
});

test(
  'a show outlives a sleep, a reload and a clock set back',
  { tag: '@desktop' },
  async ({ page }) => {
    const bursts = await watchBursts(page);
    await page.clock.install();
    await page.goto('/settings');
    await page.getByRole('button', { name: 'Remove cue: 5:00 left' }).click();
    await byId(page, 'cue-input').fill('4m');
    await byId(page, 'cue-add').click();
    await page.getByRole('tab', { name: 'Sets' }).click();
    await byId(page, 'sets-live').click();
    await byId(page, 'live-target').fill('soon');
    await byId(page, 'live-start').click();
    await expect(page.getByRole('alert')).toContainText('not a length');
    await byId(page, 'live-target').fill('10');
    await expect(byId(page, 'live-cues')).toHaveText('Cues: 4:00 left · 1:00 left · Time is up');
    await stopClock(page);
    await byId(page, 'live-start').click();
    await expect(byId(page, 'live-show')).toBeVisible();

    await moveWallClock(page, -HOUR_MS);
    await page.clock.runFor(10_000);
    await expectElapsed(page, '0:10');

    // Asleep, only the wall clock moves.
    await setVisibility(page, 'hidden');
    await moveWallClock(page, 530_000);
    await setVisibility(page, 'visible');
    await expectElapsed(page, '9:00');
    await expect(byId(page, 'live-cue')).toHaveText('1:00 left');

    await page.clock.resume();
    await page.goto('/settings');
    await expectElapsed(page, /^9:[0-4]\d$/);
    expect(bursts).toHaveLength(1);
    await byId(page, 'live-end').click();
    await byId(page, 'confirm-accept').click();
    await expect(page).toHaveURL(/\/shows\/.+/);
  },
);
