import { findMember } from '@larkway/domain/conversations';
import { createTranslator } from '../../utils/translate.js';
import { selectIsForeground } from '../connection.js';
import { showNotification } from '../notifications/index.js';
import { selectLanguage } from '../preferences.js';
import { watchState } from '../watchState.js';
import { selectIsBlocked } from './endpoints.js';
import { selectFocusedChatId } from './selectors.js';

function isNotifiable(state, { id, lastMessage, unreadCount }, userId) {
  const isOnScreen = selectFocusedChatId(state) === id && selectIsForeground(state);
  const isUnread = unreadCount > 0 && lastMessage.senderId !== userId && !lastMessage.deletedAt;
  return isUnread && !isOnScreen && !selectIsBlocked(state, lastMessage.senderId);
}

// A locked phone shows this text, so it names the sender and leaves out the message.
function buildNotification(state, conversation) {
  const { t } = createTranslator(selectLanguage(state));
  const { displayName, role } = findMember(conversation, conversation.lastMessage.senderId);
  return {
    category: 'messages',
    id: `conversation-${conversation.id}`,
    title: displayName ?? t(`roles.${role}`),
    body: t(`screens.messages.notifications.${conversation.type}`),
    link: `messages/${conversation.id}`,
  };
}

/** Notifies of each message that arrives after the first load, by event or by catching up. */
export const startMessageNotifications = (store, { userId }) =>
  watchState(
    store,
    (state) => state.chats,
    (chats, previousChats) => {
      if (!previousChats.isListFetched) return;
      for (const [id, { conversation }] of Object.entries(chats.byId)) {
        const previousSequence = previousChats.byId[id]?.conversation?.lastMessage?.sequence ?? 0;
        const hasNewMessage = conversation?.lastMessage?.sequence > previousSequence;
        if (hasNewMessage && isNotifiable(store.getState(), conversation, userId)) {
          store.dispatch(showNotification(buildNotification(store.getState(), conversation)));
        }
      }
    }
  );
