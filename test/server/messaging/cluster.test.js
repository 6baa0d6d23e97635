import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import fc from 'fast-check';
import { markSeen } from '../../../src/store/messaging/chats.js';
import { fetchOlderMessages } from '../../../src/store/messaging/fetching.js';
import { selectChat, selectConversation } from '../../../src/store/messaging/selectors.js';
import { waitUntil } from '../../support/assertions.js';
import { startChatClient } from '../../support/chatClient.js';
import {
  emitAs,
  listAllMessages,
  listBodies,
  sendText,
  startChat,
} from '../../support/messaging.js';
import { startPeerServer, startTestServer } from '../../support/server.js';
import { createUser } from '../../support/users.js';

const SEED = 20270108;
const MESSAGE_COUNT = 1000;
const BATCH_SIZE = 25;
const USER_COUNT = 12;
const GROUP_SIZE = 3;

const server = await startTestServer();
const peerServer = await startPeerServer(server);
const runningClients = [];
after(async () => {
  for (const client of runningClients) client.stop();
  await peerServer.stop();
  await server.close();
});

/** Starts a client of a new user on each of `servers`. */
async function startClients(servers) {
  const clients = await Promise.all(
    servers.map(async (clientServer) =>
      startChatClient(clientServer, await createUser(server, { role: 'instructor' }))
    )
  );
  runningClients.push(...clients);
  return clients;
}

/** Puts each user in one group, which their client keeps open, and one direct chat, which it does not. */
async function createConversations(clients) {
  const users = clients.map((client) => client.user);
  const conversations = [];
  for (let index = 0; index < USER_COUNT; index += GROUP_SIZE) {
    const group = await startChat(
      users[index],
      users.slice(index + 1, index + GROUP_SIZE),
      'Group'
    );
    await Promise.all(
      clients.slice(index, index + GROUP_SIZE).map((client) => client.openChat(group))
    );
    conversations.push(group);
  }
  for (let index = 0; index < USER_COUNT; index += 2) {
    conversations.push(await startChat(users[index], [users[index + 1]]));
  }
  return conversations;
}

const SIDE_ACTIONS = {
  none() {},
  drop: (client) => client.rawSocket.connected && client.dropConnection(),
  read(client, { id: conversationId }) {
    const sequence = selectChat(client.getState(), conversationId)?.messages?.[0]?.sequence;
    client.dispatch(markSeen({ conversationId, sequence }));
  },
  async delete({ user, getTimeline }, conversation) {
    const message = getTimeline(conversation).find(
      ({ id, senderId, deletedAt }) => id && senderId === user.id && !deletedAt
    );
    if (message) await emitAs(server, user, 'message:delete', { messageId: message.id });
  },
};

const stepArbitrary = fc.record({
  clientIndex: fc.nat(USER_COUNT - 1),
  type: fc.constantFrom('direct', 'group'),
  sideAction: fc.constantFrom(...Array(16).fill('none'), 'drop', 'read', 'read', 'delete'),
});

/** Runs the seeded steps and returns the outbox entries in the order in which they were written. */
async function runSteps(clients, conversations) {
  const steps = fc.sample(stepArbitrary, { seed: SEED, numRuns: MESSAGE_COUNT, unbiased: true });
  const entries = [];
  for (const { clientIndex, type, sideAction } of steps) {
    const client = clients[clientIndex];
    const conversation = conversations.find(
      (item) => item.type === type && item.memberIds.includes(client.user.id)
    );
    entries.push(client.sendText(conversation, `Message ${entries.length}`).payload);
    await SIDE_ACTIONS[sideAction](client, conversation);
    if (entries.length % BATCH_SIZE === 0) await client.waitForEmptyOutbox();
  }
  await Promise.all(clients.map((client) => client.waitForEmptyOutbox()));
  return entries;
}

/** Waits until the client has reached the server's sequences, and returns that fresh list. */
const waitForFreshList = (client) =>
  waitUntil(async () => {
    const { items } = await client.user.api.get('/conversations');
    const isCurrent = ({ id, sequence }) =>
      selectConversation(client.getState(), id)?.sequence === sequence;
    return items.every(isCurrent) && items;
  });

async function loadWholeTimeline(client, conversation) {
  while (selectChat(client.getState(), conversation.id).hasOlderMessages) {
    await client.dispatch(fetchOlderMessages(conversation.id));
  }
  return client.getTimeline(conversation);
}

it('delivers 1,000 messages once and in order through dropped sockets, equal to a fresh load', async () => {
  const clients = await startClients(
    Array.from({ length: USER_COUNT }, (_, index) => (index % 2 === 0 ? server : peerServer))
  );
  const entries = await runSteps(clients, await createConversations(clients));

  let storedCount = 0;
  for (const client of clients) {
    const freshList = await waitForFreshList(client);
    assert.deepEqual(
      freshList.map(({ id }) => selectConversation(client.getState(), id)),
      freshList
    );
    for (const conversation of freshList) {
      const freshMessages = await listAllMessages(client.user, conversation);
      const listOwnClientIds = (messages) =>
        messages
          .filter(
            ({ conversationId, senderId }) =>
              conversationId === conversation.id && senderId === client.user.id
          )
          .map((message) => message.clientId);
      assert.deepEqual(await loadWholeTimeline(client, conversation), freshMessages);
      assert.deepEqual(listOwnClientIds(freshMessages), listOwnClientIds(entries));
      storedCount += listOwnClientIds(freshMessages).length;
    }
  }
  assert.equal(storedCount, MESSAGE_COUNT);
});

it('relays a message that exceeds the size limit of NOTIFY', async () => {
  const [sender, reader] = await startClients([server, peerServer]);
  const chat = await startChat(sender.user, [reader.user]);
  const body = '語'.repeat(4000);

  sender.sendText(chat, body);

  await waitUntil(() => reader.getTimeline(chat).length > 0);
  assert.deepEqual(listBodies(reader.getTimeline(chat)), [body]);
});

describe('after PostgreSQL drops the listening connections', () => {
  const LISTENERS = `pg_stat_activity where datname = current_database() and query like 'LISTEN "socket.io%'`;

  let reader, revokedClient, chat;

  // The adapter takes up to three seconds to listen again, so the tests share one outage.
  before(async () => {
    const { pool } = server.context;
    const sender = await createUser(server);
    [reader, revokedClient] = await startClients([peerServer, peerServer]);
    chat = await startChat(sender, [reader.user]);
    await waitUntil(async () => (await pool.query(`select from ${LISTENERS}`)).rowCount === 2);

    await pool.query(`select pg_terminate_backend(pid) from ${LISTENERS}`);
    await sendText(server, sender, chat, 'Meanwhile');
    await revokedClient.user.api.delete('/me', { password: revokedClient.user.password });
  });

  it('delivers the message that was sent meanwhile', async () => {
    await waitUntil(() => reader.getTimeline(chat).length > 0);
    assert.deepEqual(listBodies(reader.getTimeline(chat)), ['Meanwhile']);
  });

  it('disconnects the session that was revoked meanwhile', async () => {
    await waitUntil(() => revokedClient.session.getCredentials() === null);
    assert.equal(revokedClient.rawSocket.connected, false);
  });
});
