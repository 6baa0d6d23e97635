import { findMember } from '@larkway/domain/conversations';
import { MESSAGE_PAGE_SIZE } from '@larkway/domain/messages';

/** The most messages that opening a chat loads to reach the first unread one. */
export const MAX_BACKLOG_SIZE = 3 * MESSAGE_PAGE_SIZE;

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

export const countsAsUnread = (message, userId) =>
  message.senderId !== userId && !message.deletedAt;

/** Counts the received messages after `sequence`, or returns null if the phone lacks some of them. */
function countMessagesAfter({ conversation, messages }, sequence, userId) {
  const loadedMessages = messages ?? [conversation.lastMessage].filter(Boolean);
  const endIndex = loadedMessages.findIndex((message) => message.sequence <= sequence);
  if (endIndex === -1) return null;
  return loadedMessages.slice(0, endIndex).filter((item) => countsAsUnread(item, userId)).length;
}

/** Messages that have been on screen count as read at once, before the server has the receipt. */
export function getUnreadCount(chat, userId) {
  const { unreadCount } = chat.conversation;
  if (unreadCount === 0) return 0;
  return Math.min(unreadCount, countMessagesAfter(chat, chat.seenSequence, userId) ?? unreadCount);
}

function countUnloadedUnreadMessages(chat, userId) {
  if (!chat.hasOlderMessages) return 0;
  const receivedCount = chat.messages.filter((item) => countsAsUnread(item, userId)).length;
  return Math.max(0, getUnreadCount(chat, userId) - receivedCount);
}

/** True until the chat's messages are loaded as far back as its first unread one. */
export const needsMoreMessages = (chat, userId) =>
  !chat.messages || countUnloadedUnreadMessages(chat, userId) > 0;

/** True if the first unread message is not loaded, and may be within the newest MAX_BACKLOG_SIZE. */
export function hasLoadableBacklog(chat, userId) {
  const unloadedCount = countUnloadedUnreadMessages(chat, userId);
  return unloadedCount > 0 && chat.messages.length + unloadedCount <= MAX_BACKLOG_SIZE;
}

export const getReadSequence = ({ conversation, seenSequence }, userId) =>
  Math.max(seenSequence, findMember(conversation, userId).readSequence);

/** Returns the fields that reduce `chat` to its newest page of messages. */
export const getNewestPage = ({ messages, hasOlderMessages }) => ({
  messages: messages?.slice(0, MESSAGE_PAGE_SIZE) ?? null,
  hasOlderMessages: hasOlderMessages || messages?.length > MESSAGE_PAGE_SIZE,
});

function applyNewMessage({ conversation, messages }, { message }, userId) {
  conversation.lastMessage = message;
  conversation.lastMessageAt = message.createdAt;
  // A resend can announce a message that is already deleted. Its deletion then subtracts it again.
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

const isOwnRead = ({ conversation }, receipt, userId) =>
  receipt?.userId === userId &&
  receipt.readSequence > findMember(conversation, userId).readSequence;

function applyReceipt(chat, { receipt }, userId) {
  if (isOwnRead(chat, receipt, userId)) {
    chat.conversation.unreadCount = countMessagesAfter(chat, receipt.readSequence, userId);
  }
  const member = findMember(chat.conversation, receipt.userId);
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

/** Only the server can count what remains unread if the phone lacks some of those messages. */
const needsServerCount = (chat, { receipt }, userId) =>
  isOwnRead(chat, receipt, userId) &&
  countMessagesAfter(chat, receipt.readSequence, userId) === null;

function findApplicableChange(chat, userId) {
  return chat.pendingChanges.find(
    (change) =>
      change.sequence === chat.conversation.sequence + 1 &&
      change.eventName in CHANGE_HANDLERS &&
      !needsServerCount(chat, change, userId)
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
