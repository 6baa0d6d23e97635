import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findParticipant } from '@larkway/domain/liveRooms';
import { waitUntil } from '../../support/assertions.js';
import { assertErrorCode, dropConnection, getRoomNumber, POLL, setUpLiveTests } from './support.js';

const { students, startClass } = await setUpLiveTests(7);

const listBodies = (messages) => messages.map(({ body }) => body);

async function startPoll(attendeeCount) {
  const liveClass = await startClass(attendeeCount);
  const { poll } = await liveClass.host.send('poll:create', POLL);
  const castVote = (client, optionIndex) =>
    client.emit('poll:vote', { pollId: poll.id, optionIndex });
  return { ...liveClass, pollId: poll.id, castVote };
}

test('three raise hands and the first raises again: everyone has the same order', async () => {
  const { host, attendees } = await startClass(3);
  const raisers = [attendees[1], attendees[2], attendees[0]];
  for (const client of [...raisers, raisers[0]]) await client.send('hand:raise');
  const expectedQueue = raisers.map(({ userId }) => userId);
  for (const client of [host, ...attendees]) {
    await waitUntil(() => client.room.version === raisers[0].room.version);
    assert.deepEqual(client.room.handQueue, expectedQueue);
  }
});

test('the host lowers one hand, then all', async () => {
  const { host, attendees } = await startClass(3);
  for (const client of attendees) await client.send('hand:raise');
  await host.send('hand:lower', { userId: students[1].id });
  assert.deepEqual(host.room.handQueue, [students[0].id, students[2].id]);
  await host.send('hand:lower-all');
  assert.deepEqual(host.room.handQueue, []);
});

test('a dropped connection keeps its position in the queue', async () => {
  const { host, attendees, join } = await startClass(2);
  for (const client of attendees) await client.send('hand:raise');
  await dropConnection(attendees[0], host);
  assert.deepEqual((await join(students[0])).room.handQueue, [students[0].id, students[1].id]);
});

test('leaving lowers the hand', async () => {
  const { attendees, join } = await startClass(1);
  await attendees[0].send('hand:raise');
  await attendees[0].send('room:leave');
  assert.deepEqual((await join(students[0])).room.handQueue, []);
});

test("a socket's commands apply in the order they were sent", async () => {
  const [client] = (await startClass(1)).attendees;
  const micStates = [true, false, true, false, true, false];
  await Promise.all(micStates.map((isMicOn) => client.send('room:devices', { isMicOn })));
  const states = client.listEvents('room:state').slice(-micStates.length);
  assert.deepEqual(
    states.map((room) => findParticipant(room, client.userId).isMicOn),
    micStates
  );
});

test('someone who joins after a poll opened sees it and can vote', async () => {
  const { join, castVote } = await startPoll(0);
  const client = await join(students[0]);
  assert.equal(client.snapshot.polls[0].question, POLL.question);
  assert.deepEqual((await castVote(client, 2)).poll.totals, [0, 0, 1]);
});

test('a changed vote is counted once, on the new option', async () => {
  const { attendees, castVote } = await startPoll(1);
  await castVote(attendees[0], 0);
  const { totals, ownVote } = (await castVote(attendees[0], 1)).poll;
  assert.deepEqual({ totals, ownVote }, { totals: [0, 1, 0], ownVote: 1 });
});

test('nobody, the host included, learns who voted for what', async () => {
  const { liveRoomId, instructor, host, attendees, join, castVote } = await startPoll(1);
  await castVote(attendees[0], 1);
  await waitUntil(() => host.listEvents('poll:update').length === 2);
  const polls = [
    host.listEvents('poll:update')[1],
    (await instructor.api.get(`/live-rooms/${liveRoomId}/polls`)).items[0],
    (await join(students[1])).snapshot.polls[0],
  ];
  for (const poll of polls) {
    assert.deepEqual([poll.totals, poll.ownVote ?? null], [[0, 1, 0], null]);
    assert.ok(!JSON.stringify(poll).includes(students[0].id));
  }
});

test('a closed poll takes no vote', async () => {
  const { host, attendees, pollId, castVote } = await startPoll(1);
  await host.send('poll:close', { pollId });
  assertErrorCode(await castVote(attendees[0], 0), 'poll_closed');
});

test('a vote for an option that does not exist is refused', async () => {
  const { attendees, castVote } = await startPoll(1);
  assertErrorCode(await castVote(attendees[0], POLL.options.length), 'invalid_input');
});

test("another room's poll takes no vote", async () => {
  const { castVote } = await startPoll(0);
  assertErrorCode(await castVote((await startClass(1)).attendees[0], 0), 'not_found');
});

test('one poll is open at a time', async () => {
  const { host } = await startPoll(0);
  assertErrorCode(await host.emit('poll:create', POLL), 'poll_already_open');
});

test('seven students in three automatic rooms are 3, 2 and 2, with the host in none', async () => {
  const { liveRoomId, instructor, host } = await startClass(7);
  await host.send('breakout:create', { roomCount: 3 });
  const { items } = await instructor.api.get(`/live-rooms/${liveRoomId}/breakouts`);
  const roomSizes = items.map(({ memberIds }) => memberIds.length);
  assert.deepEqual(roomSizes, [3, 2, 2]);
  assert.equal(getRoomNumber(host.room, host.userId), null);
});

test('a late arrival joins the smallest automatic room', async () => {
  const { host, join } = await startClass(3);
  await host.send('breakout:create', { roomCount: 2 });
  assert.equal(getRoomNumber((await join(students[3])).room, students[3].id), 2);
});

test('manual rooms hold whom the host chose, and a late arrival waits in the main room', async () => {
  const { host, join } = await startClass(2);
  const assignments = [{ userId: students[0].id, roomNumber: 2 }];
  await host.send('breakout:create', { roomCount: 2, mode: 'manual', assignments });
  const { room } = await join(students[2]);
  const roomNumbers = students.slice(0, 3).map(({ id }) => getRoomNumber(room, id));
  assert.deepEqual(roomNumbers, [2, null, null]);
});

test('breakouts cannot be opened twice', async () => {
  const { host } = await startClass(0);
  await host.send('breakout:create', { roomCount: 2 });
  assertErrorCode(await host.emit('breakout:create', { roomCount: 3 }), 'breakouts_already_open');
});

test("the host cannot visit another class's breakout room", async () => {
  const otherClass = await startClass(0);
  await otherClass.host.send('breakout:create', { roomCount: 2 });
  const breakoutRoomId = otherClass.host.room.breakoutRooms[0].id;
  const { host } = await startClass(0);
  assertErrorCode(await host.emit('breakout:visit', { breakoutRoomId }), 'not_found');
});

test('a student who reconnects during breakouts is in the same room, once', async () => {
  const { host, attendees, join } = await startClass(2);
  await host.send('breakout:create', { roomCount: 2 });
  const breakoutRoomId = host.room.breakoutRooms[1].id;
  await host.send('breakout:assign', { userId: students[0].id, breakoutRoomId });
  await dropConnection(attendees[0], host);
  const { room } = await join(students[0], { resumeVersion: attendees[0].room.version });
  assert.equal(getRoomNumber(room, students[0].id), 2);
  assert.equal(room.participants.length, 3);
});

test('the host moves one student back to the main room', async () => {
  const { host } = await startClass(2);
  await host.send('breakout:create', { roomCount: 2 });
  await host.send('breakout:assign', { userId: students[0].id, breakoutRoomId: null });
  const roomNumbers = students.slice(0, 2).map(({ id }) => getRoomNumber(host.room, id));
  assert.deepEqual(roomNumbers, [null, 2]);
});

test('a student who was moved to the main room is still there after a reconnection', async () => {
  const { host, attendees, join } = await startClass(1);
  await host.send('breakout:create', { roomCount: 2 });
  await host.send('breakout:assign', { userId: students[0].id, breakoutRoomId: null });
  await dropConnection(attendees[0], host);
  const { room } = await join(students[0], { resumeVersion: attendees[0].room.version });
  assert.equal(getRoomNumber(room, students[0].id), null);
});

test('someone who is offline when automatic breakouts open joins the smallest room', async () => {
  const { host, attendees, join } = await startClass(2);
  await dropConnection(attendees[0], host);
  await host.send('breakout:create', { roomCount: 2 });
  const { room } = await join(students[0], { resumeVersion: attendees[0].room.version });
  assert.equal(getRoomNumber(room, students[0].id), 2);
});

test('someone who is offline when breakouts close returns to the main room', async () => {
  const { host, attendees, join } = await startClass(1);
  await host.send('breakout:create', { roomCount: 2 });
  await dropConnection(attendees[0], host);
  await host.send('breakout:close');
  const { room } = await join(students[0]);
  assert.equal(findParticipant(room, students[0].id).breakoutRoomId, null);
});

test('a microphone that was on is on after a reconnection', async () => {
  const { host, join } = await startClass(0);
  const client = await join(students[0], { isMicOn: true });
  await dropConnection(client, host);
  const { room } = await join(students[0], { isMicOn: true, resumeVersion: client.room.version });
  assert.equal(findParticipant(room, client.userId).isMicOn, true);
});

test("the host's mute holds for a client that missed it and reconnects", async () => {
  const { host, join } = await startClass(0);
  const client = await join(students[0], { isMicOn: true });
  await dropConnection(client, host);
  await host.send('participant:mute', { userId: client.userId });
  const { room } = await join(students[0], { isMicOn: true, resumeVersion: client.room.version });
  assert.equal(findParticipant(room, client.userId).isMicOn, false);
});

test('a mute holds through a change of room and of camera', async () => {
  const { host, join } = await startClass(0);
  const client = await join(students[0], { isMicOn: true });
  await client.send('room:devices', { isMicOn: false });
  await host.send('breakout:create', { roomCount: 2 });
  await client.send('room:devices', { isCameraOn: true });
  assert.equal(findParticipant(client.room, client.userId).isMicOn, false);
});

test('chat stays inside a room, and an announcement reaches every room', async () => {
  const { host, attendees } = await startClass(3);
  const [sender, otherRoomClient, sameRoomClient] = attendees;
  await host.send('breakout:create', { roomCount: 2 });
  await sender.send('chat:send', { clientId: 'a', body: 'Only us' });
  await host.send('chat:send', { clientId: 'b', body: 'Two minutes', isAnnouncement: true });
  for (const [client, expectedBodies] of [
    [sameRoomClient, ['Only us', 'Two minutes']],
    [otherRoomClient, ['Two minutes']],
    [host, ['Two minutes']],
  ]) {
    assert.deepEqual(listBodies((await client.send('chat:list')).messages), expectedBodies);
    assert.deepEqual(listBodies(client.listEvents('chat:message')), expectedBodies);
  }
});

test('a message that is sent again is stored and delivered once', async () => {
  const { host } = await startClass(0);
  await host.send('chat:send', { clientId: 'a', body: 'Hello' });
  await host.send('chat:send', { clientId: 'a', body: 'Hello' });
  assert.deepEqual(listBodies((await host.send('chat:list')).messages), ['Hello']);
  assert.equal(host.listEvents('chat:message').length, 1);
});

test('the 31st message in a minute is refused', async () => {
  const client = await (await startClass(0)).join(students[6]);
  const sendMessage = (index) => client.emit('chat:send', { clientId: `${index}`, body: 'Hi' });
  await Promise.all(Array.from({ length: 30 }, (_, index) => sendMessage(index)));
  assertErrorCode(await sendMessage(30), 'rate_limited');
  assert.equal(client.listEvents('chat:message').length, 30);
});
