import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MAX_MEDIA_PEERS } from '@larkway/domain/media';
import { buildNack } from '../../../server/media/packets/rtcpBuilder.js';
import { parseVp8Descriptor } from '../../../server/media/packets/vp8.js';
import { VIDEO_SLOTS } from '../../../server/media/sdp.js';
import { CAMERA_SSRC } from '../../support/media/packets.js';
import {
  createSimulatedRoom,
  createWatchedRoom,
  TEST_ANSWER,
} from '../../support/media/simulatedRoom.js';

const listField = (packets, name) => packets.map((packet) => packet[name]);
const getSpeakerIds = (client) => client.listEvents('media:speakers').at(-1).userIds;

describe('video slots', () => {
  function switchSource() {
    const { room, sender, viewer } = createWatchedRoom();
    const nextSender = room.addClient({ firstSequence: 40_000 });
    sender.sendFrame();
    room.advanceTime(1000);
    viewer.subscribeTo([nextSender]);
    nextSender.sendFrame();
    nextSender.sendKeyframe();
    nextSender.sendFrame();
    return viewer.received.video;
  }

  test('video goes only to those who subscribed', () => {
    const { room, sender, viewer } = createWatchedRoom();
    const listener = room.addClient();
    sender.sendKeyframe();
    assert.deepEqual([viewer.received.video.length, listener.received.video.length], [2, 0]);
  });

  test('a new source starts on a keyframe', () => {
    const descriptors = switchSource().map(({ payload }) => parseVp8Descriptor(payload));
    assert.deepEqual(listField(descriptors, 'startsKeyframe'), [true, false, true, false]);
  });

  test('a switch keeps the SSRC', () =>
    assert.deepEqual(listField(switchSource(), 'ssrc'), Array(4).fill(VIDEO_SLOTS[0].ssrc)));

  test('a switch keeps sequence numbers consecutive', () =>
    assert.deepEqual(listField(switchSource(), 'sequenceNumber'), [1, 2, 3, 4]));

  test('a switch keeps picture ids consecutive', () => {
    const descriptors = switchSource().map(({ payload }) => parseVp8Descriptor(payload));
    assert.deepEqual(listField(descriptors, 'pictureId'), [1, 2, 3, 4]);
  });

  test('a switch advances the timestamp by the elapsed time', () =>
    assert.deepEqual(listField(switchSource(), 'timestamp'), [1, 6001, 96_001, 102_001]));

  test("a source's sequence wrap leaves no gap", () => {
    const { sender, viewer } = createWatchedRoom({ firstSequence: 65_535 });
    sender.sendFrame();
    assert.deepEqual(listField(viewer.received.video, 'sequenceNumber'), [1, 2]);
  });

  test('a source keeps its slot when the page is reordered', () => {
    const { room, sender, viewer } = createWatchedRoom();
    viewer.subscribeTo([room.addClient(), sender]);
    sender.sendFrame();
    assert.deepEqual(listField(viewer.received.video, 'ssrc'), Array(2).fill(VIDEO_SLOTS[0].ssrc));
  });

  test('a slot is announced only once its keyframe has been sent', () => {
    const [sender, viewer] = createSimulatedRoom().addClients(2);
    viewer.subscribeTo([sender]);
    sender.sendFrame();
    assert.deepEqual(viewer.listEvents('media:slots'), []);
    sender.sendKeyframe();
    assert.equal(viewer.listEvents('media:slots')[0].videoUserIds[0], sender.userId);
  });

  test('a subscription that arrives out of order is ignored', () => {
    const { sender, viewer } = createWatchedRoom();
    viewer.subscribeTo([], 3);
    viewer.subscribeTo([sender], 2);
    sender.sendKeyframe();
    assert.equal(viewer.received.video.length, 1);
  });
});

describe('audio', () => {
  function speakAtLevels(room, speakers, levels) {
    for (let round = 0; round < 30; round += 1) {
      speakers.forEach((speaker, index) => speaker.sendAudio({ audioLevel: levels[index] }));
      room.advanceTime(50);
    }
  }
  const listLastVoices = (client) => new Set(listField(client.received.audio.slice(-9), 'csrc'));

  test('a speaker does not receive their own voice', () => {
    const [speaker, listener] = createSimulatedRoom().addClients(2);
    speaker.sendAudio();
    assert.deepEqual([speaker.received.audio.length, listener.received.audio.length], [0, 1]);
  });

  test('the three loudest voices are forwarded', () => {
    const room = createSimulatedRoom();
    const [listener, ...speakers] = room.addClients(6);
    speakAtLevels(room, speakers, [90, 44, 20, 15, 10]);
    assert.deepEqual(listLastVoices(listener), new Set(listField(speakers.slice(2), 'csrc')));
  });

  test('a slightly louder voice does not cut off a current speaker', () => {
    const room = createSimulatedRoom();
    const [listener, ...speakers] = room.addClients(5);
    speakAtLevels(room, speakers, [127, 30, 30, 30]);
    speakAtLevels(room, speakers, [27, 30, 30, 30]);
    assert.deepEqual(listLastVoices(listener), new Set(listField(speakers.slice(1), 'csrc')));
  });

  test('a voice is announced as speaking, and background noise is not', () => {
    const room = createSimulatedRoom();
    const clients = room.addClients(2);
    speakAtLevels(room, clients, [30, 70]);
    assert.deepEqual(getSpeakerIds(clients[1]), [clients[0].userId]);
  });

  test('a speaker who stops sending is no longer announced', () => {
    const room = createSimulatedRoom();
    const speaker = room.addClient();
    speakAtLevels(room, [speaker], [30]);
    room.advanceTime(2000);
    assert.deepEqual(getSpeakerIds(speaker), []);
  });
});

describe('enforcement against a client that keeps sending', () => {
  function countPacketsAfter(changeSender) {
    const { room, sender, viewer } = createWatchedRoom();
    changeSender(sender);
    sender.sendAudio();
    sender.sendKeyframe();
    room.advanceTime(300);
    const { audio, video } = viewer.received;
    return { audio: audio.length, video: video.length - 1, speakers: getSpeakerIds(viewer).length };
  }
  const NOTHING = { audio: 0, video: 0, speakers: 0 };

  test('mute stops sound and leaves video', () => {
    const counts = countPacketsAfter((sender) => sender.updateMember({ isMicOn: false }));
    assert.deepEqual(counts, { audio: 0, video: 1, speakers: 0 });
  });

  test('camera off stops video and leaves sound', () => {
    const counts = countPacketsAfter((sender) => sender.updateMember({ isCameraOn: false }));
    assert.deepEqual(counts, { audio: 1, video: 0, speakers: 1 });
  });

  test('nothing crosses between breakout rooms', () => {
    const counts = countPacketsAfter((sender) => sender.updateMember({ breakoutRoomId: 'one' }));
    assert.deepEqual(counts, NOTHING);
  });

  test('nothing arrives from a removed member', () =>
    assert.deepEqual(
      countPacketsAfter((sender) => sender.removeMember()),
      NOTHING
    ));

  test('nothing arrives from a device that another has replaced', () => {
    const counts = countPacketsAfter((sender) => sender.updateMember({ socketId: 'second' }));
    assert.deepEqual(counts, NOTHING);
  });

  test('a removed member receives nothing more', () => {
    const { sender, viewer } = createWatchedRoom();
    viewer.removeMember();
    sender.sendAudio();
    sender.sendKeyframe();
    assert.deepEqual([viewer.received.audio.length, viewer.received.video.length], [0, 1]);
  });

  test('sound sent on the camera stream is dropped', () => {
    const { sender, viewer } = createWatchedRoom({ isMicOn: false });
    sender.sendAudio({ ssrc: CAMERA_SSRC, sequenceNumber: 101 });
    assert.deepEqual([viewer.received.audio.length, viewer.received.video.length], [0, 1]);
  });

  test('video sent in another breakout room cannot be requested afterwards', () => {
    const { sender, viewer } = createWatchedRoom({ breakoutRoomId: 'one' });
    sender.updateMember({ breakoutRoomId: null });
    sender.sendKeyframe();
    viewer.sendPacket(buildNack(VIDEO_SLOTS[0].ssrc, [0, 1]));
    assert.deepEqual(
      viewer.received.rtx.map(({ payload }) => payload.readUInt16BE(0)),
      [1]
    );
  });
});

describe('limits', () => {
  test('a socket that is not a member cannot join', () => {
    const { room } = createWatchedRoom();
    const parameters = { socketId: 'unknown', connectionId: 'new' };
    assert.throws(() => room.runCommand('join', parameters), { code: 'not_found' });
  });

  test("a second connection closes the socket's first", () => {
    const { room, viewer } = createWatchedRoom();
    room.runCommand('join', { socketId: viewer.socketId, connectionId: 'new' });
    assert.equal(viewer.isClosed(), true);
  });

  test('a second answer is refused', () => {
    const { room, viewer } = createWatchedRoom();
    const parameters = { connectionId: viewer.connectionId, sdp: TEST_ANSWER };
    assert.throws(() => room.runCommand('answer', parameters), { code: 'already_answered' });
  });

  test('a full room refuses another connection', () => {
    const room = createSimulatedRoom();
    room.addClients(MAX_MEDIA_PEERS);
    assert.throws(() => room.addClient(), { code: 'room_full' });
  });

  test('a connection that never opens is closed', () => {
    const room = createSimulatedRoom();
    const client = room.addClient({ isOpen: false });
    room.advanceTime(31_000);
    assert.equal(client.listEvents('media:closed')[0].connectionId, client.connectionId);
  });

  test('at most 500 packets a second are accepted from a client', () => {
    const { sender, viewer } = createWatchedRoom();
    for (let count = 0; count < 600; count += 1) sender.sendFrame({ payloadBytes: 10 });
    assert.equal(viewer.received.video.length, 500);
  });

  test('an oversized packet is dropped', () => {
    const { sender, viewer } = createWatchedRoom();
    sender.sendFrame({ payloadBytes: 1400 });
    assert.equal(viewer.received.video.length, 1);
  });
});
