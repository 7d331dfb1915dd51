import { readFileSync } from 'node:fs';
import { byId, eraseLibrary, capture, expect, test } from '../support';
import { chances } from './chance';
import { storedFiles } from './disk';
import {
  countOf,
  expectKept,
  importJob,
  OWN_BITS,
  restoreJob,
  startWithLibrary,
  syncJob,
} from './jobs';

const OUT_OF_SPACE = /This device is out of space/;

/** Leaves the page's origin only so much room. Gives the way to lift the limit. */
async function leaveRoom(page, bytes) {
  const devtools = await page.context().newCDPSession(page);
  const { origin } = new URL(test.info().project.use.baseURL);
  const { usage } = await devtools.send('Storage.getUsageAndQuota', { origin });
  await devtools.send('Storage.overrideQuotaForOrigin', {
    origin,
    quotaSize: bytes > 0 ? usage + bytes : 1,
  });
  return () => devtools.send('Storage.overrideQuotaForOrigin', { origin });
}

const JOBS = {
  import: { make: importJob, message: OUT_OF_SPACE, again: 'import-save' },
  restore: { make: restoreJob, message: OUT_OF_SPACE },
  sync: { make: syncJob, message: /Free some space/, again: 'sync-now' },
};

for (const [index, [name, { make, message, again }]] of Object.entries(JOBS).entries()) {
  test(`full storage stops ${name} with a message, until there is room`, async ({ profile }) => {
    const { page, own, disk } = await startWithLibrary(profile);
    const job = await make(page);
    const press = await job.prepare(page);
    const makeRoom = await leaveRoom(page, Math.round(chances(index, 1)[0] * job.bits * 1_000));
    await press();
    await expect(page.getByText(message).first()).toBeVisible();
    // Sync goes in steps and keeps trying, so its file is not at rest.
    if (name !== 'sync') {
      const { records } = await disk.inspect();
      expectKept(records, own);
      expect(records.length).toBe(own.length);
    }

    await makeRoom();
    await (again ? byId(page, again).click() : press());
    await expect(job.done(page)).toBeVisible();
    await profile.quit();
    const { records } = await disk.inspect();
    expectKept(records, own);
    expect(countOf(records, 'bit')).toBe(OWN_BITS + job.bits);
  });
}

test('full storage holds typing back through a reload, until there is room', async ({
  profile,
}) => {
  const { page, own, disk } = await startWithLibrary(profile);
  const rant = `Rant ${'and another thing '.repeat(8_000)}`.trim();
  const idea = `Idea ${'that keeps growing '.repeat(8_000)}`.trim();
  const makeRoom = await leaveRoom(page, 0);
  await page.goto('/');
  await byId(page, 'capture-input').fill(idea);
  await byId(page, 'capture-save').click();
  await expect(page.getByText(OUT_OF_SPACE).first()).toBeVisible();
  await byId(page, 'bit-new').first().click();
  await byId(page, 'bit-body').fill(rant);
  await expect(byId(page, 'save-failure')).toContainText(OUT_OF_SPACE);

  await page.reload();
  await expect(byId(page, 'save-failure')).toContainText(OUT_OF_SPACE);
  await expect(byId(page, 'bit-body')).toHaveText(rant);
  await expect(byId(page, 'library-count')).toContainText(String(OWN_BITS));

  await makeRoom();
  await expect(byId(page, 'save-failure')).toHaveCount(0);
  await expect(byId(page, 'library-count')).toContainText(String(OWN_BITS + 2));
  await profile.quit();
  const { records } = await disk.inspect();
  expectKept(records, own);
  const bodies = records.slice(own.length).flatMap(({ data }) => data.body ?? []);
  expect(bodies.sort()).toEqual([idea, rant]);
});

test('full storage at the first launch is named, and the notebook opens later', async ({
  profile,
}) => {
  const page = await profile.open('/icon.svg');
  // Room for one of the pool's files, where a notebook needs two.
  const makeRoom = await leaveRoom(page, 6_000);
  await page.goto('/');
  await expect(page.getByText(OUT_OF_SPACE)).toBeVisible();
  await makeRoom();
  await page.getByRole('button', { name: 'Try again' }).click();
  await capture(page, 'My storage unit has a storage unit.');
  await expect(byId(page, 'bit-row')).toContainText('My storage unit');
});

test('an erased library is in no file', async ({ profile }) => {
  const { page, own } = await startWithLibrary(profile);
  const holders = () =>
    storedFiles(profile).filter((file) => {
      const bytes = readFileSync(file);
      return own.some(({ data }) => data.title && bytes.includes(data.title));
    });
  expect(holders()).not.toEqual([]);
  await eraseLibrary(page);
  expect(holders()).toEqual([]);
});
