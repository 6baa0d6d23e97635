import { ApiError } from '../platform/errors.js';
import { createForwarder } from './forwarder.js';
import { serializeRefusal } from './pendingRequests.js';
import { createTransport, loadTransportLibrary, unloadTransportLibrary } from './transport.js';

const TIMER_INTERVAL_MS = 50;

const [address, port] = process.argv.slice(2);
const endpoint = { address, port: Number(port) };
const { timeOrigin } = performance;

// A send fails only after the server has gone, which the 'disconnect' listener handles.
const sendToServer = (message) => process.send(message, () => {});

const forwarder = createForwarder({
  createTransport: (listeners) => createTransport(endpoint, listeners),
  getTime: () => timeOrigin + performance.now(),
  onEvent: (event) => sendToServer({ event }),
});

function runCommand(command, parameters) {
  try {
    return { result: forwarder.commands[command](parameters) };
  } catch (error) {
    return error instanceof ApiError
      ? { refusal: serializeRefusal(error) }
      : { failure: error.message };
  }
}

loadTransportLibrary();
setInterval(forwarder.runTimers, TIMER_INTERVAL_MS);

process.on('message', ({ requestId, command, parameters }) =>
  sendToServer({ requestId, ...runCommand(command, parameters) })
);

process.on('disconnect', () => {
  forwarder.close();
  unloadTransportLibrary();
  process.exit(0);
});

// Ctrl-C reaches the whole process group. The server stops this process during its own shutdown.
process.on('SIGINT', () => {});

// The server may have exited while the modules were loading, before the listener was added.
if (!process.connected) process.exit(0);
