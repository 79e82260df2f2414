const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@maplibre',
  '@bugsnag',
  '@shopify/flash-list',
  'ky/',
];

function createPhoneProject(platform, directories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`),
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    // Metro uses this package's source. The worklets plugin does not recognize its CommonJS build.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/mock-native-libraries.ts'],
  };
}

module.exports = {
  // The first render in a worker transforms React Native, which takes tens of seconds with a cold cache.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{domain,database,services,scripts,config}/**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/(?!ky/|expo/virtual)'],
    },
    createPhoneProject('ios', ['acceptance', 'platform', 'screens']),
    createPhoneProject('android', ['acceptance', 'platform']),
  ],
};
