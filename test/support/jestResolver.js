const resolveReactNative = require('@react-native/jest-preset/jest/resolver')

// Their compiled builds copy every export of React Native, which loads modules that Jest lacks.
const LOADED_FROM_SOURCE = ['@gorhom/bottom-sheet', 'react-native-gesture-handler']

module.exports = (request, options) =>
  resolveReactNative(request, {
    ...options,
    packageFilter: pkg =>
      LOADED_FROM_SOURCE.some(name => request.startsWith(name))
        ? { ...pkg, main: pkg['react-native'] }
        : pkg,
  })
