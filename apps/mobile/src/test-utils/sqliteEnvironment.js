const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** One engine serves every test file of a worker; each test opens its own in-memory database. */
const engine = import('@sqlite.org/sqlite-wasm').then((module) => module.default());

/** sqlite-wasm is an ES module that Jest's loader cannot run, so it is loaded outside and lent. */
module.exports = class SqliteEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.sqlite3 = await engine;
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timers.push(timer);
      return timer;
    };
  }

  /** A store's cache timers run for a minute, and would keep Jest waiting after the last test. */
  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
