import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';

// Libraries ship their own browser files under this extension. The app has none.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

const rolldownOptions = {
  // Some React Native libraries publish JSX in .js files.
  moduleTypes: { '.js': 'jsx' },
};

const resolvePath = (path) => fileURLToPath(new URL(path, import.meta.url));

const workletsPlugin = {
  name: 'larkway-worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: resolvePath('../src/**'),
      code: /worklet|react-native-(reanimated|gesture-handler)/,
    },
    async handler(source, filename) {
      const { code, map } = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code, map };
    },
  },
};

export const createViteConfig = (mode) => ({
  configFile: false,
  mode,
  root: resolvePath('browser'),
  cacheDir: resolvePath('../.cache/vite'),
  logLevel: 'warn',
  plugins: [react(), workletsPlugin],
  define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
  // Metro gives a default import the `default` member of a transpiled CommonJS module.
  legacy: { inconsistentCjsInterop: true },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { ...rolldownOptions, resolve: { extensions } } },
  build: { rolldownOptions, chunkSizeWarningLimit: Infinity, reportCompressedSize: false },
});
