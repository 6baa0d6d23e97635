import { authenticateAccessToken } from './features/accounts/sessions.js';
import { features } from './features/index.js';
import { createHttpApp } from './platform/http/app.js';
import { createHttpServer } from './platform/http/server.js';
import { startPeriodicTasks } from './platform/jobs/periodic.js';
import { startJobWorker } from './platform/jobs/worker.js';
import { createSocketServer, registerSocketHandlers } from './platform/realtime/server.js';

/** Builds a server from its dependencies. `context` is the first argument of every service function. */
export function createServer({ config, database, files, mailer, clock, logger }) {
  const io = createSocketServer({ pool: database.pool, logger });
  const context = { ...database, config, files, mailer, clock, logger, io, features };
  const authenticateToken = (accessToken) => authenticateAccessToken(context, accessToken);
  const { app, routes } = createHttpApp(context, authenticateToken);
  const { httpServer, startListening, drainRequests } = createHttpServer(app);
  io.attach(httpServer);
  registerSocketHandlers(context, authenticateToken);

  const stopCallbacks = [];

  /** Calls each feature's `start(context)`, which returns its stop function, and returns the port. */
  async function listen() {
    for (const feature of features) {
      if (feature.start) stopCallbacks.push(await feature.start(context));
    }
    return startListening(config);
  }

  async function startWorkers() {
    stopCallbacks.push(await startJobWorker(context), startPeriodicTasks(context));
  }

  /** Waits for requests and jobs in progress. The caller closes the database that it passed in. */
  async function close() {
    await drainRequests();
    await Promise.all(stopCallbacks.map((stop) => stop()));
    await io.close();
  }

  return { context, routes, httpServer, listen, startWorkers, close };
}
