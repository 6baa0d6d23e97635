import { listOccupants } from '@larkway/domain/breakouts';
import { getRoomStatus, listHandQueue } from '@larkway/domain/liveRooms';
import { listAttendees, listConnected } from './roomQueries.js';

export const serializePerson = ({ userId, name }) => ({ userId, name });

export const serializeLiveRoom = ({ id, event, breakoutRooms }, now) => ({
  id,
  eventId: event.id,
  hostId: event.hostId,
  status: getRoomStatus(event, now),
  breakoutActive: breakoutRooms.length > 0,
});

export const serializeBreakoutRoom = (room, { id, number }) => ({
  id,
  liveRoomId: room.id,
  number,
  name: `Room ${number}`,
  memberIds: listOccupants(listAttendees(room), id).map(({ userId }) => userId),
});

const serializeParticipant = ({ userId, name, isMicOn, isCameraOn, breakoutRoomId }) => ({
  userId,
  name,
  isMicOn,
  isCameraOn,
  breakoutRoomId,
});

/** Returns the payload of `room:state`. Only the host's copy lists who was removed. */
export const serializeRoomState = (room, now, { isHost }) => ({
  ...serializeLiveRoom(room, now),
  version: room.version,
  participants: listConnected(room).map(serializeParticipant),
  handQueue: listHandQueue(listConnected(room)),
  breakoutRooms: room.breakoutRooms,
  removedPeople: room.participants
    .filter(({ status }) => isHost && status === 'removed')
    .map(serializePerson),
});
