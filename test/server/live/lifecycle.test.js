import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findParticipant, RECONNECTION_TIMEOUT_MS } from '@larkway/domain/liveRooms';
import { DAY_MS, MINUTE_MS } from '@larkway/domain/time';
import { eq } from 'drizzle-orm';
import { events } from '../../../server/features/calendar/tables.js';
import { HEARTBEAT_TIMEOUT_MS } from '../../../server/features/live/sweep.js';
import { liveMessages } from '../../../server/features/live/tables.js';
import { waitUntil } from '../../support/assertions.js';
import { connectRoomClient, joinLiveRoom } from '../../support/live.js';
import { startPeerServer } from '../../support/server.js';
import {
  assertErrorCode,
  dropConnection,
  getRoomNumber,
  POLL,
  setUpLiveTests,
  waitForCloseReason,
} from './support.js';

const { server, students, startClass } = await setUpLiveTests(3);
const { db } = server.context;

const getStatus = async (liveRoomId) =>
  (await students[0].api.get(`/live-rooms/${liveRoomId}`)).status;

const updateEvent = ({ id }, changes) => db.update(events).set(changes).where(eq(events.id, id));

async function sweepAfter(durationMs) {
  server.clock.advance(durationMs);
  await server.runPeriodicTasks();
}

test('End class sends everyone out for good', async () => {
  const { host, attendees } = await startClass(1);
  await host.send('room:end');
  assert.equal(await waitForCloseReason(attendees[0]), 'ended');
  assertErrorCode(await attendees[0].emit('room:join'), 'room_ended');
});

test('End class erases the chat and closes the poll', async () => {
  const { liveRoomId, instructor, host } = await startClass(0);
  await host.send('chat:send', { clientId: 'a', body: 'Goodbye' });
  await host.send('poll:create', POLL);
  await host.send('room:end');
  const { items } = await instructor.api.get(`/live-rooms/${liveRoomId}/polls`);
  assert.equal(items[0].status, 'closed');
  assert.equal(await db.$count(liveMessages, eq(liveMessages.liveRoomId, liveRoomId)), 0);
});

test('End class refreshes the dashboard of a student who is not in the room', async () => {
  const { liveRoomId, host } = await startClass(0);
  const client = await connectRoomClient(server, students[0], liveRoomId);
  await host.send('room:end');
  const { tags } = await waitUntil(() => client.listEvents('cache:invalidate')[0]);
  assert.deepEqual(tags, ['Dashboard', 'Calendar', 'LiveRoom']);
});

test('an empty room stays open until its end time', async () => {
  const { liveRoomId, event, host } = await startClass(0);
  await host.send('room:leave');
  await sweepAfter(30 * MINUTE_MS);
  assert.equal(await getStatus(liveRoomId), 'open');
  server.clock.setTime(event.endAt);
  assertErrorCode(await host.emit('room:join'), 'room_ended');
});

test('a class that runs over can be joined until it empties', async () => {
  const { liveRoomId, event, host, join } = await startClass(0);
  server.clock.setTime(event.endAt);
  await sweepAfter(10 * MINUTE_MS);
  const client = await join(students[0]);
  await host.send('room:leave');
  assert.equal(await getStatus(liveRoomId), 'open');
  await client.send('room:leave');
  assert.equal(await getStatus(liveRoomId), 'ended');
});

test('a class that runs over waits two minutes for a dropped connection', async () => {
  const { liveRoomId, event, host, attendees } = await startClass(1);
  server.clock.setTime(event.endAt);
  await dropConnection(attendees[0], host);
  await host.send('room:leave');
  assert.equal(await getStatus(liveRoomId), 'open');
  await sweepAfter(RECONNECTION_TIMEOUT_MS);
  assert.equal(await getStatus(liveRoomId), 'ended');
});

test('cancelling a session sends out those who came early', async () => {
  const { event, attendees } = await startClass(1);
  await updateEvent(event, { cancelledAt: server.clock.now() });
  await server.runPeriodicTasks();
  assert.equal(await waitForCloseReason(attendees[0]), 'cancelled');
});

test('a session that is moved after someone entered opens again at its new time', async () => {
  const { event, attendees, join } = await startClass(1);
  const addDay = (instant) => new Date(instant.getTime() + DAY_MS);
  await updateEvent(event, { startAt: addDay(event.startAt), endAt: addDay(event.endAt) });
  await server.runPeriodicTasks();
  assert.equal(await waitForCloseReason(attendees[0]), 'moved');
  server.clock.advance(DAY_MS);
  assert.equal((await join(students[0])).room.participants.length, 1);
});

test('a host who drops for under five minutes resumes with the breakouts open', async () => {
  const { instructor, host, attendees, join } = await startClass(1);
  await host.send('breakout:create', { roomCount: 2 });
  await dropConnection(host, attendees[0]);
  await sweepAfter(4 * MINUTE_MS);
  const { room } = await join(instructor);
  assert.deepEqual([room.hostId, room.breakoutActive], [instructor.id, true]);
  assert.equal(getRoomNumber(room, instructor.id), null);
});

test('after five minutes without the host, breakouts close and class goes on', async () => {
  const { instructor, host, attendees } = await startClass(1);
  const [client] = attendees;
  await host.send('breakout:create', { roomCount: 2 });
  await dropConnection(host, client);
  await sweepAfter(5 * MINUTE_MS);
  await waitUntil(() => !client.room.breakoutActive);
  assert.deepEqual([client.room.hostId, client.room.status], [instructor.id, 'open']);
});

test('simultaneous hands and votes on two servers give everyone the same state', async (t) => {
  const peerServer = await startPeerServer(server);
  t.after(() => peerServer.stop());
  const { liveRoomId, host } = await startClass(0);
  const { poll } = await host.send('poll:create', POLL);
  const clients = await Promise.all(
    [peerServer, server, peerServer].map(async (ownServer, index) => {
      const client = await joinLiveRoom(ownServer, students[index], liveRoomId);
      await client.send('hand:raise');
      await client.send('poll:vote', { pollId: poll.id, optionIndex: index });
      return client;
    })
  );

  for (const client of [host, ...clients]) {
    await waitUntil(() => client.room.handQueue.length === clients.length);
    await waitUntil(() =>
      client.listEvents('poll:update').some(({ totals }) => !totals.includes(0))
    );
    assert.deepEqual(client.room, host.room);
  }
});

test('someone whose server stops resumes on another, with hand, vote and breakout', async () => {
  const peerServer = await startPeerServer(server);
  const { liveRoomId, host, join } = await startClass(1);
  const client = await joinLiveRoom(peerServer, students[1], liveRoomId);
  const { poll } = await host.send('poll:create', POLL);
  await host.send('breakout:create', { roomCount: 3 });
  await client.send('poll:vote', { pollId: poll.id, optionIndex: 2 });
  await client.send('hand:raise');

  await peerServer.stop();

  const { room, snapshot } = await join(students[1], { resumeVersion: client.room.version });
  assert.deepEqual(room.handQueue, [client.userId]);
  assert.equal(snapshot.polls[0].ownVote, 2);
  assert.equal(getRoomNumber(room, client.userId), 2);
});

test('someone whose server stops and who never returns is expired by another server', async () => {
  const peerServer = await startPeerServer(server);
  const { liveRoomId, host } = await startClass(0);
  const { userId } = await joinLiveRoom(peerServer, students[0], liveRoomId);
  await waitUntil(() => findParticipant(host.room, userId));

  await peerServer.stop();
  await sweepAfter(HEARTBEAT_TIMEOUT_MS);

  await waitUntil(() => !findParticipant(host.room, userId));
  assert.equal(host.room.participants.length, 1);
});
