// A layer imports only from itself and from the layers after it.
const LAYERS = [
  ['App.js'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services'],
  ['core'],
  ['theme', 'constants', 'i18n', 'utils'],
].map(names => names.map(name => `./src/${name}`));

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const BROWSER_AND_NODE_GLOBALS = ['window', 'document', 'navigator', 'process', 'TextDecoder'];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  globals: { atob: 'readonly', btoa: 'readonly', TextEncoder: 'readonly' },
  // The codegen specification has Flow annotations.
  ignorePatterns: ['build/', 'src/platform/specs/'],
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          { target: LAYERS.flat(), from: './src/platform' },
          { target: './src/platform', from: LAYERS.slice(0, -1).flat() },
          { target: ['./src', './index.js'], from: './dev' },
        ],
      },
    ],
    // Pixel and checksum code operates on bits.
    'no-bitwise': 'off',
    'no-undef': 'error',
  },
  overrides: [
    {
      files: ['src/**'],
      rules: { 'no-restricted-globals': ['error', '__DEV__', ...BROWSER_AND_NODE_GLOBALS] },
    },
    {
      files: ['src/core/**', 'src/services/**'],
      rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
    },
    { files: ['dev/**', 'e2e/**'], env: { browser: true } },
    { files: ['__tests__/**', 'e2e/**'], env: { jest: true, node: true } },
    { files: ['bench/**', 'scripts/**', '*.config.js', '*.mjs'], env: { node: true } },
    { files: ['*.mjs'], parserOptions: { ecmaVersion: 2022, sourceType: 'module' } },
  ],
};
