import { VIDEO_SLOT_COUNT } from '@larkway/domain/media';
import { openPeer } from './peer.js';

const MIN_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 8000;

const NO_MEDIA = { videoStreams: {}, speakerIds: [], isVideoLimited: false };

/** Keeps a connection to one room's media, replacing it whenever it fails. */
export function createConnection({ device, socket, onChange }) {
  let state = { connectionStatus: 'idle', ...NO_MEDIA };
  let liveRoomId = null;
  let tracks = { microphone: null, camera: null };
  let userIds = [];
  let peer = null;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer = null;
  let unsubscribeFromSocket = null;

  function updateState(changes) {
    state = { ...state, ...changes };
    onChange();
  }

  function startPeer() {
    clearTimeout(retryTimer);
    const listeners = {
      onConnected: handleConnected,
      onMediaChange: updateState,
      onFailure: handleFailure,
    };
    peer = openPeer({ device, socket, liveRoomId, tracks, userIds, listeners });
  }

  function closePeer(connectionStatus) {
    clearTimeout(retryTimer);
    peer?.close();
    peer = null;
    updateState({ connectionStatus, ...NO_MEDIA });
  }

  function handleConnected() {
    retryDelayMs = MIN_RETRY_DELAY_MS;
    updateState({ connectionStatus: 'connected' });
  }

  function handleFailure({ isBlocked }) {
    closePeer(isBlocked ? 'blocked' : 'reconnecting');
    // Jitter spreads out a whole class that lost the same server.
    retryTimer = setTimeout(startPeer, retryDelayMs * (0.5 + Math.random()));
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  return {
    getState: () => state,

    /** A new socket is not a member of the room, so call this again after each `room:join`. */
    connect(nextLiveRoomId) {
      if (nextLiveRoomId !== liveRoomId) closePeer('connecting');
      liveRoomId = nextLiveRoomId;
      retryDelayMs = MIN_RETRY_DELAY_MS;
      unsubscribeFromSocket ??= socket.subscribe('disconnect', () => closePeer('reconnecting'));
      if (!peer) startPeer();
    },

    disconnect() {
      unsubscribeFromSocket?.();
      unsubscribeFromSocket = null;
      liveRoomId = null;
      closePeer('idle');
    },

    setTracks({ microphone, camera }) {
      if (microphone === tracks.microphone && camera === tracks.camera) return;
      tracks = { microphone, camera };
      peer?.setTracks(tracks);
    },

    /** `visibleUserIds` is in order of priority: a weak link loses the last first. */
    setVisibleUserIds(visibleUserIds) {
      const nextUserIds = visibleUserIds.slice(0, VIDEO_SLOT_COUNT);
      if (nextUserIds.join() === userIds.join()) return;
      userIds = nextUserIds;
      peer?.setUserIds(userIds);
    },
  };
}
