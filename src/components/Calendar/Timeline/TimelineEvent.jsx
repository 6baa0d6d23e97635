import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../../constants/theme.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useOpenLink } from '../../../hooks/useOpenLink.js';
import { useTranslation } from '../../../hooks/useTranslation.js';
import { Text } from '../../Theme/Text.jsx';
import { formatBound, formatPeriod, getEventTone, getShortTitle } from '../eventPresentation.js';
import { JoinButton } from '../JoinButton.jsx';
import { useGuardedPress } from '../pressGuard.js';

const MIN_WRAPPING_MINUTES = 90;
const MIN_JOIN_BELOW_MINUTES = 75;
// In a narrower block, wrapping would break a word in two.
const MIN_TEXT_WIDTH = 120;
const JOIN_WIDTH = 90;

/** `unscaledWidth` is the block's width divided by the user's text scale. */
export function TimelineEvent({ block, dayKey, unscaledWidth, style }) {
  const { entry: event, startMinute, endMinute } = block;
  const { colors } = useTheme();
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openLink = useOpenLink();
  const openEvent = useGuardedPress(() => openLink(`events/${event.id}`));
  const tone = getEventTone(event);
  const isNarrow = unscaledWidth < MIN_TEXT_WIDTH + (event.liveRoomId ? JOIN_WIDTH : 0);
  const minuteCount = endMinute - startMinute;
  const isJoinBelow = isNarrow && minuteCount >= MIN_JOIN_BELOW_MINUTES;
  const lineCount = !isNarrow && minuteCount >= MIN_WRAPPING_MINUTES ? 2 : 1;
  const details = [
    event.cancelledAt && t('screens.calendar.cancelled'),
    isNarrow
      ? formatBound(event.startAt, dayKey, formatter)
      : formatPeriod(event, dayKey, formatter),
    !isNarrow && event.courseCode,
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
              {isNarrow ? getShortTitle(event) : event.title}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={lineCount}>
              {details.filter(Boolean).join(' · ')}
            </Text>
          </View>
        </TouchableRipple>
        {event.liveRoomId && (
          <JoinButton
            event={event}
            isCompact={isNarrow}
            style={isJoinBelow ? styles.joinBelow : styles.joinBeside}
          />
        )}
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
  main: { flex: 1, paddingLeft: SPACING.sm, paddingRight: SPACING.xs, paddingTop: 5 },
  struck: { textDecorationLine: 'line-through' },
  joinBeside: { alignSelf: 'center', marginRight: SPACING.sm },
  joinBelow: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
});
