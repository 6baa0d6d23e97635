import { PeerConnection } from 'node-datachannel';
import { isRtcp, parseRtcp } from '../../../server/media/packets/rtcpParser.js';
import { AUDIO_CODEC, getSequenceDistance, parseRtp } from '../../../server/media/packets/rtp.js';
import { getCsrc } from '../../../server/media/publisher.js';
import {
  buildTransportDescription,
  parseCredentials,
  TRANSPORT_MID,
} from '../../../server/media/sdp.js';
import { buildAnswer, buildAudioPacket, buildVideoPacket, readCsrc } from './packets.js';

const AUDIO_INTERVAL_MS = 20;
const FRAME_INTERVAL_MS = 1000 / 15;
const PACKETS_PER_FRAME = 2;

/** Sends 50 audio packets a second and 200 kbit/s of video at 15 fps. */
function startPublishing(sendPacket, audioLevel) {
  const startedAt = performance.now();
  let audioCount = 0;
  let frameCount = 0;
  let isKeyframe = true;

  function sendFrame() {
    for (let index = 0; index < PACKETS_PER_FRAME; index += 1) {
      const packet = buildVideoPacket({
        sequenceNumber: frameCount * PACKETS_PER_FRAME + index,
        timestamp: frameCount * 6000,
        pictureId: frameCount,
        isKeyframe,
        startsFrame: index === 0,
        hasMarker: index === PACKETS_PER_FRAME - 1,
      });
      sendPacket(packet);
    }
    isKeyframe = false;
  }

  const timer = setInterval(() => {
    const elapsedMs = performance.now() - startedAt;
    for (; audioCount * AUDIO_INTERVAL_MS < elapsedMs; audioCount += 1) {
      const timestamp = audioCount * 960;
      sendPacket(buildAudioPacket({ sequenceNumber: audioCount, timestamp, audioLevel }));
    }
    for (; frameCount * FRAME_INTERVAL_MS < elapsedMs; frameCount += 1) sendFrame();
  }, AUDIO_INTERVAL_MS);

  return {
    stop: () => clearInterval(timer),
    requestKeyframe() {
      isKeyframe = true;
    },
  };
}

function createPacketCounter() {
  const countsByKind = { audio: new Map(), video: new Map() };
  const highestSequences = new Map();
  const totals = { receivedCount: 0, expectedCount: 0 };

  return {
    getTotals: () => ({ ...totals }),
    getPacketCount: (kind, userId) => countsByKind[kind].get(getCsrc(userId)) ?? 0,
    recordPacket(buffer) {
      const { payloadType, ssrc, sequenceNumber } = parseRtp(buffer);
      const counts = countsByKind[payloadType === AUDIO_CODEC.payloadType ? 'audio' : 'video'];
      counts.set(readCsrc(buffer), (counts.get(readCsrc(buffer)) ?? 0) + 1);
      const highestSequence = highestSequences.get(ssrc) ?? sequenceNumber - 1;
      const advance = Math.max(0, getSequenceDistance(highestSequence, sequenceNumber));
      highestSequences.set(ssrc, highestSequence + advance);
      totals.expectedCount += advance;
      totals.receivedCount += 1;
    },
  };
}

/** Answers the server's `offer` over real ICE, DTLS and SRTP. It ignores mute, as a modified app could. */
export function createSyntheticClient(offer, { audioLevel = 30 } = {}) {
  const connection = new PeerConnection('synthetic', { iceServers: [], bindAddress: '127.0.0.1' });
  const { recordPacket, ...counter } = createPacketCounter();
  let track = null;
  let publishing = null;

  function sendPacket(buffer) {
    try {
      track.sendMessageBinary(buffer);
    } catch {
      // The server has closed the connection.
    }
  }

  function receivePacket(buffer) {
    if (!isRtcp(buffer)) recordPacket(buffer);
    else if (parseRtcp(buffer).some(({ type }) => type === 'pli')) publishing?.requestKeyframe();
  }

  connection.onTrack((remoteTrack) => {
    track = remoteTrack;
    track.onMessage(receivePacket);
    track.onClosed(() => publishing?.stop());
  });
  connection.onStateChange((state) => {
    if (state === 'connected' && track?.isClosed() === false) {
      publishing ??= startPublishing(sendPacket, audioLevel);
    }
  });
  connection.setRemoteDescription(buildTransportDescription(parseCredentials(offer)), 'offer');
  connection.addRemoteCandidate(/^a=(candidate:.*)$/m.exec(offer)[1], TRANSPORT_MID);

  return {
    ...counter,
    sendPacket,
    answer: buildAnswer(connection.localDescription().sdp),
    isConnected: () => connection.state() === 'connected',
    close() {
      publishing?.stop();
      track?.close();
      connection.close();
    },
  };
}
