import type { Page } from '@playwright/test';
import { byId, capture, expect, expectAccessible, test } from './support';
import { addAuthenticator } from './support/authenticator';

const setHidden = (page: Page, hidden: boolean) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    hidden ? 'hidden' : 'visible',
  );

async function awayFor(page: Page, seconds: number) {
  await setHidden(page, true);
  await page.clock.fastForward(seconds * 1000);
  await setHidden(page, false);
}

test(
  'the lock needs one success, then guards launch, links and a return',
  { tag: '@phone' },
  async ({ page }) => {
    await page.clock.install();
    await page.goto('/');
    await capture(page, 'My diary has a better lock than my bike.');
    await page.getByRole('tab', { name: 'Settings' }).click();
    await expect(page.getByText('It does not encrypt')).toBeVisible();
    const lockSwitch = byId(page, 'lock-switch');
    await lockSwitch.click();
    await expect(byId(page, 'lock-trouble')).toContainText('offers no face');
    const device = await addAuthenticator(page);
    await lockSwitch.click();
    await expect(byId(page, 'lock-trouble')).toContainText('did not confirm');
    await expect(lockSwitch).not.toBeChecked();
    await device.recognises(true);
    await lockSwitch.click();
    await expect(lockSwitch).toBeChecked();

    await page.getByRole('tab', { name: 'Library' }).click();
    await byId(page, 'bit-row').click();
    await byId(page, 'bit-to-set').click();
    const sheet = page.getByRole('dialog').getByRole('heading');
    const sheetTitle = await sheet.innerText();
    await device.recognises(false);
    await awayFor(page, 45);
    await expect(sheet).toHaveText(sheetTitle);
    await awayFor(page, 61);
    await expect(byId(page, 'lock-trouble')).toBeVisible();
    await page.keyboard.press('Escape');
    await page.keyboard.press('Escape');
    await expect(sheet).toHaveText('Notebook locked');
    await expect(byId(page, 'bit-body')).toHaveCount(0);
    await device.recognises(true);
    await byId(page, 'unlock').click();
    await expect(sheet).toHaveText(sheetTitle);

    await device.losePasskey();
    await page.reload();
    await expect(byId(page, 'lock-trouble')).toBeVisible();
    expect(await page.locator('body').innerText()).not.toContain('diary');
    await expect(page).toHaveTitle('Comedy Set Notebook');
    await expectAccessible(page);
    await byId(page, 'lock-replace').click();
    await expect(byId(page, 'bit-body')).toContainText('My diary');
  },
);

test(
  'a show runs in front of the lock, and after a relaunch its set list waits',
  { tag: '@phone' },
  async ({ page }) => {
    await page.clock.install();
    await page.goto('/');
    const device = await addAuthenticator(page);
    await device.recognises(true);
    await capture(page, 'My password is my only secret.');
    await page.getByRole('tab', { name: 'Settings' }).click();
    await byId(page, 'lock-switch').click();
    await expect(byId(page, 'lock-switch')).toBeChecked();
    await page.getByRole('tab', { name: 'Sets' }).click();
    for (const id of [
      'set-new',
      'set-add',
      'picker-row',
      'picker-done',
      'set-live',
      'live-start',
    ]) {
      await byId(page, id).click();
    }
    const show = byId(page, 'live-show');
    await expect(show).toContainText('My password');

    await device.recognises(false);
    await setHidden(page, true);
    await expect(show).not.toContainText('My password');
    await awayFor(page, 90);
    await expect(byId(page, 'live-elapsed')).toContainText('1:3');
    await expect(show).toContainText('My password');

    await page.reload();
    await expect(byId(page, 'live-elapsed')).toBeVisible();
    await expect(show).not.toContainText('My password');
    await device.recognises(true);
    await byId(page, 'unlock').click();
    await expect(show).toContainText('My password');
  },
);
