import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { DAY_MS } from '@larkway/domain/time';
import { applicantCounts } from '../../../server/features/advising/tables.js';
import { applyTestCollege } from '../../support/college.js';
import { startServerForFile } from '../../support/fileServer.js';
import { connectSocket, waitForEvent } from '../../support/socket.js';
import { createApplicant, getAdvisor, getInstructor } from '../../support/users.js';

const server = await startServerForFile();
const advisor = await getAdvisor(server);
const instructor = await getInstructor(server);

afterEach(() =>
  server.context.pool.query(
    "delete from users where role in ('applicant', 'student'); delete from applicant_counts"
  )
);

const getOverview = () => advisor.api.get('/advising/overview');

/** Returns the count of each step that is not empty. */
async function getFunnel() {
  const { funnel } = await getOverview();
  return Object.fromEntries(
    funnel.filter(({ count }) => count !== 0).map(({ step, count }) => [step, count])
  );
}

async function runTasksAt(instant) {
  server.clock.setTime(instant);
  await server.runPeriodicTasks();
}

async function createFundedStudent() {
  const student = await createApplicant(server, { stage: 'confirmed' });
  await advisor.api.patch(`/applicants/${student.id}/aid`, { status: 'awarded', aidAmount: 4000 });
  return student;
}

test('concurrent changes and compactions count each applicant once, at their step', async () => {
  const stages = ['registered', 'draft', 'submitted', 'under_review', 'offered', 'confirmed'];
  await Promise.all(
    stages.map(async (stage) => {
      await createApplicant(server, { stage });
      await server.runPeriodicTasks();
    })
  );
  assert.deepEqual(await getFunnel(), { application: 2, documents: 2, aid: 2 });
});

test('compaction leaves one row per group', async () => {
  await createApplicant(server, { stage: 'submitted' });
  await createApplicant(server, { stage: 'submitted' });
  await server.runPeriodicTasks();
  assert.equal(await server.context.db.$count(applicantCounts), 1);
});

test('an application is undecided from submission until the decision', async () => {
  const { id } = await createApplicant(server, { stage: 'under_review' });
  assert.equal((await getOverview()).undecidedCount, 1);
  await advisor.api.post(`/applicants/${id}/decision`, { status: 'declined' });
  assert.equal((await getOverview()).undecidedCount, 0);
});

test('a deleted account leaves the funnel', async () => {
  const { api, password } = await createApplicant(server, { stage: 'submitted' });
  await api.delete('/me', { password });
  assert.deepEqual(await getFunnel(), {});
});

test('a passed deadline makes an applicant overdue, and the overview names it', async () => {
  await createApplicant(server, { stage: 'submitted' });
  await runTasksAt('2027-01-16T04:00:00Z');
  assert.equal((await getOverview()).overdue.count, 0);
  await runTasksAt('2027-01-16T05:00:00Z');
  assert.deepEqual((await getOverview()).overdue, {
    count: 1,
    largestGroup: { value: 'Send your photo ID', count: 1 },
  });
});

test('a draft is no longer overdue once it moves to the next term', async () => {
  await createApplicant(server);
  await runTasksAt('2027-02-02T04:59:00Z');
  assert.equal((await getOverview()).overdue.count, 1);
  await runTasksAt('2027-02-02T05:00:00Z');
  assert.equal((await getOverview()).overdue.count, 0);
});

test("a week without a move makes an applicant idle, despite an advisor's view", async () => {
  const { id } = await createApplicant(server);
  server.clock.advance(7 * DAY_MS);
  await advisor.api.get(`/applicants/${id}`);
  await server.runPeriodicTasks();
  const { items } = await advisor.api.get('/applicants?attention=idle');
  assert.deepEqual(
    items.map(({ userId }) => userId),
    [id]
  );
});

test('editing a draft is a move', async () => {
  const applicant = await createApplicant(server);
  await runTasksAt('2027-01-20T15:00:00Z');
  await applicant.api.patch('/application', { gradYear: 2014 });
  assert.equal((await getOverview()).idle.count, 0);
});

test("an idle applicant's edit refreshes the advisors' counts", async (t) => {
  const applicant = await createApplicant(server);
  await runTasksAt('2027-01-20T15:00:00Z');
  const socket = await connectSocket(server, advisor);
  t.after(() => socket.close());
  const invalidation = waitForEvent(socket, 'cache:invalidate');
  await applicant.api.patch('/application', { gradYear: 2014 });
  assert.deepEqual(await invalidation, { tags: ['Applicants'] });
});

test('orientation and the first class move a student on as they end', async () => {
  await createFundedStudent();
  assert.deepEqual(await getFunnel(), { orientation: 1 });
  await runTasksAt('2027-01-29T00:00:00Z');
  assert.deepEqual(await getFunnel(), { first_class: 1 });
  await runTasksAt('2027-02-02T20:15:00Z');
  assert.deepEqual(await getFunnel(), {});
});

test('a confirmed student is listed as active from the start of the term', async () => {
  await createFundedStudent();
  await runTasksAt('2027-02-01T04:59:00Z');
  assert.equal((await advisor.api.get('/applicants?status=active')).total, 0);
  await runTasksAt('2027-02-01T05:00:00Z');
  assert.equal((await advisor.api.get('/applicants?status=active')).total, 1);
});

test('a requirement added by the college file returns applicants to the documents step', async (context) => {
  context.after(() => applyTestCollege(server));
  await createApplicant(server, { stage: 'offered' });
  await applyTestCollege(server, (college) =>
    college.programs[0].documents.push({ type: 'essay', label: 'Essay', guidance: 'One page.' })
  );
  await server.runPeriodicTasks();
  assert.deepEqual(await getFunnel(), { documents: 1 });
});

test('the overview holds the next session that the advisor hosts', async () => {
  assert.equal((await getOverview()).nextSession.title, 'Orientation');
});

test('a first class that is moved earlier completes the journey at its new time', async () => {
  await createFundedStudent();
  await runTasksAt('2027-02-01T12:00:00Z');
  const [firstClass] = (await instructor.api.get('/sessions')).items;
  await instructor.api.patch(`/sessions/${firstClass.id}`, {
    startAt: '2027-02-01T14:00:00Z',
    endAt: '2027-02-01T15:00:00Z',
  });
  await runTasksAt('2027-02-01T15:00:00Z');
  assert.deepEqual(await getFunnel(), {});
});
