import { access, constants } from 'node:fs/promises';
import { createServer } from './app.js';
import { systemClock } from './platform/clock.js';
import { readConfig } from './platform/config.js';
import { connectDatabase } from './platform/database/connection.js';
import { migrateDatabase } from './platform/database/migrate.js';
import { OperatorError } from './platform/errors.js';
import { createFileStore } from './platform/files.js';
import { createLogger } from './platform/logger.js';
import { createSmtpMailer } from './platform/mail.js';

async function openDatabase(databaseUrl, logger) {
  const database = connectDatabase(databaseUrl, logger);
  try {
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.pool.end();
    // Drizzle wraps the driver's error, and Node's error for a multi-address host has no message.
    const { message, code } = error.cause ?? error;
    throw new OperatorError(
      `The database is not usable (${message || code}): check DATABASE_URL and that PostgreSQL is running.`
    );
  }
}

async function openFileStore(directory) {
  try {
    const files = createFileStore(directory);
    await access(directory, constants.W_OK);
    return files;
  } catch (error) {
    throw new OperatorError(`FILES_DIR must be a writable directory (${error.message}).`);
  }
}

/** Builds the server from environment variables, on a migrated database, disk storage and SMTP. */
export async function createProductionServer(environment, clock = systemClock) {
  const config = readConfig(environment);
  const logger = createLogger(config.logLevel);
  const files = await openFileStore(config.filesDirectory);
  const database = await openDatabase(config.databaseUrl, logger);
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
