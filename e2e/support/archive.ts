import type { Page } from '@playwright/test';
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
