import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { assertRefusal } from '../../support/assertions.js';
import { startServerForFile } from '../../support/fileServer.js';
import { createStudentWithAllRecords, PRIVATE_TEXT } from '../../support/scenario.js';
import { connectSocket, waitForEvent } from '../../support/socket.js';
import { createUser, getInstructor } from '../../support/users.js';

const server = await startServerForFile();

const requestDeletion = (user, password = user.password) =>
  user.api.request('DELETE', '/me', { password });

/** Searches every row of every table, the job queue's included. */
async function listTablesMatching(pattern) {
  const { pool } = server.context;
  const { rows: tables } = await pool.query(
    "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname not in ('pg_catalog', 'information_schema')"
  );
  const results = await Promise.all(
    tables.map(({ name }) => pool.query(`select from ${name} t where t::text ~* $1`, [pattern]))
  );
  return tables.filter((_, index) => results[index].rowCount > 0).map(({ name }) => name);
}

async function listStoredFiles() {
  const entries = await readdir(server.environment.FILES_DIR, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

test('no table and no file holds anything of a deleted account', async () => {
  const profile = {
    legalName: 'Zephyrine Quillfeather',
    preferredName: 'Zeffy',
    phone: '3125559876',
  };
  const { student } = await createStudentWithAllRecords(server, profile);
  await server.anonymous.post('/auth/forgot-password', { email: student.email });
  const pattern = [
    'Zephyrine',
    'Quillfeather',
    'Zeffy',
    student.email,
    student.phone,
    PRIVATE_TEXT,
  ].join('|');
  assert.notDeepEqual(await listTablesMatching(pattern), []);
  assert.notDeepEqual(await listStoredFiles(), []);

  await requestDeletion(student);
  await server.runJobs();

  assert.deepEqual(await listTablesMatching(pattern), []);
  assert.deepEqual(await listStoredFiles(), []);
});

test('deleting an account requires its password', async () => {
  assertRefusal(await requestDeletion(await createUser(server), 'wrong'), 403, 'wrong_password');
});

test('deleting an account disconnects its sockets', async () => {
  const user = await createUser(server);
  const disconnection = waitForEvent(await connectSocket(server, user), 'disconnect');
  await requestDeletion(user);
  assert.equal(await disconnection, 'io server disconnect');
});

test('the refresh token of a deleted account is refused with account_deleted', async () => {
  const user = await createUser(server);
  const { email, password } = user;
  const { refreshToken } = await server.anonymous.post('/auth/login', { email, password });
  await requestDeletion(user);
  const response = await server.anonymous.request('POST', '/auth/refresh', { refreshToken });
  assertRefusal(response, 401, 'account_deleted');
});

test('an instructor who has courses cannot delete their account', async () => {
  assertRefusal(await requestDeletion(await getInstructor(server)), 409, 'instructor_has_courses');
});
