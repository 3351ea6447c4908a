module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.ts?(x)'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@notifee|lucide-react-native|gifted-charts-core|standard-navigation))',
  ],
  setupFiles: ['./test/support/setupPolyfills.js'],
  testTimeout: 120_000,
};
