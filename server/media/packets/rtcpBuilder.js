import { COMPACT_NTP_UNITS_PER_MS, toNtpWords } from './ntp.js';
import { FEEDBACK_FORMATS, PACKET_TYPES, REMB_IDENTIFIER } from './rtcpFormat.js';

const FEEDBACK_SENDER_SSRC = 1;
const REMB_MANTISSA_BITS = 18;
const MAX_LOST_COUNT = 0x7fffff;

function buildPacket(packetType, countOrFormat, words) {
  const buffer = Buffer.allocUnsafe(4 + words.length * 4);
  buffer[0] = 0x80 | countOrFormat;
  buffer[1] = packetType;
  buffer.writeUInt16BE(words.length, 2);
  words.forEach((word, index) => buffer.writeUInt32BE(word >>> 0, 4 + index * 4));
  return buffer;
}

export const buildPli = (ssrc) =>
  buildPacket(PACKET_TYPES.payloadFeedback, FEEDBACK_FORMATS.pli, [FEEDBACK_SENDER_SSRC, ssrc]);

export const buildNack = (ssrc, sequenceNumbers) =>
  buildPacket(PACKET_TYPES.transportFeedback, FEEDBACK_FORMATS.nack, [
    FEEDBACK_SENDER_SSRC,
    ssrc,
    ...sequenceNumbers.map((sequenceNumber) => sequenceNumber << 16),
  ]);

export function buildRemb(ssrc, bitrate) {
  const exponent = Math.max(0, 32 - Math.clz32(bitrate) - REMB_MANTISSA_BITS);
  const ssrcCount = 1;
  return buildPacket(PACKET_TYPES.payloadFeedback, FEEDBACK_FORMATS.remb, [
    FEEDBACK_SENDER_SSRC,
    0,
    REMB_IDENTIFIER,
    (ssrcCount << 24) | (exponent << REMB_MANTISSA_BITS) | (bitrate >>> exponent),
    ssrc,
  ]);
}

export const buildSenderReport = ({ ssrc, epochMs, timestamp, packetCount, byteCount }) =>
  buildPacket(PACKET_TYPES.senderReport, 0, [
    ssrc,
    ...toNtpWords(epochMs),
    timestamp,
    packetCount,
    byteCount,
  ]);

export const buildReceiverReport = (block) =>
  buildPacket(PACKET_TYPES.receiverReport, 1, [
    FEEDBACK_SENDER_SSRC,
    block.ssrc,
    (Math.min(255, block.lossRatio * 256) << 24) | Math.min(block.lostCount, MAX_LOST_COUNT),
    block.highestSequence,
    block.jitter,
    block.senderReportNtp,
    block.senderReportAgeMs * COMPACT_NTP_UNITS_PER_MS,
  ]);
