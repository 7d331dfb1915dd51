import { writeFileSync } from 'node:fs';
import type { Envelope } from '@notebook/domain/records/envelope';
import type { Locator, Page } from '@playwright/test';
import { LIBRARY_AREA } from '@/services/cloud/areas';
import { byId, expect, test } from '../support';
import { importArchive, writeArchive } from '../support/archive';
import { lendCloudFolder, readCloudFiles } from '../support/cloudFolder';
import type { Profile } from '../support/profile';
import { diskOf } from './disk';
import { changeFiles, library, markdown } from './libraries';

export const OWN_BITS = 500;
/** About 30 MB in the database, which is twice SQLite's page cache. */
const LARGE_BITS = 10_000;
/** Sync commits every 2,000 bits, so more would only repeat the same write. */
const SYNCED_BITS = 3_000;

/** A browser with a library in it, so that a write has old pages to spoil. */
export async function startWithLibrary(profile: Profile) {
  const own = library(OWN_BITS, 'own');
  const page = await profile.open('/settings');
  await importArchive(page, await writeArchive(test.info().outputPath('own.zip'), own));
  await expect(page.getByText('Archive imported')).toBeVisible();
  return { page, own, disk: diskOf(profile) };
}

/** A large write, as the user starts it and sees it end. */
interface Job {
  /** How many arrive. */
  bits: number;
  /** Does all but the last press, and gives that press. */
  prepare(page: Page): Promise<() => Promise<void>>;
  done(page: Page): Locator;
}

export function importJob(): Job {
  const file = test.info().outputPath('notes.md');
  writeFileSync(file, markdown(LARGE_BITS));
  return {
    bits: LARGE_BITS,
    async prepare(page) {
      await page.goto('/import');
      const chooser = page.waitForEvent('filechooser');
      await byId(page, 'import-file').click();
      await (await chooser).setFiles(file);
      await expect(byId(page, 'import-save')).toBeEnabled();
      return () => byId(page, 'import-save').click();
    },
    done: (page) => byId(page, 'import-banner'),
  };
}

export async function restoreJob(): Promise<Job> {
  const records = library(LARGE_BITS, 'other');
  const zip = await writeArchive(test.info().outputPath('other.zip'), records);
  return {
    bits: LARGE_BITS,
    async prepare(page) {
      await page.goto('/settings');
      return () => importArchive(page, zip);
    },
    done: (page) => page.getByText('Archive imported'),
  };
}

/** Fills the cloud folder with another device's library. The job fetches it, and sends ours. */
export async function syncJob(page: Page): Promise<Job> {
  const folder = await page.evaluateHandle(() => navigator.storage.getDirectory());
  await lendCloudFolder(page);
  for (const file of changeFiles(library(SYNCED_BITS, 'other'), 'other')) {
    await folder.evaluate(
      async (root, { area, name, text }) => {
        const drive = await root.getDirectoryHandle('Cloud drive');
        const place = await drive.getDirectoryHandle(area, { create: true });
        const stream = await (await place.getFileHandle(name, { create: true })).createWritable();
        await stream.write(text);
        await stream.close();
      },
      { area: LIBRARY_AREA, ...file },
    );
  }
  return {
    bits: SYNCED_BITS,
    async prepare(page) {
      await page.goto('/settings');
      await lendCloudFolder(page);
      return () => byId(page, 'sync-folder').click();
    },
    done: (page) => byId(page, 'sync-now').getByText(/^Last synced[^·]+$/),
  };
}

/** The ids of the records in the cloud's files. A file that is not whole throws. */
export async function idsInCloud(page: Page): Promise<Set<string>> {
  const files = (await readCloudFiles(page)).filter(([, name]) => name.endsWith('.json'));
  return new Set(
    files.flatMap(([, , base64]) => {
      const { records } = JSON.parse(Buffer.from(base64, 'base64').toString());
      return (records as Envelope[]).map(({ id }) => id);
    }),
  );
}

export const countOf = (records: Envelope[], kind: Envelope['kind']) =>
  records.filter((record) => record.kind === kind).length;

/** Fails unless each of the earlier records is there, unchanged. */
export function expectKept(records: Envelope[], earlier: Envelope[]) {
  const byRecordId = new Map(records.map((record) => [record.id, record]));
  expect(earlier.map(({ id }) => byRecordId.get(id)?.data)).toEqual(
    earlier.map(({ data }) => data),
  );
}

/** Opens the Library, and waits until the notebook has answered. */
export async function reopen(profile: Profile): Promise<Page> {
  const page = await profile.open('/');
  await expect(byId(page, 'bit-row').first()).toBeVisible();
  return page;
}
