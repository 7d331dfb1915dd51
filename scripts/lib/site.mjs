import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { compileEditorsEarly } from './eagerScreens.mjs';
import { startWorkerEarly } from './earlyWorker.mjs';
import { fingerprint } from './fingerprint.mjs';
import { APP, CACHE, ROOT, SITE } from './project.mjs';
import { run } from './run.mjs';
import { writeServiceWorker } from './serviceWorker.mjs';

const SOURCES = ['apps/mobile', 'packages', 'scripts/lib', 'package-lock.json'];
const BUILT_FROM = path.join(CACHE, 'site-fingerprint');

const currentSource = () => fingerprint(SOURCES.map((place) => path.join(ROOT, place)));

/** Writes the static site, and says whether that succeeded. */
export async function buildSite() {
  const source = currentSource();
  rmSync(BUILT_FROM, { force: true });
  if (!(await run('npx expo export --platform web', { cwd: APP }))) return false;
  startWorkerEarly(SITE);
  compileEditorsEarly(SITE);
  await writeServiceWorker(SITE);

  mkdirSync(CACHE, { recursive: true });
  writeFileSync(BUILT_FROM, source);
  return true;
}

/** Builds the site unless it was last built, to the end, from the source as it is now. */
export async function ensureSite() {
  const isCurrent =
    existsSync(path.join(SITE, 'index.html')) &&
    existsSync(BUILT_FROM) &&
    readFileSync(BUILT_FROM, 'utf8') === currentSource();
  return isCurrent || buildSite();
}
