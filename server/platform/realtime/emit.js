import { runAfterCommit } from '../database/transaction.js';

export const getUserRoom = (userId) => `user:${userId}`;
export const getRoleRoom = (role) => `role:${role}`;
export const getSessionRoom = (sessionId) => `session:${sessionId}`;

/** Emits to the sockets in `rooms`, on every server, after the current transaction commits. */
export function emitToRooms(context, rooms, eventName, payload) {
  // Socket.IO treats an empty room list as a broadcast to every socket.
  if (rooms.length === 0) return;
  runAfterCommit(context, () => context.io.to(rooms).emit(eventName, payload));
}

/** Tells the apps in `rooms` to refetch the queries that provide `tags`. */
export const emitInvalidation = (context, rooms, tags) =>
  emitToRooms(context, rooms, 'cache:invalidate', { tags });

export function disconnectRooms(context, rooms) {
  if (rooms.length === 0) return;
  runAfterCommit(context, () => context.io.in(rooms).disconnectSockets(true));
}
