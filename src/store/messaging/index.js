import { useSelector } from 'react-redux';
import { combineCleanups } from '../../utils/cleanup.js';
import { chatsSlice, restoreChats } from './chats.js';
import { draftsSlice } from './drafts.js';
import { subscribeToBlockedPeople } from './endpoints.js';
import { startMessageNotifications } from './notifications.js';
import { outboxSlice } from './outbox.js';
import { selectUnreadCount } from './selectors.js';
import { persistChats, readStoredChats } from './storage.js';
import { startChatSync } from './sync.js';

/** The sum of the list's unread badges, for the tab's badge and the dashboard. */
export const useUnreadCount = () => useSelector(selectUnreadCount);

function startMessaging(store, services) {
  const cleanups = [store.dispatch(subscribeToBlockedPeople()).unsubscribe];
  let isStopped = false;

  function startFromChats(chatsById) {
    if (isStopped) return;
    store.dispatch(restoreChats({ userId: services.userId, chatsById }));
    cleanups.push(
      persistChats(store, services),
      startMessageNotifications(store, services),
      startChatSync(store, services)
    );
  }

  // The stored chats are only a cache, so messaging starts without them if they are unreadable.
  readStoredChats(services).then(startFromChats, () => startFromChats({}));

  return () => {
    isStopped = true;
    combineCleanups(cleanups)();
  };
}

export const messagingModule = {
  slices: { memory: [chatsSlice], draft: [outboxSlice, draftsSlice] },
  start: startMessaging,
};
