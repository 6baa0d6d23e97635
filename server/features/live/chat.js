import { listOccupants } from '@larkway/domain/breakouts';
import { findParticipant, ROOM_MESSAGE_HISTORY_SIZE } from '@larkway/domain/liveRooms';
import { and, desc, eq, isNull, or } from 'drizzle-orm';
import { defineRateLimit } from '../../platform/rateLimits/limits.js';
import { assertHost, emitToParticipants } from './roomChanges.js';
import { liveMessages } from './tables.js';

const roomMessageLimit = defineRateLimit({
  name: 'room_messages',
  maxCount: 30,
  windowSeconds: 60,
  storage: 'memory',
});

const serializeMessage = (room, { clientId, ...message }) => ({
  ...message,
  senderName: findParticipant(room, message.senderId).name,
});

/** Lists the latest announcements and messages of the room that `participant` is in, oldest first. */
export async function listRoomMessages({ db }, room, { breakoutRoomId }) {
  const isInSameRoom = breakoutRoomId
    ? eq(liveMessages.breakoutRoomId, breakoutRoomId)
    : isNull(liveMessages.breakoutRoomId);
  const rows = await db
    .select()
    .from(liveMessages)
    .where(and(eq(liveMessages.liveRoomId, room.id), or(isInSameRoom, liveMessages.isAnnouncement)))
    .orderBy(desc(liveMessages.sequence))
    .limit(ROOM_MESSAGE_HISTORY_SIZE);
  return rows.reverse().map((row) => serializeMessage(room, row));
}

/** A repeated `clientId` returns the stored message and sends nothing. */
export async function sendRoomMessage(transaction, room, input, actor) {
  const { clientId, body, isAnnouncement } = input;
  if (isAnnouncement) assertHost(room, actor);
  await roomMessageLimit.consume(transaction, actor.userId);
  const [row] = await transaction.db
    .insert(liveMessages)
    .values({
      liveRoomId: room.id,
      sequence: room.version,
      breakoutRoomId: isAnnouncement ? null : actor.breakoutRoomId,
      isAnnouncement,
      senderId: actor.userId,
      clientId,
      body,
      createdAt: transaction.clock.now(),
    })
    .onConflictDoUpdate({
      target: [liveMessages.senderId, liveMessages.liveRoomId, liveMessages.clientId],
      set: { clientId },
    })
    .returning();

  const message = serializeMessage(room, row);
  if (message.sequence === room.version) {
    const recipients = isAnnouncement
      ? room.participants
      : listOccupants(room.participants, actor.breakoutRoomId);
    emitToParticipants(transaction, recipients, 'chat:message', message);
  }
  return { message };
}
