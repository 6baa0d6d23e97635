import { VIDEO_CAPTURE_FORMAT } from '@larkway/domain/media';
import { mediaDevices } from 'react-native-webrtc';

// Phones list every lens, so cameras are identified by facing mode and the system picks the lens.
const CAMERAS = [
  { id: 'user', type: 'front', facing: 'front' },
  { id: 'environment', type: 'back', facing: 'environment' },
];

// The microphone follows the audio route, so there is nothing to choose.
const MICROPHONE = { id: 'default', label: null, type: 'default' };

// applyConstraints resets any constraint that is left out to 1280x720 at 30 fps.
const getVideoConstraints = (cameraId) => ({
  ...VIDEO_CAPTURE_FORMAT,
  facingMode: cameraId ?? 'user',
});

export async function listInputs(kind) {
  const devices = await mediaDevices.enumerateDevices();
  if (kind === 'microphone') {
    return devices.some((device) => device.kind === 'audioinput') ? [MICROPHONE] : [];
  }
  const cameras = CAMERAS.filter(({ facing }) => devices.some((item) => item.facing === facing));
  return cameras.map(({ id, type }) => ({ id, label: null, type }));
}

// Asked for both kinds, getUserMedia silently omits a denied one, so each is opened alone.
export const openStream = (kind, deviceId) =>
  mediaDevices.getUserMedia(
    kind === 'camera' ? { video: getVideoConstraints(deviceId) } : { audio: true }
  );

export async function switchCamera(stream, cameraId) {
  await stream.getVideoTracks()[0].applyConstraints(getVideoConstraints(cameraId));
  return stream;
}

// stop() only disables a track; release() frees the native capturer.
export function releaseStream(stream) {
  stream.getTracks().forEach((track) => track.stop());
  stream.release();
}
