import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, describe, it } from 'node:test';
import { findPartner } from '@larkway/domain/conversations';
import { TOKEN_LIFETIMES_MS } from '../../../server/features/accounts/tokens.js';
import { markSeen } from '../../../src/store/messaging/chats.js';
import { setDraft } from '../../../src/store/messaging/drafts.js';
import { refreshList } from '../../../src/store/messaging/fetching.js';
import { selectListRows } from '../../../src/store/messaging/listRows.js';
import { selectOrphanedMessages } from '../../../src/store/messaging/orphanedMessages.js';
import { selectOutbox } from '../../../src/store/messaging/outbox.js';
import { selectConversation, selectUnreadCount } from '../../../src/store/messaging/selectors.js';
import { waitUntil } from '../../support/assertions.js';
import { startChatClient } from '../../support/chatClient.js';
import { startServerForFile } from '../../support/fileServer.js';
import {
  emitAs,
  listAllMessages,
  listBodies,
  sendText,
  startChat,
} from '../../support/messaging.js';
import { createUser } from '../../support/users.js';

const server = await startServerForFile();
const clients = [];
afterEach(() => clients.splice(0).forEach((client) => client.stop()));

/** Returns an applicant's running `client`, and their `chat` with an advisor, the `partner`. */
async function startClientWithChat() {
  const user = await createUser(server);
  const partner = await createUser(server, { role: 'advisor' });
  const chat = await startChat(user, [partner]);
  const client = await startChatClient(server, user);
  clients.push(client);
  return { user, partner, chat, client };
}

const expireAccessTokens = () => server.clock.advance(TOKEN_LIFETIMES_MS.access + 1000);
const waitForUnreadCount = (client, count) =>
  waitUntil(() => selectUnreadCount(client.getState()) === count);

async function waitForOrphanedBodies(client) {
  await waitUntil(() => selectOrphanedMessages(client.getState()).length > 0);
  return listBodies(selectOrphanedMessages(client.getState()));
}

it('stores one message when the acknowledgement is lost and the message is resent', async () => {
  const { partner, chat, client } = await startClientWithChat();
  const serverSocket = server.context.io.sockets.sockets.get(client.rawSocket.id);
  serverSocket.use((packet, next) => {
    // The last item of a packet is its acknowledgement callback.
    packet.splice(-1, 1, () => serverSocket.conn.close());
    next();
  });

  client.sendText(chat, 'Once');
  await client.waitForEmptyOutbox();

  assert.equal(serverSocket.connected, false);
  assert.deepEqual(listBodies(await listAllMessages(partner, chat)), ['Once']);
});

it('keeps ten messages queued offline ahead of one typed on reconnecting', async () => {
  const { partner, chat, client } = await startClientWithChat();
  await client.openChat(chat);
  const bodies = Array.from({ length: 11 }, (_, index) => String(index + 1));

  client.socket.stop();
  for (const body of bodies.slice(0, 10)) client.sendText(chat, body);
  client.rawSocket.once('connect', () => client.sendText(chat, bodies[10]));
  client.socket.start();
  await client.waitForEmptyOutbox();

  assert.deepEqual(listBodies(await listAllMessages(partner, chat)), bodies);
  assert.deepEqual(listBodies(client.getTimeline(chat)), bodies);
});

it('clears both unread counts when the only unread message is deleted', async () => {
  const { user, partner, chat, client } = await startClientWithChat();
  const { id } = await sendText(server, partner, chat, 'Wrong person');
  await waitForUnreadCount(client, 1);
  assert.equal((await user.api.get('/dashboard')).unreadCount, 1);

  await emitAs(server, partner, 'message:delete', { messageId: id });

  await waitForUnreadCount(client, 0);
  assert.equal((await user.api.get('/dashboard')).unreadCount, 0);
});

it('counts messages read offline as read, and the server agrees on reconnecting', async () => {
  const { user, partner, chat, client } = await startClientWithChat();
  const { sequence } = await sendText(server, partner, chat, 'On screen');
  await sendText(server, partner, chat, 'Below the screen');
  await client.openChat(chat);
  client.socket.stop();

  client.dispatch(markSeen({ conversationId: chat.id, sequence }));
  assert.equal(selectUnreadCount(client.getState()), 1);

  client.socket.start();
  await waitUntil(() => selectConversation(client.getState(), chat.id).unreadCount === 1);
  assert.equal((await user.api.get('/dashboard')).unreadCount, 1);
});

/** Moves the earlier conversations of `user` off the first page of the list. */
async function fillFirstListPage(user, advisor) {
  const members = [user, await createUser(server)];
  server.clock.advance(1000);
  await Promise.all(Array.from({ length: 31 }, () => startChat(advisor, members, 'Group')));
}

it('keeps a conversation with a draft listed beyond the first page', async () => {
  const { user, partner, chat, client } = await startClientWithChat();
  client.socket.stop();
  client.dispatch(setDraft({ conversationId: chat.id, text: 'Unfinished' }));
  await fillFirstListPage(user, partner);

  await client.dispatch(refreshList());

  assert.equal(selectListRows(client.getState()).at(-1).draft, 'Unfinished');
});

it('counts unread conversations beyond the first page of the list', async () => {
  const { user, partner, chat, client } = await startClientWithChat();
  client.socket.stop();
  await sendText(server, partner, chat, 'Old and unread');
  await fillFirstListPage(user, partner);

  client.socket.start();

  await waitForUnreadCount(client, 1);
  assert.equal(selectConversation(client.getState(), chat.id).lastMessage.body, 'Old and unread');
});

it('refreshes a token that expired while the socket was down, and sends the queue', async () => {
  const { partner, chat, client } = await startClientWithChat();
  client.socket.stop();
  client.sendText(chat, 'Queued');
  expireAccessTokens();

  client.socket.start();
  await client.waitForEmptyOutbox();

  assert.deepEqual(listBodies(await listAllMessages(partner, chat)), ['Queued']);
});

it('refreshes once when five calls get 401 together', async (testContext) => {
  const { user, client } = await startClientWithChat();
  const storeCredentials = testContext.mock.method(client.session, 'storeCredentials');
  expireAccessTokens();

  const responses = await Promise.all(
    Array.from({ length: 5 }, () => client.http.request({ url: '/me' }))
  );

  assert.ok(responses.every(({ id }) => id === user.id));
  assert.equal(storeCredentials.mock.callCount(), 1);
});

it('keeps a refused message with its reason, and sends the next one', async () => {
  const { user, partner, chat, client } = await startClientWithChat();
  const otherChat = await startChat(user, [await createUser(server, { role: 'advisor' })]);
  await partner.api.put(`/blocks/${user.id}`);

  client.sendText(chat, 'Refused');
  client.sendText(otherChat, 'Accepted');
  await waitUntil(() => selectOutbox(client.getState()).length === 1);

  const [{ body, error }] = selectOutbox(client.getState());
  assert.deepEqual([body, error.code], ['Refused', 'recipient_unavailable']);
});

it("removes a deleted account's name and text from a connected phone", async () => {
  const { user, partner, chat, client } = await startClientWithChat();
  await sendText(server, partner, chat, 'Private');
  await client.openChat(chat);

  await partner.api.delete('/me', { password: partner.password });

  await waitUntil(() => !findPartner(selectConversation(client.getState(), chat.id), user.id));
  assert.doesNotMatch(JSON.stringify(client.getState()), /Private/);
});

it('keeps a draft for a partner who deletes their account', async () => {
  const { partner, chat, client } = await startClientWithChat();
  client.dispatch(setDraft({ conversationId: chat.id, text: 'Unfinished' }));

  await partner.api.delete('/me', { password: partner.password });

  assert.deepEqual(await waitForOrphanedBodies(client), ['Unfinished']);
});

describe('a group that the user leaves on another phone', () => {
  async function startClientWithGroup() {
    const { user, partner, client } = await startClientWithChat();
    const group = await startChat(partner, [user, await createUser(server)], 'Group');
    await sendText(server, partner, group, 'Welcome');
    await waitForUnreadCount(client, 1);
    return { group, client, leaveGroup: () => user.api.post(`/conversations/${group.id}/leave`) };
  }

  it('is removed with its unread count', async () => {
    const { group, client, leaveGroup } = await startClientWithGroup();

    await leaveGroup();

    await waitUntil(() => !selectConversation(client.getState(), group.id));
    assert.equal(selectUnreadCount(client.getState()), 0);
  });

  it('leaves its unsent message and its draft on the phone', async () => {
    const { group, client, leaveGroup } = await startClientWithGroup();
    client.socket.stop();
    client.sendText(group, 'Queued');
    client.dispatch(setDraft({ conversationId: group.id, text: 'Unfinished' }));
    await leaveGroup();

    client.socket.start();

    assert.deepEqual(await waitForOrphanedBodies(client), ['Queued', 'Unfinished']);
  });
});

it('keeps a draft whose chat is neither stored nor on the server, as after a sign-out', async () => {
  const { client } = await startClientWithChat();
  client.dispatch(setDraft({ conversationId: randomUUID(), text: 'Unfinished' }));

  await client.dispatch(refreshList());

  assert.deepEqual(await waitForOrphanedBodies(client), ['Unfinished']);
});

it('follows the server after its database is restored from a backup', async () => {
  const { user, chat, client } = await startClientWithChat();
  await sendText(server, user, chat, 'In the backup');
  const lostMessage = await sendText(server, user, chat, 'After the backup');
  await client.openChat(chat);
  client.socket.stop();
  const { pool } = server.context;
  await pool.query('delete from messages where id = $1', [lostMessage.id]);
  await pool.query('update conversations set sequence = 1 where id = $1', [chat.id]);

  client.socket.start();

  await waitUntil(() => client.getTimeline(chat).length === 1);
  assert.deepEqual(listBodies(client.getTimeline(chat)), ['In the backup']);
});
