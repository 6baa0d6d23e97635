const PERMISSION_ERROR_NAMES = ['NotAllowedError', 'SecurityError'];

/**
 * Owns the 'camera' or the 'microphone', which is open only while it is on. Its `error` is 'denied',
 * 'unavailable' or null. `onChange` is called before a stream is released, so that its users can
 * detach from it.
 */
export function createInput({ device, kind, onChange }) {
  let state = { error: null, stream: null, deviceId: null, isRequested: false };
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

  function handleFailure(cause) {
    const error = PERMISSION_ERROR_NAMES.includes(cause?.name) ? 'denied' : 'unavailable';
    releaseStream({ error, deviceId: null });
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
      updateState({ stream: null, error: null });
      return;
    }
    const [track] = stream.getTracks();
    // Fires when the device is unplugged or taken by another app.
    track.addEventListener('ended', () => {
      if (state.stream === stream) handleFailure();
    });
    updateState({ stream, error: null });
  }

  async function syncStream() {
    if (!shouldCapture()) releaseStream();
    else if (!state.stream) adoptStream(await device.media.openStream(kind, state.deviceId));
  }

  async function updatePermission({ shouldPrompt }) {
    const { check, request } = device.permissions;
    isPermitted = await (shouldPrompt && isStarted ? request(kind) : check(kind));
    if (!isPermitted) {
      releaseStream({ error: 'denied' });
    } else if (shouldCapture()) {
      await syncStream();
    } else {
      const devices = await device.media.listInputs(kind);
      releaseStream({ error: devices.length > 0 ? null : 'unavailable' });
    }
  }

  return {
    getState: () => ({ ...state, isOn: state.isRequested && !state.error }),

    start({ shouldPrompt }) {
      isStarted = true;
      return enqueueOperation(() => updatePermission({ shouldPrompt }));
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
