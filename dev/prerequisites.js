import { once } from 'node:events';
import net from 'node:net';
import which from 'which';
import { OperatorError } from '../server/platform/errors.js';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const path = candidates.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path)
    throw new OperatorError(
      'Chromium was not found: install it, or set CHROMIUM_PATH to its executable.'
    );
  return path;
}

export async function assertPortAvailable(port, settingName) {
  const server = net.createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    throw new OperatorError(
      `Port ${port} is in use: stop the program using it, or set ${settingName} to a free port.`
    );
  }
  await once(server.close(), 'close');
}
