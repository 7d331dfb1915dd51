// Generates the native projects with every switch on and off, and reads what came out.
import { execFile, execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { SWITCHES } from '../../apps/mobile/config/switches';
import { APP, ROOT } from '../lib/project.mjs';
import { buildFiles, permissionsIn, read, trackersIn } from './linked';
import { syntaxFaults } from './syntax';

/** Each use, with the Android permissions that it needs. */
const ANDROID_USES = {
  sync: 'INTERNET ACCESS_NETWORK_STATE ACCESS_WIFI_STATE',
  recording: 'RECORD_AUDIO CAMERA MODIFY_AUDIO_SETTINGS FOREGROUND_SERVICE_MICROPHONE',
  playback: 'FOREGROUND_SERVICE FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  cues: 'VIBRATE POST_NOTIFICATIONS SCHEDULE_EXACT_ALARM WAKE_LOCK RECEIVE_BOOT_COMPLETED',
  lock: 'USE_BIOMETRIC USE_FINGERPRINT',
  // The library that veils the app switcher registers for captures as it starts.
  veil: 'DETECT_SCREEN_CAPTURE',
};
const IOS_USES = [
  'Camera',
  'FaceID',
  'Microphone',
  'PhotoLibrary',
  'PhotoLibraryAdd',
  'SpeechRecognition',
];
const EXTRA_TARGETS = ['NotebookWidgets', 'NotebookWatch', 'expo-sharing-extension'];
const EXTRA_SOURCES = ['NewBitIntent.swift', 'CarScene.swift', 'WaitingLink.swift'];
const EXTRA_ENTITLEMENTS = ['application-groups', 'carplay-audio'];
const EXTRA_COMPONENTS = ['CaptureTile', 'CreateNoteActivity', 'CarService', 'CurrentSet'];
const MANIFEST = 'src/main/AndroidManifest.xml';

const files = execFileSync('git', ['ls-files', '-co', '--exclude-standard'], { cwd: APP })
  .toString()
  .split('\n')
  .filter((file) => file && fs.existsSync(path.join(APP, file)));

async function faultsOfBuild(scratch: string, on: boolean): Promise<string[]> {
  // Prebuild rewrites package.json, so it runs in a copy.
  const cwd = path.join(scratch, on ? 'on' : 'off');
  for (const file of files) fs.cpSync(path.join(APP, file), path.join(cwd, file));
  const switches = on ? Object.keys(SWITCHES).join() : '';
  const env = {
    ...process.env,
    NOTEBOOK_SWITCHES: switches,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };
  const run = async (bin: string, ...args: string[]) =>
    (await promisify(execFile)(path.join(ROOT, 'node_modules/.bin', bin), args, { cwd, env }))
      .stdout;
  await run('expo', 'prebuild', '--no-install');

  const faults: string[] = [];
  const holds = (what: string, text: string, wanted: boolean, parts: string[]) => {
    for (const part of parts.filter((each) => text.includes(each) !== wanted)) {
      faults.push(`${what} ${wanted ? 'lacks' : 'has'} ${part}`);
    }
  };
  const project = read(cwd, 'ios/ComedySetNotebook.xcodeproj/project.pbxproj');
  const info = read(cwd, 'ios/ComedySetNotebook/Info.plist');
  const entitlements = read(cwd, 'ios/ComedySetNotebook/ComedySetNotebook.entitlements');
  const manifest = read(cwd, 'android/app', MANIFEST);
  holds('The Xcode project', project, on, [...EXTRA_TARGETS, ...EXTRA_SOURCES]);
  holds('The Xcode project', project, true, ['SUPPORTS_MAC_DESIGNED', 'SUPPORTS_XR_DESIGNED']);
  holds('The entitlements file', entitlements, on, EXTRA_ENTITLEMENTS);
  holds('The entitlements file', entitlements, true, ['CloudKit', 'time-sensitive']);
  holds('Info.plist', info, true, [
    '<string>comedyset</string>',
    ...IOS_USES.map((use) => `NS${use}Usage`),
  ]);
  holds('The manifest', manifest, on, EXTRA_COMPONENTS);
  for (const launcher of manifest.split(/<activity/).filter((part) => part.includes('LAUNCHER'))) {
    holds('A launcher activity', launcher, true, ['android:scheme="comedyset"', 'action.SEND']);
  }
  for (const [, use = '', text = ''] of info.matchAll(
    /NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g,
  )) {
    // The development client's own build step takes this one out of a release.
    if (use === 'LocalNetwork' && text.includes('Expo Dev Launcher')) continue;
    if (!IOS_USES.includes(use)) faults.push(`iOS asks for ${use}, which is not used`);
    else if (text.includes('PRODUCT_NAME')) faults.push(`${use} has a library's stock text`);
  }

  const asked = [manifest];
  for (const platform of ['android', 'ios']) {
    const link = async (command: string) =>
      JSON.parse(
        await run(
          'expo-modules-autolinking',
          command,
          '--platform',
          platform === 'ios' && command === 'resolve' ? 'apple' : platform,
          '--json',
        ),
      );
    const [expo, native] = await Promise.all([link('resolve'), link('react-native-config')]);
    type Module = { projects?: { sourceDir: string }[]; pods?: { podspecDir: string }[] };
    const folders = [
      ...(expo.modules as Module[]).flatMap(({ projects = [], pods = [] }) => [
        ...projects.map(({ sourceDir }) => sourceDir),
        ...pods.map(({ podspecDir }) => podspecDir),
      ]),
      ...Object.values<{ root: string }>(native.dependencies).map(({ root }) =>
        platform === 'ios' ? root : path.join(root, 'android'),
      ),
      path.join(cwd, 'android/app'),
    ];
    const properties =
      platform === 'ios' ? 'ios/Podfile.properties.json' : 'android/gradle.properties';
    const scannerOff = /barcode-scanner-enabled\W+false/.test(read(cwd, properties));
    for (const file of folders.flatMap(buildFiles)) {
      if (file.endsWith('.podspec') !== (platform === 'ios')) continue;
      // The camera's scanner is left out by a build property.
      const lines = trackersIn(read(file)).filter(
        (line) => !(scannerOff && file.includes('expo-camera') && /scan|mlkit-vision/.test(line)),
      );
      faults.push(...lines.map((line) => `${file} links ${line.trim()}`));
    }
    const manifests = folders.map((folder) => path.join(folder, MANIFEST));
    asked.push(...manifests.filter((file) => fs.existsSync(file)).map((file) => read(file)));
  }
  const used = Object.values(ANDROID_USES).join(' ').split(' ');
  for (const name of permissionsIn(asked).filter((each) => !used.includes(each))) {
    faults.push(`Android asks for ${name}, which is not used`);
  }
  return faults.map((fault) => `Switches ${on ? 'on' : 'off'}: ${fault}`);
}

async function check() {
  const scratch = fs.mkdtempSync(path.join(tmpdir(), 'native-'));
  try {
    fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(scratch, 'node_modules'));
    const sources = files.filter((file) => /\.(swift|kt)$/.test(file));
    const faults = [
      ...sources.flatMap((file) => syntaxFaults(file, read(APP, file))),
      ...(await Promise.all([true, false].map((on) => faultsOfBuild(scratch, on)))).flat(),
    ];
    console.log(faults.join('\n') || `Generated both projects and parsed ${sources.length} files.`);
    if (faults.length > 0) process.exitCode = 1;
  } finally {
    fs.rmSync(scratch, { recursive: true, force: true });
  }
}

void check();
