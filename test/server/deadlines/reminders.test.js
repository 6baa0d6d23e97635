import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@larkway/domain/time';
import {
  findDeadline,
  listNoticeMail,
  listNotices,
  PHOTO_ID_DUE_AT,
} from '../../support/deadlines.js';
import { uploadDocument } from '../../support/documents.js';
import { startServerForFile } from '../../support/fileServer.js';
import { startPeerServer } from '../../support/server.js';
import { createApplicant, createEmail, getAdvisor } from '../../support/users.js';

const server = await startServerForFile();
const advisor = await getAdvisor(server);

const setHoursBeforeDue = (hours) =>
  server.clock.setTime(Date.parse(PHOTO_ID_DUE_AT) - hours * HOUR_MS);

/** Sweeps at each number of hours before the photo ID is due, and returns the total mail after each. */
async function countMailAt(applicant, hourMarks) {
  const counts = [];
  for (const hours of hourMarks) {
    setHoursBeforeDue(hours);
    counts.push((await listNoticeMail(server, applicant)).length);
  }
  return counts;
}

const setDeadlineInHours = (applicant, hours) =>
  advisor.api.post(`/applicants/${applicant.id}/deadlines`, {
    title: 'Finish applying',
    linkType: 'application',
    dueAt: new Date(server.clock.now().getTime() + hours * HOUR_MS),
  });

async function sweepDuringMailOutage(t) {
  const { mock } = t.mock.method(server.mailbox, 'sendMail', () =>
    Promise.reject(new Error('SMTP is down'))
  );
  setHoursBeforeDue(72);
  await server.runPeriodicTasks();
  assert.ok(mock.callCount() > 0);
  mock.restore();
}

test('one reminder is mailed 72 hours before a deadline, and one 24 hours before', async () => {
  const applicant = await createApplicant(server);
  assert.deepEqual(
    await countMailAt(applicant, [73, 72, 71, 25, 24, 23, -1]),
    [0, 1, 1, 1, 2, 2, 2]
  );
});

test('the notice of a reminder names the deadline and opens its task', async () => {
  const applicant = await createApplicant(server);
  await countMailAt(applicant, [72]);
  const [{ params, link }] = await listNotices(applicant, 'deadline_reminder');
  assert.deepEqual(
    [params.title, link],
    ['Send your photo ID', (await findDeadline(applicant)).link]
  );
});

test("reminder mail gives the due time in the user's language, and not the title", async () => {
  const applicant = await createApplicant(server, { language: 'es' });
  setHoursBeforeDue(72);
  const [{ subject, text }] = await listNoticeMail(server, applicant);
  assert.match(text, /viernes, 15 de enero.*11:59/);
  assert.doesNotMatch(subject + text, /photo ID/);
});

test('a done deadline has no reminders', async () => {
  const applicant = await createApplicant(server);
  await uploadDocument(applicant);
  assert.deepEqual(await countMailAt(applicant, [72, 24]), [0, 0]);
});

test('a late start gets only the 24-hour reminder of its three days', async () => {
  setHoursBeforeDue(0);
  assert.deepEqual(await countMailAt(await createApplicant(server), [-1, -49]), [0, 1]);
});

test('reminders move with the deadline', async () => {
  const applicant = await createApplicant(server);
  const { id } = await findDeadline(applicant);
  const dueAt = new Date(Date.parse(PHOTO_ID_DUE_AT) + 100 * HOUR_MS);
  await advisor.api.patch(`/applicants/${applicant.id}/deadlines/${id}`, { dueAt });
  assert.deepEqual(await countMailAt(applicant, [72, 24, 72 - 100, 24 - 100]), [0, 0, 1, 2]);
});

test('a deadline set too late for its reminders is mailed at once', async () => {
  const applicant = await createApplicant(server);
  await setDeadlineInHours(applicant, 20);
  assert.equal((await listNoticeMail(server, applicant)).length, 1);
});

test('a deadline set in time for both reminders is not mailed before them', async () => {
  const applicant = await createApplicant(server);
  await setDeadlineInHours(applicant, 73);
  assert.deepEqual(await listNoticeMail(server, applicant), []);
});

test('a restart neither repeats nor loses a reminder', async () => {
  const applicant = await createApplicant(server);
  await countMailAt(applicant, [72]);
  await server.restart();
  assert.deepEqual(await countMailAt(applicant, [71, 20]), [1, 2]);
});

test('downtime across both reminder times ends with one reminder', async () => {
  const applicant = await createApplicant(server);
  await countMailAt(applicant, [5]);
  assert.equal((await listNotices(applicant, 'deadline_reminder')).length, 1);
});

test('downtime past the deadline ends with no reminder', async () => {
  const applicant = await createApplicant(server);
  await countMailAt(applicant, [-1]);
  assert.deepEqual(await listNotices(applicant), []);
});

test('two servers sweeping at once mail each applicant once', async (t) => {
  const peer = await startPeerServer(server);
  t.after(peer.stop);
  const applicants = await Promise.all(Array.from({ length: 12 }, () => createApplicant(server)));
  setHoursBeforeDue(72);
  await Promise.all([server.runPeriodicTasks(), peer.runPeriodicTasks()]);
  const countMail = ({ email }) => server.mailbox.messages.filter(({ to }) => to === email).length;
  assert.deepEqual(applicants.map(countMail), Array(12).fill(1));
});

test('a reminder is mailed once after a mail outage', async (t) => {
  const applicant = await createApplicant(server);
  await sweepDuringMailOutage(t);
  assert.deepEqual(await countMailAt(applicant, [71, 70]), [1, 1]);
});

test('a reminder is not mailed if the task was done during the outage', async (t) => {
  const applicant = await createApplicant(server);
  await sweepDuringMailOutage(t);
  await uploadDocument(applicant);
  assert.deepEqual(await countMailAt(applicant, [71]), [0]);
});

test('mail claimed by a server that lost its connection is sent by the next sweep', async (t) => {
  const applicant = await createApplicant(server);
  let terminatedCount = 0;
  const { mock } = t.mock.method(server.mailbox, 'sendMail', async () => {
    const { rowCount } = await server.context.pool.query(
      `select pg_terminate_backend(pid, 10000) from pg_stat_activity
       where datname = current_database() and state = 'idle in transaction'`
    );
    terminatedCount += rowCount;
    throw new Error('The server stopped before sending');
  });
  t.mock.method(server.context.logger, 'error', () => {});
  await countMailAt(applicant, [72]);
  mock.restore();
  assert.ok(terminatedCount > 0);
  assert.equal((await listNoticeMail(server, applicant)).length, 1);
});

test('with the deadlines toggle off, a reminder is listed but not mailed', async () => {
  const applicant = await createApplicant(server, { notifyDeadlines: false });
  assert.deepEqual(await countMailAt(applicant, [72]), [0]);
  assert.equal((await listNotices(applicant, 'deadline_reminder')).length, 1);
});

test('an unconfirmed address gets no reminder', async () => {
  const applicant = await createApplicant(server);
  const user = await applicant.api.post('/me/email', {
    email: createEmail(),
    password: applicant.password,
  });
  assert.deepEqual(await countMailAt(user, [72]), [0]);
});
