import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MESSAGE_PAGE_SIZE } from '@larkway/domain/messages';
import { sendMessage } from '../../../server/features/messaging/send.js';
import { MAX_BACKLOG_SIZE } from '../../../src/store/messaging/chat.js';
import { markSeen } from '../../../src/store/messaging/chats.js';
import { fetchOpenChat } from '../../../src/store/messaging/fetching.js';
import { selectUnreadCount } from '../../../src/store/messaging/selectors.js';
import { sendNextReceipt } from '../../../src/store/messaging/syncSteps.js';
import { startChatClient } from '../../support/chatClient.js';
import { startServerForFile } from '../../support/fileServer.js';
import { buildMessage, startChat } from '../../support/messaging.js';
import { createUser } from '../../support/users.js';

const server = await startServerForFile();

/** Returns a disconnected `client` that has the newest page of `messageCount` unread messages. */
async function startClientWithBacklog(messageCount) {
  const user = await createUser(server);
  // Two senders stay below the rate limit of one.
  const senders = [await createUser(server, { role: 'advisor' }), await createUser(server)];
  const chat = await startChat(senders[0], [user, senders[1]], 'Group');
  for (let index = 0; index < messageCount; index += 1) {
    await sendMessage(server.context, senders[index % 2].id, buildMessage(chat, 'Unread'));
  }
  const client = await startChatClient(server, user);
  client.stop();
  await client.openChat(chat);
  return { chat, client };
}

describe('with more unread messages than one page', () => {
  const MESSAGE_COUNT = 85;

  it('marks none as read when a message after unloaded ones is seen', async () => {
    const { chat, client } = await startClientWithBacklog(MESSAGE_COUNT);
    const { sequence } = client.getTimeline(chat).at(-2);
    client.dispatch(markSeen({ conversationId: chat.id, sequence }));
    assert.equal(selectUnreadCount(client.getState()), MESSAGE_COUNT);
  });

  it('marks all as read when the newest message is seen', async () => {
    const { chat, client } = await startClientWithBacklog(MESSAGE_COUNT);
    const { sequence } = client.getTimeline(chat).at(-1);
    client.dispatch(markSeen({ conversationId: chat.id, sequence }));
    assert.equal(selectUnreadCount(client.getState()), 0);
  });

  it('marks none as delivered while only the newest page is loaded', async () => {
    const { client } = await startClientWithBacklog(MESSAGE_COUNT);
    assert.equal(await client.dispatch(sendNextReceipt()), false);
  });

  it('loads back to the first unread message on opening the chat', async () => {
    const { chat, client } = await startClientWithBacklog(MESSAGE_COUNT);
    await client.dispatch(fetchOpenChat(chat.id));
    assert.equal(client.getTimeline(chat).length, MESSAGE_COUNT);
  });

  it('loads only the newest page if the backlog exceeds the limit', async () => {
    const { chat, client } = await startClientWithBacklog(MAX_BACKLOG_SIZE + 1);
    await client.dispatch(fetchOpenChat(chat.id));
    assert.equal(client.getTimeline(chat).length, MESSAGE_PAGE_SIZE);
  });
});
