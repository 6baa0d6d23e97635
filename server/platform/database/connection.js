import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

const POOL_SIZE = 12;
const CONNECTION_TIMEOUT_MS = 10_000;

// SQLSTATE 08 is a connection failure, 57P0 a shutdown, 53300 a full server, 55000 a closed database.
const CONNECTION_SQLSTATE_PATTERN = /^(08|57P0|53300|55000)/;
const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
const CONNECTION_SYSCALLS = ['connect', 'getaddrinfo'];
// pg's own connection errors have no code.
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** True if a query failed because the database was unreachable, so that a retry can succeed. */
export function isConnectionError(error) {
  const { code, syscall, message } = error.cause ?? error;
  return (
    CONNECTION_SQLSTATE_PATTERN.test(code) ||
    SOCKET_ERROR_CODES.includes(code) ||
    CONNECTION_SYSCALLS.includes(syscall) ||
    DRIVER_MESSAGE_PATTERN.test(message)
  );
}

/** `client` is a pg pool or one of its clients. */
export const createQueryBuilder = (client) => drizzle({ client, casing: 'snake_case' });

export function connectDatabase(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Detects a database host that disappears without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process, on checked-out clients too.
  const logConnectionError = (error) => logger.warn({ error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return { pool, db: createQueryBuilder(pool) };
}
