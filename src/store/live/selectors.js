import { listOccupants } from '@larkway/domain/breakouts';
import { paginateTiles, rankParticipants } from '@larkway/domain/liveGrid';
import { findParticipant } from '@larkway/domain/liveRooms';
import { createSelector } from '@reduxjs/toolkit';
import { selectIsForeground } from '../connection.js';
import { selectIsScreenFocused, selectRecentSpeakerIds } from './controlsSlice.js';

export const selectLiveRoomId = (state) => state.liveRoom.liveRoomId;
export const selectMembershipStatus = (state) => state.liveRoom.status;
export const selectStatusVersion = (state) => state.liveRoom.statusVersion;
export const selectCloseReason = (state) => state.liveRoom.closeReason;
export const selectRoom = (state) => state.liveRoom.room;
const selectUserId = (state) => state.liveRoom.userId;

export const selectIsInRoom = (state) =>
  ['joined', 'reconnecting'].includes(selectMembershipStatus(state));

export const selectIsScreenVisible = (state) =>
  selectIsForeground(state) && selectIsScreenFocused(state);

export const selectIsHost = (state) => selectRoom(state)?.hostId === selectUserId(state);

/** Returns the breakout room that the user is in, or null for the main room. */
export function selectOwnBreakoutRoomId(state) {
  const room = selectRoom(state);
  return (room && findParticipant(room, selectUserId(state))?.breakoutRoomId) ?? null;
}

/** Selects null, for the main room, and then the id of each breakout room. */
export const selectRoomIds = createSelector([selectRoom], (room) => [
  null,
  ...(room?.breakoutRooms.map(({ id }) => id) ?? []),
]);

/** Returns the position of a hand in the queue, from 1, or 0 if it is down. */
export const selectHandPosition = (state, userId = selectUserId(state)) =>
  (selectRoom(state)?.handQueue.indexOf(userId) ?? -1) + 1;

/** Selects everyone but the host, in any room. */
export const selectAttendees = createSelector(
  [selectRoom],
  (room) => room?.participants.filter(({ userId }) => userId !== room.hostId) ?? []
);

const selectOccupants = createSelector(
  [selectRoom, selectOwnBreakoutRoomId],
  (room, breakoutRoomId) => listOccupants(room?.participants ?? [], breakoutRoomId)
);

export const selectTilePages = createSelector(
  [selectOccupants, selectRoom, selectUserId, selectRecentSpeakerIds],
  (occupants, room, viewerId, recentSpeakerIds) =>
    paginateTiles(occupants, { viewerId, hostId: room?.hostId, recentSpeakerIds })
);

/** Selects the host and the latest speaker, or whoever ranks next in their absence. */
export const selectFeaturedOccupants = createSelector(
  [selectOccupants, selectRoom, selectRecentSpeakerIds],
  (occupants, room, recentSpeakerIds) =>
    rankParticipants(occupants, { hostId: room?.hostId, recentSpeakerIds }).slice(0, 2)
);

export const selectPolls = createSelector([(state) => state.liveRoom.pollsById], (pollsById) =>
  Object.values(pollsById).sort((a, b) => b.sequence - a.sequence)
);

export const selectOpenPoll = (state) => selectPolls(state).find(({ status }) => status === 'open');

export const selectHasPollToAnswer = (state) =>
  selectOpenPoll(state)?.ownVote === null && !selectIsHost(state);

export const selectRoomMessages = createSelector(
  [(state) => state.liveRoom.messages, selectOwnBreakoutRoomId],
  (messages, breakoutRoomId) =>
    messages.filter(
      (message) => message.isAnnouncement || message.breakoutRoomId === breakoutRoomId
    )
);

export const selectUnreadMessageCount = createSelector(
  [selectRoomMessages, (state) => state.liveRoom.readSequence, selectUserId],
  (messages, readSequence, userId) =>
    messages.filter(({ sequence, senderId }) => sequence > readSequence && senderId !== userId)
      .length
);
