import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as delay } from 'node:timers/promises';
import { SECOND_MS } from '@larkway/domain/time';

const BYTES_PER_SECOND = 200_000;
// More than any run of ordinary requests on one connection.
const STALL_AFTER_BYTES = 100_000;

/**
 * Starts a TCP proxy to `serverUrl` with a slow uplink. Until `stopStalling()`, each upload stalls
 * partway. Chromium's own throttling cannot do this: the server gets the whole body at once.
 */
export async function startSlowLink(serverUrl) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = [];
  let isStalling = true;
  let stallCount = 0;

  async function* throttleChunks(chunks) {
    let sentBytes = 0;
    let hasStalled = false;
    for await (const chunk of chunks) {
      if (hasStalled) continue;
      await delay((chunk.length / BYTES_PER_SECOND) * SECOND_MS);
      yield chunk;
      sentBytes += chunk.length;
      hasStalled = isStalling && sentBytes > STALL_AFTER_BYTES;
      if (hasStalled) stallCount += 1;
    }
  }

  const proxy = net.createServer((clientSocket) => {
    const serverSocket = net.connect(port, hostname);
    sockets.push(clientSocket, serverSocket);
    // Resets are what this proxy is for, so its errors are ignored.
    pipeline(clientSocket, throttleChunks, serverSocket, () => {});
    pipeline(serverSocket, clientSocket, () => {});
  });
  await once(proxy.listen(0, hostname), 'listening');
  const dropConnections = () => sockets.splice(0).forEach((socket) => socket.destroy());

  return {
    url: `http://${hostname}:${proxy.address().port}`,
    getStallCount: () => stallCount,
    dropConnections,
    stopStalling() {
      isStalling = false;
    },
    close() {
      proxy.close();
      dropConnections();
    },
  };
}
