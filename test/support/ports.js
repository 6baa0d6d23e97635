import { randomInt } from 'node:crypto';
import dgram from 'node:dgram';
import { once } from 'node:events';
import net from 'node:net';

// Below the ephemeral range, from which any new socket could take a port before its server binds it.
const PORT_RANGE = [10_000, 32_000];

async function findFreePort(bindSocket) {
  const port = randomInt(...PORT_RANGE);
  const socket = bindSocket(port);
  try {
    await once(socket, 'listening');
    return port;
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    return findFreePort(bindSocket);
  } finally {
    await new Promise((resolve) => socket.close(resolve));
  }
}

export const findFreeTcpPort = () =>
  findFreePort((port) => net.createServer().listen(port, '127.0.0.1'));

export const findFreeUdpPort = () =>
  findFreePort((port) => dgram.createSocket('udp4').bind(port, '127.0.0.1'));
