import { getJoinState } from '@larkway/domain/events';
import { SECOND_MS } from '@larkway/domain/time';
import { useNow } from '../../hooks/useNow.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { useGuardedPress } from './pressGuard.js';

/** Opens the event's lobby. Renders nothing while the room is not open. */
export function JoinButton({ event, ...buttonProps }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const now = useNow(SECOND_MS);
  const openLobby = useGuardedPress(() => openLink(`live/${event.liveRoomId}`));
  if (getJoinState(event, now) !== 'open') return null;
  return <Button label={t('screens.calendar.join')} onPress={openLobby} {...buttonProps} />;
}
