import { HOUR_MS, MINUTE_MS, toEpochMs } from '@larkway/domain/time';
import { View } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useNow } from '../../../hooks/useNow.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { Text } from '../../Theme/Text.jsx';

const MAX_NAME_COUNT = 3;

export function LobbyHeading({ liveRoom: { event, people } }) {
  const { t } = useTranslation();
  const { formatRelativeDayTime } = useFormatter();
  const now = useNow();

  function describeStart() {
    const remainingMs = toEpochMs(event.startAt) - now;
    if (remainingMs <= 0) return t('screens.lobby.started');
    if (remainingMs >= HOUR_MS) {
      return t('screens.lobby.startsAt', { time: formatRelativeDayTime(event.startAt, now) });
    }
    return t('screens.lobby.startsIn', { count: Math.max(1, Math.round(remainingMs / MINUTE_MS)) });
  }

  function describePeople() {
    const names = people
      .slice(0, MAX_NAME_COUNT)
      .map(({ name }) => name)
      .join(', ');
    const otherCount = people.length - MAX_NAME_COUNT;
    return otherCount > 0 ? t('screens.lobby.namesAndMore', { names, otherCount }) : names;
  }

  return (
    <View>
      <Text role="heading" variant="title" align="center">
        {event.title}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {[describeStart(), t('screens.lobby.peopleHere', { count: people.length })].join(' · ')}
      </Text>
      {people.length > 0 && (
        <Text variant="caption" align="center">
          {describePeople()}
        </Text>
      )}
    </View>
  );
}
