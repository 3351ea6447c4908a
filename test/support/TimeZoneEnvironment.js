const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const MACHINE_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/**
 * Runs a test file with the process in `testEnvironmentOptions.timeZone`.
 * A test cannot set the zone itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.timeZone = config.projectConfig.testEnvironmentOptions.timeZone;
  }

  async setup() {
    await super.setup();
    process.env.TZ = this.timeZone;
    const actualTimeZone =
      this.global.Intl.DateTimeFormat().resolvedOptions().timeZone;
    if (actualTimeZone !== this.timeZone) {
      throw new Error(
        `The process time zone is ${actualTimeZone}, expected ${this.timeZone}`,
      );
    }
  }

  async teardown() {
    process.env.TZ = MACHINE_TIME_ZONE;
    await super.teardown();
  }
};
