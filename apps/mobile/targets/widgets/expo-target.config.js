/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'NotebookWidgets',
  displayName: config.name,
  deploymentTarget: '18.0',
  colors: {
    $accent: { light: '#8B5A00', dark: '#FFD166' },
    $widgetBackground: { light: '#F4EFE3', dark: '#0E0D10' },
  },
  entitlements: { 'com.apple.security.application-groups': [config.extra?.appGroup] },
});
