import { buildSenderReport } from '../packets/rtcpBuilder.js';
import { getSequenceDistance } from '../packets/rtp.js';

/**
 * An outgoing stream with a fixed SSRC. Its sequence numbers and timestamps stay continuous when
 * its source changes, so the client never renegotiates.
 */
export function createSlot(ssrc, { payloadType, clockRate }) {
  let source = null;
  let firstIndex = null;
  let sequenceOffset = 0;
  let timestampOffset = 0;
  let lastSequence = 0;
  let lastTimestamp = 0;
  let lastSentAt = null;
  let packetCount = 0;
  let byteCount = 0;

  const getTimestamp = (now) =>
    lastTimestamp + Math.max(1, Math.round(((now - (lastSentAt ?? now)) * clockRate) / 1000));

  const slot = {
    ssrc,
    getSource: () => source,
    isStarted: () => firstIndex !== null,
    /** Packets from before the slot started are never sent: the receiver may not be entitled to them. */
    acceptsIndex: (index) => firstIndex !== null && index >= firstIndex,
    getSourceIndex: (sequenceNumber) =>
      lastSequence + getSequenceDistance(lastSequence, sequenceNumber) - sequenceOffset,

    /** Stops the current source at once. `nextSource` may be null. */
    setSource(nextSource) {
      source?.slots.delete(slot);
      nextSource?.slots.add(slot);
      source = nextSource;
      firstIndex = null;
    },

    startAtPacket(index, packet, now) {
      firstIndex = index;
      sequenceOffset = lastSequence + 1 - index;
      timestampOffset = getTimestamp(now) - packet.timestamp;
    },

    /** Returns the outgoing header of a source packet, and counts the packet if it is the newest. */
    rewriteHeader(index, packet, now) {
      const sequenceNumber = index + sequenceOffset;
      const timestamp = (packet.timestamp + timestampOffset) >>> 0;
      if (sequenceNumber > lastSequence) {
        lastSequence = sequenceNumber;
        lastTimestamp = timestamp;
        lastSentAt = now;
        packetCount += 1;
        byteCount += packet.payload.length;
      }
      const { hasMarker } = packet;
      return { hasMarker, payloadType, sequenceNumber, timestamp, ssrc, csrc: source.csrc };
    },

    buildReport: (now) =>
      buildSenderReport({
        ssrc,
        epochMs: now,
        timestamp: getTimestamp(now),
        packetCount,
        byteCount,
      }),
  };
  return slot;
}

/** Feeds `slots` from `sources`. A source that already has a slot keeps it. */
export function assignSlots(slots, sources) {
  const addedSources = sources.filter((source) => !slots.some((slot) => source.slots.has(slot)));
  for (const slot of slots) {
    if (!sources.includes(slot.getSource())) slot.setSource(addedSources.shift() ?? null);
  }
}
