import { useSelector } from 'react-redux';
import { useTranslation } from '../../hooks/useTranslation.js';
import { selectRoom } from '../../store/live/selectors.js';
import { useServices } from '../../store/services.js';

/** Returns `getRoomName(breakoutRoomId)` and `getPersonLabel({ userId, name })`. */
export function useRoomLabels() {
  const { t } = useTranslation();
  const room = useSelector(selectRoom);
  const ownUserId = useServices().userId;

  return {
    getRoomName(breakoutRoomId) {
      const breakoutRoom = room.breakoutRooms.find(({ id }) => id === breakoutRoomId);
      return breakoutRoom
        ? t('screens.liveRoom.breakoutRoom', { number: breakoutRoom.number })
        : t('screens.liveRoom.mainRoom');
    },
    getPersonLabel(person) {
      const name = person.userId === ownUserId ? t('screens.liveRoom.you') : person.name;
      return person.userId === room.hostId ? t('screens.liveRoom.hostName', { name }) : name;
    },
  };
}
