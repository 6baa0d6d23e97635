import { getJoinState } from '@larkway/domain/events';
import { MINUTE_MS, toEpochMs } from '@larkway/domain/time';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { capitalizeText } from '../../utils/format.js';
import { Button } from '../Controls/Button.jsx';
import { Card } from '../Layout/Card.jsx';

const MAX_COUNTDOWN_MINUTES = 60;

/** Before the room opens, Join leads to the lobby, which counts down and lets people test their camera. */
export function NextSessionCard({ event, now }) {
  const { t } = useTranslation();
  const { formatRelativeDayTime } = useFormatter();
  const openLink = useOpenLink();

  function describeStart() {
    const minuteCount = Math.ceil((toEpochMs(event.startAt) - now) / MINUTE_MS);
    if (minuteCount <= 0) return t('screens.home.sessionStarted');
    if (minuteCount <= MAX_COUNTDOWN_MINUTES)
      return t('screens.home.sessionStartsIn', { count: minuteCount });
    return capitalizeText(formatRelativeDayTime(event.startAt, now));
  }

  return (
    <Card
      testID="next-session"
      icon="video-outline"
      title={event.title}
      subtitle={describeStart()}
      onPress={() => openLink(`events/${event.id}`)}
      action={
        <Button
          variant={getJoinState(event, now) === 'open' ? 'primary' : 'tonal'}
          label={t('screens.calendar.join')}
          onPress={() => openLink(`live/${event.liveRoomId}`)}
        />
      }
    />
  );
}
