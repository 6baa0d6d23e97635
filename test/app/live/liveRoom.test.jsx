import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createTestDevice } from '../support/device/index.jsx';
import { MEDIA_SOCKET_HANDLERS } from '../support/device/media.js';
import { renderApp } from '../support/renderApp.jsx';
import {
  CLASSMATE,
  createLobby,
  createMessage,
  createRoomState,
  HOST,
  LIVE_ROOM_ID as liveRoomId,
  STUDENT,
} from './records.js';

const LINK_FAILED_TEXT = /no app/i;

const advanceTime = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function runAndSettle(action) {
  act(() => void action());
  await advanceTime();
}

const pressText = (text) => runAndSettle(() => fireEvent.press(screen.getByText(text)));
const pressLabel = (label) => runAndSettle(() => fireEvent.press(screen.getByLabelText(label)));

const setAppState = (appState) =>
  runAndSettle(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState))
  );

async function reconnect(device) {
  await runAndSettle(() => device.connectivity.emit(false));
  await runAndSettle(() => device.connectivity.emit(true));
}

const closeRoom = (socket, reason) =>
  runAndSettle(() => socket.receiveEvent('room:closed', { liveRoomId, reason }));

async function openLobby({ user = STUDENT, lobby = createLobby(), device } = {}) {
  AppState.addEventListener.mockClear();
  const handlers = {
    ...MEDIA_SOCKET_HANDLERS,
    'room:join': jest.fn(({ isMicOn }) => ({
      room: createRoomState({ isMicOn }),
      polls: [],
      messages: [],
    })),
    'room:leave': jest.fn(),
    'room:end': jest.fn(),
    'room:devices': jest.fn(),
    'hand:raise': jest.fn(),
    'chat:send': jest.fn(() => ({ message: createMessage(11) })),
    'breakout:create': jest.fn(),
  };
  const app = await renderApp({
    user,
    device,
    link: `live/${liveRoomId}`,
    routes: { [`GET /live-rooms/${liveRoomId}`]: lobby },
    socketHandlers: handlers,
  });
  await screen.findByTestId('live-join');
  await advanceTime();
  return { ...app, handlers };
}

async function enterRoom(options) {
  const app = await openLobby(options);
  await pressText('Join class');
  return app;
}

test('Join is disabled, with a countdown, until ten minutes before the start', async () => {
  await openLobby({ lobby: createLobby({ status: 'scheduled', startAt: '2027-01-08T15:10:08Z' }) });
  expect(screen.getByText(/^You can join in 0:0\d$/)).toBeOnTheScreen();
  expect(screen.getByTestId('live-join')).toBeDisabled();
  await advanceTime(9000);
  expect(screen.getByTestId('live-join')).toBeEnabled();
});

test("Pip's tip for the lobby returns from the help icon", async () => {
  await openLobby();
  await pressText('Got it');
  expect(screen.queryByText('Only you can see this preview')).not.toBeOnTheScreen();
  await pressLabel('Help');
  expect(screen.getByText('Only you can see this preview')).toBeOnTheScreen();
});

test('with both permissions denied, the lobby explains and lets the user in without', async () => {
  const device = createTestDevice();
  device.permissions.request.mockResolvedValue(false);
  const { handlers } = await openLobby({ device });
  expect(screen.getByText(/allow the camera and microphone/)).toBeOnTheScreen();
  await pressText('Join class');
  expect(handlers['room:join']).toHaveBeenCalledWith({
    liveRoomId,
    isMicOn: false,
    isCameraOn: false,
  });
});

test('a permission granted in Settings takes effect on return', async () => {
  const device = createTestDevice();
  device.permissions.request.mockResolvedValue(false);
  await openLobby({ device });
  await setAppState('background');
  await setAppState('active');
  expect(screen.getByTestId('live-preview')).toBeOnTheScreen();
});

test('offline, the lobby says so and Join is disabled', async () => {
  const { device } = await openLobby();
  await runAndSettle(() => device.connectivity.emit(false));
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText("You can join once you're back online.")).toBeOnTheScreen();
  expect(screen.getByTestId('live-join')).toBeDisabled();
});

test('leaving tells the server and releases the camera and microphone', async () => {
  const { device, handlers } = await enterRoom();
  await pressText('Unmute');
  expect(device.media.listLiveTracks()).toHaveLength(2);
  await pressText('Leave');
  expect(handlers['room:leave']).toHaveBeenCalledTimes(1);
  expect(device.media.listLiveTracks()).toEqual([]);
});

test('a camera that was denied on joining stays off once it is allowed', async () => {
  const device = createTestDevice();
  device.permissions.request.mockResolvedValue(false);
  await enterRoom({ device });
  await setAppState('background');
  await setAppState('active');
  expect(device.media.openStream).not.toHaveBeenCalled();
});

test('a camera that another app took during class stays off once it is free', async () => {
  const { device } = await enterRoom();
  await runAndSettle(() => device.media.listLiveTracks()[0].emitEvent('ended'));
  await setAppState('background');
  await setAppState('active');
  expect(device.media.listLiveTracks()).toEqual([]);
});

test('returning to the app after the class has ended opens no camera', async () => {
  const device = createTestDevice();
  device.permissions.request.mockImplementation(async (name) => name === 'camera');
  const { socket } = await enterRoom({ device });
  await closeRoom(socket, 'ended');
  await setAppState('background');
  await setAppState('active');
  expect(device.media.listLiveTracks()).toEqual([]);
});

test('nothing is captured while another screen covers the room', async () => {
  const { device, handlers } = await enterRoom();
  await pressText('Unmute');
  await runAndSettle(() => device.links.emit('larkway://settings'));
  expect(device.media.listLiveTracks()).toEqual([]);
  expect(handlers['room:leave']).not.toHaveBeenCalled();
});

test('a phone that another device replaced leads back to the lobby', async () => {
  const { socket } = await enterRoom();
  await closeRoom(socket, 'replaced');
  await pressText('Join again');
  expect(screen.getByTestId('live-preview')).toBeOnTheScreen();
});

test('a link to a tab asks before it leaves the room', async () => {
  const { device, handlers } = await enterRoom();
  await runAndSettle(() => device.links.emit('larkway://calendar'));
  expect(screen.getByText('Leave the room?')).toBeOnTheScreen();
  expect(handlers['room:leave']).not.toHaveBeenCalled();
});

test('flipping switches to the back camera', async () => {
  const { device } = await enterRoom();
  await pressLabel('Flip camera');
  expect(device.media.switchCamera).toHaveBeenCalledWith(expect.anything(), 'back');
});

test('the microphone is reported as off while the app is in the background', async () => {
  const { handlers } = await enterRoom();
  await pressText('Unmute');
  await setAppState('background');
  await setAppState('active');
  const micChanges = handlers['room:devices'].mock.calls.flatMap(([{ isMicOn }]) => isMicOn ?? []);
  expect(micChanges).toEqual([true, false, true]);
});

test('a mute that was missed while disconnected turns the microphone off', async () => {
  const { device, handlers } = await enterRoom();
  await pressText('Unmute');
  handlers['room:join'].mockReturnValue({
    room: createRoomState({ version: 12, isMicOn: false }),
    polls: [],
    messages: [],
  });
  await reconnect(device);
  expect(screen.getByText('Unmute')).toBeOnTheScreen();
});

test('a class that ended while the user was disconnected says so', async () => {
  const { device, handlers } = await enterRoom();
  handlers['room:join'].mockReturnValue({ error: { code: 'room_ended' } });
  await reconnect(device);
  expect(screen.getByText(/has ended/)).toBeOnTheScreen();
  expect(device.media.listLiveTracks()).toEqual([]);
});

test('on a network that blocks media, the room says so and a hand can be raised', async () => {
  const device = createTestDevice();
  device.media.isUdpBlocked = true;
  const { handlers } = await enterRoom({ device });
  await advanceTime(30_000);
  expect(screen.getByText(/This network blocks sound and video/)).toBeOnTheScreen();
  await pressText('Raise hand');
  expect(handlers['hand:raise']).toHaveBeenCalled();
});

test("a raised hand shows the user's position in the queue", async () => {
  const { socket } = await enterRoom();
  const room = createRoomState({ version: 11, handQueue: [CLASSMATE.id, STUDENT.id] });
  await runAndSettle(() => socket.receiveEvent('room:state', room));
  expect(screen.getByText(/You're number 2 in line/)).toBeOnTheScreen();
});

test('a message that fails keeps its text, and is sent again under the same id', async () => {
  const { handlers } = await enterRoom();
  handlers['chat:send'].mockReturnValueOnce({ error: { code: 'timeout' } });
  await pressText('Chat');
  fireEvent.changeText(screen.getByLabelText('Message this room'), 'Is it two?');
  await pressLabel('Send');
  await pressLabel('Send');
  const [[firstAttempt], [secondAttempt]] = handlers['chat:send'].mock.calls;
  expect(secondAttempt).toEqual({ ...firstAttempt, body: 'Is it two?' });
  expect(screen.getByLabelText('Message this room')).toHaveDisplayValue('');
});

test('an announcement that was read in the chat needs no dismissal', async () => {
  const { socket } = await enterRoom();
  const message = { ...createMessage(11), isAnnouncement: true };
  await runAndSettle(() => socket.receiveEvent('chat:message', message));
  expect(screen.getByText(/Message 11/)).toBeOnTheScreen();
  await pressText('Chat');
  await pressLabel('Close');
  expect(screen.queryByText(/Message 11/)).not.toBeOnTheScreen();
});

test('opening a panel hides the toast that would cover its button', async () => {
  const { device, socket } = await enterRoom({ user: HOST });
  const body = 'https://college.test/notes';
  device.links.openUrl.mockRejectedValue(new Error('No app handles the URL.'));
  await runAndSettle(() => socket.receiveEvent('chat:message', { ...createMessage(11), body }));
  await pressText('Chat');
  await pressText(body);
  expect(screen.getByText(LINK_FAILED_TEXT)).toBeOnTheScreen();
  await pressLabel('Polls');
  expect(screen.queryByText(LINK_FAILED_TEXT)).not.toBeOnTheScreen();
});

test('a half-written poll outlasts its panel', async () => {
  await enterRoom({ user: HOST });
  await pressLabel('Polls');
  await pressText('Create poll');
  fireEvent.changeText(screen.getByLabelText('Option 2'), 'Three');
  await pressLabel('Close');
  await pressLabel('Polls');
  await pressText('Create poll');
  expect(screen.getByLabelText('Option 2')).toHaveDisplayValue('Three');
});

test('the host assigns breakout rooms by hand', async () => {
  const { handlers } = await enterRoom({ user: HOST });
  await pressText('Breakouts');
  await pressLabel('More rooms');
  await pressText('Assign manually');
  await pressText('Room 3');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Theo Brandt' }));
  await pressText('Create breakout rooms');
  expect(handlers['breakout:create']).toHaveBeenCalledWith({
    liveRoomId,
    roomCount: 3,
    mode: 'manual',
    assignments: [{ userId: CLASSMATE.id, roomNumber: 3 }],
  });
});

test('the host can leave without ending the class', async () => {
  const { handlers } = await enterRoom({ user: HOST });
  await pressText('Leave');
  await pressText('Leave and keep it open');
  expect(handlers['room:leave']).toHaveBeenCalled();
  expect(handlers['room:end']).not.toHaveBeenCalled();
});
