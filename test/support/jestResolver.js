const resolveReactNative = require('@react-native/jest-preset/jest/resolver')

// Loads gesture-handler from source, as Metro does: Babel finds no worklets in its compiled build.
module.exports = (request, options) =>
  resolveReactNative(request, {
    ...options,
    packageFilter: pkg =>
      request.startsWith('react-native-gesture-handler')
        ? { ...pkg, main: pkg['react-native'] }
        : pkg,
  })
