import { findPartner } from '@larkway/domain/conversations';
import { isTransientError } from '../../network/errors.js';
import { selectClockOffsetMs } from '../connection.js';
import { receiveConversation, removeChat } from './chats.js';
import { enqueueMessage } from './outbox.js';
import { selectSortedChats } from './selectors.js';

/** Queues `{ conversationId, kind, body }`. It is sent as soon as the socket is connected. */
export const sendMessage =
  (message) =>
  (dispatch, getState, { userId }) => {
    const createdAt = new Date(Date.now() + selectClockOffsetMs(getState())).toISOString();
    dispatch(enqueueMessage({ ...message, senderId: userId, createdAt }));
  };

export const deleteMessage =
  (messageId) =>
  (_dispatch, _getState, { socket }) =>
    socket.request('message:delete', { messageId });

const postConversation =
  (request) =>
  async (dispatch, _getState, { http }) => {
    const conversation = await http.request({ method: 'POST', url: '/conversations', ...request });
    dispatch(receiveConversation(conversation));
    return conversation;
  };

const findDirectChat = (state, userId, isPartner) =>
  selectSortedChats(state)
    .map((chat) => chat.conversation)
    .find((conversation) => isPartner(findPartner(conversation, userId)));

/** Resolves with the conversation from `request`, or with a stored one if the server is unreachable. */
const startDirectChat =
  (request, isPartner) =>
  (dispatch, getState, { userId }) =>
    dispatch(postConversation(request)).catch((error) => {
      const storedConversation = findDirectChat(getState(), userId, isPartner);
      if (storedConversation && isTransientError(error)) return storedConversation;
      throw error;
    });

export const startAdvisorChat = () =>
  startDirectChat({ url: '/conversations/advisor' }, (partner) => partner?.role === 'advisor');

export const startChatWith =
  (partnerId) =>
  async (dispatch, getState, { userId }) => {
    const isPartner = (partner) => partner?.id === partnerId;
    return (
      findDirectChat(getState(), userId, isPartner) ??
      dispatch(startDirectChat({ data: { memberIds: [partnerId] } }, isPartner))
    );
  };

export const createGroup = (group, idempotencyKey) =>
  postConversation({ data: group, headers: { 'Idempotency-Key': idempotencyKey } });

export const leaveGroup =
  (conversationId) =>
  async (dispatch, _getState, { http }) => {
    await http.request({ method: 'POST', url: `/conversations/${conversationId}/leave` });
    dispatch(removeChat(conversationId));
  };
