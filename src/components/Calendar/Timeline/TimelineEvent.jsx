import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../../constants/theme.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useOpenLink } from '../../../hooks/useOpenLink.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { Text } from '../../Theme/Text.jsx';
import { formatPeriod, getEventTone } from '../eventPresentation.js';
import { JoinButton } from '../JoinButton.jsx';
import { useGuardedPress } from '../pressGuard.js';

const MIN_WRAPPING_MINUTES = 90;

export function TimelineEvent({ block, dayKey, hasRoomForJoin, style }) {
  const { entry: event, startMinute, endMinute } = block;
  const { colors } = useTheme();
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openLink = useOpenLink();
  const openEvent = useGuardedPress(() => openLink(`events/${event.id}`));
  const tone = getEventTone(event);
  const lineCount = endMinute - startMinute >= MIN_WRAPPING_MINUTES ? 2 : 1;
  const details = [
    event.cancelledAt && t('screens.calendar.cancelled'),
    formatPeriod(event, dayKey, formatter),
    event.courseCode,
  ];

  return (
    <View style={[styles.frame, style]}>
      <View
        style={[
          styles.block,
          { backgroundColor: colors[`${tone}Tint`], borderColor: colors[tone] },
        ]}
      >
        <TouchableRipple role="button" onPress={openEvent} style={styles.main}>
          <View>
            <Text
              variant="bodyStrong"
              numberOfLines={lineCount}
              style={event.cancelledAt && styles.struck}
            >
              {event.title}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={lineCount}>
              {details.filter(Boolean).join(' · ')}
            </Text>
          </View>
        </TouchableRipple>
        {event.liveRoomId && hasRoomForJoin && <JoinButton event={event} style={styles.join} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: 3, paddingBottom: 1 },
  block: {
    flex: 1,
    flexDirection: 'row',
    borderLeftWidth: 4,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
  },
  main: { flex: 1, paddingLeft: SPACING.sm, paddingRight: 2, paddingTop: 5 },
  struck: { textDecorationLine: 'line-through' },
  join: { alignSelf: 'center', marginRight: SPACING.sm },
});
