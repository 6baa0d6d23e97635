import { Server } from 'socket.io';
import { toApiError } from '../errors.js';
import { assertRole } from '../http/access.js';
import { MAX_JSON_BYTES } from '../http/errorHandler.js';
import { parseInput } from '../http/input.js';
import { defineRateLimit } from '../rateLimits/limits.js';
import { attachPostgresAdapter } from './adapter.js';
import { getRoleRoom, getSessionRoom, getUserRoom } from './emit.js';

const eventLimit = defineRateLimit({
  name: 'socket_event',
  maxCount: 1000,
  windowSeconds: 10,
  storage: 'memory',
});

// Without it, opening more sockets would multiply the limit above.
const handshakeLimit = defineRateLimit({
  name: 'socket_handshake',
  maxCount: 120,
  windowSeconds: 60,
  storage: 'memory',
});

export function createSocketServer({ pool, logger }) {
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_JSON_BYTES,
  });
  attachPostgresAdapter(io, { pool, logger });
  return io;
}

/** Returns every feature's `socketEvents`: `{ name, roles, schema, handle(context, socket, input) }`. */
export function listSocketEvents(features) {
  const socketEvents = features.flatMap((feature) => feature.socketEvents ?? []);
  const undeclaredEvent = socketEvents.find(({ roles, schema }) => !roles || !schema);
  if (undeclaredEvent) {
    throw new Error(`Socket event ${undeclaredEvent.name} must declare roles and schema.`);
  }
  return socketEvents;
}

/** Returns the acknowledgement: the handler's result, or `{ error }`. */
async function runSocketEvent(context, socket, { roles, schema, handle }, payload) {
  try {
    await eventLimit.consume(context, socket.id);
    assertRole(socket.data, roles);
    return (await handle(context, socket, parseInput(schema, payload ?? {}))) ?? {};
  } catch (error) {
    return { error: toApiError(error, context.logger).toJSON() };
  }
}

/** Authenticates each handshake, setting `socket.data` to `{ userId, role, sessionId }`. */
export function registerSocketHandlers(context, authenticateToken) {
  const socketEvents = listSocketEvents(context.features);

  context.io.use(async (socket, next) => {
    try {
      const { user, sessionId } = await authenticateToken(socket.handshake.auth.token);
      await handshakeLimit.consume(context, user.id);
      socket.data = { userId: user.id, role: user.role, sessionId };
      next();
    } catch (error) {
      const apiError = toApiError(error, context.logger);
      next(Object.assign(new Error(apiError.message), { data: apiError.toJSON() }));
    }
  });

  context.io.on('connection', (socket) => {
    const { userId, role, sessionId } = socket.data;
    socket.join([getUserRoom(userId), getRoleRoom(role), getSessionRoom(sessionId)]);
    for (const socketEvent of socketEvents) {
      socket.on(socketEvent.name, async (...args) => {
        const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : null;
        const acknowledgement = await runSocketEvent(context, socket, socketEvent, args[0]);
        acknowledge?.(acknowledgement);
      });
    }
  });
}
