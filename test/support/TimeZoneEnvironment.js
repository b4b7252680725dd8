const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Adds the global `setTimeZone(name)`. A test cannot set the zone itself, because Jest gives it a
 * copy of process.env.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
