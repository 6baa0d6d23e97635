import { getJoinState } from '@larkway/domain/events';
import { findParticipant, isConnected } from '@larkway/domain/liveRooms';
import { MAX_MEDIA_PEERS } from '@larkway/domain/media';
import { ApiError, requireFound } from '../../platform/errors.js';
import { findVisibleEvent } from '../calendar/facts.js';
import { getArrivalRoomId } from './breakouts.js';
import { listRoomMessages } from './chat.js';
import { activateRoom, closeRoomIfDue, emitRoomClosed, getCloseReason } from './lifecycle.js';
import { listPolls } from './polls.js';
import { changeRoom, publishRoom, updateParticipants } from './roomChanges.js';
import { listAttendees } from './roomQueries.js';
import { serializeRoomState } from './roomRecords.js';
import { liveParticipants, liveRooms } from './tables.js';

// One media connection is reserved for the host.
const MAX_ATTENDEES = MAX_MEDIA_PEERS - 1;

/** Returns the participant whose current connection is `socket`, or null. */
export function findSocketParticipant(room, socket) {
  const participant = findParticipant(room, socket.data.userId);
  return isConnected(participant) && participant.socketId === socket.id ? participant : null;
}

export function assertNotRemoved(room, userId) {
  if (findParticipant(room, userId)?.status === 'removed') {
    throw new ApiError(403, 'removed_from_room', 'The host removed this user from the room.');
  }
}

function assertCanJoin(room, userId, now) {
  const joinState = getCloseReason(room, now) === 'ended' ? 'ended' : getJoinState(room.event, now);
  if (joinState !== 'open') {
    throw new ApiError(409, `room_${joinState}`, `Live room ${room.id} is ${joinState}.`);
  }
  if (userId === room.event.hostId) return;
  assertNotRemoved(room, userId);
  if (!isConnected(findParticipant(room, userId)) && listAttendees(room).length >= MAX_ATTENDEES) {
    throw new ApiError(409, 'room_full', `A room holds at most ${MAX_MEDIA_PEERS} participants.`);
  }
}

async function upsertParticipant({ db, clock }, room, socket, input) {
  const { userId } = socket.data;
  const resumedParticipant = input.resumeVersion ? findParticipant(room, userId) : undefined;
  if (resumedParticipant?.joinSequence > input.resumeVersion) {
    throw new ApiError(409, 'joined_elsewhere', 'Another client joined after resumeVersion.');
  }
  // A reconnection never turns the microphone on: the host may have muted it in the meantime.
  const staysMuted = resumedParticipant?.isMicOn === false;
  const changes = {
    status: 'connected',
    socketId: socket.id,
    breakoutRoomId: getArrivalRoomId(room, userId),
    isMicOn: input.isMicOn && !staysMuted,
    isCameraOn: input.isCameraOn,
    joinSequence: resumedParticipant?.joinSequence ?? room.version,
    lastSeenAt: clock.now(),
  };
  await db
    .insert(liveParticipants)
    .values({ liveRoomId: room.id, userId, ...changes })
    .onConflictDoUpdate({
      target: [liveParticipants.liveRoomId, liveParticipants.userId],
      set: changes,
    });
}

/** Makes `socket` the user's one connection to the room. Returns `{ room, polls, messages }`. */
export async function joinRoom(context, socket, input) {
  const { userId } = socket.data;
  const { liveRoomId } = input;
  requireFound(await findVisibleEvent(context, userId, { liveRoomId }));
  await context.db.insert(liveRooms).values({ id: liveRoomId }).onConflictDoNothing();

  return changeRoom(context, liveRoomId, async (transaction, previousRoom) => {
    const now = transaction.clock.now();
    assertCanJoin(previousRoom, userId, now);
    const previousParticipant = findParticipant(previousRoom, userId);
    if (previousParticipant?.socketId !== socket.id) {
      emitRoomClosed(transaction, previousRoom, [previousParticipant], 'replaced');
    }
    await activateRoom(transaction, previousRoom);
    await upsertParticipant(transaction, previousRoom, socket, input);
    const room = await publishRoom(transaction, liveRoomId);
    return {
      room: serializeRoomState(room, now, { isHost: userId === room.event.hostId }),
      polls: await listPolls(transaction, room, userId),
      messages: await listRoomMessages(transaction, room, findParticipant(room, userId)),
    };
  });
}

/** Sets `status` to 'left' or 'disconnected'. A dropped connection keeps its raised hand. */
export async function recordDeparture(transaction, room, participant, status) {
  await updateParticipants(transaction, room, [participant], {
    status,
    handSequence: status === 'disconnected' ? participant.handSequence : null,
    lastSeenAt: transaction.clock.now(),
  });
  await closeRoomIfDue(transaction, await publishRoom(transaction, room.id));
}

/** Does nothing if `socket` is no longer the user's connection to the room. */
export const leaveRoom = (context, socket, liveRoomId, status) =>
  changeRoom(context, liveRoomId, async (transaction, room) => {
    const participant = findSocketParticipant(room, socket);
    if (participant) await recordDeparture(transaction, room, participant, status);
  });
