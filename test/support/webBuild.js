import { fileURLToPath } from 'node:url';
import { build, mergeConfig, preview } from 'vite';
import { createViteConfig } from '../../dev/viteConfig.js';

/** Builds the production browser bundle and serves it on a free port. Returns `{ url, close }`. */
export async function serveWebBuild(configOverrides = {}) {
  const baseConfig = mergeConfig(createViteConfig('production'), {
    logLevel: 'error',
    build: {
      outDir: fileURLToPath(new URL('../../.cache/web', import.meta.url)),
      emptyOutDir: true,
    },
    preview: { host: '127.0.0.1', port: 0 },
  });
  const config = mergeConfig(baseConfig, configOverrides);
  await build(config);
  const server = await preview(config);
  return {
    url: `http://127.0.0.1:${server.httpServer.address().port}`,
    close: () => server.close(),
  };
}
