import { INPUT_MIDS, VIDEO_SLOT_MIDS } from '@larkway/domain/media';
import { combineCleanups } from '../../utils/cleanup.js';

const PEER_CONFIGURATION = { iceServers: [], bundlePolicy: 'max-bundle' };
const CONNECT_TIMEOUT_MS = 10_000;
const DISCONNECTED_TIMEOUT_MS = 3000;

/**
 * One WebRTC connection to the server, which refuses ICE restarts: after a failure, open another.
 * `onFailure({ isBlocked })` reports `isBlocked` if signalling worked but no packet got through.
 */
export function openPeer({ device, socket, liveRoomId, tracks, userIds, listeners }) {
  const { onConnected, onMediaChange, onFailure } = listeners;
  const connection = device.media.createPeerConnection(PEER_CONFIGURATION);
  const requested = { tracks, userIds, revision: 0 };
  const senders = {};
  const videoStreamsByMid = {};
  let connectionId = null;
  let hasConnected = false;
  let isClosed = false;
  let failureTimer = null;

  const cleanups = [
    subscribeInOrder('media:slots', handleSlots),
    subscribeInOrder('media:speakers', (event) => onMediaChange({ speakerIds: event.userIds })),
    socket.subscribe('media:closed', (event) => {
      if (event.connectionId === connectionId) reportFailure();
    }),
  ];

  function subscribeInOrder(eventName, listener) {
    let lastRevision = 0;
    return socket.subscribe(eventName, (event) => {
      const isOwnEvent = connectionId && (event.connectionId ?? connectionId) === connectionId;
      if (!isOwnEvent || event.revision <= lastRevision) return;
      lastRevision = event.revision;
      listener(event);
    });
  }

  function handleSlots({ videoUserIds, isVideoLimited }) {
    const entries = videoUserIds
      .map((userId, index) => [userId, videoStreamsByMid[VIDEO_SLOT_MIDS[index]]])
      .filter(([userId]) => userId);
    onMediaChange({ videoStreams: Object.fromEntries(entries), isVideoLimited });
  }

  function reportFailure() {
    if (!isClosed) onFailure({ isBlocked: false });
  }

  function reportTransportFailure() {
    if (!isClosed) onFailure({ isBlocked: !hasConnected });
  }

  function startFailureTimer(timeoutMs) {
    clearTimeout(failureTimer);
    if (!isClosed) failureTimer = setTimeout(reportTransportFailure, timeoutMs);
  }

  function handleStateChange() {
    if (isClosed) return;
    if (connection.connectionState === 'connected') {
      hasConnected = true;
      clearTimeout(failureTimer);
      onConnected();
    } else if (connection.connectionState === 'disconnected') {
      startFailureTimer(DISCONNECTED_TIMEOUT_MS);
    } else if (connection.connectionState === 'failed') {
      reportTransportFailure();
    }
  }

  function handleTrack({ track, transceiver, streams: [stream] }) {
    if (isClosed) return;
    if (track.kind === 'video') videoStreamsByMid[transceiver.mid] = stream;
    else cleanups.push(device.media.playAudio(stream));
  }

  function sendTracks() {
    for (const [kind, sender] of Object.entries(senders)) {
      sender.replaceTrack(requested.tracks[kind]).catch(reportFailure);
    }
  }

  function sendSubscription() {
    if (!connectionId) return;
    requested.revision += 1;
    const subscription = { connectionId, revision: requested.revision, userIds: requested.userIds };
    socket.request('media:subscribe', subscription).catch(reportFailure);
  }

  // If this request fails, the server drops the peer with the socket or on the next connect.
  function sendDisconnect() {
    if (connectionId) socket.request('media:disconnect', { connectionId }).catch(() => {});
  }

  async function negotiateConnection() {
    const offer = await socket.request('media:connect', { liveRoomId });
    connectionId = offer.connectionId;
    if (isClosed) {
      sendDisconnect();
      return;
    }
    sendSubscription();
    await connection.setRemoteDescription({ type: 'offer', sdp: offer.sdp });
    // Both inputs are negotiated even while off, so that turning one on needs no new offer.
    for (const [kind, inputMid] of Object.entries(INPUT_MIDS)) {
      const transceiver = connection.getTransceivers().find(({ mid }) => mid === inputMid);
      transceiver.direction = 'sendonly';
      senders[kind] = transceiver.sender;
    }
    sendTracks();
    const answer = await connection.createAnswer();
    await Promise.all([
      socket.request('media:answer', { connectionId, sdp: answer.sdp }),
      connection.setLocalDescription(answer),
    ]);
    if (!hasConnected) startFailureTimer(CONNECT_TIMEOUT_MS);
  }

  connection.addEventListener('connectionstatechange', handleStateChange);
  connection.addEventListener('track', handleTrack);
  negotiateConnection().catch(reportFailure);

  return {
    setTracks(nextTracks) {
      requested.tracks = nextTracks;
      sendTracks();
    },

    setUserIds(nextUserIds) {
      requested.userIds = nextUserIds;
      sendSubscription();
    },

    close() {
      isClosed = true;
      clearTimeout(failureTimer);
      combineCleanups(cleanups)();
      connection.close();
      sendDisconnect();
    },
  };
}
