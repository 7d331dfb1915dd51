const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const plist = require('@expo/plist').default;
const {
  AndroidConfig,
  IOSConfig,
  withDangerousMod,
  withXcodeProject,
  XML,
} = require('expo/config-plugins');
const { phraseTables, stringsFile, swiftTables, tablesOf, textOf } = require('./nativeText');

/** @typedef {import('expo/config').ExpoConfig} Config */
/** @typedef {import('./nativeText').Tables} Tables */

const PHONE_PERMISSIONS = {
  NSCameraUsageDescription: 'native:permission.camera',
  NSFaceIDUsageDescription: 'native:permission.faceId',
  NSMicrophoneUsageDescription: 'native:permission.microphone',
  NSPhotoLibraryUsageDescription: 'native:permission.photos',
  NSPhotoLibraryAddUsageDescription: 'native:permission.savePhotos',
  NSSpeechRecognitionUsageDescription: 'native:permission.speech',
};
const WATCH_PERMISSIONS = { NSMicrophoneUsageDescription: 'native:permission.watchMicrophone' };
/** Recording, and cues with the wrist down. */
const WATCH_MODES = { UIBackgroundModes: ['audio'], WKBackgroundModes: ['mindfulness'] };
const ANDROID_STRINGS = {
  outside_recordBit: 'outside:recordBit',
  outside_currentSet: 'outside:currentSet',
};

/** @type {(keys: Record<string, string>) => Record<string, string>} */
const inEnglish = (keys) =>
  Object.fromEntries(Object.entries(keys).map(([name, key]) => [name, textOf(key)]));

/** All the Swift of some folders of `targets`. @type {(root: string, ...names: string[]) => string} */
const swiftOf = (root, ...names) =>
  names
    .map((name) => path.join(root, 'targets', name))
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .filter((file) => file.endsWith('.swift'))
        .map((file) => readFileSync(path.join(folder, file), 'utf8')),
    )
    .join('\n');

/** Returns the files, from `folder`. @type {(folder: string, named: Record<string, Tables>) => string[]} */
const writeTables = (folder, named) =>
  Object.entries(named).flatMap(([name, tables]) =>
    Object.entries(tables).map(([language, table]) => {
      const file = `${language}.lproj/${name}.strings`;
      mkdirSync(path.dirname(path.join(folder, file)), { recursive: true });
      writeFileSync(path.join(folder, file), stringsFile(table));
      return file;
    }),
  );

/** @type {(config: Config, hasPhrases: boolean) => Config} */
const withPhoneText = (config, hasPhrases) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot, projectName } = mod.modRequest;
    const swift = swiftOf(projectRoot, 'ios-app', 'widgets/_shared');
    const files = writeTables(path.join(platformProjectRoot, `${projectName}/Supporting`), {
      InfoPlist: tablesOf(PHONE_PERMISSIONS),
      Localizable: swiftTables(swift),
      ...(hasPhrases && { AppShortcuts: phraseTables(swift) }),
    });
    for (const filepath of files) {
      const groupName = `${projectName}/Supporting/${path.dirname(filepath)}`;
      const project = mod.modResults;
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath,
        groupName,
        project,
        isBuildFile: true,
      });
    }
    return mod;
  });

/** Xcode takes into such a target all that its folder holds. @type {(config: Config, name: string) => Config} */
const withTargetText = (config, name) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      const folder = path.join(mod.modRequest.projectRoot, 'targets', name);
      writeTables(folder, { Localizable: swiftTables(swiftOf(mod.modRequest.projectRoot, name)) });
      if (name === 'watch') {
        writeTables(folder, { InfoPlist: tablesOf(WATCH_PERMISSIONS) });
        const info = plist.build({ ...WATCH_MODES, ...inEnglish(WATCH_PERMISSIONS) });
        writeFileSync(path.join(folder, 'Info.plist'), info);
      }
      return mod;
    },
  ]);

/** @type {(config: Config) => Config} */
const withAndroidText = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(
        mod.modRequest.projectRoot,
      );
      for (const [language, table] of Object.entries(tablesOf(ANDROID_STRINGS))) {
        const folder = language === 'en' ? 'values' : `values-b+${language.replaceAll('-', '+')}`;
        const string = Object.entries(table).map(([name, text]) => ({ $: { name }, _: text }));
        await XML.writeXMLAsync({
          path: path.join(resources, folder, 'outside.xml'),
          xml: { resources: { string } },
        });
      }
      return mod;
    },
  ]);

/** @type {(config: Config, switches: typeof import('./switches').SWITCHES) => Config} */
function withNativeText(config, switches) {
  config.ios = {
    ...config.ios,
    infoPlist: { ...config.ios?.infoPlist, ...inEnglish(PHONE_PERMISSIONS) },
  };
  config = withPhoneText(config, switches.assistant);
  if (switches.watch) config = withTargetText(config, 'watch');
  return switches.widgets ? withAndroidText(withTargetText(config, 'widgets')) : config;
}

module.exports = { withNativeText };
