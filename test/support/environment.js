import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases.js';
import { findFreeUdpPort } from './ports.js';

export const createDatabaseName = () => `larkway_test_${randomBytes(8).toString('hex')}`;

/**
 * Creates a files directory and a database, which is empty without `templateName`.
 * Returns their settings and a function that removes them.
 */
export async function createTestEnvironment(templateName) {
  const databaseName = createDatabaseName();
  await createDatabase(databaseName, templateName);
  const filesDirectory = await mkdtemp(join(tmpdir(), 'larkway-files-'));
  return {
    environment: {
      DATABASE_URL: getDatabaseUrl(databaseName),
      PORT: '0',
      PUBLIC_URL: 'https://college.test',
      TOKEN_SECRET: randomBytes(32).toString('hex'),
      FILES_DIR: filesDirectory,
      SMTP_URL: 'smtp://127.0.0.1:0',
      MAIL_FROM: 'admissions@college.test',
      MEDIA_ADDRESS: '127.0.0.1',
      MEDIA_PORT: String(await findFreeUdpPort()),
      LOG_LEVEL: 'error',
      USER_REQUESTS_PER_MINUTE: '1000000',
    },
    async removeEnvironment() {
      await dropDatabase(databaseName);
      await rm(filesDirectory, { recursive: true, force: true });
    },
  };
}
