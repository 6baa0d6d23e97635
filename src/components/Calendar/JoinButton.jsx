import { getJoinState } from '@larkway/domain/events';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { useGuardedPress } from './pressGuard.js';
import { useClockSelector } from './useClockSelector.js';

/** Opens the event's lobby. Renders nothing while the room is not open. */
export function JoinButton({ event, ...buttonProps }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const isOpen = useClockSelector((now) => getJoinState(event, now) === 'open');
  const openLobby = useGuardedPress(() => openLink(`live/${event.liveRoomId}`));
  if (!isOpen) return null;
  return <Button label={t('screens.calendar.join')} onPress={openLobby} {...buttonProps} />;
}
