import { REQUEST_TIMEOUT_MS } from './http.js';

const HANDSHAKE_RETRY_DELAY_MS = 3000;
const MAX_RECONNECTION_DELAY_MS = 10_000;

/** Owns the app's one socket. `onStatusChange` receives 'connecting', 'connected' or 'closed'. */
export function createSocketClient({ serverUrl, http, createSocket, onStatusChange }) {
  let handshakeToken = null;
  let isStarted = false;
  let retryTimer = null;

  const socket = createSocket(serverUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth(sendAuth) {
      handshakeToken = http.getAccessToken();
      sendAuth({ token: handshakeToken });
    },
  });

  function connectIfStarted() {
    clearTimeout(retryTimer);
    if (isStarted) socket.connect();
  }

  function scheduleRetry() {
    if (isStarted) retryTimer = setTimeout(connectIfStarted, HANDSHAKE_RETRY_DELAY_MS);
  }

  socket.on('connect', () => onStatusChange('connected'));

  // Socket.IO retries transport failures itself, but not a disconnect or a refusal by the server.
  socket.on('disconnect', () => {
    onStatusChange(isStarted ? 'connecting' : 'closed');
    if (!socket.active) connectIfStarted();
  });
  socket.on('connect_error', (error) => {
    if (socket.active) return;
    if (error.data?.code === 'unauthorized') {
      http.refreshAccessToken(handshakeToken).then(connectIfStarted, scheduleRetry);
    } else {
      scheduleRetry();
    }
  });

  return {
    start() {
      if (isStarted) return;
      isStarted = true;
      onStatusChange('connecting');
      connectIfStarted();
    },

    stop() {
      isStarted = false;
      clearTimeout(retryTimer);
      socket.disconnect();
      onStatusChange('closed');
    },

    /** Listens to a server event, or to 'connect' or 'disconnect'. Returns the unsubscribe function. */
    subscribe(eventName, listener) {
      socket.on(eventName, listener);
      return () => {
        socket.off(eventName, listener);
      };
    },

    /** Resolves with the acknowledgement, or rejects with `{ code }`. Nothing is buffered offline. */
    async request(eventName, payload = {}) {
      if (!socket.connected) throw { code: 'network' };
      const acknowledgement = await socket
        .timeout(REQUEST_TIMEOUT_MS)
        .emitWithAck(eventName, payload)
        .catch(() => ({ error: { code: socket.connected ? 'timeout' : 'network' } }));
      if (acknowledgement.error) throw acknowledgement.error;
      return acknowledgement;
    },
  };
}
