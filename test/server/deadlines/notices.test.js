import assert from 'node:assert/strict';
import { test } from 'node:test';
import { UNDO_WINDOW_MS } from '@larkway/domain/documents';
import { eq } from 'drizzle-orm';
import { createNotices } from '../../../server/features/notices/service.js';
import { deviceTokens } from '../../../server/features/notices/tables.js';
import { listNoticeMail, listNotices } from '../../support/deadlines.js';
import { rejectDocument, uploadDocument } from '../../support/documents.js';
import { startServerForFile } from '../../support/fileServer.js';
import { connectSocket, waitForEvent } from '../../support/socket.js';
import {
  createApplicant,
  createStudent,
  createUser,
  getAdvisor,
  getInstructor,
} from '../../support/users.js';

const server = await startServerForFile();
const advisor = await getAdvisor(server);

const sendNotice = (user, kind = 'aid_updated') =>
  createNotices(server.context, [user.id], { kind, link: 'aid' });
const countUnread = async (user) => (await user.api.get('/notices/summary')).unreadNoticeCount;
const countDeviceTokens = (user) =>
  server.context.db.$count(deviceTokens, eq(deviceTokens.userId, user.id));

async function createRejection(overrides) {
  const applicant = await createApplicant(server, overrides);
  const document = await uploadDocument(applicant);
  await rejectDocument(advisor, document);
  return { applicant, document };
}

async function readDecisionMail(status) {
  const applicant = await createApplicant(server, { stage: 'under_review' });
  await advisor.api.post(`/applicants/${applicant.id}/decision`, { status });
  const [{ subject, text }] = await listNoticeMail(server, applicant);
  return { subject, text };
}

test("a document's notice names it in the user's language and opens it", async () => {
  const { applicant, document } = await createRejection({ language: 'es' });
  const [{ params, link }] = await listNotices(applicant, 'document_rejected');
  assert.deepEqual([params.title, link], ['Identificación', `documents/${document.requirementId}`]);
});

test('mail about a document waits until Undo has passed', async () => {
  const { applicant } = await createRejection();
  assert.equal((await listNoticeMail(server, applicant)).length, 0);
  server.clock.advance(UNDO_WINDOW_MS);
  assert.equal((await listNoticeMail(server, applicant)).length, 1);
});

test('Undo removes the notice and its mail', async () => {
  const { applicant, document } = await createRejection();
  await advisor.api.post(`/documents/${document.id}/reopen`);
  server.clock.advance(UNDO_WINDOW_MS);
  assert.deepEqual(await listNoticeMail(server, applicant), []);
  assert.deepEqual(await listNotices(applicant), []);
});

test('mail about a rejection names neither the person, the document nor the reason', async () => {
  const { applicant } = await createRejection();
  server.clock.advance(UNDO_WINDOW_MS);
  const [{ subject, text }] = await listNoticeMail(server, applicant);
  assert.doesNotMatch(subject + text, /Marisol|photo ID|reject|cut off/i);
});

test('the mail for an offer is the same as for a decline', async () => {
  assert.deepEqual(await readDecisionMail('offered'), await readDecisionMail('declined'));
});

test('a withdrawal is reported to the advisor who handled the applicant', async () => {
  const applicant = await createApplicant(server, { stage: 'under_review' });
  await applicant.api.post('/application/withdraw');
  const [{ params, link }] = await listNotices(advisor, 'applicant_withdrew');
  assert.deepEqual([params.name, link], [applicant.legalName, `applicants/${applicant.id}`]);
});

test('a withdrawal is not reported to an advisor who only viewed the applicant', async () => {
  const applicant = await createApplicant(server);
  const viewer = await createUser(server, { role: 'advisor' });
  await viewer.api.get(`/applicants/${applicant.id}`);
  await applicant.api.post('/application/withdraw');
  assert.deepEqual(await listNotices(viewer), []);
});

test('an instructor is told of a new student by display name', async () => {
  const instructor = await getInstructor(server);
  await createStudent(server, { preferredName: 'Mari' });
  const [{ params }] = await listNotices(instructor, 'student_joined');
  assert.deepEqual(params, { name: 'Mari', title: 'College Algebra' });
});

test('deleting an account deletes the notices about it', async () => {
  const student = await createStudent(server);
  const hasNotice = async () =>
    (await listNotices(advisor)).some(({ link }) => link === `applicants/${student.id}`);
  assert.equal(await hasNotice(), true);
  await student.api.delete('/me', { password: student.password });
  assert.equal(await hasNotice(), false);
});

test('marking notices read leaves a newer one unread', async () => {
  const user = await createUser(server);
  await sendNotice(user);
  const [seen] = await listNotices(user);
  await sendNotice(user);
  await user.api.post('/notices/read', { throughId: seen.id });
  assert.equal(await countUnread(user), 1);
});

test("a user can neither list nor mark another's notices", async () => {
  const [owner, other] = [await createUser(server), await createUser(server)];
  await sendNotice(owner);
  await other.api.post('/notices/read', { throughId: Number.MAX_SAFE_INTEGER });
  assert.deepEqual(await listNotices(other), []);
  assert.equal(await countUnread(owner), 1);
});

test('paging returns every notice once', async () => {
  const user = await createUser(server);
  for (let index = 0; index < 31; index += 1) await sendNotice(user);
  const first = await user.api.get('/notices');
  const second = await user.api.get(`/notices?cursor=${first.next}`);
  assert.equal(new Set([...first.items, ...second.items].map(({ id }) => id)).size, 31);
  assert.deepEqual([second.items.length, second.next], [1, null]);
});

test('the socket carries decisions but not the categories that are turned off', async (t) => {
  const user = await createUser(server, { notifyDeadlines: false, notifyLiveSessions: false });
  const socket = await connectSocket(server, user);
  t.after(() => socket.close());
  const firstEvent = waitForEvent(socket, 'notice:new');
  for (const kind of ['deadline_set', 'session_moved', 'aid_awarded']) await sendNotice(user, kind);
  assert.deepEqual(await firstEvent, { kind: 'aid_awarded', link: 'aid' });
});

test('a sign-in holds one device token, until it ends', async () => {
  const user = await createUser(server);
  for (const token of ['first', 'second'])
    await user.api.put('/me/device-token', { token, platform: 'android' });
  assert.equal(await countDeviceTokens(user), 1);
  await user.api.post('/auth/logout');
  assert.equal(await countDeviceTokens(user), 0);
});
