import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@larkway/domain/time';
import { assertRefusal } from '../../support/assertions.js';
import { applyTestCollege } from '../../support/college.js';
import { findDeadline, listNotices, PHOTO_ID_DUE_AT } from '../../support/deadlines.js';
import { rejectDocument, uploadDocument } from '../../support/documents.js';
import { startServerForFile } from '../../support/fileServer.js';
import {
  createApplicant,
  createStudent,
  createUser,
  getAdvisor,
  getInstructor,
} from '../../support/users.js';

const LATER_DUE_AT = '2027-01-22T17:00:00.000Z';
const ENROLLMENT_TITLE = 'Confirm your enrollment';

const server = await startServerForFile();
const advisor = await getAdvisor(server);
const instructor = await getInstructor(server);

const requestNewDeadline = (applicant, overrides, headers) =>
  advisor.api.request(
    'POST',
    `/applicants/${applicant.id}/deadlines`,
    { title: 'Finish applying', linkType: 'application', dueAt: LATER_DUE_AT, ...overrides },
    headers
  );

async function requestPhotoIdMove(applicant, body) {
  const { id } = await findDeadline(applicant);
  return advisor.api.request('PATCH', `/applicants/${applicant.id}/deadlines/${id}`, body);
}

async function requestCourseDeadline(author, student, title) {
  const { courses } = await student.api.get('/enrollment');
  return author.api.request('POST', `/courses/${courses[0].id}/deadlines`, {
    title,
    dueAt: LATER_DUE_AT,
  });
}

const countDaysLeft = ({ dueAt }) => Math.round((Date.parse(dueAt) - server.clock.now()) / DAY_MS);

test("deadlines are listed by due date, a file's date ending in the college's zone", async () => {
  const applicant = await createApplicant(server);
  await requestNewDeadline(applicant, { dueAt: '2027-01-10T12:00:00Z' });
  const { items } = await applicant.api.get('/deadlines');
  assert.deepEqual(
    items.map(({ dueAt }) => dueAt),
    ['2027-01-10T12:00:00.000Z', PHOTO_ID_DUE_AT]
  );
});

test('an upload completes the deadline for that applicant only', async () => {
  const [uploader, other] = [await createApplicant(server), await createApplicant(server)];
  await uploadDocument(uploader);
  assert.equal((await findDeadline(uploader)).done, true);
  assert.equal((await findDeadline(other)).done, false);
});

test('an early rejection reopens the deadline with its own date', async () => {
  const applicant = await createApplicant(server);
  await rejectDocument(advisor, await uploadDocument(applicant));
  const { done, dueAt } = await findDeadline(applicant);
  assert.deepEqual({ done, dueAt }, { done: false, dueAt: PHOTO_ID_DUE_AT });
});

test('a late rejection leaves three days', async () => {
  const applicant = await createApplicant(server);
  const document = await uploadDocument(applicant);
  server.clock.setTime(LATER_DUE_AT);
  await rejectDocument(advisor, document);
  assert.equal(countDaysLeft(await findDeadline(applicant)), 3);
});

test('starting an application after a shared deadline leaves three days', async () => {
  server.clock.setTime(LATER_DUE_AT);
  assert.equal(countDaysLeft(await findDeadline(await createApplicant(server))), 3);
});

test('choosing a program after its deadline leaves three days', async () => {
  const applicant = await createUser(server);
  await applicant.api.patch('/application', { gradYear: 2015 });
  server.clock.setTime(LATER_DUE_AT);
  const [program] = (await applicant.api.get('/programs')).items;
  await applicant.api.patch('/application', { programId: program.id });
  assert.equal(countDaysLeft(await findDeadline(applicant)), 3);
});

test("a late starter's deadline states when its three days began", async () => {
  server.clock.setTime(LATER_DUE_AT);
  const { openedAt, dueAt } = await findDeadline(await createApplicant(server));
  assert.equal(Date.parse(dueAt) - Date.parse(openedAt), 3 * DAY_MS);
});

test('switching programs does not renew the three days', async () => {
  const applicant = await createUser(server);
  const [first, second] = (await applicant.api.get('/programs')).items;
  server.clock.setTime(LATER_DUE_AT);
  const daysLeft = [];
  for (const program of [first, second, first]) {
    await applicant.api.patch('/application', { programId: program.id });
    daysLeft.push(countDaysLeft(await findDeadline(applicant)));
    server.clock.advance(DAY_MS);
  }
  assert.deepEqual(daysLeft, [3, 2, 1]);
});

test('there is no enrollment deadline before an offer', async () => {
  const applicant = await createApplicant(server, { stage: 'under_review' });
  assert.equal(await findDeadline(applicant, ENROLLMENT_TITLE), undefined);
});

test('an offer after the enrollment deadline leaves three days', async () => {
  const applicant = await createApplicant(server, { stage: 'under_review' });
  server.clock.setTime('2027-01-28T12:00:00Z');
  await advisor.api.post(`/applicants/${applicant.id}/decision`, { status: 'offered' });
  assert.equal(countDaysLeft(await findDeadline(applicant, ENROLLMENT_TITLE)), 3);
});

test('no deadline outlives a decline', async () => {
  const applicant = await createApplicant(server, { stage: 'under_review' });
  await advisor.api.post(`/applicants/${applicant.id}/decision`, { status: 'declined' });
  assert.deepEqual((await applicant.api.get('/deadlines')).items, []);
});

test('a personal deadline does not return with a new application', async () => {
  const applicant = await createApplicant(server);
  await requestNewDeadline(applicant);
  await applicant.api.post('/application/withdraw');
  await applicant.api.post('/application/restart');
  assert.equal(await findDeadline(applicant, 'Finish applying'), undefined);
});

test('a deadline that follows a task cannot be marked done by hand', async () => {
  const applicant = await createApplicant(server);
  const { id } = await findDeadline(applicant);
  assertRefusal(
    await applicant.api.request('PATCH', `/deadlines/${id}`, { done: true }),
    409,
    'not_manual'
  );
});

test("another applicant's deadline is not found", async () => {
  const { body } = await requestNewDeadline(await createApplicant(server));
  const other = await createApplicant(server);
  assertRefusal(
    await other.api.request('PATCH', `/deadlines/${body.id}`, { done: true }),
    404,
    'not_found'
  );
});

test('an extension moves the date for one person only', async () => {
  const [extended, other] = [await createApplicant(server), await createApplicant(server)];
  await requestPhotoIdMove(extended, { dueAt: LATER_DUE_AT });
  assert.equal((await findDeadline(extended)).dueAt, LATER_DUE_AT);
  assert.equal((await findDeadline(other)).dueAt, PHOTO_ID_DUE_AT);
});

test('a personal deadline replaces the shared one for the same task', async () => {
  const applicant = await createApplicant(server);
  const { linkType, linkId } = await findDeadline(applicant);
  const { body } = await requestNewDeadline(applicant, { linkType, linkId });
  assert.deepEqual((await applicant.api.get('/deadlines')).items, [body]);
});

test("a second deadline for the same task moves the person's first", async () => {
  const applicant = await createApplicant(server);
  const first = await requestNewDeadline(applicant, { dueAt: '2027-01-12T12:00:00Z' });
  const second = await requestNewDeadline(applicant);
  assert.deepEqual([second.body.id, second.body.dueAt], [first.body.id, LATER_DUE_AT]);
});

test('a repeated extension creates one notice, with the new date', async () => {
  const applicant = await createApplicant(server);
  await requestPhotoIdMove(applicant, { dueAt: LATER_DUE_AT });
  await requestPhotoIdMove(applicant, { dueAt: LATER_DUE_AT });
  const notices = await listNotices(applicant, 'deadline_set');
  assert.deepEqual(
    notices.map(({ params }) => params.dueAt),
    [LATER_DUE_AT]
  );
});

test('an extension cannot precede the shared date', async () => {
  const response = await requestPhotoIdMove(await createApplicant(server), {
    dueAt: '2027-01-10T12:00:00Z',
  });
  assert.deepEqual(response.body.error.fields, { dueAt: 'extension_too_early' });
});

for (const [overrides, expectedFields] of [
  [{ dueAt: '2027-01-01T00:00:00Z' }, { dueAt: 'due_in_past' }],
  [{ dueAt: '2099-01-01T00:00:00Z' }, { dueAt: 'due_too_far' }],
  [{ linkType: 'document' }, { linkId: 'unknown_task' }],
]) {
  test(`a new deadline with ${JSON.stringify(overrides)} is refused`, async () => {
    const response = await requestNewDeadline(await createApplicant(server), overrides);
    assert.deepEqual(response.body.error.fields, expectedFields);
  });
}

test('a retry with the same Idempotency-Key returns the first deadline', async () => {
  const applicant = await createApplicant(server);
  const first = await requestNewDeadline(applicant, {}, { 'idempotency-key': 'one' });
  const second = await requestNewDeadline(applicant, {}, { 'idempotency-key': 'one' });
  assert.deepEqual([second.status, second.body], [201, first.body]);
});

test('a program deadline reaches that program only', async () => {
  const [applicant, peer] = [
    await createApplicant(server, { programIndex: 1 }),
    await createApplicant(server, { programIndex: 1 }),
  ];
  const outsider = await createApplicant(server);
  await requestNewDeadline(applicant, { title: 'Apply early', scope: 'program' });
  assert.equal((await listNotices(peer, 'deadline_set'))[0].params.title, 'Apply early');
  assert.equal(await findDeadline(outsider, 'Apply early'), undefined);
});

test("a program deadline for a task in the college file moves the file's deadline", async () => {
  const applicant = await createApplicant(server, { programIndex: 1 });
  const { id, linkType, linkId } = await findDeadline(applicant);
  const input = { title: 'Photo ID', linkType, linkId, dueAt: '2027-01-20T17:00:00.000Z' };
  const { body } = await requestNewDeadline(applicant, { ...input, scope: 'program' });
  assert.deepEqual([body.id, body.dueAt], [id, input.dueAt]);
});

test("an advisor's move for a program survives applying the same file", async () => {
  const applicant = await createApplicant(server, { programIndex: 1 });
  await requestPhotoIdMove(applicant, { dueAt: LATER_DUE_AT, scope: 'program' });
  assert.deepEqual(await applyTestCollege(server), []);
  const peer = await createApplicant(server, { programIndex: 1 });
  assert.equal((await findDeadline(peer)).dueAt, LATER_DUE_AT);
});

test("a new date in the file replaces an advisor's move", async (t) => {
  t.after(() => applyTestCollege(server));
  const applicant = await createApplicant(server, { programIndex: 1 });
  await requestPhotoIdMove(applicant, { dueAt: LATER_DUE_AT, scope: 'program' });
  await applyTestCollege(server, (college) =>
    Object.assign(college.deadlines[0], { date: '2027-01-18' })
  );
  assert.equal((await findDeadline(applicant)).dueAt, '2027-01-19T04:59:00.000Z');
});

test('an advisor can remove a deadline that staff set', async () => {
  const applicant = await createApplicant(server);
  const { body } = await requestNewDeadline(applicant);
  await advisor.api.delete(`/applicants/${applicant.id}/deadlines/${body.id}`);
  assert.equal(await findDeadline(applicant, body.title), undefined);
});

test('a deadline from the college file cannot be removed in the app', async () => {
  const applicant = await createApplicant(server);
  const { id } = await findDeadline(applicant);
  assertRefusal(
    await advisor.api.request('DELETE', `/applicants/${applicant.id}/deadlines/${id}`),
    409,
    'deadline_in_college_file'
  );
});

test('each student marks a course deadline done for themselves', async () => {
  const [student, classmate] = [await createStudent(server), await createStudent(server)];
  const { body } = await requestCourseDeadline(instructor, student, 'Essay 1');
  await student.api.patch(`/deadlines/${body.id}`, { done: true });
  assert.equal((await findDeadline(student, 'Essay 1')).done, true);
  assert.equal((await findDeadline(classmate, 'Essay 1')).done, false);
});

test('joining a course after its deadline leaves three days', async () => {
  await requestCourseDeadline(instructor, await createStudent(server), 'Quiz 1');
  server.clock.setTime('2027-01-28T12:00:00Z');
  assert.equal(countDaysLeft(await findDeadline(await createStudent(server), 'Quiz 1')), 3);
});

test("an instructor cannot set or move another course's deadlines", async () => {
  const student = await createStudent(server);
  const other = await createUser(server, { role: 'instructor' });
  assertRefusal(await requestCourseDeadline(other, student, 'Essay 2'), 404, 'not_found');
  const { body } = await requestCourseDeadline(instructor, student, 'Essay 2');
  const path = `/courses/${body.linkId}/deadlines/${body.id}`;
  assertRefusal(
    await other.api.request('PATCH', path, { dueAt: PHOTO_ID_DUE_AT }),
    404,
    'not_found'
  );
});
