import { combineCleanups } from '../../utils/cleanup.js';
import { selectIsForeground } from '../connection.js';
import { watchState } from '../watchState.js';
import { recordSpeakers, selectIsCameraRequested, selectIsMicRequested } from './controlsSlice.js';

// Phones stop capturing in the background, so both devices are off, and shown as off, until return.
const selectShouldUseMic = (state) => selectIsMicRequested(state) && selectIsForeground(state);
const selectShouldUseCamera = (state) =>
  selectIsCameraRequested(state) && selectIsForeground(state);

/** Applies the user's choices to `media` and records who speaks. Returns the stop function. */
export function syncDevices(store, media) {
  function recheckPermissions(isForeground) {
    const { microphoneStatus, cameraStatus } = media.getState();
    if (isForeground && [microphoneStatus, cameraStatus].includes('denied')) {
      media.startCapture({ shouldPrompt: false });
    }
  }

  return combineCleanups([
    watchState(store, selectShouldUseMic, (isOn) => media.setMicOn(isOn)),
    watchState(store, selectShouldUseCamera, (isOn) => media.setCameraOn(isOn)),
    watchState(store, selectIsForeground, recheckPermissions),
    watchState(
      media,
      ({ speakerIds }) => speakerIds,
      (speakerIds) => speakerIds.length > 0 && store.dispatch(recordSpeakers(speakerIds))
    ),
  ]);
}
