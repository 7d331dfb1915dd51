import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  phraseTables,
  stringsFile,
  swiftTables,
  withPhrasesSpelled,
} from '../../../apps/mobile/config/nativeText';
import { linkedOnAndroid } from '../autolinked';
import { linkFaults } from '../generated';
import { wordFaults } from '../words';

const ask = (name, more = '') =>
  `<uses-permission\n android:name="android.permission.${name}"${more}/>`;

/** The faults of an app that links one prebuilt library with these files. */
async function faultsWith(libraryFiles, buildFromSource = []) {
  const folder = mkdtempSync(path.join(tmpdir(), 'linked-'));
  const files = {
    'ios/Podfile': '',
    'ReactAndroid/build.gradle.kts': '',
    'gradle/libs.versions.toml': '',
    'android/gradle.properties': '',
    'android/app/src/main/AndroidManifest.xml': ask('CAMERA') + ask('NFC', ' tools:node="remove"'),
    'lens/android/build.gradle': "// no firebase\n  testImplementation 'io.sentry:sentry:7'",
    'lens/repo/1.0/lens.pom': '<groupId>androidx.core</groupId>',
    ...libraryFiles,
  };
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    writeFileSync(path.join(folder, name), text);
  }
  const sourceDir = path.join(folder, 'lens/android');
  const answer = JSON.stringify({
    modules: [{ projects: [{ name: 'lens', sourceDir, publication: { repository: 'repo' } }] }],
    configuration: { buildFromSource },
    dependencies: {},
    reactNativePath: folder,
  });
  const faults = linkFaults(folder, 'off', await linkedOnAndroid(async () => answer));
  rmSync(folder, { recursive: true });
  return faults;
}

const MANIFEST = 'lens/android/src/main/AndroidManifest.xml';
const POM = { 'lens/repo/1.0/lens.pom': '<groupId>com.google.mlkit</groupId>' };

test.each([
  ['its POM', POM, /mlkit/],
  ['a second Gradle file', { 'lens/android/x/y.gradle': 'add(it, "a.firebase:b")' }, /firebase/],
  ['a component', { [MANIFEST]: '<service android:name="a.AnalyticsJob"/>' }, /AnalyticsJob/],
  ['a permission', { [MANIFEST]: ask('READ_CONTACTS') }, /READ_CONTACTS/],
])('a library fails the check by %s', async (_, files, fault) => {
  expect(await faultsWith(files)).toEqual([expect.stringMatching(fault)]);
});

test('what is removed, in a comment, for tests or in an unused prebuilt release passes', async () => {
  expect(await faultsWith({ ...POM, [MANIFEST]: ask('NFC') }, ['lens'])).toEqual([]);
});

test('words written in Swift fail the check, and so does a key that no locale file has', () => {
  expect(wordFaults('A.swift', 'Text("outside:sets"); Toggle("Record", isOn: $on)')).toEqual([
    expect.stringContaining('"Record"'),
  ]);
  expect(() => swiftTables('Text("outside:gone")')).toThrow('"outside:gone" is not in');
});

test('Swift gets its words and Siri its phrases from the locale files', () => {
  const swift = 'Text("outside:sets"); open("comedyset://sets"); phrases: ["native:phrase.newBit"]';
  expect(stringsFile(swiftTables(swift).en)).toBe('"outside:sets" = "Sets";\n');
  expect(withPhrasesSpelled(swift)).toContain('["New bit in \\(.applicationName)"]');
  expect(Object.keys(phraseTables(swift).en)).toEqual(['New bit in ${applicationName}']);
});
