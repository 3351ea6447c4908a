const SHARED_CONFIG = {
  preset: '@react-native/jest-preset',
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@notifee|lucide-react-native|gifted-charts-core|standard-navigation))',
  ],
  setupFiles: ['./test/support/setupPolyfills.js'],
};

const TIME_ZONES = [
  'America/Los_Angeles',
  'Europe/Berlin',
  'Asia/Tokyo',
  'Pacific/Kiritimati',
];

/** The date tests run again in each process time zone, which must not affect any result. */
const TIME_ZONE_PROJECTS = TIME_ZONES.map(timeZone => ({
  ...SHARED_CONFIG,
  displayName: timeZone,
  testMatch: [
    '<rootDir>/src/domain/{calendar,date,entries,reminder}/*.test.ts',
    '<rootDir>/src/domain/cycle/cycleStatus.test.ts',
    '<rootDir>/src/i18n/*.test.ts',
  ],
  testEnvironment: './test/support/TimeZoneEnvironment.js',
  testEnvironmentOptions: { timeZone },
}));

module.exports = {
  projects: [
    { ...SHARED_CONFIG, testMatch: ['**/*.test.ts?(x)'] },
    ...TIME_ZONE_PROJECTS,
  ],
  testTimeout: 120_000,
};
