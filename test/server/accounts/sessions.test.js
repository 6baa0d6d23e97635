import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@larkway/domain/time';
import { createApiClient } from '../../../dev/apiClient.js';
import { assertRefusal } from '../../support/assertions.js';
import { startServerForFile } from '../../support/fileServer.js';
import { connectSocket, waitForEvent } from '../../support/socket.js';
import { createEmail, createUser } from '../../support/users.js';

const server = await startServerForFile();

const requestLogin = (email, password) =>
  server.anonymous.request('POST', '/auth/login', { email, password });
const requestRefresh = ({ refreshToken }) =>
  server.anonymous.request('POST', '/auth/refresh', { refreshToken });
const requestMe = ({ accessToken }) =>
  createApiClient(server.url, () => accessToken).request('GET', '/me');

async function logInNewUser() {
  const user = await createUser(server);
  return (await requestLogin(user.email, user.password)).body;
}

test('login ignores case and surrounding spaces in the email', async () => {
  const user = await createUser(server);
  const response = await requestLogin(` ${user.email.toUpperCase()} `, user.password);
  assert.equal(response.body.user.id, user.id);
});

test('a wrong password and an unknown email get the same response', async () => {
  const user = await createUser(server);
  const wrongPassword = await requestLogin(user.email, 'not the password');
  const unknownEmail = await requestLogin(createEmail(), 'not the password');
  assertRefusal(wrongPassword, 401, 'invalid_credentials');
  assert.deepEqual(unknownEmail.body, wrongPassword.body);
});

test('the eleventh password attempt for one email is rate limited', async () => {
  const user = await createUser(server);
  for (let attempt = 0; attempt < 10; attempt += 1) await requestLogin(user.email, 'wrong');
  assertRefusal(await requestLogin(user.email, user.password), 429, 'rate_limited');
});

test('a class of 40 behind one IP address can register at once', async () => {
  const responses = await Promise.all(
    Array.from({ length: 40 }, () =>
      server.anonymous.request('POST', '/auth/register', {
        email: createEmail(),
        password: 'long enough words',
      })
    )
  );
  assert.deepEqual([...new Set(responses.map((response) => response.status))], [201]);
});

test('an access token expires after 15 minutes', async () => {
  const tokens = await logInNewUser();
  server.clock.advance(14 * MINUTE_MS);
  assert.equal((await requestMe(tokens)).status, 200);
  server.clock.advance(MINUTE_MS);
  assertRefusal(await requestMe(tokens), 401, 'unauthorized');
});

test('a refresh token expires after 90 days', async () => {
  const tokens = await logInNewUser();
  server.clock.advance(90 * DAY_MS);
  assertRefusal(await requestRefresh(tokens), 401, 'unauthorized');
});

test('a refresh token is not an access token', async () => {
  const { refreshToken } = await logInNewUser();
  assertRefusal(await requestMe({ accessToken: refreshToken }), 401, 'unauthorized');
});

test('a refresh token can be retried until its successor is used', async () => {
  const tokens = await logInNewUser();
  await requestRefresh(tokens);
  const retry = await requestRefresh(tokens);
  assert.equal((await requestMe(retry.body)).status, 200);
});

test('reusing a refresh token after its successor was used ends the session', async () => {
  const first = await logInNewUser();
  const second = (await requestRefresh(first)).body;
  const third = (await requestRefresh(second)).body;
  assertRefusal(await requestRefresh(first), 401, 'unauthorized');
  assertRefusal(await requestMe(third), 401, 'unauthorized');
});

test('logout revokes the access token at once', async () => {
  const user = await createUser(server);
  await user.api.post('/auth/logout');
  assertRefusal(await user.api.request('GET', '/me'), 401, 'unauthorized');
});

test("logout disconnects the session's socket", async () => {
  const user = await createUser(server);
  const disconnectReason = waitForEvent(await connectSocket(server, user), 'disconnect');
  await user.api.post('/auth/logout');
  assert.equal(await disconnectReason, 'io server disconnect');
});

test('a socket handshake with an invalid token is refused', async () => {
  await assert.rejects(
    connectSocket(server, { getAccessToken: () => 'invalid' }),
    (error) => error.data.code === 'unauthorized'
  );
});
