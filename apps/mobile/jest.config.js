const PUBLISHED_UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@shopify',
  '@noble',
  '@panva',
  '@?hpke',
  'ts-mls',
  '@scure',
  '@reduxjs',
  'immer',
  'react-redux',
  'p-limit',
  'yocto-queue',
  'toqr',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/support/native-modules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/patience.js'],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.expo'],
  transformIgnorePatterns: [
    `/node_modules/(?!${PUBLISHED_UNCOMPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

const buildConfig = { displayName: 'config', testMatch: ['<rootDir>/test/*.spec.js'], transform: {} };

module.exports = { projects: [project('ios'), project('android'), buildConfig], testTimeout: 120_000 };
