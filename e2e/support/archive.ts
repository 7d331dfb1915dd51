import { writeFileSync } from 'node:fs';
import type { Envelope } from '@notebook/domain/records/envelope';
import type { Page } from '@playwright/test';
import { TextReader, Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { byId } from './screen';

/** Presses a button that exports, and gives the path of the download. */
export async function exportArchive(page: Page, button = 'archive-export'): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent('download'), byId(page, button).click()]);
  return download.path();
}

/** Chooses a file to import from Settings. */
export async function importArchive(page: Page, file: string): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    byId(page, 'archive-import').click(),
  ]);
  await chooser.setFiles(file);
}

/** Writes an archive as another device would have, and gives its path. */
export async function writeArchive(
  zipPath: string,
  records: Envelope[],
  media: Record<string, Uint8Array<ArrayBuffer>> = {},
): Promise<string> {
  const contents = {
    format: 'comedy-set-notebook',
    schemaVersion: 1,
    appVersion: '0.1.0',
    exportedAt: new Date(1e12).toISOString(),
    records,
    media: Object.keys(media),
  };
  const zip = new ZipWriter(new Uint8ArrayWriter(), { level: 0 });
  await zip.add('data.json', new TextReader(JSON.stringify(contents)));
  for (const [name, bytes] of Object.entries(media)) {
    await zip.add(`media/${name}`, new Uint8ArrayReader(bytes));
  }
  writeFileSync(zipPath, await zip.close());
  return zipPath;
}
