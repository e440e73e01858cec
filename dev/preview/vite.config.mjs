import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const previewDirectory = fileURLToPath(new URL('.', import.meta.url));

// Libraries ship their browser implementations as .web.js files.
const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.json'];
const NEEDS_BABEL = /node_modules\/(react-native-|@react-native-)/;

/** Compiles JSX in .js files and the worklets that Reanimated needs. */
function createBabelPlugin() {
  return {
    name: 'babel',
    enforce: 'pre',
    async transform(source, id) {
      const [filename] = id.split('?');
      const isLibrary = filename.includes('node_modules');
      const usesJsxOrWorklets = () => NEEDS_BABEL.test(filename) && /worklet|<\/|\/>/.test(source);
      if (!filename.endsWith('.js') || id.startsWith('\0') || (isLibrary && !usesJsxOrWorklets())) {
        return null;
      }
      const { code, map } = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        plugins: [
          ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
          'react-native-worklets/plugin',
        ],
      });
      return { code, map };
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: previewDirectory,
  plugins: [createBabelPlugin()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    minify: false,
    chunkSizeWarningLimit: Infinity,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [createBabelPlugin()],
      resolve: { extensions: EXTENSIONS },
    },
  },
}));
