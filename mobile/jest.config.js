const [libraries, ...others] = require('jest-expo/jest-preset').transformIgnorePatterns;

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // The clustering libraries and notifee's mock ship only as ES modules, so Babel must see them too.
  transformIgnorePatterns: [`${libraries}(?!supercluster|kdbush|@notifee)`, ...others],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 };
