import { createConnection } from './connection.js';
import { createInput } from './input.js';

const INPUT_KINDS = ['camera', 'microphone'];

const getActiveTrack = ({ isOn, stream }) => (isOn && stream ? stream.getTracks()[0] : null);

const findDevice = (devices, deviceId) => devices.find(({ id }) => id === deviceId) ?? devices[0];

/**
 * Owns the camera, microphone, audio routing and media connection for one visit to a live room.
 * `subscribe` and `getState` fit `useSyncExternalStore`. docs/media.md describes the state.
 */
export function createMediaSession({ device, socket }) {
  const listeners = new Set();
  const inputs = {
    microphone: createInput({ device, kind: 'microphone', onChange: handleInputChange }),
    camera: createInput({ device, kind: 'camera', onChange: handleInputChange }),
  };
  const connection = createConnection({ device, socket, onChange: publishState });
  let devices = { camera: [], microphone: [], speaker: [] };
  let speakerId = null;
  // Set from startCapture until close.
  let audioRouting = null;
  let state = buildState();

  function buildState() {
    const microphone = inputs.microphone.getState();
    const camera = inputs.camera.getState();
    const cameraDevice = findDevice(devices.camera, camera.deviceId);
    return {
      ...connection.getState(),
      microphoneError: microphone.error,
      cameraError: camera.error,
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

  /** Does nothing in a closed session, and never rejects: a failure becomes the input's error. */
  async function startInput(kind, { shouldPrompt }) {
    if (!audioRouting) return;
    await inputs[kind].start({ shouldPrompt });
    await updateInputList(kind);
  }

  return {
    getState: () => state,
    setInputOn,
    retryInput: (kind) => startInput(kind, { shouldPrompt: true }),
    connect: connection.connect,
    setVisibleUserIds: connection.setVisibleUserIds,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async startCapture() {
      audioRouting ??= device.media.startAudioRouting(handleOutputsChange);
      for (const kind of INPUT_KINDS) await startInput(kind, { shouldPrompt: true });
    },

    /** Finds an input that has since been allowed in Settings or freed by another app. */
    async recheckInputs() {
      const blockedKinds = INPUT_KINDS.filter((kind) => inputs[kind].getState().error);
      for (const kind of blockedKinds) await startInput(kind, { shouldPrompt: false });
    },

    async flipCamera() {
      const cameras = devices.camera;
      if (cameras.length < 2) return;
      const index = cameras.findIndex(({ id }) => id === state.selectedDeviceIds.camera);
      await inputs.camera.selectDevice(cameras[(index + 1) % cameras.length].id);
    },

    selectDevice: (kind, id) =>
      kind === 'speaker' ? audioRouting?.selectOutput(id) : inputs[kind].selectDevice(id),

    async close() {
      connection.disconnect();
      audioRouting?.stop();
      audioRouting = null;
      await Promise.all([inputs.camera.stop(), inputs.microphone.stop()]);
    },
  };
}
