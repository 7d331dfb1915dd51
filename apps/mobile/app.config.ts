import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.comedyset.notebook';
const NIGHT = '#0E0D10';
const MICROPHONE_USE = 'Records your shows and practice runs.';
const CAMERA_USE = 'The camera records your shows on video, and photographs pages for import.';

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
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: NIGHT }],
    ['expo-sqlite', { enableFTS: true }],
    'expo-localization',
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_USE,
        photosPermission: 'Photos of pages are read on this device and turned into bits.',
      },
    ],
    ['expo-audio', { microphonePermission: MICROPHONE_USE, enableBackgroundRecording: true }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USE,
        microphonePermission: MICROPHONE_USE,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-video', { supportsBackgroundPlayback: true }],
    [
      'expo-media-library',
      { savePhotosPermission: 'Saves the videos that you export.', granularPermissions: [] },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Unlocks your notebook when the app lock is on.' },
    ],
    [
      'expo-speech-recognition',
      {
        speechRecognitionPermission:
          'Turns your recordings into text that you can search and edit.',
        androidSpeechServicePackages: [
          'com.google.android.tts',
          'com.google.android.googlequicksearchbox',
        ],
      },
    ],
    // Widgets, shortcuts, icons, watch and car. Their switches are in config/switches.js.
    './config/withExtras',
  ],
};

export default config;
