import { truncateSync, writeFileSync } from 'node:fs';
import { byId, capture, expect, test } from '../support';
import { expectKept, OWN_BITS, startWithLibrary } from './jobs';

const OVER_A_BIT = 'a'.repeat(200_001);

const shows = (page, message) => expect(page.getByText(message).first()).toBeVisible();

async function enter(field, text) {
  await field.fill(text);
  await field.press('Enter');
}

test('the limits of a bit refuse, and keep what was there', async ({ page }) => {
  await page.goto('/');
  await byId(page, 'capture-input').fill(OVER_A_BIT);
  await shows(page, 'longer than one bit can be (200,000 characters)');
  await capture(page, 'I have limits.');
  await byId(page, 'bit-row').click();

  await byId(page, 'bit-body').press('End');
  await page.keyboard.insertText(OVER_A_BIT);
  await shows(page, 'A bit holds up to 200,000 characters');
  await expect(byId(page, 'bit-body')).toHaveText('I have limits.');
  for (const length of ['0', '7201']) {
    await enter(byId(page, 'bit-length'), length);
    await shows(page, 'A length runs from 1 second to 2 hours.');
  }

  for (const [id, max] of Object.entries({
    'bit-title': 120,
    'label-input': 40,
    'bit-cue': 120,
    'bit-notes': 200_000,
  })) {
    await byId(page, id).fill('kept');
    await page.keyboard.insertText('a'.repeat(max - 3));
    await shows(page, `This field holds up to ${max.toLocaleString('en')} characters`);
    await expect(byId(page, id)).toHaveValue('kept');
  }
});

test('the limits of sets, settings and import refuse, and change nothing', async ({ profile }) => {
  const { page, own, disk } = await startWithLibrary(profile);
  for (const pace of ['39', '401']) {
    await enter(byId(page, 'pace-input'), pace);
    await shows(page, 'Type a whole number from 40 to 400. Keeping 150.');
  }
  for (let minutes = 11; minutes <= 18; minutes++)
    await enter(byId(page, 'cue-input'), `${minutes}m`);
  await shows(page, 'A show takes up to 10 cues.');
  await expect(byId(page, 'cue-chip')).toHaveCount(10);

  await page.goto('/import');
  const file = test.info().outputPath('notes.txt');
  async function choose() {
    const chooser = page.waitForEvent('filechooser');
    await byId(page, 'import-file').click();
    await (await chooser).setFiles(file);
  }
  writeFileSync(file, OVER_A_BIT);
  truncateSync(file, 50 * 2 ** 20 + 1);
  await choose();
  await shows(page, 'That is over 50 MB.');
  writeFileSync(file, OVER_A_BIT);
  await choose();
  await shows(page, 'Piece 1 is over 200,000 characters');
  await expect(byId(page, 'import-save')).toBeDisabled();

  const library = await profile.restart('/');
  await capture(library, 'One too many.');
  await expect(byId(library, 'library-count')).toContainText(String(OWN_BITS + 1));
  await byId(library, 'library-more').click();
  await byId(library, 'library-select').click();
  await byId(library, 'select-all').click();
  await byId(library, 'selection-set').click();
  await shows(library, 'A set takes 500 bits at a time.');

  await profile.quit();
  const { records } = await disk.inspect();
  expectKept(records, own);
  expect(records.slice(own.length).map(({ kind }) => kind)).toEqual(['bit', 'version']);
});
