import { oneJoke } from '@notebook/domain/sound/__tests__/madeSound';
import { wavOf } from '@notebook/domain/sound/pcm';
import type { Page } from '@playwright/test';
import { byId, capture, expect } from '../support';
import { addAuthenticator } from '../support/authenticator';
import { lendCloudFolder } from '../support/cloudFolder';
import { importTake } from '../support/takeArchive';
import { test } from './guide';

const isWide = (page: Page) => page.viewportSize()!.width >= 768;
const named = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last();

test('the Library', async ({ page, guide }) => {
  await page.goto('/');
  await capture(page, 'My smoke alarm is the only one who reviews my cooking. One star. #home');
  await guide.stop('library');
  await guide.sheet('library-filter', 'library-filter');
  await guide.stop('library-menu', 'library-more');
  await guide.stop('library-labels', 'library-labels');
  await guide.sheet('library-label', 'label-edit');
  await guide.press('library-more');
  await named(page, /Keyboard/).click();
  await guide.sheet('library-keys');
  await guide.stop('library-selection', 'library-more', 'library-select', 'bit-row');
  await guide.sheet('selection-label', 'selection-label');
  await guide.sheet('selection-status', 'selection-status');
  await guide.sheet('selection-set', 'selection-set');
  await guide.press('select-done');
  await byId(page, 'library-search').fill('gym');
  await guide.stop('library-search');
  await byId(page, 'library-search').fill('zebra');
  await guide.stop('library-no-match');
  await guide.visit('capture', '/capture', 'capture-stop');
});

test('a bit', async ({ page, guide }) => {
  await guide.visit('bit', '/bits/gym', 'bit-body');
  await guide.sheet('bit-menu', 'bit-menu');
  await guide.sheet('bit-add-to-set', 'bit-to-set');
  await guide.sheet('versions', 'version-menu');
  await guide.sheet('version-rename', 'version-menu', 'version-rename');
  await guide.sheet('version-compare', 'version-menu', 'version-compare');
  await guide.sheet('bit-alternates', 'alternates-open');
  await byId(page, 'version-option').last().click();
  await guide.sheet('bit-phrases', 'alternates-open');
  await guide.press('version-option');
  if (await byId(page, 'bit-details').count()) await guide.stop('bit-details', 'bit-details');
  await guide.sheet('bit-callback', 'callback-choose');
  if (isWide(page)) await guide.stop('bit-drawing-closed', 'drawing-open');
  else await guide.sheet('drawing', 'bit-menu', 'drawing-open');
  await guide.visit('bit-deleted', '/bits/hack', 'bit-restore');
});

test('sets', async ({ page, guide }) => {
  await guide.visit('sets', '/sets', 'set-row');
  await guide.visit('set', '/sets/five', 'set-entry');
  if (!isWide(page)) await guide.sheet('set-picker', 'set-add');
  await byId(page, 'set-entry').getByRole('button').first().click();
  await guide.sheet('set-entry');
  await guide.sheet('set-slot', 'set-add-slot');
  await guide.sheet('set-fit', 'set-fit');
  await guide.sheet('set-menu', 'set-menu');
  await guide.sheet('set-rename', 'set-menu', 'set-rename');
  await guide.sheet('set-venue', 'set-menu', 'set-venue');
  await byId(page, 'set-target').fill('0:30');
  await page.keyboard.press('Enter');
  await guide.stop('set-too-long');
  await byId(page, 'set-entry').getByRole('button').first().press('Delete');
  await expect(byId(page, 'toast')).toBeVisible();
  // The toast must not stand in its way.
  await byId(page, 'set-undo').click({ trial: true, timeout: 3_000 });
  await guide.stop('set-toast');
  await guide.stop('set-empty', isWide(page) ? 'tab-sets' : 'back', 'set-new');
});

test('the stage', async ({ page, guide }) => {
  await guide.visit('practice-result', '/practice/run', 'practice-segment');
  await guide.visit('practice', '/practice?setId=five', 'practice-start');
  await guide.stop('practice-running', 'practice-start');
  await guide.press('practice-finish-early');
  await expect(byId(page, 'practice-running')).toHaveCount(0);
  await guide.visit('live', '/live?setId=five', 'live-start');
  await guide.stop('live-running', 'live-start');
  await guide.stop('live-list', 'live-set-list');
  await guide.sheet('live-end', 'live-end');
});

test('shows', async ({ guide }) => {
  await guide.visit('shows', '/shows', 'show-row');
  await guide.sheet('show-new', 'show-new');
  await guide.stop('venues', 'list-venues');
  await guide.sheet('venue-new', 'venue-new');
  await guide.stop('bookers', 'list-bookers');
  await guide.visit('show', '/shows/tuesday', 'show-bit');
  await guide.stop('show-bit', 'show-bit-expand');
  await guide.sheet('show-add-bit', 'show-add-bit');
  await guide.visit('venue', '/venues/cellar', 'venue-name');
  await guide.sheet('venue-bookers', 'tie-booker');
  await guide.visit('booker', '/bookers/door', 'booker-name');
});

test('recordings', async ({ page, guide }, info) => {
  const take = { id: 'heard', file: 'heard.wav', bytes: wavOf(oneJoke()), durationMs: 15_000 };
  await page.reload();
  await importTake(page, info.outputPath('take.zip'), take);
  await guide.visit('recordings', '/recordings', 'recording-row');
  await guide.visit('player-transcribed', '/recordings/take', 'recording-rename');
  await guide.visit('player', '/recordings/heard', 'laugh-marker');
  await guide.sheet('player-rename', 'recording-rename');
  await guide.sheet('player-line', 'transcript-add');
  await page.goto('/live');
  await guide.press('record-choice-video', 'live-start');
  await expect(byId(page, 'record-elapsed')).toContainText(/0:0[2-9]|0:[1-5]/);
  await guide.stop('live-recording');
  await guide.press('live-end', 'confirm-accept');
  await guide.stop('player-video', 'recording-row');
  await guide.sheet('player-export', 'recording-export');
});

test('sharing', async ({ page, guide }) => {
  await guide.visit('inbox', '/inbox', 'inbox-row');
  await lendCloudFolder(page);
  await guide.stop('inbox-people', 'inbox-people');
  await guide.visit('shared-item', '/shared/pitch', 'comment');
  await guide.visit('share-set', '/share/set/five', 'shared-item');
  await guide.visit('share-pitch', '/share/pitch/gym?versionId=gym-a', 'shared-item');
});

test('import', async ({ page, guide }) => {
  await guide.visit('import', '/import', 'import-file');
  await guide.press('import-paste');
  await byId(page, 'import-text').fill('My train was late. The apology had a sequel.\n---\nGeese.');
  await guide.stop('import-paste');
  await guide.stop('import-review', 'import-preview');
  await guide.sheet('import-rules', 'import-rules');
  await guide.sheet('import-label', 'import-label');
  await guide.sheet('import-split', 'piece-split');
  await guide.stop('import-titles', 'import-titles');
  await guide.sheet('import-title', 'piece-title');
  await guide.press('import-save');
  await byId(page, 'import-banner').waitFor();
  await guide.stop('import-saved');
});

test('settings', async ({ page, guide }) => {
  await guide.stop('settings');
  await guide.sheet('settings-erase', 'erase-library');
  await guide.stop('trash', 'open-trash');
  await guide.sheet('trash-empty', 'trash-empty');
  if (isWide(page)) {
    await guide.visit('tv', '/tv', 'tv-row');
    await guide.stop('tv-reader', 'tv-row');
  }
  await page.goto('/settings');
  const device = await addAuthenticator(page);
  await device.recognises(true);
  await guide.press('lock-switch');
  await expect(byId(page, 'lock-switch')).toBeChecked();
  await device.recognises(false);
  await guide.visit('lock', '/', 'lock-trouble');
});
