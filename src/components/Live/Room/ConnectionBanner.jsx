import { useDispatch, useSelector } from 'react-redux';
import { useIsSlow } from '../../../hooks/useIsSlow.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectIsOnline } from '../../../store/connection.js';
import { selectIsSoundOnly, setSoundOnly } from '../../../store/live/controlsSlice.js';
import { selectMembershipStatus } from '../../../store/live/selectors.js';
import { Banner } from '../../Feedback/Banner.jsx';
import { useMediaState } from '../RoomSessionContext.js';

/** Shows the most serious reason why the user is missing sound or video, if there is one. */
export function ConnectionBanner({ showsGrid }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isRejoining = useSelector(selectMembershipStatus) === 'reconnecting';
  const isSoundOnly = useSelector(selectIsSoundOnly);
  const mediaStatus = useMediaState('connectionStatus');
  const isVideoLimited = useMediaState('isVideoLimited');
  const isSlowToConnect = useIsSlow(mediaStatus === 'connecting');

  if (!isOnline) return <Banner icon="cloud-off-outline" message={t('screens.liveRoom.offline')} />;
  if (isRejoining || mediaStatus === 'reconnecting') {
    return <Banner icon="sync" message={t('screens.liveRoom.reconnecting')} />;
  }
  if (mediaStatus === 'blocked') {
    return <Banner tone="danger" icon="wifi-alert" message={t('screens.liveRoom.mediaBlocked')} />;
  }
  if (isSlowToConnect) {
    return <Banner tone="muted" icon="sync" message={t('screens.liveRoom.connecting')} />;
  }
  if (!showsGrid) return null;
  if (isSoundOnly) {
    return (
      <Banner
        tone="muted"
        icon="headphones"
        message={t('screens.liveRoom.soundOnly')}
        actionLabel={t('screens.liveRoom.showVideo')}
        onAction={() => dispatch(setSoundOnly(false))}
      />
    );
  }
  return (
    isVideoLimited && <Banner icon="signal-cellular-1" message={t('screens.liveRoom.weakLink')} />
  );
}
