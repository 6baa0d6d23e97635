import { emitToRooms } from '../../platform/realtime/emit.js';

/** Like emitToRooms, but sockets on this server cost no round trip through PostgreSQL. */
export function emitToSockets(context, socketIds, eventName, payload) {
  const { io } = context;
  const localIds = socketIds.filter((socketId) => io.sockets.sockets.has(socketId));
  const remoteIds = socketIds.filter((socketId) => !io.sockets.sockets.has(socketId));
  emitToRooms({ ...context, io: io.local }, localIds, eventName, payload);
  emitToRooms(context, remoteIds, eventName, payload);
}
