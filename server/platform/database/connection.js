import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 10_000;

export function connectDatabase(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process, on checked-out clients too.
  const logConnectionError = (error) => logger.warn({ error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return { pool, db: drizzle({ client: pool, casing: 'snake_case' }) };
}
