import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@larkway/domain/time';
import { createApiClient } from '../../../dev/apiClient.js';
import { inviteStaff } from '../../../server/features/accounts/invitations.js';
import { assertRefusal } from '../../support/assertions.js';
import { startServerForFile } from '../../support/fileServer.js';
import { readLatestCode } from '../../support/mail.js';
import { createEmail, createUser, TEST_PASSWORD } from '../../support/users.js';

const NEW_PASSWORD = 'another long password';

const server = await startServerForFile();

async function registerUnconfirmedUser() {
  const credentials = { email: createEmail(), password: TEST_PASSWORD };
  const { accessToken, user } = await server.anonymous.post('/auth/register', credentials);
  return { ...user, api: createApiClient(server.url, () => accessToken) };
}

async function requestResetCode({ email }) {
  await server.anonymous.post('/auth/forgot-password', { email });
  return readLatestCode(server, email);
}

const requestReset = ({ email }, code, fields) =>
  server.anonymous.request('POST', '/auth/reset-password', {
    email,
    code,
    password: NEW_PASSWORD,
    ...fields,
  });

async function acceptNewInvitation(email, role) {
  await server.runJobs();
  await inviteStaff(server.context, email, role);
  const code = await readLatestCode(server, email);
  return server.anonymous.request('POST', '/auth/accept-invitation', {
    email,
    code,
    password: NEW_PASSWORD,
  });
}

test('registering cannot choose a role', async () => {
  const response = await server.anonymous.request('POST', '/auth/register', {
    email: createEmail(),
    password: TEST_PASSWORD,
    role: 'advisor',
  });
  assert.deepEqual(response.body.error.fields, { role: 'unknown_field' });
});

test('an email cannot be registered twice in different letter case', async () => {
  const { email } = await createUser(server);
  const response = await server.anonymous.request('POST', '/auth/register', {
    email: email.toUpperCase(),
    password: TEST_PASSWORD,
  });
  assertRefusal(response, 409, 'email_taken');
});

test('the mailed code confirms the email, even when typed with a space', async () => {
  const user = await registerUnconfirmedUser();
  const code = await readLatestCode(server, user.email);
  const confirmedUser = await user.api.post('/me/email/confirm', {
    code: `${code.slice(0, 3)} ${code.slice(3)}`,
  });
  assert.equal(confirmedUser.emailConfirmed, true);
});

test('repeating an email confirmation succeeds', async () => {
  const user = await registerUnconfirmedUser();
  const code = await readLatestCode(server, user.email);
  await user.api.post('/me/email/confirm', { code });
  assert.equal((await user.api.request('POST', '/me/email/confirm', { code })).status, 200);
});

test('an email and a code pasted with direction marks are accepted', async () => {
  const user = await createUser(server);
  const code = await requestResetCode(user);
  const response = await requestReset({ email: `\u202a${user.email}\u202c` }, `\u200e${code}`);
  assert.equal(response.status, 200);
});

test('a reset request for an unknown email succeeds like any other', async () => {
  const response = await server.anonymous.request('POST', '/auth/forgot-password', {
    email: createEmail(),
  });
  assert.equal(response.status, 204);
});

test('a reset replaces the password', async () => {
  const user = await createUser(server);
  await requestReset(user, await requestResetCode(user));
  const session = await server.anonymous.post('/auth/login', {
    email: user.email,
    password: NEW_PASSWORD,
  });
  assert.equal(session.user.id, user.id);
});

test('a reset ends existing sessions', async () => {
  const user = await createUser(server);
  await requestReset(user, await requestResetCode(user));
  assertRefusal(await user.api.request('GET', '/me'), 401, 'unauthorized');
});

test('a code works once', async () => {
  const user = await createUser(server);
  const code = await requestResetCode(user);
  const responses = await Promise.all([requestReset(user, code), requestReset(user, code)]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400]);
});

test('a reset code expires after an hour', async () => {
  const user = await createUser(server);
  const code = await requestResetCode(user);
  server.clock.advance(HOUR_MS);
  assertRefusal(await requestReset(user, code), 400, 'invalid_code');
});

test('five wrong attempts invalidate a code', async () => {
  const user = await createUser(server);
  const code = await requestResetCode(user);
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let attempt = 0; attempt < 5; attempt += 1) await requestReset(user, wrongCode);
  assertRefusal(await requestReset(user, code), 400, 'invalid_code');
});

test("resetting an unconfirmed account requires the profile's date of birth", async () => {
  const user = await registerUnconfirmedUser();
  await user.api.patch('/me', { dob: '1992-03-04' });
  await server.runJobs();
  const code = await requestResetCode(user);
  assertRefusal(await requestReset(user, code), 400, 'dob_required');
  assertRefusal(await requestReset(user, code, { dob: '1992-04-03' }), 400, 'dob_mismatch');
  assert.equal((await requestReset(user, code, { dob: '1992-03-04' })).status, 200);
});

test('changing the email makes it unconfirmed', async () => {
  const user = await createUser(server);
  const updatedUser = await user.api.post('/me/email', {
    email: createEmail(),
    password: user.password,
  });
  assert.equal(updatedUser.emailConfirmed, false);
});

test('changing the email requires the password', async () => {
  const user = await createUser(server);
  assertRefusal(
    await user.api.request('POST', '/me/email', { email: createEmail(), password: 'wrong' }),
    403,
    'wrong_password'
  );
});

test('changing the email invalidates codes sent to the old one', async () => {
  const user = await createUser(server);
  const code = await requestResetCode(user);
  await user.api.post('/me/email', { email: createEmail(), password: user.password });
  assertRefusal(await requestReset(user, code), 400, 'invalid_code');
});

test('changing the password ends the other sessions only', async () => {
  const user = await createUser(server);
  const { refreshToken } = await server.anonymous.post('/auth/login', {
    email: user.email,
    password: user.password,
  });
  await user.api.post('/me/password', { password: user.password, newPassword: NEW_PASSWORD });
  assertRefusal(
    await server.anonymous.request('POST', '/auth/refresh', { refreshToken }),
    401,
    'unauthorized'
  );
  assert.equal((await user.api.get('/me')).id, user.id);
});

test('a password change whose response was lost succeeds on the retry', async () => {
  const user = await createUser(server);
  const change = { password: user.password, newPassword: NEW_PASSWORD };
  await user.api.post('/me/password', change);
  assert.equal((await user.api.request('POST', '/me/password', change)).status, 204);
});

test('a password change with a wrong current password is refused', async () => {
  const user = await createUser(server);
  const change = { password: 'not the password', newPassword: NEW_PASSWORD };
  assertRefusal(await user.api.request('POST', '/me/password', change), 403, 'wrong_password');
});

test('an invitation code creates an account with the invited role', async () => {
  const response = await acceptNewInvitation(createEmail(), 'instructor');
  assert.equal(response.body.user.role, 'instructor');
});

test('an invitation promotes an account whose email is confirmed', async () => {
  const user = await createUser(server);
  const { body } = await acceptNewInvitation(user.email, 'advisor');
  assert.deepEqual([body.user.id, body.user.role], [user.id, 'advisor']);
});

test('an invitation does not promote an account whose email is unconfirmed', async () => {
  const user = await registerUnconfirmedUser();
  assertRefusal(await acceptNewInvitation(user.email, 'advisor'), 409, 'email_unconfirmed');
});
