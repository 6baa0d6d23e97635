import { VIDEO_CAPTURE_FORMAT } from '@larkway/domain/media';
import { createAudioOutput } from './audioOutput.js';
import { BrowserVideoView } from './BrowserVideoView.jsx';
import { listDevices } from './listDevices.js';

function openStream(kind, deviceId) {
  const selection = deviceId ? { deviceId: { exact: deviceId } } : {};
  return navigator.mediaDevices.getUserMedia(
    kind === 'camera' ? { video: { ...VIDEO_CAPTURE_FORMAT, ...selection } } : { audio: selection }
  );
}

const releaseStream = (stream) => stream.getTracks().forEach((track) => track.stop());

export const createMediaAdapters = () => ({
  media: {
    createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
    listInputs: (kind) => listDevices(kind === 'camera' ? 'videoinput' : 'audioinput'),
    openStream,
    releaseStream,
    // A browser cannot move a track to another camera.
    switchCamera(stream, cameraId) {
      releaseStream(stream);
      return openStream('camera', cameraId);
    },
    ...createAudioOutput(),
  },
  VideoView: BrowserVideoView,
});
