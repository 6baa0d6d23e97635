import { COMPACT_NTP_UNITS_PER_MS } from './ntp.js';
import { FEEDBACK_FORMATS, PACKET_TYPES, REMB_IDENTIFIER } from './rtcpFormat.js';

const HEADER_BYTES = 4;
const RECEIVER_REPORT_BYTES = 8;
const SENDER_REPORT_BYTES = 28;
const REPORT_BLOCK_BYTES = 24;
const FEEDBACK_BYTES = 12;
const REMB_BYTES = 20;

/** Tells RTCP from RTP on a shared port (RFC 5761). */
export const isRtcp = (buffer) => buffer.length >= 2 && buffer[1] >= 192 && buffer[1] <= 223;

function parseReportBlocks(packet, start, declaredCount) {
  const length = Math.min(declaredCount, Math.floor((packet.length - start) / REPORT_BLOCK_BYTES));
  return Array.from({ length }, (_, index) => {
    const offset = start + index * REPORT_BLOCK_BYTES;
    return {
      type: 'reception',
      ssrc: packet.readUInt32BE(offset),
      lostCount: packet.readIntBE(offset + 5, 3),
      highestSequence: packet.readUInt32BE(offset + 8),
      senderReportNtp: packet.readUInt32BE(offset + 16),
      senderReportAgeMs: packet.readUInt32BE(offset + 20) / COMPACT_NTP_UNITS_PER_MS,
    };
  });
}

function parseSenderReport(packet, blockCount) {
  if (packet.length < SENDER_REPORT_BYTES) return [];
  return [
    { type: 'senderReport', ssrc: packet.readUInt32BE(4), compactNtp: packet.readUInt32BE(10) },
    ...parseReportBlocks(packet, SENDER_REPORT_BYTES, blockCount),
  ];
}

function parseTransportFeedback(packet, format) {
  if (format !== FEEDBACK_FORMATS.nack || packet.length < FEEDBACK_BYTES) return [];
  const sequenceNumbers = [];
  for (let offset = FEEDBACK_BYTES; offset + 4 <= packet.length; offset += 4) {
    const first = packet.readUInt16BE(offset);
    const lossMask = (packet.readUInt16BE(offset + 2) << 1) | 1;
    for (let bit = 0; bit <= 16; bit += 1) {
      if (lossMask & (1 << bit)) sequenceNumbers.push((first + bit) & 0xffff);
    }
  }
  return [{ type: 'nack', ssrc: packet.readUInt32BE(8), sequenceNumbers }];
}

function parsePayloadFeedback(packet, format) {
  if (format === FEEDBACK_FORMATS.pli && packet.length >= FEEDBACK_BYTES) {
    return [{ type: 'pli', ssrc: packet.readUInt32BE(8) }];
  }
  const isRemb =
    format === FEEDBACK_FORMATS.remb &&
    packet.length >= REMB_BYTES &&
    packet.readUInt32BE(12) === REMB_IDENTIFIER;
  if (!isRemb) return [];
  const exponent = packet[17] >> 2;
  const mantissa = packet.readUIntBE(17, 3) & 0x3ffff;
  return [{ type: 'remb', bitrate: mantissa * 2 ** exponent }];
}

function parsePacket(packet) {
  const countOrFormat = packet[0] & 0x1f;
  switch (packet[1]) {
    case PACKET_TYPES.senderReport:
      return parseSenderReport(packet, countOrFormat);
    case PACKET_TYPES.receiverReport:
      return parseReportBlocks(packet, RECEIVER_REPORT_BYTES, countOrFormat);
    case PACKET_TYPES.transportFeedback:
      return parseTransportFeedback(packet, countOrFormat);
    case PACKET_TYPES.payloadFeedback:
      return parsePayloadFeedback(packet, countOrFormat);
    default:
      return [];
  }
}

/** Returns the messages in a compound RTCP packet, up to its first malformed part. */
export function parseRtcp(buffer) {
  const messages = [];
  let offset = 0;
  while (offset + HEADER_BYTES <= buffer.length && buffer[offset] >> 6 === 2) {
    const end = offset + HEADER_BYTES + buffer.readUInt16BE(offset + 2) * 4;
    if (end > buffer.length) break;
    messages.push(...parsePacket(buffer.subarray(offset, end)));
    offset = end;
  }
  return messages;
}
