const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@sentry',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/server/(?!openapi.json)', '<rootDir>/dev/package.json'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The React Native build needs XMLHttpRequest, which Jest lacks.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    // Metro uses the source too. Worklets in the CommonJS build capture all of react-native.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
  },
};

const phoneConfig = {
  ...sharedConfig,
  resolver: '<rootDir>/dev/testing/jestResolver.js',
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
  ],
};

module.exports = {
  // With an empty cache, a file's first test includes the transformation of the whole app.
  testTimeout: 120_000,
  // Jest retains each file's modules, so a worker's heap grows until it restarts.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...phoneConfig,
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/**/*.test.ts?(x)'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/dev/contract/'],
    },
    {
      ...phoneConfig,
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/lib/services/*.test.ts?(x)'],
    },
    {
      ...sharedConfig,
      displayName: 'contract',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/dev/contract/*.test.ts'],
    },
  ],
};
