import { findParticipant, isConnected } from '@larkway/domain/liveRooms';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { runTransaction } from '../../platform/database/transaction.js';
import { ApiError } from '../../platform/errors.js';
import { emitToSockets } from '../liveMedia/emitToSockets.js';
import { refreshRoomMedia } from '../liveMedia/index.js';
import { listAttendees, loadRoom } from './roomQueries.js';
import { serializeRoomState } from './roomRecords.js';
import { liveParticipants, liveRooms } from './tables.js';

export const updateRoom = ({ db }, liveRoomId, changes) =>
  db.update(liveRooms).set(changes).where(eq(liveRooms.id, liveRoomId));

/**
 * Runs `callback(transaction, room)`. Incrementing the version locks the room's row, which
 * serializes changes across servers and lets clients discard events that arrive out of order.
 */
export const changeRoom = (context, liveRoomId, callback) =>
  runTransaction(context, async (transaction) => {
    await updateRoom(transaction, liveRoomId, { version: sql`${liveRooms.version} + 1` });
    return callback(transaction, await loadRoom(transaction, liveRoomId));
  });

export function updateParticipants({ db }, room, participants, changes) {
  const userIds = participants.map(({ userId }) => userId);
  return db
    .update(liveParticipants)
    .set(changes)
    .where(
      and(eq(liveParticipants.liveRoomId, room.id), inArray(liveParticipants.userId, userIds))
    );
}

/** Addresses sockets by the ids stored in the database, so no Socket.IO room can hold a stale member. */
export function emitToParticipants(transaction, participants, eventName, payload) {
  const socketIds = participants.filter(isConnected).map(({ socketId }) => socketId);
  emitToSockets(transaction, socketIds, eventName, payload);
}

/** Sends the room's new state to its participants and its media server. Returns the reloaded room. */
export async function publishRoom(transaction, liveRoomId) {
  const room = await loadRoom(transaction, liveRoomId);
  const emitState = (participants, viewer) =>
    emitToParticipants(
      transaction,
      participants,
      'room:state',
      serializeRoomState(room, transaction.clock.now(), viewer)
    );
  emitState(listAttendees(room), { isHost: false });
  emitState([findParticipant(room, room.event.hostId)], { isHost: true });
  await refreshRoomMedia(transaction, liveRoomId);
  return room;
}

/** Applies `changes` to each of `participants` and publishes the room. */
export async function changeParticipants(transaction, room, participants, changes) {
  await updateParticipants(transaction, room, participants, changes);
  await publishRoom(transaction, room.id);
}

export function assertHost(room, { userId }) {
  if (userId !== room.event.hostId) {
    throw new ApiError(403, 'host_only', `Requires the host of live room ${room.id}.`);
  }
}
