import { AUDIO_CODEC, buildRtp } from '../packets/rtp.js';
import { createSlot } from './slot.js';

/** A slot that starts on the first packet of each source. */
export function createAudioSlot({ ssrc, sendPacket }) {
  const slot = createSlot(ssrc, AUDIO_CODEC);

  return Object.assign(slot, {
    forwardPacket(index, packet, now) {
      if (!slot.isStarted()) slot.startAtPacket(index, packet, now);
      if (!slot.acceptsIndex(index)) return;
      sendPacket(buildRtp(slot.rewriteHeader(index, packet, now), packet.payload, now));
    },
  });
}
