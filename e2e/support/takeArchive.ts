import { newRecording } from '@notebook/domain/records/recording';
import type { Page } from '@playwright/test';
import { importArchive, writeArchive } from './archive';

interface Take {
  id?: string;
  file: string;
  bytes: Uint8Array<ArrayBuffer>;
  durationMs: number;
}

/** From Settings, brings in sound as a show's recording (by default "take"), not yet analysed. */
export async function importTake(page: Page, zipPath: string, { bytes, ...take }: Take) {
  const data = newRecording({
    id: 'take',
    ...take,
    kind: 'audio',
    source: 'show',
    createdAt: 1e12,
  });
  const stamp = '00e8d4a51000-000000-sample';
  const record = { kind: 'recording', id: data.id, stamp, seen: {}, deleted: false, data } as const;
  await writeArchive(zipPath, [record], { [data.file]: bytes });
  await importArchive(page, zipPath);
  await page.getByText('Archive imported').first().waitFor();
}
