module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/native/'],
      transform: {'\\.(m?js|tsx?)$': 'babel-jest'},
      transformIgnorePatterns: ['node_modules/(?!(kysely|uuid)/)'],
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.tsx', '<rootDir>/src/native/**/*.test.ts'],
    },
  ],
};
