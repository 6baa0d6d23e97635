import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { waitUntil } from './assertions.js';
import { findFreeTcpPort } from './ports.js';

/** Runs `node ...nodeArguments` and resolves once it answers GET /health. PORT '0' picks a free port. */
export async function spawnServer(nodeArguments, environment) {
  const port = Number(environment.PORT) || (await findFreeTcpPort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...environment, PORT: String(port) },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exit = once(child, 'exit');
  await waitUntil(() => {
    if (child.exitCode !== null)
      throw new Error(`${nodeArguments.at(-1)} exited with ${child.exitCode}`);
    return fetch(`${url}/health`).then(
      (response) => response.ok,
      () => false
    );
  });
  return {
    url,
    port,
    child,
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
