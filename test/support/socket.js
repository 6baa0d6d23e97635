import { io } from 'socket.io-client';

export const waitForEvent = (socket, eventName) =>
  new Promise((resolve) => socket.once(eventName, resolve));

/** Resolves with a connected socket that does not reconnect, or rejects if the handshake is refused. */
export async function connectSocket(server, user) {
  const auth = { token: await user.getAccessToken() };
  const socket = io(server.url, {
    auth,
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}
