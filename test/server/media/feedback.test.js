import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  buildNack,
  buildPli,
  buildReceiverReport,
  buildRemb,
} from '../../../server/media/packets/rtcpBuilder.js';
import { VIDEO_SLOTS } from '../../../server/media/sdp.js';
import { createSimulatedRoom, createWatchedRoom } from '../../support/media/simulatedRoom.js';

const [{ ssrc }] = VIDEO_SLOTS;

describe('keyframe requests', () => {
  test('requests from many viewers merge into one every 350 ms', () => {
    const room = createSimulatedRoom();
    const [sender, ...viewers] = room.addClients(6);
    viewers.forEach((viewer) => viewer.subscribeTo([sender]));
    room.advanceTime(300);
    assert.equal(sender.listFeedback('pli').length, 1);
    room.advanceTime(50);
    assert.equal(sender.listFeedback('pli').length, 2);
  });

  test('requests stop once the keyframe arrives', () => {
    const { room, sender } = createWatchedRoom();
    room.advanceTime(2000);
    assert.equal(sender.listFeedback('pli').length, 1);
  });

  test("a viewer's request inside the interval is sent after it", () => {
    const { room, sender, viewer } = createWatchedRoom();
    viewer.sendPacket(buildPli(ssrc));
    room.advanceTime(2000);
    assert.equal(sender.listFeedback('pli').length, 2);
  });
});

describe('uplink', () => {
  function loseOnePacket() {
    const watchedRoom = createWatchedRoom({ firstSequence: 100 });
    const lostPacket = watchedRoom.sender.buildFrame();
    watchedRoom.sender.sendFrame();
    return { ...watchedRoom, lostPacket };
  }

  test('a missing packet is requested four times at most', () => {
    const { room, sender } = loseOnePacket();
    room.advanceTime(3000);
    const requests = sender.listFeedback('nack').flatMap((nack) => nack.sequenceNumbers);
    assert.deepEqual(requests, [101, 101, 101, 101]);
  });

  test('a recovered packet is forwarded into its gap', () => {
    const { sender, viewer, lostPacket } = loseOnePacket();
    sender.sendPacket(lostPacket);
    assert.deepEqual(
      viewer.received.video.map((packet) => packet.sequenceNumber),
      [1, 3, 2]
    );
  });

  test('the receiver report counts a loss even if it was recovered', () => {
    const { room, sender, lostPacket } = loseOnePacket();
    sender.sendPacket(lostPacket);
    room.advanceTime(1000);
    const [{ lostCount, highestSequence }] = sender.listFeedback('reception');
    assert.deepEqual({ lostCount, highestSequence }, { lostCount: 1, highestSequence: 102 });
  });

  test('the bitrate cap is lowered while nobody watches', () => {
    const { room, sender, viewer } = loseOnePacket();
    room.advanceTime(1000);
    viewer.subscribeTo([]);
    sender.sendFrame();
    room.advanceTime(1000);
    assert.deepEqual(
      sender.listFeedback('remb').map(({ bitrate }) => bitrate),
      [200_000, 100_000]
    );
  });
});

describe('retransmission', () => {
  test('a requested packet is resent with the payload that was first forwarded', () => {
    const { viewer } = createWatchedRoom();
    viewer.sendPacket(buildNack(ssrc, [1]));
    assert.deepEqual(viewer.received.rtx[0].payload.subarray(2), viewer.received.video[0].payload);
  });

  test('retransmissions are capped near a quarter of the video sent', () => {
    const { room, sender, viewer } = createWatchedRoom();
    for (let sequenceNumber = 2; sequenceNumber <= 1000; sequenceNumber += 1) {
      sender.sendFrame();
      viewer.sendPacket(buildNack(ssrc, [sequenceNumber]));
      room.advanceTime(50);
    }
    const resentCount = viewer.received.rtx.length;
    assert.ok(resentCount > 200 && resentCount < 300, `Resent ${resentCount} of 1000 packets`);
  });
});

describe('downlink adaptation', () => {
  /** The viewer receives four videos of 200 kbit/s each. */
  function createLoadedLink() {
    const room = createSimulatedRoom();
    const [viewer, ...senders] = room.addClients(5);
    viewer.subscribeTo(senders);

    function runSeconds(secondCount) {
      for (let count = 0; count < secondCount * 30; count += 1) {
        senders.forEach((sender) => sender.sendKeyframe());
        if (count % 3 === 2) room.advanceTime(100);
      }
    }
    runSeconds(2);

    return {
      viewer,
      senders,
      runSeconds,
      listVideoUserIds: () => viewer.listEvents('media:slots').at(-1).videoUserIds.filter(Boolean),
      reportEstimates: (...bitrates) =>
        bitrates.forEach((bitrate) => viewer.sendPacket(buildRemb(ssrc, bitrate))),
      reportLoss: (lostCount) =>
        viewer.sendPacket(buildReceiverReport({ ssrc, lostCount, highestSequence: 100 })),
      reportRoundTrips(...roundTrips) {
        for (const roundTripMs of roundTrips) {
          const senderReportNtp = viewer.listFeedback('senderReport').at(-1).compactNtp;
          runSeconds(1);
          const senderReportAgeMs = 1000 - roundTripMs;
          viewer.sendPacket(buildReceiverReport({ ssrc, senderReportNtp, senderReportAgeMs }));
        }
        runSeconds(1);
      },
    };
  }

  test('a falling estimate keeps the videos of highest priority', () => {
    const link = createLoadedLink();
    link.reportEstimates(900_000, 300_000);
    link.runSeconds(1);
    assert.deepEqual(link.listVideoUserIds(), [link.senders[0].userId]);
  });

  test('sound continues when all video is paused, and the client is told', () => {
    const link = createLoadedLink();
    link.reportEstimates(900_000, 60_000);
    link.runSeconds(1);
    link.senders[0].sendAudio();
    assert.deepEqual(link.listVideoUserIds(), []);
    assert.equal(link.viewer.listEvents('media:slots').at(-1).isVideoLimited, true);
    assert.equal(link.viewer.received.audio.length, 1);
  });

  const CASES = [
    ['a low estimate that is rising', (link) => link.reportEstimates(200_000, 220_000), 4],
    ['5% loss', (link) => link.reportLoss(5), 4],
    ['30% loss', (link) => link.reportLoss(30), 2],
    ['a long but steady round trip', (link) => link.reportRoundTrips(700, 700, 700), 4],
    ['one delay spike', (link) => link.reportRoundTrips(50, 600, 50), 4],
    ['a growing queue', (link) => link.reportRoundTrips(50, 200, 350), 3],
  ];
  for (const [name, sendReports, expectedCount] of CASES) {
    test(`${name} leaves ${expectedCount} of 4 videos`, () => {
      const link = createLoadedLink();
      sendReports(link);
      link.runSeconds(1);
      assert.equal(link.listVideoUserIds().length, expectedCount);
    });
  }

  test('every video returns once the link recovers', () => {
    const link = createLoadedLink();
    link.reportEstimates(900_000, 60_000);
    link.runSeconds(30);
    assert.equal(link.listVideoUserIds().length, 4);
  });

  test('a failed probe doubles the delay before the next', () => {
    const link = createLoadedLink();
    link.reportEstimates(900_000, 60_000);
    link.runSeconds(6);
    assert.equal(link.listVideoUserIds().length, 1);
    link.reportEstimates(50_000);
    link.runSeconds(6);
    assert.equal(link.listVideoUserIds().length, 0);
  });
});
