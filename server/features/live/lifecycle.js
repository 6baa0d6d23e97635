import { getJoinState } from '@larkway/domain/events';
import { hasEmptiedAfterEnd } from '@larkway/domain/liveRooms';
import { eq } from 'drizzle-orm';
import { emitInvalidation, getUserRoom } from '../../platform/realtime/emit.js';
import { listAudienceIds } from '../calendar/audience.js';
import { events } from '../calendar/tables.js';
import { closeBreakouts } from './breakouts.js';
import { emitToParticipants, updateParticipants, updateRoom } from './roomChanges.js';
import { liveMessages, polls } from './tables.js';

const CLOSE_REASON_BY_JOIN_STATE = { upcoming: 'moved', cancelled: 'cancelled', ended: 'ended' };

async function updateEvent(transaction, event, changes) {
  await transaction.db.update(events).set(changes).where(eq(events.id, event.id));
  const userRooms = (await listAudienceIds(transaction, event)).map(getUserRoom);
  emitInvalidation(transaction, userRooms, ['Dashboard', 'Calendar', 'LiveRoom']);
}

/** Records the first join, after which the room stays open past `endAt` until it is closed. */
export async function activateRoom(transaction, room) {
  if (room.isActive && room.event.openedAt) return;
  await updateRoom(transaction, room.id, { isActive: true });
  await updateEvent(transaction, room.event, { openedAt: transaction.clock.now() });
}

/** `reason` is 'ended', 'cancelled', 'moved', 'removed' or 'replaced'. */
export const emitRoomClosed = (transaction, room, participants, reason) =>
  emitToParticipants(transaction, participants, 'room:closed', {
    liveRoomId: room.id,
    version: room.version,
    reason,
  });

/** Sends everyone out, closes the polls and erases the chat. */
export async function closeRoom(transaction, room, reason) {
  const { db, clock } = transaction;
  const participants = room.participants.filter(({ status }) => status !== 'removed');
  emitRoomClosed(transaction, room, participants, reason);
  await updateParticipants(transaction, room, participants, { status: 'left', handSequence: null });
  await db.update(polls).set({ status: 'closed' }).where(eq(polls.liveRoomId, room.id));
  await db.delete(liveMessages).where(eq(liveMessages.liveRoomId, room.id));
  await updateRoom(transaction, room.id, { isActive: false });
  await closeBreakouts(transaction, room);
  const eventChanges = reason === 'ended' ? { endedAt: clock.now() } : { openedAt: null };
  await updateEvent(transaction, room.event, eventChanges);
}

/** Returns why an active room must close at `now`, or null. */
export function getCloseReason(room, now) {
  if (!room.isActive) return null;
  if (room.event.isArchived) return 'cancelled';
  const reason = CLOSE_REASON_BY_JOIN_STATE[getJoinState(room.event, now)];
  return reason ?? (hasEmptiedAfterEnd(room, now) ? 'ended' : null);
}

export async function closeRoomIfDue(transaction, room) {
  const reason = getCloseReason(room, transaction.clock.now());
  if (reason) await closeRoom(transaction, room, reason);
}
