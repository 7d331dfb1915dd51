/* global jest */
// The real library. It picks its listener calls by React Native's minor version, which Jest's
// stand-in reports as 0, so it is told the installed one first.
const { Platform } = require('react-native');
const [major, minor, patch] = require('react-native/package.json').version.split('.').map(Number);

Platform.constants.reactNativeVersion = { major, minor, patch };

module.exports = jest.requireActual('react-native-modalize');
