import { createHash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { createServer } from '../server/app.js';
import { systemClock } from '../server/platform/clock.js';
import { runCommand } from '../server/platform/command.js';
import { readConfig } from '../server/platform/config.js';
import { connectDatabase } from '../server/platform/database/connection.js';
import { migrateDatabase } from '../server/platform/database/migrate.js';
import { createFileStore } from '../server/platform/files.js';
import { createLogger } from '../server/platform/logger.js';
import { allowLoopbackOrigins } from './cors.js';
import { DEV_DATABASE_URL } from './databases.js';
import { prepareDevDatabase } from './devDatabase.js';
import { createMailbox } from './mailbox.js';
import { assertPortAvailable } from './prerequisites.js';
import { loadSampleCollege } from './sample/index.js';
import { startWebServer } from './webServer.js';

const port = Number(process.env.PORT ?? 4000);
const webPort = Number(process.env.WEB_PORT ?? 5173);
const url = `http://127.0.0.1:${port}`;
const databaseName = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));

const DEFAULT_ENVIRONMENT = {
  DATABASE_URL: DEV_DATABASE_URL,
  PUBLIC_URL: url,
  // Constant, so that sessions survive a restart.
  TOKEN_SECRET: createHash('sha256').update(DEV_DATABASE_URL).digest('hex'),
  FILES_DIR: fileURLToPath(new URL(`../.dev/files/${databaseName}`, import.meta.url)),
  // Required by readConfig but unused: the mailbox replaces SMTP.
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'admissions@riverbend.example',
  MEDIA_PORT: String(port + 1),
  MEDIA_ADDRESS: '127.0.0.1',
  LOG_LEVEL: 'warn',
  USER_REQUESTS_PER_MINUTE: '1000000',
};

// On a port of its own, so that no client sees a half-loaded college or the backdated clock.
async function loadSampleData({ config, ...dependencies }) {
  const server = createServer({ ...dependencies, config: { ...config, port: 0 } });
  const privatePort = await server.listen();
  await loadSampleCollege({ context: server.context, url: `http://127.0.0.1:${privatePort}` });
  await server.close();
}

await runCommand(async () => {
  const config = readConfig({ ...DEFAULT_ENVIRONMENT, ...process.env, HOST: '127.0.0.1' });
  await assertPortAvailable(port, 'PORT');
  await assertPortAvailable(webPort, 'WEB_PORT');
  const markDatabaseComplete = await prepareDevDatabase(databaseName);

  const logger = createLogger(config.logLevel);
  const database = connectDatabase(config.databaseUrl, logger);
  await migrateDatabase(database);
  const mailer = createMailbox();
  const files = createFileStore(config.filesDirectory);
  const dependencies = { config, database, files, mailer, clock: systemClock, logger };
  await loadSampleData(dependencies);
  await markDatabaseComplete();

  const server = createServer(dependencies);
  allowLoopbackOrigins(server.httpServer);
  await server.listen();
  await server.startWorkers();
  const webServer = await startWebServer({ port: webPort, serverUrl: url, mailbox: mailer });

  let shutdown = null;
  async function stopEverything() {
    await Promise.all([webServer.close(), server.close()]);
    await database.pool.end();
    process.exit(0);
  }
  // npm forwards Ctrl-C, so the signal can arrive twice.
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (shutdown ??= stopEverything()));
  console.log(
    `Larkway is running at http://127.0.0.1:${webPort} (API on port ${port}). Ctrl-C stops it.`
  );
});
