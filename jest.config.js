// A zone with summer time, so that date tests mean the same on every machine.
process.env.TZ = 'Europe/London';

const hermesIntl = '<rootDir>/test/support/hermesIntl.js';

module.exports = {
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/test/{unit,native}/**/*.test.js'],
      setupFiles: [hermesIntl],
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/{acceptance,screens,device}/**/*.test.js'],
      setupFiles: [hermesIntl, 'react-native-gesture-handler/jestSetup'],
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@notifee))',
      ],
    },
  ],
};
