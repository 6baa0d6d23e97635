import { useTranslation } from '../../../hooks/useTranslation.js';
import { useDevice } from '../../../store/services.js';
import { Banner } from '../../Feedback/Banner.jsx';
import { useMediaState, useRoomSession } from '../RoomSessionContext.js';

/** Explains a denied or missing camera or microphone, and how to get it back. */
export function DeviceProblemBanners() {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const { media } = useRoomSession();
  const statuses = {
    camera: useMediaState('cameraStatus'),
    microphone: useMediaState('microphoneStatus'),
  };
  const remedies = {
    denied: { actionLabel: t('actions.openSettings'), onAction: permissions.openSettings },
    unavailable: { actionLabel: t('actions.retry'), onAction: media.startCapture },
  };

  return Object.entries(remedies).map(([status, remedy]) => {
    const kinds = Object.keys(statuses).filter((kind) => statuses[kind] === status);
    if (kinds.length === 0) return null;
    const subject = kinds.length > 1 ? 'both' : kinds[0];
    return (
      <Banner
        key={status}
        icon={subject === 'microphone' ? 'microphone-off' : 'video-off-outline'}
        message={t(`screens.lobby.${status}.${subject}`)}
        {...remedy}
      />
    );
  });
}
