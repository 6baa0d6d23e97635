import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { createApiClient } from '../../../dev/apiClient.js';
import { createProductionServer } from '../../../server/production.js';
import { runInTemporaryDirectory, runProgram } from '../../support/commands.js';
import { createPageJpeg, uploadDocument } from '../../support/documents.js';
import { createTestEnvironment } from '../../support/environment.js';
import { startServerForFile } from '../../support/fileServer.js';
import { createApplicant } from '../../support/users.js';

const server = await startServerForFile();

/** Runs the first shell block under `heading` in the operator's manual. */
async function runDocumentedSteps(heading, environment) {
  const manual = await readFile('docs/operating.md', 'utf8');
  const [, script] = manual.split(`# ${heading}\n`)[1].match(/```sh\n(.*?)```/s);
  await runProgram('sh', ['-euc', script], environment);
}

/** Backs `server` up, restores it to a new database and directory, and returns the new server's URL. */
async function startRestoredServer(testContext) {
  const { environment, removeEnvironment } = await createTestEnvironment();
  let restoredServer = null;
  testContext.after(async () => {
    await restoredServer?.close();
    await removeEnvironment();
  });
  await runInTemporaryDirectory(async (directory) => {
    const BACKUP_DIR = join(directory, 'backup');
    await runDocumentedSteps('Back up', { ...server.environment, BACKUP_DIR });
    await runDocumentedSteps('Restore', { ...environment, BACKUP_DIR });
  });
  restoredServer = await createProductionServer(environment, server.clock);
  return `http://127.0.0.1:${await restoredServer.listen()}`;
}

test('the documented backup restores to a working college with every file', async (testContext) => {
  const applicant = await createApplicant(server, { stage: 'submitted' });
  const documents = [
    await uploadDocument(applicant, { type: 'photo_id', files: [await createPageJpeg()] }),
    await uploadDocument(applicant, { type: 'transcript' }),
  ];

  const url = await startRestoredServer(testContext);
  const { email, password } = applicant;
  const { accessToken } = await createApiClient(url).post('/auth/login', { email, password });
  const api = createApiClient(url, () => accessToken);

  const filePaths = documents.flatMap(({ id }) => [
    `/documents/${id}/file`,
    `/documents/${id}/thumbnail`,
  ]);
  for (const path of ['/application', '/documents', '/deadlines', ...filePaths]) {
    assert.deepEqual(await api.get(path), await applicant.api.get(path), path);
  }
  assert.equal((await uploadDocument({ api }, { type: 'aid_summary' })).status, 'uploaded');
});
