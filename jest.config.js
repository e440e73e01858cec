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
  testTimeout: 30000,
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
  ],
};
