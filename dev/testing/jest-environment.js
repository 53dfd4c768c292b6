const { TestEnvironment } = require('jest-environment-node');

/** React Native's environment, plus `setTimeZone(name)`. A test's own `process.env` is a copy, so setting TZ there does nothing. */
module.exports = class extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.setTimeZone = name => (process.env.TZ = name);
  }

  handleTestEvent(event) {
    if (event.name === 'test_start') {
      process.env.TZ = 'UTC';
    }
  }
};
