// These packages resolve to ES modules, which Jest must transform.
const esModulePackages = [
  '@?react-native',
  '@?expo',
  '@noble',
  '@scure',
  '@shopify/flash-list',
  'any-ascii',
  'color',
  'fast-check',
  'mobx',
  'nitro-core',
  'pure-rand',
  'standard-navigation',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${esModulePackages.join('|')}))`,
  '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
];

module.exports = {
  // The first renderRouter call transforms every route's imports inside the test.
  testTimeout: 240_000,
  projects: [
    {
      displayName: 'domain',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      transformIgnorePatterns,
    },
    {
      displayName: 'ui',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      transformIgnorePatterns,
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/setup-ui.ts'],
    },
  ],
};
