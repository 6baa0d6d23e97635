import { act, fireEvent, screen } from '@testing-library/react-native';
import { createList, USER } from '../support/records.js';
import { renderApp } from '../support/renderApp.jsx';

export const CONVERSATION_ID = '00000000-0000-4000-8000-0000000000c1';

const createMember = (id, displayName, overrides) => ({
  id,
  displayName,
  role: 'advisor',
  avatarUrl: null,
  deliveredSequence: 1,
  readSequence: 1,
  hasLeft: false,
  ...overrides,
});

export const DANA = createMember('00000000-0000-4000-8000-0000000000d1', 'Dana Okafor');
export const OMAR = createMember('00000000-0000-4000-8000-0000000000d2', 'Omar Haddad');

export const createMessage = (sequence, body, senderId = DANA.id) => ({
  id: `message-${sequence}`,
  conversationId: CONVERSATION_ID,
  senderId,
  clientId: `client-${sequence}`,
  sequence,
  kind: 'text',
  body,
  gifUrl: null,
  createdAt: '2027-01-08T14:00:00.000Z',
  deletedAt: null,
});

export function createConversation({ message = createMessage(1, 'Hello'), others = [DANA] } = {}) {
  const members = [createMember(USER.id, USER.legalName, { role: USER.role }), ...others];
  const isGroup = others.length > 1;
  return {
    id: CONVERSATION_ID,
    type: isGroup ? 'group' : 'direct',
    title: isGroup ? 'Study group' : null,
    sequence: message.sequence,
    members,
    memberIds: members.map(({ id }) => id),
    lastMessage: message,
    lastMessageAt: message.createdAt,
    unreadCount: 0,
  };
}

/** Renders the app with one conversation of one message, by default with its chat open. */
export function renderWithChat({ conversation = createConversation(), routes, ...options } = {}) {
  const changes = { conversation, ...createList([conversation.lastMessage]), isReset: true };
  return renderApp({
    link: `messages/${CONVERSATION_ID}`,
    routes: {
      'GET /conversations': createList([conversation]),
      [`GET /conversations/${CONVERSATION_ID}/changes`]: changes,
      ...routes,
    },
    ...options,
  });
}

export const receiveMessageEvent = (socket, eventName, message, sequence = message.sequence) =>
  act(async () =>
    socket.receiveEvent(eventName, { conversationId: CONVERSATION_ID, sequence, message })
  );

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export const typeMessage = async (text) =>
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
