import { z } from 'zod';
import { getJoinState } from './events.js';
import { MINUTE_MS, toEpochMs } from './time.js';
import { createRequiredTextSchema, idSchema } from './validation.js';

export const MAX_ROOM_MESSAGE_LENGTH = 1000;
export const ROOM_MESSAGE_HISTORY_SIZE = 200;
export const RECONNECTION_TIMEOUT_MS = 2 * MINUTE_MS;
const MAX_CLIENT_ID_LENGTH = 64;

/** A 'disconnected' participant resumes where they were, whereas one who has 'left' arrives anew. */
export const PARTICIPANT_STATUSES = ['connected', 'disconnected', 'left', 'removed'];

const ROOM_STATUS_BY_JOIN_STATE = {
  upcoming: 'scheduled',
  open: 'open',
  ended: 'ended',
  cancelled: 'ended',
};

export const getRoomStatus = (event, now) => ROOM_STATUS_BY_JOIN_STATE[getJoinState(event, now)];

export const isConnected = (participant) => participant?.status === 'connected';

export const findParticipant = (room, userId) =>
  room.participants.find((participant) => participant.userId === userId);

const isExpectedToReconnect = ({ status, lastSeenAt }, now) =>
  status === 'disconnected' && toEpochMs(now) - toEpochMs(lastSeenAt) < RECONNECTION_TIMEOUT_MS;

/** A room outlasts `endAt` until it empties. A connection that has just dropped still occupies it. */
export const hasEmptiedAfterEnd = ({ event, participants }, now) =>
  toEpochMs(now) >= toEpochMs(event.endAt) &&
  !participants.some(
    (participant) => isConnected(participant) || isExpectedToReconnect(participant, now)
  );

/** Returns the user ids of the raised hands, earliest first. */
export const listHandQueue = (participants) =>
  participants
    .filter(({ handSequence }) => handSequence !== null)
    .sort((a, b) => a.handSequence - b.handSequence)
    .map(({ userId }) => userId);

export const roomCommandSchema = z.strictObject({ liveRoomId: idSchema });

export const participantCommandSchema = roomCommandSchema.extend({ userId: idSchema });

export const joinRoomSchema = roomCommandSchema.extend({
  isMicOn: z.boolean().default(false),
  isCameraOn: z.boolean().default(false),
  // Sent by an automatic reconnection: the room's version at this client's previous join.
  resumeVersion: z.int().min(1).optional(),
});

export const deviceChangesSchema = roomCommandSchema.extend({
  isMicOn: z.boolean().optional(),
  isCameraOn: z.boolean().optional(),
});

export const roomMessageSchema = roomCommandSchema.extend({
  clientId: createRequiredTextSchema(MAX_CLIENT_ID_LENGTH),
  body: createRequiredTextSchema(MAX_ROOM_MESSAGE_LENGTH),
  isAnnouncement: z.boolean().default(false),
});
