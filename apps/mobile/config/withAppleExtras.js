const { readFileSync } = require('node:fs');
const path = require('node:path');
const { IOSConfig, withPlugins, withXcodeProject } = require('expo/config-plugins');
const { withPhrasesSpelled } = require('./nativeText');

/** @typedef {import('expo/config').ExpoConfig} Config */

const CAR_SCENES = {
  UIApplicationSupportsMultipleScenes: false,
  UISceneConfigurations: {
    UIWindowSceneSessionRoleApplication: [
      {
        UISceneClassName: 'UIWindowScene',
        UISceneConfigurationName: 'Phone',
        UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).PhoneScene',
      },
    ],
    CPTemplateApplicationSceneSessionRoleApplication: [
      {
        UISceneClassName: 'CPTemplateApplicationScene',
        UISceneConfigurationName: 'Car',
        UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).CarScene',
      },
    ],
  },
};

/** Compiles a file of `targets` into the phone app. @type {(config: Config, file: string) => Config} */
const withSource = (config, file) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: path.basename(file),
    contents: withPhrasesSpelled(readFileSync(require.resolve(`../targets/${file}`), 'utf8')),
    overwrite: true,
  });

/** @type {(config: Config, props: { switches: typeof import('./switches').SWITCHES, appGroup: string }) => Config} */
function withAppleExtras(config, { switches, appGroup }) {
  const { widgets, share, assistant, watch, car } = switches;
  config.ios = {
    ...config.ios,
    entitlements: {
      ...config.ios?.entitlements,
      ...((widgets || share) && { 'com.apple.security.application-groups': [appGroup] }),
      ...(car && { 'com.apple.developer.carplay-audio': true }),
    },
    infoPlist: {
      ...config.ios?.infoPlist,
      UIApplicationSupportsIndirectInputEvents: true,
      ...(car && { UIApplicationSceneManifest: CAR_SCENES }),
    },
  };

  const sources = [
    ...(assistant ? ['ios-app/NewBitIntent.swift'] : []),
    ...(car
      ? ['ios-app/PhoneScene.swift', 'ios-app/CarScene.swift', 'ios-app/CarPlayer.swift']
      : []),
  ];
  // With the widgets on, their target shares it with the app.
  if (sources.length > 0 && !widgets) sources.push('widgets/_shared/WaitingLink.swift');
  config = sources.reduce(withSource, config);

  const targets = [...(widgets ? ['widgets'] : []), ...(watch ? ['watch'] : [])];
  config = withPlugins(config, [
    withMacAndHeadset,
    [
      'expo-sharing',
      {
        ios: { enabled: share, appGroupId: appGroup, activationRule: { supportsText: true } },
        android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
      },
    ],
  ]);
  if (targets.length === 0) return config;
  return withPlugins(config, [['@bacons/apple-targets', { match: `@(${targets.join('|')})` }]]);
}

/** The tablet app runs as it is on a Mac and on Vision Pro. @type {(config: Config) => Config} */
const withMacAndHeadset = (config) =>
  withXcodeProject(config, (mod) => {
    const { firstTarget } = mod.modResults.getFirstTarget();
    for (const [, { buildSettings }] of IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
      mod.modResults,
      firstTarget.buildConfigurationList,
    )) {
      buildSettings.SUPPORTS_MAC_DESIGNED_FOR_IPHONE_IPAD = 'YES';
      buildSettings.SUPPORTS_XR_DESIGNED_FOR_IPHONE_IPAD = 'YES';
    }
    return mod;
  });

module.exports = { withAppleExtras };
