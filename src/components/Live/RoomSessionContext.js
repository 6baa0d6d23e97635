import { createContext, use, useSyncExternalStore } from 'react';

export const RoomSessionContext = createContext(null);

/** Returns the result of `createRoomSession` for the room on screen. */
export const useRoomSession = () => use(RoomSessionContext);

/** Returns one field of the media session's state. Streams stay out of the Redux store. */
export function useMediaState(fieldName) {
  const { media } = useRoomSession();
  return useSyncExternalStore(media.subscribe, () => media.getState()[fieldName]);
}
