import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServerForFile } from '../../support/fileServer.js';
import { connectSocket, waitForEvent } from '../../support/socket.js';
import { createApplicant, createStudent, getAdvisor } from '../../support/users.js';

const server = await startServerForFile({
  editCollege(college) {
    const createDeadline = (day) => ({
      key: `day-${day}`,
      title: `Day ${day}`,
      term: 'spring',
      task: 'document',
      item: 'transcript',
      date: `2027-01-${day}`,
    });
    college.deadlines = ['20', '12', '15', '18'].map(createDeadline);
  },
});

test('the dashboard lists the next three deadlines, overdue ones included', async () => {
  const { api } = await createApplicant(server, { stage: 'submitted' });
  server.clock.setTime('2027-01-14T15:00:00Z');
  const { deadlines, overdueCount } = await api.get('/dashboard');
  assert.deepEqual(
    deadlines.map(({ title }) => title),
    ['Day 12', 'Day 15', 'Day 18']
  );
  assert.equal(overdueCount, 1);
});

test('the next action names the first missing document', async () => {
  const { api } = await createApplicant(server, { stage: 'submitted' });
  const { kind, label } = (await api.get('/dashboard')).nextAction;
  assert.deepEqual({ kind, label }, { kind: 'send_document', label: 'Photo ID' });
});

test("a confirmed student's next session is orientation", async () => {
  const { api } = await createStudent(server);
  assert.equal((await api.get('/dashboard')).nextSession.kind, 'orientation');
});

test('after orientation, the next session is the first class', async () => {
  const { api } = await createStudent(server);
  server.clock.setTime('2027-01-29T00:00:00Z');
  assert.equal((await api.get('/dashboard')).nextSession.startAt, '2027-02-02T19:00:00.000Z');
});

test('the first class step completes when that class has ended', async () => {
  const student = await createStudent(server);
  const advisor = await getAdvisor(server);
  await advisor.api.patch(`/applicants/${student.id}/aid`, { status: 'awarded', aidAmount: 4000 });
  server.clock.setTime('2027-02-02T20:00:00Z');
  assert.equal((await student.api.get('/dashboard')).journey.currentStep, 'first_class');
  server.clock.setTime('2027-02-02T20:15:00Z');
  assert.equal((await student.api.get('/dashboard')).journey.currentStep, null);
});

test("an advisor's decision invalidates the applicant's dashboard", async (t) => {
  const applicant = await createApplicant(server, { stage: 'under_review' });
  const socket = await connectSocket(server, applicant);
  t.after(() => socket.close());
  const invalidation = waitForEvent(socket, 'cache:invalidate');
  const advisor = await getAdvisor(server);
  await advisor.api.post(`/applicants/${applicant.id}/decision`, { status: 'offered' });
  assert.ok((await invalidation).tags.includes('Dashboard'));
});
