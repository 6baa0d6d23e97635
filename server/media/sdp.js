import { AUDIO_SLOT_MIDS, INPUT_MIDS, VIDEO_SLOT_MIDS } from '@larkway/domain/media';
import { createValidationError } from '../platform/errors.js';
import {
  AUDIO_CODEC,
  AUDIO_LEVEL_EXTENSION_ID,
  RTX_PAYLOAD_TYPE,
  SEND_TIME_EXTENSION_ID,
  VIDEO_CODEC,
} from './packets/rtp.js';

export const AUDIO_SLOTS = AUDIO_SLOT_MIDS.map((mid, index) => ({ mid, ssrc: 1000 + index }));
export const VIDEO_SLOTS = VIDEO_SLOT_MIDS.map((mid, index) => ({
  mid,
  ssrc: 2000 + index,
  rtxSsrc: 3000 + index,
}));

const OPUS = AUDIO_CODEC.payloadType;
const VP8 = VIDEO_CODEC.payloadType;
const HOST_CANDIDATE_PRIORITY = 2_130_706_431;

const CREDENTIAL_PATTERNS = {
  iceUfrag: /^a=ice-ufrag:([\w+/-]{4,256})$/m,
  icePassword: /^a=ice-pwd:([\w+/-]{22,256})$/m,
  fingerprint: /^a=fingerprint:(sha-256 [\dA-F]{2}(?::[\dA-F]{2}){31})$/im,
  setup: /^a=setup:(actpass|active|passive)$/m,
};

const AUDIO_LINES = [
  `a=rtpmap:${OPUS} opus/${AUDIO_CODEC.clockRate}/2`,
  `a=fmtp:${OPUS} minptime=10;useinbandfec=1;usedtx=1;maxaveragebitrate=24000`,
  `a=extmap:${AUDIO_LEVEL_EXTENSION_ID} urn:ietf:params:rtp-hdrext:ssrc-audio-level`,
];

// Without the video-orientation extension, a phone rotates its frames before it encodes them.
const VIDEO_LINES = [
  `a=rtpmap:${VP8} VP8/${VIDEO_CODEC.clockRate}`,
  `a=rtcp-fb:${VP8} nack`,
  `a=rtcp-fb:${VP8} nack pli`,
  `a=rtcp-fb:${VP8} goog-remb`,
  `a=extmap:${SEND_TIME_EXTENSION_ID} http://www.webrtc.org/experiments/rtp-hdrext/abs-send-time`,
];

const listSlotLines = (mid, ssrcs) => [
  'a=sendonly',
  `a=msid:${mid} ${mid}`,
  ...ssrcs.map((ssrc) => `a=ssrc:${ssrc} cname:${mid}`),
];

const OFFER_SECTIONS = [
  {
    mid: INPUT_MIDS.microphone,
    kind: 'audio',
    payloadTypes: [OPUS],
    lines: [...AUDIO_LINES, 'a=recvonly'],
  },
  {
    mid: INPUT_MIDS.camera,
    kind: 'video',
    payloadTypes: [VP8],
    lines: [...VIDEO_LINES, 'a=recvonly'],
  },
  ...AUDIO_SLOTS.map(({ mid, ssrc }) => ({
    mid,
    kind: 'audio',
    payloadTypes: [OPUS],
    lines: [...AUDIO_LINES, ...listSlotLines(mid, [ssrc])],
  })),
  ...VIDEO_SLOTS.map(({ mid, ssrc, rtxSsrc }) => ({
    mid,
    kind: 'video',
    payloadTypes: [VP8, RTX_PAYLOAD_TYPE],
    lines: [
      ...VIDEO_LINES,
      `a=rtpmap:${RTX_PAYLOAD_TYPE} rtx/${VIDEO_CODEC.clockRate}`,
      `a=fmtp:${RTX_PAYLOAD_TYPE} apt=${VP8}`,
      `a=ssrc-group:FID ${ssrc} ${rtxSsrc}`,
      ...listSlotLines(mid, [ssrc, rtxSsrc]),
    ],
  })),
];

export const TRANSPORT_MID = 'transport';

const TRANSPORT_SECTION = {
  mid: TRANSPORT_MID,
  kind: 'video',
  payloadTypes: [VP8],
  lines: [...VIDEO_LINES, 'a=sendrecv'],
};

function buildDescription(credentials, sections) {
  const sectionLines = sections.flatMap(({ mid, kind, payloadTypes, lines }) => [
    `m=${kind} 9 UDP/TLS/RTP/SAVPF ${payloadTypes.join(' ')}`,
    'c=IN IP4 0.0.0.0',
    `a=mid:${mid}`,
    `a=ice-ufrag:${credentials.iceUfrag}`,
    `a=ice-pwd:${credentials.icePassword}`,
    `a=fingerprint:${credentials.fingerprint}`,
    `a=setup:${credentials.setup}`,
    'a=rtcp-mux',
    'a=rtcp-rsize',
    ...lines,
  ]);
  const bundleLine = `a=group:BUNDLE ${sections.map(({ mid }) => mid).join(' ')}`;
  const sessionLines = ['v=0', 'o=- 1 1 IN IP4 0.0.0.0', 's=-', 't=0 0', bundleLine];
  return [...sessionLines, ...sectionLines, ''].join('\r\n');
}

/** Builds the client's offer: its two inputs, the receive slots and the server's one candidate. */
export function buildOffer(credentials, { address, port }) {
  const [firstSection, ...otherSections] = OFFER_SECTIONS;
  const lines = [
    ...firstSection.lines,
    `a=candidate:1 1 UDP ${HOST_CANDIDATE_PRIORITY} ${address} ${port} typ host`,
    'a=end-of-candidates',
  ];
  return buildDescription(credentials, [{ ...firstSection, lines }, ...otherSections]);
}

/** Builds the one-section description that node-datachannel gets. It has no candidates. */
export const buildTransportDescription = (credentials) =>
  buildDescription(credentials, [TRANSPORT_SECTION]);

const createInvalidSdpError = () => createValidationError({ sdp: 'invalid' });

function requireMatch(text, pattern) {
  const match = pattern.exec(text);
  if (!match) throw createInvalidSdpError();
  return match[1];
}

/** Returns the ICE and DTLS parameters in `sdp`. */
export const parseCredentials = (sdp) =>
  Object.fromEntries(
    Object.entries(CREDENTIAL_PATTERNS).map(([name, pattern]) => [name, requireMatch(sdp, pattern)])
  );

function parseSsrc(sdp, mid) {
  const section = sdp.split(/^m=/m).find((text) => text.split(/\r?\n/).includes(`a=mid:${mid}`));
  return Number(requireMatch(section ?? '', /^a=ssrc:(\d{1,10}) /m));
}

/** Returns the credentials and input SSRCs in a client's answer, or throws a validation error. */
export function parseAnswer(sdp) {
  const credentials = parseCredentials(sdp);
  if (credentials.setup === 'actpass') throw createInvalidSdpError();
  return {
    credentials,
    audioSsrc: parseSsrc(sdp, INPUT_MIDS.microphone),
    videoSsrc: parseSsrc(sdp, INPUT_MIDS.camera),
  };
}
