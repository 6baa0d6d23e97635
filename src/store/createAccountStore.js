import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { createHttpClient } from '../network/http.js';
import { createSocketClient } from '../network/socket.js';
import { combineCleanups } from '../utils/cleanup.js';
import { api } from './api.js';
import {
  selectIsForeground,
  setSocketStatus,
  updateClockOffset,
  watchConnection,
} from './connection.js';
import { STORE_MODULES } from './modules.js';
import { persistQueries, readOfflineResults } from './persistence/queries.js';
import { persistSlices, readSlices } from './persistence/slices.js';
import { createStorageWriter } from './persistence/writer.js';
import { selectLanguage, updateLocale } from './preferences.js';
import { watchState } from './watchState.js';

const slices = STORE_MODULES.flatMap((storeModule) =>
  Object.values(storeModule.slices ?? {}).flat()
);
const reducer = combineSlices(api, ...slices);

/**
 * Builds the store and services of one account, or of the signed-out app if `userId` is null.
 * Accounts never share a store, so no state can pass between users of the same phone.
 */
export async function createAccountStore({ device, serverUrl, session, userId }) {
  const [storedSlices, offlineResults] = await Promise.all([
    readSlices(device.storage, userId),
    readOfflineResults(device.storage, userId),
  ]);
  const writer = createStorageWriter(device.storage);
  const http = createHttpClient({
    serverUrl,
    session,
    userId,
    adapter: device.httpAdapter,
    getHeaders: () => ({ 'Accept-Language': selectLanguage(store.getState()) }),
    onServerTime: (epochMs) => store.dispatch(updateClockOffset(epochMs - Date.now())),
  });
  const socket = createSocketClient({
    serverUrl,
    http,
    createSocket: device.createSocket,
    onStatusChange: (status) => store.dispatch(setSocketStatus(status)),
  });
  const services = {
    device,
    http,
    socket,
    session,
    serverUrl,
    userId,
    offlineResults,
    flushStorage: writer.flush,
    storageWriter: writer,
  };
  const store = configureStore({
    reducer,
    preloadedState: { ...storedSlices, locale: device.locale.read() },
    middleware: (getDefaultMiddleware) =>
      // The deep development checks take seconds on a long chat history.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });

  const cleanups = [persistSlices(store, writer, userId, STORE_MODULES)];

  /** Opens the connection and, when signed in, calls each module's `start(store, services)`. */
  function start() {
    if (userId) {
      const startableModules = STORE_MODULES.filter((storeModule) => storeModule.start);
      cleanups.push(
        persistQueries(store, writer, services),
        ...startableModules.map((storeModule) => storeModule.start(store, services))
      );
    }
    cleanups.push(
      watchConnection(store, services),
      watchState(store, selectIsForeground, () =>
        store.dispatch(updateLocale(device.locale.read()))
      )
    );
  }

  async function stop() {
    // Reversed, so that persistence outlives the modules' final state changes.
    combineCleanups(cleanups.reverse())();
    // A full disk must not keep a user from signing out.
    await writer.flush().catch(() => {});
  }

  return { userId, store, services, start, stop };
}
