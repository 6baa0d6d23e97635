import { createServer } from './app.js';
import { systemClock } from './platform/clock.js';
import { readConfig } from './platform/config.js';
import { connectDatabase } from './platform/database/connection.js';
import { migrateDatabase } from './platform/database/migrate.js';
import { createFileStore } from './platform/files.js';
import { createLogger } from './platform/logger.js';
import { createSmtpMailer } from './platform/mail.js';

/** Builds the server from environment variables, on a migrated database, disk storage and SMTP. */
export async function createProductionServer(environment, clock = systemClock) {
  const config = readConfig(environment);
  const logger = createLogger(config.logLevel);
  const database = connectDatabase(config.databaseUrl, logger);
  await migrateDatabase(database);
  const files = createFileStore(config.filesDirectory);
  const mailer = createSmtpMailer(config);
  const server = createServer({ config, database, files, mailer, clock, logger });
  return {
    ...server,
    async close() {
      await server.close();
      await database.pool.end();
    },
  };
}
