import { fork } from 'node:child_process';
import { createPendingRequests, createUnavailableError } from './pendingRequests.js';

const ENTRY_URL = new URL('./main.js', import.meta.url);
const COMMAND_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 60_000;
const EXIT_TIMEOUT_MS = 2000;

function startProcess({ endpoint, logger, onEvent, onExit }) {
  // The process parses untrusted packets in native code, so it inherits none of the server's secrets.
  const child = fork(ENTRY_URL, [endpoint.address, endpoint.port], { env: {}, execArgv: [] });
  const killChild = () => child.kill('SIGKILL');
  const requests = createPendingRequests({ timeoutMs: COMMAND_TIMEOUT_MS, onTimeout: killChild });
  let isStopping = false;

  child.on('message', ({ event, failure, ...response }) => {
    if (event) {
      onEvent(event);
    } else if (failure) {
      logger.error({ failure }, 'Media command failed');
      requests.rejectRequest(response.requestId);
    } else {
      requests.settleRequest(response);
    }
  });

  const exit = new Promise((resolve) => {
    child.once('exit', (exitCode, signal) => resolve({ exitCode, signal }));
    child.on('error', (error) => resolve({ error }));
  }).then((cause) => {
    if (!isStopping) logger.warn({ ...cause, ...endpoint }, 'Media process exited');
    requests.rejectAll();
    onExit();
  });

  return {
    // A send fails only if the process is exiting, and the exit rejects the request.
    runCommand: (command, parameters) =>
      requests.sendRequest((requestId) => child.send({ requestId, command, parameters }, () => {})),

    async stop() {
      isStopping = true;
      if (child.connected) child.disconnect();
      const killTimer = setTimeout(killChild, EXIT_TIMEOUT_MS);
      await exit;
      clearTimeout(killTimer);
    },
  };
}

/**
 * Runs commands in the media process, which it starts on demand. It kills a process that stops
 * responding, and stops an idle one, because the native library's memory grows with every join.
 */
export function createSupervisor({ onExit, ...processOptions }) {
  let mediaProcess = null;
  let idleTimer = null;
  let stopping = null;
  let isClosed = false;

  function handleExit() {
    mediaProcess = null;
    clearTimeout(idleTimer);
    onExit();
  }

  function stopProcess() {
    stopping = mediaProcess?.stop();
    return stopping;
  }

  return {
    async runCommand(command, parameters) {
      // A process that is stopping still holds the UDP port.
      await stopping;
      if (isClosed) throw createUnavailableError();
      mediaProcess ??= startProcess({ ...processOptions, onExit: handleExit });
      clearTimeout(idleTimer);
      idleTimer = setTimeout(stopProcess, IDLE_TIMEOUT_MS);
      return mediaProcess.runCommand(command, parameters);
    },

    async close() {
      isClosed = true;
      await stopProcess();
    },
  };
}
