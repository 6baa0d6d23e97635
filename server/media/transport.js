import { networkInterfaces } from 'node:os';
import { cleanup, PeerConnection, preload, Video } from 'node-datachannel';
import { VIDEO_CODEC } from './packets/rtp.js';
import { buildOffer, buildTransportDescription, parseCredentials, TRANSPORT_MID } from './sdp.js';

const FINAL_STATES = ['disconnected', 'failed', 'closed'];

export { cleanup as unloadTransportLibrary, preload as loadTransportLibrary };

// Replies must come from the announced address. Behind NAT, no local interface has it.
function getBindAddress(address) {
  const interfaces = Object.values(networkInterfaces()).flat();
  return interfaces.some((entry) => entry.address === address) ? address : '0.0.0.0';
}

/** Opens one client's ICE, DTLS and SRTP session. `onPacket` receives decrypted RTP and RTCP. */
export function createTransport(endpoint, { onOpen, onPacket, onClose }) {
  const connection = new PeerConnection('media', {
    iceServers: [],
    bindAddress: getBindAddress(endpoint.address),
    enableIceUdpMux: true,
    portRangeBegin: endpoint.port,
    portRangeEnd: endpoint.port,
    disableAutoNegotiation: true,
  });
  // With more than one track the library parses RTCP itself, and loops forever on a truncated packet.
  const description = new Video(TRANSPORT_MID, 'SendRecv');
  description.addVP8Codec(VIDEO_CODEC.payloadType);
  const track = connection.addTrack(description);
  track.onOpen(onOpen);
  track.onMessage(onPacket);
  // Without this callback and an explicit track.close(), the process crashes or hangs on exit.
  track.onClosed(onClose);
  connection.onStateChange((state) => {
    if (FINAL_STATES.includes(state)) onClose();
  });

  function close() {
    track.close();
    connection.close();
  }

  return {
    close,

    /** Binds the UDP port. If another program has it, the library aborts the process. */
    createOffer() {
      connection.setLocalDescription('offer');
      return buildOffer(parseCredentials(connection.localDescription().sdp), endpoint);
    },

    acceptCredentials(credentials) {
      connection.setRemoteDescription(buildTransportDescription(credentials), 'answer');
    },

    sendPacket(buffer) {
      try {
        track.sendMessageBinary(buffer);
      } catch {
        // Sends throw between the native close and the delivery of `onClose`.
      }
    },
  };
}
