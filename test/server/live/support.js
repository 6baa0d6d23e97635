import assert from 'node:assert/strict';
import { afterEach } from 'node:test';
import { findParticipant } from '@larkway/domain/liveRooms';
import { liveRooms } from '../../../server/features/live/tables.js';
import { waitUntil } from '../../support/assertions.js';
import { startServerForFile } from '../../support/fileServer.js';
import { createLiveRoom, joinLiveRoom } from '../../support/live.js';
import { createStudent } from '../../support/users.js';

export const POLL = { question: 'Which is the slope?', options: ['2', '3', 'x'] };

export const assertErrorCode = (acknowledgement, code) =>
  assert.equal(acknowledgement.error?.code, code);

export const getRoomNumber = (room, userId) =>
  room.breakoutRooms.find(({ id }) => id === findParticipant(room, userId).breakoutRoomId)
    ?.number ?? null;

/** Drops the socket of `client`, and waits until `observer` has been told. */
export async function dropConnection(client, observer) {
  await waitUntil(() => findParticipant(observer.room, client.userId));
  client.socket.disconnect();
  await waitUntil(() => !findParticipant(observer.room, client.userId));
}

export const waitForCloseReason = (client) =>
  waitUntil(() => client.listEvents('room:closed')[0]?.reason);

/** Starts the file's server with `studentCount` students in one course. */
export async function setUpLiveTests(studentCount) {
  const server = await startServerForFile();
  const students = await Promise.all(
    Array.from({ length: studentCount }, () => createStudent(server))
  );
  // Keeps each sweep to the room of the running test.
  afterEach(() => server.context.db.update(liveRooms).set({ isActive: false }));

  /** Opens a room, and joins its host and the first `attendeeCount` students. */
  async function startClass(attendeeCount, roomOptions) {
    const { liveRoomId, event, host: instructor } = await createLiveRoom(server, roomOptions);
    const join = (user, options) => joinLiveRoom(server, user, liveRoomId, options);
    const host = await join(instructor);
    const attendees = [];
    for (const student of students.slice(0, attendeeCount)) attendees.push(await join(student));
    return { liveRoomId, event, instructor, host, attendees, join };
  }

  return { server, students, startClass };
}
