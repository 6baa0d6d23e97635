import { createUnavailableError } from '../../media/pendingRequests.js';
import { createSupervisor } from '../../media/supervisor.js';
import { coalesceRuns } from './coalesceRuns.js';
import { emitToSockets } from './emitToSockets.js';
import { acquireLease, releaseLeases, renewLeases } from './leases.js';

const RENEWAL_INTERVAL_MS = 2000;

/** The rooms whose lease this server holds, and the process that forwards their media. */
export function startLocalRooms(context, { serverId, listMembers }) {
  const { config, logger } = context;
  const refreshersByRoomId = new Map();
  const socketIdsByConnectionId = new Map();
  const supervisor = createSupervisor({
    endpoint: { address: config.mediaAddress, port: config.mediaPort },
    logger,
    onEvent: handleEvent,
    onExit: closeConnections,
  });

  function handleEvent({ socketIds, eventName, payload }) {
    if (eventName === 'media:closed') socketIdsByConnectionId.delete(payload.connectionId);
    emitToSockets(context, socketIds, eventName, payload);
  }

  function closeConnections() {
    for (const [connectionId, socketId] of socketIdsByConnectionId) {
      handleEvent({ socketIds: [socketId], eventName: 'media:closed', payload: { connectionId } });
    }
  }

  async function routeRoom(liveRoomId) {
    const members = await listMembers(context, liveRoomId);
    const isHeld = refreshersByRoomId.has(liveRoomId);
    await supervisor.runCommand('route', { liveRoomId, members: isHeld ? members : [] });
    return members;
  }

  async function refreshRoom({ liveRoomId }) {
    await refreshersByRoomId.get(liveRoomId)?.();
  }

  async function joinRoom({ liveRoomId, socketId, connectionId }) {
    const holderId = await acquireLease(context, liveRoomId, serverId);
    if (holderId !== serverId) throw createUnavailableError();
    if (!refreshersByRoomId.has(liveRoomId)) {
      const refresh = coalesceRuns(() => routeRoom(liveRoomId));
      refreshersByRoomId.set(liveRoomId, refresh);
    }
    await refreshRoom({ liveRoomId });
    const sdp = await supervisor.runCommand('join', { liveRoomId, socketId, connectionId });
    socketIdsByConnectionId.set(connectionId, socketId);
    return sdp;
  }

  // The refresh repairs a lost notification, and is also the media process's health check.
  async function maintainRoom(liveRoomId, isHeld) {
    const members = isHeld ? await refreshersByRoomId.get(liveRoomId)?.() : [];
    if (members?.length > 0 || !refreshersByRoomId.delete(liveRoomId)) return;
    await supervisor.runCommand('route', { liveRoomId, members: [] });
  }

  async function renewRooms() {
    const liveRoomIds = [...refreshersByRoomId.keys()];
    if (liveRoomIds.length === 0) return;
    const heldRoomIds = await renewLeases(context, liveRoomIds, serverId);
    for (const liveRoomId of liveRoomIds) {
      await maintainRoom(liveRoomId, heldRoomIds.includes(liveRoomId)).catch(logLeaseError);
    }
  }

  const logLeaseError = (error) => logger.warn({ error }, 'Media lease update failed');
  const requestRenewal = coalesceRuns(() => renewRooms().catch(logLeaseError));
  const renewalTimer = setInterval(requestRenewal, RENEWAL_INTERVAL_MS);

  return {
    runCommand(command, parameters) {
      if (command === 'join') return joinRoom(parameters);
      if (command === 'refresh') return refreshRoom(parameters);
      return supervisor.runCommand(command, parameters);
    },

    holdsRoom: (liveRoomId) => refreshersByRoomId.has(liveRoomId),

    async stop() {
      clearInterval(renewalTimer);
      // Released before the clients are told, so that another server can take over at once.
      if (refreshersByRoomId.size > 0) await releaseLeases(context, serverId).catch(logLeaseError);
      refreshersByRoomId.clear();
      await requestRenewal();
      await supervisor.close();
    },
  };
}
