const NodeEnvironment = require('../../support/nodeEnvironment');

module.exports = class extends NodeEnvironment {
  customExportConditions = ['require', 'react-native'];
  timers = [];

  constructor(...args) {
    super(...args);
    // Expo's Babel preset would write this into the code.
    this.global.process.env.EXPO_OS = this.global.PHONE_PLATFORM;
    // The app's query cache sets timers of minutes, which would keep Jest from ending.
    this.global.setTimeout = (...timerArgs) => {
      this.timers.push(setTimeout(...timerArgs));
      return this.timers.at(-1);
    };
  }

  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
