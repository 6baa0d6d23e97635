import { z } from 'zod';
import { isConnected, roomCommandSchema } from './liveRooms.js';
import { MAX_MEDIA_PEERS } from './media.js';
import { MINUTE_MS, toEpochMs } from './time.js';
import { idSchema } from './validation.js';

export const MIN_BREAKOUT_ROOMS = 2;
export const MAX_BREAKOUT_ROOMS = 20;
export const BREAKOUT_MODES = ['auto', 'manual'];
const HOST_ABSENCE_TIMEOUT_MS = 5 * MINUTE_MS;

/** Returns a `{ userId, roomNumber }` for each of `userIds`. Room sizes differ by at most one. */
export const assignAutomatically = (userIds, roomCount) =>
  userIds.map((userId, index) => ({ userId, roomNumber: (index % roomCount) + 1 }));

/** Lists the `participants` in one breakout room, or in the main room if `breakoutRoomId` is null. */
export const listOccupants = (participants, breakoutRoomId) =>
  participants.filter((participant) => participant.breakoutRoomId === breakoutRoomId);

/** Returns the first of `breakoutRooms` with the fewest `participants`. */
export function findSmallestRoom(breakoutRooms, participants) {
  const sizes = breakoutRooms.map(({ id }) => listOccupants(participants, id).length);
  return breakoutRooms[sizes.indexOf(Math.min(...sizes))];
}

/** `host` is the host's participant record, or undefined if they never joined. */
export const hasHostTimedOut = (host, now) =>
  !host ||
  (!isConnected(host) && toEpochMs(now) - toEpochMs(host.lastSeenAt) >= HOST_ABSENCE_TIMEOUT_MS);

export const createBreakoutsSchema = roomCommandSchema
  .extend({
    roomCount: z
      .int()
      .min(MIN_BREAKOUT_ROOMS, 'breakout_room_count')
      .max(MAX_BREAKOUT_ROOMS, 'breakout_room_count'),
    mode: z.enum(BREAKOUT_MODES).default('auto'),
    assignments: z
      .array(z.strictObject({ userId: idSchema, roomNumber: z.int().min(1) }))
      .max(MAX_MEDIA_PEERS)
      .default([]),
  })
  .refine(({ assignments, roomCount }) => assignments.every((one) => one.roomNumber <= roomCount), {
    path: ['assignments'],
    error: 'unknown_breakout_room',
  });

// A null `breakoutRoomId` is the main room.
export const visitBreakoutSchema = roomCommandSchema.extend({
  breakoutRoomId: idSchema.nullable(),
});

export const assignBreakoutSchema = visitBreakoutSchema.extend({ userId: idSchema });
