import { MAX_MEDIA_PEERS } from '@larkway/domain/media';
import { ApiError, requireFound } from '../platform/errors.js';
import { createGroup } from './group.js';
import { createPeer } from './peer.js';

/** One live room's peers. `emitEvent(socketIds, eventName, payload)` sends an event to clients. */
export function createRoom({ createTransport, getTime, emitEvent }) {
  const peersBySocketId = new Map();
  const groupsByBreakoutRoomId = new Map();
  let members = [];

  const findMember = (socketId) => members.find((member) => member.socketId === socketId);

  function emitSpeakers(peers, userIds) {
    const socketIds = peers.map(({ socketId }) => socketId);
    emitEvent(socketIds, 'media:speakers', { userIds });
  }

  function routeMedia() {
    const participants = members
      .map((member) => ({ ...member, peer: peersBySocketId.get(member.socketId) }))
      .filter(({ peer }) => peer?.isOpen());
    for (const { breakoutRoomId } of participants) {
      if (groupsByBreakoutRoomId.has(breakoutRoomId)) continue;
      groupsByBreakoutRoomId.set(breakoutRoomId, createGroup({ onSpeakersChange: emitSpeakers }));
    }
    for (const [id, group] of groupsByBreakoutRoomId) {
      const groupParticipants = participants.filter(({ breakoutRoomId }) => breakoutRoomId === id);
      group.setParticipants(groupParticipants, getTime());
      if (groupParticipants.length === 0) groupsByBreakoutRoomId.delete(id);
    }
  }

  function closePeers(shouldClose) {
    for (const peer of [...peersBySocketId.values()].filter(shouldClose)) {
      peersBySocketId.delete(peer.socketId);
      peer.close();
      emitEvent([peer.socketId], 'media:closed', { connectionId: peer.connectionId });
    }
    routeMedia();
  }

  const removePeer = (connectionId) => closePeers((peer) => peer.connectionId === connectionId);

  return {
    removePeer,

    getPeer: (connectionId) =>
      requireFound(
        [...peersBySocketId.values()].find((peer) => peer.connectionId === connectionId)
      ),

    setMembers(nextMembers) {
      members = nextMembers;
      closePeers(({ socketId }) => !findMember(socketId));
    },

    /** Adds a peer for a member's socket, replacing the socket's previous peer. */
    addPeer({ socketId, connectionId }) {
      const { userId } = requireFound(findMember(socketId));
      closePeers((peer) => peer.socketId === socketId);
      if (peersBySocketId.size >= MAX_MEDIA_PEERS) {
        throw new ApiError(409, 'room_full', `A room has at most ${MAX_MEDIA_PEERS} connections.`);
      }
      const peer = createPeer({
        identity: { userId, socketId, connectionId },
        createTransport,
        getTime,
        listeners: {
          onRouteChange: routeMedia,
          onSlotsChange: (slots) =>
            emitEvent([socketId], 'media:slots', { connectionId, ...slots }),
          onClose: () => removePeer(connectionId),
        },
      });
      peersBySocketId.set(socketId, peer);
      return peer;
    },

    runTimers(now) {
      for (const peer of peersBySocketId.values()) {
        if (peer.isOpen()) peer.runTimers(now);
        if (peer.hasTimedOut(now)) removePeer(peer.connectionId);
      }
      for (const group of groupsByBreakoutRoomId.values()) group.updateSpeakers(now);
    },
  };
}
