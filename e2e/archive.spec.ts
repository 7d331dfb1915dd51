import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';
import { byId, capture, expect, expectAccessible, expectRows, test } from './support';
import { exportArchive, importArchive } from './support/archive';

const FIXTURE = path.join(__dirname, '../apps/mobile/fixtures/schema-1/archive.zip');

async function filesOf(zip) {
  const entries = await new ZipReader(
    new Uint8ArrayReader(new Uint8Array(readFileSync(zip))),
  ).getEntries();
  const files = {};
  for (const entry of entries)
    files[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()));
  return files;
}

const contentOf = (files) => ({
  ...files,
  'data.json': Object.fromEntries(
    JSON.parse(files['data.json']).records.map(({ kind, id, data, deleted }) => [
      `${kind}/${id}`,
      { data, deleted },
    ]),
  ),
});

test('a library survives export, erase and import', { tag: '@phone' }, async ({ page }) => {
  await page.goto('/');
  await capture(page, 'My smoke alarm only reviews my cooking.');
  await expectRows(page, 'bit-row', ['My smoke alarm']);
  await page.goto('/settings');
  await importArchive(page, FIXTURE);
  await expect(page.getByText('Archive imported, with 2 bits')).toBeVisible();

  await byId(page, 'erase-library').click();
  const zip = await exportArchive(page, 'confirm-alternative');
  await byId(page, 'confirm-word').fill('ERASE');
  await byId(page, 'confirm-accept').click();
  await expect(page.getByText('Library erased')).toBeVisible();
  const saved = await filesOf(zip);
  expect(saved['media/take.m4a']).toEqual((await filesOf(FIXTURE))['media/take.m4a']);

  await page.goto('/');
  await expect(byId(page, 'library-count')).toContainText('0');
  await page.goto('/settings');
  await expect(byId(page, 'archive-export')).toContainText('Last export: Today');
  await importArchive(page, __filename);
  await expect(byId(page, 'archive-warning')).toContainText('This is not a zip file');
  await expectAccessible(page);

  await importArchive(page, zip);
  await expect(page.getByText(/^Archive imported/).first()).toContainText('with 3 bits');
  expect(contentOf(await filesOf(await exportArchive(page)))).toEqual(contentOf(saved));
  await page.goto('/');
  await byId(page, 'library-search').fill('smoke');
  await expectRows(page, 'bit-row', ['My smoke alarm']);
  await page.goto('/sets');
  await expectRows(page, 'set-row', ['Tight five']);
});
