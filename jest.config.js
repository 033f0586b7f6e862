const PUBLISHED_AS_ESM = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  'expo',
  'lodash-es',
  'lucide-react-native',
  'uuid',
]

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testEnvironment: './test/support/jestEnvironment.js',
  resolver: './test/support/jestResolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/support/jestSetup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${PUBLISHED_AS_ESM.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/build'],
  // With a cold cache, the first test of a file waits for React Native to be compiled.
  testTimeout: 120_000,
}
