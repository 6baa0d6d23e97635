import { createSelector } from '@reduxjs/toolkit';
import { getUnreadCount } from './chat.js';

export const selectChatUserId = (state) => state.chats.userId;
export const selectChatsById = (state) => state.chats.byId;
export const selectChat = (state, conversationId) => state.chats.byId[conversationId];
export const selectConversation = (state, conversationId) =>
  selectChat(state, conversationId)?.conversation;
export const selectInaccessibleChatIds = (state) => state.chats.inaccessibleIds;
export const selectIsListFetched = (state) => state.chats.isListFetched;
export const selectListError = (state) => state.chats.listError;
export const selectListCursor = (state) => state.chats.listCursor;
export const selectOpenChatIds = (state) => state.chats.openIds;
export const selectFocusedChatId = (state) => state.chats.focusedId;

const getSortKey = ({ conversation }) => conversation.lastMessageAt + conversation.id;

/** The chats whose conversation is loaded, the most recently active first. */
export const selectSortedChats = createSelector([selectChatsById], (chatsById) =>
  Object.values(chatsById)
    .filter((chat) => chat.conversation)
    .sort((a, b) => (getSortKey(a) < getSortKey(b) ? 1 : -1))
);

export const selectUnreadCount = createSelector(
  [selectSortedChats, selectChatUserId],
  (chats, userId) => chats.reduce((total, chat) => total + getUnreadCount(chat, userId), 0)
);
