const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env')

/** A test sees only a copy of `process.env`, so the zone has to be changed from out here. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup()
    this.global.setTimeZone = zone => {
      process.env.TZ = zone
    }
    this.global.setTimeZone('UTC')
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      this.global.setTimeZone('UTC')
    }
  }
}
