import { createSelector } from '@reduxjs/toolkit';
import { selectDrafts } from './drafts.js';
import { selectOutbox } from './outbox.js';
import { getUnreadCount, selectSortedChats } from './selectors.js';

/** The rows of the Messages list. A direct chat appears once something has been written in it. */
export const selectListRows = createSelector(
  [selectSortedChats, selectOutbox, selectDrafts],
  (chats, outbox, drafts) =>
    chats
      .map((chat) => {
        const { conversation } = chat;
        const unsentMessages = outbox.filter((entry) => entry.conversationId === conversation.id);
        return {
          conversation,
          lastMessage: unsentMessages.at(-1) ?? conversation.lastMessage,
          draft: drafts[conversation.id]?.trim(),
          unreadCount: getUnreadCount(chat),
        };
      })
      .filter((row) => row.lastMessage || row.draft || row.conversation.type === 'group')
);
