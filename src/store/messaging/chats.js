import { createSlice, current } from '@reduxjs/toolkit';
import { applyPendingChanges, createChat, getNewestPage, needsMoreMessages } from './chat.js';

/** Returns the chat, created if necessary, after noting that the server has reached `sequence`. */
function trackChat(state, conversationId, sequence) {
  state.byId[conversationId] ??= createChat();
  const chat = state.byId[conversationId];
  chat.knownSequence = Math.max(chat.knownSequence, sequence);
  return chat;
}

function setConversation(chat, conversation, userId) {
  // Pending changes are applied in place, and an action's payload must stay unchanged.
  const members = conversation.members.map((member) => ({ ...member }));
  chat.conversation = { ...conversation, members };
  applyPendingChanges(chat, userId);
}

/** A chat with messages keeps its older record until it has fetched the changes in between. */
function addConversation(state, conversation) {
  const chat = trackChat(state, conversation.id, conversation.sequence);
  const isOutdated = conversation.sequence <= chat.conversation?.sequence;
  if (!chat.messages && !isOutdated) setConversation(chat, conversation, state.userId);
}

function mergeMessages(messages, changedMessages) {
  const messagesById = new Map([...messages, ...changedMessages].map((item) => [item.id, item]));
  return [...messagesById.values()].sort((a, b) => b.sequence - a.sequence);
}

export const chatsSlice = createSlice({
  name: 'chats',
  initialState: {
    userId: null,
    byId: {},
    isListFetched: false,
    listCursor: null,
    listError: null,
    // Conversations that the server no longer lets the user open.
    inaccessibleIds: [],
    openIds: [],
    focusedId: null,
  },
  reducers: {
    restoreChats(state, { payload: { userId, chatsById } }) {
      state.userId = userId;
      state.byId = { ...chatsById, ...state.byId };
    },

    setListError(state, { payload: error }) {
      state.listError = error;
    },

    /** `removedIds` are the chats that a refreshed list no longer contains. */
    receiveList(state, { payload: { items, next, removedIds = [] } }) {
      for (const id of removedIds) delete state.byId[id];
      for (const conversation of items) addConversation(state, conversation);
      state.isListFetched = true;
      state.listError = null;
      state.listCursor = next;
    },

    receiveConversation: (state, { payload }) => addConversation(state, payload),

    /** Takes the payload of a socket event, with its `eventName`. */
    receiveChange(state, { payload: change }) {
      const chat = trackChat(state, change.conversationId, change.sequence);
      if (change.sequence <= chat.conversation?.sequence) return;
      chat.pendingChanges.push(change);
      applyPendingChanges(chat, state.userId);
    },

    /** Takes a response of `GET /conversations/:id/changes`. */
    receiveCatchUp(state, { payload: { conversation, items, next, isReset } }) {
      const chat = trackChat(state, conversation.id, conversation.sequence);
      const isUsable = chat.messages ? conversation.sequence > chat.conversation.sequence : isReset;
      if (!isUsable) return;
      chat.messages = mergeMessages(isReset ? [] : current(chat.messages), items);
      chat.historyVersion += 1;
      if (isReset) chat.hasOlderMessages = next !== null;
      setConversation(chat, conversation, state.userId);
    },

    receiveOlderMessages(state, { payload: { conversationId, items, next } }) {
      const chat = state.byId[conversationId];
      chat.messages = [...current(chat.messages), ...items];
      chat.hasOlderMessages = next !== null;
    },

    removeChat(state, { payload: conversationId }) {
      delete state.byId[conversationId];
      if (!state.inaccessibleIds.includes(conversationId))
        state.inaccessibleIds.push(conversationId);
    },

    resetChat(state, { payload: conversationId }) {
      state.byId[conversationId] = createChat();
    },

    /**
     * A receipt covers all earlier messages. While some unread ones are not loaded, only reaching
     * the newest message marks any.
     */
    markSeen(state, { payload: { conversationId, sequence } }) {
      const chat = state.byId[conversationId];
      if (!chat?.messages || sequence <= chat.seenSequence) return;
      const isNewest = sequence === chat.messages[0]?.sequence;
      if (isNewest || !needsMoreMessages(current(chat), state.userId)) chat.seenSequence = sequence;
    },

    /** An open chat has a mounted screen, so it is kept even if the list does not contain it. */
    openChat(state, { payload: conversationId }) {
      state.openIds.push(conversationId);
    },

    closeChat(state, { payload: conversationId }) {
      state.openIds.splice(state.openIds.indexOf(conversationId), 1);
      const chat = state.byId[conversationId];
      if (chat && !state.openIds.includes(conversationId)) {
        Object.assign(chat, getNewestPage(current(chat)));
      }
    },

    setChatFocus(state, { payload: { conversationId, isFocused } }) {
      if (isFocused) state.focusedId = conversationId;
      // The next screen can gain the focus before the previous one reports losing it.
      else if (state.focusedId === conversationId) state.focusedId = null;
    },
  },
});

export const {
  restoreChats,
  setListError,
  receiveList,
  receiveConversation,
  receiveChange,
  receiveCatchUp,
  receiveOlderMessages,
  removeChat,
  resetChat,
  markSeen,
  openChat,
  closeChat,
  setChatFocus,
} = chatsSlice.actions;
