// These packages publish untranspiled source or ES modules.
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
];

// These tests need the time zone environment, so only the time zone projects run them.
const ZONE_TEST_GLOB = '**/*.zone.test.ts';
const DATE_TEST_GLOB = '<rootDir>/src/domain/{__tests__,badges,goals,reading,stats}/**/*.test.ts';

const SHARED_OPTIONS = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
};

function createPlatformProject(platform, testGlobs) {
  return {
    ...SHARED_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [...testGlobs, `!${ZONE_TEST_GLOB}`],
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGE_PREFIXES.join('|')}))`],
  };
}

function createTimeZoneProject(displayName, timeZone) {
  return {
    ...SHARED_OPTIONS,
    displayName,
    testMatch: [DATE_TEST_GLOB, ZONE_TEST_GLOB],
    testEnvironment: '<rootDir>/test/time-zone-environment.js',
    testEnvironmentOptions: { timeZone },
  };
}

module.exports = {
  // Screen tests (.tsx) run under both platforms' presets, logic tests (.ts) under one.
  projects: [
    createPlatformProject('ios', ['**/*.test.ts', '**/*.test.tsx']),
    createPlatformProject('android', ['**/*.test.tsx']),
    createTimeZoneProject('west-of-utc', 'America/Los_Angeles'),
    createTimeZoneProject('east-of-utc', 'Pacific/Auckland'),
  ],
  maxWorkers: '100%',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
