// What the `tv` switch changes. Nothing here touches a build that has it off.
const { existsSync, readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const REACT_NATIVE_TV = 'npm:react-native-tvos@0.86.0-2';
const PLUGINS = ['expo-splash-screen', 'expo-sqlite', 'expo-localization', 'expo-video'];
/** The second does without a tvOS side, and the last two are Android's cloud. */
const KEPT = [
  'react-native',
  'expo-haptics',
  'react-native-cloud-storage',
  '@react-native-google-signin/google-signin',
];
/** Their podspecs admit a TV, which has no use for them. */
const UNUSED = ['@siteed/audio-studio', 'expo-media-library', 'expo-quick-actions'];
/** A TV only plays, whatever its libraries could do. */
const UNUSED_PERMISSIONS = ['RECORD_AUDIO', 'VIBRATE'];
/** Width and height in pixels, by the names that the TV plugin gives them. */
const APPLE_TV_PICTURES = {
  icon: [1280, 768],
  iconSmall: [400, 240],
  iconSmall2x: [800, 480],
  topShelf: [1920, 720],
  topShelf2x: [3840, 1440],
  topShelfWide: [2320, 720],
  topShelfWide2x: [4640, 1440],
};
const TV_PICTURES = { ...APPLE_TV_PICTURES, banner: [640, 360] };

const picture = (/** @type {string} */ name) => `./assets/tv/${name}.png`;
const phoneManifest = () => JSON.parse(readFileSync(require.resolve('../package.json'), 'utf8'));

/** @type {(name: string) => boolean} */
const isForPhonesOnly = (name) =>
  (require.resolve.paths(name) ?? [])
    .flatMap((home) => ['', 'ios', 'apple'].map((part) => path.join(home, name, part)))
    .filter((folder) => existsSync(folder))
    .flatMap((folder) => readdirSync(folder).map((file) => path.join(folder, file)))
    .filter((file) => file.endsWith('.podspec'))
    .some((spec) => !/tvos|min_supported_versions/.test(readFileSync(spec, 'utf8')));

/** The libraries that a TV does not link. */
const leftOut = () =>
  Object.keys(phoneManifest().dependencies).filter(
    (name) => UNUSED.includes(name) || (!KEPT.includes(name) && isForPhonesOnly(name)),
  );

/** The one part that no switch reaches: npm and autolinking read package.json and nothing else. */
function tvManifest() {
  const manifest = phoneManifest();
  manifest.dependencies['react-native'] = REACT_NATIVE_TV;
  const { ios, android } = manifest.expo.autolinking;
  for (const linking of [ios, android])
    linking.exclude = [...(linking.exclude ?? []), ...leftOut()];
  return manifest;
}

/** @type {(phone: import('expo/config').ExpoConfig) => import('expo/config').ExpoConfig} */
function configForTv(phone) {
  if (phoneManifest().dependencies['react-native'] !== REACT_NATIVE_TV) {
    throw new Error(
      'The tv switch needs the TV edition of React Native. Make a copy that has it: node scripts/generateTv.mjs ../notebook-tv',
    );
  }
  const entitlements = Object.entries(phone.ios?.entitlements ?? {});
  const pictures = Object.keys(APPLE_TV_PICTURES).map((name) => [name, picture(name)]);
  return {
    ...phone,
    ios: {
      ...phone.ios,
      entitlements: Object.fromEntries(entitlements.filter(([key]) => key.includes('icloud'))),
    },
    android: {
      ...phone.android,
      blockedPermissions: [
        ...(phone.android?.blockedPermissions ?? []),
        ...UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
      ],
    },
    plugins: [
      [
        '@react-native-tvos/config-tv',
        {
          isTV: true,
          androidTVRequired: true,
          androidTVBanner: picture('banner'),
          appleTVImages: Object.fromEntries(pictures),
        },
      ],
      ...(phone.plugins ?? []).filter((plugin) => PLUGINS.includes([plugin].flat()[0])),
    ],
  };
}

/** Takes `.tv` files first, and empties what is left out. @param {{ resolver: any }} metro */
function metroForTv({ resolver }) {
  const { resolveRequest, sourceExts } = resolver;
  const libraries = leftOut();
  resolver.sourceExts = [
    ...sourceExts.map((/** @type {string} */ extension) => `tv.${extension}`),
    ...sourceExts,
  ];
  /** @type {(context: unknown, name: string, platform: string) => unknown} */
  resolver.resolveRequest = (context, name, platform) =>
    libraries.some((library) => name === library || name.startsWith(`${library}/`))
      ? { type: 'empty' }
      : resolveRequest(context, name, platform);
}

module.exports = { configForTv, metroForTv, REACT_NATIVE_TV, TV_PICTURES, tvManifest };
