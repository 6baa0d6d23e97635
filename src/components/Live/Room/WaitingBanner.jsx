import { findParticipant } from '@larkway/domain/liveRooms';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../../hooks/useTranslation.js';
import {
  selectIsHost,
  selectOwnBreakoutRoomId,
  selectRoom,
} from '../../../store/live/selectors.js';
import { Banner } from '../../Feedback/Banner.jsx';

/** Explains a quiet main room: the host is absent, or everyone else is in breakout rooms. */
export function WaitingBanner() {
  const { t } = useTranslation();
  const room = useSelector(selectRoom);
  const isHost = useSelector(selectIsHost);
  const isInBreakout = useSelector(selectOwnBreakoutRoomId) !== null;
  if (isHost || isInBreakout) return null;
  if (room.breakoutActive) {
    return <Banner tone="muted" icon="view-grid" message={t('screens.liveRoom.awaitingRoom')} />;
  }
  return (
    !findParticipant(room, room.hostId) && (
      <Banner tone="muted" icon="account-clock" message={t('screens.liveRoom.hostAbsent')} />
    )
  );
}
