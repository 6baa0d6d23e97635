import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http from 'node:http';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { after, before, describe, test } from 'node:test';
import { createApiClient } from '../../../dev/apiClient.js';
import { getDatabaseUrl } from '../../../dev/databases.js';
import { createProductionServer } from '../../../server/production.js';
import { waitUntil } from '../../support/assertions.js';
import { buildTestCollege } from '../../support/college.js';
import {
  runCollegeFileCommand,
  runInTemporaryDirectory,
  runProgram,
} from '../../support/commands.js';
import { createTestEnvironment } from '../../support/environment.js';
import { findFreeUdpPort } from '../../support/ports.js';
import { startSmtpServer } from '../../support/smtp.js';
import { createEmail, TEST_PASSWORD } from '../../support/users.js';

describe('npm run server, on an empty database', () => {
  const logEntries = [];
  const waitForLogEntry = (message) =>
    waitUntil(() => logEntries.find(({ msg }) => msg === message));
  let smtp, environment, removeEnvironment, child, closing, port, api;

  // A process manager signals the whole group: npm, its shell and the server.
  const sendSignal = (signal) => process.kill(-child.pid, signal);

  before(async () => {
    smtp = await startSmtpServer();
    ({ environment, removeEnvironment } = await createTestEnvironment());
    child = spawn('npm', ['run', '--silent', 'server'], {
      env: { ...process.env, ...environment, SMTP_URL: smtp.url, LOG_LEVEL: 'info' },
      stdio: ['ignore', 'pipe', 'inherit'],
      detached: true,
    });
    closing = once(child, 'close');
    createInterface(child.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));
    ({ port } = await waitForLogEntry('Server listening'));
    api = createApiClient(`http://127.0.0.1:${port}`);
  });

  after(async () => {
    if (child.stdout.readable) sendSignal('SIGKILL');
    await closing;
    await smtp.close();
    await removeEnvironment();
  });

  test('is healthy', async () => {
    assert.deepEqual(await api.get('/health'), { status: 'ok' });
  });

  test('accepts no login from dev/', async () => {
    for (const { email, password } of JSON.parse(await readFile('dev/accounts.json'))) {
      const { body } = await api.request('POST', '/auth/login', { email, password });
      assert.equal(body.error.code, 'invalid_credentials');
    }
  });

  test('mails a confirmation code over SMTP', async () => {
    const email = createEmail();
    await api.post('/auth/register', { email, password: TEST_PASSWORD });
    assert.match(await smtp.waitForCode(email), /^\d{6}$/);
  });

  test('serves the college that the operator applies', async () => {
    await runCollegeFileCommand(environment, 'apply', buildTestCollege());
    assert.equal((await api.get('/college')).name, 'Test College');
  });

  test('makes a second server on its port exit with one line', async () => {
    const settings = { ...environment, PORT: port, MEDIA_PORT: await findFreeUdpPort() };
    await assert.rejects(runProgram(process.execPath, ['server/main.js'], settings), {
      code: 1,
      stderr: `Port ${port} is in use: stop the program using it, or set PORT to a free port.\n`,
    });
  });

  test('finishes a request in progress after SIGTERM, then exits', async () => {
    const headers = { 'content-type': 'application/json', 'expect': '100-continue' };
    const request = http.request(`http://127.0.0.1:${port}/auth/register`, {
      method: 'POST',
      headers,
    });
    await once(request, 'continue');
    sendSignal('SIGTERM');
    await waitForLogEntry('Server draining');

    request.end(JSON.stringify({ email: createEmail(), password: TEST_PASSWORD }));
    const [response] = await once(request, 'response');
    await closing;
    assert.equal(response.statusCode, 201);
    assert.equal(logEntries.at(-1).msg, 'Server stopped');
  });
});

describe('starting', () => {
  let environment, removeEnvironment;
  before(async () => ({ environment, removeEnvironment } = await createTestEnvironment()));
  after(() => removeEnvironment());

  test('two servers at once migrates an empty database once', async (testContext) => {
    const servers = await Promise.all([
      createProductionServer(environment),
      createProductionServer(environment),
    ]);
    testContext.after(() => Promise.all(servers.map((server) => server.close())));
    const { entries } = JSON.parse(await readFile('server/migrations/meta/_journal.json'));
    const { rowCount } = await servers[0].context.pool.query('table drizzle.__drizzle_migrations');
    assert.equal(rowCount, entries.length);
  });

  test('without the database names DATABASE_URL in one line', async () => {
    const DATABASE_URL = getDatabaseUrl('larkway_test_missing');
    await assert.rejects(createProductionServer({ ...environment, DATABASE_URL }), {
      message: /^The database is not usable \(.*larkway_test_missing.*\): check DATABASE_URL.*$/,
    });
  });

  test('with an unusable files directory names FILES_DIR in one line', async () => {
    await assert.rejects(createProductionServer({ ...environment, FILES_DIR: 'package.json' }), {
      message: /^FILES_DIR must be a writable directory .*$/,
    });
  });
});

test('docs/openapi.json matches the declarations of the routes and socket events', () =>
  runInTemporaryDirectory(async (directory) => {
    const path = join(directory, 'openapi.json');
    await runProgram(process.execPath, ['server/describeApi.js', path]);
    const isCurrent = (await readFile(path)).equals(await readFile('docs/openapi.json'));
    assert.ok(isCurrent, 'docs/openapi.json is out of date: run "npm run api".');
  }));
