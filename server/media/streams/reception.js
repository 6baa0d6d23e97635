import { buildReceiverReport } from '../packets/rtcpBuilder.js';
import { getSequenceDistance } from '../packets/rtp.js';

// A longer gap is a restart of the stream rather than loss.
const MAX_GAP_PACKETS = 100;
const JITTER_GAIN = 1 / 16;

/**
 * Tracks the sequence numbers of one incoming stream. `onMissing(index)` reports each skipped packet.
 * Loss is counted before retransmission, so that a sender on a weak uplink lowers its bitrate.
 */
export function createReceptionTracker({ clockRate, onMissing }) {
  let highestIndex = null;
  let lostCount = 0;
  let jitter = 0;
  let lastTransit = null;
  let lastReport = null;
  let senderReport = null;

  function updateJitter(packet, now) {
    const transit = (now * clockRate) / 1000 - packet.timestamp;
    jitter += (Math.abs((transit - (lastTransit ?? transit)) | 0) - jitter) * JITTER_GAIN;
    lastTransit = transit;
  }

  function recordGap(index) {
    if (index - highestIndex > MAX_GAP_PACKETS) return;
    for (let missingIndex = highestIndex + 1; missingIndex < index; missingIndex += 1) {
      lostCount += 1;
      onMissing?.(missingIndex);
    }
  }

  return {
    /** Returns the packet's index: its sequence number extended past the 16-bit wrap. */
    recordPacket(packet, now) {
      highestIndex ??= packet.sequenceNumber;
      lastReport ??= { highestIndex, lostCount };
      const index = highestIndex + getSequenceDistance(highestIndex, packet.sequenceNumber);
      if (index > highestIndex) {
        recordGap(index);
        updateJitter(packet, now);
        highestIndex = index;
      }
      return index;
    },

    recordSenderReport({ compactNtp }, now) {
      senderReport = { compactNtp, receivedAt: now };
    },

    /** Returns a receiver report, or null if nothing has arrived since the last one. */
    buildReport(ssrc, now) {
      if (!lastReport || highestIndex === lastReport.highestIndex) return null;
      const expectedCount = highestIndex - lastReport.highestIndex;
      const lossRatio = (lostCount - lastReport.lostCount) / expectedCount;
      lastReport = { highestIndex, lostCount };
      return buildReceiverReport({
        ssrc,
        lossRatio,
        lostCount,
        highestSequence: highestIndex,
        jitter,
        senderReportNtp: senderReport?.compactNtp ?? 0,
        senderReportAgeMs: senderReport ? now - senderReport.receivedAt : 0,
      });
    },
  };
}
