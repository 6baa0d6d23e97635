import { findParticipant, isConnected } from '@larkway/domain/liveRooms';
import { getDisplayName } from '@larkway/domain/names';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import {
  defineFactsQuery,
  selectJsonList,
  selectJsonRecord,
} from '../../platform/database/facts.js';
import { requireFound } from '../../platform/errors.js';
import { users } from '../accounts/tables.js';
import { events } from '../calendar/tables.js';
import { breakoutRooms, liveParticipants, liveRooms } from './tables.js';

const liveRoomIdParameter = sql.placeholder('liveRoomId');

const selectRoomFacts = defineFactsQuery('live_room', {
  event: (db) =>
    db
      .select(selectJsonRecord(getTableColumns(events)))
      .from(events)
      .where(eq(events.liveRoomId, liveRoomIdParameter)),
  row: (db) =>
    db
      .select(selectJsonRecord(getTableColumns(liveRooms)))
      .from(liveRooms)
      .where(eq(liveRooms.id, liveRoomIdParameter)),
  participants: (db) =>
    db
      .select(
        selectJsonList({
          ...getTableColumns(liveParticipants),
          legalName: users.legalName,
          preferredName: users.preferredName,
        })
      )
      .from(liveParticipants)
      .innerJoin(users, eq(users.id, liveParticipants.userId))
      .where(eq(liveParticipants.liveRoomId, liveRoomIdParameter)),
  breakoutRooms: (db) =>
    db
      .select(selectJsonList({ id: breakoutRooms.id, number: breakoutRooms.number }))
      .from(breakoutRooms)
      .where(eq(breakoutRooms.liveRoomId, liveRoomIdParameter)),
});

/**
 * Reads one consistent snapshot: the room's row with its `event`, its `breakoutRooms` and all
 * `participants` who ever joined: the host, then the others in order of arrival.
 */
export async function loadRoom(context, liveRoomId) {
  const facts = await selectRoomFacts(context, { liveRoomId });
  const getSortKey = ({ userId, joinSequence }) =>
    userId === facts.event.hostId ? 0 : joinSequence;
  return {
    id: liveRoomId,
    ...facts.row,
    event: facts.event,
    participants: facts.participants
      .sort((a, b) => getSortKey(a) - getSortKey(b))
      .map((participant) => ({ ...participant, name: getDisplayName(participant) })),
    breakoutRooms: facts.breakoutRooms.sort((a, b) => a.number - b.number),
  };
}

export const requireParticipant = (room, userId) => requireFound(findParticipant(room, userId));

export const listConnected = (room) => room.participants.filter(isConnected);

/** Lists the connected participants other than the host. */
export const listAttendees = (room) =>
  listConnected(room).filter(({ userId }) => userId !== room.event.hostId);
