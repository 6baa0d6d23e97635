import { createSlice } from '@reduxjs/toolkit';

const MAX_STORED_MESSAGES = 500;

const initialState = {
  liveRoomId: null,
  userId: null,
  // 'lobby', 'joined', 'reconnecting' or 'closed'.
  status: 'lobby',
  closeReason: null,
  // The room's version at the last accepted join or closure.
  statusVersion: 0,
  room: null,
  pollsById: {},
  messages: [],
  readSequence: null,
};

// Events from several servers arrive in any order, so each merge keeps the higher version.

function mergeRoom(state, room) {
  if (room.id === state.liveRoomId && room.version > (state.room?.version ?? 0)) state.room = room;
}

function mergePoll(state, poll) {
  if (poll.liveRoomId !== state.liveRoomId) return;
  const storedPoll = state.pollsById[poll.id];
  const newerPoll = storedPoll?.version > poll.version ? storedPoll : poll;
  // Only acknowledgements carry `ownVote`, and those arrive in order.
  state.pollsById[poll.id] = { ...newerPoll, ownVote: poll.ownVote ?? storedPoll?.ownVote ?? null };
}

function mergeMessages(state, messages) {
  const storedSequences = new Set(state.messages.map(({ sequence }) => sequence));
  const newMessages = messages.filter(
    ({ liveRoomId, sequence }) => liveRoomId === state.liveRoomId && !storedSequences.has(sequence)
  );
  if (newMessages.length === 0) return;
  state.messages = [...state.messages, ...newMessages]
    .sort((a, b) => a.sequence - b.sequence)
    .slice(-MAX_STORED_MESSAGES);
}

/** What the server has said about the one live room that is on screen. */
export const liveRoomSlice = createSlice({
  name: 'liveRoom',
  initialState,
  reducers: {
    resetRoom: (_state, { payload }) => ({ ...initialState, ...payload }),
    receiveRoom: (state, { payload }) => mergeRoom(state, payload),
    receivePoll: (state, { payload }) => mergePoll(state, payload),
    receiveMessages: (state, { payload }) => mergeMessages(state, payload),
    receiveSnapshot(state, { payload: { room, polls, messages } }) {
      if (room.id !== state.liveRoomId || room.version < state.statusVersion) return;
      Object.assign(state, { status: 'joined', closeReason: null, statusVersion: room.version });
      state.readSequence ??= room.version;
      mergeRoom(state, room);
      polls.forEach((poll) => mergePoll(state, poll));
      mergeMessages(state, messages);
    },
    receiveClosure(state, { payload: { liveRoomId, reason, version = state.statusVersion } }) {
      if (liveRoomId !== state.liveRoomId || version < state.statusVersion) return;
      Object.assign(state, { status: 'closed', closeReason: reason, statusVersion: version });
    },
    returnToLobby(state) {
      Object.assign(state, { status: 'lobby', closeReason: null });
    },
    markDisconnected(state) {
      if (state.status === 'joined') state.status = 'reconnecting';
    },
    markMessagesRead(state, { payload: sequence }) {
      state.readSequence = Math.max(state.readSequence, sequence);
    },
  },
});

export const {
  resetRoom,
  receiveRoom,
  receivePoll,
  receiveMessages,
  receiveSnapshot,
  receiveClosure,
  returnToLobby,
  markDisconnected,
  markMessagesRead,
} = liveRoomSlice.actions;
