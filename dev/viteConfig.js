import { fileURLToPath } from 'node:url';
import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';

// Libraries ship their own browser files under this extension. The app has none.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

const rolldownOptions = {
  // Some React Native libraries publish JSX in .js files.
  moduleTypes: { '.js': 'jsx' },
};

const workletsPreset = {
  preset: () => ({ plugins: ['react-native-worklets/plugin'] }),
  rolldown: { filter: { code: /worklet|react-native-(reanimated|gesture-handler)/ } },
};

const resolvePath = (path) => fileURLToPath(new URL(path, import.meta.url));

export const createViteConfig = (mode) => ({
  configFile: false,
  mode,
  root: resolvePath('browser'),
  cacheDir: resolvePath('../.cache/vite'),
  logLevel: 'warn',
  plugins: [react(), babel({ include: resolvePath('../src/**'), presets: [workletsPreset] })],
  define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
  // Metro gives a default import the `default` member of a transpiled CommonJS module.
  legacy: { inconsistentCjsInterop: true },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { ...rolldownOptions, resolve: { extensions } } },
  build: { rolldownOptions, chunkSizeWarningLimit: Infinity, reportCompressedSize: false },
});
