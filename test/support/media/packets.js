import {
  AUDIO_CODEC,
  AUDIO_LEVEL_EXTENSION_ID,
  VIDEO_CODEC,
} from '../../../server/media/packets/rtp.js';

export const MICROPHONE_SSRC = 111_111;
export const CAMERA_SSRC = 222_222;

function buildClientPacket(header, payload) {
  const { payloadType, ssrc, sequenceNumber, timestamp, audioLevel = 127, hasMarker } = header;
  const buffer = Buffer.alloc(20);
  buffer.set([0x90, (hasMarker ? 0x80 : 0) | payloadType]);
  buffer.writeUInt16BE(sequenceNumber & 0xffff, 2);
  buffer.writeUInt32BE(timestamp >>> 0, 4);
  buffer.writeUInt32BE(ssrc, 8);
  buffer.set([0xbe, 0xde, 0, 1, AUDIO_LEVEL_EXTENSION_ID << 4, audioLevel], 12);
  return Buffer.concat([buffer, payload]);
}

/** Builds a microphone packet the size of 20 ms of Opus at 32 kbit/s. */
export const buildAudioPacket = (header) =>
  buildClientPacket({ ...AUDIO_CODEC, ssrc: MICROPHONE_SSRC, ...header }, Buffer.alloc(80));

/** Builds a camera packet with a valid VP8 descriptor and no decodable picture. */
export function buildVideoPacket(options) {
  const { pictureId, isKeyframe, startsFrame = true, payloadBytes = 830, ...header } = options;
  const payload = Buffer.alloc(payloadBytes);
  payload.set([startsFrame ? 0x90 : 0x80, 0x80]);
  payload.writeUInt16BE(0x8000 | (pictureId & 0x7fff), 2);
  payload[4] = isKeyframe ? 0 : 1;
  return buildClientPacket({ ...VIDEO_CODEC, ssrc: CAMERA_SSRC, ...header }, payload);
}

/** Returns the CSRC of a forwarded packet, which identifies its sender. */
export const readCsrc = (buffer) => buffer.readUInt32BE(12);

/** Appends the microphone and camera sections to `credentialsSdp`, making it a client's answer. */
export const buildAnswer = (credentialsSdp) =>
  [
    credentialsSdp.trim(),
    'm=audio 9 UDP/TLS/RTP/SAVPF 111',
    'a=mid:mic',
    `a=ssrc:${MICROPHONE_SSRC} cname:client`,
    'm=video 9 UDP/TLS/RTP/SAVPF 96',
    'a=mid:cam',
    `a=ssrc:${CAMERA_SSRC} cname:client`,
    '',
  ].join('\r\n');
