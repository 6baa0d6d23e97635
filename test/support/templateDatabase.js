import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases.js';
import { connectDatabase } from '../../server/platform/database/connection.js';
import { migrateDatabase } from '../../server/platform/database/migrate.js';
import { createLogger } from '../../server/platform/logger.js';
import { createDatabaseName } from './environment.js';

/**
 * Migrates one database, which startTestServer copies in child processes, because copying is much
 * faster than migrating. Returns a function that drops it.
 */
export async function createTemplateDatabase() {
  const name = createDatabaseName();
  await createDatabase(name);
  const database = connectDatabase(getDatabaseUrl(name), createLogger('error'));
  await migrateDatabase(database);
  await database.pool.end();
  process.env.LARKWAY_TEMPLATE_DATABASE = name;
  return () => dropDatabase(name);
}
