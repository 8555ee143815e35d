const { TestEnvironment } = require('jest-environment-node');

const HOST_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * Runs a test file in `testEnvironmentOptions.timeZone`. A test cannot set the zone itself,
 * because Jest's sandbox has only a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.timeZone = config.projectConfig.testEnvironmentOptions.timeZone;
  }

  async setup() {
    await super.setup();
    this.global.timeZoneEnvironment = { projectTimeZone: this.timeZone, setTimeZone };
    setTimeZone(this.timeZone);
  }

  async teardown() {
    setTimeZone(HOST_TIME_ZONE);
    await super.teardown();
  }
};
