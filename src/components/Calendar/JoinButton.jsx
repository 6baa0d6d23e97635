import { getJoinState } from '@larkway/domain/events';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { IconButton } from '../Controls/IconButton.jsx';
import { useGuardedPress } from './pressGuard.js';
import { useClockSelector } from './useClockSelector.js';

/** Opens the event's lobby. Renders nothing while the room is not open, and an icon if `isCompact`. */
export function JoinButton({ event, isCompact = false, ...buttonProps }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const isOpen = useClockSelector((now) => getJoinState(event, now) === 'open');
  const openLobby = useGuardedPress(() => openLink(`live/${event.liveRoomId}`));
  if (!isOpen) return null;

  const props = { label: t('screens.calendar.join'), onPress: openLobby, ...buttonProps };
  return isCompact ? (
    <IconButton icon="video" color="onPrimary" background="primary" {...props} />
  ) : (
    <Button {...props} />
  );
}
