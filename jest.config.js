// Far from the agency's zone, so code that reads the device's zone fails its test.
process.env.TZ = 'America/Curacao';

const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  roots: ['<rootDir>/test/app'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation)',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first render also transforms React Native's lazily loaded modules.
  testTimeout: 300_000,
};
