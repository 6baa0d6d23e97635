import { hasHostTimedOut } from '@larkway/domain/breakouts';
import { findParticipant } from '@larkway/domain/liveRooms';
import { SECOND_MS, toEpochMs } from '@larkway/domain/time';
import { disconnectRooms } from '../../platform/realtime/emit.js';
import { closeBreakouts } from './breakouts.js';
import { closeRoomIfDue, getCloseReason } from './lifecycle.js';
import { changeParticipants, changeRoom, updateParticipants } from './roomChanges.js';
import { listConnected, loadRoom } from './roomQueries.js';
import { liveRooms } from './tables.js';

// Longer than two intervals of the periodic tasks, each of which refreshes `lastSeenAt`.
export const HEARTBEAT_TIMEOUT_MS = 75 * SECOND_MS;

/** Lists the participants that no server has reported as connected, as after a server is killed. */
const listStaleParticipants = (room, now) =>
  listConnected(room).filter(
    ({ lastSeenAt }) => toEpochMs(now) - toEpochMs(lastSeenAt) >= HEARTBEAT_TIMEOUT_MS
  );

async function expireStaleParticipants(transaction, room) {
  const participants = listStaleParticipants(room, transaction.clock.now());
  // A socket that is in fact alive, on a stalled server, reconnects and joins again.
  disconnectRooms(
    transaction,
    participants.map(({ socketId }) => socketId)
  );
  await changeParticipants(transaction, room, participants, { status: 'disconnected' });
}

const SWEEP_RULES = [
  {
    isDue: (room, now) => listStaleParticipants(room, now).length > 0,
    apply: expireStaleParticipants,
  },
  {
    isDue: (room, now) =>
      room.breakoutMode && hasHostTimedOut(findParticipant(room, room.event.hostId), now),
    apply: closeBreakouts,
  },
  { isDue: getCloseReason, apply: closeRoomIfDue },
];

async function recordHeartbeats(context, liveRoomId) {
  const room = await loadRoom(context, liveRoomId);
  const localSockets = context.io.sockets.sockets;
  const participants = listConnected(room).filter(({ socketId }) => localSockets.has(socketId));
  if (participants.length === 0) return;
  await changeRoom(context, liveRoomId, (transaction) =>
    updateParticipants(transaction, room, participants, { lastSeenAt: context.clock.now() })
  );
}

async function applySweepRule(context, liveRoomId, { isDue, apply }) {
  if (!isDue(await loadRoom(context, liveRoomId), context.clock.now())) return;
  await changeRoom(context, liveRoomId, async (transaction, room) => {
    // Checked again under the lock, because every server sweeps.
    if (isDue(room, context.clock.now())) await apply(transaction, room);
  });
}

/** Applies the rules that depend on time to every active room. */
export async function sweepLiveRooms(context) {
  const activeRooms = await context.db.select().from(liveRooms).where(liveRooms.isActive);
  for (const { id } of activeRooms) {
    await recordHeartbeats(context, id);
    for (const rule of SWEEP_RULES) await applySweepRule(context, id, rule);
  }
}
