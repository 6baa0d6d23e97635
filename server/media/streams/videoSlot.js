import { buildRtp, buildRtxPayload, RTX_PAYLOAD_TYPE, VIDEO_CODEC } from '../packets/rtp.js';
import { writePictureId } from '../packets/vp8.js';
import { createSlot } from './slot.js';

/** A slot that starts on a keyframe of each source, and then calls `onStart`. */
export function createVideoSlot({ ssrc, rtxSsrc, downlink, sendPacket, onStart }) {
  const slot = createSlot(ssrc, VIDEO_CODEC);
  let pictureIdOffset = 0;
  let lastPictureId = 0;
  let highestIndex = 0;
  let rtxSequence = 0;

  function startAtKeyframe({ index, packet, descriptor }, now) {
    slot.startAtPacket(index, packet, now);
    pictureIdOffset = lastPictureId + 1 - (descriptor.pictureId ?? 0);
    highestIndex = index;
    onStart();
  }

  /** `buffer` is the outgoing packet, which ends with the entry's VP8 payload. */
  function sendEntry({ index, packet, descriptor }, buffer) {
    if (descriptor && descriptor.pictureId !== null) {
      const pictureId = descriptor.pictureId + pictureIdOffset;
      writePictureId(buffer, buffer.length - packet.payload.length, pictureId);
      if (index >= highestIndex) {
        highestIndex = index;
        lastPictureId = pictureId;
      }
    }
    sendPacket(buffer);
  }

  function retransmitEntry(entry, now) {
    const header = slot.rewriteHeader(entry.index, entry.packet, now);
    const payload = buildRtxPayload(header.sequenceNumber, entry.packet.payload);
    rtxSequence += 1;
    const rtxFields = { ssrc: rtxSsrc, payloadType: RTX_PAYLOAD_TYPE, sequenceNumber: rtxSequence };
    sendEntry(entry, buildRtp({ ...header, ...rtxFields }, payload, now));
  }

  return Object.assign(slot, {
    forwardEntry(entry, now) {
      const { index, packet, descriptor } = entry;
      if (!slot.isStarted() && descriptor?.startsKeyframe) startAtKeyframe(entry, now);
      if (!slot.acceptsIndex(index)) return;
      sendEntry(entry, buildRtp(slot.rewriteHeader(index, packet, now), packet.payload, now));
      downlink.recordVideoBytes(packet.payload.length);
    },

    retransmitPackets(sequenceNumbers, now) {
      for (const sequenceNumber of new Set(sequenceNumbers)) {
        const index = slot.getSourceIndex(sequenceNumber);
        const entry = slot.acceptsIndex(index) && slot.getSource().findCachedEntry(index);
        if (!entry) continue;
        if (!downlink.reserveRetransmission(entry.packet.payload.length)) return;
        retransmitEntry(entry, now);
      }
    },
  });
}
