import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_PERSONAL_EVENTS } from '@larkway/domain/events';
import { assertRefusal } from '../../support/assertions.js';
import { startServerForFile } from '../../support/fileServer.js';
import { connectSocket, waitForEvent } from '../../support/socket.js';
import { createStudent, createUser, getAdvisor } from '../../support/users.js';

const server = await startServerForFile();

const SHIFT = {
  title: 'Shift',
  startAt: '2027-01-12T22:00:00.000Z',
  endAt: '2027-01-13T06:00:00.000Z',
  note: 'Badge',
};
const NEXT_WEEK = { startAt: '2027-01-19T22:00:00.000Z', endAt: '2027-01-20T06:00:00.000Z' };

const listEvents = async (user) =>
  (await user.api.get('/calendar?from=2027-01-01&to=2027-01-31')).items;

async function createShift() {
  const user = await createUser(server);
  const event = await user.api.post('/events', SHIFT);
  return { user, event, path: `/events/${event.id}` };
}

test('a created event is in the calendar', async () => {
  const { user, event } = await createShift();
  assert.deepEqual(await listEvents(user), [
    { ...event, ...SHIFT, kind: 'personal', ownerId: user.id },
  ]);
});

test('a repeated request with one Idempotency-Key creates one event', async () => {
  const user = await createUser(server);
  const sendRequest = () => user.api.post('/events', SHIFT, { 'Idempotency-Key': 'a' });
  await Promise.all([sendRequest(), sendRequest()]);
  assert.equal((await listEvents(user)).length, 1);
});

test('invalid fields are refused by name', async () => {
  const user = await createUser(server);
  for (const [changes, fields] of [
    [{ endAt: SHIFT.startAt }, { endAt: 'event_end_before_start' }],
    [{ endAt: '2027-03-01T00:00:00Z' }, { endAt: 'event_too_long' }],
    [{ startAt: 'tomorrow' }, { startAt: 'invalid_date' }],
    [{ title: '  ' }, { title: 'required' }],
    [{ note: 'a\0b' }, { note: 'invalid_character' }],
    [{ ownerId: user.id }, { ownerId: 'unknown_field' }],
  ]) {
    const { status, body } = await user.api.request('POST', '/events', { ...SHIFT, ...changes });
    assert.deepEqual([status, body.error.fields], [400, fields]);
  }
});

test('an edit changes only the fields that it names', async () => {
  const { user, event, path } = await createShift();
  await user.api.patch(path, { note: '' });
  assert.deepEqual(await user.api.get(path), { ...event, note: null });
});

test('an edit cannot move the start past the stored end', async () => {
  const { user, path } = await createShift();
  const { body } = await user.api.request('PATCH', path, { startAt: NEXT_WEEK.startAt });
  assert.deepEqual(body.error.fields, { endAt: 'event_end_before_start' });
});

test('a deleted event leaves the calendar', async () => {
  const { user, path } = await createShift();
  await user.api.delete(path);
  assert.deepEqual(await listEvents(user), []);
});

test('copying to the same day twice makes one copy', async () => {
  const { user, event, path } = await createShift();
  const sendRequest = () => user.api.post(`${path}/copies`, { periods: [NEXT_WEEK] });
  await Promise.all([sendRequest(), sendRequest()]);
  const [, ...copies] = await listEvents(user);
  assert.deepEqual(copies, [{ ...event, ...NEXT_WEEK, id: copies[0].id }]);
});

test('an event is private, from staff too', async () => {
  const { path } = await createShift();
  const { api } = await getAdvisor(server);
  assertRefusal(await api.request('GET', path), 404, 'not_found');
  assertRefusal(await api.request('PATCH', path, { title: 'Mine' }), 404, 'not_found');
  assertRefusal(
    await api.request('POST', `${path}/copies`, { periods: [NEXT_WEEK] }),
    404,
    'not_found'
  );
  assertRefusal(await api.request('DELETE', path), 404, 'not_found');
});

test("a student cannot delete the college's event", async () => {
  const student = await createStudent(server);
  const [orientation] = await listEvents(student);
  assertRefusal(await student.api.request('DELETE', `/events/${orientation.id}`), 404, 'not_found');
});

test("a change reaches the owner's other phones", async (testContext) => {
  const { user, path } = await createShift();
  const socket = await connectSocket(server, user);
  testContext.after(() => socket.close());
  const invalidation = waitForEvent(socket, 'cache:invalidate');
  await user.api.patch(path, { title: 'Late shift' });
  assert.ok((await invalidation).tags.includes('Calendar'));
});

test('an account holds a limited number of events', async () => {
  const { user, event } = await createShift();
  await server.context.pool.query(
    `insert into events (kind, owner_id, title, start_at, end_at)
     select kind, owner_id, title, start_at, end_at from events, generate_series(2, $2) where id = $1`,
    [event.id, MAX_PERSONAL_EVENTS]
  );
  assertRefusal(await user.api.request('POST', '/events', SHIFT), 409, 'too_many_events');
});
