import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { GIFS } from '@larkway/domain/gifs';
import { MESSAGE_PAGE_SIZE } from '@larkway/domain/messages';
import sharp from 'sharp';
import { assertRefusal } from '../../support/assertions.js';
import { startServerForFile } from '../../support/fileServer.js';
import {
  buildMessage,
  emitAs,
  listAllMessages,
  listBodies,
  sendText,
  startChat,
} from '../../support/messaging.js';
import { connectSocket } from '../../support/socket.js';
import { createUser, getAdvisor } from '../../support/users.js';

const server = await startServerForFile();
const advisor = await getAdvisor(server);

async function createChat() {
  const sender = await createUser(server);
  const reader = await createUser(server, { role: 'instructor' });
  return { sender, reader, chat: await startChat(sender, [reader]) };
}

/** Emits `count` events at once on one socket and returns their acknowledgements. */
async function emitBurst(user, count, eventName, buildPayload) {
  const socket = await connectSocket(server, user);
  return Promise.all(
    Array.from({ length: count }, () => socket.emitWithAck(eventName, buildPayload()))
  );
}

const sendBurst = (sender, chat, count) =>
  emitBurst(sender, count, 'message:send', () => buildMessage(chat, 'Hello'));
const countRateLimited = (acknowledgements) =>
  acknowledgements.filter(({ error }) => error?.code === 'rate_limited').length;
const getChanges = (user, chat, after = 0) =>
  user.api.get(`/conversations/${chat.id}/changes?after=${after}`);

describe('sending', () => {
  it('stores concurrent resends of one clientId once', async () => {
    const { sender, chat } = await createChat();
    const input = buildMessage(chat, 'Once');
    const acknowledgements = await emitBurst(sender, 5, 'message:send', () => input);
    assert.equal(new Set(acknowledgements.map(({ message }) => message.id)).size, 1);
    assert.equal((await getChanges(sender, chat)).conversation.sequence, 1);
  });

  it("stamps a message with the server's time in UTC", async () => {
    const { sender, chat } = await createChat();
    const startTime = server.clock.now().toISOString();
    const { createdAt } = await sendText(server, sender, chat, 'Hello');
    assert.equal(createdAt, new Date(createdAt).toISOString());
    assert.ok(startTime <= createdAt && createdAt <= server.clock.now().toISOString());
  });

  it('numbers concurrent messages without gaps, across pages', async () => {
    const { sender, chat } = await createChat();
    await sendBurst(sender, chat, 90);
    const sequences = (await listAllMessages(sender, chat)).map((message) => message.sequence);
    assert.deepEqual(
      sequences,
      Array.from({ length: 90 }, (_, index) => index + 1)
    );
  });

  it('refuses more than 120 messages a minute', async () => {
    const { sender, chat } = await createChat();
    assert.equal(countRateLimited(await sendBurst(sender, chat, 123)), 3);
  });

  it('refuses more than 1,000 events of any kind on one socket', async () => {
    const user = await createUser(server);
    assert.equal(countRateLimited(await emitBurst(user, 1002, 'receipt:read', () => ({}))), 2);
  });
});

it('refuses more than 120 handshakes a minute from one user', async () => {
  const user = await createUser(server);
  await Promise.all(Array.from({ length: 120 }, () => connectSocket(server, user)));
  await assert.rejects(connectSocket(server, user), /socket_handshake exceeded/);
});

describe('catching up', () => {
  it('restarts from the newest page after more than a page of changes', async () => {
    const { sender, reader, chat } = await createChat();
    await sendBurst(sender, chat, MESSAGE_PAGE_SIZE + 2);
    const { isReset, items } = await getChanges(reader, chat, 1);
    assert.deepEqual([isReset, items[0].sequence], [true, MESSAGE_PAGE_SIZE + 2]);
  });
});

describe('receipts', () => {
  const sendReceipt = (user, chat, sequence) =>
    emitAs(server, user, 'receipt:read', { conversationId: chat.id, sequence });

  it('leaves later messages unread', async () => {
    const { sender, reader, chat } = await createChat();
    await sendBurst(sender, chat, 3);
    await sendReceipt(reader, chat, 2);
    assert.equal((await getChanges(reader, chat)).conversation.unreadCount, 1);
  });

  it('ignores a receipt older than the stored one', async () => {
    const { sender, reader, chat } = await createChat();
    await sendBurst(sender, chat, 2);
    await sendReceipt(reader, chat, 2);
    assert.deepEqual(await sendReceipt(reader, chat, 1), { change: null });
  });

  it('refuses a receipt for a message that does not exist yet', async () => {
    const { reader, chat } = await createChat();
    assert.deepEqual((await sendReceipt(reader, chat, 5)).error.fields, { sequence: 'invalid' });
  });
});

describe('deleting', () => {
  it("erases the body and keeps the message's position", async () => {
    const { sender, reader, chat } = await createChat();
    const { id } = await sendText(server, sender, chat, 'Secret');
    await sendText(server, sender, chat, 'Public');
    await emitAs(server, sender, 'message:delete', { messageId: id });
    assert.deepEqual(listBodies(await listAllMessages(reader, chat)), ['', 'Public']);
  });

  it("refuses someone else's message", async () => {
    const { sender, reader, chat } = await createChat();
    const { id } = await sendText(server, sender, chat, 'Mine');
    const { error } = await emitAs(server, reader, 'message:delete', { messageId: id });
    assert.equal(error.code, 'not_found');
  });

  it("erases a deleted account's messages in a group that it had left", async () => {
    const { sender, reader } = await createChat();
    const group = await startChat(sender, [reader, advisor], 'Questions');
    await sendText(server, sender, group, 'My address is 1 Main Street');
    await sender.api.post(`/conversations/${group.id}/leave`);
    await sender.api.delete('/me', { password: sender.password });
    const [{ body, senderId }] = await listAllMessages(reader, group);
    assert.deepEqual({ body, senderId }, { body: '', senderId: null });
  });
});

describe('reports', () => {
  async function createReport() {
    const { sender, reader, chat } = await createChat();
    const message = await sendText(server, sender, chat, 'Rude');
    const report = await reader.api.post('/reports', {
      messageId: message.id,
      reason: 'harassment',
    });
    return { reader, chat, message, report };
  }
  const findReport = async (user, { id }) =>
    (await user.api.get('/reports')).items.find((report) => report.id === id);
  const decideReport = ({ id }, status) =>
    advisor.api.request('POST', `/reports/${id}/decision`, { status });

  it('shows advisors the reported message', async () => {
    const { message, report } = await createReport();
    assert.deepEqual((await findReport(advisor, report)).message, message);
  });

  it('keeps the message when the report is dismissed', async () => {
    const { reader, chat, report } = await createReport();
    await decideReport(report, 'dismissed');
    assert.equal(await findReport(advisor, report), undefined);
    assert.deepEqual(listBodies(await listAllMessages(reader, chat)), ['Rude']);
  });

  it('erases the message when it is removed', async () => {
    const { reader, chat, report } = await createReport();
    await decideReport(report, 'removed');
    assert.deepEqual(listBodies(await listAllMessages(reader, chat)), ['']);
  });

  it('refuses a second decision', async () => {
    const { report } = await createReport();
    await decideReport(report, 'dismissed');
    assertRefusal(await decideReport(report, 'removed'), 409, 'report_decided');
  });

  it('refuses a report from outside the conversation', async () => {
    const { message } = await createReport();
    const response = await advisor.api.request('POST', '/reports', {
      messageId: message.id,
      reason: 'spam',
    });
    assertRefusal(response, 404, 'not_found');
  });

  it('hides a report from the advisor whose message it names', async () => {
    const applicant = await createUser(server);
    const { id } = await sendText(server, advisor, await startChat(advisor, [applicant]), 'Rude');
    const report = await applicant.api.post('/reports', { messageId: id, reason: 'harassment' });
    assert.equal(await findReport(advisor, report), undefined);
    assertRefusal(await decideReport(report, 'dismissed'), 404, 'not_found');
  });
});

describe('GIFs', () => {
  it('searches the catalog', async () => {
    const { items } = await advisor.api.get('/gifs?q=gracias');
    assert.deepEqual(
      items.map((gif) => gif.id),
      ['thanks-en', 'thanks-es']
    );
  });

  it('serves every GIF as a small endless animation with a still', async () => {
    for (const { url, stillUrl } of GIFS) {
      const { pages, loop, size } = await sharp(await server.anonymous.get(url)).metadata();
      assert.ok(pages > 1 && loop === 0 && size < 120 * 1024, url);
      assert.equal((await server.anonymous.request('GET', stillUrl)).status, 200);
    }
  });

  it('serves no file outside the catalog', async () => {
    assertRefusal(await server.anonymous.request('GET', '/gifs/unknown.gif'), 404, 'not_found');
  });
});
