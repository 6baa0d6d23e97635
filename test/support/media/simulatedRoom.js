import { randomUUID } from 'node:crypto';
import { createForwarder } from '../../../server/media/forwarder.js';
import { isRtcp, parseRtcp } from '../../../server/media/packets/rtcpParser.js';
import {
  AUDIO_CODEC,
  parseRtp,
  RTX_PAYLOAD_TYPE,
  VIDEO_CODEC,
} from '../../../server/media/packets/rtp.js';
import { getCsrc } from '../../../server/media/publisher.js';
import { buildAnswer, buildAudioPacket, buildVideoPacket, readCsrc } from './packets.js';

const TIMER_INTERVAL_MS = 50;
const KINDS_BY_PAYLOAD_TYPE = {
  [AUDIO_CODEC.payloadType]: 'audio',
  [VIDEO_CODEC.payloadType]: 'video',
  [RTX_PAYLOAD_TYPE]: 'rtx',
};

export const TEST_ANSWER = buildAnswer(
  [
    'a=ice-ufrag:test',
    `a=ice-pwd:${'p'.repeat(24)}`,
    `a=fingerprint:sha-256 ${Array(32).fill('AB').join(':')}`,
    'a=setup:active',
  ].join('\r\n')
);

function createSender(sendPacket, firstSequence) {
  let audioSequence = firstSequence;
  let videoSequence = firstSequence;

  function buildFrame(options) {
    const sequenceNumber = videoSequence++;
    const timestamp = sequenceNumber * 6000;
    return buildVideoPacket({ sequenceNumber, timestamp, pictureId: sequenceNumber, ...options });
  }

  return {
    sendPacket,
    buildFrame,
    sendFrame: (options) => sendPacket(buildFrame(options)),
    sendKeyframe: () => sendPacket(buildFrame({ isKeyframe: true })),
    sendAudio(options) {
      const sequenceNumber = audioSequence++;
      const timestamp = sequenceNumber * 960;
      sendPacket(buildAudioPacket({ sequenceNumber, timestamp, audioLevel: 30, ...options }));
    },
  };
}

/** Runs the real forwarder on in-memory transports and a manual clock. */
export function createSimulatedRoom() {
  const transports = [];
  const events = [];
  let members = [];
  let now = Date.UTC(2027, 0, 8);

  function createTransport(listeners) {
    const received = { audio: [], video: [], rtx: [], rtcp: [] };
    const transport = {
      ...listeners,
      received,
      isClosed: false,
      createOffer: () => 'offer',
      acceptCredentials: () => {},
      close: () => Object.assign(transport, { isClosed: true }),
      sendPacket(buffer) {
        if (isRtcp(buffer)) return received.rtcp.push(...parseRtcp(buffer));
        const packet = { ...parseRtp(buffer), csrc: readCsrc(buffer) };
        return received[KINDS_BY_PAYLOAD_TYPE[packet.payloadType]].push(packet);
      },
    };
    transports.push(transport);
    return transport;
  }

  const onEvent = (event) => events.push(event);
  const forwarder = createForwarder({ createTransport, getTime: () => now, onEvent });
  const runCommand = (command, parameters) =>
    forwarder.commands[command]({ liveRoomId: 'room', ...parameters });

  function setMembers(nextMembers) {
    members = nextMembers;
    runCommand('route', { members });
  }

  function addClient({ firstSequence = 100, isOpen = true, ...memberFields } = {}) {
    const [userId, socketId, connectionId] = [randomUUID(), randomUUID(), randomUUID()];
    const member = { userId, socketId, breakoutRoomId: null, isMicOn: true, isCameraOn: true };
    setMembers([...members, Object.assign(member, memberFields)]);
    runCommand('join', { socketId, connectionId });
    runCommand('answer', { connectionId, sdp: TEST_ANSWER });
    const transport = transports.at(-1);
    if (isOpen) transport.onOpen();
    let lastRevision = 0;

    return {
      ...createSender(transport.onPacket, firstSequence),
      userId,
      socketId,
      connectionId,
      csrc: getCsrc(userId),
      received: transport.received,
      isClosed: () => transport.isClosed,
      listFeedback: (type) => transport.received.rtcp.filter((message) => message.type === type),
      listEvents: (name) =>
        events
          .filter(({ socketIds, eventName }) => eventName === name && socketIds.includes(socketId))
          .map(({ payload }) => payload),
      removeMember: () => setMembers(members.filter((item) => item.userId !== userId)),
      updateMember: (changes) =>
        setMembers(
          members.map((item) => (item.userId === userId ? { ...item, ...changes } : item))
        ),
      subscribeTo(clients, revision = ++lastRevision) {
        const userIds = clients.map((client) => client.userId);
        runCommand('subscribe', { connectionId, revision, userIds });
      },
    };
  }

  return {
    runCommand,
    addClient,
    addClients: (length) => Array.from({ length }, () => addClient()),
    advanceTime(durationMs) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIMER_INTERVAL_MS) {
        now += TIMER_INTERVAL_MS;
        forwarder.runTimers();
      }
    },
  };
}

/** Returns a room in which `viewer` has received one keyframe from `sender`. */
export function createWatchedRoom(senderOptions) {
  const room = createSimulatedRoom();
  const sender = room.addClient(senderOptions);
  const viewer = room.addClient();
  viewer.subscribeTo([sender]);
  sender.sendKeyframe();
  return { room, sender, viewer };
}
