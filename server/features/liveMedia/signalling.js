import { randomUUID } from 'node:crypto';
import { createUnavailableError } from '../../media/pendingRequests.js';
import { createNotFoundError, requireFound } from '../../platform/errors.js';
import { defineRateLimit } from '../../platform/rateLimits/limits.js';
import { acquireLease, findLeaseHolder } from './leases.js';
import { startLocalRooms } from './localRooms.js';
import { startRelay } from './relay.js';

const connectLimit = defineRateLimit({
  name: 'media_connect',
  maxCount: 30,
  windowSeconds: 60,
  storage: 'memory',
});

/** Connects this server's sockets to whichever server holds their room's lease. */
export function startSignalling(context, listMembers) {
  const serverId = randomUUID();
  const localRooms = startLocalRooms(context, { serverId, listMembers });
  const relay = startRelay(context, { serverId, runLocalCommand: localRooms.runCommand });
  const connectionsBySocket = new WeakMap();

  async function closeConnection(socket) {
    const connection = connectionsBySocket.get(socket);
    if (!connection) return;
    connectionsBySocket.delete(socket);
    const { holderId, ...parameters } = connection;
    // If the holder is unreachable, its member refresh or the ICE timeout drops the peer.
    await relay.runCommand(holderId, 'leave', parameters).catch(() => {});
  }

  const ownsConnection = (socket, connectionId) =>
    connectionsBySocket.get(socket)?.connectionId === connectionId;

  // ICE takes 30 seconds to notice that a client has gone.
  context.io.on('connection', (socket) => socket.on('disconnect', () => closeConnection(socket)));

  return {
    async connectPeer(socket, { liveRoomId }) {
      await connectLimit.consume(context, socket.data.userId);
      const members = await listMembers(context, liveRoomId);
      const { socketId } = requireFound(members.find((member) => member.socketId === socket.id));
      if (relay.isStopped()) throw createUnavailableError();
      const holderId = await acquireLease(context, liveRoomId, serverId);
      const connectionId = randomUUID();
      const sdp = await relay.runCommand(holderId, 'join', { liveRoomId, socketId, connectionId });
      // Not awaited, because the previous connection's server may have crashed.
      closeConnection(socket);
      connectionsBySocket.set(socket, { holderId, liveRoomId, connectionId });
      if (socket.disconnected) await closeConnection(socket);
      return { connectionId, sdp };
    },

    async runPeerCommand(socket, command, input) {
      if (!ownsConnection(socket, input.connectionId)) throw createNotFoundError();
      const { holderId, liveRoomId } = connectionsBySocket.get(socket);
      await relay.runCommand(holderId, command, { ...input, liveRoomId });
    },

    async disconnectPeer(socket, { connectionId }) {
      if (ownsConnection(socket, connectionId)) await closeConnection(socket);
    },

    async refreshRoom(liveRoomId) {
      const holderId = localRooms.holdsRoom(liveRoomId)
        ? serverId
        : await findLeaseHolder(context, liveRoomId);
      if (holderId) await relay.runCommand(holderId, 'refresh', { liveRoomId });
    },

    async stop() {
      relay.stop();
      await localRooms.stop();
    },
  };
}
