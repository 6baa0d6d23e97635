import { createMediaSession } from '../../../src/network/media/session.js';
import { createSocketClient } from '../../../src/network/socket.js';
import { createTestDevice } from '../support/device/index.jsx';
import { MEDIA_CONNECTION_ID, MEDIA_SOCKET_HANDLERS } from '../support/device/media.js';
import { createFakeSocket } from '../support/fakeSocket.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

function createSession() {
  const device = createTestDevice();
  const server = createFakeSocket({ ...MEDIA_SOCKET_HANDLERS, 'media:subscribe': jest.fn() });
  const socket = createSocketClient({ createSocket: () => server, onStatusChange: () => {} });
  socket.start();
  const session = createMediaSession({ device, socket });
  session.setInputOn('camera', true);
  session.setInputOn('microphone', true);
  const getPeerConnection = () => device.media.peerConnections.at(-1);
  return {
    device,
    server,
    socket,
    session,
    getPeerConnection,
    listCapturedKinds: () => device.media.listLiveTracks().map(({ kind }) => kind),
    listSentKinds: () =>
      getPeerConnection()
        .getTransceivers()
        .flatMap(({ sender }) => sender.track?.kind ?? []),
    sendEvent: (eventName, payload) =>
      server.receiveEvent(eventName, { connectionId: MEDIA_CONNECTION_ID, ...payload }),
  };
}

async function connectSession({ isUdpBlocked = false } = {}) {
  const fixture = createSession();
  fixture.device.media.isUdpBlocked = isUdpBlocked;
  await fixture.session.startCapture();
  fixture.session.connect('room');
  await advanceTime();
  return fixture;
}

describe('capture', () => {
  test('a denied camera leaves the microphone working', async () => {
    const { device, session } = createSession();
    device.permissions.request.mockImplementation(async (name) => name !== 'camera');
    await session.startCapture();
    expect(session.getState()).toMatchObject({
      cameraError: 'denied',
      isCameraOn: false,
      microphoneError: null,
      isMicOn: true,
    });
  });

  test('a camera allowed in Settings opens on the recheck', async () => {
    const { device, session } = createSession();
    device.permissions.request.mockResolvedValue(false);
    await session.startCapture();
    await session.recheckInputs();
    expect(session.getState().localStream).not.toBeNull();
  });

  test('a camera that cannot be opened is unavailable', async () => {
    const { device, session } = createSession();
    device.media.openStream.mockRejectedValueOnce({ name: 'NotReadableError' });
    await session.startCapture();
    expect(session.getState().cameraError).toBe('unavailable');
  });

  test('a camera that another app takes becomes unavailable', async () => {
    const { session } = await connectSession();
    session.getState().localStream.getTracks()[0].emitEvent('ended');
    expect(session.getState()).toMatchObject({ cameraError: 'unavailable', localStream: null });
  });

  test('turning the camera off releases it', async () => {
    const { session, listCapturedKinds } = await connectSession();
    await session.setInputOn('camera', false);
    expect(listCapturedKinds()).toEqual(['audio']);
  });

  test('muting stops sending before the microphone has closed', async () => {
    const { session, listSentKinds } = await connectSession();
    session.setInputOn('microphone', false);
    expect(listSentKinds()).toEqual(['video']);
  });

  test('flipping selects the back camera', async () => {
    const { device, session } = await connectSession();
    await session.flipCamera();
    expect(device.media.switchCamera).toHaveBeenCalledWith(expect.anything(), 'back');
    expect(session.getState().isFrontCamera).toBe(false);
  });

  test('closing releases the camera, the microphone and audio routing', async () => {
    const { device, session, listCapturedKinds } = await connectSession();
    await session.close();
    expect(listCapturedKinds()).toEqual([]);
    expect(device.media.startAudioRouting.mock.results[0].value.stop).toHaveBeenCalled();
  });

  test('closing while the camera is opening leaves nothing captured', async () => {
    const { device, session, listCapturedKinds } = createSession();
    const openStream = device.media.openStream.getMockImplementation();
    device.media.openStream.mockImplementationOnce((kind) => {
      session.close();
      return openStream(kind);
    });
    await session.startCapture();
    expect(listCapturedKinds()).toEqual([]);
  });
});

describe('connection', () => {
  test('slot events that arrive out of order leave the newest', async () => {
    const { session, sendEvent } = await connectSession();
    sendEvent('media:slots', { revision: 2, videoUserIds: [null, 'ben'] });
    sendEvent('media:slots', { revision: 1, videoUserIds: ['ana'] });
    expect(session.getState().videoStreams).toEqual({ ben: { id: 'v1' } });
  });

  test('a connection that the server closed is replaced', async () => {
    const { session, sendEvent } = await connectSession();
    sendEvent('media:closed');
    expect(session.getState().connectionStatus).toBe('reconnecting');
    await advanceTime(500);
    expect(session.getState().connectionStatus).toBe('connected');
  });

  test('a replacement connection is still muted', async () => {
    const { session, sendEvent, listSentKinds } = await connectSession();
    await session.setInputOn('microphone', false);
    sendEvent('media:closed');
    await advanceTime(500);
    expect(listSentKinds()).toEqual(['video']);
  });

  test('a replacement connection subscribes to the same people', async () => {
    const { server, session, sendEvent } = await connectSession();
    session.setVisibleUserIds(['ana']);
    sendEvent('media:closed');
    server.handlers['media:subscribe'].mockClear();
    await advanceTime(500);
    expect(server.handlers['media:subscribe'].mock.calls[0][0].userIds).toEqual(['ana']);
  });

  test('a short interruption keeps the connection', async () => {
    const { device, getPeerConnection } = await connectSession();
    getPeerConnection().setConnectionState('disconnected');
    await advanceTime(2000);
    getPeerConnection().setConnectionState('connected');
    await advanceTime(20_000);
    expect(device.media.peerConnections).toHaveLength(1);
  });

  test('a long interruption replaces the connection', async () => {
    const { device, getPeerConnection } = await connectSession();
    getPeerConnection().setConnectionState('disconnected');
    await advanceTime(4000);
    const states = device.media.peerConnections.map(({ connectionState }) => connectionState);
    expect(states).toEqual(['closed', 'connected']);
  });

  test('after the socket drops, the session waits for the room to be joined again', async () => {
    const { socket, session } = await connectSession();
    socket.stop();
    socket.start();
    await advanceTime(20_000);
    expect(session.getState().connectionStatus).toBe('reconnecting');
    session.connect('room');
    await advanceTime();
    expect(session.getState().connectionStatus).toBe('connected');
  });

  test('a network that drops UDP is reported as blocked', async () => {
    const { session } = await connectSession({ isUdpBlocked: true });
    await advanceTime(10_000);
    expect(session.getState().connectionStatus).toBe('blocked');
  });

  test('a blocked session connects once UDP gets through', async () => {
    const { device, session } = await connectSession({ isUdpBlocked: true });
    await advanceTime(60_000);
    device.media.isUdpBlocked = false;
    await advanceTime(25_000);
    expect(session.getState().connectionStatus).toBe('connected');
  });

  test('closing cancels a pending retry', async () => {
    const { device, session, sendEvent } = await connectSession();
    sendEvent('media:closed');
    await session.close();
    await advanceTime(20_000);
    expect(device.media.peerConnections).toHaveLength(1);
  });
});
