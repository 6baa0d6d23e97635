import { useTranslation } from '../../../hooks/useTranslation.js';
import { IconButton } from '../../Controls/IconButton.jsx';
import { useMediaState, useRoomSession } from '../RoomSessionContext.js';

/** Renders nothing on a device with one camera. */
export function FlipCameraButton({ style }) {
  const { t } = useTranslation();
  const { media } = useRoomSession();
  if (useMediaState('devices').camera.length < 2) return null;
  return (
    <IconButton
      icon="camera-flip-outline"
      background="scrim"
      label={t('screens.liveRoom.flipCamera')}
      onPress={media.flipCamera}
      style={style}
    />
  );
}
