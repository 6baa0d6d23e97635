import { isPartnerDeleted } from '@larkway/domain/conversations';
import { createSelector } from '@reduxjs/toolkit';
import { selectDrafts, setDraft } from './drafts.js';
import { dequeueMessage, selectOutbox } from './outbox.js';
import { selectChatsById, selectInaccessibleChatIds } from './selectors.js';

const listDraftMessages = (drafts) =>
  Object.entries(drafts).map(([conversationId, body]) => ({ conversationId, kind: 'text', body }));

/**
 * The unsent messages whose chat is gone, and the drafts whose composer is gone. They stay on the
 * phone until the user discards them. A draft has no `clientId`.
 */
export const selectOrphanedMessages = createSelector(
  [selectOutbox, selectDrafts, selectChatsById, selectInaccessibleChatIds],
  (outbox, drafts, chats, inaccessibleIds) => {
    const lacksChat = ({ conversationId }) =>
      !chats[conversationId] && inaccessibleIds.includes(conversationId);
    function lacksComposer(draft) {
      const conversation = chats[draft.conversationId]?.conversation;
      return conversation ? isPartnerDeleted(conversation) : lacksChat(draft);
    }
    return [...outbox.filter(lacksChat), ...listDraftMessages(drafts).filter(lacksComposer)];
  }
);

export const discardOrphanedMessages = () => (dispatch, getState) => {
  for (const { conversationId, clientId } of selectOrphanedMessages(getState())) {
    dispatch(clientId ? dequeueMessage(clientId) : setDraft({ conversationId, text: '' }));
  }
};
