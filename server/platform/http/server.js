import { once } from 'node:events';
import http from 'node:http';
import { MINUTE_MS, SECOND_MS } from '@larkway/domain/time';
import { OperatorError } from '../errors.js';

// Allows a 10 MB upload at 6 kB/s. Node's default of five minutes would need 35 kB/s.
const REQUEST_TIMEOUT_MS = 30 * MINUTE_MS;
const HEADERS_TIMEOUT_MS = 30 * SECOND_MS;
const INACTIVITY_TIMEOUT_MS = MINUTE_MS;
// Longer than a proxy's, so that the proxy never reuses a connection that is being closed.
const KEEP_ALIVE_TIMEOUT_MS = 130 * SECOND_MS;
const DRAIN_TIMEOUT_MS = 25 * SECOND_MS;

function createListenError(error, host, port) {
  return new OperatorError(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is in use: stop the program using it, or set PORT to a free port.`
      : `Cannot listen on ${host}:${port} (${error.code}): check HOST and PORT.`
  );
}

export function createHttpServer(app) {
  const httpServer = http.createServer({
    requestTimeout: REQUEST_TIMEOUT_MS,
    headersTimeout: HEADERS_TIMEOUT_MS,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
  });
  httpServer.setTimeout(INACTIVITY_TIMEOUT_MS);

  const pendingResponses = new Set();
  httpServer.on('request', (req, res) => {
    pendingResponses.add(res);
    res.on('close', () => pendingResponses.delete(res));
    app(req, res);
  });

  /** Returns the bound port. */
  async function startListening({ host, port }) {
    try {
      await once(httpServer.listen(port, host), 'listening');
    } catch (error) {
      throw createListenError(error, host, port);
    }
    return httpServer.address().port;
  }

  /** Refuses new connections and waits for the requests in progress. WebSockets stay open. */
  async function drainRequests() {
    httpServer.close();
    const timer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
    const closings = [...pendingResponses].map((res) => {
      if (!res.headersSent) res.setHeader('Connection', 'close');
      return new Promise((resolve) => res.once('close', resolve));
    });
    await Promise.all(closings);
    clearTimeout(timer);
    httpServer.closeAllConnections();
  }

  return { httpServer, startListening, drainRequests };
}
