const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const CONTRACT_TESTS = '<rootDir>/dev/contract/';
const NATIVE_ADAPTER_TESTS = '<rootDir>/src/services/native/';
const UNTRANSPILED_PACKAGES = ['reanimated-color-picker', '@shopify/flash-list'];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', `${NATIVE_ADAPTER_TESTS}**/*.test.ts`],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupLibraryMocks.js'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
    ),
  };
}

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', CONTRACT_TESTS, NATIVE_ADAPTER_TESTS],
    },
    { ...nodeProject, displayName: 'contract', testMatch: [`${CONTRACT_TESTS}**/*.test.ts`] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
