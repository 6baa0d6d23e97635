import { findMember } from '@larkway/domain/conversations';
import { MESSAGE_PAGE_SIZE } from '@larkway/domain/messages';

// A chat is the phone's copy of one conversation. `conversation` and `messages` always describe the
// same moment: the server's state after the change numbered `conversation.sequence`.

export const createChat = () => ({
  conversation: null,
  // The newest messages, without gaps and newest first, or null until they are loaded.
  messages: null,
  hasOlderMessages: false,
  // The highest sequence that the server is known to have reached.
  knownSequence: 0,
  // Changes that arrived ahead of an earlier one.
  pendingChanges: [],
  // Counts the changes that can make a page of older messages, still in transit, outdated.
  historyVersion: 0,
  // The sequence of the newest message that has been on this phone's screen.
  seenSequence: 0,
});

export const isChatBehind = (chat) => chat.knownSequence > (chat.conversation?.sequence ?? 0);

export const hasUndeliveredMessages = ({ conversation }, userId) =>
  conversation?.unreadCount > 0 &&
  conversation.lastMessage.sequence > findMember(conversation, userId).deliveredSequence;

/** Returns the fields that reduce `chat` to its newest page of messages. */
export const getNewestPage = ({ messages, hasOlderMessages }) => ({
  messages: messages?.slice(0, MESSAGE_PAGE_SIZE) ?? null,
  hasOlderMessages: hasOlderMessages || messages?.length > MESSAGE_PAGE_SIZE,
});

function applyNewMessage({ conversation, messages }, { message }, userId) {
  conversation.lastMessage = message;
  conversation.lastMessageAt = message.createdAt;
  if (message.senderId !== userId) conversation.unreadCount += 1;
  messages?.unshift(message);
}

function applyDeletion(chat, { message }, userId) {
  const { conversation, messages } = chat;
  chat.historyVersion += 1;
  const { readSequence } = findMember(conversation, userId);
  if (message.senderId !== userId && message.sequence > readSequence) conversation.unreadCount -= 1;
  if (conversation.lastMessage.id === message.id) conversation.lastMessage = message;
  const index = messages?.findIndex(({ id }) => id === message.id);
  if (index >= 0) messages[index] = message;
}

function applyReceipt({ conversation }, { receipt }, userId) {
  const member = findMember(conversation, receipt.userId);
  if (member.id === userId && receipt.readSequence > member.readSequence) {
    conversation.unreadCount = 0;
  }
  member.deliveredSequence = receipt.deliveredSequence;
  member.readSequence = receipt.readSequence;
}

const CHANGE_HANDLERS = {
  'message:new': applyNewMessage,
  'message:deleted': applyDeletion,
  'receipt:update': applyReceipt,
};

/** 'conversation:changed' carries no data: it leaves the chat behind, to be fetched. */
export const CHANGE_EVENT_NAMES = [...Object.keys(CHANGE_HANDLERS), 'conversation:changed'];

/** Only the server can count what remains unread after the user has read part of a conversation. */
const isOwnPartialRead = (conversation, { receipt }, userId) =>
  receipt?.userId === userId &&
  receipt.readSequence > findMember(conversation, userId).readSequence &&
  receipt.readSequence < conversation.lastMessage?.sequence;

function findApplicableChange({ conversation, pendingChanges }, userId) {
  return pendingChanges.find(
    (change) =>
      change.sequence === conversation.sequence + 1 &&
      change.eventName in CHANGE_HANDLERS &&
      !isOwnPartialRead(conversation, change, userId)
  );
}

/** Applies the pending changes that continue the chat's sequence, and discards outdated ones. */
export function applyPendingChanges(chat, userId) {
  if (!chat.conversation) return;
  let change = findApplicableChange(chat, userId);
  while (change) {
    CHANGE_HANDLERS[change.eventName](chat, change, userId);
    chat.conversation.sequence = change.sequence;
    change = findApplicableChange(chat, userId);
  }
  chat.pendingChanges = chat.pendingChanges.filter(
    ({ sequence }) => sequence > chat.conversation.sequence
  );
}
