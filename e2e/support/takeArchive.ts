import { writeFileSync } from 'node:fs';
import { newRecording } from '@notebook/domain/records/recording';
import type { Page } from '@playwright/test';
import { TextReader, Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { importArchive } from './archive';

interface Take {
  file: string;
  bytes: Uint8Array<ArrayBuffer>;
  durationMs: number;
}

/** From Settings, brings in sound as a show's recording with the id "take", not yet analysed. */
export async function importTake(page: Page, zipPath: string, { bytes, ...take }: Take) {
  const data = newRecording({
    ...take,
    id: 'take',
    kind: 'audio',
    source: 'show',
    createdAt: 1e12,
  });
  const stamp = '00e8d4a51000-000000-sample';
  const contents = {
    format: 'comedy-set-notebook',
    schemaVersion: 1,
    appVersion: '0.1.0',
    exportedAt: new Date(data.createdAt).toISOString(),
    records: [{ kind: 'recording', id: data.id, stamp, seen: {}, deleted: false, data }],
    media: [data.file],
  };
  const zip = new ZipWriter(new Uint8ArrayWriter(), { level: 0 });
  await zip.add('data.json', new TextReader(JSON.stringify(contents)));
  await zip.add(`media/${data.file}`, new Uint8ArrayReader(bytes));
  writeFileSync(zipPath, await zip.close());
  await importArchive(page, zipPath);
  await page.getByText('Archive imported').first().waitFor();
}
