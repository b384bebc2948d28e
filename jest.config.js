/** Packages that ship ES modules, Flow or TypeScript, by the start of their name. */
const TRANSFORMED_PACKAGES = [
  '@notifee',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  '@sentry',
  'd3-',
  'immer',
  'internmap',
  'its-fine',
  'kysely',
  'nanoid',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
  'victory-native',
];

const sharedConfig = {
  transform: {
    '\\.(m?js|tsx?)$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
};

module.exports = {
  // Sized for two slow cores: property tests simulate hours of running, and the first render of a
  // screen transforms every library that it imports.
  testTimeout: 300_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testEnvironment: 'node',
      // Reading a global is slow in Jest's sandbox, and simulated runs read these in tight loops.
      sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object'],
      testMatch: ['<rootDir>/{src,dev,scripts}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/native/'],
      transformIgnorePatterns: ['node_modules/(?!(kysely|uuid)/)'],
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testEnvironment: '<rootDir>/dev/testing/jest/environment.js',
      resolver: '<rootDir>/dev/testing/jest/resolver.js',
      setupFiles: ['<rootDir>/dev/testing/jest/setup.js'],
      testMatch: [
        '<rootDir>/{src,dev,benchmarks}/**/*.test.tsx',
        '<rootDir>/src/native/**/*.test.ts',
      ],
      transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    },
  ],
};
