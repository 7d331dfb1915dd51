const { withPlugins } = require('expo/config-plugins');
const APP_ICONS = require('./appIcons.json');
const { readSwitches } = require('./switches');
const { withAndroidExtras } = require('./withAndroidExtras');
const { withAppleExtras } = require('./withAppleExtras');
const { withNativeText } = require('./withNativeText');

const alternateIcons = Object.entries(APP_ICONS).map(([name, { ground }]) => ({
  name,
  ios: `./assets/icon${name}.png`,
  android: {
    foregroundImage: `./assets/mark${name}.png`,
    monochromeImage: './assets/mark.png',
    backgroundColor: ground,
  },
}));

/**
 * All that shows outside the app's own window.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withExtras(config) {
  const switches = readSwitches();
  const appGroup = `group.${config.ios?.bundleIdentifier}`;
  config.extra = { ...config.extra, switches, appGroup };
  return withPlugins(config, [
    [withNativeText, switches],
    [withAndroidExtras, switches],
    [withAppleExtras, { switches, appGroup }],
    ['expo-alternate-app-icons', alternateIcons],
  ]);
};
