import { setTimeout as sleep } from 'node:timers/promises';
import { byId, capture, expect, rowTexts, test } from '../support';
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
/** Each series is one profile. A kill that may let the job through has to be its last. */
const SERIES = [ANY, ANY, DONE].map((last) => [HALF_WRITTEN, HALF_WRITTEN, HALF_WRITTEN, last]);
const SYNC_ROUNDS = [HALF_WRITTEN, ANY, DONE, HALF_WRITTEN, ANY, HALF_WRITTEN];
const TYPING_SERIES = 4;
const KILLS_PER_TYPING_SERIES = 5;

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
  console.log(
    `  killed ${moment}: ${wasMidWrite ? 'hot' : 'no hot'} journal, ${disk.databaseBytes() / MB} MB`,
  );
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
  for (const [series, moments] of SERIES.entries()) {
    test(`${name} ${series + 1}, killed again and again, is all or nothing`, async ({
      profile,
    }) => {
      let { page, own, disk } = await startWithLibrary(profile);
      const job = await makeJob();
      for (const [index, moment] of moments.entries()) {
        const round = firstRound + series * moments.length + index;
        const wasMidWrite = await killDuring(job, { profile, page, disk }, moment, round);
        if (moment === HALF_WRITTEN) expect(wasMidWrite).toBe(true);

        page = await reopen(profile);
        const { records } = await disk.inspect();
        expectKept(records, own);
        const arrived = countOf(records, 'bit') - OWN_BITS;
        expect(wasMidWrite ? [0] : moment === DONE ? [job.bits] : [0, job.bits]).toContain(arrived);
        expect(countOf(records, 'version')).toBe(OWN_BITS + arrived);
        expect(countOf(records, 'import')).toBe(name === 'import' && arrived > 0 ? 1 : 0);
        console.log(`  whole, with ${arrived} new bits`);
      }
    });
  }
}

for (const [round, moment] of SYNC_ROUNDS.entries()) {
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

/** Types until the browser is killed. Gives the words, and those that the Library had listed. */
async function killWhileTyping(profile, page, round) {
  const isCapture = round % 2 === 0;
  const words = Array.from({ length: 400 }, (_, index) => `r${round}ha${index}`);
  const ownWord = new RegExp(`\\br${round}ha\\d+\\b`, 'g');
  const listed = async () => (await rowTexts(page, 'bit-row')).join(' ').match(ownWord) ?? [];
  async function write(word) {
    await (isCapture ? capture(page, word) : page.keyboard.type(`${word} `, { delay: 40 }));
  }
  if (!isCapture) {
    await byId(page, 'bit-new').first().click();
    await expect(byId(page, 'bit-body')).toBeFocused();
  }
  const [before, after] = chances(round, 2);
  const firstWords = words.slice(0, 1 + Math.floor(before * 3));
  for (const word of firstWords) await write(word);
  await expect.poll(listed).toEqual(expect.arrayContaining(firstWords));

  const typing = (async () => {
    for (const word of words.slice(firstWords.length)) await write(word);
  })().catch(() => 'cut off');
  await sleep(after * 1_500);
  const shown = await listed();
  await profile.kill();
  expect(await typing).toBe('cut off');
  return { words, shown };
}

for (let series = 0; series < TYPING_SERIES; series++) {
  test(`typing ${series + 1}, killed again and again, keeps all that was listed`, async ({
    profile,
  }) => {
    let { page, own: earlier, disk } = await startWithLibrary(profile);
    await page.goto('/');
    for (let index = 0; index < KILLS_PER_TYPING_SERIES; index++) {
      const round = series * KILLS_PER_TYPING_SERIES + index;
      const { words, shown } = await killWhileTyping(profile, page, round);

      page = await reopen(profile);
      const { records } = await disk.inspect();
      expectKept(records, earlier);
      const kept = records
        .slice(earlier.length)
        .flatMap(({ kind, data }) => (kind === 'version' ? data.body : []))
        .join(' ');
      expect(words.join(' ').slice(0, kept.length)).toBe(kept);
      expect(kept.split(' ')).toEqual(expect.arrayContaining(shown));
      console.log(`  killed while typing: whole, with all ${shown.length} listed words`);
      earlier = records;
    }
  });
}
