import { AUDIO_CODEC } from '../packets/rtp.js';
import { createReceptionTracker } from './reception.js';

// Audio levels are in -dBov: 0 is the loudest and 127 is silence.
const SILENCE_LEVEL = 127;
const MAX_VOICE_LEVEL = 45;
const LOUDNESS_GAIN = 0.1;
const SPEAKING_TIMEOUT_MS = 1200;

/** One person's incoming audio, forwarded to each of `slots`. */
export function createAudioSource({ userId, csrc }) {
  const reception = createReceptionTracker({ clockRate: AUDIO_CODEC.clockRate });
  const slots = new Set();
  let loudness = 0;
  let lastVoiceAt = 0;

  return {
    userId,
    csrc,
    slots,
    reception,
    getLoudness: () => loudness,
    getLastVoiceTime: () => lastVoiceAt,
    isSpeaking: (now) => now - lastVoiceAt < SPEAKING_TIMEOUT_MS,

    receivePacket(packet, now) {
      if (packet.payloadType !== AUDIO_CODEC.payloadType) return;
      const index = reception.recordPacket(packet, now);
      const level = packet.audioLevel ?? SILENCE_LEVEL;
      loudness += (SILENCE_LEVEL - level - loudness) * LOUDNESS_GAIN;
      if (level <= MAX_VOICE_LEVEL) lastVoiceAt = now;
      for (const slot of slots) slot.forwardPacket(index, packet, now);
    },
  };
}
