import { findMember } from '@larkway/domain/conversations';
import { createTranslator } from '../../utils/translate.js';
import { selectIsForeground } from '../connection.js';
import { showNotification } from '../notifications/index.js';
import { selectLanguage } from '../preferences.js';
import { watchState } from '../watchState.js';
import { getUnreadCount } from './chat.js';
import { selectIsBlocked } from './endpoints.js';
import { selectFocusedChatId } from './selectors.js';

const getNotificationId = (conversationId) => `conversation-${conversationId}`;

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
    id: getNotificationId(conversation.id),
    title: displayName ?? t(`roles.${role}`),
    body: t(`screens.messages.notifications.${conversation.type}`),
    link: `messages/${conversation.id}`,
  };
}

const getLastSequence = (chat) => chat?.conversation?.lastMessage?.sequence ?? 0;
const hasUnread = (chat, userId) => Boolean(chat?.conversation) && getUnreadCount(chat, userId) > 0;

/**
 * Notifies of each message that arrives after the first load, by event or by catching up, and
 * removes a chat's notification once nothing in it is unread.
 */
export const startMessageNotifications = (store, { device, userId }) =>
  watchState(
    store,
    (state) => state.chats,
    (chats, previousChats) => {
      for (const [id, chat] of Object.entries(chats.byId)) {
        const previousChat = previousChats.byId[id];
        const hasNewMessage =
          previousChats.isListFetched && getLastSequence(chat) > getLastSequence(previousChat);
        if (hasNewMessage && isNotifiable(store.getState(), chat.conversation, userId)) {
          store.dispatch(showNotification(buildNotification(store.getState(), chat.conversation)));
        } else if (hasUnread(previousChat, userId) && !hasUnread(chat, userId)) {
          device.notifications.dismiss(getNotificationId(id));
        }
      }
    }
  );
