import { render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices } from 'react-native-webrtc';
import { createMediaAdapters } from '../../../src/device/phone/media/index.js';

jest.mock('react-native-webrtc', () => ({
  RTCView: 'RTCView',
  mediaDevices: { enumerateDevices: jest.fn(), getUserMedia: jest.fn() },
}));
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  chooseAudioRoute: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));

const { media, VideoView } = createMediaAdapters();

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('inputs', () => {
  test('a phone with several back lenses lists one front and one back camera', async () => {
    mediaDevices.enumerateDevices.mockResolvedValue([
      { kind: 'videoinput', facing: 'environment', deviceId: '0', groupId: '', label: '0' },
      { kind: 'videoinput', facing: 'front', deviceId: '1', groupId: '', label: '1' },
      { kind: 'videoinput', facing: 'environment', deviceId: '2', groupId: '', label: '2' },
      { kind: 'audioinput', deviceId: 'audio-1', groupId: '', label: 'Audio' },
    ]);
    expect((await media.listInputs('camera')).map(({ type }) => type)).toEqual(['front', 'back']);
  });

  test('the microphone is opened without the camera', async () => {
    await media.openStream('microphone', null);
    expect(mediaDevices.getUserMedia).toHaveBeenCalledWith({ audio: true });
  });

  test('switching the camera keeps the capture format', async () => {
    const applyConstraints = jest.fn();
    await media.switchCamera({ getVideoTracks: () => [{ applyConstraints }] }, 'environment');
    expect(applyConstraints).toHaveBeenCalledWith({
      width: 320,
      height: 240,
      frameRate: 15,
      facingMode: 'environment',
    });
  });

  test('releasing a stream frees its native capturer', () => {
    const stream = { getTracks: () => [{ stop: jest.fn() }], release: jest.fn() };
    media.releaseStream(stream);
    expect(stream.release).toHaveBeenCalled();
  });

  test("the video view shows the stream's URL", () => {
    render(<VideoView stream={{ toURL: () => 'stream-tag' }} isMirrored />);
    expect(screen.toJSON().children[0].props).toMatchObject({
      streamURL: 'stream-tag',
      mirror: true,
    });
  });
});

describe('audio routing on Android', () => {
  const emitDeviceChange = () =>
    DeviceEventEmitter.emit('onAudioDeviceChanged', {
      availableAudioDeviceList: '["BLUETOOTH","SPEAKER_PHONE"]',
      selectedAudioDevice: 'BLUETOOTH',
    });

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('outputs come from the JSON string in the native event', () => {
    const onChange = jest.fn();
    const routing = media.startAudioRouting(onChange);
    emitDeviceChange();
    routing.stop();
    expect(onChange.mock.lastCall[0]).toMatchObject({
      outputs: [{ type: 'speaker' }, { type: 'bluetooth' }],
      selectedId: 'BLUETOOTH',
    });
  });

  test('choosing Bluetooth on Android 12 asks for permission and restarts routing', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
    const onChange = jest.fn();
    const routing = media.startAudioRouting(onChange);
    await waitFor(() => expect(onChange).toHaveBeenCalled());
    await routing.selectOutput(onChange.mock.lastCall[0].outputs[0].id);
    routing.stop();
    expect(InCallManager.start).toHaveBeenCalledTimes(2);
  });

  test('stopping ends the call mode and the events', () => {
    const onChange = jest.fn();
    media.startAudioRouting(onChange).stop();
    emitDeviceChange();
    expect(InCallManager.stop).toHaveBeenCalled();
    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('audio routing on iOS', () => {
  test('sound starts in video mode, which uses the speaker', () => {
    media.startAudioRouting(jest.fn());
    expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
  });

  test('choosing the earpiece forces the speaker off', async () => {
    await media.startAudioRouting(jest.fn()).selectOutput('earpiece');
    expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(false);
  });
});
