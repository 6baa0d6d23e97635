import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createList, USER } from '../support/records.js';
import {
  CONVERSATION_ID,
  createConversation,
  createMessage,
  DANA,
  OMAR,
  pressButton,
  receiveMessageEvent,
  renderWithChat,
  typeMessage,
} from './support.js';

const createOwnChat = (body, others) =>
  createConversation({ message: createMessage(1, body, USER.id), others });

describe('the list', () => {
  it("shows a new message with the same count as the tab's badge", async () => {
    const { socket } = await renderWithChat({ link: 'messages' });
    await receiveMessageEvent(socket, 'message:new', createMessage(2, 'Any news?'));

    expect(await screen.findByText('Any news?')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 unread')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: /Messages, 1/ })).toBeOnTheScreen();
  });

  it("hides a blocked person's text in a group's preview", async () => {
    await renderWithChat({
      link: 'messages',
      conversation: createConversation({ others: [DANA, OMAR] }),
      routes: { 'GET /blocks': createList([DANA]) },
    });
    expect(await screen.findByText('Message from someone you blocked')).toBeOnTheScreen();
    expect(screen.queryByText(/Hello/)).toBeNull();
  });

  it('orders events that arrive out of order, without a request', async () => {
    const { socket, api } = await renderWithChat({ link: 'messages' });
    await receiveMessageEvent(socket, 'message:new', createMessage(3, 'Third', USER.id));
    await receiveMessageEvent(socket, 'message:new', createMessage(2, 'Second', USER.id));
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByText('You: Third')).toBeOnTheScreen();
    expect(api.listRequests(`GET /conversations/${CONVERSATION_ID}/changes`)).toEqual([]);
  });
});

describe('notifications', () => {
  async function receiveNotifications(options) {
    const { socket, device } = await renderWithChat(options);
    await receiveMessageEvent(socket, 'message:new', createMessage(2, 'Private detail'));
    return device.notifications;
  }

  it('names the sender without the text, and opens the chat on a tap', async () => {
    const { displayed, press } = await receiveNotifications({ link: 'messages' });
    expect(displayed).toMatchObject([{ title: 'Dana Okafor', body: 'Sent you a message' }]);

    await act(async () => press(displayed[0].link));
    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  it('removes one whose message is no longer unread', async () => {
    const { socket, device } = await renderWithChat({ link: 'messages' });
    const message = createMessage(2, 'Wrong person');
    await receiveMessageEvent(socket, 'message:new', message);
    expect(device.notifications.displayed).toHaveLength(1);

    const deletedMessage = { ...message, body: '', deletedAt: message.createdAt };
    await receiveMessageEvent(socket, 'message:deleted', deletedMessage, 3);
    expect(device.notifications.displayed).toEqual([]);
  });

  it('shows none for the open chat', async () => {
    expect((await receiveNotifications()).displayed).toEqual([]);
  });

  it('shows none with the toggle off', async () => {
    const user = { ...USER, notifyMessages: false };
    expect((await receiveNotifications({ link: 'messages', user })).displayed).toEqual([]);
  });
});

describe('the composer', () => {
  it('counts down near the limit', async () => {
    await renderWithChat();
    await typeMessage('a'.repeat(3990));
    expect(screen.getByText('10 characters left')).toBeOnTheScreen();
  });

  it('keeps text over the limit and does not send it', async () => {
    await renderWithChat();
    await typeMessage('a'.repeat(4005));
    expect(screen.getByText(/5 characters too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('shows a refused message with its text and the reason', async () => {
    const refusal = { error: { code: 'recipient_unavailable' } };
    await renderWithChat({ socketHandlers: { 'message:send': () => refusal } });
    await typeMessage('Please reply');
    await pressButton('Send');

    expect(await screen.findByText(/Not sent\. This person can't get messages/)).toBeOnTheScreen();
    expect(screen.getByText('Please reply')).toBeOnTheScreen();
  });

  it('sends a refused message again under the same clientId', async () => {
    const handleSend = jest.fn(() => ({ error: { code: 'recipient_unavailable' } }));
    await renderWithChat({ socketHandlers: { 'message:send': handleSend } });
    await typeMessage('Please reply');
    await pressButton('Send');
    await screen.findByText(/Not sent\./);

    fireEvent.press(screen.getByText('Please reply'));
    await pressButton('Send again');

    await waitFor(() => expect(handleSend).toHaveBeenCalledTimes(2));
    expect(handleSend.mock.calls[1]).toEqual(handleSend.mock.calls[0]);
  });

  it('queues a bundled GIF offline', async () => {
    const { device } = await renderWithChat();
    await act(async () => device.connectivity.emit(false));
    await pressButton('Send a GIF');
    await pressButton('Thank you!');

    expect(await screen.findByLabelText(/^You, .*GIF · Thank you!/)).toBeOnTheScreen();
    expect(screen.getByText('Sending')).toBeOnTheScreen();
  });
});

describe('a message', () => {
  it('counts its readers in a group', async () => {
    await renderWithChat({ conversation: createOwnChat('Hi', [DANA, OMAR]) });
    expect(await screen.findByText('Read by 2')).toBeOnTheScreen();
  });

  it('opens its web address', async () => {
    const { device } = await renderWithChat({
      conversation: createOwnChat('See https://college.test/aid.'),
    });
    fireEvent.press(await screen.findByRole('link'));
    expect(device.links.openUrl).toHaveBeenCalledWith('https://college.test/aid');
  });

  it('can be copied', async () => {
    const { device } = await renderWithChat();
    fireEvent.press(await screen.findByText('Hello'));
    await pressButton('Copy');
    expect(device.clipboard.writeText).toHaveBeenCalledWith('Hello');
  });

  it('leaves "Message deleted" after its sender deletes it', async () => {
    const conversation = createOwnChat('Oops');
    const handleDeletion = jest.fn();
    const { socket } = await renderWithChat({
      conversation,
      socketHandlers: { 'message:delete': handleDeletion },
    });
    fireEvent.press(await screen.findByText('Oops'));
    await pressButton('Delete');
    await pressButton('Delete message');
    expect(handleDeletion).toHaveBeenCalledWith({ messageId: conversation.lastMessage.id });

    const message = {
      ...conversation.lastMessage,
      body: '',
      deletedAt: '2027-01-08T15:00:00.000Z',
    };
    await receiveMessageEvent(socket, 'message:deleted', message, 2);
    expect(screen.getByText('Message deleted')).toBeOnTheScreen();
  });

  it('can be reported with a reason', async () => {
    const { api } = await renderWithChat({ routes: { 'POST /reports': {} } });
    fireEvent.press(await screen.findByText('Hello'));
    await pressButton('Report');
    fireEvent.press(screen.getByRole('radio', { name: 'Spam or a scam' }));
    await pressButton('Send report');
    expect(api.listRequests('POST /reports')).toMatchObject([
      { body: { messageId: 'message-1', reason: 'spam' } },
    ]);
  });
});

describe('groups', () => {
  const conversation = createConversation({ others: [DANA, OMAR] });
  const leaveRoutes = { [`POST /conversations/${CONVERSATION_ID}/leave`]: null };

  async function leaveGroup() {
    await pressButton('Group details');
    await pressButton('Leave group');
    await pressButton('Leave');
  }

  it('are created from several people and a title', async () => {
    const routes = { 'GET /people': createList([DANA, OMAR]), 'POST /conversations': conversation };
    const { api } = await renderWithChat({ conversation, routes, link: 'messages/new' });
    await pressButton('New group');
    for (const checkbox of screen.getAllByRole('checkbox')) fireEvent.press(checkbox);
    fireEvent.changeText(screen.getByLabelText('Group name'), 'Study group');
    await pressButton('Create');

    expect(await screen.findByText('3 people')).toBeOnTheScreen();
    expect(api.listRequests('POST /conversations')).toMatchObject([
      { body: { title: 'Study group', memberIds: [OMAR.id, DANA.id] } },
    ]);
  });

  it('need at least two other people', async () => {
    const routes = { 'GET /people': createList([DANA, OMAR]) };
    await renderWithChat({ conversation, routes, link: 'messages/new' });
    await pressButton('New group');
    await act(async () => fireEvent.press(screen.getByText('Dana Okafor')));
    await pressButton('Create');
    expect(screen.getByRole('alert')).toHaveTextContent(/Pick two or more people/);
  });

  it('leave the list when the user leaves them', async () => {
    await renderWithChat({ conversation, routes: leaveRoutes });
    await leaveGroup();
    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  });

  describe('that are left with a draft', () => {
    async function leaveWithDraft() {
      const app = await renderWithChat({ conversation, routes: leaveRoutes });
      await typeMessage('Unfinished');
      await leaveGroup();
      await screen.findByText('No conversations yet');
      return app;
    }

    it('offer its text to be copied', async () => {
      const { device } = await leaveWithDraft();
      await pressButton('Copy');
      expect(device.clipboard.writeText).toHaveBeenCalledWith('Unfinished');
    });

    it('drop its text when the user discards it', async () => {
      await leaveWithDraft();
      await pressButton('Discard');
      await act(async () => fireEvent.press(screen.getAllByText('Discard').at(-1)));
      expect(screen.queryByText('Unfinished')).toBeNull();
    });
  });
});

it('replaces the composer after blocking the other person', async () => {
  const { api } = await renderWithChat({ routes: { [`PUT /blocks/${DANA.id}`]: null } });
  await pressButton('Chat details');
  await pressButton('Block Dana Okafor');
  api.routes['GET /blocks'] = createList([DANA]);
  await act(async () => fireEvent.press(screen.getAllByText('Block').at(-1)));
  await pressButton('Go back');

  expect(await screen.findByText('You blocked this person.')).toBeOnTheScreen();
});

it('lets an advisor remove a reported message', async () => {
  const report = {
    id: 'report',
    reason: 'spam',
    message: createMessage(1, 'Buy now'),
    sender: OMAR,
    reporter: null,
  };
  const decideReport = jest.fn(() => null);
  await renderWithChat({
    user: { ...USER, role: 'advisor' },
    link: 'messages',
    routes: { 'GET /reports': createList([report]), 'POST /reports/report/decision': decideReport },
  });
  await pressButton(/Reported messages/);
  await pressButton('Remove');
  await pressButton('Remove message');

  await waitFor(() =>
    expect(decideReport.mock.calls).toMatchObject([[{ body: { status: 'removed' } }]])
  );
});
