import { getMonthKey, listWeekDays } from '@larkway/domain/calendarGrid';
import { layOutTimeline } from '@larkway/domain/calendarTimeline';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useOpenLink } from '../../../hooks/useOpenLink.js';
import { selectLocale } from '../../../store/preferences.js';
import { contentStyles } from '../../Layout/contentStyles.js';
import { Text } from '../../Theme/Text.jsx';
import { DEADLINE_TONE, getEventTone, getShortTitle } from '../eventPresentation.js';
import { MAX_FIXED_FONT_SCALE } from '../textFit.js';
import { useGuardedPress } from '../pressGuard.js';
import { useCalendarMonth } from '../useCalendarMonth.js';
import { getBlockStyle } from './blockStyle.js';
import { NowLine } from './NowLine.jsx';

const listEntries = ({ events, deadlines }) => [
  ...events.map((event) => ({
    ...event,
    text: getShortTitle(event),
    tone: getEventTone(event),
    link: `events/${event.id}`,
  })),
  ...deadlines.map((deadline) => ({
    ...deadline,
    text: deadline.title,
    tone: DEADLINE_TONE,
    startAt: deadline.dueAt,
    endAt: deadline.dueAt,
  })),
];

/** The events and deadlines of the week of `dayKey`, in a column for each day. */
export const WeekColumns = memo(function WeekColumns({ dayKey, today, hourHeight }) {
  const { colors } = useTheme();
  const { timeZone, formatDate, formatTime } = useFormatter();
  const { firstWeekday } = useSelector(selectLocale);
  const { getDay } = useCalendarMonth(getMonthKey(dayKey));
  const openLink = useGuardedPress(useOpenLink());

  function renderBlock(block) {
    const { id, text, tone, link, startAt, cancelledAt } = block.entry;
    return (
      <Pressable
        key={id}
        role="button"
        aria-label={`${text}, ${formatDate(startAt, 'weekday')}, ${formatTime(startAt)}`}
        onPress={() => openLink(link)}
        style={({ pressed }) => [
          styles.block,
          getBlockStyle(block, hourHeight),
          {
            backgroundColor: colors[`${tone}Tint`],
            borderColor: pressed ? colors[tone] : colors.surface,
          },
        ]}
      >
        <Text
          variant="label"
          color={tone}
          numberOfLines={block.columnCount > 1 ? 1 : 2}
          ellipsizeMode="clip"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={[styles.text, cancelledAt && styles.struck]}
        >
          {text}
        </Text>
      </Pressable>
    );
  }

  return (
    <View style={styles.week}>
      {listWeekDays(dayKey, firstWeekday).map((columnDayKey) => {
        const day = getDay(columnDayKey);
        return (
          <View
            key={columnDayKey}
            style={[contentStyles.fill, !day && { backgroundColor: colors.mutedTint }]}
          >
            {day && layOutTimeline(listEntries(day), columnDayKey, timeZone).map(renderBlock)}
            {columnDayKey === today && <NowLine hourHeight={hourHeight} />}
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  week: { flex: 1, flexDirection: 'row' },
  block: { paddingLeft: 2, paddingTop: 2, borderWidth: 1, borderRadius: 6, overflow: 'hidden' },
  text: { fontSize: 10, lineHeight: 12 },
  struck: { textDecorationLine: 'line-through' },
});
