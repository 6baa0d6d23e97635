import { findMember } from '@larkway/domain/conversations';
import { isTransientError } from '../../network/errors.js';
import { getUnreadCount, hasUndeliveredMessages, needsMoreMessages, isChatBehind } from './chat.js';
import { receiveChange } from './chats.js';
import { fetchChanges } from './fetching.js';
import { dequeueMessage, selectOutbox, setMessageError } from './outbox.js';
import {
  selectChatsById,
  selectChatUserId,
  selectConversation,
  selectOpenChatIds,
} from './selectors.js';

// Each step is a thunk that does one unit of work and resolves with whether it found any.

/** Applies an acknowledged change, fetching the changes before it if some are missing. */
const applyOwnChange = (change) => async (dispatch, getState) => {
  dispatch(receiveChange(change));
  const conversation = selectConversation(getState(), change.conversationId);
  const isApplied = conversation?.sequence >= change.sequence;
  if (!isApplied) await dispatch(fetchChanges(change.conversationId));
};

/** Returns the id of a chat that has missed changes or needs its messages, preferring an open one. */
export function selectStaleChatId(state) {
  const chats = selectChatsById(state);
  const needsDelivery = (chat) =>
    !chat.messages && hasUndeliveredMessages(chat, selectChatUserId(state));
  const openIds = selectOpenChatIds(state).filter((id) => id in chats);
  return (
    openIds.find((id) => isChatBehind(chats[id]) || !chats[id].messages) ??
    Object.keys(chats).find((id) => isChatBehind(chats[id]) || needsDelivery(chats[id]))
  );
}

export const fetchNextStaleChat = () => async (dispatch, getState) => {
  const conversationId = selectStaleChatId(getState());
  if (!conversationId) return false;
  await dispatch(fetchChanges(conversationId));
  return true;
};

/** Messages leave one at a time, which keeps them in the order in which they were written. */
export const sendNextMessage =
  () =>
  async (dispatch, getState, { socket, flushStorage }) => {
    const entry = selectOutbox(getState()).find(({ error }) => !error);
    if (!entry) return false;
    const { conversationId, clientId, kind, body } = entry;
    // A full disk must not keep the message from being sent.
    await flushStorage().catch(() => {});
    try {
      const input = { conversationId, clientId, kind, body };
      const { message } = await socket.request('message:send', input);
      const { sequence } = message;
      await dispatch(
        applyOwnChange({ eventName: 'message:new', conversationId, sequence, message })
      );
      dispatch(dequeueMessage(clientId));
    } catch (error) {
      if (isTransientError(error)) throw error;
      dispatch(setMessageError({ clientId, error }));
    }
    return true;
  };

function getDueReceipt(chat, userId) {
  const { conversation, messages, seenSequence } = chat;
  if (!messages || conversation.unreadCount === 0) return null;
  const conversationId = conversation.id;
  if (getUnreadCount(chat, userId) < conversation.unreadCount) {
    return { eventName: 'receipt:read', conversationId, sequence: seenSequence };
  }
  const { deliveredSequence } = findMember(conversation, userId);
  const hasGap = messages.at(-1).sequence > deliveredSequence && needsMoreMessages(chat, userId);
  if (hasUndeliveredMessages(chat, userId) && !hasGap) {
    return { eventName: 'receipt:delivered', conversationId, sequence: messages[0].sequence };
  }
  return null;
}

export const sendNextReceipt =
  () =>
  async (dispatch, getState, { socket, userId, flushStorage }) => {
    const receipt = Object.values(selectChatsById(getState()))
      .map((chat) => getDueReceipt(chat, userId))
      .find(Boolean);
    if (!receipt) return false;
    const { eventName, ...input } = receipt;
    // Delivered means stored on this phone.
    if (eventName === 'receipt:delivered') await flushStorage();
    const { change } = await socket.request(eventName, input).catch((error) => {
      if (error.code !== 'not_found') throw error;
      return {};
    });
    // Without a change, another phone has sent the same receipt or left the group.
    if (change) await dispatch(applyOwnChange({ eventName: 'receipt:update', ...change }));
    else await dispatch(fetchChanges(input.conversationId));
    return Boolean(change);
  };
