/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'NotebookWatch',
  displayName: 'Comedy Set',
  icon: '../../assets/icon.png',
  deploymentTarget: '10.0',
  colors: { $accent: '#FFD166' },
  frameworks: ['AVFoundation', 'UserNotifications', 'WatchConnectivity'],
};
