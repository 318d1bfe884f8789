const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@sentry',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  'unicode-segmenter',
];

module.exports = {
  testTimeout: 30_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/checks/'],
    transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join('|')}))`],
    setupFilesAfterEnv: ['<rootDir>/test/deviceMocks.ts'],
  })),
};
