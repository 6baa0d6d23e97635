import { combineCleanups } from '../../utils/cleanup.js';
import { watchState } from '../watchState.js';
import { recordSpeakers, selectIsInputRequested, setInputRequested } from './controlsSlice.js';
import { selectIsInRoom, selectIsScreenVisible } from './selectors.js';

function syncInput(store, media, kind) {
  // Nothing is captured while the controls that show it are out of sight.
  const selectShouldCapture = (state) =>
    selectIsInputRequested(state, kind) && selectIsScreenVisible(state);
  const selectIsBlocked = (mediaState) => mediaState[`${kind}Error`] !== null;
  const applyRequest = () => media.setInputOn(kind, selectShouldCapture(store.getState()));

  // The user sees a blocked input as off, so it must not go live by itself when it recovers.
  function cancelBlockedRequest() {
    if (selectIsInRoom(store.getState()) && selectIsBlocked(media.getState())) {
      store.dispatch(setInputRequested({ kind, isOn: false }));
    }
  }

  applyRequest();
  return combineCleanups([
    watchState(store, selectShouldCapture, applyRequest),
    watchState(store, selectIsInRoom, cancelBlockedRequest),
    watchState(media, selectIsBlocked, cancelBlockedRequest),
  ]);
}

/** Applies the user's choices to `media` and records who speaks. Returns the stop function. */
export const syncDevices = (store, media) =>
  combineCleanups([
    syncInput(store, media, 'microphone'),
    syncInput(store, media, 'camera'),
    watchState(store, selectIsScreenVisible, (isVisible) => isVisible && media.recheckInputs()),
    watchState(
      media,
      ({ speakerIds }) => speakerIds,
      (speakerIds) => speakerIds.length > 0 && store.dispatch(recordSpeakers(speakerIds))
    ),
  ]);
