import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { silentWorkerLogger } from '../jobs/worker.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations. An advisory lock serializes servers that start at the same time. */
export async function migrateDatabase({ pool }) {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('larkway_migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool, logger: silentWorkerLogger });
  } finally {
    // Destroying the connection releases the lock, even after a failed migration.
    client.release(true);
  }
}
