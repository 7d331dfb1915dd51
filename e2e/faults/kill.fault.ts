import { setTimeout as sleep } from 'node:timers/promises';
import { byId, expect, rowTexts, test } from '../support';
import { lendCloudFolder } from '../support/cloudFolder';
import { chances } from './chance';
import {
  countOf,
  expectKept,
  idsInCloud,
  importJob,
  OWN_BITS,
  reopen,
  restoreJob,
  startWithLibrary,
  syncJob,
} from './jobs';

const TYPING_KILLS = 14;
const MB = 1_000_000;
const LEAST_BYTES_PER_BIT = 1_500;
/** About as long as a job takes on an idle machine. */
const JOB_MS = 4_000;
const RECOVERY_MS = 400;

/** Ways to wait for the moment of a kill. A timer alone seldom lands where the file is at risk. */
const MOMENTS = {
  'at any time': ({ chance }) => sleep(chance * JOB_MS),
  'with the file half written': async ({ disk, chance, bits }) => {
    const grownTo = disk.databaseBytes() + (0.1 + chance) * bits * LEAST_BYTES_PER_BIT;
    while (!disk.isMidWrite() || disk.databaseBytes() < grownTo) await sleep(1);
  },
  'as it is shown as done': ({ done }) => expect(done).toBeVisible(),
};
const [ANY, HALF_WRITTEN, DONE] = Object.keys(MOMENTS);
const ROUNDS = [...Array(7).fill(HALF_WRITTEN), ...Array(4).fill(ANY), DONE];

/** Starts the job and kills the browser. Half the time, the next launch is killed too. */
async function killDuring(job, { profile, page, disk }, moment, round) {
  const [chance, again, recovery] = chances(round, 3);
  const press = await job.prepare(page);
  await Promise.all([
    press(),
    MOMENTS[moment]({ disk, chance, bits: job.bits, done: job.done(page) }),
  ]);
  await profile.kill();
  const wasMidWrite = disk.isMidWrite();
  console.log(`  ${wasMidWrite ? 'hot' : 'no hot'} journal, ${disk.databaseBytes() / MB} MB`);
  if (again < 0.5) {
    await profile.open('/');
    await sleep(recovery * RECOVERY_MS);
    await profile.kill();
  }
  return wasMidWrite;
}

for (const [name, makeJob, firstRound] of [
  ['import', importJob, 100],
  ['restore', restoreJob, 200],
]) {
  for (const [round, moment] of ROUNDS.entries()) {
    test(`${name} ${round + 1}, killed ${moment}, is all or nothing`, async ({ profile }) => {
      const { own, ...device } = await startWithLibrary(profile);
      const job = await makeJob();
      const wasMidWrite = await killDuring(job, { profile, ...device }, moment, firstRound + round);
      if (moment === HALF_WRITTEN) expect(wasMidWrite).toBe(true);

      await reopen(profile);
      await profile.quit();
      const { records } = await device.disk.inspect();
      expectKept(records, own);
      const arrived = countOf(records, 'bit') - OWN_BITS;
      expect(wasMidWrite ? [0] : moment === DONE ? [job.bits] : [0, job.bits]).toContain(arrived);
      expect(countOf(records, 'version')).toBe(OWN_BITS + arrived);
      expect(countOf(records, 'import')).toBe(name === 'import' && arrived > 0 ? 1 : 0);
    });
  }
}

for (const [round, moment] of ROUNDS.entries()) {
  test(`sync ${round + 1}, killed ${moment}, ends on the next round`, async ({ profile }) => {
    const { own, ...device } = await startWithLibrary(profile);
    const job = await syncJob(device.page);
    await killDuring(job, { profile, ...device }, moment, 300 + round);

    const page = await profile.open('/settings');
    await expect(byId(page, 'sync-folder')).toBeVisible();
    if ((await byId(page, 'sync-now').count()) === 0) {
      // Only a kill before the choice of folder was stored can leave sync off.
      expect(moment).toBe(ANY);
      await lendCloudFolder(page);
      await byId(page, 'sync-folder').click();
    }
    await expect(job.done(page)).toBeVisible();
    const inCloud = await idsInCloud(page);
    await profile.quit();
    const { records, unsent } = await device.disk.inspect();
    expectKept(records, own);
    expect(records).toHaveLength(2 * (OWN_BITS + job.bits));
    expect(records.filter(({ id }) => !inCloud.has(id))).toEqual([]);
    expect(unsent).toBe(0);
  });
}

const WORDS = Array.from({ length: 400 }, (_, index) => `ha${index}`);

for (let round = 0; round < TYPING_KILLS; round++) {
  const isCapture = round % 2 === 0;
  const place = isCapture ? 'quick capture' : 'the editor';
  test(`typing ${round + 1}, killed in ${place}, keeps all that was listed`, async ({
    profile,
  }) => {
    const { page, own, disk } = await startWithLibrary(profile);
    await page.goto('/');
    await byId(page, isCapture ? 'capture-input' : 'bit-new')
      .first()
      .click();
    if (!isCapture) await expect(byId(page, 'bit-body')).toBeFocused();

    const listed = async () =>
      (await rowTexts(page, 'bit-row')).join(' ').match(/\bha\d+\b/g) ?? [];
    async function write(word) {
      if (!isCapture) return page.keyboard.type(`${word} `, { delay: 40 });
      await byId(page, 'capture-input').fill(word);
      await byId(page, 'capture-save').click();
      await expect(byId(page, 'capture-input')).toHaveValue('');
    }
    const [before, after] = chances(round, 2);
    const firstWords = WORDS.slice(0, 1 + Math.floor(before * 5));
    for (const word of firstWords) await write(word);
    await expect.poll(listed).toEqual(expect.arrayContaining(firstWords));

    const typing = (async () => {
      for (const word of WORDS.slice(firstWords.length)) await write(word);
    })().catch(() => 'cut off');
    await sleep(after * 1_500);
    const shown = await listed();
    await profile.kill();
    expect(await typing).toBe('cut off');

    await reopen(profile);
    await profile.quit();
    const { records } = await disk.inspect();
    expectKept(records, own);
    const kept = records
      .slice(own.length)
      .flatMap(({ kind, data }) => (kind === 'version' ? data.body : []))
      .join(' ');
    expect(WORDS.join(' ').slice(0, kept.length)).toBe(kept);
    expect(kept.split(' ')).toEqual(expect.arrayContaining(shown));
  });
}
