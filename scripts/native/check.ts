// Generates the phone's projects with every switch on and off, and the TV's, and reads them.
import { execFile, execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { SWITCHES } from '../../apps/mobile/config/switches';
import { tvManifest } from '../../apps/mobile/config/tv';
import { APP, ROOT } from '../lib/project.mjs';
import { QUIET_EXPO } from '../lib/run.mjs';
import { linkedOnAndroid, linkedOnApple } from './autolinked';
import { linkFaults, projectFaults, type Build } from './generated';
import { read } from './linked';
import { syntaxFaults } from './syntax';
import { wordFaults } from './words';

const BUILDS: Record<Build, string[]> = {
  on: Object.keys(SWITCHES).filter((name) => name !== 'tv'),
  off: [],
  tv: ['tv'],
};

const files = execFileSync('git', ['ls-files', '-co', '--exclude-standard'], { cwd: APP })
  .toString()
  .split('\n')
  .filter((file) => file && fs.existsSync(path.join(APP, file)));

async function faultsOfBuild(scratch: string, build: Build): Promise<string[]> {
  // Prebuild rewrites package.json, so it runs in a copy.
  const cwd = path.join(scratch, build);
  for (const file of files) fs.cpSync(path.join(APP, file), path.join(cwd, file));
  // The TV edition of React Native is named here but not installed: prebuild reads nothing of it.
  if (build === 'tv') {
    fs.writeFileSync(path.join(cwd, 'package.json'), JSON.stringify(tvManifest()));
  }
  const env = { ...process.env, ...QUIET_EXPO, NOTEBOOK_SWITCHES: BUILDS[build].join() };
  const run = async (bin: string, ...args: string[]) =>
    (await promisify(execFile)(path.join(ROOT, 'node_modules/.bin', bin), args, { cwd, env }))
      .stdout;
  await run('expo', 'prebuild', '--no-install');

  const autolink = (...args: string[]) => run('expo-modules-autolinking', ...args);
  const linked = [...(await linkedOnAndroid(autolink)), ...(await linkedOnApple(autolink))];
  return [...projectFaults(cwd, build), ...linkFaults(cwd, build, linked)].map(
    (fault) => `${build === 'tv' ? 'TV' : `Switches ${build}`}: ${fault}`,
  );
}

async function check() {
  const scratch = fs.mkdtempSync(path.join(tmpdir(), 'native-'));
  try {
    fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(scratch, 'node_modules'));
    const sources = files.filter((file) => /\.(swift|kt)$/.test(file));
    const builds = Object.keys(BUILDS) as Build[];
    const faults = [
      ...sources.flatMap((file) => syntaxFaults(file, read(APP, file))),
      ...sources.flatMap((file) => wordFaults(file, read(APP, file))),
      ...(await Promise.all(builds.map((build) => faultsOfBuild(scratch, build)))).flat(),
    ];
    console.log(
      faults.join('\n') || `Generated ${builds.length} builds and parsed ${sources.length} files.`,
    );
    if (faults.length > 0) process.exitCode = 1;
  } finally {
    fs.rmSync(scratch, { recursive: true, force: true });
  }
}

void check();
