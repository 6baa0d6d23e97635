import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { findParticipant } from '@larkway/domain/liveRooms';
import { MAX_MEDIA_PEERS } from '@larkway/domain/media';
import { MINUTE_MS } from '@larkway/domain/time';
import { eq } from 'drizzle-orm';
import { users } from '../../../server/features/accounts/tables.js';
import { events } from '../../../server/features/calendar/tables.js';
import { liveParticipants } from '../../../server/features/live/tables.js';
import { assertRefusal, waitUntil } from '../../support/assertions.js';
import { connectRoomClient, createLiveRoom, joinLiveRoom } from '../../support/live.js';
import { createApplicant, createStudent, getAdvisor } from '../../support/users.js';
import {
  assertErrorCode,
  dropConnection,
  POLL,
  setUpLiveTests,
  waitForCloseReason,
} from './support.js';

const { server, students, startClass } = await setUpLiveTests(2);
const { db } = server.context;
const [student, classmate] = students;
const outsider = await createApplicant(server);

const tryJoining = async (user, liveRoomId, options) =>
  (await connectRoomClient(server, user, liveRoomId)).emit('room:join', options);

test('the lobby names the room and who is in it', async () => {
  const { liveRoomId, event, instructor } = await startClass(0);
  const lobby = await student.api.get(`/live-rooms/${liveRoomId}`);
  assert.deepEqual(
    { ...lobby, event: lobby.event.title },
    {
      id: liveRoomId,
      eventId: event.id,
      hostId: instructor.id,
      status: 'open',
      breakoutActive: false,
      event: 'College Algebra',
      people: [{ userId: instructor.id, name: 'Astrid Lindqvist' }],
      isRemoved: false,
    }
  );
});

test('someone outside the audience gets 404 from every route', async () => {
  const { liveRoomId } = await startClass(0);
  for (const suffix of ['', '/polls', '/breakouts']) {
    const response = await outsider.api.request('GET', `/live-rooms/${liveRoomId}${suffix}`);
    assertRefusal(response, 404, 'not_found');
  }
});

test('neither an applicant nor an advisor can join a class', async () => {
  const { liveRoomId } = await startClass(0);
  assertErrorCode(await tryJoining(outsider, liveRoomId), 'not_found');
  assertErrorCode(await tryJoining(await getAdvisor(server), liveRoomId), 'not_found');
});

test('a room opens ten minutes before the start, by the server clock', async () => {
  const { liveRoomId, host } = await createLiveRoom(server, { startsInMs: 11 * MINUTE_MS });
  assertErrorCode(await tryJoining(host, liveRoomId), 'room_upcoming');
  server.clock.advance(MINUTE_MS);
  assert.equal((await tryJoining(student, liveRoomId)).room.status, 'open');
});

test('a cancelled session cannot be joined', async () => {
  const { liveRoomId } = await createLiveRoom(server, { cancelledAt: server.clock.now() });
  assertErrorCode(await tryJoining(student, liveRoomId), 'room_cancelled');
});

test('an advisor hosts orientation', async () => {
  const [orientation] = await db.select().from(events).where(eq(events.kind, 'orientation'));
  server.clock.setTime(orientation.startAt);
  const host = await joinLiveRoom(server, await getAdvisor(server), orientation.liveRoomId);
  assert.equal((await host.send('poll:create', POLL)).poll.status, 'open');
});

test('a student is refused every host command, even with the host absent', async () => {
  const { liveRoomId } = await createLiveRoom(server);
  const client = await joinLiveRoom(server, student, liveRoomId);
  const { userId } = await joinLiveRoom(server, classmate, liveRoomId);
  const commands = {
    'hand:lower-all': {},
    'poll:create': POLL,
    'poll:close': { pollId: randomUUID() },
    'breakout:create': { roomCount: 2 },
    'breakout:assign': { userId, breakoutRoomId: randomUUID() },
    'breakout:visit': { breakoutRoomId: null },
    'breakout:close': {},
    'participant:mute': { userId },
    'participant:remove': { userId },
    'participant:readmit': { userId },
    'room:end': {},
  };
  for (const [eventName, payload] of Object.entries(commands)) {
    assert.equal((await client.emit(eventName, payload)).error?.code, 'forbidden', eventName);
  }
});

test("a student cannot lower another's hand or write to all rooms", async () => {
  const [client, { userId }] = (await startClass(2)).attendees;
  const announcement = { clientId: 'a', body: 'Class is over', isAnnouncement: true };
  assertErrorCode(await client.emit('hand:lower', { userId }), 'host_only');
  assertErrorCode(await client.emit('chat:send', announcement), 'host_only');
});

test('staff lose the host controls when the event gets another host', async () => {
  const { host, event } = await startClass(0);
  const hostId = (await getAdvisor(server)).id;
  await db.update(events).set({ hostId }).where(eq(events.id, event.id));
  assertErrorCode(await host.emit('room:end'), 'host_only');
});

test('a socket that has not joined can neither act nor read the chat', async () => {
  const { liveRoomId } = await startClass(1);
  const client = await connectRoomClient(server, student, liveRoomId);
  assertErrorCode(await client.emit('hand:raise'), 'not_in_room');
  assertErrorCode(await client.emit('chat:list'), 'not_in_room');
});

test('a removed student is sent out and cannot return', async () => {
  const { liveRoomId, host, attendees } = await startClass(1);
  await host.send('participant:remove', { userId: student.id });
  assert.equal(await waitForCloseReason(attendees[0]), 'removed');
  assertErrorCode(await attendees[0].emit('hand:raise'), 'not_in_room');
  await attendees[0].send('room:leave');
  assertErrorCode(await tryJoining(student, liveRoomId), 'removed_from_room');
});

test('a removed student receives nothing more from the room', async () => {
  const { liveRoomId, host, attendees } = await startClass(1);
  const [removed] = attendees;
  await host.send('participant:remove', { userId: student.id });
  await host.send('chat:send', { clientId: 'a', body: 'Back to work' });
  await host.send('poll:create', POLL);
  // The acknowledgement follows any event that was sent to this socket.
  await removed.emit('chat:list');
  assert.deepEqual(['chat:message', 'poll:update'].flatMap(removed.listEvents), []);
  const response = await student.api.request('GET', `/live-rooms/${liveRoomId}/polls`);
  assertRefusal(response, 403, 'removed_from_room');
});

test('the host can let a removed student back in', async () => {
  const { host, join } = await startClass(1);
  await host.send('participant:remove', { userId: student.id });
  await host.send('participant:readmit', { userId: student.id });
  assert.ok(findParticipant((await join(student)).room, student.id));
});

test('only the host is told who was removed', async () => {
  const { host, join } = await startClass(1);
  await host.send('participant:remove', { userId: student.id });
  assert.equal(host.room.removedPeople[0].userId, student.id);
  assert.deepEqual((await join(classmate)).room.removedPeople, []);
});

test('the host cannot remove themselves', async () => {
  const { host } = await startClass(0);
  assertErrorCode(await host.emit('participant:remove', { userId: host.userId }), 'invalid_input');
});

test('a second device replaces the first', async () => {
  const { attendees, join } = await startClass(1);
  const secondDevice = await join(student);
  assert.equal(await waitForCloseReason(attendees[0]), 'replaced');
  await attendees[0].send('room:leave');
  await secondDevice.send('hand:raise');
  assert.deepEqual(secondDevice.room.handQueue, [student.id]);
});

test('a device that reconnects by itself does not replace a later one', async () => {
  const { liveRoomId, host, attendees, join } = await startClass(1);
  const resumeVersion = attendees[0].snapshot.room.version;
  await dropConnection(attendees[0], host);
  await join(student);
  assertErrorCode(await tryJoining(student, liveRoomId, { resumeVersion }), 'joined_elsewhere');
});

test('a full room refuses a student but admits its host', async () => {
  const { liveRoomId, host, instructor } = await startClass(0);
  await host.send('room:leave');
  const [row] = await db
    .select()
    .from(liveParticipants)
    .where(eq(liveParticipants.liveRoomId, liveRoomId));
  const userIds = Array.from({ length: MAX_MEDIA_PEERS - 1 }, () => randomUUID());
  const account = { role: 'student', passwordHash: '', createdAt: server.clock.now() };
  await db.insert(users).values(userIds.map((id) => ({ ...account, id, email: id })));
  await db
    .insert(liveParticipants)
    .values(userIds.map((userId) => ({ ...row, userId, socketId: userId, status: 'connected' })));

  assertErrorCode(await tryJoining(student, liveRoomId), 'room_full');
  const { room } = await tryJoining(instructor, liveRoomId);
  assert.equal(room.participants.length, MAX_MEDIA_PEERS);
});

test('withdrawing from the college sends a student out of class', async () => {
  const leaver = await createStudent(server);
  const client = await (await startClass(0)).join(leaver);
  await leaver.api.post('/enrollment/withdraw');
  assert.equal(await waitForCloseReason(client), 'removed');
});

test('deleting an account removes its tile, messages and votes', async () => {
  const leaver = await createStudent(server);
  const { host, join } = await startClass(0);
  const client = await join(leaver);
  const { poll } = await host.send('poll:create', POLL);
  await client.send('poll:vote', { pollId: poll.id, optionIndex: 0 });
  await client.send('chat:send', { clientId: 'a', body: 'Hello' });

  await leaver.api.delete('/me', { password: leaver.password });

  await waitUntil(() => !findParticipant(host.room, leaver.id));
  const { polls, messages } = (await join(student)).snapshot;
  assert.deepEqual({ totals: polls[0].totals, messages }, { totals: [0, 0, 0], messages: [] });
});
