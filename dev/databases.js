import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { OperatorError } from '../server/platform/errors.js';

// Debian's PostgreSQL accepts the OS user without a password only over its Unix socket.
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const localHost = existsSync(DEBIAN_SOCKET_DIRECTORY)
  ? encodeURIComponent(DEBIAN_SOCKET_DIRECTORY)
  : 'localhost';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@${localHost}/larkway_dev`;

/** Returns the URL of the database `name` on the same server as DATABASE_URL. */
export function getDatabaseUrl(name) {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

export async function runAdminQuery(text, values) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (error) {
    throw new OperatorError(
      `PostgreSQL is not usable (${error.message || error.code}): start it, or set DATABASE_URL to a role that can create databases.`
    );
  } finally {
    await client.end();
  }
}

export const createDatabase = (name, templateName = 'template1') =>
  runAdminQuery(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)}`
  );

export function dropDatabase(name) {
  const statement = `drop database if exists ${pg.escapeIdentifier(name)}`;
  // FORCE needs a superuser while autovacuum runs in the database. A plain drop stops autovacuum itself.
  return runAdminQuery(`${statement} with (force)`).catch(() => runAdminQuery(statement));
}
