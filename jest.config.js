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

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
    testMatch,
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGE_PREFIXES.join('|')}))`],
  };
}

module.exports = {
  // Screen tests (.tsx) run under both platforms' presets, logic tests (.ts) under one.
  projects: [
    createProject('ios', ['**/*.test.ts', '**/*.test.tsx']),
    createProject('android', ['**/*.test.tsx']),
  ],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
