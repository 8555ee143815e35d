// Plain Node, because the React Native presets replace the network with mocks.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/contract'],
  testMatch: ['**/*.contract.ts'],
  testEnvironment: 'node',
  globalSetup: '<rootDir>/test/contract/support/start-backend.ts',
  globalTeardown: '<rootDir>/test/contract/support/stop-backend.ts',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
  },
  maxWorkers: 1,
  testTimeout: 120_000,
};
