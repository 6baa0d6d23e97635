import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { describe, test } from 'node:test';
import { MAX_DOCUMENT_BYTES } from '@larkway/domain/documentFiles';
import { sql } from 'drizzle-orm';
import { runAdminQuery } from '../../../dev/databases.js';
import { addressLimit } from '../../../server/features/accounts/limits.js';
import { runTransaction } from '../../../server/platform/database/transaction.js';
import { assertRefusal, waitUntil } from '../../support/assertions.js';
import { uploadDocument } from '../../support/documents.js';
import { startServerForFile } from '../../support/fileServer.js';
import { readLatestCode } from '../../support/mail.js';
import { startPeerServer } from '../../support/server.js';
import { createApplicant, createEmail, createUser, TEST_PASSWORD } from '../../support/users.js';

const logLines = [];
const server = await startServerForFile({
  logDestination: { write: (line) => logLines.push(line) },
});
const { pool } = server.context;

async function startConfiguredServer(testContext, settings) {
  const peer = await startPeerServer({
    ...server,
    environment: { ...server.environment, ...settings },
  });
  testContext.after(() => peer.stop());
  return peer;
}

describe('metrics', () => {
  const METRICS_TOKEN = randomBytes(32).toString('hex');
  const requestMetrics = ({ anonymous }, token) =>
    anonymous.request('GET', '/metrics', undefined, { authorization: `Bearer ${token}` });

  test('do not exist without METRICS_TOKEN', async () => {
    assertRefusal(await requestMetrics(server, 'undefined'), 404, 'not_found');
  });

  test('are hidden from the public and from staff', async (testContext) => {
    const peer = await startConfiguredServer(testContext, { METRICS_TOKEN });
    const advisor = await createUser(peer, { role: 'advisor' });
    assertRefusal(await peer.anonymous.request('GET', '/metrics'), 404, 'not_found');
    assertRefusal(await advisor.api.request('GET', '/metrics'), 404, 'not_found');
  });

  test('count requests and queued jobs', async (testContext) => {
    const peer = await startConfiguredServer(testContext, { METRICS_TOKEN });
    await server.runJobs();
    await peer.anonymous.post('/auth/register', { email: createEmail(), password: TEST_PASSWORD });
    const text = String((await requestMetrics(peer, METRICS_TOKEN)).body);
    assert.match(text, /_count\{method="POST",route="\/auth\/register",status="20\d"\} 1$/m);
    assert.match(text, /^larkway_jobs\{state="waiting"\} 1$/m);
  });
});

test('a user over the request limit is refused, and others are not', async (testContext) => {
  const peer = await startConfiguredServer(testContext, { USER_REQUESTS_PER_MINUTE: '60' });
  const [user, otherUser] = [await createUser(peer), await createUser(peer)];
  await Promise.all(Array.from({ length: 60 }, () => user.api.request('GET', '/me')));
  assertRefusal(await user.api.request('GET', '/me'), 429, 'rate_limited');
  assert.equal((await otherUser.api.request('GET', '/me')).status, 200);
});

test('the request timeout allows the largest upload at 20 kB/s', () => {
  const uploadMs = (MAX_DOCUMENT_BYTES / 20_000) * 1000;
  assert.ok(server.httpServer.requestTimeout > uploadMs);
});

describe('the client address', () => {
  // Documentation addresses, which appear only in a header.
  const [LIMITED_ADDRESS, OTHER_ADDRESS] = ['203.0.113.1', '203.0.113.2'];

  async function isLimited({ anonymous }, forwardedFor) {
    await pool.query('delete from rate_limits');
    await addressLimit.consume(server.context, LIMITED_ADDRESS);
    await pool.query('update rate_limits set points = 1000000');
    const headers = { 'x-forwarded-for': forwardedFor };
    const body = { email: createEmail() };
    return (await anonymous.request('POST', '/auth/forgot-password', body, headers)).status === 429;
  }

  test('is the one that a trusted proxy forwards', async () => {
    assert.equal(await isLimited(server, LIMITED_ADDRESS), true);
    assert.equal(await isLimited(server, OTHER_ADDRESS), false);
  });

  test('is not the one that the client sent to the proxy', async () => {
    assert.equal(await isLimited(server, `${OTHER_ADDRESS}, ${LIMITED_ADDRESS}`), true);
  });

  test('is not taken from an untrusted sender', async (testContext) => {
    const peer = await startConfiguredServer(testContext, { TRUSTED_PROXIES: OTHER_ADDRESS });
    assert.equal(await isLimited(peer, LIMITED_ADDRESS), false);
  });
});

describe('the log', () => {
  async function captureLog(callback) {
    logLines.length = 0;
    await callback();
    return logLines.join('');
  }

  function assertAbsent(log, values) {
    for (const value of values) assert.ok(!log.includes(value), `The log holds ${value}`);
  }

  test('holds no password, token, code, email or client address', async () => {
    const credentials = { email: createEmail(), password: TEST_PASSWORD };
    const secrets = [...Object.values(credentials), '127.0.0.1'];
    const log = await captureLog(async () => {
      const { accessToken, refreshToken } = await server.anonymous.post(
        '/auth/register',
        credentials
      );
      await server.anonymous.get('/me', undefined, { authorization: `Bearer ${accessToken}` });
      await server.anonymous.post('/auth/refresh', { refreshToken });
      secrets.push(
        accessToken,
        refreshToken,
        `"${await readLatestCode(server, credentials.email)}"`
      );
    });
    assert.match(log, /"route":"\/auth\/refresh"/);
    assertAbsent(log, secrets);
  });

  test('holds no search text, file name, id or feed token', async () => {
    const applicant = await createApplicant(server);
    const log = await captureLog(async () => {
      await applicant.api.get('/people?q=Lindqvist');
      await uploadDocument(applicant, { fileName: 'passport.pdf' });
      await applicant.api.request('GET', `/applicants/${applicant.id}`);
      await server.anonymous.request('GET', '/calendar/feeds/private-token/larkway.ics');
      await server.anonymous.request('GET', '/unknown/private-token');
    });
    assert.match(log, /"route":"\/people"/);
    assertAbsent(log, ['Lindqvist', 'passport', applicant.id, 'private-token']);
  });

  test("names a failed query's constraint without its parameters", async () => {
    const user = await createUser(server);
    await pool.query("alter table users add constraint test_failure check (legal_name <> 'Zed')");
    const log = await captureLog(() => user.api.request('PATCH', '/me', { legalName: 'Zed' }));
    assert.match(log, /"constraint":"test_failure"/);
    assertAbsent(log, ['Zed', user.email, user.id]);
  });

  test('names a failed mail job without its recipient', async (testContext) => {
    const email = createEmail();
    testContext.mock.method(server.mailbox, 'sendMail', async ({ to }) => {
      throw new Error(`550 No such user: ${to}`);
    });
    await server.anonymous.post('/auth/register', { email, password: TEST_PASSWORD });
    const log = await captureLog(() => server.runJobs());
    assert.match(log, /"job":"sendCodeMail"/);
    assertAbsent(log, [email]);
  });
});

describe('losing the database', () => {
  const databaseName = new URL(server.environment.DATABASE_URL).pathname.slice(1);

  async function runDuringOutage(callback) {
    await runAdminQuery(`alter database ${databaseName} allow_connections false`);
    try {
      await runAdminQuery(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
        [databaseName]
      );
      await callback();
    } finally {
      await runAdminQuery(`alter database ${databaseName} allow_connections true`);
    }
  }

  test('answers 503 with Retry-After, and the retry succeeds', async () => {
    const user = await createUser(server);
    const sendRequest = () => user.api.request('PATCH', '/me', { preferredName: 'Mari' });
    await runDuringOutage(async () => {
      const response = await sendRequest();
      assertRefusal(response, 503, 'unavailable');
      assert.equal(response.headers.get('retry-after'), '2');
    });
    await waitUntil(async () => (await sendRequest()).status === 200);
  });

  test('fails the health check', () =>
    runDuringOutage(async () => {
      assertRefusal(await server.anonymous.request('GET', '/health'), 503, 'unavailable');
    }));

  test('returns the connection to the pool when BEGIN fails', async (testContext) => {
    await waitUntil(async () => (await server.anonymous.request('GET', '/health')).status === 200);
    const client = await pool.connect();
    const release = testContext.mock.method(client, 'release');
    await client.end();
    const context = { ...server.context, pool: { connect: async () => client } };
    await assert.rejects(runTransaction(context, ({ db }) => db.execute(sql`select 1`)));
    assert.equal(release.mock.callCount(), 1);
  });
});
