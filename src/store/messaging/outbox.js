import { createSelector, createSlice, nanoid } from '@reduxjs/toolkit';
import { selectChat } from './selectors.js';

export const MAX_OUTBOX_SIZE = 100;

/** The messages that the server has not acknowledged, oldest first. A refused one has an `error`. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: {
    /** Takes `{ conversationId, senderId, kind, body, createdAt }`. */
    enqueueMessage: {
      prepare: (message) => ({ payload: { ...message, clientId: nanoid(), error: null } }),
      reducer: (entries, { payload }) => [...entries, payload],
    },
    dequeueMessage: (entries, { payload: clientId }) =>
      entries.filter((entry) => entry.clientId !== clientId),
    /** A null `error` queues a refused message again. */
    setMessageError: (entries, { payload: { clientId, error } }) =>
      entries.map((entry) => (entry.clientId === clientId ? { ...entry, error } : entry)),
  },
});

export const { enqueueMessage, dequeueMessage, setMessageError } = outboxSlice.actions;

export const selectOutbox = (state) => state.outbox;

/** A chat's stored messages, oldest first, followed by its unsent ones, which have no `id`. */
export const selectTimeline = createSelector(
  [
    (state, conversationId) => selectChat(state, conversationId)?.messages,
    (state, conversationId) => selectChat(state, conversationId)?.conversation?.lastMessage,
    selectOutbox,
    (_state, conversationId) => conversationId,
  ],
  (loadedMessages, lastMessage, outbox, conversationId) => {
    const messages = loadedMessages ?? (lastMessage ? [lastMessage] : []);
    // A message's event can arrive before its acknowledgement.
    const unsentMessages = outbox.filter(
      (entry) =>
        entry.conversationId === conversationId &&
        !messages.some((message) => message.clientId === entry.clientId)
    );
    return [...messages].reverse().concat(unsentMessages);
  }
);
