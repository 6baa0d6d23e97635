import { findParticipant } from '@larkway/domain/liveRooms';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectHandPosition, selectIsHost, selectRoom } from '../../../store/live/selectors.js';
import { Banner } from '../../Feedback/Banner.jsx';

/** Tells the host whose turn it is, and anyone else their own position in the queue. */
export function HandsBanner({ onOpenPeople }) {
  const { t } = useTranslation();
  const room = useSelector(selectRoom);
  const isHost = useSelector(selectIsHost);
  const position = useSelector(selectHandPosition);
  const { handQueue } = room;

  if (isHost && handQueue.length > 0) {
    const { name } = findParticipant(room, handQueue[0]);
    return (
      <Banner
        icon="hand-back-right"
        message={t('screens.liveRoom.handsRaised', { name, count: handQueue.length })}
        actionLabel={t('screens.liveRoom.seeHands')}
        onAction={onOpenPeople}
      />
    );
  }
  return (
    position > 0 && (
      <Banner icon="hand-back-right" message={t('screens.liveRoom.ownHand', { count: position })} />
    )
  );
}
