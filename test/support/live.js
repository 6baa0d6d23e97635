import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@larkway/domain/time';
import { events } from '../../server/features/calendar/tables.js';
import { courses } from '../../server/features/college/tables.js';
import { connectSocket } from './socket.js';
import { getInstructor } from './users.js';

/**
 * Adds a one-hour meeting of the test college's course, hosted by its instructor, and returns
 * `{ liveRoomId, event, host }`. By default it starts in five minutes, so its room is open.
 */
export async function createLiveRoom(server, { startsInMs = 5 * MINUTE_MS, ...overrides } = {}) {
  const { db, clock } = server.context;
  const host = await getInstructor(server);
  const [course] = await db.select().from(courses);
  const startMs = clock.now().getTime() + startsInMs;
  const [event] = await db
    .insert(events)
    .values({
      kind: 'class',
      title: course.title,
      courseId: course.id,
      hostId: host.id,
      liveRoomId: randomUUID(),
      startAt: new Date(startMs),
      endAt: new Date(startMs + HOUR_MS),
      ...overrides,
    })
    .returning();
  return { liveRoomId: event.liveRoomId, event, host };
}

/**
 * Connects `user` without joining. `emit` resolves with an acknowledgement, and `send` throws if it
 * is a refusal. `room` holds the newest `room:state`.
 */
export async function connectRoomClient(server, user, liveRoomId) {
  const socket = await connectSocket(server, user);
  const receivedEvents = [];
  const client = {
    userId: user.id,
    socket,
    room: null,
    listEvents: (eventName) =>
      receivedEvents.filter(({ name }) => name === eventName).map(({ payload }) => payload),
    emit: (eventName, payload) => socket.emitWithAck(eventName, { liveRoomId, ...payload }),
    async send(eventName, payload) {
      const acknowledgement = await client.emit(eventName, payload);
      if (acknowledgement.error) throw new Error(`${eventName}: ${acknowledgement.error.message}`);
      return acknowledgement;
    },
  };
  socket.onAny((name, payload) => receivedEvents.push({ name, payload }));
  socket.on('room:state', (room) => {
    if (room.version > (client.room?.version ?? 0)) client.room = room;
  });
  return client;
}

/** Joins without media. Returns the client of connectRoomClient, with the acknowledgement as `snapshot`. */
export async function joinLiveRoom(server, user, liveRoomId, options) {
  const client = await connectRoomClient(server, user, liveRoomId);
  return Object.assign(client, { snapshot: await client.send('room:join', options) });
}
