import { getJoinOpensAtMs } from '@larkway/domain/events';
import { HOUR_MS, SECOND_MS } from '@larkway/domain/time';
import { useSelector } from 'react-redux';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useNow } from '../../../hooks/useNow.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { selectIsOnline, selectSocketStatus } from '../../../store/connection.js';
import { Button } from '../../Controls/Button.jsx';
import { InlineError } from '../../Feedback/InlineError.jsx';
import { Text } from '../../Theme/Text.jsx';
import { useMediaState, useRoomSession } from '../RoomSessionContext.js';

function formatCountdown(durationMs) {
  const seconds = Math.ceil(durationMs / SECOND_MS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function JoinFooter({ liveRoom: { event, status } }) {
  const { t } = useTranslation();
  const { formatRelativeDayTime } = useFormatter();
  const now = useNow(SECOND_MS);
  const isOnline = useSelector(selectIsOnline);
  const isConnected = useSelector(selectSocketStatus) === 'connected';
  const isMicOn = useMediaState('isMicOn');
  const { run, isPending, error } = useAsyncAction(useRoomSession().join);
  const opensAtMs = getJoinOpensAtMs(event);
  const isOpen = status === 'open' || now >= opensAtMs;
  const canJoin = isOpen && isConnected;

  function getHint() {
    if (!isOnline) return t('screens.lobby.offline');
    if (!isOpen) {
      return opensAtMs - now < HOUR_MS
        ? t('screens.lobby.opensIn', { countdown: formatCountdown(opensAtMs - now) })
        : t('screens.lobby.opensAt', { time: formatRelativeDayTime(opensAtMs, now) });
    }
    if (!isConnected) return t('screens.lobby.connecting');
    return isMicOn ? t('screens.lobby.joinUnmuted') : t('screens.lobby.joinMuted');
  }

  return (
    <>
      <Text variant="caption" color={canJoin ? 'muted' : 'text'} align="center">
        {getHint()}
      </Text>
      <InlineError error={error} />
      <Button
        testID="live-join"
        label={
          event.kind === 'class' ? t('screens.lobby.joinClass') : t('screens.lobby.joinSession')
        }
        disabled={!canJoin}
        isPending={isPending}
        onPress={run}
      />
    </>
  );
}
