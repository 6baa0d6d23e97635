import { createConnection } from './connection.js';
import { createInput } from './input.js';

const getActiveTrack = ({ isOn, stream }) => (isOn && stream ? stream.getTracks()[0] : null);

const findDevice = (devices, deviceId) => devices.find(({ id }) => id === deviceId) ?? devices[0];

/**
 * Owns the camera, microphone, audio routing and media connection for one visit to a live room.
 * `subscribe` and `getState` fit `useSyncExternalStore`. docs/media.md describes the state.
 */
export function createMediaSession({ device, socket, isMicOn = false, isCameraOn = false }) {
  const listeners = new Set();
  const createDeviceInput = (kind, isInitiallyOn) =>
    createInput({ device, kind, isInitiallyOn, onChange: handleInputChange });
  const inputs = {
    microphone: createDeviceInput('microphone', isMicOn),
    camera: createDeviceInput('camera', isCameraOn),
  };
  const connection = createConnection({ device, socket, onChange: publishState });
  let devices = { camera: [], microphone: [], speaker: [] };
  let speakerId = null;
  let audioRouting = null;
  let state = buildState();

  function buildState() {
    const microphone = inputs.microphone.getState();
    const camera = inputs.camera.getState();
    const cameraDevice = findDevice(devices.camera, camera.deviceId);
    return {
      ...connection.getState(),
      microphoneStatus: microphone.status,
      cameraStatus: camera.status,
      isMicOn: microphone.isOn,
      isCameraOn: camera.isOn,
      localStream: camera.isOn ? camera.stream : null,
      isFrontCamera: cameraDevice?.type !== 'back',
      devices,
      selectedDeviceIds: {
        camera: cameraDevice?.id ?? null,
        microphone: findDevice(devices.microphone, microphone.deviceId)?.id ?? null,
        speaker: findDevice(devices.speaker, speakerId)?.id ?? null,
      },
    };
  }

  function publishState() {
    state = buildState();
    listeners.forEach((listener) => listener());
  }

  function handleInputChange() {
    connection.setTracks({
      microphone: getActiveTrack(inputs.microphone.getState()),
      camera: getActiveTrack(inputs.camera.getState()),
    });
    publishState();
  }

  function handleOutputsChange({ outputs, selectedId }) {
    devices = { ...devices, speaker: outputs };
    speakerId = selectedId;
    publishState();
  }

  function startAudioRouting() {
    audioRouting ??= device.media.startAudioRouting(handleOutputsChange);
  }

  async function updateInputList(kind) {
    const inputList = await device.media.listInputs(kind).catch(() => []);
    devices = { ...devices, [kind]: inputList };
    publishState();
  }

  // The list is read again because devices may be named only once one of them has been opened.
  async function setInputOn(kind, isOn) {
    await inputs[kind].setOn(isOn);
    if (isOn) await updateInputList(kind);
  }

  return {
    getState: () => state,
    setMicOn: (isOn) => setInputOn('microphone', isOn),
    setCameraOn: (isOn) => setInputOn('camera', isOn),
    setVisibleUserIds: connection.setVisibleUserIds,
    disconnect: connection.disconnect,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Never rejects: a failure becomes the input's status. */
    async startCapture({ shouldPrompt = true } = {}) {
      startAudioRouting();
      for (const kind of ['camera', 'microphone']) {
        // The session can be closed while a permission prompt is open.
        if (!audioRouting) return;
        await inputs[kind].start(shouldPrompt);
        await updateInputList(kind);
      }
    },

    async flipCamera() {
      const cameras = devices.camera;
      if (cameras.length < 2) return;
      const index = cameras.findIndex(({ id }) => id === state.selectedDeviceIds.camera);
      await inputs.camera.selectDevice(cameras[(index + 1) % cameras.length].id);
    },

    selectDevice: (kind, id) =>
      kind === 'speaker' ? audioRouting?.selectOutput(id) : inputs[kind].selectDevice(id),

    connect(liveRoomId) {
      startAudioRouting();
      connection.connect(liveRoomId);
    },

    async close() {
      connection.disconnect();
      audioRouting?.stop();
      audioRouting = null;
      await Promise.all([inputs.camera.stop(), inputs.microphone.stop()]);
    },
  };
}
