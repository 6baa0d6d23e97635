import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addToCourse } from '../../../server/commands/courses.js';
import { assertRefusal } from '../../support/assertions.js';
import { startServerForFile } from '../../support/fileServer.js';
import { createApplicant, createStudent, createUser, getAdvisor } from '../../support/users.js';

// Midnight of the term's first day in the college's zone.
const TERM_START_TIME = '2027-02-01T05:00:00Z';

const server = await startServerForFile({
  editCollege({ programs: [{ courses }] }) {
    courses.push({ ...courses[0], code: 'MAT 120', term: 'fall', meetings: [] });
  },
});

test('a draft update changes only the fields that it sends', async () => {
  const { api } = await createUser(server);
  await api.patch('/application', { schoolName: 'Central High' });
  const { schoolName, gradYear } = await api.patch('/application', { gradYear: 2099 });
  assert.deepEqual({ schoolName, gradYear }, { schoolName: 'Central High', gradYear: 2099 });
});

test('submitting names each missing field', async () => {
  const { api } = await createUser(server);
  await api.patch('/application', { schoolName: 'Central High' });
  const { body } = await api.request('POST', '/application/submit');
  assert.deepEqual(body.error.fields, {
    programId: 'required',
    highestEducation: 'required',
    gradYear: 'required',
  });
});

for (const [gradYear, expectedStatus] of [
  [1949, 400],
  [1950, 200],
  [2027, 200],
  [2028, 400],
]) {
  test(`submitting gradYear ${gradYear} in 2027 returns ${expectedStatus}`, async () => {
    const { api } = await createApplicant(server);
    await api.patch('/application', { gradYear });
    assert.equal((await api.request('POST', '/application/submit')).status, expectedStatus);
  });
}

test('a submitted application is read-only', async () => {
  const { api } = await createApplicant(server, { stage: 'submitted' });
  assertRefusal(
    await api.request('PATCH', '/application', { gradYear: 2000 }),
    409,
    'application_locked'
  );
});

test('submitting locks the legal name', async () => {
  const { api } = await createApplicant(server, { stage: 'submitted' });
  assertRefusal(
    await api.request('PATCH', '/me', { legalName: 'Someone Else' }),
    409,
    'identity_locked'
  );
});

test('an application submitted after a term has closed is for the next term', async () => {
  const { api } = await createApplicant(server);
  server.clock.setTime('2027-02-10T15:00:00Z');
  assert.equal((await api.post('/application/submit')).program.termStart, '2027-08-30');
});

test('submitting is refused when no term is open', async () => {
  const { api } = await createApplicant(server);
  server.clock.setTime('2027-09-10T15:00:00Z');
  assertRefusal(await api.request('POST', '/application/submit'), 409, 'no_open_term');
});

test('applying again prefills the new draft', async () => {
  const { api } = await createApplicant(server, { stage: 'submitted' });
  const withdrawn = await api.post('/application/withdraw');
  const draft = await api.post('/application/restart');
  assert.notEqual(draft.id, withdrawn.id);
  assert.deepEqual(
    [draft.programId, draft.schoolName],
    [withdrawn.programId, withdrawn.schoolName]
  );
});

test('confirming names the required documents that are not accepted', async () => {
  const applicant = await createApplicant(server, { stage: 'under_review' });
  const advisor = await getAdvisor(server);
  await advisor.api.post(`/applicants/${applicant.id}/decision`, { status: 'offered' });
  const response = await applicant.api.request('POST', '/enrollment/confirm');
  assertRefusal(response, 409, 'documents_not_accepted');
  assert.match(response.body.error.message, /Photo ID, Transcript\.$/);
});

test("confirming makes a student in the term's courses", async () => {
  const student = await createStudent(server);
  const { courses } = await student.api.get('/enrollment');
  assert.deepEqual([student.role, courses.map(({ code }) => code)], ['student', ['MAT 110']]);
});

test('a course of a later term is listed first, with its own term', async () => {
  const { email, api } = await createStudent(server);
  await addToCourse(server.context, { email, code: 'MAT 120', termKey: 'fall' });
  const { courses } = await api.get('/enrollment');
  assert.deepEqual(
    courses.map(({ term }) => term),
    ['Fall 2027', 'Spring 2027']
  );
});

test("a confirmed enrollment becomes active at termStart in the college's zone", async () => {
  const { api } = await createStudent(server);
  server.clock.setTime('2027-02-01T04:00:00Z');
  assert.equal((await api.get('/enrollment')).status, 'confirmed');
  server.clock.setTime(TERM_START_TIME);
  assert.equal((await api.get('/enrollment')).status, 'active');
});

test('confirming on termStart is active at once', async () => {
  const { api } = await createApplicant(server, { stage: 'offered' });
  server.clock.setTime(TERM_START_TIME);
  assert.equal((await api.post('/enrollment/confirm')).status, 'active');
});

test('withdrawing an active enrollment makes the student an applicant again', async () => {
  const { api } = await createStudent(server);
  server.clock.setTime(TERM_START_TIME);
  await server.runPeriodicTasks();
  const { status, courses } = await api.post('/enrollment/withdraw');
  assert.deepEqual([status, courses, (await api.get('/me')).role], ['withdrawn', [], 'applicant']);
});

test("college texts follow the user's language", async () => {
  const { api } = await createUser(server, { language: 'es' });
  assert.equal((await api.get('/programs')).items[0].name, 'Negocios');
});
