import { runOnce } from 'graphile-worker';
import { createApiClient } from '../../dev/apiClient.js';
import { allowLoopbackOrigins } from '../../dev/cors.js';
import { createMailbox } from '../../dev/mailbox.js';
import { createServer } from '../../server/app.js';
import { readConfig } from '../../server/platform/config.js';
import { connectDatabase } from '../../server/platform/database/connection.js';
import { migrateDatabase } from '../../server/platform/database/migrate.js';
import { createFileStore } from '../../server/platform/files.js';
import { runPeriodicTasks } from '../../server/platform/jobs/periodic.js';
import { createWorkerOptions } from '../../server/platform/jobs/worker.js';
import { createLogger } from '../../server/platform/logger.js';
import { createTestClock } from './clock.js';
import { applyTestCollege, TEST_START_TIME } from './college.js';
import { createTestEnvironment } from './environment.js';
import { findFreeUdpPort } from './ports.js';

async function launchServer({ environment, clock, mailbox, logDestination }) {
  const config = readConfig(environment);
  const logger = createLogger(logDestination ? 'info' : config.logLevel, logDestination);
  const database = connectDatabase(config.databaseUrl, logger);
  await migrateDatabase(database);
  const files = createFileStore(config.filesDirectory);
  const server = createServer({ config, database, files, mailer: mailbox, clock, logger });
  allowLoopbackOrigins(server.httpServer);
  const port = await server.listen();
  const url = `http://127.0.0.1:${port}`;

  return {
    context: server.context,
    routes: server.routes,
    httpServer: server.httpServer,
    environment: { ...environment, PORT: String(port) },
    url,
    clock,
    mailbox,
    anonymous: createApiClient(url),
    runPeriodicTasks: () => runPeriodicTasks(server.context),
    /** Runs every queued job now, delayed ones included. No worker runs otherwise. */
    async runJobs() {
      await database.pool.query(
        'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())'
      );
      await runOnce(createWorkerOptions(server.context));
    },
    async stop() {
      const closing = server.close();
      server.httpServer.closeAllConnections();
      await closing;
      await database.pool.end();
    },
  };
}

/** Starts a server on its own database, with the test college applied. `close()` removes everything. */
export async function startTestServer({ hasCollege = true, editCollege, logDestination } = {}) {
  const { environment, removeEnvironment } = await createTestEnvironment(
    process.env.LARKWAY_TEMPLATE_DATABASE
  );
  const clock = createTestClock(TEST_START_TIME);
  const server = await launchServer({
    environment,
    clock,
    mailbox: createMailbox(),
    logDestination,
  });
  if (hasCollege) await applyTestCollege(server, editCollege);

  return Object.assign(server, {
    /** Stops the server and starts it again on the same port, database and files. */
    async restart() {
      await server.stop();
      Object.assign(server, await launchServer(server));
    },
    async close() {
      await server.stop();
      await removeEnvironment();
    },
  });
}

/** Starts another server on the database, files, clock and mailbox of `server`. End it with `stop()`. */
export const startPeerServer = async (server) =>
  launchServer({
    ...server,
    environment: { ...server.environment, PORT: '0', MEDIA_PORT: String(await findFreeUdpPort()) },
  });
