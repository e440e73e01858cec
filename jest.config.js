// These packages ship ES modules or JSX, so Babel must transform them.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr.pogodin',
  'standard-navigation',
  'p-limit',
  'p-map',
  'yocto-queue',
];

const transformIgnorePatterns = [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`];

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/__tests__/{core,services,stores,utils}/**/*.test.js'],
      transformIgnorePatterns,
    },
    {
      displayName: 'platform',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/__tests__/platform/**/*.test.js'],
      transformIgnorePatterns,
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/screenSetup.js'],
      testMatch: ['<rootDir>/__tests__/screens/*.test.js'],
      transformIgnorePatterns,
    },
    {
      displayName: 'e2e',
      globalSetup: '<rootDir>/e2e/support/globalSetup.mjs',
      globalTeardown: '<rootDir>/e2e/support/globalTeardown.mjs',
      testMatch: ['<rootDir>/e2e/*.test.js'],
      transformIgnorePatterns,
    },
  ],
};
