import { useDispatch } from 'react-redux';
import { setInputRequested } from '../../../store/live/controlsSlice.js';
import { useMediaState, useRoomSession } from '../RoomSessionContext.js';

const INPUTS = {
  microphone: { stateField: 'isMicOn', icon: 'microphone' },
  camera: { stateField: 'isCameraOn', icon: 'video' },
};

/** `kind` is 'microphone' or 'camera'. Toggling a denied or unavailable device asks for it again. */
export function useDeviceToggle(kind) {
  const { stateField, icon } = INPUTS[kind];
  const dispatch = useDispatch();
  const { media } = useRoomSession();
  const isOn = useMediaState(stateField);
  const isBlocked = useMediaState(`${kind}Error`) !== null;

  function toggle() {
    dispatch(setInputRequested({ kind, isOn: !isOn }));
    if (isBlocked) media.retryInput(kind);
  }

  return { isOn, isBlocked, toggle, icon: isOn ? icon : `${icon}-off` };
}
