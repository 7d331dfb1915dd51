const { cpSync } = require('node:fs');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppBuildGradle,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

/** @typedef {import('expo/config').ExpoConfig} Config */

/** The release that expo-audio links. */
const MEDIA3_VERSION = '1.9.0';

const named = (/** @type {string} */ name) => ({ $: { 'android:name': name } });

/** What each folder of `targets/android-app` adds to the manifest. */
const COMPONENTS = {
  widgets: {
    service: {
      $: {
        'android:name': 'app.comedyset.extras.CaptureTile',
        'android:exported': 'true',
        'android:icon': '@drawable/capture_tile',
        'android:label': '@string/outside_recordBit',
        'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE',
      },
      'intent-filter': [{ action: [named('android.service.quicksettings.action.QS_TILE')] }],
    },
  },
  assistant: {
    activity: {
      $: {
        'android:name': 'app.comedyset.extras.CreateNoteActivity',
        'android:exported': 'true',
        'android:excludeFromRecents': 'true',
        'android:taskAffinity': '',
        'android:theme': '@android:style/Theme.NoDisplay',
      },
      'intent-filter': [
        {
          action: [named('com.google.android.gms.actions.CREATE_NOTE')],
          category: [named('android.intent.category.DEFAULT')],
          data: [{ $: { 'android:mimeType': '*/*' } }],
        },
      ],
    },
  },
  car: {
    service: {
      $: {
        'android:name': 'app.comedyset.extras.CarService',
        'android:exported': 'true',
        'android:foregroundServiceType': 'mediaPlayback',
      },
      'intent-filter': [
        {
          action: [
            named('androidx.media3.session.MediaLibraryService'),
            named('android.media.browse.MediaBrowserService'),
          ],
        },
      ],
    },
    'meta-data': {
      $: {
        'android:name': 'com.google.android.gms.car.application',
        'android:resource': '@xml/car_app',
      },
    },
  },
};

const WIDGETS = [
  { name: 'Capture', label: '@string/outside_recordBit', minWidth: '110dp', minHeight: '40dp' },
  {
    name: 'CurrentSet',
    label: '@string/outside_currentSet',
    minWidth: '180dp',
    minHeight: '180dp',
    resizeMode: 'horizontal|vertical',
  },
];

/** @type {(config: Config, name: keyof typeof COMPONENTS) => Config} */
function withComponent(config, name) {
  config = withDangerousMod(config, [
    'android',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const folder = path.join(projectRoot, 'targets/android-app', name);
      cpSync(folder, path.join(platformProjectRoot, 'app/src/main'), { recursive: true });
      return mod;
    },
  ]);
  return withAndroidManifest(config, (mod) => {
    const application = /** @type {Record<string, ReturnType<typeof named>[]>} */ (
      /** @type {unknown} */ (AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults))
    );
    for (const [tag, element] of Object.entries(COMPONENTS[name])) {
      const others = application[tag]?.filter(
        ({ $ }) => $['android:name'] !== element.$['android:name'],
      );
      application[tag] = [...(others ?? []), element];
    }
    return mod;
  });
}

/** The camera's manifest would have Google Play fetch a scanner. @type {(config: Config) => Config} */
const withoutScanner = (config) =>
  withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const $ = { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' };
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, $['android:name']);
    (application['meta-data'] ??= []).push({ $ });
    return mod;
  });

/** @type {(config: Config) => Config} */
const withMedia3 = (config) =>
  withAppBuildGradle(config, (mod) => {
    const lines = ['session', 'exoplayer'].map(
      (part) => `    implementation("androidx.media3:media3-${part}:${MEDIA3_VERSION}")\n`,
    );
    const block = `\ndependencies {\n${lines.join('')}}\n`;
    if (!mod.modResults.contents.includes(block)) mod.modResults.contents += block;
    return mod;
  });

/** @type {(config: Config, switches: typeof import('./switches').SWITCHES) => Config} */
function withAndroidExtras(config, switches) {
  // An alternate icon takes the main activity's place, and gets only the filters listed here.
  config.android = {
    ...config.android,
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT', 'BROWSABLE'],
        data: [{ scheme: `${config.scheme}` }],
      },
      { action: 'SEND', category: ['DEFAULT'], data: [{ mimeType: 'text/plain' }] },
    ],
  };
  const names = /** @type {(keyof typeof COMPONENTS)[]} */ (Object.keys(COMPONENTS));
  config = names.filter((name) => switches[name]).reduce(withComponent, withoutScanner(config));
  if (switches.car) config = withMedia3(config);
  return switches.widgets
    ? withPlugins(config, [['react-native-android-widget', { widgets: WIDGETS }]])
    : config;
}

module.exports = { withAndroidExtras };
