const { testEnvironment } = require('@react-native/jest-preset');

/** React Native's environment, plus a way to change zone: a test's own `process.env` is only a copy. */
module.exports = class PhoneEnvironment extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.firstZone = process.env.TZ;
    this.global.setProcessZone = (zone) => (process.env.TZ = zone);
  }

  async teardown() {
    if (this.firstZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.firstZone;
    await super.teardown();
  }
};
