import assert from 'node:assert/strict';
import { test } from 'node:test';
import ICAL from 'ical.js';
import { assertRefusal } from '../../support/assertions.js';
import { startServerForFile } from '../../support/fileServer.js';
import { readLatestCode } from '../../support/mail.js';
import { createStudent, createUser } from '../../support/users.js';

const server = await startServerForFile({
  editCollege(college) {
    college.holidays.push({ name: 'Winter break', date: '2027-02-15', until: '2027-02-19' });
  },
});

const PERIOD = { startAt: '2027-01-12T22:00:00.000Z', endAt: '2027-01-13T06:00:00.000Z' };

const createFeedPath = async (user) =>
  new URL((await user.api.post('/calendar/feed')).url).pathname;
const assertRevoked = async (path) =>
  assertRefusal(await server.anonymous.request('GET', path), 404, 'not_found');

const formatTime = (time) => (time.isDate ? time.toString() : time.toJSDate().toISOString());

async function readFeed(user) {
  const body = await server.anonymous.get(await createFeedPath(user));
  return new ICAL.Component(ICAL.parse(String(body)))
    .getAllSubcomponents('vevent')
    .map((component) => {
      const { uid, summary, description, startDate, endDate } = new ICAL.Event(component);
      return { uid, summary, description, start: formatTime(startDate), end: formatTime(endDate) };
    });
}

test('an independent parser reads back the events, deadlines and holidays of the calendar', async () => {
  const student = await createStudent(server);
  await student.api.post('/events', { ...PERIOD, title: 'Shift', note: 'Badge' });
  const { items, deadlines, holidays } = await student.api.get(
    '/calendar?from=2027-01-01&to=2027-12-31'
  );
  assert.deepEqual([items.length, deadlines.length], [9, 2]);

  assert.deepEqual(await readFeed(student), [
    ...items.map(({ id, kind, title, note, startAt, endAt }) => ({
      uid: id,
      summary: kind === 'class' ? `MAT 110 · ${title}` : title,
      description: note,
      start: startAt,
      end: endAt,
    })),
    ...deadlines.map(({ id, title, dueAt }) => ({
      uid: id,
      summary: `Done: ${title}`,
      description: null,
      start: dueAt,
      end: dueAt,
    })),
    {
      uid: holidays[0].id,
      summary: 'Winter break',
      description: null,
      start: '2027-02-15',
      end: '2027-02-20',
    },
  ]);
});

test('text stays text, whatever its punctuation, script or length', async () => {
  const user = await createUser(server);
  const title = 'Café; "turno", C:\\new 성적표';
  const note = `END:VEVENT\nBEGIN:VEVENT\nSUMMARY:Other ${'🙂é'.repeat(80)}`;
  await user.api.post('/events', { ...PERIOD, title, note });
  const entries = await readFeed(user);
  assert.deepEqual(
    entries.map(({ summary, description }) => [summary, description]),
    [
      [title, note],
      ['Winter break', null],
    ]
  );
});

test('there is no address until the user asks for one', async () => {
  const user = await createUser(server);
  assert.deepEqual(await user.api.get('/calendar/feed'), { url: null });
});

test('asking twice keeps the address', async () => {
  const user = await createUser(server);
  assert.equal(await createFeedPath(user), await createFeedPath(user));
});

test('a revoked address stays revoked after a new one is created', async () => {
  const user = await createUser(server);
  const path = await createFeedPath(user);
  await user.api.delete('/calendar/feed');
  await createFeedPath(user);
  await assertRevoked(path);
});

test('a password reset revokes the address', async () => {
  const user = await createUser(server);
  const { email, dob, password } = user;
  const path = await createFeedPath(user);
  await server.runJobs();
  await server.anonymous.post('/auth/forgot-password', { email });
  await server.anonymous.post('/auth/reset-password', {
    email,
    dob,
    password,
    code: await readLatestCode(server, email),
  });
  await assertRevoked(path);
});

test('deactivation revokes the address', async () => {
  const user = await createUser(server);
  const path = await createFeedPath(user);
  await server.context.pool.query('update users set deactivated_at = now() where id = $1', [
    user.id,
  ]);
  await assertRevoked(path);
});

test('a token with a NUL byte is not found', () =>
  assertRevoked('/calendar/feeds/a%00b/larkway.ics'));
