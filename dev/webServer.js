import { createServer, mergeConfig } from 'vite';
import { createViteConfig } from './viteConfig.js';

/** Serves the browser build, which it tells the API's URL, and the mailbox as `/mailbox.json`. */
export async function startWebServer({ port, serverUrl, mailbox }) {
  const devStatePlugin = {
    name: 'larkway-dev-state',
    transformIndexHtml: () => [
      {
        tag: 'script',
        children: `globalThis.larkwaySettings ??= ${JSON.stringify({ serverUrl })};`,
      },
    ],
    configureServer({ middlewares }) {
      middlewares.use('/mailbox.json', (req, res) => res.end(JSON.stringify(mailbox.messages)));
    },
  };
  const server = await createServer(
    mergeConfig(createViteConfig('development'), {
      plugins: [devStatePlugin],
      server: { host: '127.0.0.1', port, strictPort: true },
    })
  );
  return server.listen();
}
