export const AUDIO_CODEC = { payloadType: 111, clockRate: 48_000 };
export const VIDEO_CODEC = { payloadType: 96, clockRate: 90_000 };
export const RTX_PAYLOAD_TYPE = 97;
export const AUDIO_LEVEL_EXTENSION_ID = 1;
export const SEND_TIME_EXTENSION_ID = 2;

const FIXED_HEADER_BYTES = 12;
const ONE_BYTE_EXTENSION_PROFILE = 0xbede;
const RESERVED_EXTENSION_ID = 15;
const SEND_TIME_UNITS_PER_MS = 2 ** 18 / 1000;

/** The fixed header, one CSRC and the abs-send-time extension. */
export const OUTGOING_HEADER_BYTES = 24;

/** Returns the signed distance from sequence number `from` to `to`, across the 16-bit wrap. */
export const getSequenceDistance = (from, to) => ((to - from) << 16) >> 16;

function readAudioLevel(buffer, start, end) {
  let offset = start;
  while (offset + 1 < end) {
    const id = buffer[offset] >> 4;
    if (id === AUDIO_LEVEL_EXTENSION_ID) return buffer[offset + 1] & 0x7f;
    if (id === RESERVED_EXTENSION_ID) break;
    offset += id === 0 ? 1 : (buffer[offset] & 0x0f) + 2;
  }
  return null;
}

/** Parses an RTP packet (RFC 3550), or returns null if it is malformed. `audioLevel` is in -dBov. */
export function parseRtp(buffer) {
  if (buffer.length < FIXED_HEADER_BYTES || buffer[0] >> 6 !== 2) return null;
  const hasPadding = buffer[0] & 0x20;
  const hasExtension = buffer[0] & 0x10;
  const payloadEnd = buffer.length - (hasPadding ? buffer[buffer.length - 1] : 0);
  let payloadStart = FIXED_HEADER_BYTES + (buffer[0] & 0x0f) * 4;
  let audioLevel = null;

  if (hasExtension) {
    const extensionStart = payloadStart + 4;
    if (extensionStart > payloadEnd) return null;
    const profile = buffer.readUInt16BE(payloadStart);
    payloadStart = extensionStart + buffer.readUInt16BE(payloadStart + 2) * 4;
    if (profile === ONE_BYTE_EXTENSION_PROFILE && payloadStart <= payloadEnd) {
      audioLevel = readAudioLevel(buffer, extensionStart, payloadStart);
    }
  }
  if (payloadStart > payloadEnd) return null;

  return {
    hasMarker: buffer[1] >= 0x80,
    payloadType: buffer[1] & 0x7f,
    sequenceNumber: buffer.readUInt16BE(2),
    timestamp: buffer.readUInt32BE(4),
    ssrc: buffer.readUInt32BE(8),
    audioLevel,
    payload: buffer.subarray(payloadStart, payloadEnd),
  };
}

/** Builds an RTP packet. Receivers estimate their bandwidth from `sentAtMs`, sent as abs-send-time. */
export function buildRtp(header, payload, sentAtMs) {
  const buffer = Buffer.allocUnsafe(OUTGOING_HEADER_BYTES + payload.length);
  // Version 2, an extension and one CSRC.
  buffer[0] = 0x91;
  buffer[1] = (header.hasMarker ? 0x80 : 0) | header.payloadType;
  buffer.writeUInt16BE(header.sequenceNumber & 0xffff, 2);
  buffer.writeUInt32BE(header.timestamp >>> 0, 4);
  buffer.writeUInt32BE(header.ssrc, 8);
  buffer.writeUInt32BE(header.csrc, 12);
  buffer.writeUInt16BE(ONE_BYTE_EXTENSION_PROFILE, 16);
  buffer.writeUInt16BE(1, 18);
  buffer[20] = (SEND_TIME_EXTENSION_ID << 4) | 2;
  buffer.writeUIntBE((sentAtMs * SEND_TIME_UNITS_PER_MS) & 0xffffff, 21, 3);
  buffer.set(payload, OUTGOING_HEADER_BYTES);
  return buffer;
}

/** Returns the payload of a retransmission (RFC 4588): the original sequence number, then `payload`. */
export function buildRtxPayload(sequenceNumber, payload) {
  const buffer = Buffer.allocUnsafe(2 + payload.length);
  buffer.writeUInt16BE(sequenceNumber & 0xffff, 0);
  buffer.set(payload, 2);
  return buffer;
}
