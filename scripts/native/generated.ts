// What a generated project must hold. Each function returns the faults that it finds.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { textOf } from '../../apps/mobile/config/nativeText';
import { androidFiles, merged, read, trackersIn } from './linked';

/** Each use, with the Android permissions that it needs. */
const TV_USES = {
  sync: 'INTERNET ACCESS_NETWORK_STATE ACCESS_WIFI_STATE',
  playback: 'FOREGROUND_SERVICE FOREGROUND_SERVICE_MEDIA_PLAYBACK MODIFY_AUDIO_SETTINGS',
};
const PHONE_USES = {
  ...TV_USES,
  recording: 'RECORD_AUDIO CAMERA FOREGROUND_SERVICE_MICROPHONE',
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
const EXTRA_FILES = [
  'NewBitIntent.swift',
  'CarScene.swift',
  'WaitingLink.swift',
  'AppShortcuts.strings',
];
const EXTRA_ENTITLEMENTS = ['application-groups', 'carplay-audio'];
const EXTRA_COMPONENTS = ['CaptureTile', 'CreateNoteActivity', 'CarService', 'CurrentSet'];
const IOS = 'ios/ComedySetNotebook';
const ANDROID = 'android/app/src/main';
/** A generated file, and a word that it carries when the switches are on. */
const TRANSLATED = {
  [`${IOS}/Supporting/en.lproj/InfoPlist.strings`]: 'native:permission.camera',
  [`${IOS}/Supporting/en.lproj/Localizable.strings`]: 'native:intent.question',
  'targets/watch/Info.plist': 'native:permission.watchMicrophone',
  'targets/watch/en.lproj/Localizable.strings': 'native:watch.start',
  'targets/widgets/en.lproj/Localizable.strings': 'native:widget.capture',
  [`${ANDROID}/res/values/outside.xml`]: 'outside:currentSet',
};

/** The phone app with every switch on or off, or the TV app. */
export type Build = 'on' | 'off' | 'tv';

export function projectFaults(folder: string, build: Build): string[] {
  const [on, tv] = [build === 'on', build === 'tv'];
  const faults: string[] = [];
  const holds = (file: string, wanted: boolean, parts: string[], text = read(folder, file)) => {
    for (const part of parts.filter((each) => text.includes(each) !== wanted)) {
      faults.push(`${file} ${wanted ? 'lacks' : 'has'} ${part}`);
    }
  };
  const project = `${IOS}.xcodeproj/project.pbxproj`;
  holds(project, on, [...EXTRA_TARGETS, ...EXTRA_FILES]);
  holds(project, !tv, ['SUPPORTS_MAC_DESIGNED', 'SUPPORTS_XR_DESIGNED', 'InfoPlist.strings']);
  holds(project, tv, ['SDKROOT = appletvos', 'TVAppIcon']);
  holds('ios/Podfile', tv, ['platform :tvos']);
  const entitlements = `${IOS}/ComedySetNotebook.entitlements`;
  holds(entitlements, on, EXTRA_ENTITLEMENTS);
  holds(entitlements, true, ['CloudKit']);
  holds(entitlements, !tv, ['time-sensitive']);

  const info = `${IOS}/Info.plist`;
  const uses = tv ? [] : IOS_USES;
  holds(info, true, ['<string>comedyset</string>', ...uses.map((use) => `NS${use}Usage`)]);
  for (const [, use = '', text = ''] of read(folder, info).matchAll(
    /NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g,
  )) {
    // The development client's own build step takes this one out of a release.
    if (use === 'LocalNetwork' && text.includes('Expo Dev Launcher')) continue;
    if (!uses.includes(use)) faults.push(`iOS asks for ${use}, which is not used`);
    else if (text.includes('PRODUCT_NAME')) faults.push(`${use} has a library's stock text`);
  }

  const manifest = `${ANDROID}/AndroidManifest.xml`;
  holds(manifest, on, EXTRA_COMPONENTS);
  holds(manifest, tv, ['LEANBACK_LAUNCHER', '@drawable/tv_banner']);
  for (const [, label] of read(folder, manifest).matchAll(/android:label="([^@].*?)"/g)) {
    faults.push(`${manifest} shows "${label}", which is no string resource`);
  }
  for (const activity of read(folder, manifest).split('<activity')) {
    if (tv || !activity.includes('LAUNCHER')) continue;
    holds(manifest, true, ['android:scheme="comedyset"', 'action.SEND'], activity);
  }

  for (const [file, key] of on ? Object.entries(TRANSLATED) : []) {
    if (existsSync(path.join(folder, file))) holds(file, true, [textOf(key)]);
    else faults.push(`${file} is missing`);
  }
  return faults;
}

/** @param linked The libraries' own Gradle files, POMs, manifests and podspecs. */
export function linkFaults(folder: string, build: Build, linked: string[]): string[] {
  const isManifest = (file: string) => file.endsWith('AndroidManifest.xml');
  const own = [...androidFiles(path.join(folder, 'android')), path.join(folder, 'ios/Podfile')];
  // Built from source, the camera leaves its scanner out by this property.
  const scannerOff = read(folder, 'android/gradle.properties').includes(
    'expo.camera.barcode-scanner-enabled=false',
  );
  const lines = [...own, ...linked]
    .filter((file) => !isManifest(file))
    .flatMap((file) =>
      trackersIn(read(file))
        .filter((line) => !(scannerOff && line.startsWith('add(barcodeDependencyConfiguration')))
        .map((line) => `${file} links ${line}`),
    );
  const { permissions, trackers } = merged(
    read(folder, ANDROID, 'AndroidManifest.xml'),
    linked.filter(isManifest).map((file) => read(file)),
  );
  const used = Object.values(build === 'tv' ? TV_USES : PHONE_USES).flatMap((use) =>
    use.split(' '),
  );
  return [
    ...lines,
    ...trackers.map((name) => `A manifest declares ${name}`),
    ...permissions
      .filter((name) => !used.includes(name))
      .map((name) => `Android asks for ${name}, which is not used`),
  ];
}
