import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { calculateRoundTripMs } from '../../../server/media/packets/ntp.js';
import {
  buildNack,
  buildPli,
  buildReceiverReport,
  buildRemb,
  buildSenderReport,
} from '../../../server/media/packets/rtcpBuilder.js';
import { parseRtcp } from '../../../server/media/packets/rtcpParser.js';
import { buildRtp, parseRtp } from '../../../server/media/packets/rtp.js';
import { parseVp8Descriptor } from '../../../server/media/packets/vp8.js';
import {
  buildOffer,
  buildTransportDescription,
  parseAnswer,
  VIDEO_SLOTS,
} from '../../../server/media/sdp.js';
import { buildAudioPacket, buildVideoPacket, CAMERA_SSRC } from '../../support/media/packets.js';
import { createWatchedRoom, TEST_ANSWER } from '../../support/media/simulatedRoom.js';

fc.configureGlobal({ seed: 20_270_108, numRuns: 1500 });

const [{ ssrc }] = VIDEO_SLOTS;
const parseHex = (text) => Buffer.from(text.replaceAll(' ', ''), 'hex');
const SENDER_REPORT = { epochMs: 1.8e12, timestamp: 1, packetCount: 1, byteCount: 1 };

const VALID_PACKETS = [
  buildAudioPacket({ sequenceNumber: 101, timestamp: 1, audioLevel: 30 }).subarray(0, 24),
  buildVideoPacket({ sequenceNumber: 101, timestamp: 1, pictureId: 1, payloadBytes: 6 }),
  buildPli(ssrc),
  buildNack(ssrc, [1, 2]),
  buildRemb(ssrc, 300_000),
  buildSenderReport({ ...SENDER_REPORT, ssrc: CAMERA_SSRC }),
  buildReceiverReport({ ssrc, lossRatio: 0.5, lostCount: 100, highestSequence: 200 }),
];

// Random bytes rarely pass the first check, so most inputs are damaged copies of valid packets.
const damagedPacket = fc
  .tuple(
    fc.constantFrom(...VALID_PACKETS),
    fc.array(fc.tuple(fc.nat(31), fc.nat(255)), { maxLength: 4 }),
    fc.nat(64)
  )
  .map(([packet, edits, length]) => {
    const buffer = Buffer.from(packet);
    for (const [index, byte] of edits) buffer[index] = byte;
    return buffer.subarray(0, length);
  });
const randomBytes = fc.uint8Array({ maxLength: 40 }).map((bytes) => Buffer.from(bytes));
const anyPacket = fc.oneof({ arbitrary: damagedPacket, weight: 4 }, randomBytes);

describe('RTP', () => {
  test('any input gives null or a payload inside the input', () =>
    fc.assert(
      fc.property(anyPacket, (buffer) => {
        const packet = parseRtp(buffer);
        return packet === null || packet.payload.length <= buffer.length - 12;
      })
    ));

  test('a built packet parses to its fields', () => {
    const header = fc.record({
      hasMarker: fc.boolean(),
      payloadType: fc.nat(127),
      sequenceNumber: fc.nat(0xffff),
      timestamp: fc.nat(0xffffffff),
      ssrc: fc.nat(0xffffffff),
    });
    fc.assert(
      fc.property(header, randomBytes, (fields, payload) => {
        const packet = parseRtp(buildRtp({ ...fields, csrc: 7 }, payload, 1.8e12));
        assert.deepEqual(packet, { ...fields, audioLevel: null, payload });
      })
    );
  });

  test('the audio level is found after another extension and padding', () => {
    const packet = parseHex('906f0001 00000001 00000002 bede0002 22aabbcc 0010a300 ff');
    assert.equal(parseRtp(packet).audioLevel, 35);
  });

  test('padding is not part of the payload', () => {
    const packet = parseHex('a0600001 00000001 00000002 ff000003');
    assert.deepEqual(parseRtp(packet).payload, parseHex('ff'));
  });
});

describe('VP8', () => {
  test('any input gives null or a picture id that fits inside the input', () =>
    fc.assert(
      fc.property(randomBytes, (payload) => {
        const pictureId = parseVp8Descriptor(payload)?.pictureId ?? null;
        return pictureId === null || payload.length > 4;
      })
    ));

  test('a keyframe is found after the optional layer fields', () => {
    const expected = { pictureId: 0x0102, startsKeyframe: true };
    assert.deepEqual(parseVp8Descriptor(parseHex('90e08102 0101 10')), expected);
  });

  test('a continuation packet never starts a keyframe', () =>
    assert.equal(parseVp8Descriptor(parseHex('80808102 00')).startsKeyframe, false));
});

describe('RTCP', () => {
  test('any compound input gives at most one message for each 12 bytes', () =>
    fc.assert(
      fc.property(fc.array(anyPacket, { maxLength: 3 }), (packets) => {
        const buffer = Buffer.concat(packets);
        return parseRtcp(buffer).length <= buffer.length / 12;
      })
    ));

  test('a truncated compound packet keeps its complete parts', () => {
    const buffer = Buffer.concat([buildPli(ssrc), buildRemb(ssrc, 1).subarray(0, 18)]);
    assert.deepEqual(parseRtcp(buffer), [{ type: 'pli', ssrc }]);
  });

  test('a NACK bitmask expands across the sequence wrap', () => {
    const [nack] = parseRtcp(parseHex('81cd0003 00000001 00000002 ffff8001'));
    assert.deepEqual(nack.sequenceNumbers, [65_535, 0, 15]);
  });

  test('a REMB keeps its bitrate to 18 bits', () =>
    fc.assert(
      fc.property(fc.nat(), (bitrate) => {
        const [remb] = parseRtcp(buildRemb(ssrc, bitrate));
        return Math.abs(remb.bitrate - bitrate) <= bitrate / 2 ** 17;
      })
    ));

  test('the round-trip time excludes the time that the receiver held the report', () => {
    const [{ compactNtp }] = parseRtcp(buildSenderReport({ ...SENDER_REPORT, ssrc }));
    const block = { senderReportNtp: compactNtp, senderReportAgeMs: 700 };
    assert.equal(Math.round(calculateRoundTripMs(block, SENDER_REPORT.epochMs + 780)), 80);
  });
});

test('forwarding continues after any sequence of damaged packets', () =>
  fc.assert(
    fc.property(fc.array(anyPacket, { minLength: 20, maxLength: 30 }), (packets) => {
      const { room, sender, viewer } = createWatchedRoom();
      const bystander = room.addClient();
      for (const packet of packets) {
        sender.sendPacket(packet);
        viewer.sendPacket(packet);
        room.advanceTime(150);
      }
      bystander.sendAudio();
      assert.equal(viewer.received.audio.at(-1).csrc, bystander.csrc);
    }),
    { numRuns: 150 }
  ));

describe('SDP', () => {
  const { credentials } = parseAnswer(TEST_ANSWER);

  test('the offer has one candidate, at the configured address and port', () => {
    const offer = buildOffer(credentials, { address: '203.0.113.5', port: 4001 });
    assert.deepEqual(offer.match(/\S+ \d+ typ \w+/g), ['203.0.113.5 4001 typ host']);
  });

  test("a client's candidates never reach the transport", () => {
    const answer = parseAnswer(`a=candidate:1 1 UDP 1 127.0.0.1 9 typ host\r\n${TEST_ANSWER}`);
    assert.doesNotMatch(buildTransportDescription(answer.credentials), /candidate/);
  });

  for (const attribute of ['ice-ufrag', 'ice-pwd', 'fingerprint', 'setup', 'mid', 'ssrc']) {
    test(`an answer without ${attribute} is refused`, () => {
      const sdp = TEST_ANSWER.replace(`a=${attribute}:`, 'a=other:');
      assert.throws(() => parseAnswer(sdp), { fields: { sdp: 'invalid' } });
    });
  }
});
