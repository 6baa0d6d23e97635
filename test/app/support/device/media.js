import { EventEmitter } from 'node:events';
import { AUDIO_SLOT_MIDS, INPUT_MIDS, VIDEO_SLOT_MIDS } from '@larkway/domain/media';
import { View } from 'react-native';

export const MEDIA_CONNECTION_ID = 'connection-1';

/** With these among the fake socket's handlers, a media session reaches 'connected'. */
export const MEDIA_SOCKET_HANDLERS = {
  'media:connect': () => ({ connectionId: MEDIA_CONNECTION_ID, sdp: 'offer' }),
};

const createDevice = (type) => ({ id: type, label: null, type });

const INPUTS = {
  camera: ['front', 'back'].map(createDevice),
  microphone: [createDevice('default')],
};
const OUTPUTS = ['speaker', 'earpiece'].map(createDevice);

function createEventTarget(properties) {
  const emitter = new EventEmitter();
  return {
    ...properties,
    addEventListener: (eventName, listener) => emitter.on(eventName, listener),
    emitEvent: (eventName, event) => emitter.emit(eventName, event),
  };
}

function createTransceiver(mid) {
  const sender = {
    track: null,
    async replaceTrack(track) {
      sender.track = track;
    },
  };
  return { mid, direction: 'recvonly', sender };
}

function createFakePeerConnection({ isUdpBlocked }) {
  const transceivers = Object.values(INPUT_MIDS).map(createTransceiver);
  const emitTrack = (kind, mid) =>
    connection.emitEvent('track', {
      track: { kind },
      transceiver: { mid },
      streams: [{ id: mid }],
    });

  const connection = createEventTarget({
    connectionState: 'new',
    getTransceivers: () => transceivers,
    createAnswer: async () => ({ type: 'answer', sdp: 'answer' }),
    close: () => connection.setConnectionState('closed'),
    async setRemoteDescription() {
      AUDIO_SLOT_MIDS.forEach((mid) => emitTrack('audio', mid));
      VIDEO_SLOT_MIDS.forEach((mid) => emitTrack('video', mid));
    },
    async setLocalDescription() {
      connection.setConnectionState(isUdpBlocked ? 'connecting' : 'connected');
    },
    setConnectionState(connectionState) {
      connection.connectionState = connectionState;
      connection.emitEvent('connectionstatechange');
    },
  });
  return connection;
}

/** Beyond the device contract, tests get `listLiveTracks()`, `peerConnections` and `isUdpBlocked`. */
export function createMediaAdapters() {
  const openStreams = new Set();
  const media = {
    isUdpBlocked: false,
    peerConnections: [],
    listLiveTracks: () => [...openStreams].flatMap((stream) => stream.getTracks()),

    createPeerConnection() {
      media.peerConnections.push(createFakePeerConnection(media));
      return media.peerConnections.at(-1);
    },
    listInputs: jest.fn(async (kind) => INPUTS[kind]),
    openStream: jest.fn(async (kind) => {
      const track = createEventTarget({ kind: kind === 'camera' ? 'video' : 'audio' });
      const stream = { getTracks: () => [track] };
      openStreams.add(stream);
      return stream;
    }),
    switchCamera: jest.fn(async (stream) => stream),
    releaseStream: (stream) => openStreams.delete(stream),
    playAudio: jest.fn(() => jest.fn()),
    startAudioRouting: jest.fn((onChange) => {
      const selectOutput = async (selectedId) => onChange({ outputs: OUTPUTS, selectedId });
      selectOutput('speaker');
      return { selectOutput, stop: jest.fn() };
    }),
  };
  return { media, VideoView: (videoProps) => <View {...videoProps} /> };
}
