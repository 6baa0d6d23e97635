import { toEpochMs } from '@larkway/domain/time';
import { createSelector } from '@reduxjs/toolkit';
import { getUnreadCount } from './chat.js';
import { selectDrafts } from './drafts.js';
import { selectOutbox } from './outbox.js';
import { selectChatUserId, selectSortedChats } from './selectors.js';

function buildListRow(chat, { outbox, drafts, userId }) {
  const { conversation } = chat;
  const unreadCount = getUnreadCount(chat, userId);
  const unsentMessage = outbox.findLast((entry) => entry.conversationId === conversation.id);
  const lastMessage = unsentMessage && unreadCount === 0 ? unsentMessage : conversation.lastMessage;
  return {
    conversation,
    lastMessage,
    instant: lastMessage?.createdAt ?? conversation.lastMessageAt,
    draft: drafts[conversation.id]?.trim(),
    unreadCount,
  };
}

/** The rows of the Messages list. A direct chat appears once something has been written in it. */
export const selectListRows = createSelector(
  [selectSortedChats, selectOutbox, selectDrafts, selectChatUserId],
  (chats, outbox, drafts, userId) =>
    chats
      .map((chat) => buildListRow(chat, { outbox, drafts, userId }))
      .filter((row) => row.lastMessage || row.draft || row.conversation.type === 'group')
      .sort((a, b) => toEpochMs(b.instant) - toEpochMs(a.instant))
);
