const { readSwitches } = require('./config/switches');

const { watch, widgets } = readSwitches();

// A library is compiled only where its switch is on.
module.exports = {
  dependencies: {
    'react-native-watch-connectivity': {
      platforms: { android: null, ...(!watch && { ios: null }) },
    },
    'react-native-android-widget': { platforms: { ios: null, ...(!widgets && { android: null }) } },
  },
};
