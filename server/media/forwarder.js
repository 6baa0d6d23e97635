import { requireFound } from '../platform/errors.js';
import { createRoom } from './room.js';

/** The selective forwarding unit. `commands` is its whole interface to the server. */
export function createForwarder({ createTransport, getTime, onEvent }) {
  const rooms = new Map();
  let revision = 0;

  // Events relayed between servers can be reordered, so clients keep the highest revision.
  function emitEvent(socketIds, eventName, payload) {
    revision += 1;
    onEvent({ socketIds, eventName, payload: { ...payload, revision } });
  }

  const getRoom = (liveRoomId) => requireFound(rooms.get(liveRoomId));

  const commands = {
    /** Replaces the room's members. An empty list closes the room. */
    route({ liveRoomId, members }) {
      const room = rooms.get(liveRoomId) ?? createRoom({ createTransport, getTime, emitEvent });
      room.setMembers(members);
      if (members.length > 0) rooms.set(liveRoomId, room);
      else rooms.delete(liveRoomId);
    },

    /** Returns the SDP offer. */
    join({ liveRoomId, socketId, connectionId }) {
      return getRoom(liveRoomId).addPeer({ socketId, connectionId }).createOffer();
    },

    answer({ liveRoomId, connectionId, sdp }) {
      getRoom(liveRoomId).getPeer(connectionId).acceptAnswer(sdp);
    },

    subscribe({ liveRoomId, connectionId, ...subscription }) {
      getRoom(liveRoomId).getPeer(connectionId).setSubscription(subscription);
    },

    leave({ liveRoomId, connectionId }) {
      rooms.get(liveRoomId)?.removePeer(connectionId);
    },
  };

  return {
    commands,
    runTimers: () => rooms.forEach((room) => room.runTimers(getTime())),
    close: () => rooms.forEach((room) => room.setMembers([])),
  };
}
