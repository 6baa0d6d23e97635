import { markRead } from '../../../server/features/messaging/receipts.js';
import { sendMessage } from '../../../server/features/messaging/send.js';
import {
  buildMessage,
  emitAs,
  listAllMessages,
  listBodies,
  sendText,
  startChat,
} from '../../support/messaging.js';
import { createUser, getAdvisor } from '../../support/users.js';
import {
  getButton,
  getText,
  getTextbox,
  pressButton,
  restartApp,
  setOffline,
} from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { getChatText, sendChatMessage, setForeground } from '../support/messaging.js';

const listNumberedBodies = (count) =>
  Array.from({ length: count }, (_, index) => `Message ${index + 1}`);

/** Opens an applicant's phone on their chat with the advisor, who has sent `bodies`. */
async function openAdvisorChat({ server, openPhone }, bodies, readCount = bodies.length) {
  const user = await createUser(server);
  const advisor = await getAdvisor(server);
  const chat = await startChat(advisor, [user]);
  const messages = [];
  for (const body of bodies) {
    messages.push(await sendMessage(server.context, advisor.id, buildMessage(chat, body)));
  }
  await markRead(server.context, user.id, { conversationId: chat.id, sequence: readCount });
  const page = await openPhone({ user, link: 'messages/advisor' });
  await expect(page.getByTestId('message-list')).toBeVisible();

  async function getReceipt() {
    const { conversation } = await advisor.api.get(`/conversations/${chat.id}/changes`);
    return conversation.members.find(({ id }) => id === user.id);
  }
  return { page, user, advisor, chat, messages, getReceipt };
}

const readPhoneStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('messages and a draft written offline survive a restart', async ({ server, openPhone }) => {
  const { page, advisor, chat } = await openAdvisorChat({ server, openPhone }, ['Hello']);
  await setOffline(page, true);
  await sendChatMessage(page, 'First');
  await sendChatMessage(page, 'Second');
  await getTextbox(page, 'Message').fill('Unfinished');

  await restartApp(page);
  await page.getByTestId('tab-messages').click();
  await page.getByRole('button', { name: 'Draft: Unfinished' }).click();
  await expect(getChatText(page, 'Sending')).toBeVisible();
  await expect(getTextbox(page, 'Message')).toHaveValue('Unfinished');

  await setOffline(page, false);
  await expect(getChatText(page, 'Sent')).toBeVisible();
  expect(listBodies(await listAllMessages(advisor, chat))).toEqual(['Hello', 'First', 'Second']);
});

test('text deleted while the reader is offline leaves the phone on reconnecting', async ({
  server,
  openPhone,
}) => {
  const { page, advisor, messages } = await openAdvisorChat({ server, openPhone }, [
    'Secret',
    'Later',
  ]);
  await pressButton(page, 'Go back');
  await setOffline(page, true);
  await expect(getText(page, 'Offline')).toBeVisible();
  await emitAs(server, advisor, 'message:delete', { messageId: messages[0].id });
  expect(await readPhoneStorage(page)).toContain('Secret');

  await setOffline(page, false);

  await expect.poll(() => readPhoneStorage(page)).not.toContain('Secret');
});

test('reconnecting with the chat open fills the gap and marks it Read', async ({
  server,
  openPhone,
}) => {
  const { page, advisor, chat, getReceipt } = await openAdvisorChat({ server, openPhone }, [
    'Hello',
  ]);
  await setOffline(page, true);
  await expect(getText(page, 'Offline')).toBeVisible();
  await sendText(server, advisor, chat, 'Missed first');
  const { sequence } = await sendText(server, advisor, chat, 'Missed second');

  await setOffline(page, false);

  await expect(getChatText(page, 'Missed first')).toBeVisible();
  await expect.poll(getReceipt).toMatchObject({ readSequence: sequence });
});

test('a message that arrives in the background is Delivered, and Read on return', async ({
  server,
  openPhone,
}) => {
  const { page, advisor, chat, getReceipt } = await openAdvisorChat({ server, openPhone }, [
    'Hello',
  ]);
  await setForeground(page, false);

  const { sequence } = await sendText(server, advisor, chat, 'Are you there?');
  await expect(getChatText(page, 'Are you there?')).toBeVisible();
  await expect.poll(getReceipt).toMatchObject({ deliveredSequence: sequence, readSequence: 1 });

  await setForeground(page, true);
  await expect.poll(getReceipt).toMatchObject({ readSequence: sequence });
});

test('history loads on scrolling up, where a new message stays unread until the jump', async ({
  server,
  openPhone,
}) => {
  const bodies = listNumberedBodies(100);
  const { page, advisor, chat, getReceipt } = await openAdvisorChat({ server, openPhone }, bodies);
  await getChatText(page, 'Message 100').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getChatText(page, 'Message 1')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  const { sequence } = await sendText(server, advisor, chat, 'Newest');
  await expect.poll(getReceipt).toMatchObject({ deliveredSequence: sequence, readSequence: 100 });

  await pressButton(page, 'Jump to the newest message');
  await expect(getChatText(page, 'Newest')).toBeInViewport();
  await expect.poll(getReceipt).toMatchObject({ readSequence: sequence });
});

test('a chat opens at its first unread message, and only those on screen become Read', async ({
  server,
  openPhone,
}) => {
  const { page, getReceipt } = await openAdvisorChat(
    { server, openPhone },
    listNumberedBodies(100),
    30
  );

  await expect.poll(async () => (await getReceipt()).readSequence).toBeGreaterThan(30);

  const { readSequence } = await getReceipt();
  await expect(getChatText(page, 'New messages')).toBeInViewport();
  await expect(getChatText(page, 'Message 31')).toBeInViewport();
  await expect(getChatText(page, `Message ${readSequence}`)).toBeInViewport();
  expect(readSequence).toBeLessThan(100);
});

test('an open chat shows Deleted user when its partner deletes their account', async ({
  server,
  openPhone,
}) => {
  const { page, advisor } = await openAdvisorChat({ server, openPhone }, ['Hello']);

  await advisor.api.delete('/me', { password: advisor.password });

  await expect(page.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
  await expect(getChatText(page, 'Message deleted')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeHidden();
});
