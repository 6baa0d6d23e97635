import { hasLoadableBacklog } from './chat.js';
import {
  receiveCatchUp,
  receiveList,
  receiveOlderMessages,
  removeChat,
  resetChat,
  setListError,
} from './chats.js';
import { selectDrafts } from './drafts.js';
import { selectOutbox } from './outbox.js';
import { selectChat, selectChatsById, selectListCursor, selectOpenChatIds } from './selectors.js';

/** True if the server's database was restored from a backup. `chat` is from before the request. */
const isRolledBack = (conversation, chat) => conversation.sequence < chat?.knownSequence;

/** Brings a chat up to date, loading its newest messages if it has none. */
export const fetchChanges =
  (conversationId) =>
  async (dispatch, getState, { http }) => {
    const chat = selectChat(getState(), conversationId);
    const after = chat?.messages ? chat.conversation.sequence : 0;
    const url = `/conversations/${encodeURIComponent(conversationId)}/changes`;
    try {
      const changes = await http.request({ url, params: { after } });
      if (isRolledBack(changes.conversation, chat)) dispatch(resetChat(conversationId));
      dispatch(receiveCatchUp(changes));
    } catch (error) {
      if (error.code !== 'not_found') throw error;
      dispatch(removeChat(conversationId));
    }
  };

const getOldestSequence = (chat) => chat?.messages?.at(-1)?.sequence;

export const fetchOlderMessages =
  (conversationId) =>
  async (dispatch, getState, { http }) => {
    const chat = selectChat(getState(), conversationId);
    if (!chat?.hasOlderMessages) return;
    const before = getOldestSequence(chat);
    const url = `/conversations/${conversationId}/messages`;
    const page = await http.request({ url, params: { before } });

    const latestChat = selectChat(getState(), conversationId);
    // Another request has loaded this page, or the chat has been closed or reset.
    if (getOldestSequence(latestChat) !== before) return;
    // A message of the page may have been deleted while the page was in transit.
    const isPageCurrent = latestChat.historyVersion === chat.historyVersion;
    if (isPageCurrent) dispatch(receiveOlderMessages({ conversationId, ...page }));
    else await dispatch(fetchOlderMessages(conversationId));
  };

/** Brings an open chat up to date, and loads its unread messages up to MAX_BACKLOG_SIZE. */
export const fetchOpenChat =
  (conversationId) =>
  async (dispatch, getState, { userId }) => {
    function needsOlderMessages() {
      const chat = selectChat(getState(), conversationId);
      const isOpen = selectOpenChatIds(getState()).includes(conversationId);
      return isOpen && chat && hasLoadableBacklog(chat, userId);
    }

    await dispatch(fetchChanges(conversationId));
    while (needsOlderMessages()) await dispatch(fetchOlderMessages(conversationId));
  };

const requestList = (http, params) => http.request({ url: '/conversations', params });

async function requestUnreadConversations(http, cursor) {
  const { items, next } = await requestList(http, { filter: 'unread', cursor });
  return next ? [...items, ...(await requestUnreadConversations(http, next))] : items;
}

/** Returns the first page and every unread conversation, so that the badges sum to the true total. */
async function requestCurrentList(http) {
  const { items, next } = await requestList(http);
  return { items: next ? [...items, ...(await requestUnreadConversations(http))] : items, next };
}

const listUsedChatIds = (state) => [
  ...selectOpenChatIds(state),
  ...Object.keys(selectDrafts(state)),
  ...selectOutbox(state).map((entry) => entry.conversationId),
];

/** Reloads the list. A stored chat that it omits may hold deleted text, so it is fetched or removed. */
export const refreshList =
  () =>
  async (dispatch, getState, { http }) => {
    const previousChats = selectChatsById(getState());
    const list = await requestCurrentList(http).catch((error) => {
      dispatch(setListError(error));
      throw error;
    });

    const chats = selectChatsById(getState());
    const wasRemovedMeanwhile = (id) => id in previousChats && !(id in chats);
    const usedIds = listUsedChatIds(getState());
    const isRetained = (id) => chats[id] !== previousChats[id] || usedIds.includes(id);
    const items = list.items.filter(({ id }) => !wasRemovedMeanwhile(id));
    const listedIds = new Set(items.map(({ id }) => id));
    const knownIds = new Set([...Object.keys(chats), ...usedIds]);
    const omittedIds = [...knownIds].filter((id) => !listedIds.has(id));

    const rolledBackIds = items
      .filter((item) => isRolledBack(item, previousChats[item.id]))
      .map(({ id }) => id);
    const removedIds = [...omittedIds.filter((id) => !isRetained(id)), ...rolledBackIds];
    dispatch(receiveList({ items, next: list.next, removedIds }));
    await Promise.all(omittedIds.filter(isRetained).map((id) => dispatch(fetchChanges(id))));
  };

export const fetchMoreConversations =
  () =>
  async (dispatch, getState, { http }) => {
    const cursor = selectListCursor(getState());
    if (!cursor) return;
    const page = await requestList(http, { cursor });
    if (cursor === selectListCursor(getState())) dispatch(receiveList(page));
  };
