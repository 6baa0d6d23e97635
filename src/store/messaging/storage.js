import { getKeyPrefix, readEntries } from '../persistence/keys.js';
import { watchState } from '../watchState.js';
import { createChat, getNewestPage } from './chat.js';
import { selectChatsById } from './selectors.js';

// Each chat has its own key: a change rewrites one small entry, and Android caps an entry's size.
const getChatPrefix = (userId) => `${getKeyPrefix(userId, 'cache')}chat/`;

/** Returns the stored chats by conversation id, and removes the keys of removed chats. */
export async function readStoredChats({ device: { storage }, userId }) {
  const prefix = getChatPrefix(userId);
  const entries = Object.entries(await readEntries(storage, prefix));
  await storage.removeMany(entries.filter(([, chat]) => !chat).map(([id]) => prefix + id));
  return Object.fromEntries(
    entries.filter(([, chat]) => chat).map(([id, chat]) => [id, { ...createChat(), ...chat }])
  );
}

function getStoredChat(chat) {
  if (!chat?.conversation) return null;
  const { conversation, knownSequence, seenSequence } = chat;
  return { conversation, knownSequence, seenSequence, ...getNewestPage(chat) };
}

/** Stores each chat with its newest page of messages whenever it changes. Returns the stop function. */
export const persistChats = (store, { storageWriter, userId }) =>
  watchState(store, selectChatsById, (chats, previousChats) => {
    for (const id of Object.keys({ ...previousChats, ...chats })) {
      if (chats[id] !== previousChats[id]) {
        storageWriter.enqueueWrite(getChatPrefix(userId) + id, getStoredChat(chats[id]));
      }
    }
  });
