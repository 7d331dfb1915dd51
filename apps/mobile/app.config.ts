import type { ExpoConfig } from 'expo/config';
import { readSwitches } from './config/switches';
import { configForTv } from './config/tv';
import { version } from './package.json';

const APP_ID = 'app.comedyset.notebook';
const NIGHT = '#0E0D10';

const config: ExpoConfig = {
  name: 'Comedy Set Notebook',
  slug: 'comedy-set-notebook',
  scheme: 'comedyset',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    entitlements: {
      // Show cues get through Do Not Disturb.
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.developer.icloud-container-identifiers': [`iCloud.${APP_ID}`],
      'com.apple.developer.icloud-services': ['CloudKit'],
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: NIGHT,
    },
    // Expo's template and libraries ask for these; the app uses none of them.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  web: { output: 'single' },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 280, backgroundColor: NIGHT }],
    ['expo-sqlite', { enableFTS: true }],
    'expo-localization',
    'expo-image-picker',
    ['expo-audio', { enableBackgroundRecording: true }],
    ['expo-camera', { barcodeScannerEnabled: false }],
    ['expo-video', { supportsBackgroundPlayback: true }],
    ['expo-media-library', { granularPermissions: [] }],
    'expo-local-authentication',
    [
      'expo-speech-recognition',
      {
        androidSpeechServicePackages: [
          'com.google.android.tts',
          'com.google.android.googlequicksearchbox',
        ],
      },
    ],
    // Permission texts, icons, widgets, watch and car. The switches are in config/switches.js.
    './config/withExtras',
  ],
};

export default readSwitches().tv ? configForTv(config) : config;
