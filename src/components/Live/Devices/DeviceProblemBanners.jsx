import { useTranslation } from '../../../hooks/useTranslation.js';
import { useDevice } from '../../../store/services.js';
import { Banner } from '../../Feedback/Banner.jsx';
import { useMediaState, useRoomSession } from '../RoomSessionContext.js';

/** Explains a denied or missing camera or microphone, and how to get it back. */
export function DeviceProblemBanners() {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const { media } = useRoomSession();
  const errors = {
    camera: useMediaState('cameraError'),
    microphone: useMediaState('microphoneError'),
  };
  const listKinds = (error) => Object.keys(errors).filter((kind) => errors[kind] === error);
  const retryInputs = () => listKinds('unavailable').forEach(media.retryInput);
  const remedies = {
    denied: { actionLabel: t('actions.openSettings'), onAction: permissions.openSettings },
    unavailable: { actionLabel: t('actions.retry'), onAction: retryInputs },
  };

  return Object.entries(remedies).map(([error, remedy]) => {
    const kinds = listKinds(error);
    if (kinds.length === 0) return null;
    const subject = kinds.length > 1 ? 'both' : kinds[0];
    return (
      <Banner
        key={error}
        icon={subject === 'microphone' ? 'microphone-off' : 'video-off-outline'}
        message={t(`screens.lobby.${error}.${subject}`)}
        {...remedy}
      />
    );
  });
}
