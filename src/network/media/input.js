const PERMISSION_ERROR_NAMES = ['NotAllowedError', 'SecurityError'];

/**
 * Owns the 'camera' or the 'microphone', which is open only while it is on.
 * `onChange` is called before a stream is released, so that its users can detach from it.
 */
export function createInput({ device, kind, isInitiallyOn, onChange }) {
  let state = { status: 'pending', stream: null, deviceId: null, isRequested: isInitiallyOn };
  let isStarted = false;
  let isPermitted = false;
  let lastOperation = Promise.resolve();

  function updateState(changes) {
    state = { ...state, ...changes };
    onChange();
  }

  function releaseStream(changes) {
    const { stream } = state;
    updateState({ stream: null, ...changes });
    if (stream) device.media.releaseStream(stream);
  }

  function handleFailure(error) {
    const status = PERMISSION_ERROR_NAMES.includes(error?.name) ? 'denied' : 'unavailable';
    releaseStream({ status, deviceId: null });
  }

  // Serialized, because a camera cannot be opened twice and the system shows one prompt at a time.
  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation).catch(handleFailure);
    return lastOperation;
  }

  const shouldCapture = () => isStarted && isPermitted && state.isRequested;

  function adoptStream(stream) {
    if (!shouldCapture()) {
      device.media.releaseStream(stream);
      updateState({ stream: null, status: 'ready' });
      return;
    }
    const [track] = stream.getTracks();
    // Fires when the device is unplugged or taken by another app.
    track.addEventListener('ended', () => {
      if (state.stream === stream) handleFailure();
    });
    updateState({ stream, status: 'ready' });
  }

  async function syncStream() {
    if (!shouldCapture()) releaseStream();
    else if (!state.stream) adoptStream(await device.media.openStream(kind, state.deviceId));
  }

  async function updatePermission(shouldPrompt) {
    const { check, request } = device.permissions;
    isPermitted = await (shouldPrompt && isStarted ? request(kind) : check(kind));
    if (!isPermitted) {
      releaseStream({ status: 'denied' });
    } else if (shouldCapture()) {
      await syncStream();
    } else {
      const devices = await device.media.listInputs(kind);
      releaseStream({ status: devices.length > 0 ? 'ready' : 'unavailable' });
    }
  }

  return {
    getState: () => ({
      ...state,
      isOn: state.isRequested && ['pending', 'ready'].includes(state.status),
    }),

    start(shouldPrompt) {
      isStarted = true;
      return enqueueOperation(() => updatePermission(shouldPrompt));
    },

    setOn(isRequested) {
      updateState({ isRequested });
      return enqueueOperation(syncStream);
    },

    selectDevice: (deviceId) =>
      enqueueOperation(async () => {
        if (kind === 'camera' && state.stream) {
          updateState({ deviceId });
          adoptStream(await device.media.switchCamera(state.stream, deviceId));
        } else {
          releaseStream({ deviceId });
          await syncStream();
        }
      }),

    stop() {
      isStarted = false;
      return enqueueOperation(syncStream);
    },
  };
}
