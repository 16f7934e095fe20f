const { transformIgnorePatterns } = require('jest-expo/jest-preset.js');

const ES_MODULES =
  'immer|react-redux|@reduxjs|@shopify|nativewind|i18n-js|make-plural|';

const project = os => ({
  preset: `jest-expo/${os}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.{js,jsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.js'],
  transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
    pattern.replace('(?!(', `$&${ES_MODULES}`),
  ),
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
};
