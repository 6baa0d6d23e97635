import { VIDEO_CODEC } from '../packets/rtp.js';
import { parseVp8Descriptor } from '../packets/vp8.js';
import { createReceptionTracker } from './reception.js';

const CACHE_SIZE = 128;
const KEYFRAME_REQUEST_INTERVAL_MS = 350;
const NACK_INTERVAL_MS = 150;
const MAX_NACK_ATTEMPTS = 4;

/** One person's incoming video, forwarded to each of `slots` and cached for retransmission. */
export function createVideoSource({ userId, csrc, sendPli, sendNack }) {
  const slots = new Set();
  const cache = new Array(CACHE_SIZE).fill(null);
  const missingPackets = new Map();
  const reception = createReceptionTracker({
    clockRate: VIDEO_CODEC.clockRate,
    onMissing(index) {
      if (missingPackets.size < CACHE_SIZE) missingPackets.set(index, { attempts: 0, dueAt: 0 });
    },
  });
  let isKeyframeRequested = false;
  let lastPliAt = 0;

  const getCacheIndex = (index) => index & (CACHE_SIZE - 1);

  function sendDueNacks(now) {
    if (missingPackets.size === 0) return;
    const dueIndexes = [];
    for (const [index, retry] of missingPackets) {
      if (retry.dueAt > now) continue;
      dueIndexes.push(index);
      retry.dueAt = now + NACK_INTERVAL_MS;
      retry.attempts += 1;
      if (retry.attempts === MAX_NACK_ATTEMPTS) missingPackets.delete(index);
    }
    if (dueIndexes.length > 0 && slots.size > 0) sendNack(dueIndexes);
  }

  // A waiting slot repeats the request, because a PLI or its keyframe can be lost.
  function sendDuePli(now) {
    if (now - lastPliAt < KEYFRAME_REQUEST_INTERVAL_MS) return;
    if (!isKeyframeRequested && [...slots].every((slot) => slot.isStarted())) return;
    isKeyframeRequested = false;
    lastPliAt = now;
    sendPli();
  }

  return {
    userId,
    csrc,
    slots,
    reception,

    receivePacket(packet, now) {
      if (packet.payloadType !== VIDEO_CODEC.payloadType) return;
      const index = reception.recordPacket(packet, now);
      // Padding has no descriptor, but is forwarded so that receivers see no gap.
      const entry = { index, packet, descriptor: parseVp8Descriptor(packet.payload) };
      cache[getCacheIndex(index)] = entry;
      missingPackets.delete(index);
      if (entry.descriptor?.startsKeyframe) isKeyframeRequested = false;
      for (const slot of slots) slot.forwardEntry(entry, now);
      sendDueNacks(now);
    },

    findCachedEntry(index) {
      const entry = cache[getCacheIndex(index)];
      return entry?.index === index ? entry : null;
    },

    requestKeyframe(now) {
      isKeyframeRequested = true;
      sendDuePli(now);
    },

    sendDueFeedback(now) {
      sendDueNacks(now);
      sendDuePli(now);
    },
  };
}
