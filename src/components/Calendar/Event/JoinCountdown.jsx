import { getJoinOpensAtMs } from '@larkway/domain/events';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@larkway/domain/time';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { Button } from '../../Controls/Button.jsx';
import { Text } from '../../Theme/Text.jsx';
import { JoinButton } from '../JoinButton.jsx';
import { useClockSelector } from '../useClockSelector.js';

function formatWait(waitMs, t) {
  if (waitMs >= DAY_MS) return t('screens.event.wait.days', { count: Math.floor(waitMs / DAY_MS) });
  const hours = Math.floor(waitMs / HOUR_MS);
  const minutes = Math.floor((waitMs % HOUR_MS) / MINUTE_MS);
  const seconds = Math.floor((waitMs % MINUTE_MS) / SECOND_MS);
  return t(`screens.event.wait.${hours > 0 ? 'hours' : 'minutes'}`, { hours, minutes, seconds });
}

/** Join, with the time until the room opens. `joinState` is 'upcoming' or 'open'. */
export function JoinCountdown({ event, joinState }) {
  const { t } = useTranslation();
  const wait = useClockSelector((now) => formatWait(Math.max(0, getJoinOpensAtMs(event) - now), t));
  return (
    <>
      <Text color="muted" align="center">
        {t(`screens.event.joinStates.${joinState}`, { wait })}
      </Text>
      {joinState === 'upcoming' && (
        <Button disabled icon="video-outline" label={t('screens.calendar.join')} />
      )}
      <JoinButton event={event} icon="video-outline" />
    </>
  );
}
