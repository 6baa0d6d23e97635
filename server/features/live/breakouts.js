import { assignAutomatically, findSmallestRoom } from '@larkway/domain/breakouts';
import { findParticipant } from '@larkway/domain/liveRooms';
import { eq } from 'drizzle-orm';
import { ApiError, requireFound } from '../../platform/errors.js';
import { changeParticipants, publishRoom, updateParticipants, updateRoom } from './roomChanges.js';
import { listAttendees, requireParticipant } from './roomQueries.js';
import { breakoutRooms } from './tables.js';

function listAssignments(room, { mode, roomCount, assignments }) {
  if (mode === 'manual') return assignments.filter(({ userId }) => userId !== room.event.hostId);
  const userIds = listAttendees(room).map(({ userId }) => userId);
  return assignAutomatically(userIds, roomCount);
}

export async function createBreakouts(transaction, room, input) {
  if (room.breakoutMode) {
    throw new ApiError(409, 'breakouts_already_open', 'Breakout rooms are already open.');
  }
  const rows = Array.from({ length: input.roomCount }, (_, index) => ({
    liveRoomId: room.id,
    number: index + 1,
  }));
  const createdRooms = await transaction.db.insert(breakoutRooms).values(rows).returning();
  const assignments = listAssignments(room, input);
  for (const { id, number } of createdRooms) {
    const members = assignments.filter(({ roomNumber }) => roomNumber === number);
    await updateParticipants(transaction, room, members, { breakoutRoomId: id });
  }
  // Whoever is offline now was not assigned automatically, so they return as a late arrival.
  const offlineParticipants = room.participants.filter(({ status }) => status === 'disconnected');
  await updateParticipants(transaction, room, offlineParticipants, { status: 'left' });
  await updateRoom(transaction, room.id, { breakoutMode: input.mode });
  await publishRoom(transaction, room.id);
}

/** The foreign keys return everyone to the main room, connected or not, and erase the rooms' chats. */
export async function closeBreakouts(transaction, room) {
  await transaction.db.delete(breakoutRooms).where(eq(breakoutRooms.liveRoomId, room.id));
  await updateRoom(transaction, room.id, { breakoutMode: null });
  await publishRoom(transaction, room.id);
}

/** Moves `userId` to `breakoutRoomId`, or to the main room if it is null. */
export async function moveParticipant(transaction, room, { userId, breakoutRoomId }) {
  if (breakoutRoomId) requireFound(room.breakoutRooms.find(({ id }) => id === breakoutRoomId));
  const participant = requireParticipant(room, userId);
  await changeParticipants(transaction, room, [participant], { breakoutRoomId });
}

/** Returns the breakout room that `userId` enters on joining, or null for the main room. */
export function getArrivalRoomId(room, userId) {
  const participant = findParticipant(room, userId);
  if (participant?.breakoutRoomId) return participant.breakoutRoomId;
  const isLateArrival = !participant || participant.status === 'left';
  if (!isLateArrival || room.breakoutMode !== 'auto' || userId === room.event.hostId) return null;
  return findSmallestRoom(room.breakoutRooms, listAttendees(room)).id;
}
