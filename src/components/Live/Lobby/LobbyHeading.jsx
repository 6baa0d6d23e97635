import { HOUR_MS, MINUTE_MS, toEpochMs } from '@larkway/domain/time';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useNow } from '../../../hooks/useNow.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { Text } from '../../Theme/Text.jsx';

// Staff write the title. At this scale a word of 17 letters fits the narrowest phone.
const MAX_TITLE_FONT_SCALE = 1.3;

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
    if (people.length === 0) return t('screens.lobby.nobodyHere');
    const [{ name }, ...others] = people;
    return others.length > 0
      ? t('screens.lobby.personAndOthersHere', { name, otherCount: others.length })
      : t('screens.lobby.personHere', { name });
  }

  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant="title"
        align="center"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      >
        {event.title}
      </Text>
      <Text variant="captionStrong" color="primary" align="center">
        {describeStart()}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {describePeople()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: 2 } });
