import { randomUUID } from 'node:crypto';
import { connectSocket } from './socket.js';

/** Sends one socket event as `user` and resolves with its acknowledgement. */
export async function emitAs(server, user, eventName, payload) {
  const socket = await connectSocket(server, user);
  const acknowledgement = await socket.emitWithAck(eventName, payload);
  socket.disconnect();
  return acknowledgement;
}

export const buildMessage = (conversation, body, overrides) => ({
  conversationId: conversation.id,
  clientId: randomUUID(),
  kind: 'text',
  body,
  ...overrides,
});

/** Resolves with the stored Message record, and throws on a refusal. */
export async function sendText(server, sender, conversation, body) {
  const input = buildMessage(conversation, body);
  const { message, error } = await emitAs(server, sender, 'message:send', input);
  if (error) throw new Error(`message:send was refused: ${error.code}`);
  return message;
}

export const startChat = (creator, members, title) =>
  creator.api.post('/conversations', { memberIds: members.map(({ id }) => id), title });

/** Returns every message of `conversation`, oldest first. */
export async function listAllMessages(user, conversation) {
  const path = `/conversations/${conversation.id}/messages`;
  let page = await user.api.get(path);
  const messages = page.items;
  while (page.next) {
    page = await user.api.get(`${path}?cursor=${page.next}`);
    messages.push(...page.items);
  }
  return messages.reverse();
}

export const listBodies = (messages) => messages.map((message) => message.body);
