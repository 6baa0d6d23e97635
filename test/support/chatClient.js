import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { io } from 'socket.io-client';
import { createSession as createServerSession } from '../../server/features/accounts/sessions.js';
import { createHttpClient } from '../../src/network/http.js';
import { createSession } from '../../src/network/session.js';
import { createSocketClient } from '../../src/network/socket.js';
import { chatsSlice, openChat, restoreChats } from '../../src/store/messaging/chats.js';
import { draftsSlice } from '../../src/store/messaging/drafts.js';
import { fetchChanges } from '../../src/store/messaging/fetching.js';
import {
  enqueueMessage,
  outboxSlice,
  selectOutbox,
  selectTimeline,
} from '../../src/store/messaging/outbox.js';
import { selectIsListFetched } from '../../src/store/messaging/selectors.js';
import { startChatSync } from '../../src/store/messaging/sync.js';
import { waitUntil } from './assertions.js';

/** Runs the app's network layer, messaging reducers and sync against `server`, without a UI. */
export async function startChatClient(server, user) {
  const { url: serverUrl } = server;
  const { id: userId } = user;
  const session = createSession({ async write() {}, async clear() {} }, () => {});
  await session.start(await createServerSession(server.context, userId));

  let rawSocket;
  const http = createHttpClient({
    serverUrl,
    session,
    userId,
    adapter: 'fetch',
    onServerTime() {},
  });
  const socket = createSocketClient({
    serverUrl,
    http,
    createSocket: (url, options) => (rawSocket = io(url, { ...options, reconnectionDelay: 20 })),
    onStatusChange() {},
  });
  const services = { http, socket, userId, flushStorage: async () => {} };
  const store = configureStore({
    reducer: combineSlices(chatsSlice, draftsSlice, outboxSlice),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(restoreChats({ userId, chatsById: {} }));
  const stopSync = startChatSync(store, services);
  socket.start();
  await waitUntil(() => rawSocket.connected && selectIsListFetched(store.getState()));

  return {
    user,
    session,
    http,
    socket,
    rawSocket,
    dispatch: store.dispatch,
    getState: store.getState,
    getTimeline: (conversation) => selectTimeline(store.getState(), conversation.id),
    sendText: ({ id: conversationId }, body) =>
      store.dispatch(enqueueMessage({ conversationId, senderId: userId, kind: 'text', body })),
    async openChat(conversation) {
      store.dispatch(openChat(conversation.id));
      await store.dispatch(fetchChanges(conversation.id));
    },
    waitForEmptyOutbox: () => waitUntil(() => selectOutbox(store.getState()).length === 0),
    /** Cuts the transport, as a lost signal does. The client reconnects by itself. */
    dropConnection: () => rawSocket.io.engine.close(),
    stop() {
      stopSync();
      socket.stop();
    },
  };
}
