import { useDispatch } from 'react-redux';
import { setCameraRequested, setMicRequested } from '../../../store/live/controlsSlice.js';
import { useMediaState, useRoomSession } from '../RoomSessionContext.js';

const DEVICES = {
  microphone: { stateField: 'isMicOn', setRequested: setMicRequested, icon: 'microphone' },
  camera: { stateField: 'isCameraOn', setRequested: setCameraRequested, icon: 'video' },
};

/** `kind` is 'microphone' or 'camera'. Toggling a denied or unavailable device asks for it again. */
export function useDeviceToggle(kind) {
  const { stateField, setRequested, icon } = DEVICES[kind];
  const dispatch = useDispatch();
  const { media } = useRoomSession();
  const isOn = useMediaState(stateField);
  const status = useMediaState(`${kind}Status`);
  const isBlocked = status === 'denied' || status === 'unavailable';

  function toggle() {
    dispatch(setRequested(!isOn));
    if (isBlocked) media.startCapture();
  }

  return { isOn, isBlocked, status, toggle, icon: isOn ? icon : `${icon}-off` };
}
