import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { createRoomSession } from '../../store/live/roomSession.js';
import { selectLiveRoomId } from '../../store/live/selectors.js';
import { useServices } from '../../store/services.js';
import { RoomSessionContext } from './RoomSessionContext.js';

/** Key it by `liveRoomId`. Unmounting it leaves the room and releases the camera and microphone. */
export function RoomSessionProvider({ liveRoomId, children }) {
  const store = useStore();
  const services = useServices();
  const [session] = useState(() => createRoomSession(store, services, liveRoomId));
  const isStarted = useSelector(selectLiveRoomId) === liveRoomId;
  useEffect(() => session.start(), [session]);
  return isStarted && <RoomSessionContext value={session}>{children}</RoomSessionContext>;
}
