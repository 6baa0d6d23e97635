import { useSelector } from 'react-redux';
import { chatsSlice } from './chats.js';
import { selectUnreadCount } from './selectors.js';

/** The sum of the list's unread badges, for the tab's badge and the dashboard. */
export const useUnreadCount = () => useSelector(selectUnreadCount);

export const messagingModule = { slices: { memory: [chatsSlice] } };
