const { transformIgnorePatterns } = require('jest-expo/jest-preset.js');

const ES_MODULES =
  'immer|react-redux|@reduxjs|@shopify|nativewind|i18n-js|make-plural|qr|';

const project = os => ({
  displayName: os,
  preset: `jest-expo/${os}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.{js,jsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.js'],
  transform: { '\\.css$': 'jest-expo/src/preset/assetFileTransformer.js' },
  transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
    pattern.replace('(?!(', `$&${ES_MODULES}`),
  ),
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  // With a cold cache, the first test waits for all of React Native to be compiled.
  testTimeout: 300_000,
};
