const { testEnvironment } = require('@react-native/jest-preset');

/** React Native's environment, with two things that a phone has: a zone that can change, and an end. */
module.exports = class PhoneEnvironment extends require(testEnvironment) {
  firstZone = process.env.TZ;
  timers = [];

  async setup() {
    await super.setup();
    // A test's own `process.env` is only a copy, which Date does not read.
    this.global.setProcessZone = (zone) => (process.env.TZ = zone);
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.timers.push(timer);
      return timer;
    };
  }

  async teardown() {
    // Those that the app still had running, such as a toast's, end with its process.
    this.timers.forEach(clearTimeout);
    if (this.firstZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.firstZone;
    await super.teardown();
  }
};
